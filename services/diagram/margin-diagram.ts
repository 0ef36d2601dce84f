import { extentOf, spanOver } from '../airframe';
import { balanceLimitText } from '../advice/limit-text';
import type { Loadout } from '../loadout';
import type { PointMass } from '../records';
import type { Format } from '../units';
import { cgSymbol, cpSymbol, massShapes, pointer } from './marks';
import { outlineShapes, project, reachOf, type Projection } from './outline';
import { rulerShapes } from './ruler';
import {
  box,
  circle,
  label,
  labelWidth,
  polyline,
  type Drawing,
  type Label,
  type Point,
  type Shape,
} from './shapes';

const MARGIN = 14;
const LABEL_SIZE = 13;
const LIMIT_SIZE = 12;
const LABEL_Y = 18;
const LABEL_GAP = 6;
// The CG's and the CP's labels share the top row, and the limit's has the bottom one to itself.
const ROOM_ABOVE = 34;
const ROOM_BELOW = 68;

function motorShapes({ placed }: Loadout, { at }: Projection): Shape[] {
  if (!placed) return [];
  const { lengthMm, diameterMm } = placed.motor;
  const d = box(
    at(placed.cgPositionMm - lengthMm / 2, diameterMm / 2),
    at(placed.cgPositionMm + lengthMm / 2, -diameterMm / 2),
  );
  return [{ kind: 'path', d, fill: 'motor', stroke: 'line', width: 0.8, opacity: 0.8 }];
}

/** A tail cone can all but cancel the fins' lift, and the CP's figure then runs to many digits. */
const sizeToFit = (text: string, size: number, room: number): number =>
  Math.min(size, room / labelWidth(text, 1));

const halfOf = ({ text, size }: Label): number => labelWidth(text, size) / 2;

/** Two labels of one row, each moved as little as keeps them apart and in the frame. */
function sideBySide(first: Label, second: Label, frameWidth: number): [Label, Label] {
  const least = halfOf(first) + halfOf(second) + LABEL_GAP;
  if (second.x - first.x >= least) return [first, second];
  const centred = (first.x + second.x - least) / 2;
  const x = Math.max(halfOf(first), Math.min(centred, frameWidth - halfOf(second) - least));
  return [
    { ...first, x },
    { ...second, x: x + least },
  ];
}

/** From a label down to the ruler, with a bend where the label has had to move aside. */
function leader(from: Label, x: number, rulerY: number): Shape {
  const reach = halfOf(from) - LABEL_SIZE;
  const startX = Math.min(Math.max(x, from.x - reach), from.x + reach);
  const d = polyline([
    [startX, LABEL_Y + 4],
    [x, ROOM_ABOVE],
    [x, rulerY],
  ]);
  return { kind: 'path', d, stroke: from.ink, width: 1, dash: '3 3' };
}

/** The CG and the CP, each with its label and leader, and the margin's band between them. */
function centreShapes(
  { stability, pressure }: Loadout,
  format: Format,
  { at }: Projection,
  rulerY: number,
  width: number,
): Shape[] {
  const labelOf = (ink: 'cg' | 'cp', positionMm: number): Label => {
    const text = `${ink.toUpperCase()} ${format.show('length', positionMm)}`;
    return label(
      text,
      [at(positionMm)[0], LABEL_Y],
      ink,
      sizeToFit(text, LABEL_SIZE, (width - LABEL_GAP) / 2),
      width,
    );
  };
  const cp = at(pressure.cpMm);
  const cpAlone = labelOf('cp', pressure.cpMm);
  if (!stability) return [leader(cpAlone, cp[0], rulerY), ...cpSymbol(cp), cpAlone];

  const cg = at(stability.cgMm);
  const cgAlone = labelOf('cg', stability.cgMm);
  const [cgLabel, cpLabel] =
    cg[0] <= cp[0] ? sideBySide(cgAlone, cpAlone, width) : sideBySide(cpAlone, cgAlone, width).reverse();
  return [
    { kind: 'path', d: box([cg[0], cg[1] - 3.5], [cp[0], cp[1] + 3.5]), fill: 'band' },
    leader(cpLabel, cp[0], rulerY),
    leader(cgLabel, cg[0], rulerY),
    { kind: 'path', d: pointer([cg[0], rulerY + 2], 11), fill: 'cg', stroke: 'paper', width: 1 },
    ...cgSymbol(cg),
    ...cpSymbol(cp),
    cgLabel,
    cpLabel,
  ];
}

/** A line across the rocket and the ruler. Where the breeze CP sets it, that is a broken ring on the line. */
function limitShapes(
  { balanceLimit, geometry }: Loadout,
  format: Format,
  { at }: Projection,
  [width, height]: Point,
): Shape[] {
  const { positionMm, setBy } = balanceLimit;
  const [x, skinY] = at(positionMm, geometry.widestMm / 2);
  const text = `Balance limit ${balanceLimitText(balanceLimit, format)} (${setBy === 'breeze' ? 'breeze CP' : '1 cal'})`;
  const line = polyline([
    [x, skinY - 5],
    [x, height - 23],
  ]);
  const ring: Shape = { kind: 'path', d: circle(at(positionMm), 8), stroke: 'cp', width: 1.8, dash: '3 2' };
  return [
    { kind: 'path', d: line, stroke: 'line', width: 1.6 },
    ...(setBy === 'breeze' ? [ring] : []),
    label(text, [x, height - 9], 'line', sizeToFit(text, LIMIT_SIZE, width), width),
  ];
}

/** The side view to scale with the motor, the CG, the CP and the balance limit, over a ruler of calibers. */
export function marginDiagram(
  loadout: Loadout,
  format: Format,
  width: number,
  maxHeight: number,
  masses: readonly PointMass[] = [],
): Drawing {
  const { geometry, placed, stability, balanceLimit } = loadout;
  const { cpMm } = loadout.pressure;
  const motorEnds = placed ? [-0.5, 0.5].map((end) => placed.cgPositionMm + end * placed.motor.lengthMm) : [];
  const { fromMm, toMm } = extentOf(geometry);
  const span = spanOver([
    fromMm,
    toMm,
    ...motorEnds,
    cpMm,
    // Some of the green zone always shows.
    balanceLimit.positionMm - geometry.widestMm / 4,
    stability?.cgMm ?? cpMm,
    ...masses.map((mass) => mass.cgPositionMm),
  ]);
  const reach = Math.max(reachOf(geometry), (placed?.motor.diameterMm ?? 0) / 2);

  const fullHeight = (2 * reach * (width - 2 * MARGIN)) / (span.toMm - span.fromMm);
  const height = Math.min(maxHeight, Math.ceil(Math.max(fullHeight, 24)) + ROOM_ABOVE + ROOM_BELOW);
  const projection = project(span, reach, [MARGIN, ROOM_ABOVE], [width - MARGIN, height - ROOM_BELOW]);
  const rulerY = height - ROOM_BELOW + 14;
  const shapes = [
    ...outlineShapes(geometry, projection),
    ...motorShapes(loadout, projection),
    ...massShapes(masses, projection),
    ...rulerShapes({
      left: projection.at(span.fromMm)[0],
      right: projection.at(span.toMm)[0],
      top: rulerY,
      cpX: projection.at(cpMm)[0],
      limitX: projection.at(balanceLimit.positionMm)[0],
      caliberWidth: geometry.widestMm * projection.pixelsPerMm,
      frameWidth: width,
    }),
    ...limitShapes(loadout, format, projection, [width, height]),
    ...centreShapes(loadout, format, projection, rulerY, width),
  ];
  return { width, height, shapes };
}
