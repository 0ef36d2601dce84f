import { isInAnotherNote } from '@/services/build-log/drafts';
import { idsOf } from '@/services/build-log/log';
import { aRocket, recordsWith } from '@/services/fixtures/samples';
import { logOf } from '../fakes/build-log';
import { install, launch, wait } from '../fakes/launch';
import { photoFilesLeft } from '../fakes/stored';
import { selectionChanged } from './activity';
import { UNDO_MS } from './entries';

const rocket = aRocket();
let store, log, saved, first, second;

async function restart() {
  await wait(1000);
  store = await launch();
  log = logOf(store, rocket.id);
}

beforeEach(async () => {
  await install(recordsWith({ rockets: [rocket] }));
  await restart();
  await log.pick('fillets', 'rotated-with-gps.jpg', 'create-date-only.jpg');
  log.save('fillets', { text: 'Fillets', stage: 'fins', day: '2026-12-10', clock: '10:00' });
  saved = log.entries();
  [first, second] = saved;
});

test('detached photos leave on Save, and Discard keeps the note as it was', () => {
  log.choose('fillets', []);
  expect([log.draftPhotos('fillets'), log.entries()]).toEqual([[], saved]);
  log.discard('fillets');
  expect([log.draftPhotos('fillets'), log.entries(), log.unfinished()]).toEqual([[first, second], saved, []]);

  log.choose('fillets', [second.id]);
  log.save('fillets');
  expect(log.entries()).toMatchObject([{ noteId: null }, { noteId: 'fillets' }, { text: 'Fillets' }]);
});

test('a picked photo that another note holds moves only on Save, and is not the draft’s to delete', async () => {
  await log.pick('new', 'rotated-with-gps.jpg', 'upright.jpg');
  const [borrowed, taken] = log.draftPhotos('new');
  expect([borrowed, taken].map((photo) => isInAnotherNote(log.entries(), photo, 'new'))).toEqual([
    true,
    false,
  ]);
  expect([log.shown(), log.ownPhotos('new')]).toEqual([saved, [taken]]);

  log.save('new', { stage: 'repair' });
  expect(log.entry(first.id)).toMatchObject({ noteId: 'new', stage: 'repair' });
  expect(log.draftPhotos('fillets')).toEqual([second]);
});

test('an unfinished note holds its photos with no text, also after a restart', async () => {
  await log.pick('new', 'upright.jpg', 'zero-date.jpg');
  await restart();
  expect([idsOf(log.unfinished()), log.draftPhotos('new').length, log.shown()]).toEqual([['new'], 2, saved]);
});

test('a photo taken for a discarded note stays in the log', async () => {
  await log.pick('fillets', 'upright.jpg');
  log.discard('fillets');
  await wait(2 * UNDO_MS);
  expect(log.shown()).toEqual([...saved, expect.objectContaining({ kind: 'photo', noteId: null })]);
  expect(photoFilesLeft()).toHaveLength(6);
});

test('picked for the log too, a draft’s photo is shown there and outlasts the draft', async () => {
  await log.pick('new', 'upright.jpg');
  await log.pick(null, 'upright.jpg');
  expect([log.shown().length, log.draftPhotos('new').length, log.ownPhotos('new')]).toEqual([4, 1, []]);
});

test('an edit changes only what was edited', async () => {
  log.type('fillets', { text: 'Second pass', clock: '18:30' });
  log.label(['fillets'], { stage: 'finishing', day: '2026-12-24' });
  await restart();
  log.save('fillets');
  expect(log.entry('fillets')).toMatchObject({
    text: 'Second pass',
    stage: 'finishing',
    at: '2026-12-24T18:30:00.000',
  });
});

test('an edit that is typed back, or a new note that is only given a stage, is no draft', () => {
  log.type('fillets', { text: 'Fillets!' });
  log.type('fillets', {});
  log.type('new', { stage: 'repair', text: ' ' });
  expect(log.unfinished()).toEqual([]);
});

