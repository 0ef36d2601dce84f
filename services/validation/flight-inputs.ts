// The fields that stand alone, outside a form.
import type { NumberSchema } from 'yup';
import { misfitText } from '../advice/wording';
import type { Geometry } from '../airframe';
import { MAX_CD, MAX_LENGTH_MM, MAX_MASS_G, MAX_POSITION_MM, MIN_CD } from '../limits';
import { misfitAt } from '../motors/placement';
import type { Motor } from '../records';
import type { Format } from '../units';
import { measure, optionalMeasure } from './fields';

type Required = NumberSchema<number>;
type Optional = NumberSchema<number | null>;

export const cdSchema = (format: Format): Required => measure(format, 'plain', { min: MIN_CD, max: MAX_CD });

export const railLengthSchema = (format: Format): Required => measure(format, 'rail', { max: MAX_LENGTH_MM });

export const guideHeightSchema = (format: Format, railMm: number, rocketMm: number): Optional =>
  optionalMeasure(format, 'length', { min: 0, max: MAX_POSITION_MM }).test(
    'on-both',
    railMm < rocketMm
      ? `Must be less than the rail’s ${format.show('rail', railMm)}.`
      : `Must be less than the rocket’s ${format.show('length', rocketMm)}.`,
    (heightMm) => heightMm === null || heightMm < Math.min(railMm, rocketMm),
  );

export const elevationSchema = (format: Format): Required =>
  measure(format, 'altitude', { min: -500, max: 5000 });

export const temperatureSchema = (format: Format): Optional =>
  optionalMeasure(format, 'temperature', { min: -40, max: 55 });

export const mountLengthSchema = (format: Format): Optional =>
  optionalMeasure(format, 'length', { max: MAX_LENGTH_MM });

/** Only the motor's mass is allowed on top of the usual limit, since the largest motors weigh 30 kg. */
export const liftoffMassSchema = (format: Format, motor: Pick<Motor, 'totalMassG'>): Optional =>
  optionalMeasure(format, 'mass', { max: MAX_MASS_G + motor.totalMassG }).test(
    'heavier-than-motor',
    `Must be more than the motor’s own ${format.show('mass', motor.totalMassG)}.`,
    (massG) => massG === null || massG > motor.totalMassG,
  );

export const motorPositionSchema = (format: Format, geometry: Geometry, motor: Motor): Optional =>
  optionalMeasure(format, 'length', { max: MAX_POSITION_MM }).test('fits', (position, { createError }) => {
    const misfit = position === null ? null : misfitAt(geometry, motor, position);
    return !misfit || createError({ message: misfitText(motor, misfit, format) });
  });
