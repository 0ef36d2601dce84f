import { pickOf } from '@/services/device/fakes/media';
import { phone } from '@/services/device/fakes/phone';
import { aFleet } from '@/services/fixtures/samples';
import { addPhotos } from '../build-log/photo-picking';
import { failOn, heal, install, killedAtEveryStep, launch, wait } from '../fakes/launch';
import {
  everythingStored,
  loseHeads,
  namesIn,
  photoFilesLeft,
  recordsOf,
  setAsideIn,
  statusOf,
} from '../fakes/stored';
import { RESERVE } from '../persistence/keys';
import { createExample, deleteRocket } from '../rockets/thunks';
import { deleteAllData } from './delete-all';

const fleet = aFleet(3, 40);
const [firstId, secondId] = Object.keys(fleet.rockets);
const failureOf = (store) => store.getState().session.saveFailure;

async function launchWithPhoto() {
  const store = await launch();
  phone.nextPick = pickOf('upright.jpg');
  await store.dispatch(addPhotos({ rocketId: firstId, noteId: null }, 'library'));
  await wait(1000);
  return store;
}

async function withDataSetAside() {
  await install(fleet);
  loseHeads();
  const store = await launchWithPhoto();
  expect(await setAsideIn(store)).toHaveLength(1);
  return store;
}

describe('"Delete all data"', () => {
  test('empties both stores, and what was set aside', async () => {
    const store = await withDataSetAside();
    await store.dispatch(deleteAllData());
    expect(everythingStored()).not.toMatch(/Rocket 1|Sanded/);
    store.dispatch(createExample());
    await wait(1000);
    expect(namesIn(await launch())).toEqual(['Example sport rocket']);
  });

  test('killed at any step leaves everything, or the next start leaves nothing', () =>
    killedAtEveryStep(
      withDataSetAside,
      (store) => store.dispatch(deleteAllData()),
      async (wasKilled) => {
        const store = await launch();
        const found = [namesIn(store).length, photoFilesLeft().length, (await setAsideIn(store)).length > 0];
        expect([[0, 0, false], ...(wasKilled ? [[3, 2, true]] : [])]).toContainEqual(found);
        if (found[0] === 0) expect(everythingStored()).not.toMatch(/Rocket 1|Sanded/);
      },
    ));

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

  test('does not reach what is set aside after it', async () => {
    const store = await launch();
    await store.dispatch(deleteAllData());
    store.dispatch(createExample());
    await wait(1000);
    loseHeads();
    await launch();
    expect(await setAsideIn(await launch())).toHaveLength(1);
  });
});

describe('with the storage full', () => {
  const bytesStored = () =>
    [...phone.database.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
  let store;
  beforeEach(async () => {
    await install(fleet);
    store = await launchWithPhoto();
    phone.databaseLimitBytes = bytesStored();
  });

  test('an addition is not saved, and the cause is known', async () => {
    store.dispatch(createExample());
    await wait(1000);
    expect([failureOf(store), phone.database.has(RESERVE)]).toEqual(['full', true]);
  });

  test('rockets can be deleted one after another, which makes room for a new one', async () => {
    await store.dispatch(deleteRocket(secondId));
    expect(failureOf(store)).toBeNull();
    await store.dispatch(deleteRocket(firstId));
    store.dispatch(createExample());
    await wait(1000);
    expect([failureOf(store), photoFilesLeft()]).toEqual([null, []]);
    expect(recordsOf(await launch())).toEqual(recordsOf(store));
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
