import {
  metric,
  motors,
  C6,
  named,
  H225,
  build,
  kit,
  school,
  levelOne,
  findingsIn,
  finding,
  kindsOf,
} from '../fixtures/advice-samples';
import { after, built, part, point } from '../fixtures/builds';
import { loadoutOf } from '../loadout';
import { addComponent, weighAtLiftoff, weighWhole } from '../masses/edits';
import { delayIn, searchMotors } from '../motors/search';
import { motorTitle } from '../motors/specs';
import { isShownAt } from './finding-table';
import { loadedMotorTitle } from './motor-name';
import { hasFew, obstaclesText } from './obstacles';
import { offerText } from './offer-text';
import { foundItems, loadedTrial, rankedItems } from './picker-list';
import { rankForMount, tryMotor } from './ranking';
import { remediesFor } from './remedies';
import { trialText } from './trial-text';
import { flightOf } from './verdict';

const FOUR_INCH = {
  noseLength: 320,
  bodyDiameter: 102,
  bodyLength: 870,
  finRoot: 170,
  finTip: 100,
  finSpan: 108,
  finSweep: 110,
  finPosition: null,
  mountDiameterMm: 38,
};
const itemsFor = (loadout): any[] => rankedItems(rankForMount(loadout, motors), loadedTrial(loadout));
const titlesOf = (items) => items.flatMap(({ motor }) => (motor ? motorTitle(motor) : []));

describe('the list', () => {
  test('has two groups, and only what fits and is in production', () => {
    const items = itemsFor(kit({ mountDiameterMm: 24, mountLengthMm: 70 }, null));
    expect(items.filter((item) => typeof item === 'string')).toEqual(['Not recommended']);
    expect(titlesOf(items)).toContain('Estes D12');
    for (const title of ['Estes D11', 'Estes E12', 'Estes C6']) expect(titlesOf(items)).not.toContain(title);
  });

  test('still shows a loaded motor that it would not list', () => {
    expect(itemsFor(kit({}, named('Quest B6'))).slice(0, 2)).toMatchObject([
      'Loaded now',
      { motor: named('Quest B6') },
    ]);
  });

  test('in a search, puts the others after those', () => {
    const found = (query, loadout = kit()) =>
      titlesOf(foundItems(loadout, searchMotors(motors, { query }), query));
    expect(found('A8-3')).toEqual(['Estes A8', 'Quest A8-3', 'SCR SCR-A8']);
    expect(found('A3', kit({ mountDiameterMm: 13 }))).toEqual(['Estes A3', 'Quest A3', 'Quest A3T']);
    expect(found('estes c').at(-1)).toBe('Estes C11');
  });
});

