import { hasNoEjectionCharge } from '@/services/advice/delay';
import { corrected } from '@/services/motors/corrections';
import { bundledMotors, originalOf } from '@/services/motors/library';
import { motorTitle } from '@/services/motors/specs';
import type { Motor } from '@/services/records';
import { mapTable, type Old } from '../old-records';

/** Format 2 did not note what a motor was copied from. A copy keeps the curve, the name, or both. */
function copiedFrom(custom: Motor): Motor | undefined {
  const title = motorTitle(custom).replace(/( copy)+$/, '');
  return (
    originalOf(custom) ??
    bundledMotors().find((motor) => motorTitle(motor) === title || motor.designation === title)
  );
}

function customMotorOf(custom: Motor): Motor {
  const original = copiedFrom(custom);
  // In format 2 a name such as "L1350-P" was enough to say that a custom motor is plugged.
  const isPlugged = custom.delays.length === 0 && hasNoEjectionCharge({ ...custom, source: 'bundled' });
  return {
    ...(original ? corrected(custom, motorTitle(original)) : custom),
    delays: isPlugged ? ['P'] : custom.delays,
    isHybrid: custom.isHybrid || (original?.isHybrid ?? false),
    isReload: original?.isReload ?? false,
    isSparky: original?.isSparky ?? false,
  };
}

export const motorTablesOf = ({ motors, settings }: Old): Old => ({
  motors: mapTable(motors, (motor) => customMotorOf(motor as Motor)),
  settings: { ...settings, level: 0 },
});
