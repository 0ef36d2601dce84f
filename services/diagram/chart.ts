// A chart has two halves. Most edits leave its axes as they are, and then only the curve and its marks are laid out again.
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { box, circle, label, labelWidth, polyline, type Point, type Shape } from './shapes';

export interface ChartPoint {
  t: number;
  value: number;
}

export interface ChartMark {
  name: string;
  t: number;
}

/** The round numbers at which the axes end. Time starts at zero. */
export interface ChartBounds {
  lastS: number;
  lowest: number;
  highest: number;
}

export interface ChartAxes {
  /** From seconds and values to pixels. */
  scale: Record<'x' | 'y', ScaleLinear<number, number>>;
  width: number;
  shapes: Shape[];
}

const TEXT_SIZE = 11;
const PIXELS_PER_BUCKET = 4;
const PIXELS_PER_TIME_TICK = 70;
const EDGE_ROOM = 6;
const VALUE_TICKS = 4;

/** Interpolated, and level beyond either end. */
export function valueAt(points: readonly ChartPoint[], t: number): number {
  const next = points.findIndex((point) => point.t >= t);
  if (next <= 0) return points[next === 0 ? 0 : points.length - 1].value;
  const [from, to] = [points[next - 1], points[next]];
  return from.value + ((to.value - from.value) * (t - from.t)) / (to.t - from.t);
}

/** Few enough points to draw quickly at this width, with every peak and trough kept. */
export function thinned(points: readonly ChartPoint[], width: number): ChartPoint[] {
  const bucketS = (points[points.length - 1].t * PIXELS_PER_BUCKET) / width;
  let keptAt = -Infinity;
  return points.filter(({ t, value }, index) => {
    const before = points[index - 1];
    const after = points[index + 1];
    const turns = !before || !after || Math.sign(value - before.value) !== Math.sign(after.value - value);
    const keeps = turns || after.t - keptAt > bucketS;
    if (keeps) keptAt = t;
    return keeps;
  });
}

const roundedOut = (least: number, most: number, ticks: number): number[] =>
  scaleLinear([least, most || 1], [0, 1])
    .nice(ticks)
    .domain();

export function boundsOf(points: readonly ChartPoint[], width: number): ChartBounds {
  const values = points.map(({ value }) => value);
  const [least, most] = [Math.min(0, ...values), Math.max(0, ...values)];
  const [, lastS] = roundedOut(0, points[points.length - 1].t, width / PIXELS_PER_TIME_TICK);
  // A flight's last velocity is just under zero, which is not worth a row of its own.
  const [lowest, highest] = roundedOut(least < -most / 100 ? least : 0, most, VALUE_TICKS);
  return { lastS, lowest, highest };
}

type Write = (value: number, digits: number) => string;

function ticksOf(
  scale: ScaleLinear<number, number>,
  count: number,
  write: Write,
): { at: number; text: string }[] {
  const digits = scale.tickFormat(count, 'f')(0).split('.')[1]?.length ?? 0;
  return scale.ticks(count).map((at) => ({ at, text: write(at, digits) }));
}

const upright = ({ x, y }: ChartAxes['scale'], t: number): string =>
  polyline(y.range().map((end) => [x(t), end]));

const level = ({ x, y }: ChartAxes['scale'], value: number): string =>
  polyline(x.range().map((end) => [end, y(value)]));

export function layOutAxes(
  { lastS, lowest, highest }: ChartBounds,
  [width, height]: Point,
  hasMarks: boolean,
  write: Write,
): ChartAxes {
  const [top, right, foot] = [hasMarks ? 24 : 12, width - 16, height - 38];
  const y = scaleLinear([lowest, highest], [foot, top]);
  const values = ticksOf(y, VALUE_TICKS, write);
  const left = 12 + Math.max(...values.map(({ text }) => labelWidth(text, TEXT_SIZE)));
  const x = scaleLinear([0, lastS], [left, right]);
  const times = ticksOf(x, width / PIXELS_PER_TIME_TICK, write);
  const scale = { x, y };
  const grid = [...values.map(({ at }) => level(scale, at)), ...times.map(({ at }) => upright(scale, at))];
  return {
    scale,
    width,
    shapes: [
      { kind: 'path', d: grid.join(''), stroke: 'fin', width: 1 },
      { kind: 'path', d: box([left, top], [right, foot]), stroke: 'faint', width: 0.6 },
      label('Time (s)', [(left + right) / 2, height - 7], 'faint', TEXT_SIZE, width),
      ...times.map(({ at, text }) => label(text, [x(at), foot + 15], 'faint', TEXT_SIZE, width)),
      ...values.map(({ at, text }): Shape => ({
        kind: 'label',
        text,
        x: left - 5,
        y: y(at) + 4,
        ink: 'faint',
        size: TEXT_SIZE,
        anchor: 'end',
      })),
    ],
  };
}

const dot = ({ x, y }: ChartAxes['scale'], points: readonly ChartPoint[], t: number): string =>
  circle([x(t), y(valueAt(points, t))], 4);

export function markShapes(
  { scale, width }: ChartAxes,
  points: readonly ChartPoint[],
  marks: readonly ChartMark[],
): Shape[] {
  // Labels go left to right, each pushed clear of the one before and leaving room for those after.
  const ordered = [...marks].sort((a, b) => a.t - b.t);
  const widths = ordered.map(({ name }) => labelWidth(name, TEXT_SIZE) + 4);
  let taken = 0;
  const labels = ordered.map(({ name, t }, index) => {
    const needed = widths.slice(index).reduce((sum, each) => sum + each, 0);
    const left = Math.min(Math.max(scale.x(t) - widths[index] / 2, taken), width - EDGE_ROOM - needed);
    taken = left + widths[index];
    return label(name, [left + widths[index] / 2, 16], 'line', TEXT_SIZE, width);
  });
  return [
    {
      kind: 'path',
      d: marks.map(({ t }) => upright(scale, t)).join(''),
      stroke: 'faint',
      width: 1,
      dash: '3 3',
    },
    {
      kind: 'path',
      d: marks.map(({ t }) => dot(scale, points, t)).join(''),
      fill: 'paper',
      stroke: 'highlight',
      width: 2,
    },
    ...labels,
  ];
}

export const cursorShapes = ({ scale }: ChartAxes, points: readonly ChartPoint[], t: number): Shape[] => [
  { kind: 'path', d: upright(scale, t), stroke: 'line', width: 1 },
  { kind: 'path', d: dot(scale, points, t), fill: 'line' },
];
