import { boolean, mixed, number, object, string, type AnyObjectSchema, type NumberSchema } from 'yup';
import { misfitText } from '../advice/wording';
import { MAX_LENGTH_MM, MAX_MASS_G, MAX_POSITION_MM, TOLERANCE_MM } from '../limits';
import { misfitAt } from '../motors/placement';
import { NOSE_TYPES, type Airframe, type Motor, type Rocket, type Transition } from '../records';
import { overallLength } from '../stability';
import type { Format } from '../units';
import { length, measure, name, noConflicts, optionalMeasure, type Conflict, type FormOf } from './fields';

export const FIN_COUNTS = [3, 4, 5, 6, 7, 8];

export type Design = Airframe & Pick<Rocket, 'name'>;

export interface DesignValues extends Omit<Design, 'finPosition' | 'transition'> {
  /** Null is flush with the tail. */
  finPosition: number | null;
  hasTransition: boolean;
  transition: Transition;
}

export type DesignForm = FormOf<DesignValues>;

export const flushFinPosition = (airframe: Pick<Airframe, 'noseLength' | 'bodyLength' | 'finRoot'>): number =>
  overallLength(airframe) - airframe.finRoot;

const isFlush = (airframe: Airframe): boolean =>
  Math.abs(airframe.finPosition - flushFinPosition(airframe)) <= TOLERANCE_MM;

const NO_TRANSITION = { foreD: '', aftD: '', length: '', position: '' };

export const designForm = (design?: Design): DesignForm => ({
  name: design?.name ?? '',
  noseType: design?.noseType ?? 'ogive',
  noseLength: design?.noseLength ?? '',
  bodyDiameter: design?.bodyDiameter ?? '',
  bodyLength: design?.bodyLength ?? '',
  hasTransition: Boolean(design?.transition),
  transition: design?.transition ?? NO_TRANSITION,
  finCount: design?.finCount ?? 3,
  finRoot: design?.finRoot ?? '',
  finTip: design?.finTip ?? '',
  finSpan: design?.finSpan ?? '',
  finSweep: design?.finSweep ?? '',
  finPosition: !design || isFlush(design) ? '' : design.finPosition,
});

/** `stored` keeps a flush position to the last bit, so that an untouched form changes nothing. */
export function designOf(
  { hasTransition, transition, finPosition, ...rest }: DesignValues,
  stored?: Airframe,
): Design {
  const staysFlush = stored && isFlush({ ...stored, ...rest });
  return {
    ...rest,
    finPosition: finPosition ?? (staysFlush ? stored.finPosition : flushFinPosition(rest)),
    transition: hasTransition ? transition : null,
  };
}

const matchesBody = (diameter: number, bodyDiameter: number): boolean =>
  Math.abs(diameter - bodyDiameter) <= Math.max(0.5, bodyDiameter / 100) + TOLERANCE_MM;

/** Rules between fields. A field that is not a number yet breaks none of them. */
function conflictsIn(values: DesignValues, format: Format): Conflict[] {
  const known = (value: number | null): number => (value !== null && value > 0 ? value : NaN);
  const noseBase = known(values.noseLength);
  const tail = noseBase + known(values.bodyLength);
  const root = known(values.finRoot);
  const finPosition = values.finPosition ?? NaN;
  const exceeds = (a: number, b: number): boolean => a > b + TOLERANCE_MM;
  const at = (mm: number): string => format.show('length', mm);
  const onNose = (): string => `Must start at or behind the nose’s base, at ${at(noseBase)}.`;

  const conflicts: Conflict[] = [];
  if (exceeds(values.finTip, root))
    conflicts.push(['finTip', 'The tip chord cannot be longer than the root chord.']);
  if (exceeds(root, known(values.bodyLength)))
    conflicts.push(['finRoot', 'The root chord cannot be longer than the body.']);
  else if (exceeds(noseBase, finPosition)) conflicts.push(['finPosition', onNose()]);
  else if (exceeds(finPosition + root, tail)) {
    conflicts.push(['finPosition', `The fin root would pass the tail. At most ${at(tail - root)}.`]);
  }
  if (!values.hasTransition) return conflicts;

  const { foreD, aftD, length: transitionLength, position } = values.transition;
  const body = known(values.bodyDiameter);
  if (known(foreD) + known(aftD) + body > 0 && !matchesBody(foreD, body) && !matchesBody(aftD, body)) {
    conflicts.push(['transition.foreD', `The fore or the aft diameter must match the body’s ${at(body)}.`]);
  }
  if (exceeds(noseBase, known(position))) conflicts.push(['transition.position', onNose()]);
  else if (exceeds(position + transitionLength, tail)) {
    conflicts.push(['transition.position', `The transition would pass the tail, at ${at(tail)}.`]);
  }
  return conflicts;
}

export const designSchema = (format: Format): AnyObjectSchema =>
  object({
    name: name(),
    noseType: string().required().oneOf(NOSE_TYPES),
    noseLength: length(format),
    bodyDiameter: length(format),
    bodyLength: length(format),
    hasTransition: boolean().required(),
    transition: mixed().when('hasTransition', ([hasTransition], unchecked) =>
      hasTransition
        ? object({
            foreD: length(format),
            aftD: length(format),
            length: length(format),
            position: measure(format, 'length', { max: MAX_POSITION_MM }),
          })
        : unchecked,
    ),
    finCount: number().required().oneOf(FIN_COUNTS),
    finRoot: length(format),
    finTip: length(format, 0),
    finSpan: length(format),
    finSweep: length(format, -MAX_LENGTH_MM),
    finPosition: optionalMeasure(format, 'length', { max: MAX_POSITION_MM }),
  }).test(noConflicts((values: DesignValues) => conflictsIn(values, format)));

export const cdSchema = (format: Format): NumberSchema<number> => measure(format, 'plain', { max: 5 });

export const railLengthSchema = (format: Format): NumberSchema<number> =>
  measure(format, 'rail', { max: MAX_LENGTH_MM });

/** Only the motor's mass is allowed on top of the usual limit, since the largest motors weigh 30 kg. */
export const liftoffMassSchema = (format: Format, motor: Motor): NumberSchema<number | null> =>
  optionalMeasure(format, 'mass', { max: MAX_MASS_G + motor.totalMassG }).test(
    'heavier-than-motor',
    `Must be more than the motor’s own ${format.show('mass', motor.totalMassG)}.`,
    (massG) => massG === null || massG > motor.totalMassG,
  );

export const motorPositionSchema = (
  format: Format,
  airframe: Airframe,
  motor: Motor,
): NumberSchema<number | null> =>
  optionalMeasure(format, 'length', { max: MAX_POSITION_MM }).test('fits', (position, { createError }) => {
    const misfit = position === null ? null : misfitAt(airframe, motor, position);
    return !misfit || createError({ message: misfitText(motor, misfit, format) });
  });
