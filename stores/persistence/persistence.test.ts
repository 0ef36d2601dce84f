import fs from 'node:fs';
import { phone } from '@/services/device/fakes/phone';
import { aFleet, aLongLog, aNote, aRocket, recordsWith } from '@/services/fixtures/records';
import { changeAppState, install, launch, openArchive, settle, STORES, wait } from '../fakes/launch';
import { createExample, deleteRocket } from '../rockets/thunks';
import { deleteAllData } from '../settings/delete-all';
import { settingsChanged } from '../settings/slice';
import { readStores } from './reading';
import { openRecords, openSpareCopy, SLOW_READ_MS, startEmpty } from './thunks';

const fleet = aFleet(3, 4);
const SPARE = 'Documents/records';
const statusOf = (store) => store.getState().session.records;
const namesIn = (store) =>
  Object.values<any>(store.getState().records.rockets)
    .map(({ name }) => name)
    .sort();
const loseSpare = () => fs.rmSync(phone.path(SPARE), { recursive: true });
const keyOf = (part) => [...phone.database.keys()].find((key) => key.includes(part))!;
const edit = (part, change) => phone.database.set(keyOf(part), change(phone.database.get(keyOf(part))));
const failOn = (...calls) =>
  (phone.fault = (call) => calls.includes(call) && Promise.reject(new Error('I/O error')));
const heal = () => (phone.fault = () => undefined);

const DAMAGE = {
  'a cut-off value': () => edit('rockets', (json) => json.slice(0, 30)),
  'a cut-off index': () => edit('index', (json) => json.slice(0, 30)),
  'a lost value': () => phone.database.delete(keyOf('log')),
  'a lost index': () => phone.database.delete(keyOf('index')),
  'a field of the wrong type': () =>
    edit('rockets', (json) => json.replace('"finCount":3', '"finCount":"3"')),
  'null for a piece': () => edit('log', () => 'null'),
  'a list for a piece': () => edit('log', () => '[]'),
};

const UNREADABLE = [
  ...Object.entries(DAMAGE).map(([fault, inflict]) => [fault, 'damaged', inflict]),
  ['a rejected listing', 'failed', () => failOn('getAllKeys')],
  ['a rejected read', 'failed', () => failOn('multiGet')],
  ['a read that comes back null', 'failed', () => (phone.fault = (call) => call === 'multiGet' && 'null')],
  [
    'a read that never ends',
    'slow',
    () => (phone.fault = (call) => call === 'multiGet' && new Promise(() => undefined)),
  ],
  ['a newer format', 'newer', () => edit('index', (json) => json.replace('"format":1', '"format":2'))],
] as [string, string, () => void][];

test('a fresh install writes nothing until something changes', async () => {
  const store = await launch();
  await wait(5000);
  expect(statusOf(store)).toEqual({ status: 'ready' });
  expect(phone.changes).toEqual([]);

  store.dispatch(createExample());
  await wait(1000);
  expect((await launch()).getState().records).toEqual(store.getState().records);
});

describe.each(UNREADABLE)('%s, with no spare', (_, cause, inflict) => {
  let stored, store;
  beforeEach(async () => {
    await install(fleet);
    loseSpare();
    inflict();
    stored = [...phone.database];
    phone.changes = [];
    store = await launch();
    await wait(SLOW_READ_MS);
  });

  test('is said, and causes no write', async () => {
    store.dispatch(settingsChanged({ units: 'imperial' }));
    await changeAppState('background');
    await wait(60_000);
    expect(statusOf(store)).toEqual({ status: 'unreadable', cause, hasSpare: false });
    expect(phone.changes).toEqual([]);
  });

  test('is kept aside on starting empty', async () => {
    await store.dispatch(startEmpty());
    heal();
    store.dispatch(createExample());
    await wait(1000);
    expect(namesIn(await launch())).toEqual(['Example sport rocket']);
    expect([...phone.database]).toEqual(expect.arrayContaining(stored));
  });
});

test('a retry opens everything once the storage answers', async () => {
  await install(fleet);
  failOn('multiGet');
  const store = await launch();
  expect(statusOf(store)).toEqual({ status: 'unreadable', cause: 'failed', hasSpare: true });
  heal();
  await store.dispatch(openRecords());
  expect(store.getState().records).toEqual(fleet);
});

test('a slow read opens by itself in the end', async () => {
  await install(fleet);
  phone.fault = (call) => call === 'getAllKeys' && new Promise((resolve) => setTimeout(resolve, 20_000));
  const store = await launch();
  await wait(20_000);
  expect(statusOf(store)).toEqual({ status: 'ready' });
  expect(store.getState().records).toEqual(fleet);
});

test('when reads keep failing, the user can open the spare', async () => {
  await install(fleet);
  failOn('multiGet');
  const store = await launch();
  await store.dispatch(openSpareCopy());
  expect(store.getState().records).toEqual(fleet);
});

test('newer data is not replaced by an older spare', async () => {
  await install(fleet);
  edit('index', (json) => json.replace('"format":1', '"format":2'));
  expect(statusOf(await launch())).toEqual({ status: 'unreadable', cause: 'newer', hasSpare: false });
});

test('an empty main store with an unreadable spare is not taken for a fresh install', async () => {
  await install(fleet);
  phone.database.clear();
  failOn('readFile');
  expect(statusOf(await launch())).toMatchObject({ status: 'unreadable', cause: 'failed' });
});

