// Which high-power certification a flight needs, as NAR and Tripoli define it.
import type { Loadout } from '../loadout';
import { certifiedAs } from '../motors/library';
import { burnOf, limitingClass } from '../motors/specs';
import type { Level, Motor } from '../records';
import type { Format } from '../units';

const MAX_AVERAGE_THRUST_N = 80;
const MAX_PROPELLANT_G = 125;
const MAX_LIFTOFF_MASS_G = 1500;
/** 1 lb */
const MAX_LIGHT_G = 454;

/** The first class of Levels 1, 2 and 3. */
const FIRST_CLASSES = ['H', 'J', 'M'];

export type LevelReason = 'class' | 'thrust' | 'propellant' | 'sparky' | 'hybrid' | 'mass';

export interface LevelNeed {
  needed: Level;
  reasons: LevelReason[];
}

/** In whole newtons, as motors are named: one that is listed at 80.12 N is sold as a model rocket motor. */
const averageThrustN = (motor: Motor): number =>
  Math.round((certifiedAs(motor) ?? burnOf(motor.curve)).avgThrustN);

/** What the motor needs in any rocket. From class H on, the class is reason enough. */
export function motorLevelOf(motor: Motor): LevelNeed {
  const impulseClass = limitingClass(motor);
  const byClass = FIRST_CLASSES.filter((first) => impulseClass >= first).length as Level;
  if (byClass > 0) return { needed: byClass, reasons: ['class'] };
  const reasons: LevelReason[] = [];
  if (averageThrustN(motor) > MAX_AVERAGE_THRUST_N) reasons.push('thrust');
  if (motor.propMassG > MAX_PROPELLANT_G) reasons.push('propellant');
  if (motor.isSparky) reasons.push('sparky');
  if (motor.isHybrid) reasons.push('hybrid');
  return { needed: reasons.length > 0 ? 1 : 0, reasons };
}

export function flightLevelOf({ placed, liftoffMassG }: Loadout): LevelNeed {
  if (!placed) return { needed: 0, reasons: [] };
  const need = motorLevelOf(placed.motor);
  const isHeavy = (liftoffMassG ?? 0) > MAX_LIFTOFF_MASS_G;
  return isHeavy && !need.reasons.includes('class')
    ? { needed: 1, reasons: [...need.reasons, 'mass'] }
    : need;
}

/** It is judged as a kit of card and balsa: it may leave the rail slowly, but not fly very fast. */
export const isLight = (loadout: Loadout): boolean =>
  (loadout.liftoffMassG ?? Infinity) <= MAX_LIGHT_G && flightLevelOf(loadout).needed === 0;

/** "sparky motor, average thrust over 80 N" */
export function levelReasonsText(reasons: LevelReason[], motor: Motor, format: Format): string {
  const texts: Record<LevelReason, string> = {
    class: `class ${limitingClass(motor)} motor`,
    thrust: `average thrust over ${format.show('thrust', MAX_AVERAGE_THRUST_N)}`,
    propellant: `over ${format.show('mass', MAX_PROPELLANT_G)} of propellant`,
    sparky: 'sparky motor',
    hybrid: 'hybrid motor',
    mass: `over ${format.show('mass', MAX_LIFTOFF_MASS_G)} at liftoff`,
  };
  return reasons.map((reason) => texts[reason]).join(', ');
}

/** What a flier who lacks the level can do. Another motor alone does not help a rocket that is too heavy. */
export function wayUnderLevel(reasons: LevelReason[]): string {
  if (!reasons.includes('mass')) return 'choose another motor';
  return reasons.length === 1
    ? 'make the rocket lighter'
    : 'make the rocket lighter and choose another motor';
}
