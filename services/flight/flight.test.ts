import * as fc from 'fast-check';
import { between, SEEDED } from '../fixtures/arbitraries';
import references from '../fixtures/flights.json';
import { aLoadout, aComponent, aRocket, ESTES_C6 } from '../fixtures/samples';
import { flightInputOf } from '../flight-input';
import { bundledMotor, bundledMotors } from '../motors/library';
import { publishedCurveOf } from '../motors/published';
import { integrateFlight, simulateFlight } from '.';
import { airAt } from './atmosphere';

const G = 9.80665;
const curveOf = (...points) => points.map(([t, n]) => ({ t, n }));
const steady = (n, seconds) => curveOf([0, n], [seconds, n], [seconds + 1e-9, 0]);
const inVacuum = (changes): any =>
  simulateFlight({ propMassG: 0, liftoffMassG: 1000, diameterMm: 40, cd: 0, railLengthM: 1, ...changes });
const errorOf = (actual, expected) => Math.abs(actual / expected - 1);

test.each(references)('$name agrees with RocketPy', ({ motorId, expected, ...input }) => {
  const flight: any = simulateFlight({ ...input, curve: publishedCurveOf(bundledMotor(motorId)!) });
  expect(errorOf(flight.apogeeM, expected.apogeeM)).toBeLessThan(0.035);
  expect(errorOf(flight.maxVelMs, expected.maxVelMs)).toBeLessThan(0.035);
  expect(errorOf(flight.timeToApogeeS, expected.timeToApogeeS)).toBeLessThan(0.02);
  expect(errorOf(flight.railExitMs, expected.railExitMs)).toBeLessThan(0.02);
});

test('steady thrust in a vacuum follows the closed form, rail exit included', () => {
  const push = 100 - G;
  const flight = inVacuum({ curve: steady(100, 2) });
  expect(flight.railExitMs).toBeCloseTo(Math.sqrt(2 * push), 6);
  expect(flight.burnoutVelMs).toBeCloseTo(2 * push, 4);
  expect(flight.burnoutAltitudeM).toBeCloseTo(2 * push, 4);
  expect(flight.apogeeM).toBeCloseTo(2 * push + (2 * push) ** 2 / (2 * G), 3);
  expect(flight.timeToApogeeS).toBeCloseTo(2 + (2 * push) / G, 4);
});

test('mass falls linearly, as in the rocket equation', () => {
  const { burnoutVelMs } = inVacuum({ curve: steady(100, 2), propMassG: 400 });
  expect(errorOf(burnoutVelMs, (200 / 0.4) * Math.log(1 / 0.6) - 2 * G)).toBeLessThan(0.002);
});

test('a burn shorter than a step delivers its whole impulse', () => {
  expect(inVacuum({ curve: curveOf([0, 0], [0.002, 20_000], [0.004, 0]) }).maxVelMs).toBeCloseTo(
    40 - G * 0.01,
    6,
  );
});

test('the rocket waits on the pad until thrust exceeds weight', () => {
  const late = inVacuum({ curve: curveOf([0, 0], [1, 5], [1 + 1e-9, 100], [3, 100], [3 + 1e-9, 0]) });
  expect(late.series[100]).toEqual({ t: 1, altitudeM: 0, velMs: 0 });
  expect(late.apogeeM).toBeCloseTo(inVacuum({ curve: steady(100, 2) }).apogeeM, 2);
});

test('a rocket that drops back after an igniter spike can still go', () => {
  const curve = curveOf([0, 0], [0.05, 30], [0.1, 0], [1, 0], [1.1, 100], [2, 0]);
  const flight = inVacuum({ curve });
  expect(flight.outcome).toBe('flies');
  expect(Math.min(...flight.series.map(({ altitudeM }) => altitudeM))).toBe(0);
});

test.each([
  ['no-liftoff', steady(9.8, 3)],
  ['stalls-on-rail', steady(10.5, 1)],
  ['timed-out', steady(1000, 10)],
])('%s', (outcome, curve) => {
  expect(inVacuum({ curve })).toEqual({ outcome });
});

test('density follows the specification’s formula below 11 km, and ends at 0', () => {
  const { densityAt } = airAt();
  for (const h of [0, 13, 1234.5, 10_997])
    expect(densityAt(h)).toBeCloseTo(1.225 * (1 - 2.2558e-5 * h) ** 4.256, 5);
  expect([densityAt(60_000), densityAt(1e12)]).toEqual([0, 0]);
  expect(inVacuum({ curve: steady(300, 10), cd: 0.3, diameterMm: 5 }).apogeeM).toBeGreaterThan(60_000);
});

