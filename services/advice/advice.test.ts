import * as fc from 'fast-check';
import { geometryOf } from '../airframe';
import { airframes, between, SEEDED } from '../fixtures/arbitraries';
import { aLoadout, aComponent, aRocket, ESTES_C6, ESTES_D12 } from '../fixtures/samples';
import { simulateFlight } from '../flight';
import { flightInputOf } from '../flight-input';
import { bundledMotor, bundledMotors } from '../motors/library';
import { centerOfPressure, stabilityOf } from '../stability';
import { createFormat } from '../units';
import { ejectionOf, hasNoEjectionCharge } from './delay';
import { speaksAgainst, wordFindings } from './finding-table';
import { findingsOf } from './findings';
import { adviseNoseWeight } from './nose-weight';
import { mountSizes, rankForMount, tryMotor } from './ranking';
import { flightOf, verdictOf } from './verdict';
import { conditionsText, delayText, marginBasis, railExitText } from './wording';

const C6 = bundledMotor(ESTES_C6)!;
const metric = createFormat('metric', 'en-US');
const named = (designation) => bundledMotors().find((motor) => motor.designation === designation)!;

function loaded(cgPositionMm, changes = {}, motor: any = C6, massG = 75.9) {
  const rocket = aRocket(changes);
  return aLoadout(rocket, [aComponent(rocket, 'Airframe', massG, cgPositionMm)], motor);
}

const kindsOf = (loadout) => findingsOf(loadout, flightOf(loadout)).map(({ kind }) => kind);
const LONG_AND_THIN = {
  noseLength: 100,
  bodyDiameter: 25,
  bodyLength: 1900,
  finRoot: 70,
  finTip: 30,
  finSpan: 40,
  finSweep: 40,
  finPosition: 1930,
};
const atMargin = (calibers, airframe) =>
  loaded(centerOfPressure(aRocket(airframe)).cpMm - calibers * airframe.bodyDiameter, airframe, null, 200);

describe('nose weight', () => {
  test('is none for a stable rocket, and impossible with tiny fins or a tiny nose', () => {
    expect(adviseNoseWeight(loaded(300), 0.1)).toBeNull();
    expect(adviseNoseWeight(loaded(400, { finSpan: 3 }), 0.1)).toMatchObject({ possible: false });
    // A 2 mm nose holds about 10 g of lead, and this needs over 20.
    expect(
      adviseNoseWeight(loaded(420, { noseType: 'conical', noseLength: 2, finPosition: 432 }), 0.1),
    ).toMatchObject({ possible: false });
  });

  test('always reaches 1.25 calibers and clears the breeze from inside the nose, and one step less does not', () => {
    const advised = { calibers: 0, breeze: 0 };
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
          const advice = adviseNoseWeight(loaded(body.cgPositionMm, airframe, motor, massG), stepG);
          if (!advice?.possible) return;
          const { cpMm, breezeCpMm } = centerOfPressure(airframe);
          const goal = cpMm - breezeCpMm < geometryOf(airframe).widestMm ? 'calibers' : 'breeze';
          advised[goal]++;
          const rest = motor
            ? [body, { massG: motor.totalMassG, cgPositionMm: tail - motor.lengthMm / 2 }]
            : [body];
          const { weight } = advice;
          const weighted = stabilityOf(airframe, [...rest, weight])!;
          expect(weight.cgPositionMm).toBeLessThan(airframe.noseLength);
          expect(weighted.calibers).toBeGreaterThanOrEqual(1.25 - 1e-9);
          expect(weighted.cgMm).toBeLessThan(breezeCpMm);
          if (goal === 'calibers')
            expect(
              stabilityOf(airframe, [...rest, { ...weight, massG: weight.massG - stepG }])!.calibers,
            ).toBeLessThan(1.25);
        },
      ),
      { ...SEEDED, numRuns: 3000 },
    );
    expect(advised.calibers).toBeGreaterThan(100);
    expect(advised.breeze).toBeGreaterThan(0);
  });
});

