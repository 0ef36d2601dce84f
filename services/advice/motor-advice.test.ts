import { aComponent, aLoadout, aRocket, ESTES_C6 } from '../fixtures/samples';
import { flightCardOf } from '../flight-card/card';
import { withChanges } from '../loadout';
import { bundledMotor, bundledMotors } from '../motors/library';
import { motorTitle } from '../motors/specs';
import { createFormat } from '../units';
import { customMotorOf, motorForm, motorSchema } from '../validation/motor';
import { isShownAt } from './finding-table';
import { flightLevelOf, motorLevelOf } from './level';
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

const metric = createFormat('metric', 'en-US');
const imperial = createFormat('imperial', 'en-US');
const motors = bundledMotors();
const C6 = bundledMotor(ESTES_C6)!;
const named = (title) => motors.find((motor) => motorTitle(motor) === title)!;
const H225 = named('Cesaroni 273H225-14A');

function build(changes, massG, cgMm, motor: any = null, level = 0) {
  const rocket = aRocket({ selectedMotorId: motor?.id ?? null, ...changes });
  return aLoadout(rocket, [aComponent(rocket, 'Airframe', massG, cgMm)], motor, { level });
}

const BODY_57 = {
  bodyDiameter: 57,
  noseLength: 200,
  bodyLength: 900,
  finRoot: 130,
  finTip: 60,
  finSpan: 85,
  finSweep: 60,
  finPosition: 970,
};
const kit = (changes = {}, motor: any = C6) => build({ mountDiameterMm: 18, ...changes }, 75.9, 330, motor);
const school = (changes = {}, motor: any = null, level = 0) =>
  build({ ...BODY_57, mountDiameterMm: 29, railLength: 1800, ...changes }, 267, 560, motor, level);
const levelOne = (changes = {}, motor: any = H225, level = 1) =>
  build({ ...BODY_57, mountDiameterMm: 38, railLength: 1800, ...changes }, 1000, 560, motor, level);

const findingsIn = (loadout, format = metric) => verdictOf(loadout, flightOf(loadout), format).findings;
const finding = (loadout, kind, format = metric) =>
  findingsIn(loadout, format).find((each) => each.kind === kind)!;
const kindsOf = (loadout) => findingsIn(loadout).map(({ kind }) => kind);
const recommendedFor = (loadout) =>
  rankForMount(loadout, motors).recommended.map((trial) => loadedMotorTitle(trial.loadout, trial.flight));
const cardFacts = (loadout) =>
  Object.fromEntries(
    flightCardOf(loadout, flightOf(loadout), [], '2027-01-01T10:00:00.000Z', metric).sections[1].facts,
  );
const custom = (original, changes) =>
  customMotorOf('custom', motorSchema(metric).validateSync({ ...motorForm(original), ...changes }));
const curveOf = (...points) => points.map(([t, n]) => ({ t, n }));

describe('the level', () => {
  test.each([
    ['Estes C6', 0, []],
    ['AeroTech G80T', 0, []],
    ['Cesaroni 110G250-14A', 1, ['thrust']],
    ['AeroTech G125T', 1, ['thrust']],
    ['AeroTech G72DM-14A', 1, ['thrust', 'sparky']],
    ['Cesaroni 60F50-13A', 1, ['sparky']],
    ['AeroTech H128W', 1, ['class']],
    ['Cesaroni 765J330-16A', 2, ['class']],
    ['AeroTech L1150R', 2, ['class']],
    ['AeroTech M1939W', 3, ['class']],
  ])('%s needs %d', (title, needed, reasons) => {
    expect(motorLevelOf(named(title))).toEqual({ needed, reasons });
  });

  test('41 bundled motors of class G or under are high power', () => {
    expect(motors.filter((motor) => motor.impulseClass <= 'G' && motorLevelOf(motor).needed)).toHaveLength(
      41,
    );
  });

  test('a liftoff mass over 1,500 g, 125 g of propellant or a hybrid needs Level 1', () => {
    expect([1475, 1477].map((massG) => flightLevelOf(build({}, massG, 330, C6)).needed)).toEqual([0, 1]);
    expect(motorLevelOf({ ...C6, propMassG: 126, isHybrid: true }).reasons).toEqual(['propellant', 'hybrid']);
  });

  test('a school rocket limited to class G is recommended no high-power G until its flier has Level 1', () => {
    const highPower = (level) =>
      recommendedFor(school({ largestClass: 'G' }, null, level)).filter((title) =>
        /G250|G125T|G72DM/.test(title!),
      );
    expect(highPower(0)).toEqual([]);
    expect(highPower(1)).toHaveLength(3);
  });

  test('the row, the header and the card say which level and why', () => {
    const G72 = named('AeroTech G72DM-14A');
    expect(trialText(tryMotor(school(), G72), metric).grave).toBe(
      'Needs Level 1: average thrust over 80 N, sparky motor.',
    );
    expect(trialText(tryMotor(school({}, null, 1), G72), metric).lines).toContain(
      'Level 1: average thrust over 80 N, sparky motor.',
    );
    const loadout = school({}, named('Cesaroni 110G250-14A'));
    const { verdict } = flightCardOf(loadout, flightOf(loadout), [], '2027-01-01T10:00:00.000Z', metric);
    expect(verdict.alarm).toBe('Needs Level 1');
    expect(verdict.findings[0].detail).toContain('average thrust over 80 N');
  });
});

