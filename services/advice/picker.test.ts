import {
  metric,
  imperial,
  motors,
  C6,
  named,
  H225,
  build,
  BODY_57,
  kit,
  school,
  levelOne,
  findingsIn,
  finding,
  kindsOf,
} from '../fixtures/advice-samples';
import { withChanges } from '../loadout';
import { delayIn, searchMotors } from '../motors/search';
import { isShownAt } from './finding-table';
import { loadedMotorTitle } from './motor-name';
import { adviseNoseWeight } from './nose-weight';
import { obstaclesText } from './obstacles';
import { foundItems, rankedItems } from './picker-list';
import { usualRailsMm } from './rail';
import { rankForMount, tryMotor } from './ranking';
import { offerText, remediesFor } from './remedies';
import { trialText } from './trial-text';
import { flightOf, verdictOf } from './verdict';
import { weightCost } from './weight-cost';

describe('slow off the rail', () => {
  test('14.5 m/s is a caution with no alarm, and under 13.4 m/s is grave', () => {
    const verdictAt = (railExitMs) => {
      const { alarm, findings } = verdictOf(kit(), { ...(flightOf(kit()) as any), railExitMs }, metric);
      return [alarm, findings[0]?.level];
    };
    expect([15, 14.5, 13.4, 13.39].map(verdictAt)).toEqual([
      [null, undefined],
      [null, 'caution'],
      [null, 'caution'],
      ['Too slow off the rail', 'grave'],
    ]);
  });

  test.each([
    [metric, 1000, 10],
    [imperial, 304.8, 30.48],
  ])('the rail that is named gives 15 m/s, and one a step shorter does not', (format, unitMm, stepMm) => {
    for (const massG of [76, 90, 120]) {
      const loadout = build({}, massG, 330, C6);
      const railMm = unitMm * Number(/rail of ([\d.]+)/.exec(findingsIn(loadout, format)[0].detail)![1]);
      const exitMs = (railLength) => (flightOf(withChanges(loadout, { railLength })) as any).railExitMs;
      expect([exitMs(railMm) >= 15, exitMs(railMm - stepMm) >= 15]).toEqual([true, false]);
    }
  });

  test('no rail over 6 m is named', () => {
    expect(finding(build({}, 250, 330, C6), 'slow-rail').detail).toContain('No rail is long enough');
  });

  test('a near miss comes straight after the recommended motors', () => {
    const ranking = rankForMount(kit({}, null), motors);
    const items: any[] = rankedItems(kit({}, null), ranking);
    const nearMisses = items.slice(ranking.recommended.length, items.indexOf('Not recommended'));
    expect(nearMisses[0]).toBe('Near misses');
    expect(nearMisses.map(({ motor }) => motor)).toContain(C6);
  });

  test('the usual rails are in the flier’s units, and long ones are for large mounts', () => {
    expect(usualRailsMm(18, metric)).toEqual([900, 1000, 1200, 1500, 1800]);
    expect(usualRailsMm(38, imperial).map((railMm) => imperial.show('rail', railMm))).toEqual([
      '3 ft',
      '4 ft',
      '5 ft',
      '6 ft',
      '8 ft',
    ]);
  });
});

describe('where few motors are recommended', () => {
  const promises = (loadout) =>
    remediesFor(loadout, motors, metric).map((offer) => offerText(offer, metric).promise);

  test('each motor counts once, under what is hardest to change', () => {
    expect(
      obstaclesText([
        ['slow-rail'],
        ['slowish-rail', 'delay-off'],
        ['unstable', 'discontinued'],
        ['booster'],
      ]),
    ).toBe('2 are too slow off the rail, 1 is out of production and 1 is without a delay that suits.');
    expect(obstaclesText([['no-mass']])).toBeNull();
  });

  test.each([
    [
      'a rail',
      build({ mountDiameterMm: 18, railLength: 400 }, 90, 330),
      /^With a [\d.]+ m rail, \d+ would be recommended$/,
    ],
    [
      'nose weight',
      build({ mountDiameterMm: 18 }, 50, 420),
      /^With [\d.]+ g of nose weight, \d+ would be recommended$/,
    ],
    ['a level', levelOne({ railLength: 1000 }, null, 0), /^With Level 1, \d+ would be recommended$/],
    [
      'two together',
      build({ ...BODY_57, mountDiameterMm: 38 }, 1600, 850),
      /of nose weight and Level 1, \d+/,
    ],
  ])('it offers %s', (_, loadout, promise) => {
    expect(promises(loadout)).toContainEqual(expect.stringMatching(promise));
  });

  test('it offers electronics for plugged motors, and nothing where there are enough', () => {
    const plugged = [{ ...C6, delays: ['P'] }];
    expect(remediesFor(kit({ railLength: 1500 }), plugged, metric)).toEqual([
      { change: { electronicEjection: true }, count: 1 },
    ]);
    expect(promises(school())).toEqual([]);
  });
});