test('a 2 m rocket of 25 mm tube at 1.2 calibers keeps its word, but not its green', () => {
  const loadout = atMargin(1.2, LONG_AND_THIN);
  expect(verdictOf(loadout, null, metric)).toMatchObject({
    label: '1.20 cal Stable',
    tone: undefined,
    alarm: 'Unstable in a breeze',
  });
  expect(adviseNoseWeight(loadout, 0.1)).toMatchObject({ possible: true });
  expect(verdictOf(loaded(330, { railLength: 2000 }, null), null, metric)).toMatchObject({
    tone: 'stable',
    alarm: null,
  });
});

test.each([
  ['0,3,5,7', 4.4, 200, '5 s delay, 0.6 s late', []],
  ['0,3,5,7', 4, 200, '3 s delay, 1.0 s early', []],
  ['0,3,5,7', 0.2, 200, '3 s delay, 2.8 s late', ['delay-off']],
  ['3,5', 7, 200, '5 s delay, 2.0 s early', []],
  ['3,5,P', 7.01, 200, '5 s delay, 2.1 s early', ['delay-off']],
  // Running 1 s long, the delay lets it fall for 2 s, or 19.6 m.
  ['3', 2, 29.5, '3 s delay, 1.0 s late', ['ejects-low']],
  ['3', 2, 29.7, '3 s delay, 1.0 s late', []],
  ['2,4', 3.1, 25, '2 s delay, 1.1 s early', []],
  ['P', 4, 200, 'No ejection charge', ['no-ejection']],
  ['0,P', 0.5, 200, '0 s delay, 0.5 s early', ['booster']],
  ['S,M,L', 9, 200, 'Delay not known', ['untimed-ejection']],
  ['', 4, 200, 'Delay not known', ['untimed-ejection']],
  ['3,5', null, 200, 'No delay suits it', ['falls-under-power']],
])('sold with %s, a coast of %p s to %d m gives: %s', (sold, coastS, apogeeM, text, kinds) => {
  const loadout = loaded(330, {}, { ...C6, delays: sold.split(',').filter(Boolean) });
  const flight: any = { outcome: 'flies', coastS, apogeeM, railExitMs: 20, maxVelMs: 70, machAtMaxVel: 0.2 };
  expect([
    delayText(ejectionOf(loadout, flight), metric),
    findingsOf(loadout, flight).map(({ kind }) => kind),
  ]).toEqual([text, kinds]);
});

test('the flier’s own delay is judged, and electronics waive that', () => {
  const railLength = 2000;
  expect(kindsOf(loaded(330, { railLength, delay: '7' }))).toEqual(['delay-off']);
  expect(kindsOf(loaded(330, { railLength, delay: '7', electronicEjection: true }))).toEqual(['electronic']);
  expect(kindsOf(loaded(330, { railLength, delay: '9' }))).toEqual([]);
});

test('a bundled motor’s name can say that there is no ejection charge', () => {
  const plugged = (designation) => hasNoEjectionCharge({ ...C6, designation, delays: [] });
  expect(['L1350-P', 'M2700W-PS', 'E6RC', 'E7-RCT', 'SCR-B6', 'G130-PVC'].map(plugged)).toEqual([
    true,
    true,
    true,
    true,
    false,
    false,
  ]);
});

test('an E11J at 1,349 g falls under power, with no burnout speed below 0 and no delay', () => {
  const motor = named('E11J');
  const loadout = loaded(330, { dragFrom: 'fixed' }, motor, 1349 - motor.totalMassG);
  expect(flightOf(loadout)).toMatchObject({ burnoutVelMs: 0, coastS: null });
  expect(kindsOf(loadout)).toContain('falls-under-power');
  expect(ejectionOf(loadout, flightOf(loadout)).sold).toEqual([]);
});