describe('a custom motor is held to the curve that is flown', () => {
  test('a C6 whose curve gives 13 N·s is over a limit of C', () => {
    const mistyped = custom(C6, { curve: curveOf([0, 0], [0.2, 13], [2, 0]) });
    expect(finding(kit({ largestClass: 'C' }, mistyped), 'over-class').detail).toContain('class D');
    expect(cardFacts(kit({}, mistyped))['Total impulse']).toBe('13 N·s, class D');
  });

  test('a G whose curve is an H needs Level 1, and so does 150 N with a long, faint tail', () => {
    const G40 = named('AeroTech G40W');
    expect(motorLevelOf(custom(G40, { curve: curveOf([0, 0], [1, 70], [5, 0]) })).reasons).toEqual(['class']);
    const tailed = custom(G40, { curve: curveOf([0, 0], [0.01, 150], [0.6, 150], [0.61, 1], [5, 0]) });
    expect(motorLevelOf(tailed).reasons).toEqual(['thrust']);
    expect(motorLevelOf({ ...tailed, avgThrustN: 19 }).reasons).toEqual(['thrust']);
  });

  test('a copy needs what its original does, and stays sparky when its curve is edited', () => {
    const differing = motors.filter(
      (motor) =>
        motor.impulseClass <= 'H' && motorLevelOf(custom(motor, {})).needed !== motorLevelOf(motor).needed,
    );
    expect(differing.map(motorTitle)).toEqual([]);
    const edited = custom(named('AeroTech G72DM-14A'), { curve: curveOf([0, 0], [1, 70], [3, 0]) });
    expect(motorLevelOf(edited).reasons).toEqual(['sparky']);
  });

  test('one named C6-RC keeps the delays typed', () => {
    const motor = custom(C6, { designation: 'C6-RC', delays: '3, 5' });
    expect([motorForm(motor).delays, kindsOf(kit({ railLength: 1500 }, motor))]).toEqual(['3, 5', []]);
  });
});

describe('with electronics', () => {
  const electronic = { electronicEjection: true, railLength: 1800 };

  test('no booster is recommended, and the plugged version is preferred', () => {
    const titles = recommendedFor(build({ ...electronic, mountDiameterMm: 18 }, 40, 280));
    expect(titles).toEqual(expect.arrayContaining(['Klima D3-P', 'Klima C6-P']));
    expect(titles.filter((title) => title!.endsWith('-0'))).toEqual([]);
    expect(kindsOf(kit({ ...electronic, delay: '0' }))).toEqual(['booster']);
  });

  test('a single-use motor’s early charge rules it out, and nobody is told to remove it', () => {
    const early = kit({ ...electronic, mountDiameterMm: 24, delay: '3' }, named('Estes D12'));
    expect(kindsOf(early)).toEqual(['delay-off']);
    expect(finding(early, 'delay-off').detail).toContain('may not be taken out');
  });

  test('a reload’s early charge is left out, and the row and the card say so', () => {
    const trial = tryMotor(levelOne(electronic), H225, '5');
    expect(trial.isRecommended).toBe(true);
    expect(trialText(trial, metric).lines).toContain('Leave the ejection charge out.');
    expect(cardFacts(trial.loadout).Ejection).toBe('Electronic; charge left out');
  });
});

test('a delay that must be set says so, and how long it may be as sold', () => {
  const loadout = levelOne({ delay: '9' });
  expect(cardFacts(loadout)).toMatchObject({
    Motor: 'Cesaroni 273H225-14A at 9 s',
    'Total impulse': '273.2 N·s, class H',
    Ejection: expect.stringMatching(/^Set to 9 s delay/),
  });
  expect(finding(loadout, 'set-delay')).toMatchObject({
    brief: 'Set the delay to 9 s',
    detail: expect.stringContaining('as long as 14 s'),
  });
  const mustSet = (title, delay) => kindsOf(school({ delay }, named(title))).includes('set-delay');
  expect([
    mustSet('AeroTech F22J', '5'),
    mustSet('AeroTech F22J', '7'),
    mustSet('AeroTech G80T', '7'),
    mustSet('Estes F15', '4'),
  ]).toEqual([true, false, true, false]);
});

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
      /^With a [\d.]+ m rail, \d+ would be$/,
    ],
    ['nose weight', build({ mountDiameterMm: 18 }, 50, 420), /^With [\d.]+ g of nose weight, \d+ would be$/],
    ['a level', levelOne({ railLength: 1000 }, null, 0), /^With Level 1, \d+ would be$/],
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

test('the loaded delay has its own row, and the best keeps its place', () => {
  const loadout = kit({ railLength: 1500, delay: '7' });
  const rows = rankedItems(loadout, rankForMount(loadout, motors)).flatMap((item: any) =>
    typeof item === 'string' ? item : item.motor === C6 ? item.delay : [],
  );
  expect(rows.slice(0, 4)).toEqual(['Loaded now', '7', 'Recommended', '5']);
  expect(foundItems(loadout, [C6], 'estes c6')[0]).toEqual({ motor: C6, askedDelay: '7' });
});

test('a row gives the top speed, and says that a C6-9 is not sold', () => {
  expect(trialText(tryMotor(kit({ railLength: 1500 }), C6, '9'), metric)).toMatchObject({
    title: 'Estes C6-5 · 18 mm',
    lines: [expect.stringMatching(/ · top \d\d m\/s$/), expect.stringMatching(/^5 s delay/)],
    cautions: 'C6-9 is not sold: its delays are 0, 3, 5, 7.',
  });
});
