// Findings about the rocket as it was entered, whatever its motor.
import type { Loadout } from '../loadout';
import { doubtOf, type Doubt } from '../masses/doubt';
import { overrideIn } from '../masses/override';
import { truncate } from '../text';
import type { Format } from '../units';
import type { FindingRows, Found } from './finding-row';

export interface BuildFacts {
  'no-mass': object;
  weigh: { doubt: Doubt };
  'override-ended': object;
  stubby: object;
}

const STUBBY_UNDER_CALIBERS = 10;

export function judgeBuild(loadout: Loadout, found: Found<BuildFacts>): void {
  const { history, masses, geometry } = loadout;
  if (!masses.whole && masses.components.length === 0) return void found.push({ kind: 'no-mass' });
  const doubt = doubtOf(loadout);
  if (doubt) found.push({ kind: 'weigh', doubt });
  if (overrideIn(history).state === 'just-ended') found.push({ kind: 'override-ended' });
  if (geometry.lengthMm < STUBBY_UNDER_CALIBERS * geometry.widestMm) found.push({ kind: 'stubby' });
}

const NAMED_PARTS = 3;
const NAME_CHARS = 30;

function partsText(names: string[]): string {
  const named = names.filter(Boolean).slice(0, NAMED_PARTS);
  const list = named.map((name) => truncate(name, NAME_CHARS)).join(', ');
  return list && `: ${list}${names.length > named.length ? ' and more' : ''}`;
}

function causeText(doubt: Doubt, format: Format): string {
  switch (doubt.cause) {
    case 'changes':
      return `It is stable only thanks to changes since it was weighed whole${partsText(doubt.names)}. Fit them, and balance it again.`;
    case 'recessed':
      return 'It is stable only if its motor sits inside the tail, at the position that was typed. Weigh it with the motor in.';
    case 'reshaped':
      return 'Its shape has changed since its masses were given, so its CG is an estimate.';
    case 'front-heavy':
      return 'It balances in the front fifth of its length, which few rockets do. Parts may be missing.';
    case 'no-tail':
      return 'No part lies in the last quarter of its length. The fins or the motor mount may be missing.';
    case 'unbalanced':
      return `“${doubt.part.name}” is most of the rocket, and its mass has changed by over 5 % since it was balanced.`;
    case 'override':
      return `The liftoff mass is ${format.show('mass', Math.abs(doubt.extraG))} ${doubt.extraG > 0 ? 'more' : 'less'} than computed, and the margin does not include that.`;
    case 'lost':
      return 'Some of its masses may be missing from what was stored.';
    case 'impossible':
      return 'More has been taken away than was there. Correct the line that is wrong, or weigh it again.';
  }
}

export const BUILD_FINDINGS: FindingRows<BuildFacts> = {
  'no-mass': {
    level: 'caution',
    places: ['picker'],
    remedies: ['weigh'],
    brief: 'No mass entered',
    detail: 'There is no CG and no margin until the rocket or its parts are weighed.',
  },
  weigh: {
    level: 'grave',
    places: ['components', 'stability', 'simulation', 'picker'],
    doubtsMargin: true,
    remedies: ['weigh'],
    brief: 'Weigh and balance it',
    detail: ({ doubt }, format) => causeText(doubt, format),
  },
  'override-ended': {
    level: 'note',
    places: ['components', 'stability', 'simulation'],
    brief: 'Liftoff mass override ended',
    detail: 'Another mass was entered after it, so the flight uses the computed mass again.',
  },
  stubby: {
    level: 'note',
    places: ['stability'],
    brief: 'A short, wide rocket',
    detail: 'It is under ten diameters long. Barrowman’s method is known to be cautious for such a rocket.',
  },
};