test('the nose-weight offer gives the speed off the rail, and the caution that it brings', () => {
  const loadout = build({}, 66, 425, C6);
  const { weighted }: any = adviseNoseWeight(loadout, 0.1);
  expect(weightCost(loadout, weighted, metric)).toMatch(
    /speed off the rail goes from 15(\.\d)? m\/s to 14\.\d m\/s\. But then: A little slow off the rail/,
  );
});

test('Stability shows every finding that raises the alarm', () => {
  const shown = findingsIn(school({ railLength: 100, delay: '14' }, named('AeroTech G72DM-14A')))
    .filter((each) => isShownAt('stability', each))
    .map(({ kind }) => kind);
  expect(shown).toEqual(expect.arrayContaining(['slow-rail', 'delay-off', 'over-level']));
  expect(shown).not.toContain('set-delay');
});

test('a rocket that is unstable in a breeze is not also overstable', () => {
  const thin = { bodyDiameter: 25, bodyLength: 1900, finSpan: 40, finPosition: 1930 };
  const loadout = build(thin, 200, build(thin, 200, 900).pressure.cpMm - 3 * 25);
  expect([loadout.stability!.overstable, kindsOf(loadout)]).toEqual([true, ['breeze', 'no-motor']]);
});

test('over Mach 0.8, a fixed Cd is mentioned only where there is one', () => {
  const detail = (dragFrom) => finding(build({ dragFrom }, 200, 300, H225), 'transonic').detail;
  expect(detail('fixed')).toContain('fixed Cd');
  expect(detail('shape')).not.toContain('Cd');
});

test.each([
  ['Estes C6', '5', 'Estes C6-5'],
  ['Klima D9', 'P', 'Klima D9-P'],
  ['Quest D5-P', null, 'Quest D5-P'],
  ['AeroTech G72DM-14A', '14', 'AeroTech G72DM-14A'],
  ['AeroTech G72DM-14A', '8', 'AeroTech G72DM-14A at 8 s'],
])('a loaded %s with the delay %s is named %s', (title, delay, name) => {
  const loadout = kit({ delay }, named(title));
  expect(loadedMotorTitle(loadout, flightOf(loadout))).toBe(name);
});

test('a search for the name of a loaded motor finds that motor and its delay', () => {
  const missed = motors.flatMap((motor) =>
    motor.delays.flatMap((delay) => {
      const query = loadedMotorTitle(kit({ delay }, motor), null)!;
      const namesDelay = /^\d+$|P/.test(delay) && !query.endsWith(motor.designation);
      const isFound = searchMotors([motor], { query }).length === 1;
      return isFound && (!namesDelay || delayIn(query) === delay) ? [] : query;
    }),
  );
  expect(missed).toEqual([]);
});

test('the loaded delay has its own row, and the best keeps its place', () => {
  const loadout = kit({ railLength: 1500, delay: '7' });
  const rows = rankedItems(loadout, rankForMount(loadout, motors)).flatMap((item: any) =>
    typeof item === 'string' ? item : item.motor === C6 ? item.delay : [],
  );
  expect(rows.slice(0, 4)).toEqual(['Loaded now', '7', 'Recommended', '5']);
  expect(foundItems(loadout, [C6], 'estes c6')[0]).toEqual({ motor: C6, askedDelay: '7' });
});

test('a row says what each figure is, and that a C6-9 is not sold', () => {
  expect(trialText(tryMotor(kit({ railLength: 1500 }), C6, '9'), metric)).toMatchObject({
    title: 'Estes C6-5 · 18 mm',
    lines: [
      expect.stringMatching(/^1\d\d m high · top speed \d\d m\/s$/),
      expect.stringMatching(/^1\d(\.\d)? m\/s off the rail$/),
      expect.stringMatching(/^5 s delay/),
    ],
    cautions: 'C6-9 is not sold: its delays are 0, 3, 5, 7.',
  });
});
