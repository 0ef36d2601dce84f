import fs from 'node:fs';
import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { pickOf } from '@/services/device/fakes/media';
import { phone } from '@/services/device/fakes/phone';
import { SEEDED } from '@/services/fixtures/arbitraries';
import { aFleet, aLongLog, aNote, aRocket, recordsWith } from '@/services/fixtures/samples';
import { addPhotos } from '../build-log/photo-picking';
import { entriesSaved, recordsReplaced } from '../events';
import {
  changeAppState,
  failOn,
  hangOn,
  heal,
  install,
  killedAtEveryStep,
  launch,
  settle,
  wait,
} from '../fakes/launch';
import { housekeepingChanged } from '../housekeeping';
import { changeRocket, createExample, deleteRocket } from '../rockets/thunks';
import { deleteAllData } from '../settings/delete-all';
import { settingsChanged } from '../settings/slice';
import { POINTER } from './keys';
import { deleteSetAside, listSetAside, recoverSetAside } from './set-aside';
import { openRecords, openSpareCopy, saveNow, SLOW_READ_MS, startEmpty } from './thunks';

const fleet = aFleet(3, 4);
const [firstId, secondId] = Object.keys(fleet.rockets);
const BACKUP = 'Documents/records';
const statusOf = (store) => store.getState().session.records;
const recordsOf = (store) => store.getState().records;
const restoredFrom = (store) => recordsOf(store).housekeeping.restoredFrom;
const withoutNotice = (store) => ({
  ...recordsOf(store),
  housekeeping: { ...recordsOf(store).housekeeping, restoredFrom: null },
});
const namesIn = (store) =>
  Object.values<any>(recordsOf(store).rockets)
    .map(({ name }) => name)
    .sort();
const loseBackup = () => fs.rmSync(phone.path(BACKUP), { recursive: true, force: true });
const backupFiles = () => phone.list(BACKUP).map((name) => phone.path(`${BACKUP}/${name}`));
const keyHolding = (text) =>
  [...phone.database].find(([key, value]) => key !== POINTER && value.includes(text))![0];
const edit = (key, change) => phone.database.set(key, change(phone.database.get(key)));
const everythingStored = () =>
  [...phone.database.values(), ...backupFiles().map((file) => fs.readFileSync(file, 'utf8'))].join();

const DAMAGE = {
  'one changed digit': () =>
    edit(keyHolding('"massG":25'), (json) => json.replace('"massG":25', '"massG":95')),
  'a cut-off value': () => edit(keyHolding('finCount'), (json) => json.slice(0, 30)),
  'a cut-off head': () => edit(keyHolding('"pieces"'), (json) => json.slice(0, 30)),
  'a cut-off pointer': () => edit(POINTER, (json) => json.slice(0, 30)),
  'a lost value': () => phone.database.delete(keyHolding('Sanded')),
  'a lost head': () => phone.database.delete(keyHolding('"pieces"')),
  'a lost pointer': () => phone.database.delete(POINTER),
};

const UNREADABLE = [
  ...Object.entries(DAMAGE).map(([fault, inflict]) => [fault, 'damaged', inflict]),
  ['a rejected listing', 'failed', () => failOn('getAllKeys')],
  ['a rejected read', 'failed', () => failOn('multiGet')],
  ['a read that never ends', 'slow', () => hangOn('multiGet')],
  ['a newer format', 'newer', () => edit(POINTER, (json) => json.replace(/"format":\d+/, '"format":99'))],
] as [string, string, () => void][];

test('a fresh install writes nothing until something changes', async () => {
  const store = await launch();
  await wait(5000);
  expect([statusOf(store), phone.changes]).toEqual([{ status: 'ready' }, []]);
  store.dispatch(createExample());
  await wait(500);
  expect(recordsOf(await launch())).toEqual(recordsOf(store));
});

