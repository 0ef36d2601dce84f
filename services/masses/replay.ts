// The one function from a rocket's history to its masses, their differences and the doubts about them.
import { weakMapMemoize } from 'reselect';
import { isSameShape } from '../airframe';
import type { Airframe, Confirmable, Line, PointMass, WallTime } from '../records';
import { Ledger, MASS_TOLERANCE, outgrowsItsBalance, type Component } from './ledger';

export interface WeighIn {
  id: string;
  /** Null for the whole rocket. */
  componentId: string | null;
  massG: number;
  previousMassG: number | null;
  isCopied: boolean;
  at: WallTime;
}

type PartialCause = 'front-heavy' | 'on-deleted-whole' | 'unlisted';

export type Doubt =
  | { kind: Exclude<Confirmable, 'partial'> }
  | { kind: 'partial'; cause: PartialCause }
  | { kind: 'unbalanced'; name: string };

export interface Masses {
  components: readonly Component[];
  /** Oldest first. */
  weighIns: readonly WeighIn[];
  /** The latest whole-rocket weigh-in, as it was measured. */
  whole: (WeighIn & PointMass) | null;
  /** Without the motor. */
  dry: PointMass | null;
  /** What the flier's scale showed at liftoff, less the computed mass. */
  liftoffExtraG: number | null;
  /** A liftoff mass was typed before there was any other, and gave way to the first. */
  isLiftoffReplaced: boolean;
  doubts: Doubt[];
}

interface State extends Omit<Masses, 'components' | 'dry' | 'doubts'> {
  /** The rocket's lengths as they are now. */
  noseMm: number;
  lengthMm: number;
  ledger: Ledger;
  weighIns: WeighIn[];
  wholeIds: Set<string>;
  /** The shape and the mass as they were before the shape changed. */
  beforeReshape: { shape: Airframe; dry: PointMass } | null;
  /** The rocket as it was when the user said that it is the whole of it. */
  confirmedWhole: PointMass | null;
  isLiftoffAlone: boolean;
  isUnanswered: boolean;
  isLost: boolean;
}

/** A dry CG in the nose, or further forward than this share of the length, is probably not the whole rocket's. */
const FRONT_SHARE = 0.2;

const isSameMass = (a: PointMass, b: PointMass | null): boolean =>
  b !== null && Math.abs(a.massG - b.massG) + Math.abs(a.cgPositionMm - b.cgPositionMm) < 0.01;

function weighWhole(state: State, line: Line<'whole'>): void {
  const { id, cgPositionMm, isCopied, at } = line;
  const beforeG = state.ledger.dryG;
  const massG = line.massG + (line.isRelative ? beforeG : 0);
  const previousMassG = beforeG > 1e-6 ? beforeG : null;
  state.whole = { id, componentId: null, massG, cgPositionMm, previousMassG, isCopied, at };
  state.weighIns.push(state.whole);
  state.ledger.weighWhole(state.whole);
  Object.assign(state, { beforeReshape: null, liftoffExtraG: null, isUnanswered: false, isLost: false });
}

function restate(state: State, part: Component, line: Line<'weighed' | 'moved'>): void {
  const isRelative = line.kind === 'weighed' && line.isRelative;
  const massG = line.kind === 'moved' ? part.massG : line.massG + (isRelative ? part.massG : 0);
  const cgPositionMm = typeof line.cgPositionMm === 'number' ? line.cgPositionMm : part.cgPositionMm;
  if (line.kind === 'weighed') {
    const { id, isCopied, at } = line;
    state.weighIns.push({ id, componentId: part.id, massG, previousMassG: part.massG, isCopied, at });
  }
  // The part was only later said to have been on the scale, so nobody was asked about this figure.
  if (part.onScale && line.after === null && (!isRelative || cgPositionMm !== part.cgPositionMm))
    state.isUnanswered = true;
  // A gain is always a change, so its answer is only about the balance point.
  if (!line.isChange) state.ledger.remeasure(part, { massG: isRelative ? part.massG : massG, cgPositionMm });
  if (line.isChange || isRelative) state.ledger.change(part, { massG, cgPositionMm }, isRelative);
  part.updatedAt = line.at;
  if (line.cgPositionMm === null) return;
  part.balancedAtG = massG;
  // To weigh and balance a rocket's only component is to do so to the rocket.
  if (line.kind === 'weighed' && !state.whole && state.ledger.parts.size === 1) state.beforeReshape = null;
}

function describePart(state: State, line: Line<'added' | 'weighed' | 'moved' | 'removed'>): void {
  const { ledger, whole } = state;
  const wasOnScale = whole !== null && !line.isChange;
  // It was said of a weigh-in that is gone, and need not be true of the one before.
  const isUnanswered = wasOnScale && line.after !== whole.id;
  state.isUnanswered ||= isUnanswered;
  if (line.kind === 'added') return ledger.add(line, wasOnScale && !isUnanswered);
  const part = ledger.parts.get(line.componentId);
  if (!part) return;
  if (line.kind !== 'removed') return restate(state, part, line);
  ledger.remove(part, wasOnScale);
  // A difference from the computed mass is no rocket on its own.
  if (!whole && ledger.parts.size === 0) state.liftoffExtraG = null;
}

