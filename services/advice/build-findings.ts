// Findings about the rocket as it was entered, whatever its motor.
import type { Loadout } from '../loadout';
import { MASS_TOLERANCE } from '../masses/ledger';
import type { Doubt } from '../masses/replay';
import type { Place, Row } from './finding-row';
import type { Finding } from './findings';

type DoubtFacts = { [Each in Doubt as Each['kind']]: Omit<Each, 'kind'> };

export interface BuildFacts extends DoubtFacts {
  'no-mass': object;
  'impossible-mass': object;
  'extra-mass': { extraG: number };
  'liftoff-replaced': object;
  stubby: object;
}

const STUBBY_UNDER_CALIBERS = 10;

export function judgeBuild({ masses, geometry, stability, computedMassG }: Loadout, found: Finding[]): void {
  if (!stability)
    return void found.push({
      kind: masses.whole || masses.components.length ? 'impossible-mass' : 'no-mass',
    });
  const extraG = masses.liftoffExtraG ?? 0;
  found.push(...masses.doubts);
  if (Math.abs(extraG) > (MASS_TOLERANCE + 1e-9) * computedMassG) found.push({ kind: 'extra-mass', extraG });
  if (masses.isLiftoffReplaced) found.push({ kind: 'liftoff-replaced' });
  if (geometry.lengthMm < STUBBY_UNDER_CALIBERS * geometry.widestMm) found.push({ kind: 'stubby' });
}

const OF_MASSES: Place[] = ['components', 'stability', 'simulation', 'picker'];

type Weighting = Pick<Row<'lost'>, 'level' | 'places' | 'doubtsMargin' | 'remedies'>;

const UNTIL_WEIGHED: Weighting = {
  level: 'grave',
  places: OF_MASSES,
  doubtsMargin: true,
  remedies: ['weigh'],
};
const UNTIL_CONFIRMED: Weighting = { ...UNTIL_WEIGHED, remedies: ['weigh', 'confirm'] };

const WHY_PARTIAL: Record<DoubtFacts['partial']['cause'], string> = {
  'front-heavy':
    'What has been entered balances in the nose or the front fifth of the length, which few rockets do. Add the other parts, or weigh it whole.',
  'on-deleted-whole': 'What is left was added on top of a whole-rocket weigh-in that has been deleted.',
  unlisted:
    'A part was removed only from the list, and the whole-rocket weigh-in that counted it has been deleted. Add the part again, or weigh it whole.',
};

export const BUILD_FINDINGS: { [Kind in keyof BuildFacts]: Row<Kind> } = {
  'no-mass': {
    level: 'caution',
    places: ['picker'],
    remedies: ['weigh'],
    brief: 'No mass entered',
    detail: 'There is no CG and no margin until the rocket or its parts are weighed.',
  },
  'impossible-mass': {
    ...UNTIL_WEIGHED,
    brief: 'Masses do not add up',
    detail:
      'More has been taken away than was there. Correct the weigh-in that is wrong, or weigh the rocket again.',
  },
  lost: {
    ...UNTIL_CONFIRMED,
    brief: 'Some masses may be missing',
    detail:
      'Part of the stored data was damaged, and it may have held components or weigh-ins of this rocket.',
  },
  partial: {
    ...UNTIL_CONFIRMED,
    brief: 'Probably not the whole rocket',
    detail: ({ cause }) => WHY_PARTIAL[cause],
  },
  reshaped: {
    ...UNTIL_CONFIRMED,
    brief: 'Shape changed since weighing',
    detail: 'The margin uses the masses of the old shape, and a resized part weighs something else.',
  },
  unanswered: {
    ...UNTIL_CONFIRMED,
    brief: 'Unclear what was weighed',
    detail:
      'After a deletion or a correction, it is not known whether the whole-rocket weigh-in included some of the figures given since. New parts among them count as added to it.',
  },
  unbalanced: {
    ...UNTIL_WEIGHED,
    brief: 'Balance point is out of date',
    detail: ({ name }) =>
      `“${name}” is most of the rocket, and its mass has changed by over 5 % since it was balanced.`,
  },
  'extra-mass': {
    ...UNTIL_WEIGHED,
    brief: 'Margin omits weighed mass',
    detail: ({ extraG }, format) =>
      `The liftoff mass is ${format.show('mass', Math.abs(extraG))} ${extraG > 0 ? 'more' : 'less'} than the parts and motor add up to, and the margin does not include that.`,
  },
  'liftoff-replaced': {
    level: 'note',
    places: ['components', 'stability', 'simulation'],
    brief: 'Liftoff mass override dropped',
    detail:
      'It was typed before the rocket had a mass. The flight now uses the mass that you entered, and the motor’s.',
  },
  stubby: {
    level: 'note',
    places: ['stability'],
    brief: 'A short, wide rocket',
    detail: 'It is under ten diameters long. Barrowman’s method is known to be cautious for such a rocket.',
  },
};
