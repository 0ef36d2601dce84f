import { boolean, number, object, string, type ObjectSchema } from 'yup';
import { MAX_LENGTH_MM, MAX_POSITION_MM, TOLERANCE_MM } from '../limits';
import { movedFinPosition, movedTransitionPosition } from '../masses/reshape';
import type { Design } from '../new-rocket';
import { NOSE_TYPES, type Airframe, type Transition } from '../records';
import { overallLength } from '../airframe';
import type { Format } from '../units';
import {
  length,
  measure,
  name,
  noConflicts,
  optionalMeasure,
  readTyped,
  type Conflict,
  type FormOf,
} from './fields';

export const FIN_COUNTS = [3, 4, 5, 6, 7, 8];

export interface DesignValues extends Omit<Design, 'finPosition' | 'transition'> {
  /** Null is flush with the tail. */
  finPosition: number | null;
  hasTransition: boolean;
  transition: Transition | null;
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

/** Carries along the stored positions that have not been retyped, as the typed lengths move them. */
export function withPositionsMoved(
  form: DesignForm,
  stored: Airframe | undefined,
  format: Format,
): DesignForm {
  if (!stored) return form;
  const read = (value: number | string, otherwise: number): number =>
    readTyped(format, 'length', value) || otherwise;
  const lengths = {
    noseLength: read(form.noseLength, stored.noseLength),
    bodyLength: read(form.bodyLength, stored.bodyLength),
  };
  const { finPosition, transition } = form;
  return {
    ...form,
    finPosition: typeof finPosition === 'number' ? movedFinPosition(stored, lengths) : finPosition,
    transition:
      stored.transition && typeof transition.position === 'number'
        ? {
            ...transition,
            position: movedTransitionPosition(
              stored,
              lengths,
              read(transition.length, stored.transition.length),
            ),
          }
        : transition,
  };
}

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
  if (!values.hasTransition || !values.transition) return conflicts;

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

export const designSchema = (format: Format, stored?: Airframe): ObjectSchema<DesignValues> =>
  object({
    name: name(),
    noseType: string().required().oneOf(NOSE_TYPES),
    noseLength: length(format),
    bodyDiameter: length(format),
    bodyLength: length(format),
    hasTransition: boolean().required(),
    transition: object({
      foreD: length(format),
      aftD: length(format),
      length: length(format),
      position: measure(format, 'length', { max: MAX_POSITION_MM }),
    }).nullable(),
    finCount: number().required().oneOf(FIN_COUNTS),
    finRoot: length(format),
    finTip: length(format, 0),
    finSpan: length(format),
    finSweep: length(format, -MAX_LENGTH_MM),
    finPosition: optionalMeasure(format, 'length', { max: MAX_POSITION_MM }),
  })
    .transform((typed: DesignForm) => ({
      ...withPositionsMoved(typed, stored, format),
      ...(!typed.hasTransition && { transition: null }),
    }))
    .test(noConflicts((values: DesignValues) => conflictsIn(values, format)));
