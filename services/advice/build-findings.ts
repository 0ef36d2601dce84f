// Findings about the rocket as it was entered, whatever its motor.
import type { Loadout } from '../loadout';
import { MASS_TOLERANCE } from '../masses/build';
import type { Place, Row } from './finding-row';
import type { Finding } from './findings';

export interface BuildFacts {
  'no-mass': object;
  'impossible-mass': object;
  reshaped: object;
  unbalanced: { name: string };
  'extra-mass': { extraG: number };
}

export function judgeBuild(
  { rocket, stability, unbalanced, computedMassG }: Loadout,
  found: Finding[],
): void {
  if (!stability)
    return void found.push({ kind: rocket.wholeWeighIns.length ? 'impossible-mass' : 'no-mass' });
  const extraG = rocket.liftoffExtraG ?? 0;
  if (rocket.weighedAirframe) found.push({ kind: 'reshaped' });
  if (unbalanced) found.push({ kind: 'unbalanced', name: unbalanced.name });
  if (Math.abs(extraG) > (MASS_TOLERANCE + 1e-9) * computedMassG) found.push({ kind: 'extra-mass', extraG });
}

const OF_MASSES: Place[] = ['components', 'stability', 'simulation', 'picker'];

export const BUILD_FINDINGS: { [Kind in keyof BuildFacts]: Row<Kind> } = {
  'no-mass': {
    level: 'caution',
    places: ['picker'],
    remedies: ['weigh'],
    brief: 'No mass entered',
    detail: 'There is no CG and no margin until the rocket or its parts are weighed.',
  },
  'impossible-mass': {
    level: 'grave',
    places: OF_MASSES,
    remedies: ['weigh'],
    brief: 'Masses do not add up',
    detail: 'More has been removed than the whole-rocket weigh-in can hold. Weigh the rocket again.',
  },
  reshaped: {
    level: 'grave',
    places: OF_MASSES,
    doubtsMargin: true,
    remedies: ['weigh', 'confirm'],
    brief: 'Shape changed since weighing',
    detail: 'The margin uses the masses of the old shape, and a resized part weighs something else.',
  },
  unbalanced: {
    level: 'grave',
    places: OF_MASSES,
    doubtsMargin: true,
    remedies: ['weigh'],
    brief: 'Balance point is out of date',
    detail: ({ name }) =>
      `“${name}” is most of the rocket, and its mass has changed by over 5 % since it was balanced.`,
  },
  'extra-mass': {
    level: 'grave',
    places: OF_MASSES,
    doubtsMargin: true,
    remedies: ['weigh'],
    brief: 'Margin omits weighed mass',
    detail: ({ extraG }, format) =>
      `The liftoff mass is ${format.show('mass', Math.abs(extraG))} ${extraG > 0 ? 'more' : 'less'} than the parts and motor add up to, and the margin does not include that.`,
  },
};
