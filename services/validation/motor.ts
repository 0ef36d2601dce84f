import { array, boolean, object, string, type NumberSchema, type ObjectSchema, type StringSchema } from 'yup';
import { hasNoEjectionCharge } from '../advice/delay';
import { MAX_CURVE_POINTS, MAX_FLIGHT_S, MAX_LENGTH_MM, MAX_NAME_CHARS } from '../limits';
import { originalOf } from '../motors/library';
import { splitDelay } from '../motors/search';
import {
  burnOf,
  classTopNs,
  hasPossibleImpulse,
  impulseClassOf,
  MOTOR_TYPES,
  motorTypeOf,
  type MotorType,
} from '../motors/specs';
import { IMPULSE_CLASSES, type Motor, type ThrustPoint } from '../records';
import { copyName } from '../text';
import type { Format } from '../units';
import { QUANTITIES } from '../units/quantities';
import { parseDelays } from './delays';
import {
  length,
  mass,
  measure,
  name,
  noConflicts,
  readTyped,
  text,
  type Conflict,
  type FormOf,
  type Typed,
} from './fields';

const MAX_THRUST_N = 100_000;
const MIN_CURVE_POINTS = 3;
const LISTED = ', ';

export interface MotorValues extends Pick<
  Motor,
  | 'manufacturer'
  | 'designation'
  | 'impulseClass'
  | 'diameterMm'
  | 'lengthMm'
  | 'totalImpulseNs'
  | 'propMassG'
  | 'totalMassG'
  | 'curve'
  | 'isSparky'
> {
  type: MotorType;
  delays: string;
}

export type MotorForm = FormOf<MotorValues>;

export const blankPoint = (): { t: Typed; n: Typed } => ({ t: '', n: '' });

/** A new motor starts with the name and delay of `searched`, such as "C7-4". */
export const motorForm = (motor?: Motor, searched = ''): MotorForm => ({
  manufacturer: motor?.manufacturer ?? '',
  designation:
    motor?.source === 'bundled'
      ? copyName(motor.designation, MAX_NAME_CHARS)
      : (motor?.designation ?? splitDelay(searched).name),
  // A few certified motors carry the letter of a neighbouring class.
  impulseClass: (motor && impulseClassOf(motor.totalImpulseNs)) ?? 'A',
  diameterMm: motor?.diameterMm ?? '',
  lengthMm: motor?.lengthMm ?? '',
  totalImpulseNs: motor?.totalImpulseNs ?? '',
  propMassG: motor?.propMassG ?? '',
  totalMassG: motor?.totalMassG ?? '',
  type: motor ? motorTypeOf(motor) : 'single-use',
  isSparky: motor?.isSparky ?? false,
  // A custom motor goes by its delays alone, so a copy must list what the original's name said.
  delays:
    motor && hasNoEjectionCharge(motor)
      ? 'P'
      : (motor?.delays.join(LISTED) ?? splitDelay(searched).delay ?? ''),
  curve: motor?.curve ?? [{ t: 0, n: 0 }, blankPoint(), blankPoint()],
});

/** While the curve is a bundled motor's, so are the certified figures that a form cannot set. */
export function customMotorOf(id: string, { type, ...values }: MotorValues): Motor {
  const { burnTimeS, avgThrustN } = originalOf(values) ?? burnOf(values.curve);
  return {
    ...values,
    id,
    source: 'custom',
    commonName: values.designation,
    delays: values.delays.split(LISTED).filter(Boolean),
    availability: 'regular',
    isHybrid: type === 'hybrid',
    isReload: type === 'reload',
    burnTimeS,
    avgThrustN,
  };
}

function curveConflicts(curve: ThrustPoint[]): Conflict[] {
  if (curve.length < MIN_CURVE_POINTS)
    return [['curve', `A curve needs at least ${MIN_CURVE_POINTS} points.`]];
  if (curve.length > MAX_CURVE_POINTS) return [['curve', `A curve has at most ${MAX_CURVE_POINTS} points.`]];
  const conflicts = curve.flatMap(({ t }, index): Conflict[] =>
    index > 0 && t !== null && t <= curve[index - 1].t
      ? [[`curve[${index}].t`, 'Must be later than the point before.']]
      : [],
  );
  const last = curve.length - 1;
  if (curve[last].n > 0) conflicts.push([`curve[${last}].n`, 'The last point must be 0 N.']);
  else if (curve.every(({ n }) => n === 0)) conflicts.push(['curve[1].n', 'The curve has no thrust.']);
  return conflicts;
}