test('opening and closing writes nothing', async () => {
  await install(fleet);
  phone.changes = [];
  await launch();
  await wait(1000);
  await changeAppState('background');
  expect(phone.changes).toEqual([]);
});

describe.each(UNREADABLE)('%s, with no backup', (_, cause, inflict) => {
  let stored, store;
  beforeEach(async () => {
    await install(fleet);
    loseBackup();
    inflict();
    stored = [...phone.database].filter(([key]) => key !== POINTER);
    phone.changes = [];
    store = await launch();
    await wait(SLOW_READ_MS);
  });

  test('is said, and causes no write', async () => {
    store.dispatch(settingsChanged({ units: 'imperial' }));
    await changeAppState('background');
    await wait(60_000);
    expect([statusOf(store), phone.changes]).toEqual([{ status: 'unreadable', cause, spareFrom: null }, []]);
  });

  test('is set aside on starting empty, blocks no save, and can be deleted', async () => {
    heal();
    await store.dispatch(startEmpty());
    store.dispatch(createExample());
    await wait(1000);
    store = await launch();
    expect(namesIn(store)).toEqual(['Example sport rocket']);
    expect([...phone.database]).toEqual(expect.arrayContaining(stored));

    const [aside, ...others] = await store.dispatch(listSetAside());
    await store.dispatch(deleteSetAside(aside));
    expect([others, await store.dispatch(listSetAside())]).toEqual([[], []]);
    expect(everythingStored()).not.toContain('Rocket 1');
    expect(namesIn(await launch())).toEqual(['Example sport rocket']);
  });
});

describe('set-aside data', () => {
  const tryAgain = async (store) =>
    store.dispatch(recoverSetAside((await store.dispatch(listSetAside()))[0]));
  beforeEach(() => install(fleet));

  test('joins the work done since', async () => {
    failOn('getAllKeys', 'getInfo');
    const store = await launch();
    heal();
    await store.dispatch(startEmpty());
    store.dispatch(createExample());
    expect(await tryAgain(store)).toMatchObject({ replacedSome: false });
    expect(await store.dispatch(listSetAside())).toEqual([]);
    const reopened = await launch();
    expect(namesIn(reopened)).toEqual(['Example sport rocket', 'Rocket 1', 'Rocket 2', 'Rocket 3']);
    expect(recordsOf(reopened).log).toEqual(fleet.log);
  });

  test('sets aside what it replaces, which can be brought back in turn', async () => {
    failOn('getAllKeys');
    const store = await launch();
    heal();
    await store.dispatch(openSpareCopy());
    store.dispatch(changeRocket(firstId, { name: 'Renamed' }));
    await wait(1000);
    expect(await tryAgain(store)).toMatchObject({ replacedSome: true });
    expect(namesIn(store)).toContain('Rocket 1');
    await wait(1000);
    await tryAgain(store);
    expect(namesIn(await launch())).toEqual(['Renamed', 'Rocket 2', 'Rocket 3']);
  });

  test('that is still damaged stays', async () => {
    loseBackup();
    DAMAGE['one changed digit']();
    const store = await launch();
    await store.dispatch(startEmpty());
    expect(await tryAgain(store)).toBe('damaged');
    expect([namesIn(store), (await store.dispatch(listSetAside())).length]).toEqual([[], 1]);
  });
});

test('after a failed read of the values, a retry opens everything: on iOS, which forgets them, from the backup', async () => {
  await install(fleet);
  const savedAt = new Date().toISOString();
  phone.fault = (call, keys) =>
    call === 'multiGet' && keys.includes(',') && Promise.reject(new Error('I/O error'));
  const store = await launch();
  expect(statusOf(store)).toEqual({ status: 'unreadable', cause: 'failed', spareFrom: savedAt });
  heal();
  await store.dispatch(openRecords());
  expect([withoutNotice(store), restoredFrom(store)]).toEqual([
    fleet,
    Platform.OS === 'ios' ? savedAt : null,
  ]);
});

