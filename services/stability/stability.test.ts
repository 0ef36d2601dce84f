import * as fc from 'fast-check';
import { airframes, masses, SEEDED } from '../fixtures/arbitraries';
import breezes from '../fixtures/breeze.json';
import references from '../fixtures/center-of-pressure.json';
import { anAirframe } from '../fixtures/samples';
import { diameterAt, segmentsOf, widestDiameter } from '../airframe';
import { centerOfPressure, roundMargin, stabilityOf } from '.';

const partOf = (airframe, name) => centerOfPressure(airframe).parts.find((part) => part.name === name)!;
const withTransition = (foreD, aftD, position = 250) =>
  anAirframe({ transition: { foreD, aftD, length: 60, position } });
const at = (cgPositionMm) => [{ massG: 100, cgPositionMm }];

test.each(references)(
  '$name: within 0.02 caliber of OpenRocket',
  ({ airframe, openRocketCpMm, textbookCpMm }) => {
    const result = centerOfPressure(airframe);
    expect(Math.abs(result.cpMm - openRocketCpMm) / airframe.bodyDiameter).toBeLessThan(0.02);
    expect(result.textbookCpMm).toBeCloseTo(textbookCpMm, 2);
    expect(result.corrections.length > 0).toBe(Math.abs(result.cpMm - textbookCpMm) > 0.001);
  },
);

test.each(breezes)(
  '$name: within 0.03 caliber of OpenRocket in a breeze',
  ({ airframe, openRocketCpAt5DegMm }) => {
    expect(
      Math.abs(centerOfPressure(airframe).breezeCpMm - openRocketCpAt5DegMm) / airframe.bodyDiameter,
    ).toBeLessThan(0.03);
  },
);

test('the breeze CP of any design agrees with a side view summed in thin strips', () => {
  fc.assert(
    fc.property(airframes(20, 800), (airframe) => {
      const segments = segmentsOf(airframe);
      const stripMm = (airframe.noseLength + airframe.bodyLength) / 2000;
      const perMm2 = (1.1 * 0.087045) / ((Math.PI / 4) * airframe.bodyDiameter ** 2);
      const strips = Array.from({ length: 2000 }, (_, at) => (at + 0.5) * stripMm).map((cpMm) => ({
        cpMm,
        cnAlpha: perMm2 * stripMm * diameterAt(segments, cpMm),
      }));
      const { parts, breezeCpMm } = centerOfPressure(airframe);
      const sum = (of) => [...parts, ...strips].reduce((total, each) => total + of(each), 0);
      const expectedMm = sum((each) => each.cnAlpha * each.cpMm) / sum((each) => each.cnAlpha);
      expect(Math.abs(breezeCpMm - expectedMm) / widestDiameter(airframe)).toBeLessThan(0.03);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test('the specification’s check rocket', () => {
  expect(centerOfPressure(anAirframe()).cpMm).toBeCloseTo(467.75, 2);
});

test.each([
  ['conical', 66.6],
  ['ogive', 46.6],
  ['parabolic', 50],
  ['elliptical', 33.3],
  ['vonKarman', 50],
])('a %s nose has its CP at %d mm, and is drawn to match', (noseType, cpMm) => {
  const airframe = anAirframe({ noseType });
  expect(partOf(airframe, 'Nose')).toEqual({ name: 'Nose', cnAlpha: 2, cpMm: expect.closeTo(cpMm) });
  // Slender-body theory: the CP is the length less volume over base area.
  const slices = Array.from(
    { length: 100 },
    (_, mm) => (diameterAt(segmentsOf(airframe), mm + 0.5) / 41.6) ** 2,
  );
  expect(Math.abs(100 - slices.reduce((sum, slice) => sum + slice) - cpMm)).toBeLessThan(1);
});

test.each([
  [4, 1],
  [5, 0.948],
  [6, 0.913],
  [7, 0.854],
  [8, 0.81],
])('each of %i fins gives %d of its lift', (finCount, share) => {
  const perFin = (count) => partOf(anAirframe({ finCount: count }), 'Fins').cnAlpha / count;
  expect(perFin(finCount) / perFin(3)).toBeCloseTo(share, 10);
});

test('fins use the radius at the middle of their root', () => {
  const plain = partOf(anAirframe(), 'Fins').cnAlpha / (1 + 20.8 / 70.8);
  expect(partOf(withTransition(41.6, 20), 'Fins').cnAlpha).toBeCloseTo(plain * (1 + 10 / 60));
  // The root's middle, at 565 mm, is halfway down this transition.
  expect(partOf(withTransition(41.6, 20, 535), 'Fins').cnAlpha).toBeCloseTo(plain * (1 + 15.4 / 65.4));
});

test('the nose’s base is the fore diameter', () => {
  expect(partOf(withTransition(20.8, 41.6), 'Nose').cnAlpha).toBeCloseTo(0.5);
});

test('a rocket has one CP and margin, whichever tube is called the body', () => {
  const described = (bodyDiameter) => stabilityOf({ ...withTransition(60, 41.6), bodyDiameter }, at(300))!;
  expect(described(41.6).cpMm).toBeCloseTo(described(60).cpMm, 9);
  expect(described(41.6).calibers).toBeCloseTo((described(60).cpMm - 300) / 60, 9);
});

test('equal transition diameters add nothing', () => {
  expect(partOf(withTransition(41.6, 41.6), 'Transition')).toMatchObject({ cnAlpha: 0, cpMm: 280 });
});

test.each([
  [0.499, 'unstable', false],
  [0.5, 'marginal', false],
  [0.999, 'marginal', false],
  [1, 'stable', false],
  [2.5, 'stable', false],
  [2.501, 'stable', true],
])('%d calibers is %s', (calibers, state, overstable) => {
  const { cpMm } = centerOfPressure(anAirframe());
  expect(stabilityOf(anAirframe(), at(cpMm - calibers * 41.6))).toMatchObject({ state, overstable });
});

test('the CG is the mass-weighted mean, and there is none without mass', () => {
  expect(
    stabilityOf(anAirframe(), [
      { massG: 30, cgPositionMm: 0 },
      { massG: 10, cgPositionMm: 640 },
    ])?.cgMm,
  ).toBe(160);
  expect(stabilityOf(anAirframe(), [])).toBeNull();
});

test.each([
  [0.996, 0.99],
  [0.4999, 0.49],
  [1.004, 1],
  [1.236, 1.24],
  [2.503, 2.51],
  [2.497, 2.5],
  [-0.594, -0.59],
])('%d shows as %d', (calibers, shown) => {
  expect(roundMargin(calibers)).toBe(shown);
});

test('no valid rocket gives NaN, and scaling one leaves its margin', () => {
  fc.assert(
    fc.property(airframes(), masses, (airframe, all) => {
      const { cpMm, cgMm, calibers } = stabilityOf(airframe, all)!;
      expect([cpMm, cgMm, calibers].every(Number.isFinite)).toBe(true);
      const doubled = (record) =>
        JSON.parse(JSON.stringify(record), (key, value) =>
          typeof value === 'number' && key !== 'finCount' ? 2 * value : value,
        );
      expect(stabilityOf(doubled(airframe), doubled(all))!.calibers).toBe(calibers);
    }),
    SEEDED,
  );
});
