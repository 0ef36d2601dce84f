import type { Airframe, PointMass, Transition } from '../records';
import { diameterAt, overallLength } from '../airframe';
import { cgSymbol, cpSymbol, massShapes } from './marks';
import { finRootRadius, finSpanOf, outlineShapes, project, reachOf, spanOf, type Span } from './outline';
import { label, polyline, type Drawing, type Point, type Shape } from './shapes';

export const DIMENSION_NAMES = {
  noseLength: 'Nose length',
  bodyDiameter: 'Body diameter',
  bodyLength: 'Body length',
  'transition.foreD': 'Fore diameter',
  'transition.aftD': 'Aft diameter',
  'transition.length': 'Transition length',
  'transition.position': 'Transition position',
  finRoot: 'Root chord',
  finTip: 'Tip chord',
  finSpan: 'Semi-span',
  finSweep: 'Sweep length',
  finPosition: 'Fin position',
};

export type Dimension = keyof typeof DIMENSION_NAMES;

export interface Marks {
  cgMm?: number;
  cpMm?: number;
  masses?: readonly PointMass[];
  /** The position of the mass that is being edited. */
  highlightMm?: number | null;
}

const FIN_DIMENSIONS: Dimension[] = ['finRoot', 'finTip', 'finSpan', 'finSweep'];
const NO_TRANSITION: Transition = { foreD: 0, aftD: 0, length: 0, position: 0 };
const MARGIN = 14;
const CAPTION_ROOM = 22;
const CAP = 6;

/** Both ends of a dimension, as [position, radius] in mm. */
function endsOf(airframe: Airframe, dimension: Dimension): [Point, Point] {
  const { noseLength, bodyDiameter, finPosition, finRoot, finTip, finSweep } = airframe;
  const { foreD, aftD, length, position } = airframe.transition ?? NO_TRANSITION;
  const rootRadius = finRootRadius(airframe);
  const tipRadius = rootRadius + airframe.finSpan;
  const tipFront = finPosition + finSweep;
  const along = (from: number, to: number, radius = 0): [Point, Point] => [
    [from, radius],
    [to, radius],
  ];
  const across = (at: number, diameter: number): [Point, Point] => [
    [at, -diameter / 2],
    [at, diameter / 2],
  ];
  const tail = overallLength(airframe);
  const bodyStation = Math.abs(diameterAt(airframe, noseLength) - bodyDiameter) <= 1 ? noseLength : tail;
  const ends: Record<Dimension, [Point, Point]> = {
    noseLength: along(0, noseLength),
    bodyDiameter: across(bodyStation, bodyDiameter),
    bodyLength: along(noseLength, tail),
    'transition.foreD': across(position, foreD),
    'transition.aftD': across(position + length, aftD),
    'transition.length': along(position, position + length),
    'transition.position': along(0, position),
    finRoot: along(finPosition, finPosition + finRoot, rootRadius),
    finTip: along(tipFront, tipFront + finTip, tipRadius),
    finSpan: [
      [tipFront + finTip / 2, rootRadius],
      [tipFront + finTip / 2, tipRadius],
    ],
    finSweep: along(finPosition, tipFront, tipRadius),
    finPosition: along(0, finPosition),
  };
  return ends[dimension];
}

function dimensionLine(from: Point, to: Point): Shape {
  const [dx, dy] = from[1] === to[1] ? [0, CAP] : [CAP, 0];
  const cap = ([x, y]: Point): string =>
    polyline([
      [x - dx, y - dy],
      [x + dx, y + dy],
    ]);
  return { kind: 'path', d: polyline([from, to]) + cap(from) + cap(to), stroke: 'highlight', width: 3 };
}

/** The bare rocket, or its fins close up, with one dimension marked and named. */
export function designDrawing(
  airframe: Airframe,
  focus: Dimension | null,
  width: number,
  height: number,
  { cgMm, cpMm, masses = [], highlightMm }: Marks = {},
): Drawing {
  const closeUp = focus !== null && FIN_DIMENSIONS.includes(focus);
  const marked = [cgMm, cpMm, highlightMm, ...masses.map((mass) => mass.cgPositionMm)].flatMap(
    (mm) => mm ?? [],
  );
  const shown = [...(closeUp ? finSpanOf(airframe) : spanOf(airframe)), ...marked];
  const span: Span = [Math.min(...shown), Math.max(...shown)];
  const top = focus ? CAPTION_ROOM + CAP : MARGIN / 2;
  // Close up, only the upper fin matters, so the axis drops to the foot of the frame.
  const bottom = closeUp ? 2 * (height - MARGIN) - top : height - MARGIN / 2;
  const projection = project(span, reachOf(airframe), [MARGIN, top], [width - MARGIN, bottom]);
  const shapes = [
    ...outlineShapes(airframe, projection),
    ...massShapes(masses, projection, highlightMm),
    ...(cgMm === undefined ? [] : cgSymbol(projection.at(cgMm))),
    ...(cpMm === undefined ? [] : cpSymbol(projection.at(cpMm))),
  ];
  if (!focus) return { width, height, shapes };

  const [from, to] = endsOf(airframe, focus).map(([position, radius]) => projection.at(position, radius));
  if (focus === 'finSweep') {
    const rootFront = projection.at(airframe.finPosition, finRootRadius(airframe));
    shapes.push({ kind: 'path', d: polyline([rootFront, from]), stroke: 'highlight', width: 1, dash: '3 3' });
  }
  shapes.push(
    dimensionLine(from, to),
    label(DIMENSION_NAMES[focus], [(from[0] + to[0]) / 2, 17], 'highlight', 13, width),
  );
  return { width, height, shapes };
}
