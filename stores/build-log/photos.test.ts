import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { pickOf } from '@/services/device/fakes/media';
import { phone } from '@/services/device/fakes/phone';
import { photoFiles } from '@/services/device/photo-files';
import { aRocket, recordsWith } from '@/services/fixtures/samples';
import { install, launch, settle, wait } from '../fakes/launch';
import { createExample, deleteRocket } from '../rockets/thunks';
import { deleteAllData } from '../settings/delete-all';
import { deleteEntries, UNDO_MS, undoDeletion } from './entries';
import { addPhotos } from './photo-import';
import { draftChanged } from './slices';

const rocket = aRocket({ lastStage: 'fins' });
let store;

beforeEach(async () => {
  await install(recordsWith({ rockets: [rocket] }));
  store = await launch();
});

const entries = () => store.getState().records.log[rocket.id] ?? [];
const outcome = () => store.getState().session.photoImport;
const files = () => phone.list('Documents/photos');
const picture = (name) => JSON.parse(fs.readFileSync(phone.path(`Documents/${name}`), 'utf8'));

function add(source, ...names) {
  phone.nextPick = names.length ? pickOf(...names) : null;
  return store.dispatch(addPhotos(rocket.id, source));
}

test('photos are re-encoded within their sizes, dated, staged, and leave nothing behind', async () => {
  await add('library', 'rotated-with-gps.jpg', '48-megapixel.jpg', 'fin fillet #2 100% größe.JPG');
  expect(entries().map(({ photoUri }) => picture(photoUri))).toMatchObject([
    { width: 900, height: 1200 },
    { width: 1920, height: 2560 },
    { width: 900, height: 1200 },
  ]);
  expect(picture(entries()[1].photoUri.replace('.jpg', '.thumb.jpg'))).toMatchObject({
    width: 480,
    height: 640,
  });
  expect(entries()[0]).toMatchObject({ at: '2026-11-14T23:30:00.000', stage: 'fins' });
  expect(new Date(entries()[1].at).getTime()).toBe(Date.now());
  expect([
    outcome(),
    phone.liveBitmaps,
    phone.list('Caches/ImagePicker'),
    phone.list('Caches/ImageManipulator'),
  ]).toEqual([null, 0, [], []]);
});

test('transparency becomes white, not black', async () => {
  await add('library', 'fin-template-transparent.png');
  expect(picture(entries()[0].photoUri)).toEqual({ width: 800, height: 600, pixel: [255, 255, 255] });
});

test('photos are found after the document folder has moved', async () => {
  await add('camera', 'upright.jpg');
  phone.moveHome();
  store = await launch();
  const opened = await photoFiles.open(entries()[0].photoUri);
  expect(fileURLToPath(opened!.uri)).toBe(phone.path(`Documents/${entries()[0].photoUri}`));
  expect(await photoFiles.open('photos/missing.jpg')).toBeNull();
});

test('bad files are named, and the others go in', async () => {
  await add('library', 'empty.jpg', 'upright.jpg', 'not-a-picture.jpg');
  expect(outcome()).toMatchObject({ added: 1, unreadable: ['empty.jpg', 'not-a-picture.jpg'], unsaved: [] });
  expect([entries().length, files().length, phone.liveBitmaps]).toEqual([1, 2, 0]);
});

test.each([/\.jpg$/, /thumb/])('a failed copy of %s leaves no entry and no file', async (failing) => {
  phone.fault = (call, path) =>
    call === 'copyFile' && failing.test(path) && Promise.reject(new Error('ENOSPC'));
  await add('camera', 'upright.jpg');
  expect(outcome()).toMatchObject({ added: 0, unsaved: ['upright.jpg'] });
  expect([entries(), files(), phone.list('Caches/ImageManipulator')]).toEqual([[], [], []]);
});

test.each(['denied', 'storage-denied'] as const)(
  'a camera that is %s is said, and the library still works',
  async (camera) => {
    phone.camera = camera;
    await add('camera', 'upright.jpg');
    expect([outcome().status, entries()]).toEqual(['denied', []]);
    await add('library', 'upright.jpg');
    expect(entries()).toHaveLength(1);
  },
);

test('a cancelled picker does nothing', async () => {
  await add('library');
  expect([outcome(), entries()]).toEqual([null, []]);
});

test('killed with the camera open, the draft survives, and on Android the photo arrives', async () => {
  const draft = { text: 'Half a thought', stage: null, at: null };
  store.dispatch(draftChanged({ rocketId: rocket.id, draft }));
  phone.nextPick = new Promise(() => undefined);
  void store.dispatch(addPhotos(rocket.id, 'camera'));
  await settle();

  phone.pendingPick = pickOf('upright.jpg');
  store = await launch();
  expect(store.getState().records.drafts[rocket.id]).toEqual(draft);
  expect(entries()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  expect(store.getState().records.housekeeping.pickingForRocketId).toBeNull();
});

describe('deleting', () => {
  beforeEach(() => add('library', 'upright.jpg', 'zero-date.jpg'));

  test('can be undone, and then the files stay', async () => {
    void store.dispatch(deleteEntries(entries()));
    await wait(UNDO_MS - 100);
    store.dispatch(undoDeletion());
    await wait(2 * UNDO_MS);
    store = await launch();
    expect([entries().length, files().length]).toEqual([2, 4]);
  });

  test('removes the files when the last undo has passed', async () => {
    for (const entry of entries()) {
      void store.dispatch(deleteEntries([entry]));
      await wait(UNDO_MS - 100);
      expect(files()).toHaveLength(4);
    }
    await wait(100);
    expect(files()).toEqual([]);
  });

  test('removes them on time even if another rocket is deleted meanwhile', async () => {
    void store.dispatch(deleteEntries(entries()));
    await store.dispatch(deleteRocket(store.dispatch(createExample())));
    await wait(UNDO_MS);
    expect([store.getState().session.undoableEntries, files()]).toEqual([[], []]);
  });

  test('removes them at the next launch if the app was closed', async () => {
    void store.dispatch(deleteEntries([entries()[0]]));
    await wait(1000);
    store = await launch();
    expect([entries().length, files().length]).toEqual([1, 2]);
  });

  test('keeps them until the deletion is stored', async () => {
    phone.fault = (call) => /multiSet|writeFile/.test(call) && Promise.reject(new Error('Full'));
    await store.dispatch(deleteRocket(rocket.id));
    expect(files()).toHaveLength(4);
    phone.fault = () => undefined;
    await wait(1000);
    expect(files()).toEqual([]);
  });

  test('never touches a photo merely because no record names it', async () => {
    phone.database.clear();
    fs.rmSync(phone.path('Documents/records'), { recursive: true });
    store = await launch();
    await wait(60_000);
    for (const name of ['', 'photos', 'photos/', 'photos/../photos']) await photoFiles.remove(name);
    expect(files()).toHaveLength(4);
  });

  test('all data takes every photo', async () => {
    await store.dispatch(deleteAllData());
    expect(files()).toEqual([]);
  });
});

test('a rocket deleted during an import leaves no files', async () => {
  phone.fault = (call) => void (call === 'copyFile' && store.dispatch(deleteRocket(rocket.id)));
  await add('library', 'upright.jpg');
  expect([store.getState().records.log, files()]).toEqual([{}, []]);
});
