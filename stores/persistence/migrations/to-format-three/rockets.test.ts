import { after, cause, dry, near, point } from '@/services/fixtures/builds';
import { anAirframe } from '@/services/fixtures/samples';
import { massesOf } from '@/services/masses/build';
import { correctLine, deleteLine, wasOnScale } from '@/services/masses/edits';
import { migrateMasses } from '../to-format-four/masses';
import { rocketTablesOf } from './rockets';

const at = (hour) => `2026-12-01T${hour}:00:00.000`;
const SETTLED = { weighedAirframe: null, liftoffExtraG: null };
const component = (id, massG, cgPositionMm, balancedAtG = massG) => ({
  id,
  rocketId: 'r',
  name: id,
  massG,
  cgPositionMm,
  balancedAtG,
  partId: null,
  updatedAt: at(10),
});
const weighIn = (id, hour, previousMassG, massG) => ({
  id,
  componentId: 'fins',
  massG,
  previousMassG,
  cgPositionMm: null,
  previousCgPositionMm: 570,
  at: at(hour),
});
const whole = (id, hour, measured, parts, previousMassG, settled = SETTLED) => ({
  id,
  ...measured,
  parts,
  previousMassG,
  settled,
  isCopied: false,
  at: at(hour),
});

function migrated(components, weighIns = [] as any[], changes = {}) {
  const rocket = { id: 'r', ...anAirframe(), finish: 'painted', wholeWeighIns: [], ...SETTLED, ...changes };
  const { rockets, history } = rocketTablesOf({
    rockets: { r: rocket },
    components: { r: components },
    weighIns: { r: weighIns },
  });
  return { rocket: rockets.r, history: migrateMasses({ rockets, history }).history.r };
}

const differences = (build) =>
  massesOf(build).weighIns.map(({ line, massG, previousMassG }) => [
    line.id,
    previousMassG && Number(previousMassG.toFixed(6)),
    massG,
  ]);

// Fins weighed as 52, the rocket as 150 g with a 15 g chute that has since been taken out, fins as 27, and a camera added.
const busy = migrated(
  [component('nose', 20, 60), component('fins', 27, 570, 20), component('camera', 30, 150)],
  [weighIn('slip', 11, 20, 52), weighIn('later', 13, 52, 27)],
  {
    wholeWeighIns: [whole('whole', 12, point(150, 440), [point(20, 60), point(52, 570), point(15, 200)], 87)],
  },
);

test('a rocket keeps its mass, CG, list and differences', () => {
  // (66,000 − 25 × 570 − 15 × 200 + 30 × 150) / 140
  expect(dry(busy)).toEqual(near(140, 380.36));
  expect(massesOf(busy).components.map(({ id, name, massG }) => [name, massG, wasOnScale(busy, id)])).toEqual(
    [
      ['nose', 20, true],
      ['fins', 27, true],
      ['camera', 30, false],
    ],
  );
  expect(differences(busy)).toEqual([
    ['slip', 20, 52],
    ['whole', 87, 150],
    ['later', 52, 27],
  ]);
});

test('and its old lines can be corrected or deleted like new ones', () => {
  expect(dry(after(busy, correctLine('slip', { massG: 25 })))!.massG).toBeCloseTo(167);
  // (1,200 + 15,390 + 4,500) / 77
  expect(dry(after(busy, deleteLine('whole')))).toEqual(near(77, 273.9));
});

test('a kit that was weighed whole before its parts were listed shows no difference', () => {
  const kit = migrated([component('nose', 20, 60)], [], {
    wholeWeighIns: [whole('whole', 12, point(150, 440), [point(20, 60)], null)],
  });
  expect([dry(kit), differences(kit)]).toEqual([near(150, 440), [['whole', null, 150]]]);
});

test('and its few listed parts are not taken for the rocket if that weigh-in is deleted', () => {
  const kit = migrated([component('chute', 15, 200)], [], {
    wholeWeighIns: [whole('whole', 12, point(150, 440), [point(15, 200)], null)],
  });
  expect([cause(kit), cause(after(kit, deleteLine('whole')))]).toEqual([null, 'no-tail']);
});

test('its doubts and its liftoff mass stay, and so does a change of shape that a weigh-in had settled', () => {
  const doubts = { weighedAirframe: anAirframe(), liftoffExtraG: 30 };
  const doubted = (changes, massG = 100) => migrated([component('rocket', massG, 330, 100)], [], changes);
  expect(
    [doubted(doubts), doubted({}, 120), doubted({ liftoffExtraG: 30 })].map((each) => cause(each)),
  ).toEqual(['reshaped', 'unbalanced', 'override']);
  expect(massesOf(doubted(doubts, 120)).liftoffExtraG).toBe(30);
  const settled = doubted({
    wholeWeighIns: [whole('whole', 12, point(130, 400), [point(100, 330)], 100, doubts)],
  });
  expect([cause(settled), cause(after(settled, deleteLine('whole')))]).toEqual([null, 'reshaped']);
});