test('huge drag never turns the rocket round under thrust', () => {
  const { series } = inVacuum({ curve: steady(10, 2), liftoffMassG: 10, diameterMm: 5000, cd: 2 });
  expect(series.slice(1, 200).every(({ velMs }) => velMs > 0)).toBe(true);
});

test('frontal area uses the widest diameter, and the motor sits flush by default', () => {
  const rocket = aRocket({ transition: { foreD: 41.6, aftD: 60, length: 40, position: 300 } });
  const loadout = aLoadout(rocket, [aComponent(rocket, 'Airframe', 75.9, 300)], bundledMotor(ESTES_C6)!);
  // The guide is a quarter of the way up the 600 mm rocket, so 850 mm of the rail guide it.
  expect(flightInputOf(loadout)).toMatchObject({ diameterMm: 60, liftoffMassG: 100, railLengthM: 0.85 });
  expect(loadout.placed?.cgPositionMm).toBe(565);
});

/** The same physics in steps twenty times finer, written apart from the app's integrator. */
function finely({ curve, propMassG, liftoffMassG, diameterMm, cd, railLengthM }) {
  const dt = 0.0005;
  const burnS = curve.at(-1).t;
  const result = { apogeeM: 0, maxVelMs: 0, timeToApogeeS: 0, railExitMs: 0 };
  for (let t = dt / 2, h = 0, v = 0, next = 1; t < burnS || v > 0; t += dt) {
    while (curve[next]?.t < t) next++;
    const [a, b] = [curve[next - 1], curve[next]];
    const thrust = b ? a.n + ((b.n - a.n) * (t - a.t)) / (b.t - a.t) : 0;
    const kg = (liftoffMassG - propMassG * (t < burnS ? t / burnS : 1)) / 1000;
    const drag =
      0.5 * 1.225 * (1 - 2.2558e-5 * h) ** 4.256 * cd * Math.PI * (diameterMm / 2000) ** 2 * v * Math.abs(v);
    v += ((thrust - drag) / kg - G) * dt;
    if (h <= 0 && v < 0) v = 0;
    h += v * dt;
    if (h >= railLengthM) result.railExitMs ||= v;
    if (v > result.maxVelMs) result.maxVelMs = v;
    if (h > result.apogeeM) [result.apogeeM, result.timeToApogeeS] = [h, t];
  }
  return result;
}

test('on other motors and rockets, the step size costs under 1 %', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...bundledMotors()),
      between(6, 15),
      between(1.3, 2.5),
      (motor, thrustToWeight, widthRatio) => {
        const liftoffMassG = Math.max(2 * motor.totalMassG, (1000 * motor.avgThrustN) / G / thrustToWeight);
        const input = {
          ...motor,
          liftoffMassG,
          diameterMm: motor.diameterMm * widthRatio,
          cd: 0.65,
          railLengthM: 1.5,
        };
        const flight = integrateFlight(input);
        for (const [name, expected] of Object.entries(finely(input)))
          expect(errorOf(flight[name], expected)).toBeLessThan(0.01);
      },
    ),
    { ...SEEDED, numRuns: 40 },
  );
});

test('no valid input gives NaN or runs on, and the series changes no figure', () => {
  const inputs = fc.record({
    points: fc.array(fc.tuple(between(0.0001, 100), fc.oneof(fc.constant(0), between(0.001, 100_000))), {
      minLength: 2,
      maxLength: 5,
    }),
    liftoffMassG: between(0.002, 200_000),
    propShare: between(0.001, 0.999),
    diameterMm: between(0.001, 10_000),
    cd: between(0.001, 5),
    railLengthM: between(1e-6, 10),
  });
  fc.assert(
    fc.property(inputs, ({ points, propShare, ...rest }) => {
      let t = 0;
      const curve = [...points, [0.1, 0]].map(([gap, n]) => ({ t: (t += gap), n }));
      const input = { ...rest, curve, propMassG: rest.liftoffMassG * propShare };
      const { outcome, series = [], ...figures }: any = simulateFlight(input);
      expect(
        Object.values({ ...figures, coastS: figures.coastS ?? 0 }).every(
          (figure: any) => figure >= 0 && figure < Infinity,
        ),
      ).toBe(true);
      expect(
        series.every(
          (sample) => sample.t <= 600.001 && sample.altitudeM >= 0 && Number.isFinite(sample.velMs),
        ),
      ).toBe(true);
      expect(integrateFlight(input)).toEqual({ outcome, ...figures });
    }),
    { ...SEEDED, numRuns: 150 },
  );
});
