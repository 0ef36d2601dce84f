// The symbols that the drawings share.
import type { PointMass } from '../records';
import type { Projection } from './outline';
import { circle, polygon, quarters, type Point, type Shape } from './shapes';

export const cgSymbol = (centre: Point): Shape[] => [
  { kind: 'path', d: circle(centre, 6.5), fill: 'paper', stroke: 'cg', width: 1.5 },
  { kind: 'path', d: quarters(centre, 6.5), fill: 'cg' },
];

// The ring is wider than the CG's circle, so that both show when they coincide.
export const cpSymbol = (centre: Point): Shape[] => [
  { kind: 'path', d: circle(centre, 8), stroke: 'cp', width: 1.8 },
  { kind: 'path', d: circle(centre, 3.2), fill: 'cp' },
];

/** A pointer whose tip is at this point: from above if `size` is positive, else from below. */
export const pointer = ([x, y]: Point, size: number): string =>
  polygon([
    [x, y],
    [x - 0.6 * size, y - size],
    [x + 0.6 * size, y - size],
  ]);

/** Pointers above the axis, clear of the CG and CP, each as large as its mass is against the heaviest. */
export function massShapes(
  masses: readonly PointMass[],
  { at }: Projection,
  highlightMm: number | null = null,
): Shape[] {
  const heaviestG = masses.reduce((most, { massG }) => Math.max(most, massG), 0);
  const over = (positionMm: number): Point => [at(positionMm)[0], at(positionMm)[1] - 8];
  const d = masses
    .map(({ massG, cgPositionMm }) => pointer(over(cgPositionMm), 6 + 6 * Math.sqrt(massG / heaviestG)))
    .join('');
  const shapes: Shape[] = d
    ? [{ kind: 'path', d, fill: highlightMm === null ? 'highlight' : 'motor', stroke: 'paper', width: 0.8 }]
    : [];
  if (highlightMm !== null)
    shapes.push({
      kind: 'path',
      d: pointer(over(highlightMm), 17),
      fill: 'highlight',
      stroke: 'paper',
      width: 1,
    });
  return shapes;
}
