import * as fc from 'fast-check';
import { airframes, between, SEEDED } from '../fixtures/arbitraries';
import { anAirframe, ESTES_C6 } from '../fixtures/samples';
import references from '../fixtures/small-flights.json';
import { bundledMotor } from '../motors/library';
import { publishedCurveOf } from '../motors/published';
import { apogeeOf, dragOf, meanDrag, SEA_LEVEL, simulateFlight, totalCd } from '.';
import { airAt } from './atmosphere';
import { cdTableOf, dragPartsAt } from './drag-table';

const { curve, propMassG } = bundledMotor(ESTES_C6)!;
const onC6 = (cd) => ({ curve, propMassG, liftoffMassG: 100, diameterMm: 41.6, railLengthM: 1, cd });
const partsOf = (changes, mach, reynolds = 1e6) => dragOf(anAirframe(changes)).partsAt(mach, reynolds);

test.each(references)(
  '$name is within 8 % of OpenRocket',
  ({ airframe, finThicknessMm, motorId, openRocketApogeeM, ...input }) => {
    const apogeeM = apogeeOf({
      ...input,
      curve: publishedCurveOf(bundledMotor(motorId)!),
      cd: dragOf({ ...airframe, finThicknessMm }),
    });
    expect(Math.abs(apogeeM / openRocketApogeeM - 1)).toBeLessThan(0.08);
  },
);

test('each term of a cone-nosed check rocket at Mach 0.2, by hand', () => {
  // Frontal area 1,359.2 mm². Wetted: (6,674 + 65,345) × 1.0347 + 15,000 × 1.096 = 90,956 mm². Cf = 0.004373 × 0.996.
  // Edges: 360 mm² × (0.6098 × 0.8585 + 0.1252). Nose: 0.8 × 0.04147. Guide: (4.5 / 41.6)².
  expect(partsOf({ noseType: 'conical' }, 0.2)).toEqual({
    friction: expect.closeTo(0.2914, 3),
    base: expect.closeTo(0.1252, 4),
    finEdges: expect.closeTo(0.1718, 3),
    nose: expect.closeTo(0.0332, 4),
    guide: expect.closeTo(0.0117, 4),
  });
});

test('a gentle boat tail sheds base drag, a sheer step keeps it, and a flare adds a cone’s', () => {
  const withStep = (foreD, aftD, length) =>
    partsOf({ transition: { foreD, aftD, length, position: 300 } }, 0);
  expect([70, 41.6, 5].map((length) => withStep(41.6, 20.8, length).base)).toEqual(
    [0.03, 0.075, 0.12].map((cd) => expect.closeTo(cd, 6)),
  );
  // 45° on three quarters of the area.
  expect(withStep(20.8, 41.6, 10.4).nose).toBeCloseTo(0.8 * 0.5 * 0.75, 6);
});

test('a curved nose has drag from Mach 0.8, level between 1.1 and 1.3', () => {
  // 2.1 × 0.04147 + 0.5 × 0.20364 / 0.83066
  expect([0.8, 0.95, 1.1, 1.3].map((mach) => partsOf({}, mach).nose)).toEqual(
    [0, 0.1048, 0.2097, 0.2097].map((cd) => expect.closeTo(cd, 3)),
  );
});

test('a curved nose gains drag from a hemisphere to a flat face, so a flat one flies lower', () => {
  expect([20.8, 10.4, 0.001].map((noseLength) => partsOf({ noseLength }, 0.2).nose)).toEqual(
    [0, 0.2, 0.8].map((cd) => expect.closeTo(cd, 3)),
  );
  const apogeeWith = (noseLength) => apogeeOf(onC6(dragOf(anAirframe({ noseLength, finPosition: null }))));
  expect(apogeeWith(1)).toBeLessThan(0.9 * apogeeWith(100));
});

test('thinner and rounder fins fly higher, and a finish counts once the flow is fast', () => {
  const [plain, rounded, thick] = [{}, { finEdge: 'rounded' }, { finThicknessMm: 6 }].map((changes) =>
    apogeeOf(onC6(dragOf(anAirframe(changes)))),
  );
  expect([rounded > plain, thick < plain]).toEqual([true, true]);
  const [bare, painted, polished] = ['bare', 'painted', 'polished'].map(
    (finish) => partsOf({ finish }, 0.6, 1e7).friction,
  );
  expect([bare / painted, painted / polished]).toEqual([expect.closeTo(3 ** 0.2), expect.closeTo(4 ** 0.2)]);
});

test('the table is within 1 % of the terms, for any shape, speed and altitude', () => {
  const air = airAt({ elevationM: 1500, temperatureC: 35 });
  fc.assert(
    fc.property(airframes(5, 3000), between(20, 250), between(1, 9000), (airframe, speedMs, altitudeM) => {
      const drag = dragOf(airframe);
      expect(
        Math.abs(
          cdTableOf(drag, air)(speedMs, altitudeM) / totalCd(dragPartsAt(drag, air, speedMs, altitudeM)) - 1,
        ),
      ).toBeLessThan(0.01);
    }),
    SEEDED,
  );
});

test('no valid shape gives a Cd that is not a positive number', () => {
  fc.assert(
    fc.property(airframes(), between(0.001, 1e5), between(1, 1e6), (airframe, speedMs, altitudeM) => {
      const cd = cdTableOf(dragOf(airframe), airAt())(speedMs, altitudeM);
      return cd > 0 && cd < Infinity;
    }),
    SEEDED,
  );
});

test('the mean Cd, held fixed, gives the same apogee', () => {
  const drag = dragOf(anAirframe());
  const { series, apogeeM }: any = simulateFlight(onC6(drag));
  expect(Math.abs(apogeeOf(onC6(totalCd(meanDrag(drag, series, SEA_LEVEL)))) / apogeeM - 1)).toBeLessThan(
    0.005,
  );
});

test('the air is the 1976 standard atmosphere’s, and thinner on a hot day', () => {
  const standard = airAt();
  for (const [altitudeM, density] of [
    [0, 1.225],
    [1000, 1.1116],
    [11_000, 0.36392],
    [20_000, 0.088035],
  ])
    expect(standard.densityAt(altitudeM) / density).toBeCloseTo(1, 3);
  expect(standard.viscosityAt(0) / 1.4607e-5).toBeCloseTo(1, 3);
  // 84,556 Pa / (287.05 × 308.15 K), and √(1.4 × 287.05 × 308.15).
  const hot = airAt({ elevationM: 1500, temperatureC: 35 });
  expect([hot.densityAt(0), hot.soundMsAt(0)]).toEqual([expect.closeTo(0.9559, 3), expect.closeTo(351.9, 1)]);
  expect(airAt({ elevationM: 1500, temperatureC: null }).densityAt(500)).toBeCloseTo(1.0065, 3);
});
