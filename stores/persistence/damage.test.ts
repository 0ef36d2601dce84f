import { phone } from '@/services/device/fakes/phone';
import { aFleet, byId, ESTES_C6, nextId } from '@/services/fixtures/samples';
import { bundledMotor } from '@/services/motors/library';
import { DEFAULT_SETTINGS } from '@/services/records';
import { install, launch, wait } from '../fakes/launch';
import {
  damage,
  edit,
  headKey,
  keyOf,
  loseBackup,
  lossesOf,
  namesIn,
  recordsOf,
  restoredFrom,
  setAsideIn,
  statusOf,
  storedPieces,
  withoutNotices,
} from '../fakes/stored';
import { selectVerdict } from '../rockets/selectors';
import { changeRocket, createExample } from '../rockets/thunks';
import { settingsChanged } from '../settings/slice';
import { bringBack } from './bring-back';
import formatTwo from './migrations/fixtures/format-2.json';
import { POINTER } from './keys';
import { openOffered, startEmpty } from './thunks';

const fleet = aFleet(3, 4);
const [firstId] = Object.keys(fleet.rockets);

const HARMS = [
  ['one changed character', damage],
  ['a cut', (key) => edit(key, (json) => json.slice(0, json.length / 2))],
  ['a removal', (key) => phone.database.delete(key)],
] as const;

describe.each(HARMS)('%s', (_, harm) => {
  beforeEach(() => install(fleet));

  async function expectNothingLost() {
    const store = await launch();
    expect([recordsOf(store), await setAsideIn(store)]).toEqual([fleet, []]);
    // The launch has mended the main store, so the same harm again costs nothing either.
    loseBackup();
    harm(headKey());
    expect(recordsOf(await launch())).toEqual(fleet);
  }

  test('in a piece costs nothing while the backup has it', () => (harm(keyOf('log')), expectNothingLost()));

  test('in the head costs nothing, even with no backup', () => (
    loseBackup(),
    harm(headKey()),
    expectNothingLost()
  ));

  test('in the pointer costs nothing, even with no backup', () => {
    loseBackup();
    if (harm === damage) edit(POINTER, (json) => json.replace('.head', '7.head'));
    else harm(POINTER);
    return expectNothingLost();
  });

  test('in the settings, with no backup, costs only the settings, is named, and erases nothing', async () => {
    (await launch()).dispatch(settingsChanged({ units: 'imperial' }));
    await wait(1000);
    loseBackup();
    harm(keyOf('settings'));
    const stored = [...phone.database].filter(([key]) => key !== POINTER);

    await launch();
    const store = await launch();
    expect(withoutNotices(store)).toEqual({ ...fleet, settings: DEFAULT_SETTINGS });
    expect([lossesOf(store), restoredFrom(store)]).toEqual([[{ slice: 'settings', rockets: [] }], null]);
    expect([...phone.database]).toEqual(expect.arrayContaining(stored));
    expect(await setAsideIn(store)).toHaveLength(1);
  });
});

test('a lost piece of a long log takes only its own entries, and names every rocket that lost some', async () => {
  const large = aFleet(12, 40);
  await install(large);
  loseBackup();
  const [, key] = storedPieces().filter(([slice]) => slice === 'log')[2];
  const lost = JSON.parse(phone.database.get(key)!);
  damage(key);

  const store = await launch();
  const idsIn = (log) => Object.values<any>(log).flatMap((entries) => entries.map(({ id }) => id));
  expect(idsIn(recordsOf(store).log)).toEqual(idsIn(large.log).filter((id) => !idsIn(lost).includes(id)));
  const [{ rockets }] = lossesOf(store);
  expect(rockets).toEqual(expect.arrayContaining(Object.keys(lost).map((id) => large.rockets[id].name)));
  expect(rockets.length).toBeLessThanOrEqual(Object.keys(lost).length + 2);
});

describe('no green chip comes from what is left', () => {
  const greenIn = (store) =>
    Object.keys(recordsOf(store).rockets).filter(
      (id) => selectVerdict(store.getState(), id)!.tone === 'stable',
    );

  test('of the masses, whichever piece is lost, until they are brought back whole', async () => {
    const large = aFleet(40, 0);
    await install(large);
    const keys = storedPieces().flatMap(([slice, key]) => (slice === 'history' ? key : []));
    const stored = [...phone.database];
    expect([keys.length > 2, greenIn(await launch()).length]).toEqual([true, 40]);

    for (const key of keys) {
      phone.reset();
      phone.database = new Map(stored);
      const touched = Object.keys(JSON.parse(phone.database.get(key)!));
      const mend = damage(key);
      const store = await launch();
      expect(greenIn(store).filter((id) => touched.includes(id))).toEqual([]);
      expect(greenIn(store).length).toBeGreaterThanOrEqual(40 - touched.length - 2);

      mend();
      await store.dispatch(bringBack((await setAsideIn(store))[0]));
      await wait(1000);
      expect(greenIn(store)).toHaveLength(40);
    }
  });

  test('of a rocket whose custom motor is lost', async () => {
    const motor = { ...bundledMotor(ESTES_C6)!, id: nextId(), source: 'custom' };
    const rockets = { ...fleet.rockets, [firstId]: { ...fleet.rockets[firstId], selectedMotorId: motor.id } };
    await install({ ...fleet, rockets, motors: byId([motor]) });
    expect(greenIn(await launch())).toHaveLength(3);
    loseBackup();
    damage(keyOf('motors'));
    expect(greenIn(await launch())).toEqual(Object.keys(rockets).slice(1));
  });

  test.each(['rockets', 'components', 'weighIns'])('of format 2, without its %s', async (lost) => {
    phone.database = new Map(Object.entries(formatTwo));
    damage(keyOf(lost));
    const store = await launch();
    for (const lines of Object.values<any>(recordsOf(store).history)) expect(lines.at(-1).kind).toBe('lost');
    expect([Object.keys(recordsOf(store).history).length, greenIn(store)]).toEqual([2, []]);
  });
});

