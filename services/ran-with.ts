// What a checklist run notes of its rocket, and whether that is still the rocket on the pad.
import { weakMapMemoize } from 'reselect';
import { ejectionOf } from './advice/delay';
import { loadedMotorTitle } from './advice/motor-name';
import { flightOf } from './advice/verdict';
import { airframeOf, isSameShape } from './airframe';
import { curveImpulse } from './flight';
import type { Loadout } from './loadout';
import type { RanWith, RocketFacts } from './records';

// Remembered, since the best delay takes a flight to find.
export const ranWithOf = weakMapMemoize((loadout: Loadout): RanWith & { facts: RocketFacts } => {
  const { rocket, placed, total, liftoffMassG } = loadout;
  const motor = placed?.motor ?? null;
  const flight = flightOf(loadout);
  return {
    motor: loadedMotorTitle(loadout, flight),
    facts: {
      shape: airframeOf(rocket),
      total: total && { massG: total.massG, cgPositionMm: total.cgPositionMm },
      liftoffMassG,
      motor: motor && { id: motor.id, impulseNs: curveImpulse(motor.curve), avgThrustN: motor.avgThrustN },
      delay: ejectionOf(loadout, flight).delay,
      electronicEjection: rocket.electronicEjection,
    },
  };
});

// Finer than any figure on the card, and far coarser than floating point.
const TOLERANCE = 0.005;

const isNear = (a?: number | null, b?: number | null): boolean => Math.abs((a ?? 0) - (b ?? 0)) < TOLERANCE;

export function isUnchanged(ranWith: RanWith | null, loadout: Loadout): boolean {
  const then = ranWith?.facts;
  if (!then) return false;
  const now = ranWithOf(loadout).facts;
  return (
    isSameShape(then.shape, now.shape) &&
    isNear(then.total?.massG, now.total?.massG) &&
    isNear(then.total?.cgPositionMm, now.total?.cgPositionMm) &&
    isNear(then.liftoffMassG, now.liftoffMassG) &&
    then.motor?.id === now.motor?.id &&
    isNear(then.motor?.impulseNs, now.motor?.impulseNs) &&
    isNear(then.motor?.avgThrustN, now.motor?.avgThrustN) &&
    then.delay === now.delay &&
    then.electronicEjection === now.electronicEjection
  );
}
