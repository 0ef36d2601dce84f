import { box, circle, label, labelWidth, polyline, roundStep, type Point, type Shape } from './shapes';

export interface ChartPoint {
  t: number;
  value: number;
}

export interface ChartMark {
  name: string;
  t: number;
}

export interface ChartLayout {
  /** From seconds and values to pixels. */
  scale: { x(t: number): number; y(value: number): number };
  /** Few enough to draw quickly, with every peak and trough kept. */
  line: ChartPoint[];
  axes: Shape[];
  marks: Shape[];
  timeAt(x: number): number;
  cursorAt(t: number): Shape[];
}

const TEXT_SIZE = 11;
const PIXELS_PER_BUCKET = 4;

/** Interpolated, and level beyond either end. */
export function valueAt(points: readonly ChartPoint[], t: number): number {
  const next = points.findIndex((point) => point.t >= t);
  if (next <= 0) return points[next === 0 ? 0 : points.length - 1].value;
  const [from, to] = [points[next - 1], points[next]];
  return from.value + ((to.value - from.value) * (t - from.t)) / (to.t - from.t);
}

function thin(points: readonly ChartPoint[], bucketS: number): ChartPoint[] {
  let keptAt = -Infinity;
  return points.filter(({ t, value }, index) => {
    const [before, after] = [points[index - 1], points[index + 1]];
    const turns = !before || !after || Math.sign(value - before.value) !== Math.sign(after.value - value);
    const keeps = turns || after.t - keptAt > bucketS;
    if (keeps) keptAt = t;
    return keeps;
  });
}

function ticksOver(least: number, most: number, count: number): { ticks: number[]; digits: number } {
  const step = roundStep((most - least || 1) / count);
  const first = Math.floor(least / step + 0.05);
  const last = Math.max(first + 1, Math.ceil(most / step));
  const ticks = Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
  return { ticks, digits: Math.max(0, -Math.floor(Math.log10(step))) };
}

export function layOutChart(
  points: readonly ChartPoint[],
  marks: readonly ChartMark[],
  [width, height]: Point,
  write: (value: number, digits: number) => string,
): ChartLayout {
  const endS = points[points.length - 1].t;
  const times = ticksOver(0, endS, width / 44);
  const values = ticksOver(
    points.reduce((least, { value }) => Math.min(least, value), 0),
    points.reduce((most, { value }) => Math.max(most, value), 0),
    5,
  );
  const valueLabels = values.ticks.map((tick) => write(tick, values.digits));
  const padding = {
    left: 12 + Math.max(...valueLabels.map((text) => labelWidth(text, TEXT_SIZE))),
    right: 16,
    top: marks.length ? 24 : 12,
    bottom: 38,
  };
  const lastTime = times.ticks[times.ticks.length - 1];
  const [lowest, highest] = [values.ticks[0], values.ticks[values.ticks.length - 1]];
  const plotWidth = width - padding.left - padding.right;
  const foot = height - padding.bottom;
  const xOf = (t: number): number => padding.left + (t / lastTime) * plotWidth;
  const yOf = (value: number): number =>
    foot - ((value - lowest) / (highest - lowest)) * (foot - padding.top);
  const upright = (t: number): string =>
    polyline([
      [xOf(t), padding.top],
      [xOf(t), foot],
    ]);
  const dot = (t: number): string => circle([xOf(t), yOf(valueAt(points, t))], 4);

  // Labels go left to right, each pushed clear of the one before and leaving room for those after.
  const ordered = [...marks].sort((a, b) => a.t - b.t);
  const widths = ordered.map(({ name }) => labelWidth(name, TEXT_SIZE) + 4);
  let taken = 0;
  const markShapes = ordered.flatMap(({ name, t }, index): Shape[] => {
    const needed = widths.slice(index).reduce((sum, each) => sum + each, 0);
    const left = Math.min(Math.max(xOf(t) - widths[index] / 2, taken), width - needed);
    taken = left + widths[index];
    return [
      { kind: 'path', d: upright(t), stroke: 'faint', width: 1, dash: '3 3' },
      { kind: 'path', d: dot(t), fill: 'paper', stroke: 'highlight', width: 2 },
      label(name, [left + widths[index] / 2, 16], 'line', TEXT_SIZE, width),
    ];
  });

  return {
    scale: { x: xOf, y: yOf },
    line: thin(points, (lastTime * PIXELS_PER_BUCKET) / plotWidth),
    marks: markShapes,
    axes: [
      {
        kind: 'path',
        d:
          values.ticks
            .map((tick) =>
              polyline([
                [xOf(0), yOf(tick)],
                [xOf(lastTime), yOf(tick)],
              ]),
            )
            .join('') + times.ticks.map(upright).join(''),
        stroke: 'fin',
        width: 1,
      },
      { kind: 'path', d: box([xOf(0), padding.top], [xOf(lastTime), foot]), stroke: 'faint', width: 0.6 },
      label('Time (s)', [padding.left + plotWidth / 2, height - 7], 'faint', TEXT_SIZE, width),
      ...times.ticks.map((tick) =>
        label(write(tick, times.digits), [xOf(tick), foot + 15], 'faint', TEXT_SIZE, width),
      ),
      ...values.ticks.map((tick, index): Shape => ({
        kind: 'label',
        text: valueLabels[index],
        x: padding.left - 5,
        y: yOf(tick) + 4,
        ink: 'faint',
        size: TEXT_SIZE,
        anchor: 'end',
      })),
    ],
    timeAt: (x) => Math.min(endS, Math.max(0, ((x - padding.left) / plotWidth) * lastTime)),
    cursorAt: (t) => [
      { kind: 'path', d: upright(t), stroke: 'line', width: 1 },
      { kind: 'path', d: dot(t), fill: 'line' },
    ],
  };
}
