import * as fc from 'fast-check';
import { airframes, finSets, outlines, SEEDED } from '../fixtures/arbitraries';
import { aLoadout, anAirframe, aRocket, ESTES_D12 } from '../fixtures/samples';
import shapes from '../fixtures/shapes.json';
import { dragOf, totalCd } from '../flight';
import { designFacts } from '../flight-card/design-facts';
import { bundledMotor } from '../motors/library';
import { centerOfPressure, stabilityOf } from '../stability';
import { createFormat } from '../units';
import { diameterAt, geometryOf, isSameShape, widestDiameter } from '.';

const corners = (...points) => points.map(([x, y]) => ({ x, y }));
const withSets = ([first, ...moreFins]) => anAirframe({ ...first, moreFins });
const cdOf = (airframe) => totalCd(dragOf(airframe).partsAt(0.3, 1e6));
const CANARDS = { finCount: 4, finRoot: 35, finTip: 10, finSpan: 25, finSweep: 25, finPosition: 130 };

test.each<any>(shapes)('$name agrees with OpenRocket, and in a wake with a vortex lattice', (row) => {
  const { cpMm, textbookCpMm, breezeCpMm } = centerOfPressure(row.airframe);
  const offBy = (mm, expectedMm) => Math.abs(mm - expectedMm) / widestDiameter(row.airframe);
  expect(offBy(row.hasWake ? textbookCpMm : cpMm, row.openRocketCpMm)).toBeLessThan(0.05);
  if (row.hasWake) expect(offBy(cpMm, row.latticeCpMm)).toBeLessThan(0.3);
  else expect(offBy(breezeCpMm, row.openRocketCpAt5DegMm)).toBeLessThan(0.05);
});

test('canards make the check rocket unstable, and the breakdown says why it is worse than the plain sum', () => {
  const airframe = anAirframe({ finCount: 4, moreFins: [CANARDS] });
  const loaded = [
    { massG: 120, cgPositionMm: 390 },
    { massG: 44, cgPositionMm: 565 },
  ];
  // The canards' q is 1.2423, so e is 0.7708, over a quarter of the span squared: 19 %.
  const { textbookCpMm, corrections, parts } = centerOfPressure(airframe);
  expect(stabilityOf(airframe, loaded)!.calibers).toBeCloseTo(-0.82, 1);
  expect((textbookCpMm - 436.95) / 41.6).toBeCloseTo(-0.31, 2);
  expect(corrections).toEqual([expect.stringMatching(/^fin set 1 .* 19 % of its lift$/)]);
  expect(parts.map(({ name }) => name)).toEqual(['Nose', 'Fin set 1', 'Fin set 2']);
});

test('an ellipse has the area and the CP of the closed form', () => {
  const [fins] = geometryOf(anAirframe({ finOutline: 'ellipse' })).finSets;
  expect(fins.areaMm2 / ((Math.PI / 4) * 70 * 50)).toBeCloseTo(1, 2);
  expect(fins.quarterChordMm).toBeCloseTo(70 * (0.5 - 2 / (3 * Math.PI)), 1);
});

test('a trapezoid given as corners has the same CP and drag, and is the same shape', () => {
  fc.assert(
    // On a flare, corners leave out what is inside it.
    fc.property(
      airframes(1, 3000).filter(({ transition }) => !transition || transition.aftD <= transition.foreD),
      (airframe) => {
        const { finRoot, finTip, finSpan, finSweep } = airframe;
        const tip = finTip
          ? corners([finSweep, finSpan], [finSweep + finTip, finSpan])
          : corners([finSweep, finSpan]);
        const given = {
          ...airframe,
          finRoot: 1,
          finTip: 1,
          finSpan: 1,
          finSweep: 1,
          finOutline: [{ x: 0, y: 0 }, ...tip, { x: finRoot, y: 0 }],
        };
        expect(centerOfPressure(given).cpMm / centerOfPressure(airframe).cpMm).toBeCloseTo(1, 9);
        expect(cdOf(given) / cdOf(airframe)).toBeCloseTo(1, 9);
        expect(isSameShape(given, airframe)).toBe(true);
      },
    ),
    SEEDED,
  );
});

test('the order of fin sets and of transitions does not matter', () => {
  const flare = { foreD: 41.6, aftD: 56, length: 30, position: 110 };
  const reducer = { foreD: 56, aftD: 33.7, length: 60, position: 200, curved: true };
  const orders = fc
    .array(finSets, { minLength: 2, maxLength: 4 })
    .chain((sets) => fc.tuple(fc.constant(sets), fc.shuffledSubarray(sets, { minLength: sets.length })));
  fc.assert(
    fc.property(orders, ([sets, shuffled]: any) => {
      const one = { ...withSets(sets), transition: flare, moreTransitions: [reducer] };
      const other = { ...withSets(shuffled), transition: reducer, moreTransitions: [flare] };
      expect(centerOfPressure(other).cpMm).toBeCloseTo(centerOfPressure(one).cpMm, 8);
      expect([cdOf(other), isSameShape(one, other)]).toEqual([expect.closeTo(cdOf(one), 10), true]);
    }),
    SEEDED,
  );
});