/** The likeliest first. */
const MISTAKEN_UNITS = ['g', 'kg', 'oz', 'lb'];

function impossibleImpulseText(motor: MotorValues, format: Format): string {
  const { totalImpulseNs, propMassG, type } = motor;
  const figure = propMassG / format.unit('mass').size;
  const meant = MISTAKEN_UNITS.find((unit) =>
    hasPossibleImpulse({ totalImpulseNs, propMassG: figure * QUANTITIES.mass.typed[unit].size }),
  );
  const hints = [
    meant
      ? `Are the masses in ${meant}? Then type the unit too: ${format.show('plain', figure, 4)} ${meant}.`
      : 'Check both figures.',
    ...(type === 'hybrid' ? ['A hybrid’s masses include its oxidizer.'] : []),
  ];
  return `No motor gets ${format.show('impulse', totalImpulseNs)} from ${format.show('mass', propMassG)}. ${hints.join(' ')}`;
}

function conflictsIn(motor: MotorValues, format: Format): Conflict[] {
  const conflicts = curveConflicts(motor.curve);
  if (motor.totalMassG > 0 && motor.propMassG >= motor.totalMassG) {
    conflicts.push(['propMassG', 'Must be less than the loaded mass.']);
  } else if (motor.propMassG > 0 && motor.totalImpulseNs > 0 && !hasPossibleImpulse(motor)) {
    conflicts.push(['propMassG', impossibleImpulseText(motor, format)]);
  }
  const actualClass = motor.totalImpulseNs > 0 && impulseClassOf(motor.totalImpulseNs);
  if (actualClass && actualClass !== motor.impulseClass) {
    conflicts.push([
      'impulseClass',
      `${format.show('impulse', motor.totalImpulseNs)} is class ${actualClass}, not ${motor.impulseClass}.`,
    ]);
  }
  return conflicts;
}

const impulse = (format: Format): NumberSchema<number> =>
  measure(format, 'impulse', { max: classTopNs('O') });

const point = (format: Format): ObjectSchema<ThrustPoint> =>
  object({
    t: measure(format, 'time', { min: 0, max: MAX_FLIGHT_S }),
    n: measure(format, 'thrust', { min: 0, max: MAX_THRUST_N }),
  });

/** However they were typed, they come out as one list. */
const delays = ({ decimalMark }: Format): StringSchema<string> =>
  text(2 * MAX_NAME_CHARS)
    .transform((typed: string) => {
      const parsed = parseDelays(typed, decimalMark);
      return parsed.ok ? parsed.delays.join(LISTED) : typed;
    })
    .test('delays', (typed, { createError }) => {
      const parsed = parseDelays(typed, decimalMark);
      return parsed.ok || createError({ message: parsed.reason });
    });

export const motorSchema = (format: Format): ObjectSchema<MotorValues> =>
  object({
    manufacturer: text(MAX_NAME_CHARS),
    designation: name(),
    impulseClass: string().required().oneOf(IMPULSE_CLASSES),
    diameterMm: measure(format, 'motorDiameter', { max: MAX_LENGTH_MM }),
    lengthMm: length(format),
    totalImpulseNs: impulse(format),
    propMassG: mass(format),
    totalMassG: mass(format),
    type: string().required().oneOf(MOTOR_TYPES),
    isSparky: boolean().required(),
    delays: delays(format),
    curve: array(point(format)).required(),
  }).test(noConflicts((values: MotorValues) => conflictsIn(values, format)));

/** The curve and stated impulse of a form being filled in, once both can be read. */
export function readableCurve(
  form: Pick<MotorForm, 'curve' | 'totalImpulseNs'>,
  format: Format,
): Pick<Motor, 'curve' | 'totalImpulseNs'> | null {
  const curve = form.curve.map(({ t, n }) => ({
    t: readTyped(format, 'time', t),
    n: readTyped(format, 'thrust', n),
  }));
  const totalImpulseNs = readTyped(format, 'impulse', form.totalImpulseNs);
  const isWhole = totalImpulseNs > 0 && curve.every(({ t, n }) => t >= 0 && n >= 0);
  return isWhole && curveConflicts(curve).length === 0 ? { curve, totalImpulseNs } : null;
}
