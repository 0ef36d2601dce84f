import { extentOf, finExtentOf, finReachOf, spanOver, type Geometry } from '../airframe';
import { dimensionOf, endsOf, type Focus } from '../airframe/dimensions';
import type { PointMass } from '../records';
import { cgSymbol, cpSymbol, massShapes } from './marks';
import { outlineShapes, project, reachOf } from './outline';
import { label, polyline, type Drawing, type Point, type Shape } from './shapes';

export interface Marks {
  cgMm?: number;
  cpMm?: number;
  masses?: readonly PointMass[];
  /** The position of the mass that is being edited. */
  highlightMm?: number | null;
}

const MARGIN = 14;
const CAPTION_ROOM = 22;
const CAP = 6;

export function dimensionLine(from: Point, to: Point): Shape {
  const [dx, dy] = from[1] === to[1] ? [0, CAP] : [CAP, 0];
  const cap = ([x, y]: Point): string =>
    polyline([
      [x - dx, y - dy],
      [x + dx, y + dy],
    ]);
  return { kind: 'path', d: polyline([from, to]) + cap(from) + cap(to), stroke: 'highlight', width: 3 };
}

/** The bare rocket, or one set of fins close up, with one dimension marked and named. */
export function designDrawing(
  geometry: Geometry,
  focus: Focus | null,
  width: number,
  height: number,
  { cgMm, cpMm, masses = [], highlightMm }: Marks = {},
): Drawing {
  const ends = focus && endsOf(geometry, focus);
  const closeUp =
    focus?.part === 'fins' && focus.dimension !== 'finPosition' ? geometry.finSets[focus.index] : undefined;
  const { fromMm, toMm } = closeUp ? finExtentOf(closeUp) : extentOf(geometry);
  const marked = [cgMm, cpMm, highlightMm, ...masses.map((mass) => mass.cgPositionMm)].flatMap(
    (mm) => mm ?? [],
  );
  const top = ends ? CAPTION_ROOM + CAP : MARGIN / 2;
  // Close up, only the upper fin matters, so the axis drops to the foot of the frame.
  const bottom = closeUp ? 2 * (height - MARGIN) - top : height - MARGIN / 2;
  const projection = project(
    spanOver([fromMm, toMm, ...marked]),
    closeUp ? finReachOf(closeUp) : reachOf(geometry),
    [MARGIN, top],
    [width - MARGIN, bottom],
  );
  const shapes = [
    ...outlineShapes(geometry, projection),
    ...massShapes(masses, projection, highlightMm),
    ...(cgMm === undefined ? [] : cgSymbol(projection.at(cgMm))),
    ...(cpMm === undefined ? [] : cpSymbol(projection.at(cpMm))),
  ];
  if (!ends) return { width, height, shapes };

  const [from, to] = ends.map((spot) => projection.at(...spot));
  if (closeUp && focus.dimension === 'finSweep') {
    const rootFront = projection.at(closeUp.fromMm, closeUp.baseRadiusMm);
    shapes.push({ kind: 'path', d: polyline([rootFront, from]), stroke: 'highlight', width: 1, dash: '3 3' });
  }
  shapes.push(
    dimensionLine(from, to),
    label(dimensionOf(focus).label, [(from[0] + to[0]) / 2, 17], 'highlight', 13, width),
  );
  return { width, height, shapes };
}
