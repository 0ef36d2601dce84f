// The app cannot see the rocket, so a margin that rests on a guess is never green. docs/method.md lists the causes.
import type { Loadout } from '../loadout';
import type { Line, PointMass } from '../records';
import type { Change, Component, Masses } from './replay';
import { NAMES_A_PART } from './usual-parts';

export type Doubt =
  | { cause: 'impossible' | 'lost' | 'reshaped' | 'front-heavy' | 'no-tail' | 'recessed' }
  | { cause: 'unbalanced'; part: Component }
  | { cause: 'override'; extraG: number }
  | { cause: 'changes'; names: string[] };

const MASS_TOLERANCE = 0.05 + 1e-9;

/** A component that is most of the rocket can gain its mass anywhere along it. */
export const outgrowsItsBalance = (
  { massG, balancedAtG }: Component,
  dryG: number,
  newMassG: number,
): boolean => balancedAtG > dryG - massG && Math.abs(newMassG / balancedAtG - 1) > MASS_TOLERANCE;

/** A single component is usually the whole rocket, unless it has the name of a part. */
const lacksATail = ({ whole, components }: Masses, lengthMm: number): boolean =>
  !whole &&
  (components.length > 1 || NAMES_A_PART.test(components[0].name)) &&
  components.every(({ cgPositionMm }) => cgPositionMm < 0.75 * lengthMm);

const confirms = (line: Line, dry: PointMass): boolean =>
  line.kind === 'confirmed' &&
  Math.abs(line.massG - dry.massG) + Math.abs(line.cgPositionMm - dry.cgPositionMm) < 0.01;

const NEGLIGIBLE_GMM = 1e-6;

/** How much moment the motor loses by sitting inside the tail, beyond what the scale has seen. */
function helpFromRecess({ masses: { whole }, placed, geometry }: Loadout): number {
  const recessMoment = (motor: PointMass, lengthMm: number): number =>
    motor.massG * (geometry.lengthMm - motor.cgPositionMm - lengthMm / 2);
  const weighed = whole?.motor && whole.line.motor ? recessMoment(whole.motor, whole.line.motor.lengthMm) : 0;
  return placed ? recessMoment(placed, placed.motor.lengthMm) - weighed : 0;
}

/** Whether the rocket would balance behind its limit without the help that the scale has not seen. */
function unweighedHelp(loadout: Loadout): Doubt | null {
  const { masses, total, balanceLimit } = loadout;
  const momentBehind = (mass?: PointMass | null): number =>
    mass ? mass.massG * (mass.cgPositionMm - balanceLimit.positionMm) : 0;
  const helpOf = ({ then, now }: Change): number => momentBehind(then) - momentBehind(now);
  if (momentBehind(total) > NEGLIGIBLE_GMM) return null;

  const helpful = masses.changes.filter((change) => helpOf(change) > NEGLIGIBLE_GMM);
  const withoutChanges = helpful.reduce((moment, change) => moment + helpOf(change), momentBehind(total));
  if (withoutChanges > NEGLIGIBLE_GMM) return { cause: 'changes', names: helpful.map(({ name }) => name) };
  return withoutChanges + helpFromRecess(loadout) > NEGLIGIBLE_GMM ? { cause: 'recessed' } : null;
}

/** The first cause that applies. The rocket has at least a part or a whole weigh-in. */
export function doubtOf(loadout: Loadout): Doubt | null {
  const { history, masses, geometry } = loadout;
  const { dry, whole, components, liftoffExtraG: extraG } = masses;
  if (!dry) return { cause: 'impossible' };

  const sinceWhole = whole ? history.slice(history.indexOf(whole.line)) : history;
  if (sinceWhole.some(({ kind }) => kind === 'lost')) return { cause: 'lost' };
  if (whole?.isForOldShape || components.some((part) => part.isForOldShape)) return { cause: 'reshaped' };
  const part = components.find((each) => outgrowsItsBalance(each, dry.massG, each.massG));
  if (part) return { cause: 'unbalanced', part };

  if (!sinceWhole.some((line) => confirms(line, dry))) {
    if (dry.cgPositionMm < geometry.lengthMm / 5) return { cause: 'front-heavy' };
    if (lacksATail(masses, geometry.lengthMm)) return { cause: 'no-tail' };
  }
  if (extraG !== null && Math.abs(extraG) > MASS_TOLERANCE * dry.massG) return { cause: 'override', extraG };

  return unweighedHelp(loadout);
}
