import { boolean, object, type ObjectSchema } from 'yup';
import { overallLength } from '../airframe';
import { MAX_MASS_G, TOLERANCE_MM } from '../limits';
import { middleOf } from '../masses/weighed-motor';
import type { Airframe, PointMass, WeighedMotor } from '../records';
import type { Format } from '../units';
import { measure, noConflicts, optionalMeasure, type Conflict, type Typed } from './fields';
import { isSigned } from './masses';

export interface WholeValues extends PointMass {
  hasMotorIn: boolean;
}

/** What is left once the motor is taken off must be a rocket. */
function conflictsWith(motor: WeighedMotor, loaded: PointMass, tailMm: number, format: Format): Conflict[] {
  if (loaded.massG <= motor.massG)
    return [['massG', `Must be more than the motor’s own ${format.show('mass', motor.massG)}.`]];
  const motorMm = middleOf(motor, tailMm);
  const dryMm = (loaded.massG * loaded.cgPositionMm - motor.massG * motorMm) / (loaded.massG - motor.massG);
  return dryMm < 0 || dryMm > tailMm + TOLERANCE_MM
    ? [['cgPositionMm', 'With that motor in it, a rocket of this mass cannot balance there.']]
    : [];
}

/** `motor` is the one that may be in it. */
export function wholeSchema(
  format: Format,
  airframe: Airframe,
  motor: WeighedMotor | null,
): ObjectSchema<WholeValues> {
  const tailMm = overallLength(airframe);
  return object({
    massG: measure(format, 'mass', { max: MAX_MASS_G + (motor?.massG ?? 0) }).test(
      'unsigned',
      'Type all that the scale shows, with no sign.',
      (massG, { originalValue }) => !(massG > 0 && isSigned(originalValue as Typed)),
    ),
    cgPositionMm: optionalMeasure(format, 'length', { min: 0, max: Infinity })
      .nonNullable('Enter where it balances.')
      .test(
        'on-the-rocket',
        `A rocket cannot balance behind its tail, which is at ${format.show('length', tailMm)}.`,
        (mm) => mm <= tailMm + TOLERANCE_MM,
      ),
    hasMotorIn: boolean().required(),
  }).test(
    noConflicts((values: WholeValues) =>
      motor && values.hasMotorIn && values.massG > 0 && values.cgPositionMm <= tailMm
        ? conflictsWith(motor, values, tailMm, format)
        : [],
    ),
  );
}
