import { pickOf } from '@/services/device/fakes/media';
import { phone } from '@/services/device/fakes/phone';
import { aFleet } from '@/services/fixtures/samples';
import { addPhotos } from '../build-log/photo-picking';
import { failOn, heal, install, killedAtEveryStep, launch, wait } from '../fakes/launch';
import { everythingStored, loseHeads, namesIn, photoFilesLeft, setAsideIn } from '../fakes/stored';
import { createExample } from '../rockets/thunks';
import { deleteAllData } from './delete-all';

const fleet = aFleet(3, 40);
const [firstId] = Object.keys(fleet.rockets);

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