test('Undo brings a deleted note back with its unsaved text and photos', async () => {
  log.type('fillets', { text: 'Not saved yet' });
  await log.pick('fillets', 'upright.jpg');
  const before = store.getState().records;
  log.remove(['fillets', ...idsOf(log.ownPhotos('fillets'))]);
  expect([log.entries(), log.unfinished()]).toEqual([[], []]);
  log.undo();
  await wait(2 * UNDO_MS);
  expect([store.getState().records, photoFilesLeft().length]).toEqual([before, 6]);
});

test('a photo that is deleted and picked again is there once after Undo, as it was', async () => {
  log.save(first.id, { text: 'Sagged' });
  log.remove([first.id]);
  await log.pick(null, 'rotated-with-gps.jpg');
  log.undo();
  await wait(2 * UNDO_MS);
  expect(log.entries()).toMatchObject([{ text: 'Sagged', noteId: 'fillets' }, second, { id: 'fillets' }]);
  expect(photoFilesLeft()).toHaveLength(4);
  expect(photoFilesLeft()).toContain(log.entries()[0].photoUri.replace('photos/', ''));
});

describe('a label', () => {
  test('takes a note’s photos to its stage, but not to its day or caption, and ends the selection', () => {
    store.dispatch(selectionChanged(['fillets', first.id]));
    log.label(['fillets', first.id], { stage: 'repair', day: '2026-12-24', caption: 'Crack' });
    expect(log.entries()).toMatchObject([
      { stage: 'repair', text: 'Crack', at: '2026-12-24T23:30:00.000' },
      { stage: 'repair', text: null, at: '2026-12-02T09:15:00.000' },
      { stage: 'repair', text: 'Fillets', at: '2026-12-24T10:00:00.000' },
    ]);
    expect(store.getState().logActivity.selection).toBeNull();
  });

  test('is undone a round at a time, and then the deletion before it', () => {
    log.remove([second.id]);
    log.label(['fillets'], { stage: 'repair' });
    log.label([first.id], { caption: 'Crack', day: '2026-12-24' });
    log.undo();
    expect(log.entries()).toEqual([saved[0], saved[2]].map((entry) => ({ ...entry, stage: 'repair' })));
    log.undo();
    log.undo();
    expect(log.entries()).toEqual(saved);
  });

  test('is undone without taking back what has been saved since', () => {
    log.label([first.id], { caption: 'Crack', day: '2026-12-24' });
    log.save(first.id, { text: 'Only the paint' });
    log.undo();
    expect(log.entry(first.id)).toEqual({ ...first, text: 'Only the paint' });
  });
});

test('deleting a ticked note but keeping the photos keeps the ticked ones too', async () => {
  await log.pick('fillets', 'upright.jpg');
  const { ids, photos: asked } = log.deleting(idsOf(log.shown()));
  expect(asked).toHaveLength(log.entries().length - 1);
  log.remove(ids);
  expect(log.shown()).toEqual(asked);
});

test('the line about added photos shows only where they went, and while any of them is there', async () => {
  await log.pick(null, 'upright.jpg', 'panorama.jpg');
  const { addedIds } = log.importLine(null);
  expect([addedIds.length, log.importLine('new')]).toEqual([2, null]);
  log.remove(addedIds);
  expect(log.importLine(null)).toBeNull();

  await log.pick('new', 'empty.jpg');
  expect([null, 'new', 'fillets'].map((id) => log.importLine(id)?.unreadable)).toEqual([
    ['empty.jpg'],
    ['empty.jpg'],
    undefined,
  ]);
});

test('a note with no text leaves the log with its last photo, whether that is deleted or moved', async () => {
  const isShown = () => idsOf(log.shown()).includes('new');
  await log.pick('new', 'upright.jpg');
  log.save('new');
  const photoIds = idsOf(log.draftPhotos('new'));
  log.remove(photoIds);
  expect(isShown()).toBe(false);
  log.undo();
  expect(isShown()).toBe(true);
  log.choose('fillets', photoIds);
  log.save('fillets');
  expect(isShown()).toBe(false);
});
