// A component and the whole rocket, as one weigh-in form sees them.
import type { Component, WallTime } from '../records';
import { dryMassOf, type Build } from './build';
import {
  correctWeighIn,
  correctWholeWeighIn,
  historyOf,
  weighComponent,
  weighWhole,
  type BuildEdit,
  type Measurement,
} from './edits';

export interface PastWeighIn extends Measurement {
  id: string;
  at: WallTime;
  previousMassG: number | null;
  /** With null, deletes it. */
  correct(measured: Measurement | null): BuildEdit;
}

export interface Weighing {
  massG: number | null;
  /** Oldest first. */
  history: PastWeighIn[];
  record(measured: Measurement): BuildEdit;
}

export function weighingOf(build: Build, component: Component | undefined): Weighing {
  if (component) {
    return {
      massG: component.massG,
      history: historyOf(build, component.id).map((past) => ({
        ...past,
        correct: (measured) => correctWeighIn(component, past, measured),
      })),
      record: (measured) => weighComponent(component, measured),
    };
  }
  const balanced = ({ massG, cgPositionMm }: Measurement): { massG: number; cgPositionMm: number } => {
    if (cgPositionMm === null) throw new Error('A whole-rocket weigh-in needs its balance point.');
    return { massG, cgPositionMm };
  };
  return {
    massG: dryMassOf(build.rocket, build.components)?.massG ?? null,
    history: build.rocket.wholeWeighIns.map((past) => ({
      ...past,
      correct: (measured) => correctWholeWeighIn(past, measured && balanced(measured)),
    })),
    record: (measured) => weighWhole(balanced(measured)),
  };
}