test('a slow read opens by itself in the end', async () => {
  await install(fleet);
  phone.fault = (call) => call === 'getAllKeys' && new Promise((resolve) => setTimeout(resolve, 20_000));
  const store = await launch();
  await wait(20_000);
  expect([statusOf(store), recordsOf(store)]).toEqual([{ status: 'ready' }, fleet]);
});

test('newer data is not replaced by an older backup', async () => {
  await install(fleet);
  edit(POINTER, (json) => json.replace(/"format":\d+/, '"format":99'));
  expect(statusOf(await launch())).toEqual({ status: 'unreadable', cause: 'newer', spareFrom: null });
});

test('an empty main store with an unreadable backup is not taken for a fresh install', async () => {
  await install(fleet);
  phone.database.clear();
  failOn('readFile');
  expect(statusOf(await launch())).toMatchObject({ status: 'unreadable', cause: 'failed' });
});

test.each(Object.entries({ ...DAMAGE, 'a deleted database': () => phone.database.clear() }))(
  '%s is restored from the backup, with its date, until that has been seen',
  async (_, inflict) => {
    await install(fleet);
    await wait(60_000);
    const first = await launch();
    const savedAt = new Date().toISOString();
    await first.dispatch(deleteRocket(firstId));
    await first.dispatch(saveNow());
    await wait(60_000);
    inflict();

    expect(restoredFrom(await launch())).toBe(savedAt);
    loseBackup();
    const third = await launch();
    expect([withoutNotice(third), restoredFrom(third)]).toEqual([recordsOf(first), savedAt]);
  },
);

test.each([
  ['lost', loseBackup],
  [
    'damaged',
    () =>
      backupFiles().forEach((file) =>
        fs.writeFileSync(file, fs.readFileSync(file, 'utf8').replace('2', '9')),
      ),
  ],
])('a backup that is %s is made again at the next launch', async (_, inflict) => {
  await install(fleet);
  inflict();
  expect(restoredFrom(await launch())).toBeNull();
  phone.database.clear();
  expect(withoutNotice(await launch())).toEqual(fleet);
});

test.each([
  ['fails', failOn],
  ['hangs', hangOn],
])(
  'a backup that %s holds up neither opening nor saving, and never hides the latest work',
  async (_, inflict) => {
    await install(fleet);
    inflict('getInfo', 'readFile', 'writeFile');
    const store = await launch();
    for (let press = 1; press <= 5; press++) store.dispatch(changeRocket(firstId, { railLength: press }));
    await wait(500);
    expect(store.getState().session.saveFailed).toBe(false);
    expect(recordsOf(await launch()).rockets[firstId].railLength).toBe(5);
    heal();
    expect(recordsOf(await launch())).toEqual(recordsOf(store));
  },
);

test('a failed write is shown, never reaches the backup, and is retried on a change of another kind', async () => {
  await install(fleet);
  const store = await launch();
  failOn('multiSet');
  store.dispatch(createExample());
  await wait(1000);
  expect(store.getState().session.saveFailed).toBe(true);
  expect(everythingStored()).not.toContain('Example');

  heal();
  store.dispatch(settingsChanged({ units: 'imperial' }));
  await wait(1000);
  expect(store.getState().session.saveFailed).toBe(false);
  expect(recordsOf(await launch())).toEqual(recordsOf(store));
});

test.each([NaN, Infinity, undefined, '0.6'])(
  'a Cd of %p is taken back, said, and costs no other change',
  async (cd) => {
    await install(fleet);
    const store = await launch();
    store.dispatch(changeRocket(firstId, { cd }));
    store.dispatch(changeRocket(secondId, { name: 'Renamed' }));
    await wait(1000);
    expect(store.getState().session).toMatchObject({ changeRefused: true, saveFailed: false });
    expect(recordsOf(await launch()).rockets).toMatchObject({
      [firstId]: { cd: 0.75 },
      [secondId]: { name: 'Renamed' },
    });
  },
);

