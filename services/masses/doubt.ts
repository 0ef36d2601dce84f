// The app cannot see the rocket, so a margin that rests on a guess is never green. docs/method.md lists the causes.
import type { Loadout } from '../loadout';
import type { Line, PointMass } from '../records';
import type { Change, Component, Masses } from './replay';
import { NAMES_A_PART } from './usual-parts';

export type Doubt =
  | { cause: 'impossible' | 'lost' | 'reshaped' | 'front-heavy' | 'no-tail' }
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

/** The changes since the whole weigh-in that helped, if the rocket would balance behind its limit without them. */
function changesReliedOn({ masses, total, placed, balanceLimit }: Loadout): Change[] {
  const momentBehind = (mass?: PointMass | null): number =>
    mass ? mass.massG * (mass.cgPositionMm - balanceLimit.positionMm) : 0;
  const helpOf = ({ then, now }: Change): number => momentBehind(then) - momentBehind(now);

  const { whole, changes } = masses;
  const isSameMotor = whole?.motor && placed?.motor.id === whole.line.motor?.id;
  const motor = isSameMotor ? [{ name: 'Motor position', then: whole.motor!, now: placed! }] : [];
  const helpful = [...changes, ...motor].filter((change) => helpOf(change) > 1e-6);
  const withoutHelp = helpful.reduce((moment, change) => moment + helpOf(change), momentBehind(total));
  return momentBehind(total) < 1e-6 && withoutHelp > 1e-6 ? helpful : [];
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

  const names = changesReliedOn(loadout).map(({ name }) => name);
  return names.length > 0 ? { cause: 'changes', names } : null;
}
