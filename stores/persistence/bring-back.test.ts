import { pickOf } from '@/services/device/fakes/media';
import { phone } from '@/services/device/fakes/phone';
import { aFleet, aNote } from '@/services/fixtures/samples';
import { addPhotos } from '../build-log/photo-picking';
import { saveDraft } from '../build-log/drafts';
import { failOn, heal, install, killedAtEveryStep, launch, settle, wait } from '../fakes/launch';
import {
  damage,
  keyOf,
  loseBackup,
  loseHeads,
  lossesOf,
  namesIn,
  photoFilesLeft,
  recordsOf,
  setAsideIn,
  withoutNotices,
} from '../fakes/stored';
import { selectFlight } from '../rockets/selectors';
import { changeRocket, createExample, deleteRocket } from '../rockets/thunks';
import { settingsChanged } from '../settings/slice';
import { bringBack, deleteSetAside } from './bring-back';
import { photosIn } from './set-aside';
import { openOffered, startEmpty } from './thunks';

const fleet = aFleet(3, 4);
const [firstId, secondId] = Object.keys(fleet.rockets);
const tryAgain = async (store) => store.dispatch(bringBack((await setAsideIn(store))[0]));

async function afterFailedRead(choice) {
  failOn('getAllKeys');
  const store = await launch();
  heal();
  await store.dispatch(choice());
  await wait(1000);
  return store;
}

beforeEach(() => install(fleet));
// A backup that is still being written would land on the next test's phone.
afterEach(settle);

test('set-aside data joins the work done since', async () => {
  const store = await afterFailedRead(startEmpty);
  store.dispatch(createExample());
  expect(await tryAgain(store)).toMatchObject({ replacedSome: false });
  expect(await setAsideIn(store)).toEqual([]);
  const reopened = await launch();
  expect(namesIn(reopened)).toEqual(['Example sport rocket', 'Rocket 1', 'Rocket 2', 'Rocket 3']);
  expect(recordsOf(reopened).log).toEqual(fleet.log);
});

test('every setting returns, and so the flight is as it was', async () => {
  const settings = {
    units: 'imperial',
    remindersOn: true,
    reminderTime: '07:45',
    level: 2,
    site: { elevationM: 1500, temperatureC: 35 },
  } as const;
  const before = await launch();
  before.dispatch(settingsChanged(settings));
  await wait(1000);
  const flight = selectFlight(before.getState(), firstId);

  const store = await afterFailedRead(startEmpty);
  expect(await tryAgain(store)).toMatchObject({ replacedSome: false });
  expect(recordsOf(await launch()).settings).toMatchObject(settings);
  expect(selectFlight(store.getState(), firstId)).toEqual(flight);
});

test('a setting that was only chosen since is kept', async () => {
  const store = await afterFailedRead(startEmpty);
  store.dispatch(settingsChanged({ units: 'imperial' }));
  await tryAgain(store);
  expect(recordsOf(store).settings.units).toBe('imperial');
});

test('what it replaces is set aside, and can be brought back in turn', async () => {
  const store = await afterFailedRead(openOffered);
  store.dispatch(changeRocket(firstId, { name: 'Renamed' }));
  await wait(1000);
  expect(await tryAgain(store)).toMatchObject({ replacedSome: true });
  expect(namesIn(store)).toContain('Rocket 1');
  await wait(1000);
  await tryAgain(store);
  expect(namesIn(await launch())).toEqual(['Renamed', 'Rocket 2', 'Rocket 3']);
});

test('a note written since stays in its log', async () => {
  const store = await afterFailedRead(openOffered);
  const note = aNote({ id: firstId }, '2027-01-01T10:00', 'Written since');
  store.dispatch(saveDraft(firstId, note.id, { newNote: note }));
  expect(await tryAgain(store)).toMatchObject({ replacedSome: false });
  expect(recordsOf(store).log[firstId]).toEqual([...fleet.log[firstId], note]);
});

test('damaged data adds what can be read, replaces nothing, and stays until it is whole', async () => {
  loseBackup();
  const mend = damage(keyOf('parts'));
  const store = await launch();
  store.dispatch(changeRocket(firstId, { name: 'Renamed' }));
  await store.dispatch(deleteRocket(secondId));
  expect(await tryAgain(store)).toMatchObject({ losses: [{ slice: 'parts' }], replacedSome: false });
  expect([namesIn(store), recordsOf(store).log]).toEqual([['Renamed', 'Rocket 2', 'Rocket 3'], fleet.log]);

  mend();
  expect(await tryAgain(store)).toMatchObject({ losses: [] });
  expect([withoutNotices(store), lossesOf(store)]).toEqual([fleet, []]);
});

test('data that cannot be read at all stays', async () => {
  loseBackup();
  loseHeads();
  const store = await launch();
  await store.dispatch(startEmpty());
  expect(await tryAgain(store)).toBe('damaged');
  expect([namesIn(store), (await setAsideIn(store)).length]).toEqual([[], 1]);
});

describe('photo files', () => {
  const importThree = (store) => {
    phone.nextPick = pickOf('upright.jpg', 'zero-date.jpg', 'panorama.jpg');
    return store.dispatch(addPhotos({ rocketId: firstId, noteId: null }, 'library'));
  };
  const missingFiles = (store) =>
    photosIn(recordsOf(store)).filter(
      (photoUri) => !photoFilesLeft().includes(photoUri.replace('photos/', '')),
    );

  test('outlast a kill during an import, a failed read, and the opening of a backup that is behind', () =>
    killedAtEveryStep(
      async () => {
        await install(fleet);
        const store = await launch();
        // The backup stops once it has been told which files are on their way.
        let isBehind = false;
        phone.fault = async (call) => {
          if (call === 'copyFile')
            isBehind ||= await new Promise((resolve) => setTimeout(resolve, 100, true));
          if (call === 'writeFile' && isBehind) await new Promise(() => undefined);
        };
        return store;
      },
      importThree,
      async () => {
        const store = await afterFailedRead(openOffered);
        await tryAgain(store);
        await wait(1000);
        expect(missingFiles(await launch())).toEqual([]);
      },
    ));

  test('of a deleted rocket stay while set-aside records name them, and then go', async () => {
    await importThree(await launch());
    await wait(1000);
    const store = await afterFailedRead(openOffered);
    await store.dispatch(deleteRocket(firstId));
    expect(photoFilesLeft()).toHaveLength(6);
    await store.dispatch(deleteSetAside((await setAsideIn(store))[0]));
    expect(photoFilesLeft()).toEqual([]);
  });

  test('that no set-aside record names go at once', async () => {
    const store = await afterFailedRead(openOffered);
    await importThree(store);
    await store.dispatch(deleteRocket(firstId));
    expect(photoFilesLeft()).toEqual([]);
  });
});
