import * as fc from 'fast-check';
import { airframes, masses, SEEDED } from '../fixtures/arbitraries';
import { aLoadout, aRocket } from '../fixtures/samples';
import { bundledMotors } from '../motors/library';
import { centerOfPressure } from '../stability';
import { createFormat } from '../units';
import { layOutChart, valueAt } from './chart';
import { designDrawing, DIMENSION_NAMES } from './design-drawing';
import { marginDiagram } from './margin-diagram';

const format = createFormat('metric', 'en-US');

/** IBM Plex Sans's figures are 0.6 em wide. */
function expectLegible({ shapes, width, height }) {
  expect(JSON.stringify(shapes)).not.toMatch(/NaN|Infinity|null/);
  const boxes = shapes
    .filter(({ kind }) => kind === 'label')
    .map(({ text, x, y, size, anchor }) => {
      const wide = text.length * size * 0.6;
      const left = anchor === 'end' ? x - wide : x - wide / 2;
      return { text, left, right: left + wide, top: y - size * 0.8, bottom: y + size * 0.2 };
    });
  const outside = boxes.filter((a) => a.left < 0 || a.right > width || a.top < 0 || a.bottom > height);
  const colliding = boxes.filter((a) =>
    boxes.some(
      (b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom,
    ),
  );
  expect([...outside, ...colliding]).toEqual([]);
}

test.each([
  ['CG on the CP', {}],
  ['40:1', { bodyDiameter: 15 }],
  ['stubby', { bodyDiameter: 300, finSpan: 300 }],
])('labels stay apart and inside: %s', (_, changes) => {
  const rocket = aRocket(changes);
  expectLegible(
    marginDiagram(
      aLoadout(rocket, [{ massG: 1, cgPositionMm: centerOfPressure(rocket).cpMm }], null),
      format,
      286,
      240,
    ),
  );
});

test('and on any valid rocket, with any dimension marked', () => {
  const motors = fc.option(fc.constantFrom(...bundledMotors()));
  fc.assert(
    fc.property(
      airframes(),
      masses,
      motors,
      fc.constantFrom(...Object.keys(DIMENSION_NAMES)),
      (airframe, all, motor, focus) => {
        expectLegible(marginDiagram(aLoadout(aRocket(airframe), all, motor), format, 286, 240));
        expectLegible(designDrawing(airframe, focus, 286, 90));
      },
    ),
    SEEDED,
  );
});

test('the drawing has one scale in both directions', () => {
  const [body] = marginDiagram(aLoadout(aRocket(), [], null), format, 700, 320).shapes as any;
  const points = body.d.match(/[\d.]+ [\d.]+/g).map((point) => point.split(' ').map(Number));
  const extent = (axis) =>
    Math.max(...points.map((point) => point[axis])) - Math.min(...points.map((point) => point[axis]));
  expect(extent(0) / extent(1)).toBeCloseTo(600 / 41.6, 1);
});

test('every thrust chart keeps its peak and has legible axes', () => {
  for (const { curve } of bundledMotors()) {
    const points = curve.map(({ t, n }) => ({ t, value: n }));
    const marks = ['Burnout', 'Apogee'].map((name) => ({ name, t: points.at(-1)!.t }));
    const chart = layOutChart(points, marks, [286, 196], format.fixed);
    expectLegible({ shapes: [...chart.axes, ...chart.marks], width: 286, height: 196 });
    expect(Math.max(...chart.line.map(({ value }) => value))).toBe(Math.max(...curve.map(({ n }) => n)));
  }
});

test('a readout interpolates', () => {
  expect(
    [0, 1.5, 9].map((t) =>
      valueAt(
        [
          { t: 1, value: 10 },
          { t: 3, value: 30 },
        ],
        t,
      ),
    ),
  ).toEqual([10, 15, 30]);
});