test('a motor that will not do says why', () => {
  const why = (loadout, motor) => {
    const { loadout: tried, flight } = tryMotor(loadout, motor);
    return wordFindings(findingsOf(tried, flight), metric).map(({ kind, brief, detail }) =>
      kind === 'misfit' ? detail.split(' Choose another motor')[0] : brief,
    );
  };
  const railLength = 2000;
  const D12 = bundledMotor(ESTES_D12)!;
  expect(why(loaded(330), C6)).toEqual(['Only in wind under 11 km/h']);
  expect(why(loaded(410, { railLength }), C6)).toEqual(['Unstable']);
  expect(why(loaded(330), named('K550W'))).toContain('Too wide: a 54 mm motor in a 41.6 mm airframe.');
  expect(why(loaded(330, { railLength, mountDiameterMm: 18 }), D12)).toEqual([
    'Too wide: a 24 mm motor in a 18 mm mount.',
  ]);
  expect(why(loaded(330, { railLength, mountLengthMm: 69.85, largestClass: 'C' }), D12)).toEqual([
    'Larger than class C',
  ]);
  expect(why(loaded(330, { railLength, mountLengthMm: 60 }), D12)).toEqual([
    'Too long: 70 mm, and the mount takes 60 mm.',
  ]);
  expect(why(loaded(330, { railLength, mountDiameterMm: 24 }), C6)).toEqual(['Needs an adapter']);
  expect(why(loaded(330), bundledMotor('5f4294d20002310000000292'))).toContain('Over Mach 0.8');
});

test('nothing is ranked before the mount is known, and then the lowest flight comes first', () => {
  expect(rankForMount(loaded(330), bundledMotors())).toMatchObject({
    recommended: [],
    others: [],
  });
  expect(mountSizes(loaded(330), bundledMotors())).toEqual([6, 13, 18, 20, 24, 29, 32, 38]);
  const apogees = (order?) =>
    rankForMount(loaded(300, { mountDiameterMm: 24 }), bundledMotors(), order).recommended.map(
      ({ flight }: any) => flight.apogeeM,
    );
  expect(apogees().length).toBeGreaterThan(5);
  expect(apogees()).toEqual(apogees().sort((a, b) => a - b));
  // Ruling motors out on the pad drops none that a flight would have passed.
  const tried = bundledMotors().map((motor) => tryMotor(loaded(300, { mountDiameterMm: 24 }), motor));
  expect(apogees()).toHaveLength(tried.filter((trial) => trial.isRecommended).length);
  expect(apogees('highest')).toEqual(apogees().reverse());
});

