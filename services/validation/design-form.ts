// The design editor's values, from a stored design and back.
import {
  airframeFrom,
  finSetsOf,
  outlineOf,
  overallLength,
  rootLengthOf,
  transitionsOf,
  type NoseAndBody,
  type Outline,
} from '../airframe';
import { OUTLINE_DIMENSIONS } from '../airframe/dimensions';
import { TOLERANCE_MM } from '../limits';
import { NEW_PART, type Origin, type Redesign } from '../masses/reshape';
import type { Design } from '../new-rocket';
import type { Airframe, Corner, FinSet, Transition } from '../records';
import type { FormOf, Typed } from './fields';

export type TransitionValues = Required<Transition> & Origin;

export interface FinSetValues extends Omit<Required<FinSet>, 'finOutline' | 'finPosition'>, Origin {
  outline: Outline;
  corners: Corner[];
  /** Null is flush with the tail. */
  finPosition: number | null;
}

export interface DesignValues extends NoseAndBody {
  name: string;
  transitions: TransitionValues[];
  finSets: FinSetValues[];
}

export type DesignForm = FormOf<DesignValues>;
export type FinSetForm = FormOf<FinSetValues>;

export const blankFinSet = (finCount: Typed = 3): FinSetForm => ({
  ...NEW_PART,
  outline: 'trapezoid',
  finCount,
  finRoot: '',
  finTip: '',
  finSpan: '',
  finSweep: '',
  finPosition: '',
  corners: [],
  finThicknessMm: '',
  finEdge: 'square',
});

/** It starts at the diameter that the last one left. */
export const blankTransition = ({ transitions, bodyDiameter }: DesignForm): FormOf<TransitionValues> => ({
  ...NEW_PART,
  curved: false,
  foreD: transitions.at(-1)?.aftD ?? bodyDiameter,
  aftD: '',
  length: '',
  position: '',
});

const flushPositionOf = (body: NoseAndBody, set: FinSet): number => overallLength(body) - rootLengthOf(set);

const isFlush = (body: NoseAndBody, set: FinSet): boolean =>
  Math.abs(set.finPosition - flushPositionOf(body, set)) <= TOLERANCE_MM;

export function designForm(design?: Design): DesignForm {
  if (!design)
    return {
      name: '',
      noseType: 'ogive',
      noseLength: '',
      bodyDiameter: '',
      bodyLength: '',
      transitions: [],
      finSets: [blankFinSet()],
    };
  const { name, noseType, noseLength, bodyDiameter, bodyLength } = design;
  const transitions = transitionsOf(design).map((each, storedAt) => ({
    ...each,
    storedAt,
    isRetyped: false,
  }));
  const finSets = finSetsOf(design).map((set, at): FinSetForm => {
    const outline = outlineOf(set);
    return {
      ...blankFinSet(set.finCount),
      ...Object.fromEntries(OUTLINE_DIMENSIONS[outline].map((dimension) => [dimension, set[dimension]])),
      storedAt: transitions.length + at,
      isRetyped: false,
      outline,
      corners: Array.isArray(set.finOutline) ? set.finOutline : [],
      finPosition: at === 0 && isFlush(design, set) ? '' : set.finPosition,
      finThicknessMm: set.finThicknessMm ?? '',
      finEdge: set.finEdge,
    };
  });
  return { name, noseType, noseLength, bodyDiameter, bodyLength, transitions, finSets };
}

export const finOutlineOf = ({
  outline,
  corners,
}: Pick<FinSetValues, 'outline' | 'corners'>): FinSet['finOutline'] =>
  ({ trapezoid: null, ellipse: 'ellipse' as const, corners })[outline];

export function redesignOf(
  { name, transitions, finSets, ...body }: DesignValues,
  stored?: Airframe,
): Redesign {
  const storedSets = stored ? finSetsOf(stored) : [];
  const firstStoredSet = stored ? transitionsOf(stored).length : 0;
  const sets = finSets.map((values): FinSet & Origin => {
    const set = { ...values, finOutline: finOutlineOf(values), finPosition: values.finPosition ?? NaN };
    if (values.finPosition !== null) return set;
    const was: FinSet | undefined = storedSets[values.storedAt - firstStoredSet];
    // An empty position that was flush before has not been retyped, and keeps its figure to the last bit.
    return stored && was && isFlush(stored, was)
      ? { ...set, finPosition: was.finPosition, isRetyped: false }
      : { ...set, finPosition: flushPositionOf(body, set), isRetyped: true };
  });
  const plainTransitions = transitions.map(({ storedAt, isRetyped, ...transition }) => transition);
  return {
    design: { name, ...airframeFrom(body, plainTransitions, sets) },
    origins: [...transitions, ...sets].map(({ storedAt, isRetyped }) => ({ storedAt, isRetyped })),
  };
}
