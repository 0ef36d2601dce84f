// The makers' own lists are the test of the rules. The lists and masses are recalled, and the shapes estimated.
import { build, findingsIn, metric, imperial, motors, named } from '../fixtures/advice-samples';
import boxMotors from '../fixtures/box-motors.json';
import { mountsOf } from '../motors/mounts';
import { delayIn, searchMotors } from '../motors/search';
import { rankForMount, tryMotor } from './ranking';
import { trialText } from './trial-text';

/** Nose length, diameter, body length, and a fin's root, tip, span and sweep. */
function aKit(name, dryMassG, dryCgMm, mountMm, largestClass, listed, shape) {
  const [noseLength, bodyDiameter, bodyLength, finRoot, finTip, finSpan, finSweep] = shape;
  const airframe = {
    noseLength,
    bodyDiameter,
    bodyLength,
    finRoot,
    finTip,
    finSpan,
    finSweep,
    finPosition: null,
  };
  return { name, dryMassG, dryCgMm, mountMm, largestClass, motors: listed.split(' '), airframe };
}

const KITS = [
  ...boxMotors,
  aKit('Gnome', 12, 135, 13, 'A', '1/4A3-3 1/2A3-2 1/2A3-4 A3-4 A10-3', [45, 13.8, 215, 35, 15, 25, 25]),
  aKit('Crossfire', 37, 215, 18, 'C', 'A8-3 B4-4 B6-4 C6-5 C6-7', [100, 24.8, 295, 65, 25, 42, 50]),
  aKit('Der Red Max', 68, 220, 18, 'C', 'B4-2 B4-4 B6-2 B6-4 C6-5', [120, 41.6, 280, 100, 50, 75, 80]),
  aKit('Amazon', 85, 400, 18, 'C', 'B4-2 B4-4 B6-2 B6-4 C5-3 C6-3 C6-5', [130, 34, 615, 80, 40, 55, 50]),
  aKit('Mean Machine', 164, 1100, 24, 'E', 'D12-3 D12-5 E12-4 E12-6', [120, 41.6, 1880, 120, 50, 85, 80]),
  aKit('Cherokee-E', 91, 430, 24, 'E', 'C11-3 C11-5 D12-5 E12-4 E12-6', [140, 33.7, 600, 80, 40, 70, 60]),
];

function onStarterRod({ airframe, mountMm, largestClass, dryMassG, dryCgMm }, changes = {}) {
  const mount = mountsOf(mountMm).find((each) => each.largestClass === largestClass)!;
  return build({ ...airframe, ...mount, railLength: 900, ...changes }, dryMassG, dryCgMm);
}

const trialOf = (loadout, query) =>
  tryMotor(loadout, searchMotors(motors, { query: `Estes ${query}` })[0], delayIn(query));
const kitNamed = (name) => KITS.find((kit) => kit.name === name)!;

describe.each(KITS)('$name on a 0.9 m rod', (kit) => {
  test('is recommended every motor on its box, with nothing in red', () => {
    for (const listed of kit.motors) {
      const { isRecommended, loadout, delay } = trialOf(onStarterRod(kit), listed);
      const grave = findingsIn(loadout).filter(({ level }) => level === 'grave');
      expect([listed, isRecommended, delay, grave]).toEqual([listed, true, listed.split('-')[1], []]);
    }
  });

  test('is recommended none above its class', () => {
    const classes = rankForMount(onStarterRod(kit), motors).recommended.map(
      ({ motor }) => motor.impulseClass,
    );
    expect(classes.sort().at(-1)).toBe(kit.largestClass);
  });
});

test('a slow kit keeps the warning in amber, and is told a wind of a quarter of its speed', () => {
  const trial = trialOf(onStarterRod(kitNamed('Big Bertha')), 'B6-4');
  // 12.6 m/s is 45.4 km/h, or 28.2 mph.
  expect(trial.flight).toMatchObject({ railExitMs: expect.closeTo(12.6, 1) });
  expect(trialText(trial, metric).remarks).toEqual([
    { text: 'Only in wind under 11 km/h', level: 'caution' },
  ]);
  expect(findingsIn(trial.loadout, imperial)).toMatchObject([
    {
      level: 'caution',
      brief: 'Only in wind under 7 mph',
      detail: expect.stringContaining('below 49.2 ft/s'),
    },
  ]);
});

test('a motor’s row names each delay on the box', () => {
  const { title, otherDelays } = trialText(
    tryMotor(onStarterRod(kitNamed('Big Bertha')), named('Estes B4')),
    metric,
  );
  expect(title + otherDelays).toBe('Estes B4-2 or -4');
});

test('a composite D is too fast for a beginner’s kit, even with no limit of class', () => {
  const trial = tryMotor(onStarterRod(kitNamed('Alpha III'), { largestClass: null }), named('AeroTech D21T'));
  expect(trial.objections).toContain('too-fast');
});

test('a 24 mm mount takes its own length of case, whatever nozzle stands out of it', () => {
  const fits = (mount, title) =>
    !tryMotor(onStarterRod(kitNamed('Big Daddy'), mount), named(title)).objections.includes('misfit');
  const titles = ['Estes D12', 'AeroTech D22W', 'Estes E12', 'Quest E35W', 'Cesaroni 144G65-8A'];
  expect(mountsOf(24).map((mount) => titles.map((title) => fits(mount, title)))).toEqual([
    [true, true, false, false, false],
    [true, true, true, true, false],
  ]);
});

test('each mount sets the class that its kits are built for', () => {
  expect([6, 13, 18, 24, 29, 75].flatMap(mountsOf).map(({ largestClass }) => largestClass)).toEqual([
    'A',
    'A',
    'C',
    'D',
    'E',
    null,
    null,
  ]);
});