describe('where few motors are recommended', () => {
  const promises = (loadout) =>
    remediesFor(loadout, motors, metric).map((offer) => offerText(offer, metric).promise);

  test('each motor counts once, under what is hardest to change', () => {
    const objections: any[] = [
      ['slow-rail'],
      ['slowish-rail', 'delay-off'],
      ['unstable', 'over-class'],
      ['weigh'],
    ];
    expect(obstaclesText(objections.map((each) => ({ motor: C6, objections: each })))).toBe(
      '2 are too slow off the rail, 1 is over its largest class and 1 is in doubt until it is weighed and balanced.',
    );
  });

  test.each([
    [
      'a rail',
      build({ mountDiameterMm: 18, largestClass: 'C', railLength: 300 }, 110, 330),
      /^With a [\d.]+ m rail, \d+ would be recommended$/,
    ],
    [
      'a class',
      build({ mountDiameterMm: 18, largestClass: 'C' }, 250, 330),
      /^With class D, \d+ would be recommended$/,
    ],
    ['a level', levelOne({ railLength: 1000 }, null, 0), /^With Level 1, \d+ would be recommended$/],
    ['a level beside a rail for a G', build(FOUR_INCH, 850, 600), /^With Level 1, \d+ would be recommended$/],
    [
      'a level and a class together',
      build({ ...FOUR_INCH, largestClass: 'G' }, 3500, 650),
      /^With Level 1 and class [HI]/,
    ],
    [
      'a level, though the margin falls short too',
      build(FOUR_INCH, 850, 760),
      /^With Level 1, \d+ would lack only margin$/,
    ],
  ])('it offers %s', (_, loadout, promise) => {
    expect(promises(loadout)).toContainEqual(expect.stringMatching(promise));
  });

  test('it offers electronics for plugged motors', () => {
    const plugged = [{ ...C6, delays: ['P'] }];
    expect(remediesFor(kit({ railLength: 1500 }), plugged, metric)).toMatchObject([
      { change: { electronicEjection: true }, count: 1 },
    ]);
  });

  test('a handful of Gs does not hide what a level would give, and a school rocket has enough', () => {
    const [withGs, atSchool] = [build({ ...FOUR_INCH, railLength: 1800 }, 850, 600), school()].map((each) =>
      rankForMount(each, motors),
    );
    expect(withGs.recommended.length).toBeGreaterThanOrEqual(3);
    expect([hasFew(withGs), hasFew(atSchool)]).toEqual([true, false]);
  });

  test('a marginal kit is told so, and offered neither weight nor a larger class', () => {
    const loadout = build({ mountDiameterMm: 18, largestClass: 'C' }, 50, 420);
    expect(obstaclesText(rankForMount(loadout, motors).others)).toMatch(
      /^\d+ are marginal or unstable in it/,
    );
    expect(promises(loadout)).toEqual([]);
  });

  test.each([
    [4.9, true],
    [5.1, false],
  ])(
    'an override that is %d per cent of the dry mass off counts alike for every motor',
    (percent, isTrusted) => {
      const D9 = named('Klima D9');
      const rocket = built([['Airframe', 60, 300]], { mountDiameterMm: 18, selectedMotorId: D9.id });
      const loadout = loadoutOf(after(rocket, weighAtLiftoff(60 * (1 + percent / 100))), D9);
      const { recommended, others } = rankForMount(loadout, motors);
      const doubted = others.filter(({ objections }) => objections.includes('weigh'));
      expect([recommended.length > 5, doubted.length]).toEqual(
        isTrusted ? [true, 0] : [false, others.length],
      );
    },
  );

  test('motors that need a weight which was never on the scale are said to wait for it', () => {
    const rocket = after(
      built([], { mountDiameterMm: 18 }),
      weighWhole(point(60, 410)),
      addComponent(part(15, 50)),
    );
    const loadout = loadoutOf(rocket, null);
    const { recommended, others } = rankForMount(loadout, motors);
    expect([kindsOf(loadout), recommended]).toEqual([['overstable', 'no-motor'], []]);
    expect(obstaclesText(others)).toMatch(/^\d+ are in doubt until it is weighed and balanced/);
  });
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
  const rows = itemsFor(loadout).flatMap((item) =>
    typeof item === 'string' ? item : item.motor === C6 ? item.delay : [],
  );
  expect(rows.slice(0, 4)).toEqual(['Loaded now', '7', 'Recommended', '5']);
  expect(foundItems(loadout, [C6], 'estes c6')[0]).toEqual({ motor: C6, askedDelay: '7' });
});

describe('a row', () => {
  const remarksOf = (loadout, motor, delay: string | null = null) =>
    trialText(tryMotor(loadout, motor, delay), metric).remarks.map(({ text }) => text);

  test('is three lines, and says that a C6-9 is not sold', () => {
    expect(trialText(tryMotor(kit({ railLength: 1500 }), C6, '9'), metric)).toEqual({
      title: 'Estes C6-5',
      margin: '1.95 cal Stable',
      tone: 'stable',
      otherDelays: '',
      flight: expect.stringMatching(/^1\d\d m high, top \d\d m\/s$/),
      remarks: [{ text: 'No -9 is sold, only -0, -3, -5, -7', level: 'caution' }],
    });
    expect(remarksOf(kit({ railLength: 1500 }), C6)).toEqual([
      expect.stringMatching(/^5 s delay, [\d.]+ s late$/),
    ]);
  });

  test('gives the gravest objection that its chip does not, and counts the rest', () => {
    expect(remarksOf(build({ mountDiameterMm: 18, largestClass: 'B' }, 66, 400), C6, '0')).toEqual([
      'Booster motor +1',
    ]);
    expect(remarksOf(build({ mountDiameterMm: 18 }, 66, 395), C6)).toEqual(['Marginal']);
    expect(remarksOf(kit(), H225)).toEqual(['Too wide: a 38 mm motor in a 18 mm mount']);
  });

  test('gives the wind and the rail for a heavier rocket that is a little slow', () => {
    expect(remarksOf(levelOne({ railLength: 800 }), H225)).toEqual([
      expect.stringMatching(/^Only in wind under 1[23] km\/h, or on [\d.]+ m of rail$/),
    ]);
  });
});
