// The one function from a rocket's history to its masses. The dry rocket is its latest whole weigh-in plus
// each part's difference since, or the sum of its parts if it was never weighed whole.
import { weakMapMemoize } from 'reselect';
import type { Airframe, Line, PointMass } from '../records';
import { shapeFrom, type Shape } from './estimate';
import { overrideIn } from './override';
import { middleOf } from './weighed-motor';

export interface Component extends PointMass {
  id: string;
  name: string;
  partId: string | null;
  /** Its mass when its balance point was last known. */
  balancedAtG: number;
  /** Its position was given for a shape that the rocket no longer has. */
  isForOldShape: boolean;
}

/** A part as it was listed at the latest whole weigh-in, and as it is now. Left out, it is not on the rocket. */
export interface Change {
  name: string;
  then?: PointMass;
  now?: PointMass;
}

export interface WeighIn {
  line: Line<'weighed' | 'whole'>;
  massG: number;
  previousMassG: number | null;
}

export interface Whole extends PointMass {
  line: Line<'whole'>;
  /** The motor that was in it, which is taken off. */
  motor: PointMass | null;
  isForOldShape: boolean;
}

export interface Masses {
  components: Component[];
  /** Oldest first. */
  weighIns: WeighIn[];
  whole: Whole | null;
  changes: Change[];
  /** Without the motor. Null if there is none, or more has been taken away than there was. */
  dry: PointMass | null;
  /** The liftoff-mass override, less the computed mass. */
  liftoffExtraG: number | null;
}

interface State extends Pick<Masses, 'weighIns' | 'whole'> {
  parts: Map<string, Component>;
  /** The parts as they were listed at the whole weigh-in. */
  onScale: Map<string, Component>;
}

function drySum({ whole, parts, onScale }: State): { massG: number; momentGMm: number } {
  const sum = { massG: 0, momentGMm: 0 };
  const count = (sign: 1 | -1, { massG, cgPositionMm }: PointMass): void => {
    sum.massG += sign * massG;
    sum.momentGMm += sign * massG * cgPositionMm;
  };
  if (whole) count(1, whole);
  if (whole?.motor) count(-1, whole.motor);
  for (const part of parts.values()) count(1, part);
  for (const part of onScale.values()) count(-1, part);
  return sum;
}

function add(state: State, line: Line<'added'>, shape: Shape): void {
  const { id, name, partId, massG } = line;
  const cgPositionMm = shape.today(line.cgPositionMm);
  const part = { id, name, partId, massG, cgPositionMm, balancedAtG: massG, isForOldShape: shape.isOld };
  state.parts.set(id, part);
  if (line.includedIn === state.whole?.line.id) state.onScale.set(id, part);
}

function restate(state: State, line: Line<'weighed' | 'moved'>, shape: Shape): void {
  const before = state.parts.get(line.componentId);
  if (!before) return;
  const part = { ...before };
  if (line.kind === 'weighed') {
    part.massG = line.massG + (line.isRelative ? before.massG : 0);
    state.weighIns.push({ line, massG: part.massG, previousMassG: before.massG });
  }
  if (line.cgPositionMm !== null) part.balancedAtG = part.massG;
  if (typeof line.cgPositionMm === 'number') {
    part.cgPositionMm = shape.today(line.cgPositionMm);
    part.isForOldShape = shape.isOld;
  }
  state.parts.set(part.id, part);
}

function weighWhole(state: State, line: Line<'whole'>, shape: Shape): void {
  const { massG } = line;
  const motor = line.motor && {
    massG: line.motor.massG,
    cgPositionMm: shape.today(middleOf(line.motor, shape.tailMm)),
  };
  // Rounded, so that floating point never shows as a gain.
  const dryG = Number(drySum(state).massG.toFixed(6));
  state.weighIns.push({ line, massG, previousMassG: dryG > 0 ? dryG + (motor?.massG ?? 0) : null });
  state.whole = {
    line,
    massG,
    cgPositionMm: shape.today(line.cgPositionMm),
    motor,
    isForOldShape: shape.isOld,
  };
  for (const part of state.parts.values())
    state.parts.set(part.id, { ...part, balancedAtG: part.massG, isForOldShape: false });
  state.onScale = new Map(state.parts);
}

const changesOf = ({ onScale, parts }: State): Change[] =>
  [...new Map([...onScale, ...parts]).values()]
    .map(({ id, name }) => ({ name, then: onScale.get(id), now: parts.get(id) }))
    .filter(({ then, now }) => then?.massG !== now?.massG || then?.cgPositionMm !== now?.cgPositionMm);

export const replay = weakMapMemoize((history: readonly Line[], today: Airframe): Masses => {
  const earlier = history.flatMap((line) => (line.kind === 'reshaped' ? line.from : []));
  // The first is always the shape that the line in hand was given for.
  const shapes = [...earlier, today].map((shape) => shapeFrom(shape, today));
  const state: State = { parts: new Map(), onScale: new Map(), weighIns: [], whole: null };
  for (const line of history) {
    if (line.kind === 'added') add(state, line, shapes[0]);
    else if (line.kind === 'weighed' || line.kind === 'moved') restate(state, line, shapes[0]);
    else if (line.kind === 'removed') state.parts.delete(line.componentId);
    else if (line.kind === 'whole') weighWhole(state, line, shapes[0]);
    else if (line.kind === 'reshaped') shapes.shift();
  }

  const { parts, whole, weighIns } = state;
  const components = [...parts.values()];
  const { massG, momentGMm } = drySum(state);
  const isPossible = massG > 1e-6 && momentGMm >= 0 && components.every((part) => part.massG > 0);
  const override = overrideIn(history);
  return {
    components,
    weighIns: weighIns.filter(({ line }) => line.kind === 'whole' || parts.has(line.componentId)),
    whole,
    changes: whole ? changesOf(state) : [],
    dry: isPossible ? { massG, cgPositionMm: momentGMm / massG } : null,
    liftoffExtraG: override.state === 'stands' ? override.massG - (isPossible ? massG : 0) : null,
  };
});
