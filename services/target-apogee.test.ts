import * as fc from 'fast-check';
import { SEEDED } from './fixtures/arbitraries';
import { aComponent, aLoadout, aRocket, ESTES_C6 } from './fixtures/samples';
import { apogeeOf } from './flight';
import { bundledMotor, bundledMotors } from './motors/library';
import { massForApogee, targetAnswerOf } from './target-apogee';
import { createFormat } from './units';

const C6 = bundledMotor(ESTES_C6)!;

function answerFor(targetApogeeM, units: 'metric' | 'imperial' = 'metric') {
  const rocket = aRocket({ dragFrom: 'fixed', targetApogeeM, railLength: 1500 });
  return targetAnswerOf(
    aLoadout(rocket, [aComponent(rocket, 'Airframe', 75.9, 330)], C6),
    createFormat(units, 'en-US'),
  );
}

test('the answer gives ballast, mass to take off, or why there is none', () => {
  // RocketPy flies this rocket, at 100 g and Cd 0.75, to 150.16 m.
  expect(answerFor(150.16)!.title).toMatch(/^(99|10[01])(\.\d)? g at liftoff reaches 150 m$/);
  expect(answerFor(135)).toMatchObject({
    text: expect.stringMatching(/^Add 1\d(\.\d)? g of ballast to the computed 100 g\./),
  });
  expect(answerFor(135, 'imperial')!.text).toMatch(/^Add 0\.\d+ oz of ballast/);
  expect(answerFor(165)!.text).toMatch(/^Take [\d.]+ g off the computed 100 g\./);
  expect(answerFor(400)).toMatchObject({ title: 'No mass reaches 400 m', isWarning: true });
  expect(answerFor(400)!.text).toMatch(/^This motor reaches \d+ m at most\.$/);
  expect(answerFor(0.5)!.text).toBe('A rocket that heavy would not clear the rail.');
  expect(answerFor(null)).toBeNull();
});

test('ballast that would make the flight unsound says so', () => {
  expect(answerFor(25)).toMatchObject({
    isWarning: true,
    text: expect.stringMatching(/At that mass: .*thrust/i),
  });
});

test('it finds a mass wherever a sweep of masses does, also for a rocket so light that ballast takes it higher', () => {
  const motors = bundledMotors().filter(({ totalImpulseNs }) => totalImpulseNs < 700);
  let raisedByBallast = 0;
  fc.assert(
    fc.property(
      fc.constantFrom(...motors),
      fc.integer({ min: 11, max: 60 }),
      fc.integer({ min: 30, max: 110 }),
      (motor, tenths, percent) => {
        const { curve, propMassG, totalMassG } = motor;
        const input = {
          curve,
          propMassG,
          liftoffMassG: (totalMassG * tenths) / 10,
          diameterMm: 2 * motor.diameterMm,
          cd: 0.6,
          railLengthM: 1,
        };
        const apogeeAt = (liftoffMassG) => apogeeOf({ ...input, liftoffMassG });
        const highestM = Math.max(
          ...Array.from({ length: 40 }, (_, at) => apogeeAt(totalMassG * 1.08 ** at)),
        );
        const targetM = (highestM * percent) / 100;
        fc.pre(highestM > 20 && percent !== 100);
        const { massG } = massForApogee(input, totalMassG, targetM);
        if (percent > 100) return expect(massG).toBeNull();
        expect(apogeeAt(massG) / targetM).toBeCloseTo(1, 3);
        if (massG! > input.liftoffMassG && apogeeAt(input.liftoffMassG) < targetM) raisedByBallast++;
      },
    ),
    { ...SEEDED, numRuns: 150 },
  );
  expect(raisedByBallast).toBeGreaterThan(0);
});
