import type { Airframe } from '../records';
import { diameterAt, jointsOf, overallLength, stationsOf, widestDiameter } from '../airframe';
import { polygon, polyline, type Point, type Shape } from './shapes';

/** Millimetres along and out from the rocket's axis, to pixels. */
export interface Projection {
  pixelsPerMm: number;
  axisY: number;
  at(positionMm: number, radiusMm?: number): Point;
}

export type Span = [fromMm: number, toMm: number];

export const finRootRadius = (airframe: Airframe): number =>
  diameterAt(airframe, airframe.finPosition + airframe.finRoot / 2) / 2;

export const reachOf = (airframe: Airframe): number =>
  Math.max(widestDiameter(airframe) / 2, finRootRadius(airframe) + airframe.finSpan);

export function finSpanOf({ finPosition, finSweep, finRoot, finTip }: Airframe): Span {
  return [finPosition + Math.min(0, finSweep), finPosition + Math.max(finRoot, finSweep + finTip)];
}

export function spanOf(airframe: Airframe): Span {
  const [finsFrom, finsTo] = finSpanOf(airframe);
  return [Math.min(0, finsFrom), Math.max(overallLength(airframe), finsTo)];
}

/** Centres a span in a frame, as large as fits, at one scale in both directions. */
export function project(
  [fromMm, toMm]: Span,
  reachMm: number,
  [left, top]: Point,
  [right, bottom]: Point,
): Projection {
  const pixelsPerMm = Math.min((right - left) / (toMm - fromMm), (bottom - top) / (2 * reachMm));
  const tipX = (left + right - (fromMm + toMm) * pixelsPerMm) / 2;
  const axisY = (top + bottom) / 2;
  return {
    pixelsPerMm,
    axisY,
    at: (positionMm, radiusMm = 0) => [tipX + positionMm * pixelsPerMm, axisY - radiusMm * pixelsPerMm],
  };
}

/** One fin, turned so that `facing` of its height shows: 1 is straight up, −1 straight down. */
function finShape(airframe: Airframe, { at }: Projection, facing: number): Shape {
  const { finPosition: from, finRoot, finSweep, finTip } = airframe;
  const tipRadius = (finRootRadius(airframe) + airframe.finSpan) * facing;
  const root = [from, ...jointsOf(airframe).filter((x) => x > from && x < from + finRoot), from + finRoot];
  const d = polygon([
    ...root.map((x) => at(x, (diameterAt(airframe, x) / 2) * facing)),
    at(from + finSweep + finTip, tipRadius),
    at(from + finSweep, tipRadius),
  ]);
  return { kind: 'path', d, fill: 'fin', stroke: 'line', width: 1.2 };
}

/** The rocket from the side, with one fin straight up. */
export function outlineShapes(airframe: Airframe, projection: Projection): Shape[] {
  const joints = jointsOf(airframe);
  const stations = stationsOf(airframe);
  const skin = (x: number, side: number): Point => projection.at(x, (side * diameterAt(airframe, x)) / 2);

  const nearFins = Array.from({ length: Math.floor(airframe.finCount / 2) + 1 }, (_, fin) =>
    Math.cos((2 * Math.PI * fin) / airframe.finCount),
  )
    .filter((facing) => Math.abs(facing) > 0.01)
    .sort((a, b) => Math.abs(b) - Math.abs(a));

  return [
    {
      kind: 'path',
      d: polygon([...stations.map((x) => skin(x, 1)), ...stations.map((x) => skin(x, -1)).reverse()]),
      fill: 'paper',
      stroke: 'line',
      width: 1.4,
    },
    {
      kind: 'path',
      d: joints.map((x) => polyline([skin(x, 1), skin(x, -1)])).join(''),
      stroke: 'line',
      width: 0.8,
    },
    ...nearFins.map((facing) => finShape(airframe, projection, facing)),
  ];
}
