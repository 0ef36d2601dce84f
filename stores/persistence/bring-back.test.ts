import { pickOf } from '@/services/device/fakes/media';
import { phone } from '@/services/device/fakes/phone';
import { aComponent, aFleet, aNote, aPart, byId } from '@/services/fixtures/samples';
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
import { selectFlight, selectVerdict } from '../rockets/selectors';
import { changeRocket, createExample, deleteRocket, editBuild } from '../rockets/thunks';
import { settingsChanged } from '../settings/slice';
import { bringBack, deleteSetAside, inspectSetAside } from './bring-back';
import { photosIn } from './set-aside';
import { openOffered, startEmpty } from './thunks';

const fleet = { ...aFleet(3, 4), parts: byId([aPart('Wadding', 'wadding', 3, 0)]) };
const [firstId, secondId] = Object.keys(fleet.rockets);
const bringFirstBack = async (store) => store.dispatch(bringBack((await setAsideIn(store))[0]));
const inspectFirst = async (store) => store.dispatch(inspectSetAside((await setAsideIn(store))[0]));
const isGreen = (store, rocketId) => selectVerdict(store.getState(), rocketId)!.tone === 'stable';

async function afterDamageTo(...slices) {
  loseBackup();
  const mends = slices.map((slice) => damage(keyOf(slice)));
  return [await launch(), ...mends] as const;
}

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
  expect(await inspectFirst(store)).toEqual({ canAdd: true, losses: [] });
  await bringFirstBack(store);
  await store.dispatch(deleteRocket(secondId));
  await wait(1000);
  expect(await inspectFirst(store)).toEqual({ canAdd: false, losses: [] });
  const reopened = await launch();
  expect(namesIn(reopened)).toEqual(['Example sport rocket', 'Rocket 1', 'Rocket 3']);
  expect(recordsOf(reopened).log[firstId]).toEqual(fleet.log[firstId]);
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
  await bringFirstBack(store);
  expect(recordsOf(await launch()).settings).toMatchObject(settings);
  expect(selectFlight(store.getState(), firstId)).toEqual(flight);
});

test('a setting that was only chosen since is kept', async () => {
  const store = await afterFailedRead(startEmpty);
  store.dispatch(settingsChanged({ units: 'imperial' }));
  await bringFirstBack(store);
  expect(recordsOf(store).settings.units).toBe('imperial');
});

test('after opening a backup that is behind, later saves come back, and later choices stand', async () => {
  const before = await launch();
  failOn('writeFile');
  const note = aNote({ id: firstId }, '2027-01-01T10:00', 'Not in the backup');
  before.dispatch(saveDraft(firstId, note.id, { newNote: note }));
  before.dispatch(changeRocket(firstId, { railLength: 1800, name: 'Earlier name' }));
  before.dispatch(changeRocket(secondId, { railLength: 1800 }));
  await wait(1000);

  const store = await afterFailedRead(openOffered);
  const since = aNote({ id: firstId }, '2027-01-02T10:00', 'Written since');
  store.dispatch(saveDraft(firstId, since.id, { newNote: since }));
  store.dispatch(changeRocket(firstId, { name: 'Later name' }));
  await store.dispatch(deleteRocket(secondId));
  await bringFirstBack(store);
  expect(namesIn(store)).toEqual(['Later name', 'Rocket 3']);
  expect(recordsOf(store).rockets[firstId].railLength).toBe(1800);
  expect(recordsOf(store).log[firstId]).toEqual([...fleet.log[firstId], since, note]);
});

test('a backup that was up to date leaves nothing to bring back', async () => {
  const store = await afterFailedRead(openOffered);
  await store.dispatch(deleteRocket(firstId));
  expect(await inspectFirst(store)).toEqual({ canAdd: false, losses: [] });
});

test('damaged data has nothing to add until it reads again, and then adds only what was lost', async () => {
  (await launch()).dispatch(settingsChanged({ units: 'imperial' }));
  await wait(1000);
  const [first, mend] = await afterDamageTo('parts');
  first.dispatch(settingsChanged({ units: 'metric' }));
  await first.dispatch(deleteRocket(secondId));
  await wait(1000);
  const store = await launch();
  expect(await inspectFirst(store)).toEqual({ canAdd: false, losses: [{ slice: 'parts', rockets: [] }] });

  const chosen = withoutNotices(store);
  mend();
  expect(await inspectFirst(store)).toEqual({ canAdd: true, losses: [] });
  await bringFirstBack(store);
  expect([withoutNotices(store), lossesOf(store)]).toEqual([{ ...chosen, parts: fleet.parts }, []]);
});

