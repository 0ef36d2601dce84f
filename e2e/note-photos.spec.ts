import { aNote } from '../services/fixtures/samples';
import { DATED, days, openLog, rocket, threePhotos, withLog } from './support/log';
import { storedEntries } from './support/storage';
import { expect, test } from './support/test';

const note = aNote(rocket, '2026-11-14T11:00', 'Fillets on.', 'fins');
const noteWithPhotos = () => [note, ...threePhotos().map((photo) => ({ ...photo, noteId: note.id }))];
const photosOf = (app, text) => app.byId('note').filter({ hasText: text }).getByTestId('entry:photo');

test('a note holds new and existing photos, and deleting it asks about them', async ({ app }) => {
  await openLog(app, withLog(...threePhotos()));
  await app.press('Note');
  await app.fill({ Note: 'Fillets on.' });
  await app.addPhotos(DATED[0]);
  await expect(app.byId('entry:photo')).toHaveCount(1);
  await app.press('From the log');
  await app.checkbox('Photo: Two').click();
  await app.press('Attach 2 photos');
  await app.press('Save');
  await expect(photosOf(app, 'Fillets on.')).toHaveCount(2);

  const remove = async (answer) => (
    await app.press('Fillets on.'),
    await app.press('Delete note'),
    app.confirm(answer)
  );
  await remove('Delete, but keep the photos');
  await expect(app.byId('note')).toBeHidden();
  await expect(app.byId('entry:photo')).toHaveCount(4);
  await app.press('Undo');
  await expect(photosOf(app, 'Fillets on.')).toHaveCount(2);
  await remove('Delete the photos too');
  await expect(app.byId('entry:photo')).toHaveText(['Three', 'One']);
});

test('a photo in the editor opens itself; Discard restores those taken out, and asks about a new one', async ({
  app,
  page,
}) => {
  const saved = noteWithPhotos();
  await openLog(app, withLog(...saved));
  await app.press('Fillets on.');
  await expect(app.byId('log-summary')).toBeHidden();
  await app.press('Photo: Two');
  await expect(app.text('2 of 3')).toBeVisible();
  await app.press('Take out of the note');
  await app.press('Back');
  await app.press('From the log');
  await app.checkbox('Photo: One').click();
  await app.press('Attach 1 photo');
  await app.addPhotos(DATED[1], 'Camera');
  await expect(app.byId('entry:photo')).toHaveCount(2);

  await app.press('Discard changes');
  await expect(page.getByRole('dialog')).toContainText('1 photo is new since then');
  await app.confirm('Discard, but keep the photos');
  await expect(days(page)).toHaveText(['Wed, December 2, 2026', 'Sat, November 14, 2026']);
  expect(await storedEntries(page)).toEqual([...saved, expect.objectContaining({ noteId: null })]);
});

test('a picked photo that another note holds is marked, asked about, and moves only on Save', async ({
  app,
}) => {
  await openLog(app, withLog());
  await app.press('Note');
  await app.addPhotos(DATED[0]);
  await expect(app.byId('entry:photo')).toHaveCount(1);
  await app.save({ Note: 'First' });
  const pickAgain = async (text) => {
    await app.press('Note');
    await app.fill({ Note: text });
    await app.addPhotos(DATED[0]);
    await expect(app.byId('entry:photo')).toHaveText(['In another note']);
  };

  await pickAgain('Given up');
  await app.press('Back');
  await app.press(/^Unfinished note/);
  await app.press('Delete note');
  await expect(app.button('Delete the photos too')).toBeHidden();
  await app.confirm('Delete');
  await expect(photosOf(app, 'First')).toHaveCount(1);

  await pickAgain('Second');
  await app.press('Save');
  await app.confirm('Save without it');
  await expect(photosOf(app, 'First')).toHaveCount(1);

  await pickAgain('Third');
  await app.press('Save');
  await app.confirm('Move it here');
  await expect(photosOf(app, 'Third')).toHaveCount(1);
  await expect(photosOf(app, 'First')).toHaveCount(0);
});

test('photos with no text are an unfinished note, which can lose one and be saved as it is', async ({
  app,
  page,
}) => {
  await openLog(app, withLog());
  await app.press('Note');
  await app.press('Save');
  await expect(app.field('Note')).toContainText('Write something, or add a photo.');
  await app.addPhotos(DATED);
  await expect(app.byId('entry:photo')).toHaveCount(3);
  await expect(app.field('Note')).not.toContainText('Write something');
  await app.press('Back');
  await expect(app.button(/^Unfinished note/)).toContainText('3 photos');
  await expect(app.byId('entry:photo')).toHaveCount(0);

  await openLog(app);
  await app.press(/^Unfinished note/);
  await app.press('Photo: Dec 2, 2026');
  await app.press('Take out of the note');
  await app.confirm('Delete it');
  await app.press('Back');
  await app.press('Save');
  await expect(photosOf(app, 'Add some words')).toHaveCount(2);
  expect(await storedEntries(page)).toHaveLength(3);
});

test('an unsaved edit outlasts a label and an undone deletion, and changes only its text', async ({
  app,
  page,
}) => {
  await openLog(app, withLog(note));
  await app.press('Fillets on.');
  await app.fill({ Note: 'Fillets on, twice.' });
  await app.press('Delete note');
  await app.press('Undo');
  await expect(app.button(/^Unsaved edit/)).toContainText('Fillets on, twice.');

  await app.press('Select entries');
  await app.checkbox('Fillets on.').click();
  await app.press('Label');
  await app.choose('Build stage', 'Repair');
  await app.checkbox(/^Move to another date/).click();
  await app.save({ Date: '2026-12-24' });
  await app.press(/^Unsaved edit/);
  await app.press('Save');
  expect(await storedEntries(page)).toMatchObject([
    { text: 'Fillets on, twice.', stage: 'repair', at: '2026-12-24T11:00:00.000' },
  ]);
});

test('Undo in the viewer returns to the photo that was deleted', async ({ app }) => {
  await openLog(app, withLog(...threePhotos()));
  await app.press('Photo: Two');
  await app.press('Delete photo');
  await expect(app.byId('caption')).toContainText('One');
  await app.press('Undo');
  await expect(app.byId('gallery').getByAltText('Two')).toBeInViewport({ ratio: 0.9 });
  await expect(app.byId('caption')).toContainText('Two');
});