test('a corner moved by a hair moves the CP by a hair', () => {
  const hair = fc.constantFrom(-1e-4, 0, 1e-4);
  fc.assert(
    fc.property(outlines(), fc.nat(), hair, hair, (finOutline, which, dx, dy) => {
      const at = 1 + (which % (finOutline.length - 1));
      const moved = finOutline.map(({ x, y }, each) => (each === at ? { x: x + dx, y: y + dy } : { x, y }));
      const cpOf = (outline) => centerOfPressure(anAirframe({ finOutline: outline })).cpMm;
      expect(Math.abs(cpOf(moved) - cpOf(finOutline))).toBeLessThan(0.005);
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test('sets side by side shade each other by their total count', () => {
  const set = { finCount: 3, finRoot: 70, finTip: 30, finSpan: 50, finSweep: 40, finPosition: 530 };
  expect(centerOfPressure(withSets([set, set])).cpMm).toBeCloseTo(
    centerOfPressure(anAirframe({ finCount: 6 })).cpMm,
    9,
  );
  expect(cdOf(withSets([set, set]))).toBeCloseTo(cdOf(anAirframe({ finCount: 6 })), 9);
});

test.each([
  [66, 40],
  [40, 66],
])(
  'a curved transition from %d to %d mm leaves the wider tube smoothly, and has slender-body theory’s CP',
  (foreD, aftD) => {
    const airframe = anAirframe({
      bodyDiameter: foreD,
      transition: { foreD, aftD, length: 100, position: 200, curved: true },
    });
    const diameters = Array.from({ length: 1000 }, (_, at) =>
      diameterAt(geometryOf(airframe).segments, 200.05 + at / 10),
    );
    const integral = diameters.reduce((sum, diameter) => sum + diameter ** 2 / 10, 0);
    expect(centerOfPressure(airframe).parts[1].cpMm).toBeCloseTo(
      200 + (100 * aftD ** 2 - integral) / (aftD ** 2 - foreD ** 2),
      3,
    );
    // A tenth of the way from the wide end, it has lost a hundredth of the step.
    expect(diameters[foreD > aftD ? 100 : 899]).toBeCloseTo(65.74, 1);
  },
);

test('each transition adds its own drag', () => {
  // A sheer step to half the diameter, and back at 45°: ¾ of the area has base drag once more, and ¾ is a cone.
  const { base, nose } = dragOf(
    anAirframe({
      transition: { foreD: 41.6, aftD: 20.8, length: 5, position: 200 },
      moreTransitions: [{ foreD: 20.8, aftD: 41.6, length: 10.4, position: 300 }],
    }),
  ).partsAt(0, 1e6);
  expect([base, nose]).toEqual([expect.closeTo(0.12 * 1.75), expect.closeTo(0.8 * 0.5 * 0.75)]);
});

test('a motor does not pass through a waist', () => {
  const waisted = aRocket({
    finPosition: 400,
    transition: { foreD: 41.6, aftD: 20, length: 10, position: 550 },
    moreTransitions: [{ foreD: 20, aftD: 41.6, length: 10, position: 570 }],
  });
  expect(aLoadout(waisted, [], bundledMotor(ESTES_D12)).placed!.misfit).toEqual({
    cause: 'too-wide',
    airframeMm: 20,
  });
});

test('the card lists every part, and its length includes fins that overhang', () => {
  const rocket = aRocket({
    noseType: 'vonKarman',
    finSweep: 75,
    moreFins: [
      { ...CANARDS, finOutline: 'ellipse' },
      { ...CANARDS, finPosition: 300, finOutline: corners([0, 0], [10, 20], [40, 0]) },
    ],
    transition: { foreD: 41.6, aftD: 30, length: 40, position: 400, curved: true },
  });
  expect(
    Object.fromEntries(designFacts(aLoadout(rocket, [], null), createFormat('metric', 'en-US'))),
  ).toMatchObject({
    Length: '635 mm',
    Nose: 'Von Kármán, 100 mm',
    Transition: 'Curved from 41.6, to 30, length 40, at 400 mm',
    'Fin set 1': '3 trapezoids: root 70, tip 30, span 50, sweep 75, at 530 mm',
    'Fin set 2': '4 ellipses: root 35, span 25, at 130 mm',
    'Fin set 3': '4 fins of 3 corners: root 40, span 20, at 300 mm',
  });
});