test('no recommended motor has a finding against it once chosen, or breaks a rule', () => {
  let [recommended, slow] = [0, 0];
  const rockets = fc.record({
    mountDiameterMm: fc.constantFrom(13, 18, 24, 29, 38, 54, 75),
    wider: between(1.1, 2.6),
    slender: between(8, 40),
    spanShare: between(0.7, 2),
    heft: between(0.01, 0.15),
    cgShare: between(0.35, 0.7),
    railLength: between(600, 2400),
    guideHeightMm: fc.option(fc.nat(150)),
    electronicEjection: fc.boolean(),
    level: fc.constantFrom(0, 1, 2, 3),
    dragFrom: fc.constantFrom('shape', 'fixed'),
    largestClass: fc.constantFrom(null, 'D', 'I'),
    site: fc.record({ elevationM: fc.nat(3000), temperatureC: fc.option(fc.integer({ min: -20, max: 45 })) }),
  });
  fc.assert(
    fc.property(rockets, ({ wider, slender, spanShare, heft, cgShare, site, level, ...inputs }) => {
      const d = inputs.mountDiameterMm * wider;
      const lengthMm = (3 + slender) * d;
      const rocket = aRocket({
        ...inputs,
        bodyDiameter: d,
        noseLength: 3 * d,
        bodyLength: slender * d,
        finRoot: 2 * d,
        finTip: d,
        finSweep: d,
        finSpan: spanShare * d,
        finPosition: lengthMm - 2 * d,
      });
      const components = [
        aComponent(rocket, 'Airframe', (heft * d ** 2 * lengthMm) / 400, cgShare * lengthMm),
      ];
      for (const { motor, delay } of rankForMount(
        aLoadout(rocket, components, null, { site, level }),
        bundledMotors(),
      ).recommended) {
        recommended++;
        // From what would be stored, not from the trial.
        const chosen = aLoadout({ ...rocket, selectedMotorId: motor.id, delay }, components, motor, {
          site,
          level,
        });
        const flight: any = simulateFlight(flightInputOf(chosen)!);
        const { tone, alarm, findings } = verdictOf(chosen, flight, metric);
        const isLight = chosen.liftoffMassG! <= 454 && !findings.some(({ kind }) => kind === 'high-power');
        const winds =
          flight.railExitMs < 15 ? [`Only in wind under ${Math.floor(flight.railExitMs * 0.9)} km/h`] : [];
        const warnings = findings.filter((each) => each.level !== 'note').map(({ brief }) => brief);
        expect([tone, alarm, warnings]).toEqual(['stable', null, winds]);
        slow += winds.length;
        const guideMm = rocket.guideHeightMm ?? Math.min(lengthMm, rocket.railLength) / 4;
        expect(flightInputOf(chosen)!.railLengthM).toBeCloseTo((rocket.railLength - guideMm) / 1000);
        const lateS = motor.curve.at(-1)!.t + Number(delay ?? NaN) - flight.timeToApogeeS;
        const broken = Object.entries({
          breeze: chosen.stability!.cgMm < centerOfPressure(rocket).breezeCpMm,
          rail: flight.railExitMs >= (isLight ? 10 : 15),
          speed: !isLight || flight.maxVelMs <= 170,
          height: flight.apogeeM - (rocket.electronicEjection ? 0 : 4.9 * Math.max(0, lateS + 1) ** 2) >= 10,
          thrust: motor.avgThrustN >= (3 * 9.80665 * chosen.liftoffMassG!) / 1000,
          mach: flight.maxVelMs < 0.8 * 358,
          sold:
            motor.availability === 'regular' &&
            !motor.isHybrid &&
            motor.impulseClass <= (rocket.largestClass ?? 'O'),
          level:
            level >= 3 ||
            (level === 2 && motor.impulseClass <= 'L') ||
            (level === 1 && motor.impulseClass <= 'I') ||
            (motor.impulseClass <= 'G' &&
              motor.avgThrustN < 80.5 &&
              motor.propMassG <= 125 &&
              !motor.isSparky &&
              chosen.liftoffMassG! <= 1500),
          booster: delay !== '0',
          delay: rocket.electronicEjection
            ? (delay === 'P') === (motor.delays.includes('P') && !hasNoEjectionCharge(motor)) &&
              (!(lateS < -2) ||
                motor.isReload ||
                motor.impulseClass > 'G' ||
                motor.avgThrustN > 80 ||
                motor.isSparky)
            : Math.abs(lateS) <= 2,
        }).filter(([, holds]) => !holds);
        expect(broken).toEqual([]);
      }
    }),
    { ...SEEDED, numRuns: 200 },
  );
  expect(recommended).toBeGreaterThan(300);
  expect(slow).toBeGreaterThan(10);
});

test('a margin says what it includes, and a flight its conditions', () => {
  expect([marginBasis(loaded(330)), marginBasis(loaded(330, {}, null))]).toEqual([
    'with C6',
    'without motor',
  ]);
  const hot = { ...loaded(330, { dragFrom: 'fixed' }), site: { elevationM: 1500, temperatureC: 35 } };
  expect(conditionsText(hot, createFormat('imperial', 'en-US'))).toBe(
    '3.3 ft rail · field at 4,921 ft, 95 °F · fixed Cd 0.75',
  );
});

test('over 170 m/s is a caution for a light rocket only, and gives way to the warning of Mach 0.8', () => {
  const kindsAt = (massG, maxVelMs) => {
    const flight: any = {
      outcome: 'flies',
      coastS: 7,
      apogeeM: 500,
      railExitMs: 20,
      maxVelMs,
      machAtMaxVel: maxVelMs / 340,
    };
    return findingsOf(loaded(330, {}, named('F44W'), massG), flight)
      .filter(speaksAgainst)
      .map(({ kind }) => kind);
  };
  expect([kindsAt(200, 170), kindsAt(200, 171), kindsAt(500, 171), kindsAt(200, 280)]).toEqual([
    [],
    ['too-fast'],
    [],
    ['transonic'],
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
