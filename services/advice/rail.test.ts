import * as fc from 'fast-check';
import {
  build,
  C6,
  finding,
  findingsIn,
  imperial,
  kit,
  levelOne,
  metric,
  named,
} from '../fixtures/advice-samples';
import { between, SEEDED } from '../fixtures/arbitraries';
import { flightInputOf } from '../flight-input';
import { withChanges } from '../loadout';
import { checkField } from '../validation/fields';
import { guideHeightSchema } from '../validation/flight-inputs';
import { speaksAgainst } from './finding-table';
import { findingsOf } from './findings';
import { railChoicesMm, usualRailsMm } from './rail';
import { flightOf } from './verdict';
import { conditionsText } from './wording';

const exitMs = (loadout) => (flightOf(loadout) as any).railExitMs;

/** The weight of the finding about the rail, and whether the motor could still be recommended. */
function judgedAt(loadout, railExitMs) {
  const found = findingsOf(loadout, { ...(flightOf(loadout) as any), railExitMs }).find(({ kind }) =>
    kind.startsWith('slow'),
  );
  return found
    ? `${found.kind === 'slow-rail' ? 'red' : 'amber'}, ${speaksAgainst(found) ? 'out' : 'in'}`
    : 'none';
}

test.each([
  [15, 'none', 'none'],
  [14.99, 'amber, in', 'amber, out'],
  [13.4, 'amber, in', 'amber, out'],
  [13.39, 'amber, in', 'red, out'],
  [10, 'amber, in', 'red, out'],
  [9.99, 'red, out', 'red, out'],
])('%d m/s off the rail is %s for a light rocket, and %s for any other', (railExitMs, light, other) => {
  const F39 = named('AeroTech F39T');
  const weighing = (liftoffG, motor) => build({}, liftoffG - motor.totalMassG, 300, motor, 1);
  expect([kit(), weighing(453.9, F39)].map((each) => judgedAt(each, railExitMs))).toEqual([light, light]);
  // The last is light, but its sparky motor needs a level.
  const others = [weighing(454.1, F39), levelOne(), weighing(300, named('Cesaroni 60F50-13A'))];
  expect(others.map((each) => judgedAt(each, railExitMs))).toEqual([other, other, other]);
});

test.each([
  // The check rocket is 600 mm long.
  [{ railLength: 1000 }, 0.85],
  [{ railLength: 400 }, 0.3],
  [{ railLength: 1000, guideHeightMm: 320 }, 0.68],
  [{ railLength: 1000, guideHeightMm: 0 }, 1],
])('%j guides the rocket for %d m', (rail, guidedM) => {
  expect(flightInputOf(kit(rail))!.railLengthM).toBeCloseTo(guidedM, 9);
});

test('a guide must be on the rail and on the rocket, and a rail shortened below it is grave', () => {
  const check = (typed, railMm) => checkField(guideHeightSchema(metric, railMm, 600), typed);
  expect([
    check('', 900),
    check('0', 900),
    check('599', 900),
    check('600', 900),
    check('50 cm', 500),
  ]).toEqual([
    { value: null },
    { value: 0 },
    { value: 599 },
    { problem: 'Must be less than the rocket’s 600 mm.' },
    { problem: 'Must be less than the rail’s 0.5 m.' },
  ]);
  const shortened = kit({ railLength: 300, guideHeightMm: 400 });
  expect(findingsIn(shortened)).toMatchObject([{ kind: 'slow-rail', level: 'grave' }]);
  expect(conditionsText(shortened, metric)).toMatch(/^0.3 m rail, guide 400 mm up · /);
});

test('the rail that is named gives 15 m/s, and one a step shorter does not', () => {
  const cases = fc.record({
    massG: between(80, 120),
    bodyLength: fc.constantFrom(500, 3000),
    guideHeightMm: fc.option(fc.nat(290)),
    units: fc.constantFrom([metric, 1000, 10] as const, [imperial, 304.8, 30.48] as const),
  });
  fc.assert(
    fc.property(cases, ({ massG, units: [format, unitMm, stepMm], ...changes }) => {
      const loadout = build({ ...changes, finPosition: null, railLength: 300 }, massG, 330, C6);
      const railMm =
        unitMm * Number(/rail of ([\d.]+)/.exec(finding(loadout, 'slow-rail', format).detail)![1]);
      const isEnough = (railLength) => exitMs(withChanges(loadout, { railLength })) >= 15;
      expect([isEnough(railMm), isEnough(railMm - stepMm)]).toEqual([true, false]);
    }),
    { ...SEEDED, numRuns: 60 },
  );
});

test('no rail over 6 m is named, and a light rocket is told the rail that will do in light wind', () => {
  const loadout = build({}, 190, 330, C6);
  const { detail } = finding(loadout, 'slow-rail');
  expect(detail).toContain('no rail is long enough');
  const railLength = 1000 * Number(/In light wind, ([\d.]+) m will do/.exec(detail)![1]);
  expect(exitMs(withChanges(loadout, { railLength }))).toBeCloseTo(10, 1);
});

test('the usual rails are in the flier’s units and in order, and long ones are for large mounts', () => {
  expect(usualRailsMm(18, metric)).toEqual([900, 1000, 1200, 1500, 1800]);
  const labels = (railMm) => railChoicesMm(railMm, 38, imperial).map((each) => imperial.show('rail', each));
  expect(labels(1000).join()).toBe('3 ft,3.3 ft,4 ft,5 ft,6 ft,8 ft');
  expect(labels(900).join()).toBe('3 ft,4 ft,5 ft,6 ft,8 ft');
});
