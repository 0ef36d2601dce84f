import { after, cause, dry, near, verdict } from '@/services/fixtures/builds';
import { anAirframe, aRocket } from '@/services/fixtures/samples';
import { massesOf } from '@/services/masses/build';
import { correctLine, deleteLine, forgetReshaping } from '@/services/masses/edits';
import histories from '../fixtures/format-3-histories.json';
import { migrateMasses } from './masses';

function migrated(lines, shape = {}) {
  const rocket = aRocket(shape);
  return { rocket, history: migrateMasses({ rockets: { r: rocket }, history: { r: lines } }).history.r };
}

const close = (value) => (value === null ? null : expect.closeTo(value, 5));

// Random edits, made and read by release 1.2's own code.
test.each(histories.map((each, at) => [at, each] as const))(
  'history %i opens as release 1.2 showed it',
  (_, old) => {
    const build = migrated(old.history, old.shape);
    const { components, weighIns, liftoffExtraG } = massesOf(build);
    expect([dry(build)!, ...components].map(({ massG, cgPositionMm }) => [massG, cgPositionMm])).toEqual(
      [old.dry, ...old.parts].map((figures) => figures.map(close)),
    );
    const inOrder = [...weighIns].sort((a, b) => a.line.at.localeCompare(b.line.at));
    expect(inOrder.map(({ massG, previousMassG }) => [massG, previousMassG])).toEqual(
      old.weighIns.map((figures) => figures.map(close)),
    );
    expect(liftoffExtraG).toEqual(close(old.liftoffExtraG));
    expect(verdict(build).tone === 'stable' && !old.isGreen).toBe(false);
  },
);

const at = '2026-12-01T10:00:00.000';
const nose = {
  kind: 'added',
  id: 'nose',
  rocketId: 'r',
  name: 'Nose',
  partId: null,
  massG: 20,
  cgPositionMm: 60,
  after: null,
  isChange: true,
  at,
};
const whole = (id, cgPositionMm) => ({
  kind: 'whole',
  id,
  massG: 150,
  cgPositionMm,
  isRelative: false,
  isCopied: false,
  at,
});
const longerTube = {
  kind: 'reshaped',
  id: 'longer',
  from: anAirframe({ bodyLength: 400, finPosition: 430 }),
  to: anAirframe(),
  move: { noseMm: 100, noseByMm: 0, tube: { fromMm: 100, toMm: 430 }, tubeByMm: 100, carried: [] },
  nozzleMm: null,
};

test('a better measurement leaves the rocket as it was weighed, also once it is corrected or deleted', () => {
  const better = {
    kind: 'weighed',
    id: 'better',
    componentId: 'nose',
    massG: 28,
    cgPositionMm: null,
    isRelative: false,
    isCopied: false,
    after: 'whole',
    isChange: false,
    at,
  };
  const build = migrated([nose, whole('whole', 440), better]);
  expect([dry(build), massesOf(build).components]).toMatchObject([near(150, 440), [{ massG: 28 }]]);
  for (const edit of [deleteLine('better'), correctLine('better', { massG: 35 })])
    expect(dry(after(build, edit))).toEqual(near(150, 440));
});

test('a change of shape stays in doubt, with its masses where they had been moved to', () => {
  const build = migrated([whole('whole', 265), longerTube]);
  // Halfway along the tube that grew by 100.
  expect([dry(build), cause(build)]).toEqual([near(150, 315), 'reshaped']);
  expect(dry(after(build, forgetReshaping))).toEqual(near(150, 315));
});

test('a doubt that a weigh-in had cleared comes back when that is deleted', () => {
  const build = migrated([whole('first', 265), longerTube, whole('second', 400)]);
  expect([cause(build), cause(after(build, deleteLine('second')))]).toEqual([null, 'reshaped']);
});

test('a history whose rocket was lost is kept', () => {
  const { history } = migrateMasses({ rockets: {}, history: { r: [nose, whole('whole', 265), longerTube] } });
  expect(history.r.map(({ id }) => id)).toEqual(expect.arrayContaining(['nose', 'whole']));
});
