import { DEFAULT_TEMPLATE } from '@/services/checklists';
import { pickOf } from '@/services/device/fakes/media';
import { phone } from '@/services/device/fakes/phone';
import { aFleet, aPart } from '@/services/fixtures/samples';
import { addPhotos } from '../build-log/photo-picking';
import { stepDeleted } from '../checklists/slices';
import { failOn, heal, install, launch, settle, wait } from '../fakes/launch';
import {
  damage,
  everythingStored,
  failureOf,
  fillStore,
  headKey,
  keyOf,
  loseBackup,
  namesIn,
  photoFilesLeft,
  recordsOf,
  setAsideIn,
  statusOf,
} from '../fakes/stored';
import { tablesIn } from '../fakes/tables';
import { partSaved } from '../inventory/slice';
import { createExample, deleteRocket } from '../rockets/thunks';
import { deleteAllData } from '../settings/delete-all';
import { bringBack, deleteSetAside } from './bring-back';
import { POINTER, withChecksum } from './keys';
import formatTwo from './migrations/fixtures/format-2.json';
import formatThree from './migrations/fixtures/format-3.json';
import { RESERVE } from './reserve';
import { startEmpty } from './thunks';

const fleet = aFleet(3, 40);
const [firstId, secondId] = Object.keys(fleet.rockets);
const ALL_THREE = ['Rocket 1', 'Rocket 2', 'Rocket 3'];
const reserveLeft = () => RESERVE.filter((key) => phone.database.has(key)).length;
const deleteFirstSetAside = async (store) => store.dispatch(deleteSetAside((await setAsideIn(store))[0]));

afterEach(settle);

async function installWithPhoto(records = fleet) {
  await install(records);
  const store = await launch();
  phone.nextPick = pickOf('upright.jpg');
  await store.dispatch(addPhotos({ rocketId: Object.keys(records.rockets)[0], noteId: null }, 'library'));
  await wait(1000);
  fillStore();
  return store;
}

describe('with the storage full', () => {
  let store;
  beforeEach(async () => void (store = await installWithPhoto()));

  test('an addition is not saved, and the cause is known', async () => {
    store.dispatch(createExample());
    await wait(1000);
    expect([failureOf(store), reserveLeft()]).toEqual(['full', 4]);
  });

  test('rockets can be deleted one after another, which makes room for a new one', async () => {
    await store.dispatch(deleteRocket(secondId));
    await wait(1000);
    expect(failureOf(store)).toBeNull();
    await store.dispatch(deleteRocket(firstId));
    store.dispatch(createExample());
    await wait(1000);
    expect([failureOf(store), photoFilesLeft()]).toEqual([null, []]);
    expect(recordsOf(await launch())).toEqual(recordsOf(store));
  });

  test('any deletion is saved, with more than it deleted, and again once the store has filled up anew', async () => {
    for (const step of DEFAULT_TEMPLATE.steps.slice(0, 2)) {
      for (const name of ['Wadding', 'Igniters'])
        store.dispatch(partSaved({ ...aPart(name, 'other', 1, 0), notes: 'x'.repeat(500) }));
      await wait(1000);
      expect(failureOf(store)).toBe('full');
      store.dispatch(stepDeleted({ templateId: DEFAULT_TEMPLATE.id, stepId: step.id }));
      await wait(1000);
      expect(failureOf(store)).toBeNull();
      fillStore();
    }
    expect(Object.keys(recordsOf(await launch()).parts)).toHaveLength(4);
  });

  test('a deleted rocket’s photos go even if nothing at all can be written', async () => {
    phone.databaseLimitBytes = 0;
    await store.dispatch(deleteRocket(firstId));
    expect([failureOf(store), photoFilesLeft()]).toEqual(['full', []]);
  });

  test('all data goes even if nothing at all can be written', async () => {
    phone.databaseLimitBytes = 0;
    await store.dispatch(deleteAllData());
    expect([everythingStored(), photoFilesLeft()]).toEqual(['', []]);
    const reopened = await launch();
    expect([statusOf(reopened), namesIn(reopened)]).toEqual([{ status: 'ready' }, []]);
  });
});

