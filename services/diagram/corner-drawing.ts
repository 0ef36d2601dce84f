// One fin, large, on the body and beside its neighbours, with a dot on each corner.
import { spanOver, type Fins, type Geometry } from '../airframe';
import type { Spot } from '../airframe/dimensions';
import { finProfileOf } from './outline';
import { circle, label, polygon, type Point, type Shape } from './shapes';

/** Between the rocket's millimetres and a drawing's pixels. */
export interface FinFrame {
  width: number;
  height: number;
  pixelsPerMm: number;
  /** Where the nose tip would be drawn. */
  origin: Point;
}

// A corner on the rim still has a whole thumb's room around it.
const RIM = 28;
// The rest of the width is room to drag a corner into.
const FIN_SHARE_OF_WIDTH = 0.6;

export const cornerSpotsOf = ({ fromMm, baseRadiusMm, corners }: Fins): Spot[] =>
  corners.map(({ x, y }) => [fromMm + x, baseRadiusMm + y]);

export function frameAround(spots: readonly Spot[], width: number, height: number): FinFrame {
  const [along, out] = [0, 1].map((axis) => spanOver(spots.map((spot) => spot[axis])));
  const pixelsPerMm = Math.min(
    (width * FIN_SHARE_OF_WIDTH) / (along.toMm - along.fromMm || 1),
    (height - 2 * RIM) / (out.toMm - out.fromMm || 1),
  );
  const left = (width - (along.fromMm + along.toMm) * pixelsPerMm) / 2;
  return { width, height, pixelsPerMm, origin: [left, height - RIM + out.fromMm * pixelsPerMm] };
}

export const pointOf = (
  { origin: [left, axis], pixelsPerMm }: FinFrame,
  [positionMm, radiusMm]: Spot,
): Point => [left + positionMm * pixelsPerMm, axis - radiusMm * pixelsPerMm];

export const spotAt = ({ origin: [left, axis], pixelsPerMm }: FinFrame, [x, y]: Point): Spot => [
  (x - left) / pixelsPerMm,
  (axis - y) / pixelsPerMm,
];

/** The corner that a touch means. */
export function nearestCorner(frame: FinFrame, spots: readonly Spot[], [x, y]: Point): number {
  const distances = spots.map((spot) => pointOf(frame, spot)).map(([px, py]) => Math.hypot(px - x, py - y));
  return distances.indexOf(Math.min(...distances));
}

/** The fin is the geometry's first set. */
export function cornerShapes(
  frame: FinFrame,
  geometry: Geometry,
  selected: number,
  faulty?: number,
): Shape[] {
  const { width, height } = frame;
  const [fins, ...neighbours] = geometry.finSets;
  const pathOf = (spots: Spot[]): string => polygon(spots.map((spot) => pointOf(frame, spot)));
  const skin = (side: number): Spot[] => geometry.frustums.map(({ toMm, aftD }) => [toMm, (side * aftD) / 2]);
  const points = cornerSpotsOf(fins).map((spot) => pointOf(frame, spot));
  const [x, y] = points[selected];
  const dots = points.map((point) => circle(point, points.length > 20 ? 2.5 : 4.5));
  return [
    {
      kind: 'path',
      d: pathOf([[0, 0], ...skin(1), ...skin(-1).reverse()]),
      fill: 'paper',
      stroke: 'line',
      width: 1.4,
    },
    {
      kind: 'path',
      d: neighbours.map((each) => pathOf(finProfileOf(each, geometry))).join(''),
      stroke: 'faint',
      width: 1,
      dash: '4 3',
    },
    { kind: 'path', d: pathOf(finProfileOf(fins, geometry)), fill: 'fin', stroke: 'line', width: 1.4 },
    { kind: 'path', d: dots.join(''), fill: 'paper', stroke: 'highlight', width: 1.5 },
    { kind: 'path', d: faulty === undefined ? '' : circle(points[faulty], 13), stroke: 'cp', width: 2.5 },
    { kind: 'path', d: circle([x, y], 8), fill: 'highlight' },
    label(String(selected + 1), [x, Math.max(13, y - 15)], 'highlight', 13, width),
    label('← Nose', [34, height - 8], 'faint', 11, width),
  ];
}
