import type { Old } from '../old-records';
import { DROPPED_MOTORS } from '../released-motors';

/** A loaded motor that is no longer bundled becomes a custom one. Unloaded, its rocket would look more stable than it is. */
export function keepDroppedMotors(old: Old): Old {
  const loaded = new Set(Object.values<Old>(old.rockets).map(({ selectedMotorId }) => selectedMotorId));
  const kept = DROPPED_MOTORS.filter(({ id }) => loaded.has(id)).map((motor) => [
    motor.id,
    { ...motor, source: 'custom' },
  ]);
  return { ...old, motors: { ...old.motors, ...Object.fromEntries(kept) } };
}
