// The airframe's record as lists of parts, and back.
import type { Airframe, FinSet, Transition } from '../records';
import { cornersOf, rootLengthOf } from './fin-outline';

export type NoseAndBody = Pick<Airframe, 'noseType' | 'noseLength' | 'bodyDiameter' | 'bodyLength'>;

/** A stretch of the rocket's length. */
export interface Span {
  fromMm: number;
  toMm: number;
}

/** With its defaults filled in, and 0 for each dimension that its outline does not use. */
function finSetOf(set: FinSet): Required<FinSet> {
  const { finCount, finPosition, finOutline = null, finThicknessMm = null, finEdge = 'square' } = set;
  const hasCorners = Array.isArray(finOutline);
  return {
    finCount,
    finRoot: hasCorners ? 0 : set.finRoot,
    finTip: finOutline ? 0 : set.finTip,
    finSpan: hasCorners ? 0 : set.finSpan,
    finSweep: finOutline ? 0 : set.finSweep,
    finPosition,
    finOutline,
    finThicknessMm,
    finEdge,
  };
}

export const finSetsOf = (airframe: Airframe): Required<FinSet>[] =>
  [airframe, ...(airframe.moreFins ?? [])].map(finSetOf);

export const transitionsOf = ({ transition, moreTransitions = [] }: Airframe): Required<Transition>[] =>
  [...(transition ? [transition] : []), ...moreTransitions].map(
    ({ foreD, aftD, length, position, curved = false }) => ({ foreD, aftD, length, position, curved }),
  );

export function airframeFrom(
  { noseType, noseLength, bodyDiameter, bodyLength }: NoseAndBody,
  [transition, ...moreTransitions]: Transition[],
  finSets: FinSet[],
): Airframe {
  const [fins, ...moreFins] = finSets.map(finSetOf);
  return {
    noseType,
    noseLength,
    bodyDiameter,
    bodyLength,
    ...fins,
    moreFins,
    transition: transition ?? null,
    moreTransitions,
  };
}

/** The shape alone, out of a record that has more. Every field is set, so it can be spread over another shape. */
export const airframeOf = (shape: Airframe): Airframe =>
  airframeFrom(shape, transitionsOf(shape), finSetsOf(shape));

export const overallLength = (airframe: Pick<Airframe, 'noseLength' | 'bodyLength'>): number =>
  airframe.noseLength + airframe.bodyLength;

/** The diameter that calibers and frontal area refer to. */
export const widestDiameter = (airframe: Airframe): number =>
  Math.max(airframe.bodyDiameter, ...transitionsOf(airframe).flatMap(({ foreD, aftD }) => [foreD, aftD]));

export const usualFinThicknessMm = (bodyDiameter: number): number => Math.max(2.4, 0.035 * bodyDiameter);

export const finSetName = (index: number, count: number): string =>
  count > 1 ? `Fin set ${index + 1}` : 'Fins';

export const transitionName = (index: number, count: number): string =>
  count > 1 ? `Transition ${index + 1}` : 'Transition';

/** A stub that holds under half of the root, such as a nozzle behind a boat tail, does not count as a tube. */
function endOfLastTube(airframe: Airframe, rootMm: number): number {
  const tapers = transitionsOf(airframe)
    .filter(({ foreD, aftD }) => foreD !== aftD)
    .sort((a, b) => b.position - a.position);
  let endMm = overallLength(airframe);
  for (const { position, length } of tapers) {
    if (endMm - (position + length) >= rootMm / 2) return endMm;
    endMm = position;
  }
  return endMm - airframe.noseLength >= rootMm / 2 ? endMm : overallLength(airframe);
}

/** Where a set's root lies: as typed, or else at the end of the last straight tube. */
export function rootOf(airframe: Airframe, set: FinSet): Span {
  const rootMm = rootLengthOf(set);
  const fromMm = set.finPosition ?? endOfLastTube(airframe, rootMm) - rootMm;
  return { fromMm, toMm: fromMm + rootMm };
}

// A field in inches shows four decimals, so a figure that is typed again can be this far off.
const SAME_WITHIN_MM = 0.002;

/** A row of figures for the body, and for each part in order of position. */
function measurementsOf(airframe: Airframe): number[][] {
  const { noseLength, bodyDiameter, bodyLength } = airframe;
  const transitions = transitionsOf(airframe).map(({ position, length, foreD, aftD, curved }) => [
    position,
    length,
    foreD,
    aftD,
    Number(curved),
  ]);
  const finSets = finSetsOf(airframe).map((set) => {
    const thicknessMm = set.finThicknessMm ?? usualFinThicknessMm(bodyDiameter);
    const row = [rootOf(airframe, set).fromMm, set.finCount, thicknessMm, Number(set.finEdge === 'rounded')];
    for (const { x, y } of cornersOf(set)) row.push(x, y);
    return row;
  });
  const byFirstDifference = (a: number[], b: number[]): number => {
    const at = a.findIndex((value, each) => value !== b[each]);
    return a[at] - b[at] || a.length - b.length;
  };
  return [
    [noseLength, bodyDiameter, bodyLength],
    ...transitions.sort(byFirstDifference),
    ...finSets.sort(byFirstDifference),
  ];
}

const isSameRow = (a: number[], b: number[]): boolean =>
  a.length === b.length && a.every((value, at) => Math.abs(value - b[at]) <= SAME_WITHIN_MM);

/** Whether they describe one rocket, however its parts were ordered and its fins given. */
export function isSameShape(a: Airframe, b: Airframe): boolean {
  const [these, those] = [measurementsOf(a), measurementsOf(b)];
  return (
    a.noseType === b.noseType &&
    these.length === those.length &&
    these.every((row, at) => isSameRow(row, those[at]))
  );
}