test.each(Object.entries({ ...DAMAGE, 'a deleted database': () => phone.database.clear() }))(
  '%s is restored from the spare, without what the user deleted',
  async (_, inflict) => {
    await install(fleet);
    const first = await launch();
    await first.dispatch(deleteRocket(Object.keys(fleet.rockets)[0]));
    await wait(1000);
    inflict();

    const second = await launch();
    expect(second.getState().session.restoredFromSpare).toBe(true);
    expect(namesIn(second)).toEqual(['Rocket 2', 'Rocket 3']);
    await wait(1000);
    loseSpare();
    expect((await launch()).getState().records).toEqual(first.getState().records);
  },
);

test('a lost spare, as after a cloud restore, is made again', async () => {
  await install(fleet);
  loseSpare();
  expect((await launch()).getState().session.restoredFromSpare).toBe(false);
  await wait(1000);
  phone.database.clear();
  expect((await launch()).getState().records).toEqual(fleet);
});

test.each([[['multiSet']], [['writeFile']], [['multiSet', 'writeFile']]])(
  'a failed %s is shown, kept in memory, and retried on a change of another kind',
  async (calls) => {
    const store = await launch();
    failOn(...calls);
    store.dispatch(createExample());
    await wait(1000);
    expect(store.getState().session.saveFailed).toBe(true);

    heal();
    store.dispatch(settingsChanged({ units: 'imperial' }));
    await wait(1000);
    expect(store.getState().session.saveFailed).toBe(false);
    for (const only of Object.values(STORES)) {
      expect((await readStores({ main: only, spare: only })).snapshot?.records).toEqual(
        store.getState().records,
      );
    }
  },
);

test('work that only the spare could take is there after a restart', async () => {
  await install(fleet);
  const store = await launch();
  phone.databaseLimitBytes = 0;
  store.dispatch(createExample());
  await wait(1000);
  expect(namesIn(await launch())).toContain('Example sport rocket');
});

test('leaving the foreground writes at once', async () => {
  const store = await launch();
  store.dispatch(createExample());
  await changeAppState('background');
  expect(namesIn(await launch())).toEqual(['Example sport rocket']);
});

describe('a kill at every step', () => {
  const [goneId, keptId] = Object.keys(fleet.rockets);
  const without = ({ [goneId]: _, ...rest }) => rest;
  const changed = {
    ...fleet,
    rockets: without(fleet.rockets),
    components: without(fleet.components),
    log: {
      ...without(fleet.log),
      [keptId]: [aNote({ id: keptId }, '2027-01-01T10:00', 'x'.repeat(600_000))],
    },
  };

  /** Runs `work` again and again, killed one change later each time, and gives what opens afterwards. */
  async function outcomesOf(before, work, afterKill = () => undefined) {
    const outcomes: unknown[] = [];
    for (let step = 0, finished = false; !finished; step++) {
      phone.reset();
      if (before) await install(before);
      const archive = await openArchive();
      phone.changesBeforeKill = step;
      void work(archive).then(() => (finished = true));
      await settle();
      phone.changesBeforeKill = Infinity;
      afterKill();

      const { obstacle, snapshot } = await readStores(STORES);
      outcomes.push(obstacle ?? snapshot?.records ?? 'empty');
      if (obstacle) continue;
      // The next save must also work, over whatever the kill left.
      await install(fleet);
      expect((await readStores(STORES)).snapshot?.records).toEqual(fleet);
    }
    expect(outcomes.length).toBeGreaterThan(10);
    return outcomes;
  }

  function expectOldThenNew(outcomes, before, after) {
    for (const outcome of outcomes) expect([before, after]).toContainEqual(outcome);
    expect(outcomes[0]).toEqual(before);
    expect(outcomes.at(-1)).toEqual(after);
  }

  test('of a save leaves the old state or the new', async () => {
    expectOldThenNew(await outcomesOf(fleet, (archive) => archive.save(changed)), fleet, changed);
  });

  test('of a save does so in each store alone', async () => {
    for (const lose of [loseSpare, () => phone.database.clear()]) {
      expectOldThenNew(await outcomesOf(fleet, (archive) => archive.save(changed), lose), fleet, changed);
    }
  });

  test('of the very first save leaves nothing or everything', async () => {
    expectOldThenNew(await outcomesOf(null, (archive) => archive.save(fleet)), 'empty', fleet);
  });

  test('of erasing leaves everything or nothing', async () => {
    expectOldThenNew(await outcomesOf(fleet, (archive) => archive.erase(recordsWith({}))), fleet, 'empty');
  });
});

test('200 rockets and 5,000 entries fit Android’s limits, and an edit writes little', async () => {
  const large = aFleet(200, 25);
  await install(large);
  loseSpare();
  const store = await launch();
  expect(store.getState().records).toEqual(large);
  expect(Math.max(...[...phone.database.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
    1e6,
  );

  await wait(1000);
  phone.changes = [];
  store.dispatch(settingsChanged({ units: 'imperial' }));
  await wait(1000);
  expect(phone.changes.filter((change) => change.startsWith('multiSet'))).toHaveLength(2);
});

test.each(['', 'x'])('one huge log of emoji comes back whole (shifted by %j)', async (shift) => {
  const rocket = aRocket();
  const log = aLongLog(rocket, 60).map((entry, at) => ({
    ...entry,
    text: (at ? '' : shift) + '🚀'.repeat(19_000),
  }));
  const records = recordsWith({ rockets: [rocket], log });
  await install(records);
  loseSpare();
  expect((await launch()).getState().records).toEqual(records);
});

test('"Delete all data" empties both stores, and what was kept aside', async () => {
  await install(fleet);
  DAMAGE['a cut-off value']();
  const store = await launch();
  await wait(1000);
  await store.dispatch(deleteAllData());
  await wait(1000);
  expect([phone.database.size, phone.list(SPARE)]).toEqual([0, []]);

  store.dispatch(createExample());
  await wait(1000);
  expect(namesIn(await launch())).toEqual(['Example sport rocket']);
});