test('leaving the foreground writes at once', async () => {
  const store = await launch();
  store.dispatch(createExample());
  await changeAppState('background');
  expect(namesIn(await launch())).toEqual(['Example sport rocket']);
});

describe('a kill at every step', () => {
  const changed = {
    ...fleet,
    log: { ...fleet.log, [secondId]: [aNote({ id: secondId }, '2027-01-01T10:00', 'x'.repeat(600_000))] },
  };
  const installed = async () => (await install(fleet), launch());
  const saveOf = (records) => (store) => store.dispatch(recordsReplaced(records));

  async function expectOldOrNew(before, after, wasKilled) {
    const store = await launch();
    expect(statusOf(store)).toEqual({ status: 'ready' });
    expect(wasKilled ? [before, after] : [after]).toContainEqual(withoutNotice(store));
    // The next save must also work, over whatever the kill left.
    const id = store.dispatch(createExample());
    await wait(1000);
    phone.database.clear();
    expect(recordsOf(await launch()).rockets).toHaveProperty([id]);
  }

  test('of a save leaves the old state or the new', () =>
    killedAtEveryStep(installed, saveOf(changed), (wasKilled) => expectOldOrNew(fleet, changed, wasKilled)));

  test('of a save does so in the backup alone', () =>
    killedAtEveryStep(
      installed,
      saveOf(changed),
      (wasKilled) => (phone.database.clear(), expectOldOrNew(fleet, changed, wasKilled)),
    ));

  test('of the very first save leaves nothing or everything', () =>
    killedAtEveryStep(launch, saveOf(fleet), (wasKilled) =>
      expectOldOrNew(recordsWith({}), fleet, wasKilled),
    ));

  test('of a restoration still ends in the backup, announced', () =>
    killedAtEveryStep(
      async () => (await install(fleet), phone.database.clear()),
      launch,
      async () => {
        const store = await launch();
        expect([withoutNotice(store), restoredFrom(store)]).toEqual([fleet, expect.any(String)]);
      },
    ));

  test('of "Delete all data" leaves everything with its photos, or nothing', () =>
    killedAtEveryStep(
      async () => {
        const store = await installed();
        phone.nextPick = pickOf('upright.jpg');
        await store.dispatch(addPhotos({ rocketId: firstId, noteId: null }, 'library'));
        await wait(1000);
        return store;
      },
      (store) => store.dispatch(deleteAllData()),
      async (wasKilled) => {
        const found = [namesIn(await launch()).length, phone.list('Documents/photos').length];
        expect([[0, 0], ...(wasKilled ? [[3, 2]] : [])]).toContainEqual(found);
        if (found[0] === 0) expect(everythingStored()).not.toContain('Rocket 1');
      },
    ));
});

describe('"Delete all data"', () => {
  test('empties both stores, and what was set aside', async () => {
    await install(fleet);
    DAMAGE['a cut-off value']();
    const store = await launch();
    await store.dispatch(deleteAllData());
    expect(everythingStored()).not.toMatch(/Rocket 1|Sanded/);
    store.dispatch(createExample());
    await wait(1000);
    expect(namesIn(await launch())).toEqual(['Example sport rocket']);
  });

  test('is not undone by a backup that refuses, and says that it is unfinished', async () => {
    await install(fleet);
    const store = await launch();
    failOn('writeFile', 'unlink');
    await expect(store.dispatch(deleteAllData())).rejects.toThrow();
    expect(namesIn(await launch())).toEqual([]);
    heal();
    await launch();
    expect(everythingStored()).not.toContain('Rocket 1');
  });
});

