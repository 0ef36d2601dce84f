import type { StabilityState } from '../stability';

/** What a shape is for. The screen and the flight card each give these their own colours. */
export type Ink =
  'line' | 'faint' | 'paper' | 'fin' | 'motor' | 'cg' | 'cp' | 'band' | 'highlight' | StabilityState;

export type Shape =
  | { kind: 'path'; d: string; fill?: Ink; stroke?: Ink; width?: number; dash?: string; opacity?: number }
  | { kind: 'label'; text: string; x: number; y: number; ink: Ink; size: number; anchor?: 'middle' | 'end' };

export type Label = Extract<Shape, { kind: 'label' }>;

export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

export type Point = [x: number, y: number];

const round = (value: number): number => Math.round(value * 10) / 10;

export const polyline = (points: Point[]): string =>
  points.map(([x, y], index) => `${index ? 'L' : 'M'}${round(x)} ${round(y)}`).join('');

export const polygon = (points: Point[]): string => `${polyline(points)}Z`;

export const box = ([left, top]: Point, [right, bottom]: Point): string =>
  polygon([
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ]);

export const circle = ([x, y]: Point, r: number): string =>
  `M${round(x - r)} ${round(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

/** The upper left and lower right quarters of a circle. */
export const quarters = ([x, y]: Point, r: number): string =>
  [-r, r].map((d) => `M${round(x)} ${round(y)}h${d}a${r} ${r} 0 0 1 ${-d} ${d}Z`).join('');

/** Wide enough for any figure in the app's font. */
export const labelWidth = (text: string, size: number): number => text.length * size * 0.62;

/** A label centred on `x`, moved inwards if it would leave the frame. */
export function label(text: string, [x, y]: Point, ink: Ink, size: number, frameWidth: number): Label {
  const half = labelWidth(text, size) / 2;
  return {
    kind: 'label',
    text,
    x: round(Math.min(Math.max(x, half), frameWidth - half)),
    y: round(y),
    ink,
    size,
  };
}

/** The smallest of 1, 2, 5, 10, 20 … that is at least this. */
export function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((step) => step * power >= least) ?? 10);
}
