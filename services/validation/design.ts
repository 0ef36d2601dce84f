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
import { FIN_EDGES, NOSE_TYPES, type Corner } from '../records';
import type { Format } from '../units';
import { cornerFault, cornerFaultText, readCorners, type TypedCorner } from './corners';
import { designConflicts } from './design-conflicts';
import { designFrom, type DesignValues, type FinSetValues, type TransitionValues } from './design-form';
import { limitText, measure, name, noConflicts, optionalMeasure, type Conflict, type Range } from './fields';

export const FIN_COUNTS = [3, 4, 5, 6, 7, 8];

const lengthIn = (format: Format, { range }: { range: Range }): NumberSchema<number> =>
  measure(format, 'length', range);

const transitionSchema = (format: Format): ObjectSchema<TransitionValues> =>
  object({
    curved: boolean().required(),
    foreD: lengthIn(format, TRANSITION_DIMENSIONS.foreD),
    aftD: lengthIn(format, TRANSITION_DIMENSIONS.aftD),
    length: lengthIn(format, TRANSITION_DIMENSIONS.length),
    position: lengthIn(format, TRANSITION_DIMENSIONS.position),
  });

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
  });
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

function conflictsIn(typed: DesignValues, format: Format): Conflict[] {
  const values = withUnknowns(typed);
  // A fin thicker than half the tube is a slip.
  const thickestMm = values.bodyDiameter / 2;
  const tooThick = values.finSets.flatMap(({ finThicknessMm }, at): Conflict[] =>
    (finThicknessMm ?? 0) > thickestMm
      ? [[`finSets.${at}.finThicknessMm`, `At most ${limitText(format, 'length', thickestMm, 'most')}.`]]
      : [],
  );
  return [...designConflicts(designFrom(values), format), ...tooThick];
}

export function designSchema(format: Format): ObjectSchema<DesignValues> {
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
  }).test(noConflicts((values: DesignValues) => conflictsIn(values, format)));
}
