import * as fc from 'fast-check';
import { airframes, between, SEEDED } from '../fixtures/arbitraries';
import { aRocket, ESTES_C6 } from '../fixtures/samples';
import { loadoutOf } from '../loadout';
import { bundledMotor, bundledMotors } from '../motors/library';
import { stabilityOf } from '../stability';
import { createFormat } from '../units';
import { adviseDelay } from './delay';
import { adviseNoseWeight } from './nose-weight';
import { tryMotor } from './ranking';
import { delayText, marginBasis, objectionsTo, railExitText, warningsOf } from './wording';

const C6 = bundledMotor(ESTES_C6)!;
const metric = createFormat('metric', 'en-US');
const loaded = (cgPositionMm, changes = {}, motor: any = C6) =>
  loadoutOf(aRocket(changes), [{ massG: 75.9, cgPositionMm }], motor);

describe('nose weight', () => {
  test('is none for a stable rocket, and impossible with tiny fins or a tiny nose', () => {
    expect(adviseNoseWeight(loaded(300), 0.1)).toBeNull();
    expect(adviseNoseWeight(loaded(400, { finSpan: 3 }), 0.1)).toEqual({ possible: false });
    // A 2 mm nose holds about 10 g of lead, and this needs over 20.
    expect(
      adviseNoseWeight(loaded(420, { noseType: 'conical', noseLength: 2, finPosition: 432 }), 0.1),
    ).toEqual({ possible: false });
  });

  test('always reaches 1.0 caliber from inside the nose, and one step less does not', () => {
    let advised = 0;
    const motors = fc.option(fc.constantFrom(...bundledMotors().slice(0, 200)));
    fc.assert(
      fc.property(
        airframes(20, 600),
        between(5, 2000),
        between(0.4, 1),
        motors,
        fc.constantFrom(0.1, 0.28349523125),
        (airframe, massG, cgShare, motor, stepG) => {
          const tail = airframe.noseLength + airframe.bodyLength;
          const body = { massG, cgPositionMm: cgShare * tail };
          const advice = adviseNoseWeight(loadoutOf(aRocket(airframe), [body], motor), stepG);
          if (!advice?.possible) return;
          advised++;
          const rest = motor
            ? [body, { massG: motor.totalMassG, cgPositionMm: tail - motor.lengthMm / 2 }]
            : [body];
          const { weight } = advice;
          expect(weight.cgPositionMm).toBeLessThan(airframe.noseLength);
          expect(stabilityOf(airframe, [...rest, weight])!.calibers).toBeGreaterThanOrEqual(1);
          expect(
            stabilityOf(airframe, [...rest, { ...weight, massG: weight.massG - stepG }])!.calibers,
          ).toBeLessThan(1);
        },
      ),
      { ...SEEDED, numRuns: 3000 },
    );
    expect(advised).toBeGreaterThan(100);
  });
});

test.each([
  ['0,3,5,7', 4.4, '5 s', false],
  ['0,3,5,7', 4, '3 s', false],
  ['0,3,5,7', 0.2, '3 s', true],
  ['3,5', 7, '5 s', false],
  ['3,5,P', 7.1, '5 s', true],
  ['P', 4, 'None: plugged', undefined],
  ['0,P', 0.1, 'None: booster', undefined],
  ['S,M,L', 9, 'See the maker’s table', undefined],
  ['', 4, 'Not listed', undefined],
])('sold with %s, a coast of %d s takes %s', (sold, coastS, text, tooFarOff) => {
  const motor = { ...C6, delays: sold.split(',').filter(Boolean) };
  const advice = adviseDelay(motor, { burnoutS: 2, timeToApogeeS: 2 + coastS } as any);
  expect([delayText(motor, advice, metric), advice.nearest?.tooFarOff]).toEqual([text, tooFarOff]);
});

test('a motor that will not do says why', () => {
  const objections = (loadout, id) => objectionsTo(tryMotor(loadout, bundledMotor(id)!), metric);
  expect(objections(loaded(330), ESTES_C6)).toEqual(['Too slow off the rail.']);
  expect(objections(loaded(430, { railLength: 2000 }), ESTES_C6)).toEqual(['Unstable when loaded.']);
  expect(objections(loaded(330), '5f4294d20002310000000152')).toEqual([
    'Too wide: a 54 mm motor in a 41.6 mm airframe.',
  ]);
});

test('a margin says what it includes', () => {
  expect([marginBasis(loaded(330)), marginBasis(loaded(330, {}, null))]).toEqual([
    'with C6',
    'without motor',
  ]);
});

test('a speed under the limit never reads as the limit', () => {
  const imperial = createFormat('imperial', 'en-US');
  expect([railExitText(14.99, metric), railExitText(15, metric), railExitText(14.999, imperial)]).toEqual([
    '14.9 m/s',
    '15 m/s',
    '49.1 ft/s',
  ]);
});

test('above Mach 0.8 there is a note', () => {
  const note = (id) => {
    const { loadout, flight } = tryMotor(loaded(330), bundledMotor(id)!);
    return warningsOf(loadout, flight, metric).transonic;
  };
  expect([note(ESTES_C6), note('5f4294d20002310000000292')]).toEqual([
    undefined,
    expect.stringContaining('Mach 0.8'),
  ]);
});
