import fs from 'node:fs';
import { phone } from '@/services/device/fakes/phone';
import { aFleet, aLongLog, aNote, aRocket, recordsWith } from '@/services/fixtures/samples';
import { saveDraft } from '../build-log/drafts';
import { recordsReplaced } from '../events';
import {
  changeAppState,
  failOn,
  hangOn,
  heal,
  install,
  killedAtEveryStep,
  launch,
  wait,
} from '../fakes/launch';
import {
  backupFiles,
  edit,
  everythingStored,
  loseBackup,
  loseHeads,
  namesIn,
  recordsOf,
  restoredFrom,
  setAsideIn,
  statusOf,
  withoutNotices,
} from '../fakes/stored';
import { changeRocket, createExample, deleteRocket } from '../rockets/thunks';
import { settingsChanged } from '../settings/slice';
import { deleteSetAside } from './bring-back';
import { POINTER } from './keys';
import { openRecords, saveNow, SLOW_READ_MS, SLOW_SAVE_MS, startEmpty } from './thunks';

const fleet = aFleet(3, 4);
const [firstId, secondId] = Object.keys(fleet.rockets);

const UNREADABLE = [
  ['the loss of both heads', 'damaged', loseHeads],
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
    expect([statusOf(store), phone.changes]).toEqual([{ status: 'unreadable', cause, offer: null }, []]);
  });

  test('is set aside on starting empty, blocks no save, and can be deleted', async () => {
    heal();
    await store.dispatch(startEmpty());
    store.dispatch(createExample());
    await wait(1000);
    store = await launch();
    expect(namesIn(store)).toEqual(['Example sport rocket']);
    expect([...phone.database]).toEqual(expect.arrayContaining(stored));

    const [aside, ...others] = await setAsideIn(store);
    await store.dispatch(deleteSetAside(aside));
    expect([others, await setAsideIn(store)]).toEqual([[], []]);
    expect(everythingStored()).not.toContain('Rocket 1');
    expect(namesIn(await launch())).toEqual(['Example sport rocket']);
  });
});

test('after a failed read of the values, a retry opens everything: on iOS, which forgets them, from the backup', async () => {
  await install(fleet);
  const savedAt = new Date().toISOString();
  phone.fault = (call, keys) =>
    call === 'multiGet' && keys.includes(',') && Promise.reject(new Error('I/O error'));
  const store = await launch();
  expect(statusOf(store)).toEqual({
    status: 'unreadable',
    cause: 'failed',
    offer: { savedAt, isBackup: true },
  });
  heal();
  await store.dispatch(openRecords());
  expect(withoutNotices(store)).toEqual(fleet);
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
  expect(statusOf(await launch())).toEqual({ status: 'unreadable', cause: 'newer', offer: null });
});

test('an empty main store with an unreadable backup is not taken for a fresh install', async () => {
  await install(fleet);
  phone.database.clear();
  failOn('readFile');
  expect(statusOf(await launch())).toMatchObject({ status: 'unreadable', cause: 'failed' });
});

test.each(
  Object.entries({ 'the loss of both heads': loseHeads, 'a deleted database': () => phone.database.clear() }),
)('%s is restored from the backup, with its date, until that has been seen', async (_, inflict) => {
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
  expect([withoutNotices(third), restoredFrom(third)]).toEqual([recordsOf(first), savedAt]);
});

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
  expect(withoutNotices(await launch())).toEqual(fleet);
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
    expect(store.getState().session.saveFailure).toBeNull();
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
  expect(store.getState().session.saveFailure).toBe('unknown');
  expect(everythingStored()).not.toContain('Example');

  heal();
  store.dispatch(settingsChanged({ units: 'imperial' }));
  await wait(1000);
  expect(store.getState().session.saveFailure).toBeNull();
  expect(recordsOf(await launch())).toEqual(recordsOf(store));
});

test('a write that does not answer is shown as failed until it does', async () => {
  const store = await launch();
  let answer;
  phone.fault = (call) => call === 'multiSet' && new Promise((resolve) => (answer = resolve));
  store.dispatch(createExample());
  await wait(1000 + SLOW_SAVE_MS);
  expect(store.getState().session.saveFailure).toBe('unknown');
  heal();
  answer();
  await wait(1000);
  expect(store.getState().session.saveFailure).toBeNull();
});

test.each([NaN, Infinity, undefined, '0.6'])(
  'a Cd of %p is undone, said, and costs no other change',
  async (cd) => {
    await install(fleet);
    const store = await launch();
    store.dispatch(changeRocket(firstId, { cd }));
    store.dispatch(changeRocket(secondId, { name: 'Renamed' }));
    await wait(1000);
    expect(store.getState().session).toMatchObject({ changeRefused: true, saveFailure: null });
    expect(recordsOf(await launch()).rockets).toMatchObject({
      [firstId]: { cd: 0.75 },
      [secondId]: { name: 'Renamed' },
    });
  },
);

test('when the stores are cleared under the open app, the next save writes everything again', async () => {
  await install(fleet);
  const store = await launch();
  phone.database.clear();
  loseBackup();
  store.dispatch(createExample());
  await wait(1000);
  const reopened = await launch();
  expect([namesIn(reopened).length, recordsOf(reopened)]).toEqual([4, recordsOf(store)]);
});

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
    expect(wasKilled ? [before, after] : [after]).toContainEqual(withoutNotices(store));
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
        expect([withoutNotices(store), restoredFrom(store)]).toEqual([fleet, expect.any(String)]);
      },
    ));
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
    store.dispatch(saveDraft(rocket.id, 'new', { edits: { text: 'One more' } }));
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
