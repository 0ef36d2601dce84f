import { bendsWithin, diameterAt, finReachOf, type Fins, type Geometry, type Span } from '../airframe';
import { polygon, polyline, type Point, type Shape } from './shapes';

/** Millimetres along and out from the rocket's axis, to pixels. */
export interface Projection {
  pixelsPerMm: number;
  at(positionMm: number, radiusMm?: number): Point;
}

export const reachOf = ({ widestMm, finSets }: Geometry): number =>
  Math.max(widestMm / 2, ...finSets.map(finReachOf));

/** Centres a span in a frame, as large as fits, at one scale in both directions. */
export function project(
  { fromMm, toMm }: Span,
  reachMm: number,
  [left, top]: Point,
  [right, bottom]: Point,
): Projection {
  const pixelsPerMm = Math.min((right - left) / (toMm - fromMm), (bottom - top) / (2 * reachMm));
  const tipX = (left + right - (fromMm + toMm) * pixelsPerMm) / 2;
  const axisY = (top + bottom) / 2;
  return {
    pixelsPerMm,
    at: (positionMm, radiusMm = 0) => [tipX + positionMm * pixelsPerMm, axisY - radiusMm * pixelsPerMm],
  };
}

/** One fin, as positions and radii. Its root follows the skin, and goes no lower than a last corner that was given. */
export function finProfileOf(fins: Fins, { segments }: Geometry): Point[] {
  const { fromMm, toMm, outline, corners, baseRadiusMm } = fins;
  const lowestMm = outline === 'corners' ? baseRadiusMm + Math.min(0, corners[corners.length - 1].y) : 0;
  const root = [toMm, ...bendsWithin(segments, fins).reverse(), fromMm];
  return [
    ...corners
      .slice(1, outline === 'corners' ? undefined : -1)
      .map(({ x, y }): Point => [fromMm + x, baseRadiusMm + y]),
    ...root.map((x): Point => [x, Math.max(lowestMm, diameterAt(segments, x) / 2)]),
  ];
}

/** The fins of a set that face the viewer, the nearest last. */
function finShapes(fins: Fins, geometry: Geometry, { at }: Projection): Shape[] {
  const { count } = fins;
  const edge = finProfileOf(fins, geometry);
  // How much of a fin's height shows: 1 is straight up, and −1 straight down.
  return Array.from({ length: Math.floor(count / 2) + 1 }, (_, fin) => Math.cos((2 * Math.PI * fin) / count))
    .filter((facing) => Math.abs(facing) > 0.01)
    .sort((a, b) => Math.abs(b) - Math.abs(a))
    .map((facing) => ({
      kind: 'path',
      d: polygon(edge.map(([x, radius]) => at(x, radius * facing))),
      fill: 'fin',
      stroke: 'line',
      width: 1.2,
    }));
}

/** The rocket from the side, with one fin of each set straight up. A small set is drawn over a large one. */
export function outlineShapes(geometry: Geometry, projection: Projection): Shape[] {
  const { segments, frustums, finSets } = geometry;
  const skin =
    (side: number) =>
    ({ toMm, aftD }: { toMm: number; aftD: number }): Point =>
      projection.at(toMm, (side * aftD) / 2);
  const joints = segments.slice(0, -1).map((segment) => polyline([skin(1)(segment), skin(-1)(segment)]));
  return [
    {
      kind: 'path',
      d: polygon([projection.at(0), ...frustums.map(skin(1)), ...frustums.map(skin(-1)).reverse()]),
      fill: 'paper',
      stroke: 'line',
      width: 1.4,
    },
    { kind: 'path', d: joints.join(''), stroke: 'line', width: 0.8 },
    ...[...finSets]
      .sort((a, b) => b.areaMm2 - a.areaMm2)
      .flatMap((fins) => finShapes(fins, geometry, projection)),
  ];
}
