// No small edit buys a caliber.
import * as fc from 'fast-check';
import { airframeFrom, geometryOf, segmentsOf, skinAt } from '../airframe';
import { EXAMPLE_ROCKET } from '../example-rocket';
import { outlines, SEEDED } from '../fixtures/arbitraries';
import { anAirframe } from '../fixtures/samples';
import { createFormat } from '../units';
import { cornerFault } from '../validation/corners';
import { designConflicts } from '../validation/design-conflicts';
import { centerOfPressure, stabilityOf } from '.';

const metric = createFormat('metric', 'en-US');
const corners = (...points) => [[0, 0], ...points].map(([x, y]) => ({ x, y }));
const finsOf = (changes) => geometryOf(anAirframe(changes)).finSets[0];
const cpOf = (changes) => centerOfPressure(anAirframe(changes)).cpMm;

describe('sets whose roots overlap', () => {
  const square = { finCount: 3, finRoot: 50, finTip: 50, finSpan: 50, finSweep: 0 };
  const split = (overlapMm) => ({
    ...square,
    finPosition: 550,
    moreFins: [{ ...square, finPosition: 500 + overlapMm }],
  });
  const shareOf = (overlapMm) =>
    centerOfPressure(anAirframe(split(overlapMm))).parts[1].cnAlpha /
    centerOfPressure(anAirframe(square)).parts[1].cnAlpha;
  // A square fin has q = 1.
  const gradient = 2 / (1 + Math.SQRT2);

  test.each([
    [0, 1 - gradient],
    [5, 1 - 0.9 * gradient],
    [6, 1 - 0.88 * gradient],
    // 4.5 fins.
    [25, 0.974 * (1 - 0.5 * gradient)],
    [50, 0.913],
  ])('by %d mm leave the aft one %d of its lift', (overlapMm, share) => {
    expect(shareOf(overlapMm)).toBeCloseTo(share, 9);
  });

  test('gain under a tenth of a caliber from a sixth millimetre', () => {
    expect(Math.abs(cpOf(split(6)) - cpOf(split(5))) / 41.6).toBeLessThan(0.1);
  });
});

describe('a root of 170 mm whose last 70 lie on a tail cone', () => {
  const onCone = (backY, curved) => ({
    finPosition: 430,
    finOutline: corners([0, 40], [170, 40], [170, backY]),
    transition: { foreD: 41.6, aftD: 19.6, length: 70, position: 530, curved },
  });

  test.each([
    ['straight', false, (70 * 11) / 2],
    ['curved', true, (70 * 11) / 3],
  ])('gains only the wedge over a %s cone, and 70/170 of the drop as span', (_, curved, wedgeMm2) => {
    expect(finsOf(onCone(0, curved))).toMatchObject({ areaMm2: 6800, spanMm: 40 });
    const { areaMm2, spanMm } = finsOf(onCone(-11, curved));
    expect(Math.abs(areaMm2 - 6800 - wedgeMm2)).toBeLessThan(1);
    expect(spanMm).toBeCloseTo(40 + (11 * 70) / 170, 9);
  });
});

test('a root that lies wholly on a taper has its span from its lowest corner', () => {
  const transition = { foreD: 41.6, aftD: 21.6, length: 60, position: 540 };
  expect(
    finsOf({ transition, finPosition: 540, finOutline: corners([0, 40], [60, 40], [60, -10]) }),
  ).toMatchObject({
    areaMm2: expect.closeTo(2700),
    spanMm: expect.closeTo(50),
  });
});

test('what lies inside a flare is no fin', () => {
  const transition = { foreD: 41.6, aftD: 61.6, length: 20, position: 560 };
  // 60 × 40, less the 20 × 10 triangle and the 20 × 10 strip behind it. A third of the root is on the wider tube.
  expect(
    finsOf({ transition, finPosition: 540, finOutline: corners([0, 40], [60, 40], [60, 10]) }),
  ).toMatchObject({
    areaMm2: expect.closeTo(2100),
    spanMm: expect.closeTo(40 - 10 / 3),
  });
});

describe('an antenna on the example’s fin', () => {
  const plain = corners([30, 20], [65, 20], [65, 0]);
  const withAntenna = corners([30, 20], [63, 20], [63, 70], [65, 70], [65, 0]);
  const marginOf = (finOutline) =>
    stabilityOf({ ...EXAMPLE_ROCKET.design, finOutline }, [
      { massG: 49, cgPositionMm: 250 },
      { massG: 24.1, cgPositionMm: 415 },
    ])!.calibers;

  test('is refused at its tip', () => {
    expect(cornerFault(plain, metric)).toBeNull();
    expect(cornerFault(withAntenna, metric)).toEqual({
      at: 3,
      message: expect.stringMatching(/sliver.*antennas/),
    });
  });

  test('that is too short to be refused counts only as far as its width bears out', () => {
    const stub = corners([30, 20], [63, 20], [63, 30], [65, 30], [65, 0]);
    expect(cornerFault(stub, metric)).toBeNull();
    // 20 + 2 / 0.75
    expect(finsOf({ finOutline: stub }).spanMm).toBeCloseTo(22.67, 2);
    expect(marginOf(stub) - marginOf(plain)).toBeLessThan(0.5);
  });

  test('gives no lift to a design that was stored with it', () => {
    expect([marginOf(plain), marginOf(withAntenna)]).toEqual([
      expect.closeTo(-0.56, 2),
      expect.closeTo(-0.56, 2),
    ]);
  });
});

