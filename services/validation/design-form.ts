// The design editor's values, from a stored design and back.
import {
  airframeFrom,
  finSetsOf,
  outlineOf,
  transitionsOf,
  type NoseAndBody,
  type Outline,
} from '../airframe';
import { OUTLINE_DIMENSIONS } from '../airframe/dimensions';
import type { Design } from '../new-rocket';
import type { Corner, FinSet, Transition } from '../records';
import type { FormOf, Typed } from './fields';

export type TransitionValues = Required<Transition>;

export interface FinSetValues extends Omit<Required<FinSet>, 'finOutline'> {
  outline: Outline;
  corners: Corner[];
}

export interface DesignValues extends NoseAndBody {
  name: string;
  transitions: TransitionValues[];
  finSets: FinSetValues[];
}

export type DesignForm = FormOf<DesignValues>;
export type FinSetForm = FormOf<FinSetValues>;

export const blankFinSet = (finCount: Typed = 3): FinSetForm => ({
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
  curved: false,
  foreD: transitions.at(-1)?.aftD ?? bodyDiameter,
  aftD: '',
  length: '',
  position: '',
});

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
  const finSets = finSetsOf(design).map((set): FinSetForm => {
    const outline = outlineOf(set);
    return {
      ...blankFinSet(set.finCount),
      ...Object.fromEntries(OUTLINE_DIMENSIONS[outline].map((dimension) => [dimension, set[dimension]])),
      outline,
      corners: Array.isArray(set.finOutline) ? set.finOutline : [],
      finPosition: set.finPosition ?? '',
      finThicknessMm: set.finThicknessMm ?? '',
      finEdge: set.finEdge,
    };
  });
  return {
    name,
    noseType,
    noseLength,
    bodyDiameter,
    bodyLength,
    transitions: transitionsOf(design),
    finSets,
  };
}

export const finSetFrom = ({ outline, corners, ...set }: FinSetValues): FinSet => ({
  ...set,
  finOutline: { trapezoid: null, ellipse: 'ellipse' as const, corners }[outline],
});

export const designFrom = ({ name, transitions, finSets, ...body }: DesignValues): Design => ({
  name,
  ...airframeFrom(body, transitions, finSets.map(finSetFrom)),
});