test.each([
  [500, 20],
  [1, 10_000],
])(
  'with %i rockets of %i entries, a new note writes about a hundredth of the data',
  async (rockets, entries) => {
    const large = aFleet(rockets, entries);
    await install(large);
    const store = await launch();
    const [rocket] = Object.values(large.rockets);
    const wholeBytes = phone.bytesWritten;
    phone.bytesWritten = 0;
    const encode = jest.spyOn(JSON, 'stringify');
    store.dispatch(
      entriesSaved({ rocketId: rocket.id, entries: [aNote(rocket, '2027-01-01T10:00', 'One more')] }),
    );
    await wait(1000);
    const encodedChars = encode.mock.results.reduce((sum, { value }) => sum + value.length, 0);
    encode.mockRestore();
    expect(wholeBytes).toBeGreaterThan(12e6);
    expect(phone.bytesWritten).toBeLessThan(220_000);
    expect(encodedChars).toBeLessThan(110_000);
    expect(JSON.stringify(recordsOf(await launch()).log)).toBe(JSON.stringify(recordsOf(store).log));
  },
);

test.each(['', 'x'])('one huge log of emoji comes back whole (shifted by %j)', async (shift) => {
  const rocket = aRocket();
  const log = aLongLog(rocket, 60).map((entry, at) => ({
    ...entry,
    text: (at ? '' : shift) + '🚀'.repeat(19_000),
  }));
  const records = recordsWith({ rockets: [rocket], log });
  await install(records);
  loseBackup();
  expect(recordsOf(await launch())).toEqual(records);
});

test('no run of edits, faults and kills opens an older state than was confirmed without saying so', async () => {
  const CALLS = [
    'getAllKeys',
    'multiGet',
    'multiSet',
    'multiRemove',
    'getInfo',
    'readFile',
    'writeFile',
    'unlink',
  ];
  const step = fc.record({
    act: fc.constantFrom('edit', 'edit', 'launch'),
    failing: fc.subarray(CALLS, { maxLength: 2 }),
    goodCalls: fc.nat(6),
    changesBeforeKill: fc.oneof(fc.constant(Infinity), fc.nat(8)),
    databaseFailsToOpen: fc.nat(7).map((roll) => roll === 0),
  });
  const seen = { announced: 0, blocked: 0, older: 0 };

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
      phone.reset();
      await install(fleet);
      let store = await launch();
      let [typed, confirmed] = [1000, 1000];
      for (const { act, failing, goodCalls, changesBeforeKill, databaseFailsToOpen } of steps) {
        let calls = 0;
        phone.fault = (call) =>
          failing.includes(call) && calls++ >= goodCalls % 3 && Promise.reject(new Error('I/O'));
        const isRunning = phone.changesBeforeKill >= 0 && statusOf(store).status === 'ready';
        phone.changesBeforeKill = changesBeforeKill;
        if (act === 'edit' && isRunning) {
          const value = ++typed;
          // An edit follows the user's having seen any notice.
          store.dispatch(housekeepingChanged({ restoredFrom: null }));
          store.dispatch(changeRocket(firstId, { railLength: value }));
          void store.dispatch(saveNow()).then((saved) => saved && (confirmed = value));
          await settle();
          continue;
        }
        phone.databaseFailsToOpen = databaseFailsToOpen;
        jest.setSystemTime(Date.now() + 1000);
        store = await launch();
        if (statusOf(store).spareFrom && goodCalls > 3) void store.dispatch(openSpareCopy());
        await settle();
        if (statusOf(store).status !== 'ready') {
          expect(statusOf(store).status).toBe('unreadable');
          seen.blocked++;
          continue;
        }
        const opened = recordsOf(store).rockets[firstId].railLength;
        expect(recordsOf(store).log).toEqual(fleet.log);
        if (restoredFrom(store)) {
          seen.announced++;
          seen.older += Number(opened < confirmed);
          confirmed = Math.min(opened, confirmed);
        } else expect(opened).toBeGreaterThanOrEqual(confirmed);
      }
    }),
    { ...SEEDED, numRuns: 120 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(3);
});