test('the notes of a rocket whose design is lost can still be opened', async () => {
  await install(fleet);
  loseBackup();
  for (const [slice, key] of storedPieces()) if (slice === 'rockets') damage(key);
  const store = await launch();
  expect(namesIn(store)).toEqual(['Lost design 1', 'Lost design 2', 'Lost design 3']);
  expect([Object.keys(recordsOf(store).rockets), recordsOf(store).log]).toEqual([
    Object.keys(fleet.rockets),
    fleet.log,
  ]);
});

test('only the lost designs that left rows behind are counted', async () => {
  const { [firstId]: none, ...history } = fleet.history;
  await install({ ...fleet, history, log: {} });
  loseBackup();
  damage(keyOf('rockets'));
  const store = await launch();
  const standIns = ['Lost design 1', 'Lost design 2'];
  expect([namesIn(store), lossesOf(store)]).toEqual([standIns, [{ slice: 'rockets', rockets: standIns }]]);
});

test('a whole backup that is behind is preferred to part of the latest save, and is announced', async () => {
  await install(fleet);
  const store = await launch();
  phone.fault = (call) => call === 'writeFile' && Promise.reject(new Error('I/O error'));
  store.dispatch(changeRocket(firstId, { name: 'Renamed' }));
  await wait(1000);
  damage([...phone.database].find(([, json]) => json.includes('Renamed'))![0]);
  const reopened = await launch();
  expect([withoutNotices(reopened), restoredFrom(reopened)]).toEqual([fleet, expect.any(String)]);
});

test('past a piece that always fails to read, the user can open the rest', async () => {
  await install(fleet);
  loseBackup();
  const unreadable = keyOf('parts');
  const listed = new Map(phone.database);
  phone.fault = (call, keys) => {
    if (call !== 'multiGet' || !keys.includes(unreadable)) return;
    // A browser, unlike iOS, forgets nothing over a failed read.
    phone.database.delete = () => false;
    throw new Error('NotReadableError');
  };
  const store = await launch();
  expect([statusOf(store), [...phone.database]]).toMatchObject([
    { cause: 'failed', offer: { isBackup: false } },
    [...listed],
  ]);
  await store.dispatch(openOffered());
  expect([withoutNotices(store), lossesOf(store)]).toEqual([fleet, [{ slice: 'parts', rockets: [] }]]);
});

describe('in format 2', () => {
  const pieces = JSON.parse(formatTwo[JSON.parse(formatTwo[POINTER]).head]).pieces;

  test.each(HARMS)(
    'after %s in its only head, the app can start empty, and keeps the rest',
    async (_, harm) => {
      phone.database = new Map(Object.entries(formatTwo));
      harm(headKey());
      const stored = [...phone.database].filter(([key]) => key !== POINTER);
      const store = await launch();
      expect(statusOf(store)).toEqual({ status: 'unreadable', cause: 'damaged', offer: null });
      await store.dispatch(startEmpty());
      store.dispatch(createExample());
      await wait(1000);
      const reopened = await launch();
      expect([namesIn(reopened), (await setAsideIn(reopened)).length]).toEqual([['Example sport rocket'], 1]);
      expect([...phone.database]).toEqual(expect.arrayContaining(stored));
    },
  );

  test.each<[string, string]>(pieces)(
    'damage to %s costs only that, and the app goes on saving',
    async (slice, key) => {
      phone.database = new Map(Object.entries(formatTwo));
      const whole = recordsOf(await launch());
      phone.reset();
      phone.database = new Map(Object.entries(formatTwo));
      damage(key);

      const store = await launch();
      expect(lossesOf(store)).toMatchObject([{ slice }]);
      expect(Object.keys(recordsOf(store).rockets).sort()).toEqual(Object.keys(whole.rockets).sort());
      for (const other of ['log', 'motors', 'parts', 'templates', 'settings'].filter(
        (each) => each !== slice,
      ))
        expect(recordsOf(store)[other]).toEqual(whole[other]);
      store.dispatch(createExample());
      await wait(1000);
      expect(namesIn(await launch())).toHaveLength(3);
    },
  );
});
