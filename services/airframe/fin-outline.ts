// Every fin becomes one polygon, and one set of sums serves them all.
import type { Corner, FinSet } from '../records';

export const OUTLINES = ['trapezoid', 'ellipse', 'corners'] as const;
export type Outline = (typeof OUTLINES)[number];

type FinShape = Pick<FinSet, 'finRoot' | 'finTip' | 'finSpan' | 'finSweep' | 'finOutline'>;

// With this many, the polygon's area is within 0.05 % of the ellipse's.
const ELLIPSE_EDGES = 64;

export const outlineOf = ({ finOutline }: FinShape): Outline =>
  Array.isArray(finOutline) ? 'corners' : (finOutline ?? 'trapezoid');

export const rootLengthOf = ({ finOutline, finRoot }: FinShape): number =>
  Array.isArray(finOutline) ? finOutline[finOutline.length - 1].x : finRoot;

/** From the root's front, by way of the tip, to the root's back. */
export function cornersOf(fin: FinShape, ellipseEdges = ELLIPSE_EDGES): Corner[] {
  const { finOutline, finRoot: root, finTip: tip, finSpan: span, finSweep: sweep } = fin;
  if (Array.isArray(finOutline)) return finOutline;
  const onEllipse = (_: unknown, at: number): Corner => {
    const angle = (Math.PI * (at + 1)) / ellipseEdges;
    return { x: (root * (1 - Math.cos(angle))) / 2, y: span * Math.sin(angle) };
  };
  const outer = finOutline
    ? Array.from({ length: ellipseEdges - 1 }, onEllipse)
    : (tip > 0 ? [sweep, sweep + tip] : [sweep]).map((x) => ({ x, y: span }));
  return [{ x: 0, y: 0 }, ...outer, { x: root, y: 0 }];
}

/** Positive for corners that run from the root's front over the tip. */
export const areaWithin = (corners: readonly Corner[]): number =>
  corners.reduce((sum, from, at) => {
    const to = corners[(at + 1) % corners.length];
    return sum + ((to.x - from.x) * (to.y + from.y)) / 2;
  }, 0);

export interface Planform {
  /** From the root's lowest corner to the tip. */
  spanMm: number;
  areaMm2: number;
  /** The quarter-chord line's mean place, weighted by the chord, from the root's front. */
  quarterChordMm: number;
  /** The mean over the span of the cosine of the mid-chord line's sweep. */
  midChordCosine: number;
  /** The mean over the span of the leading edge's sweep, forward or aft. */
  leadingSweepRad: number;
}

/** An edge's x at the bottom and at the top of a band. */
type Cut = [low: number, high: number];

/** The foremost and the aftmost edge between two heights that have no corner between them. */
function edgesAcross(corners: readonly Corner[], low: number, high: number): [lead: Cut, trail: Cut] {
  let lead: Cut = [Infinity, Infinity];
  let trail: Cut = [-Infinity, -Infinity];
  for (let at = 0; at < corners.length; at++) {
    const from = corners[at];
    const to = corners[at + 1] ?? corners[0];
    if (from.y > low === to.y > low) continue;
    const run = (to.x - from.x) / (to.y - from.y);
    const cut: Cut = [from.x + (low - from.y) * run, from.x + (high - from.y) * run];
    if (cut[0] + cut[1] < lead[0] + lead[1]) lead = cut;
    if (cut[0] + cut[1] > trail[0] + trail[1]) trail = cut;
  }
  return [lead, trail];
}

/** The sums are exact, band by band. Strips of a fixed width would jump as a corner passed from one to the next. */
export function planformOf(corners: readonly Corner[]): Planform {
  const rootY = Math.min(0, corners[corners.length - 1].y);
  const heights = [...new Set(corners.map(({ y }) => Math.max(y, rootY)))].sort((a, b) => a - b);
  const spanMm = heights[heights.length - 1] - rootY;
  let [chords, moment, cosines, sweeps] = [0, 0, 0, 0];
  for (let at = 1; at < heights.length; at++) {
    const rise = heights[at] - heights[at - 1];
    const [lead, trail] = edgesAcross(corners, heights[at - 1], heights[at]);
    const [lowChord, highChord] = [trail[0] - lead[0], trail[1] - lead[1]];
    const [lowQuarter, highQuarter] = [lead[0] + lowChord / 4, lead[1] + highChord / 4];
    chords += (rise * (lowChord + highChord)) / 2;
    moment +=
      (rise * (lowQuarter * (2 * lowChord + highChord) + highQuarter * (lowChord + 2 * highChord))) / 6;
    cosines += rise * (rise / Math.hypot(rise, (lead[1] + trail[1] - lead[0] - trail[0]) / 2));
    sweeps += rise * Math.atan2(Math.abs(lead[1] - lead[0]), rise);
  }
  return {
    spanMm,
    areaMm2: areaWithin(corners),
    quarterChordMm: moment / chords,
    midChordCosine: cosines / spanMm,
    leadingSweepRad: sweeps / spanMm,
  };
}
