// One fin, large, with a dot on each corner.
import { spanOver } from '../airframe';
import type { Corner } from '../records';
import { circle, label, polygon, polyline, type Point, type Shape } from './shapes';

/** Between a fin's millimetres and a drawing's pixels. */
export interface FinFrame {
  width: number;
  height: number;
  pixelsPerMm: number;
  /** Where the front of the root is drawn. */
  origin: Point;
}

// A corner on the rim still has a whole thumb's room around it.
const RIM = 28;

export function frameAround(corners: readonly Corner[], width: number, height: number): FinFrame {
  const [along, out] = [spanOver(corners.map(({ x }) => x)), spanOver(corners.map(({ y }) => y))];
  const pixelsPerMm = Math.min(
    (width - 2 * RIM) / (along.toMm - along.fromMm || 1),
    (height - 2 * RIM) / (out.toMm - out.fromMm || 1),
  );
  const left = (width - (along.fromMm + along.toMm) * pixelsPerMm) / 2;
  return { width, height, pixelsPerMm, origin: [left, height - RIM + out.fromMm * pixelsPerMm] };
}

export const pointOf = ({ origin: [left, foot], pixelsPerMm }: FinFrame, { x, y }: Corner): Point => [
  left + x * pixelsPerMm,
  foot - y * pixelsPerMm,
];

/** The corner, other than the fixed first, that a touch means. */
export function nearestCorner(frame: FinFrame, corners: readonly Corner[], [x, y]: Point): number {
  const distances = corners
    .map((corner) => pointOf(frame, corner))
    .map(([px, py]) => Math.hypot(px - x, py - y));
  return distances.indexOf(Math.min(...distances.slice(1)), 1);
}

export function cornerShapes(
  frame: FinFrame,
  corners: readonly Corner[],
  selected: number,
  faulty?: number,
): Shape[] {
  const { width, height } = frame;
  const points = corners.map((corner) => pointOf(frame, corner));
  const [front, back] = [points[0], points[points.length - 1]];
  const [x, y] = points[selected];
  const dots = points.slice(1).map((point) => circle(point, points.length > 20 ? 2.5 : 4.5));
  return [
    { kind: 'path', d: polyline([[0, front[1]], front, back, [width, back[1]]]), stroke: 'line', width: 1.4 },
    { kind: 'path', d: polygon(points), fill: 'fin', stroke: 'line', width: 1.4 },
    { kind: 'path', d: dots.join(''), fill: 'paper', stroke: 'highlight', width: 1.5 },
    { kind: 'path', d: faulty ? circle(points[faulty], 13) : '', stroke: 'cp', width: 2.5 },
    { kind: 'path', d: circle([x, y], 8), fill: 'highlight' },
    label(String(selected + 1), [x, Math.max(13, y - 15)], 'highlight', 13, width),
    label('← Nose', [34, height - 8], 'faint', 11, width),
  ];
}
