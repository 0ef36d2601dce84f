import { bundledMotor } from '@/services/motors/library';
import { classOfMount } from '@/services/motors/mounts';
import { limitingClass } from '@/services/motors/specs';
import type { Rocket } from '@/services/records';
import { withFields, type Old } from '../old-records';

/** A rocket with no limit of its own gets its mount's, or the class of a larger motor that is loaded. */
function largestClassOf(rocket: Old, customMotors: Old): string | null {
  const ofMount = classOfMount(rocket as Rocket);
  if (rocket.largestClass !== null || ofMount === null) return rocket.largestClass;
  const motor = customMotors[rocket.selectedMotorId] ?? bundledMotor(rocket.selectedMotorId);
  const loaded = motor ? limitingClass(motor) : ofMount;
  return loaded === 'P' ? null : loaded > ofMount ? loaded : ofMount;
}

export const migrateMounts = (old: Old): Old => ({
  ...old,
  rockets: withFields(old.rockets, (rocket) => ({
    guideHeightMm: null,
    largestClass: largestClassOf(rocket, old.motors),
  })),
  // A copy of a motor that was out of production used to count as out of production too.
  motors: withFields(old.motors, () => ({ availability: 'regular' })),
});