describe('with damage too', () => {
  async function openDamaged(records) {
    await installWithPhoto(records);
    loseBackup();
    damage(keyOf('runs'));
    return launch();
  }
  // Its text is more than the reserve could hold.
  const large = aFleet(3, 300);

  test('what can be read is saved in the reserve’s room, and the set-aside data can then go', async () => {
    const store = await openDamaged(fleet);
    expect([failureOf(store), await deleteFirstSetAside(store)]).toEqual([null, true]);
    const reopened = await launch();
    expect([namesIn(reopened), await setAsideIn(reopened)]).toEqual([ALL_THREE, []]);
  });

  test('if that does not fit, the only stored copy is not deleted', async () => {
    const store = await openDamaged(large);
    expect([failureOf(store), await deleteFirstSetAside(store)]).toEqual(['full', false]);
    const reopened = await launch();
    expect(namesIn(reopened)).toEqual(ALL_THREE);
    phone.databaseLimitBytes = Infinity;
    expect(await deleteFirstSetAside(reopened)).toBe(true);
    expect(recordsOf(await launch()).log).toEqual(recordsOf(store).log);
  });

  test('deleting photos still makes room', async () => {
    const store = await openDamaged(large);
    await store.dispatch(deleteRocket(Object.keys(large.rockets)[0]));
    expect(photoFilesLeft()).toEqual([]);
  });
});

describe('data that was set aside by starting empty', () => {
  let store;
  beforeEach(async () => {
    await install(fleet);
    failOn('getAllKeys');
    store = await launch();
    heal();
    await store.dispatch(startEmpty());
    fillStore();
  });

  test('can be deleted to make room', async () => {
    store.dispatch(createExample());
    expect([await deleteFirstSetAside(store), failureOf(store)]).toEqual([true, null]);
  });

  test('but not once it is back in use and unsaved', async () => {
    await store.dispatch(bringBack((await setAsideIn(store))[0]));
    expect([failureOf(store), await deleteFirstSetAside(store)]).toEqual(['full', false]);
  });
});

describe('an upgrade from format 3', () => {
  /** The fixture with a megabyte of notes, in the full store of release 1.2. */
  function installFormatThree(reserveChars) {
    const { log, ...tables } = tablesIn(formatThree);
    const [rocketId] = Object.keys(log);
    const note = log[rocketId].find(({ kind }) => kind === 'note');
    const notes = Array.from({ length: 10 }, (_, at) => ({
      [rocketId]: [{ ...note, flight: null, id: `00${at}`, text: 'x'.repeat(100_000) }],
    }));
    const pieces = [...Object.entries(tables), ...notes.map((table) => ['log', table])].map(
      ([slice, table], at) => [slice, withChecksum(`records2.0.5.${at}`, JSON.stringify(table))] as const,
    );
    const head = withChecksum(
      'records2.0.5.head',
      JSON.stringify({ format: 3, pieces: pieces.map(([slice, [key]]) => [slice, key]) }),
    );
    phone.database = new Map([
      ...pieces.map(([, entry]) => entry),
      head,
      [POINTER, JSON.stringify({ format: 3, head: head[0] })],
      ['records-reserve', 'r'.repeat(reserveChars)],
    ]);
    fillStore();
  }

  test('fits in the reserve, since the pieces that it does not change are not written again', async () => {
    installFormatThree(300_000);
    const store = await launch();
    expect([failureOf(store), JSON.parse(phone.database.get(POINTER)!).format]).toEqual([null, 4]);
    await wait(1000);
    const main = new Map(phone.database);
    phone.database.clear();
    phone.databaseLimitBytes = Infinity;
    expect(recordsOf(await launch()).log).toEqual(recordsOf(store).log);
    loseBackup();
    phone.database = main;
    expect(recordsOf(await launch())).toEqual(recordsOf(store));
  });

  test('that cannot be saved opens all the same, and leaves what is stored', async () => {
    installFormatThree(0);
    const stored = [...phone.database].filter(([key]) => !RESERVE.includes(key));
    const store = await launch();
    expect([failureOf(store), Object.values(recordsOf(store).log).flat().length]).toEqual(['full', 10]);
    expect([...phone.database]).toEqual(stored);
  });
});

test('a damaged format 2 head in a full store has a way on: start empty, and delete what was set aside', async () => {
  phone.database = new Map(Object.entries(formatTwo));
  damage(headKey());
  // As in Chromium, which frees the room of deleted text only later.
  phone.databaseLimitBytes = 1;
  const store = await launch();
  await store.dispatch(startEmpty());
  expect(await deleteFirstSetAside(store)).toBe(true);
  expect(statusOf(await launch()).status).toBe('ready');
});