test('lost notes do not bring back a rocket that was deleted since', async () => {
  const [store, mend] = await afterDamageTo('log');
  await store.dispatch(deleteRocket(firstId));
  mend();
  await bringFirstBack(store);
  const { [firstId]: deleted, ...others } = fleet.log;
  expect([namesIn(store), recordsOf(store).log]).toEqual([['Rocket 2', 'Rocket 3'], others]);
});

test('a lost design gets its shape back, under the name that it was given since', async () => {
  const [store, mendRockets] = await afterDamageTo('rockets', 'parts');
  store.dispatch(changeRocket(firstId, { name: 'Renamed' }));
  await wait(1000);
  mendRockets();
  await bringFirstBack(store);
  const { name, updatedAt, ...design } = fleet.rockets[firstId];
  expect(recordsOf(store).rockets[firstId]).toMatchObject({ ...design, name: 'Renamed' });
  expect([recordsOf(store).rockets[secondId], isGreen(store, firstId)]).toEqual([
    fleet.rockets[secondId],
    true,
  ]);
});

test('masses that come back beside others entered since are all kept, and are not green', async () => {
  const [store, mend] = await afterDamageTo('history');
  const typedAgain = aComponent({ id: firstId }, 'Nose', 25, 60);
  store.dispatch(editBuild(firstId, (build) => ({ ...build, history: [...build.history, typedAgain] })));
  mend();
  await bringFirstBack(store);
  const added = recordsOf(store).history[firstId].filter(({ kind }) => kind === 'added');
  expect(added).toEqual([...fleet.history[firstId], typedAgain]);
  expect([isGreen(store, firstId), isGreen(store, secondId)]).toEqual([false, true]);
});

test.each(['rockets', 'settings'])('what stands in for lost %s replaces nothing', async (slice) => {
  const before = await launch();
  before.dispatch(settingsChanged({ units: 'imperial' }));
  await wait(1000);
  failOn('writeFile');
  before.dispatch(settingsChanged({ level: 1 }));
  before.dispatch(changeRocket(firstId, { railLength: 1800 }));
  await wait(1000);
  damage(keyOf(slice));
  const store = await launch();
  await bringFirstBack(store);
  expect([namesIn(store), recordsOf(store).settings.units]).toEqual([
    ['Rocket 1', 'Rocket 2', 'Rocket 3'],
    'imperial',
  ]);
});

test('after starting empty, damaged data gives what can be read', async () => {
  loseBackup();
  damage(keyOf('parts'));
  const store = await afterFailedRead(startEmpty);
  expect(await inspectFirst(store)).toMatchObject({ canAdd: true, losses: [{ slice: 'parts' }] });
  await bringFirstBack(store);
  expect(withoutNotices(store)).toEqual({ ...fleet, parts: {} });
});

test('data that cannot be read at all stays', async () => {
  loseBackup();
  loseHeads();
  const store = await launch();
  await store.dispatch(startEmpty());
  expect([await inspectFirst(store), await bringFirstBack(store)]).toEqual(['damaged', false]);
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
        await bringFirstBack(store);
        await wait(1000);
        expect(missingFiles(await launch())).toEqual([]);
      },
    ));

  test('of a deleted rocket go at once, since it will not come back', async () => {
    await importThree(await launch());
    await wait(1000);
    const store = await afterFailedRead(openOffered);
    await store.dispatch(deleteRocket(firstId));
    expect(photoFilesLeft()).toEqual([]);
  });

  test('stay while a log that may name them cannot be read, and go with it', async () => {
    const [store] = await afterDamageTo('log');
    await importThree(store);
    await store.dispatch(deleteRocket(firstId));
    expect(photoFilesLeft()).toHaveLength(6);
    await store.dispatch(deleteSetAside((await setAsideIn(store))[0]));
    expect(photoFilesLeft()).toEqual([]);
  });
});
