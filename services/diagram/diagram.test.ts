import * as fc from 'fast-check';
import { geometryOf } from '../airframe';
import { BODY_DIMENSIONS, FIN_DIMENSIONS, TRANSITION_DIMENSIONS } from '../airframe/dimensions';
import { airframes, finSets, masses, SEEDED } from '../fixtures/arbitraries';
import { expectLegible } from '../fixtures/legible';
import { aComponent, aLoadout, aRocket } from '../fixtures/samples';
import { bundledMotors } from '../motors/library';
import { centerOfPressure } from '../stability';
import { createFormat } from '../units';
import { designDrawing } from './design-drawing';
import { marginDiagram } from './margin-diagram';

const format = createFormat('metric', 'en-US');

test.each([
  ['CG on the CP', {}],
  ['40:1', { bodyDiameter: 15 }],
  ['stubby', { bodyDiameter: 300, finSpan: 300 }],
])('labels stay apart and inside: %s', (_, changes) => {
  const rocket = aRocket(changes);
  expectLegible(
    marginDiagram(
      aLoadout(rocket, [aComponent(rocket, 'All', 1, centerOfPressure(rocket).cpMm)], null),
      format,
      286,
      240,
    ),
  );
});

test('and on any valid rocket, with any dimension marked', () => {
  const motors = fc.option(fc.constantFrom(...bundledMotors()));
  const shapes = fc.oneof(
    airframes(),
    fc.array(finSets, { minLength: 1, maxLength: 4 }).map(([first, ...moreFins]) => ({ ...first, moreFins })),
  );
  const foci = Object.entries({
    body: BODY_DIMENSIONS,
    transition: TRANSITION_DIMENSIONS,
    fins: FIN_DIMENSIONS,
  }).flatMap(([part, table]) =>
    Object.keys(table).flatMap((dimension) => [0, 1].map((index) => ({ part, index, dimension }))),
  );
  fc.assert(
    fc.property(shapes, masses, motors, fc.constantFrom<any>(...foci), (shape, all, motor, focus) => {
      const rocket = aRocket(shape);
      const components = all.map(({ massG, cgPositionMm }) =>
        aComponent(rocket, 'Part', massG, cgPositionMm),
      );
      expectLegible(marginDiagram(aLoadout(rocket, components, motor), format, 286, 240));
      expectLegible(designDrawing(geometryOf(rocket), focus, 286, 90));
    }),
    SEEDED,
  );
});

describe('the ruler', () => {
  /** Reads a drawing back into millimetres from the nose tip, by the drawn body's own ends. */
  function drawn(changes, cgMm, units: any = 'metric') {
    const rocket = aRocket(changes);
    const loadout = aLoadout(rocket, [aComponent(rocket, 'All', 100, cgMm)], null);
    const shapes: any[] = marginDiagram(loadout, createFormat(units, 'en-US'), 700, 320).shapes;
    const xsOf = ({ d }) => d.match(/[ML][\d.]+/g).map((move) => Number(move.slice(1)));
    const [tipX, tailX] = [Math.min(...xsOf(shapes[0])), Math.max(...xsOf(shapes[0]))];
    const mmAt = (x) => ((x - tipX) / (tailX - tipX)) * (rocket.noseLength + rocket.bodyLength);
    return {
      labels: shapes.flatMap(({ text }) => text ?? []),
      numberAt: (number) => mmAt(shapes.find(({ text }) => text === number).x),
      zoneEnd: (zone) => mmAt(Math.max(...xsOf(shapes.find(({ fill }) => fill === zone)))),
      cpRings: shapes.filter(({ stroke, d }) => stroke === 'cp' && d.includes('a8')).length,
    };
  }

  test('counts calibers forward from the CP, and is green up to one and amber up to a half', () => {
    const { labels, numberAt, zoneEnd, cpRings } = drawn({}, 400);
    // The CP is at 467.75, and a caliber is 41.6.
    expect(numberAt('2')).toBeCloseTo(384.55, 0);
    expect(zoneEnd('stable')).toBeCloseTo(426.15, 0);
    expect(zoneEnd('marginal')).toBeCloseTo(446.95, 0);
    expect(labels).toContain('Balance limit 426.1 mm (1 cal)');
    expect(cpRings).toBe(1);
  });

  test('gives the limit rounded towards the nose', () => {
    // 426.15 mm is 16.778 in.
    expect(drawn({}, 400, 'imperial').labels).toContain('Balance limit 16.77 in (1 cal)');
  });

  test('ends the green at the breeze CP where that sets the limit, and only then draws it', () => {
    // The nose gives 2 at 46.6 and the fins 16.24 at 1,960.5. The tube adds 9.59 at 1,016.4, which makes 1,497.7.
    const { labels, zoneEnd, cpRings } = drawn(
      { bodyDiameter: 25, bodyLength: 1900, finSpan: 40, finPosition: 1930 },
      1600,
    );
    expect(Math.abs(zoneEnd('stable') - 1497.7)).toBeLessThan(1);
    expect(labels).toContainEqual(expect.stringMatching(/^Balance limit 1,49[78].* mm \(breeze CP\)$/));
    expect(cpRings).toBe(2);
  });
});

test('every fin set is drawn', () => {
  const finsIn = (changes) =>
    marginDiagram(aLoadout(aRocket(changes), [], null), format, 700, 320).shapes.filter(
      (shape: any) => shape.fill === 'fin',
    );
  const canards = { finCount: 4, finRoot: 35, finTip: 10, finSpan: 25, finSweep: 25, finPosition: 130 };
  expect([finsIn({}).length, finsIn({ moreFins: [canards] }).length]).toEqual([2, 4]);
});

test('the drawing has one scale in both directions', () => {
  const [body] = marginDiagram(aLoadout(aRocket(), [], null), format, 700, 320).shapes as any;
  const points = body.d.match(/[\d.]+ [\d.]+/g).map((point) => point.split(' ').map(Number));
  const extent = (axis) =>
    Math.max(...points.map((point) => point[axis])) - Math.min(...points.map((point) => point[axis]));
  expect(extent(0) / extent(1)).toBeCloseTo(600 / 41.6, 1);
});
