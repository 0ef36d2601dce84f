// A trapezoid, an ellipse and any other outline all become a list of corners.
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
