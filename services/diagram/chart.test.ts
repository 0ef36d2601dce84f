import { expectLegible } from '../fixtures/legible';
import { bundledMotors } from '../motors/library';
import { createFormat } from '../units';
import { boundsOf, layOutAxes, markShapes, thinned, valueAt } from './chart';

const [WIDTH, HEIGHT] = [286, 196];

const axesOf = (points, locale = 'en-US') =>
  layOutAxes(boundsOf(points, WIDTH), [WIDTH, HEIGHT], true, createFormat('metric', locale).fixed);
const pointsOf = (...pairs) => pairs.map(([t, value]) => ({ t, value }));
const tickTexts = ({ shapes }) =>
  shapes
    .flatMap(({ text }) => text ?? [])
    .slice(1)
    .join(' ');

test('every motor’s curve lies inside legible axes, and keeps its peak', () => {
  for (const { curve } of bundledMotors()) {
    const line = thinned(
      curve.map(({ t, n }) => ({ t, value: n })),
      WIDTH,
    );
    const endS = curve.at(-1)!.t;
    const peak = Math.max(...curve.map(({ n }) => n));
    const axes = axesOf(line);
    const marks = markShapes(
      axes,
      line,
      ['Burnout', 'Apogee'].map((name) => ({ name, t: endS })),
    );
    expectLegible({ shapes: [...axes.shapes, ...marks], width: WIDTH, height: HEIGHT });
    expect(Math.max(...line.map(({ value }) => value))).toBe(peak);
    expect(axes.scale.x.domain()[1]).toBeGreaterThanOrEqual(endS);
    expect(axes.scale.y.domain()[1]).toBeGreaterThanOrEqual(peak);
  }
});

test.each([
  ['a climb', pointsOf([0, 0], [5.7, 187]), 'en-US', '0 2 4 6 0 50 100 150 200'],
  [
    'a short burn',
    pointsOf([0, 0], [0.1, 1.9], [0.73, 0]),
    'de-DE',
    '0,0 0,2 0,4 0,6 0,8 0,0 0,5 1,0 1,5 2,0',
  ],
  [
    'a velocity that ends just under zero',
    pointsOf([0, 0], [1, 38], [4, -0.05]),
    'en-US',
    '0 1 2 3 4 0 10 20 30 40',
  ],
  ['a fall under power', pointsOf([0, 0], [1, 28], [4, -9]), 'en-US', '0 1 2 3 4 −10 0 10 20 30'],
])('the ticks are round numbers, for %s', (_, points, locale, expected) => {
  expect(tickTexts(axesOf(points, locale))).toBe(expected);
});

test('a readout interpolates', () => {
  expect([0, 1.5, 9].map((t) => valueAt(pointsOf([1, 10], [3, 30]), t))).toEqual([10, 15, 30]);
});
