import fs from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { idsOf } from '@/services/build-log/log';
import { cacheFile, pickOf } from '@/services/device/fakes/media';
import { phone } from '@/services/device/fakes/phone';
import { photoFiles } from '@/services/device/photo-files';
import { aNote, aRocket, recordsWith } from '@/services/fixtures/samples';
import { changeAppState, install, killedAtEveryStep, launch, settle, wait } from '../fakes/launch';
import { createExample, deleteRocket } from '../rockets/thunks';
import { deleteAllData } from '../settings/delete-all';
import { changeDraft, saveDraft } from './drafts';
import { deleteEntries, undo, UNDO_MS } from './entries';
import { addPhotos } from './photo-picking';

const rocket = aRocket({ lastStage: 'fins' });
const LOG = { rocketId: rocket.id, noteId: null };
let store;

beforeEach(async () => {
  await install(recordsWith({ rockets: [rocket] }));
  store = await launch();
});

const entries = () => store.getState().records.log[rocket.id] ?? [];
const outcome = () => store.getState().logActivity.photoImports[rocket.id] ?? null;
const files = () => phone.list('Documents/photos');
const picture = (name) => JSON.parse(fs.readFileSync(phone.path(`Documents/${name}`), 'utf8'));

function add(source, ...names) {
  phone.nextPick = names.length ? pickOf(...names) : null;
  return store.dispatch(addPhotos(LOG, source));
}

test('photos are re-encoded within their sizes, dated, staged only if of today, and leave nothing behind', async () => {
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
  expect(entries()[0]).toMatchObject({ at: '2026-11-14T23:30:00.000', stage: null });
  expect(entries()[1].stage).toBe('fins');
  expect(new Date(entries()[1].at).getTime()).toBe(Date.now());
  expect([
    outcome().addedIds.length,
    phone.liveBitmaps,
    phone.list('Caches/ImagePicker'),
    phone.list('Caches/ImageManipulator'),
  ]).toEqual([3, 0, [], []]);
});

test('a transparent picture stays a PNG, and is deleted like any other', async () => {
  await add('library', 'fin-template-transparent.png');
  expect(picture(entries()[0].photoUri)).toEqual({ width: 800, height: 600, pixel: [0, 0, 0, 0] });
  expect(files()).toEqual([expect.stringMatching(/^[\w-]+\.png$/), expect.stringMatching(/thumb\.png$/)]);
  await store.dispatch(deleteRocket(rocket.id));
  expect(files()).toEqual([]);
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
  expect(outcome()).toMatchObject({
    addedIds: [entries()[0].id],
    unreadable: ['empty.jpg', 'not-a-picture.jpg'],
    unsaved: [],
  });
  expect([entries().length, files().length, phone.liveBitmaps]).toEqual([1, 2, 0]);
});

