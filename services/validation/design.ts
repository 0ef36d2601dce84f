import {
  array,
  boolean,
  lazy,
  mixed,
  number,
  object,
  string,
  type NumberSchema,
  type ObjectSchema,
} from 'yup';
import { OUTLINES, type Outline } from '../airframe';
import {
  BODY_DIMENSIONS,
  FIN_DIMENSIONS,
  OUTLINE_DIMENSIONS,
  TRANSITION_DIMENSIONS,
  type FinDimension,
} from '../airframe/dimensions';
import { MAX_FIN_SETS, MAX_LENGTH_MM, MAX_TRANSITIONS } from '../limits';
import type { Build } from '../masses/build';
import { readingsOf, type Origin, type Reading } from '../masses/reshape';
import { FIN_EDGES, NOSE_TYPES, type Corner } from '../records';
import type { Format } from '../units';
import { cornerFault, cornerFaultText, readCorners, type TypedCorner } from './corners';
import { designConflicts } from './design-conflicts';
import { redesignOf, type DesignValues, type FinSetValues, type TransitionValues } from './design-form';
import {
  limitText,
  measure,
  name,
  noConflicts,
  optionalMeasure,
  type Conflict,
  type Range,
  type Typed,
} from './fields';

export const FIN_COUNTS = [3, 4, 5, 6, 7, 8];

const lengthIn = (format: Format, { range }: { range: Range }): NumberSchema<number> =>
  measure(format, 'length', range);

const ORIGIN = { storedAt: number().required(), isRetyped: boolean().required() };

/** A field holds the stored number until someone types in it. */
export const withOrigin = <Part extends Partial<Record<keyof Origin, unknown>>>(
  part: Part,
  position: Typed,
): Part => ({
  ...part,
  isRetyped: typeof position === 'string',
});

const transitionSchema = (format: Format): ObjectSchema<TransitionValues> =>
  object({
    ...ORIGIN,
    curved: boolean().required(),
    foreD: lengthIn(format, TRANSITION_DIMENSIONS.foreD),
    aftD: lengthIn(format, TRANSITION_DIMENSIONS.aftD),
    length: lengthIn(format, TRANSITION_DIMENSIONS.length),
    position: lengthIn(format, TRANSITION_DIMENSIONS.position),
  }).transform((typed) => withOrigin(typed, typed.position));

/** What another outline's fields hold is kept in the form, and not read. */
function finSetSchema(format: Format, outline: Outline): ObjectSchema<FinSetValues> {
  const dimension = (each: Exclude<FinDimension, 'finPosition'>): NumberSchema<number> =>
    OUTLINE_DIMENSIONS[outline].includes(each)
      ? lengthIn(format, FIN_DIMENSIONS[each])
      : number()
          .required()
          .transform(() => 0);
  const corners = mixed<Corner[]>()
    .required()
    .transform((typed: TypedCorner[]) => (outline === 'corners' ? readCorners(typed, format) : []))
    .test('outline', (_, { originalValue, createError }) => {
      const fault = outline === 'corners' && cornerFault(originalValue, format);
      return !fault || createError({ message: cornerFaultText(fault) });
    });
  return object({
    ...ORIGIN,
    outline: string().required().oneOf(OUTLINES),
    finCount: number().required().oneOf(FIN_COUNTS),
    finRoot: dimension('finRoot'),
    finTip: dimension('finTip'),
    finSpan: dimension('finSpan'),
    finSweep: dimension('finSweep'),
    corners,
    // Canards with no position would be taken for more fins at the tail.
    finPosition: optionalMeasure(format, 'length', FIN_DIMENSIONS.finPosition.range).test(
      'given',
      'Enter a number.',
      (position, { path }) => position !== null || path.startsWith('finSets[0]'),
    ),
    finThicknessMm: optionalMeasure(format, 'length', { max: MAX_LENGTH_MM }),
    finEdge: string().required().oneOf(FIN_EDGES),
  }).transform((typed) => withOrigin(typed, typed.finPosition));
}

/** Each way to read the edit that gives a rocket which can be built, the likeliest first. */
export function soundReadings(
  values: DesignValues,
  build: Build,
  format: Format,
  motorLengthMm?: number,
): Reading[] {
  const readings = readingsOf(build, redesignOf(values, build.rocket), motorLengthMm);
  return readings.filter(({ design }) => designConflicts(design, format).length === 0);
}

/** A field that is empty or out of range has an error of its own. */
function withUnknowns(values: DesignValues): DesignValues {
  const known = (value: number | null): number => (value !== null && value > 0 ? value : NaN);
  return {
    ...values,
    noseLength: known(values.noseLength),
    bodyDiameter: known(values.bodyDiameter),
    bodyLength: known(values.bodyLength),
    transitions: values.transitions.map((each) => ({
      ...each,
      foreD: known(each.foreD),
      aftD: known(each.aftD),
      length: known(each.length),
      position: known(each.position),
    })),
    finSets: values.finSets.map((set, at) => ({
      ...set,
      finRoot: known(set.finRoot),
      finPosition: at === 0 && set.finPosition === null ? null : known(set.finPosition),
    })),
  };
}

function conflictsIn(typed: DesignValues, format: Format, build?: Build): Conflict[] {
  const values = withUnknowns(typed);
  const redesign = redesignOf(values, build?.rocket);
  const designs = build ? readingsOf(build, redesign).map(({ design }) => design) : [redesign.design];
  const byDesign = designs.map((design) => designConflicts(design, format));
  // A fin thicker than half the tube is a slip.
  const thickestMm = values.bodyDiameter / 2;
  const tooThick = values.finSets.flatMap(({ finThicknessMm }, at): Conflict[] =>
    (finThicknessMm ?? 0) > thickestMm
      ? [[`finSets.${at}.finThicknessMm`, `At most ${limitText(format, 'length', thickestMm, 'most')}.`]]
      : [],
  );
  return [...(byDesign.find(({ length }) => length === 0) ?? byDesign[0]), ...tooThick];
}

/** With `build`, a design is sound if any reading of the edit is. */
export function designSchema(format: Format, build?: Build): ObjectSchema<DesignValues> {
  const [trapezoid, ellipse, corners] = OUTLINES.map((outline) => finSetSchema(format, outline));
  const finSet = lazy(({ outline }: FinSetValues) => ({ trapezoid, ellipse, corners })[outline]);
  return object({
    name: name(),
    noseType: string().required().oneOf(NOSE_TYPES),
    noseLength: lengthIn(format, BODY_DIMENSIONS.noseLength),
    bodyDiameter: lengthIn(format, BODY_DIMENSIONS.bodyDiameter),
    bodyLength: lengthIn(format, BODY_DIMENSIONS.bodyLength),
    transitions: array(transitionSchema(format)).required().max(MAX_TRANSITIONS),
    finSets: array(finSet).required().min(1).max(MAX_FIN_SETS),
  }).test(noConflicts((values: DesignValues) => conflictsIn(values, format, build)));
}