function reshape(state: State, { from, to, move }: Line<'reshaped'>): void {
  const { dry } = state.ledger;
  state.beforeReshape ??= dry && { shape: from, dry };
  state.ledger.reshape(move);
  const before = state.beforeReshape;
  if (before && isSameShape(before.shape, to) && isSameMass(before.dry, state.ledger.dry))
    state.beforeReshape = null;
}

function confirm(state: State, line: Line<'confirmed'>): void {
  if (line.doubt === 'partial') return void (state.confirmedWhole = line);
  // It was said of other figures, which a correction or a deletion has taken away.
  if (!isSameMass(line, state.ledger.dry)) return;
  if (line.doubt === 'reshaped') state.beforeReshape = null;
  else if (line.doubt === 'unanswered') state.isUnanswered = false;
  else state.isLost = false;
}

function apply(state: State, line: Line): void {
  switch (line.kind) {
    case 'whole':
      return weighWhole(state, line);
    case 'reshaped':
      return reshape(state, line);
    case 'confirmed':
      return confirm(state, line);
    case 'liftoff':
      state.liftoffExtraG = line.massG - state.ledger.dryG;
      state.isLiftoffAlone = !state.whole && state.ledger.parts.size === 0;
      return;
    case 'lost':
      state.isLost = true;
      return;
    case 'migrated':
      if (state.wholeIds.has(line.wholeId)) state.ledger.addToRemainder(line.massG, line.momentGMm);
      return;
    default:
      return describePart(state, line);
  }
}

/** What a deleted whole-rocket weigh-in may have counted, and nothing counts now. A gain weighs only itself. */
function leftByDeletedWhole({ ledger }: State, history: readonly Line[]): PartialCause | null {
  if (history.some((line) => line.kind === 'whole' && !line.isRelative)) return null;
  const first = history.find(({ kind, id }) => kind === 'whole' || ledger.parts.has(id));
  if (first?.kind !== 'added' || first.after) return 'on-deleted-whole';
  return history.some((line) => line.kind === 'removed' && !line.isChange) ? 'unlisted' : null;
}

function partialCause(state: State, history: readonly Line[], dry: PointMass): PartialCause | null {
  const { noseMm, lengthMm } = state;
  const confirmed = state.confirmedWhole;
  const isConfirmed =
    confirmed !== null &&
    dry.massG >= (1 - MASS_TOLERANCE) * confirmed.massG &&
    dry.cgPositionMm >= confirmed.cgPositionMm - MASS_TOLERANCE * lengthMm;
  if (isConfirmed) return null;
  const isFrontHeavy = dry.cgPositionMm < Math.max(noseMm, FRONT_SHARE * lengthMm);
  return leftByDeletedWhole(state, history) ?? (isFrontHeavy ? 'front-heavy' : null);
}

function doubtsOf(state: State, history: readonly Line[], dry: PointMass): Doubt[] {
  const cause = partialCause(state, history, dry);
  const unbalanced = [...state.ledger.parts.values()].find((part) =>
    outgrowsItsBalance(part, dry.massG, part.massG),
  );
  const doubts: (Doubt | false | null | undefined)[] = [
    state.isLost && { kind: 'lost' },
    cause && { kind: 'partial', cause },
    state.beforeReshape && { kind: 'reshaped' },
    unbalanced && { kind: 'unbalanced', name: unbalanced.name },
    state.isUnanswered && { kind: 'unanswered' },
  ];
  return doubts.flatMap((doubt) => doubt || []);
}

export const replay = weakMapMemoize((history: readonly Line[], noseMm: number, lengthMm: number): Masses => {
  const state: State = {
    noseMm,
    lengthMm,
    ledger: new Ledger(),
    weighIns: [],
    whole: null,
    wholeIds: new Set(history.flatMap(({ kind, id }) => (kind === 'whole' ? id : []))),
    liftoffExtraG: null,
    isLiftoffAlone: false,
    isLiftoffReplaced: false,
    beforeReshape: null,
    confirmedWhole: null,
    isUnanswered: false,
    isLost: false,
  };
  for (const line of history) {
    apply(state, line);
    if (state.isLiftoffAlone && (line.kind === 'added' || line.kind === 'whole'))
      Object.assign(state, { liftoffExtraG: null, isLiftoffAlone: false, isLiftoffReplaced: true });
  }
  const { ledger, whole, liftoffExtraG, isLiftoffReplaced } = state;
  const { dry, parts } = ledger;
  return {
    components: [...parts.values()],
    weighIns: state.weighIns.filter(({ componentId }) => componentId === null || parts.has(componentId)),
    whole,
    dry,
    liftoffExtraG,
    isLiftoffReplaced,
    doubts: dry ? doubtsOf(state, history, dry) : [],
  };
});