test.each([/\.jpg$/, /thumb/])('a failed copy of %s leaves no entry and no file', async (failing) => {
  phone.fault = (call, path) =>
    call === 'copyFile' && failing.test(path) && Promise.reject(new Error('ENOSPC'));
  await add('camera', 'upright.jpg');
  expect(outcome()).toMatchObject({ addedIds: [], unsaved: ['upright.jpg'] });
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

describe('with the camera open', () => {
  beforeEach(async () => {
    cacheFile('ImagePicker', 'older.jpg', 'Left by another day');
    await wait(60_000);
    store.dispatch(changeDraft(rocket.id, 'note', { edits: { text: 'Half a thought' } }));
    phone.nextPick = new Promise(() => undefined);
    void store.dispatch(addPhotos({ rocketId: rocket.id, noteId: 'note' }, 'camera'));
    await settle();
  });

  test('after a kill, the picture that was taken joins its unfinished note, and no original stays behind', async () => {
    cacheFile(
      'ImagePicker',
      basename(phone.cameraFile),
      fs.readFileSync('e2e/fixtures/photos/rotated-with-gps.jpg'),
    );
    const takenAt = Date.now();
    await wait(3_600_000);
    store = await launch();
    expect(store.getState().records).toMatchObject({
      drafts: { [rocket.id]: [{ edits: { text: 'Half a thought' }, attached: idsOf(entries()) }] },
      housekeeping: { picking: null },
    });
    expect(entries().map(({ at }) => new Date(at).getTime())).toEqual([takenAt]);
    expect(phone.list('Caches/ImagePicker')).toEqual([]);
  });

  test('after a kill before the shutter, nothing is added or said', async () => {
    store = await launch();
    expect([entries(), outcome(), phone.list('Caches/ImagePicker')]).toEqual([[], null, []]);
  });

  test('if Android destroys only the Activity, the picture arrives on return', async () => {
    phone.pendingPick = pickOf('upright.jpg');
    await changeAppState('active');
    expect(entries()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });
});

test('an import killed at any step says how many came in, and leaves no stray file', () =>
  killedAtEveryStep(
    async () => {
      await install(recordsWith({ rockets: [rocket] }));
      store = await launch();
      fs.mkdirSync(phone.path('Documents/photos'));
      fs.writeFileSync(phone.path('Documents/photos/of-set-aside-data.jpg'), '');
    },
    () => add('library', 'upright.jpg', 'zero-date.jpg', 'panorama.jpg'),
    async () => {
      store = await launch();
      const record = store.getState().records.housekeeping.imports[rocket.id];
      if (record) expect(record).toEqual({ total: 3, added: entries().length, pending: [] });
      else expect([0, 3]).toContain(entries().length);
      expect([files().length, phone.list('Caches/ImagePicker')]).toEqual([2 * entries().length + 1, []]);
    },
  ));

describe('a photo picked again', () => {
  beforeEach(() => add('library', 'rotated-with-gps.jpg'));

  test('is skipped, and counted', async () => {
    await add('library', 'rotated-with-gps.jpg', 'upright.jpg');
    expect([outcome().skipped, entries().length, files().length]).toEqual([1, 2, 4]);
  });

  test('is known even if release 1.0 took it in', async () => {
    await wait(1000);
    await install(recordsWith({ rockets: [rocket], log: [{ ...entries()[0], fingerprint: null }] }));
    store = await launch();
    await add('library', 'rotated-with-gps.jpg');
    expect([outcome().skipped, entries().length, files().length]).toEqual([1, 1, 2]);
  });

  test('puts back its missing file', async () => {
    fs.rmSync(phone.path(`Documents/${entries()[0].photoUri}`));
    await add('library', 'rotated-with-gps.jpg');
    expect([entries().length, files().length]).toEqual([1, 2]);
  });
});

test.each([
  ['create-date-only.jpg', '2026-12-02T09:15:00.000'],
  ['xmp-date-only.jpg', '2026-12-03T18:40:00.000'],
])('%s lands on its day', async (name, at) => {
  await add('library', name);
  expect(entries()[0].at).toBe(at);
});

describe('entries', () => {
  const lastStage = () => store.getState().records.rockets[rocket.id].lastStage;
  const write = (id, at, stage) =>
    store.dispatch(
      saveDraft(rocket.id, id, { edits: { text: id, stage, day: at.slice(0, 10), clock: at.slice(11) } }),
    );

  test('only the latest work sets the stage that new ones take', () => {
    write('old', '2026-11-01T10:00', 'airframe');
    write('new', '2026-12-01T10:00', 'finishing');
    write('old', '2026-11-01T10:00', 'planning');
    write('older', '2026-10-01T10:00', 'planning');
    expect(lastStage()).toBe('finishing');
    write('new', '2026-12-01T10:00', 'flight');
    expect(lastStage()).toBe('flight');
  });

  test('an undo puts those of one moment back in their order', () => {
    for (const id of 'abcde') write(id, '2026-11-01T10:00', null);
    store.dispatch(deleteEntries(rocket.id, ['b', 'd']));
    store.dispatch(deleteEntries(rocket.id, ['a']));
    write('f', '2026-11-01T10:00', null);
    store.dispatch(undo(rocket.id));
    expect(idsOf(entries()).join('')).toBe('abcdef');
  });

  test('each log has its own undo', async () => {
    const other = aRocket();
    const notes = [rocket, other].map((each) => aNote(each, '2026-11-01T10:00', 'Hello'));
    await install(recordsWith({ rockets: [rocket, other], log: notes }));
    store = await launch();
    for (const { rocketId, id } of notes) store.dispatch(deleteEntries(rocketId, [id]));
    store.dispatch(undo(other.id));
    expect(store.getState().records.log).toEqual({ [other.id]: [notes[1]] });
  });
});

describe('deleting', () => {
  beforeEach(() => add('library', 'upright.jpg', 'zero-date.jpg'));

  test('can be undone, and then the files stay', async () => {
    store.dispatch(deleteEntries(rocket.id, idsOf(entries())));
    await wait(UNDO_MS - 100);
    store.dispatch(undo(rocket.id));
    await wait(2 * UNDO_MS);
    store = await launch();
    expect([entries().length, files().length]).toEqual([2, 4]);
  });

  test('removes the files when the last undo has passed', async () => {
    for (const entry of entries()) {
      store.dispatch(deleteEntries(rocket.id, [entry.id]));
      await wait(UNDO_MS - 100);
      expect(files()).toHaveLength(4);
    }
    await wait(100);
    expect(files()).toEqual([]);
  });

  test('removes them on time even if another rocket is deleted meanwhile', async () => {
    store.dispatch(deleteEntries(rocket.id, idsOf(entries())));
    await store.dispatch(deleteRocket(store.dispatch(createExample())));
    await wait(UNDO_MS);
    expect([store.getState().logActivity.undoable[rocket.id], files()]).toEqual([[], []]);
  });

  test('removes them at the next launch if the app was closed', async () => {
    store.dispatch(deleteEntries(rocket.id, [entries()[0].id]));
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
