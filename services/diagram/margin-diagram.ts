import type { Loadout } from '../loadout';
import type { PointMass } from '../records';
import { extentOf, spanOver } from '../airframe';
import type { Format } from '../units';
import { cgSymbol, cpSymbol, massShapes, pointer } from './marks';
import { outlineShapes, project, reachOf, type Projection } from './outline';
import {
  box,
  label,
  labelWidth,
  polyline,
  roundStep,
  type Drawing,
  type Label,
  type Point,
  type Shape,
} from './shapes';

const MARGIN = 14;
const LABEL_SIZE = 13;
const RULER_SIZE = 11;
// The CG's label has the top row to itself and the CP's the bottom one, so they cannot collide.
const ROOM_ABOVE = 30;
const ROOM_BELOW = 66;
const MIN_TICK_GAP = 28;

/** Calibers counted aft from the CG, so that the band's end reads as the margin. */
function rulerShapes(originX: number, caliberWidth: number, y: number, width: number): Shape[] {
  const gap = Math.max(MIN_TICK_GAP, labelWidth(`-${Math.ceil(width / caliberWidth)} `, RULER_SIZE));
  const step = Math.max(1, roundStep(gap / caliberWidth));
  const stepWidth = step * caliberWidth;
  const shapes: Shape[] = [];
  let ticks = polyline([
    [MARGIN, y],
    [width - MARGIN, y],
  ]);
  for (let half = Math.ceil((2 * (MARGIN - originX)) / stepWidth); ; half++) {
    const x = originX + (half * stepWidth) / 2;
    if (x > width - MARGIN) break;
    const isWhole = half % 2 === 0;
    ticks += polyline([
      [x, y],
      [x, y + (isWhole ? 7 : 4)],
    ]);
    const text = half === 0 ? '0 cal' : String((half / 2) * step).replace('-', '−');
    const halfWidth = labelWidth(text, RULER_SIZE) / 2;
    if (isWhole && x >= halfWidth && x <= width - halfWidth)
      shapes.push(label(text, [x, y + 19], 'faint', RULER_SIZE, width));
  }
  return [{ kind: 'path', d: ticks, stroke: 'faint', width: 1 }, ...shapes];
}

function motorShapes({ placed }: Loadout, { at }: Projection): Shape[] {
  if (!placed) return [];
  const { lengthMm, diameterMm } = placed.motor;
  const d = box(
    at(placed.cgPositionMm - lengthMm / 2, diameterMm / 2),
    at(placed.cgPositionMm + lengthMm / 2, -diameterMm / 2),
  );
  return [{ kind: 'path', d, fill: 'motor', stroke: 'line', width: 0.8, opacity: 0.8 }];
}

const BREEZE = 'Breeze CP';
const KEY_MARK = 10;

/** A hollow pointer on the ruler. Its key takes the far corner of the CP's row, so that the two never read as one. */
function breezeShapes(x: number, rulerY: number, cpLabel: Label, width: number): Shape[] {
  const mark = (tip: Point, size: number): Shape => ({
    kind: 'path',
    d: pointer(tip, size),
    fill: 'paper',
    stroke: 'cp',
    width: 1.4,
  });
  const keyWidth = KEY_MARK + labelWidth(BREEZE, RULER_SIZE);
  const cpHalf = labelWidth(cpLabel.text, LABEL_SIZE) / 2;
  const left = cpLabel.x > width / 2 ? MARGIN : width - MARGIN - keyWidth;
  if (Math.abs(left + keyWidth / 2 - cpLabel.x) < keyWidth / 2 + cpHalf) return [mark([x, rulerY], 11)];
  return [
    mark([x, rulerY], 11),
    mark([left + KEY_MARK - 4, cpLabel.y], 8),
    label(BREEZE, [left + (keyWidth + KEY_MARK) / 2, cpLabel.y], 'cp', RULER_SIZE, width),
  ];
}

/** The side view to scale with the motor, the CG, the CP, and the margin over a caliber ruler. */
export function marginDiagram(
  loadout: Loadout,
  format: Format,
  width: number,
  maxHeight: number,
  masses: readonly PointMass[] = [],
): Drawing {
  const { geometry, placed, stability } = loadout;
  const { cpMm, breezeCpMm } = loadout.pressure;
  const motorEnds = placed ? [-0.5, 0.5].map((end) => placed.cgPositionMm + end * placed.motor.lengthMm) : [];
  const { fromMm, toMm } = extentOf(geometry);
  const span = spanOver([
    fromMm,
    toMm,
    ...motorEnds,
    cpMm,
    breezeCpMm,
    stability?.cgMm ?? cpMm,
    ...masses.map((mass) => mass.cgPositionMm),
  ]);
  const reach = Math.max(reachOf(geometry), (placed?.motor.diameterMm ?? 0) / 2);

  const fullHeight = (2 * reach * (width - 2 * MARGIN)) / (span.toMm - span.fromMm);
  const height = Math.min(maxHeight, Math.ceil(Math.max(fullHeight, 24)) + ROOM_ABOVE + ROOM_BELOW);
  const projection = project(span, reach, [MARGIN, ROOM_ABOVE], [width - MARGIN, height - ROOM_BELOW]);
  const rulerY = height - ROOM_BELOW + 18;
  const cp = projection.at(cpMm);

  const shapes: Shape[] = [
    ...outlineShapes(geometry, projection),
    ...motorShapes(loadout, projection),
    ...massShapes(masses, projection),
  ];
  const leader = (x: number, fromY: number, ink: 'cg' | 'cp'): Shape => ({
    kind: 'path',
    d: polyline([
      [x, fromY],
      [x, rulerY],
    ]),
    stroke: ink,
    width: 1,
    dash: '3 3',
  });
  if (stability) {
    const cg = projection.at(stability.cgMm);
    const caliberWidth = geometry.widestMm * projection.pixelsPerMm;
    shapes.push(
      {
        kind: 'path',
        d: box([cg[0], cg[1] - 3.5], [cp[0], cp[1] + 3.5]) + box([cg[0], rulerY - 9], [cp[0], rulerY]),
        fill: 'band',
      },
      ...rulerShapes(cg[0], caliberWidth, rulerY, width),
      leader(cg[0], 23, 'cg'),
      ...cgSymbol(cg),
      label(`CG ${format.show('length', stability.cgMm)}`, [cg[0], 18], 'cg', LABEL_SIZE, width),
    );
  }
  const cpLabel = label(
    `CP ${format.show('length', cpMm)}`,
    [cp[0], stability ? height - 10 : rulerY + 16],
    'cp',
    LABEL_SIZE,
    width,
  );
  shapes.push(leader(cp[0], cp[1] + 8, 'cp'), ...cpSymbol(cp), cpLabel);
  if (stability) shapes.push(...breezeShapes(projection.at(breezeCpMm)[0], rulerY, cpLabel, width));
  return { width, height, shapes };
}