test('a gap is no chord', () => {
  // The outer 20 mm are 40 wide, with a hook of 2 mm that hangs 38 behind them.
  const hooked = corners([0, 40], [80, 40], [80, 20], [78, 20], [78, 38], [40, 38], [40, 0]);
  // Chords of 40 over 20 mm, 42 over 18 and 80 over 2, each with its leading edge at 0.
  const areaMm2 = 40 * 20 + 42 * 18 + 80 * 2;
  expect(finsOf({ finOutline: hooked })).toMatchObject({
    areaMm2,
    quarterChordMm: expect.closeTo((40 ** 2 * 20 + 42 ** 2 * 18 + 80 ** 2 * 2) / 4 / areaMm2, 9),
  });
});

test('a sheer step that crosses the middle of a root takes the CP along gradually', () => {
  const steppedAt = (position) => cpOf({ transition: { foreD: 41.6, aftD: 20, length: 0.001, position } });
  expect(Math.abs(steppedAt(565.01) - steppedAt(564.99)) / 41.6).toBeLessThan(0.001);
});

describe('every figure moved by a hair', () => {
  // Multiples of 5 mm, so that ends, middles and steps often coincide.
  const grid = (least, most) => fc.integer({ min: least / 5, max: most / 5 }).map((steps) => 5 * steps);
  const finSet = fc.record({
    finCount: fc.constantFrom(3, 4),
    finRoot: fc.constantFrom(40, 70),
    finTip: fc.constantFrom(0, 20),
    finSpan: grid(20, 60),
    finSweep: grid(-10, 60),
    finPosition: grid(470, 530),
    finOutline: fc.oneof(fc.constant(null), fc.constant('ellipse'), outlines(), outlines()),
  });
  const step = fc.record({
    aftD: fc.constantFrom(30, 41.6, 48),
    // The fore diameter may be a measuring error off the tube's.
    foreOffBy: fc.constantFrom(0, 0.4),
    length: fc.constantFrom(0.003, 10, 30),
    gapMm: grid(0, 40),
    curved: fc.boolean(),
  });
  const designs = fc
    .tuple(fc.array(finSet, { minLength: 1, maxLength: 2 }), fc.array(step, { maxLength: 2 }))
    .map(([sets, steps]: any) => {
      let ahead = { aftD: 41.6, position: 490, length: 0 };
      const transitions = steps.map(({ foreOffBy, gapMm, ...own }) => {
        const position = ahead.position + ahead.length + gapMm;
        return (ahead = { ...own, foreD: ahead.aftD + foreOffBy, position });
      });
      const body = anAirframe({ bodyLength: 540 });
      const segments = segmentsOf(airframeFrom(body, transitions, sets));
      const onSkin = (set) =>
        Array.isArray(set.finOutline)
          ? {
              ...set,
              finOutline: [
                ...set.finOutline.slice(0, -1),
                { x: 70, y: skinAt(segments, set.finPosition, 70) },
              ],
            }
          : set;
      return airframeFrom(body, transitions, sets.map(onSkin));
    });
  const isAccepted = (airframe) =>
    designConflicts(airframe, metric).length === 0 &&
    [airframe, ...airframe.moreFins].every(
      ({ finOutline }) => !Array.isArray(finOutline) || !cornerFault(finOutline, metric),
    );

  /** A copy for each figure, with that one moved. */
  function* nudged(value, byMm) {
    if (typeof value === 'number') yield value + byMm;
    else if (value && typeof value === 'object')
      for (const key of Object.keys(value)) {
        const isFixed = key === 'finCount' || (key === '0' && 'x' in value[0]);
        if (isFixed) continue;
        for (const inner of nudged(value[key], byMm))
          yield Array.isArray(value)
            ? Object.assign([...value], { [key]: inner })
            : { ...value, [key]: inner };
      }
  }

  test('makes no step in the CP', () => {
    let compared = 0;
    fc.assert(
      fc.property(designs.filter(isAccepted), fc.constantFrom(-0.002, 0.002), (airframe, hairMm) => {
        const before = centerOfPressure(airframe);
        for (const moved of nudged(airframe, hairMm)) {
          const after = centerOfPressure(moved);
          const stepMm = Math.max(
            Math.abs(after.cpMm - before.cpMm),
            Math.abs(after.breezeCpMm - before.breezeCpMm),
          );
          compared++;
          // A hair can take a corner over a sheer step and off the skin, which the form refuses.
          if (!(stepMm / 41.6 < 0.005)) expect(isAccepted(moved) && moved).toBe(false);
        }
      }),
      SEEDED,
    );
    expect(compared).toBeGreaterThan(5000);
  });
});
