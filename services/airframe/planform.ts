// Every fin is one polygon, and one set of sums serves them all.
import type { Corner } from '../records';

/** A figure at the bottom and at the top of a band. */
type Ends = [low: number, high: number];

/** A strip of the fin between two heights that have no corner between them. */
interface Band {
  height: Ends;
  /** The foremost edge's x. */
  lead: Ends;
  /** The width of the fin's own material, without any gap. */
  chord: Ends;
}

export interface Planform {
  /** From the root to the tip. */
  spanMm: number;
  areaMm2: number;
  /** The quarter-chord line's mean place, weighted by the chord, from the root's front. */
  quarterChordMm: number;
  /** The mean over the span of the cosine of the mid-chord line's sweep. */
  midChordCosine: number;
  /** The mean over the span of the leading edge's sweep, forward or aft. */
  leadingSweepRad: number;
}

/** The heights of a fin's root, which follows the body's skin. */
export interface RootHeights {
  lowest: number;
  highest: number;
  /** What the span is measured from. */
  spanFrom: number;
}

export const LEVEL_ROOT: RootHeights = { lowest: 0, highest: 0, spanFrom: 0 };

/** The polygon runs from the root's front over the tip, so its rising edges lead and its falling edges trail. */
function bandBetween(polygon: readonly Corner[], low: number, high: number): Band {
  let lead: Ends = [Infinity, Infinity];
  let [lowChord, highChord] = [0, 0];
  for (let at = 0; at < polygon.length; at++) {
    const from = polygon[at];
    const to = polygon[at + 1] ?? polygon[0];
    if (from.y > low === to.y > low) continue;
    const run = (to.x - from.x) / (to.y - from.y);
    const [lowX, highX] = [from.x + (low - from.y) * run, from.x + (high - from.y) * run];
    if (lowX + highX < lead[0] + lead[1]) lead = [lowX, highX];
    const side = to.y > from.y ? -1 : 1;
    lowChord += side * lowX;
    highChord += side * highX;
  }
  return { height: [low, high], lead, chord: [Math.max(0, lowChord), Math.max(0, highChord)] };
}

/** From the bottom up. Strips of a fixed width would make the sums jump as a corner passed from one to the next. */
function bandsOf(polygon: readonly Corner[], lowest: number, highest = Infinity): Band[] {
  const heights = [...new Set(polygon.map(({ y }) => Math.min(Math.max(y, lowest), highest)))].sort(
    (a, b) => a - b,
  );
  return heights.slice(1).map((high, at) => bandBetween(polygon, heights[at], high));
}

// Lift grows with the square of the span, so a wire on a fin's tip would count as a much larger fin.
const LEAST_WIDTH_TO_SPAN = 1 / 5;

/** Whether the fin there is too narrow for the span that is still above it. */
const isSliver = ({ height, chord }: Band, topMm: number): boolean =>
  height.some((y, end) => chord[end] < LEAST_WIDTH_TO_SPAN * (topMm - y) - 1e-9);

const topOf = (polygon: readonly Corner[]): number => Math.max(...polygon.map(({ y }) => y));

/** The height at which the corners first make a sliver, if they do. */
export function sliverHeightOf(corners: readonly Corner[]): number | undefined {
  const topMm = topOf(corners);
  const rootTopMm = Math.max(0, corners[corners.length - 1].y);
  return bandsOf(corners, rootTopMm).find((band) => isSliver(band, topMm))?.height[0];
}

// The fins of real kits are nowhere narrower than 0.78 of the span above it.
const FULL_WIDTH_TO_SPAN = 3 / 4;

/**
 * How far out the fin counts. A stub that is too short to be a sliver counts only as far as its width bears out,
 * or 2 × 10 mm would buy a caliber. A sliver does not count at all: the form refuses one, but a stored design may have it.
 */
function liftingTopOf(polygon: readonly Corner[], root: RootHeights): number {
  const bands = bandsOf(polygon, root.highest);
  if (bands.length === 0) return Infinity;
  const [first, ...others] = bands;
  const topMm = others.find((band) => isSliver(band, topOf(polygon)))?.height[0] ?? topOf(polygon);
  // A fin that is slender all the way from its root has no stub.
  const widthToSpan = Math.min(FULL_WIDTH_TO_SPAN, first.chord[0] / (topMm - root.highest));
  const reaches = bands.flatMap(({ height, chord }) => height.map((y, end) => y + chord[end] / widthToSpan));
  return widthToSpan > 0 ? Math.min(topMm, ...reaches) : topMm;
}

export function planformOf(polygon: readonly Corner[], root: RootHeights, mayHaveSliver: boolean): Planform {
  const bands = bandsOf(polygon, root.lowest, mayHaveSliver ? liftingTopOf(polygon, root) : Infinity);
  let [heightMm, areaMm2, moment, cosines, sweeps] = [0, 0, 0, 0, 0];
  for (const { height, lead, chord } of bands) {
    const rise = height[1] - height[0];
    const [lowQuarter, highQuarter] = [lead[0] + chord[0] / 4, lead[1] + chord[1] / 4];
    heightMm += rise;
    areaMm2 += (rise * (chord[0] + chord[1])) / 2;
    moment += (rise * (lowQuarter * (2 * chord[0] + chord[1]) + highQuarter * (chord[0] + 2 * chord[1]))) / 6;
    cosines += rise * (rise / Math.hypot(rise, lead[1] - lead[0] + (chord[1] - chord[0]) / 2));
    sweeps += rise * Math.atan2(Math.abs(lead[1] - lead[0]), rise);
  }
  return {
    spanMm: root.lowest + heightMm - root.spanFrom,
    areaMm2,
    // A fin that is buried in a flare has no area.
    quarterChordMm: moment / (areaMm2 || 1),
    midChordCosine: cosines / heightMm,
    leadingSweepRad: sweeps / heightMm,
  };
}
