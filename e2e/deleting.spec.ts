// Nothing is deleted, or claimed, without the user seeing it.
import { aNote, aPhoto } from '../services/fixtures/samples';
import { DATED, openLog, rocket, threePhotos, withLog } from './support/log';
import { storedEntries } from './support/storage';
import { expect, test } from './support/test';

const note = aNote(rocket, '2026-11-14T11:00', 'Fillets on.', 'fins');
const heldBy = (holder, photos) => [holder, ...photos.map((photo) => ({ ...photo, noteId: holder.id }))];

test('a borrowed photo’s own form says what it deletes, and Undo shows back in the note', async ({ app }) => {
  await openLog(app, withLog(note, threePhotos()[0]));
  await app.press('Fillets on.');
  await expect(app.button('Delete note')).toBeVisible();
  await app.press('From the log');
  await app.checkbox('Photo: One').click();
  await app.press('Attach 1 photo');
  await app.press('Photo: One');
  await app.byId('caption').click();
  await app.press('Delete photo');
  await expect(app.input('Note')).toHaveValue('Fillets on.');
  await expect(app.text('1 photo deleted')).toBeInViewport();
  await app.press('Undo');
  await expect(app.button('Photo: One')).toBeVisible();
});

test('All takes the photo whose caption was found, and not its note or the other 39', async ({
  app,
  page,
}) => {
  const photos = Array.from({ length: 40 }, (_, at) =>
    aPhoto(rocket, '2026-11-14T10:00', at === 20 ? 'Crack' : null),
  );
  await openLog(app, withLog(...heldBy(note, photos)));
  await app.press('Search and filter');
  await app.fill({ 'Search the log': 'crack' });
  await app.press('Select entries');
  await app.press('Select all');
  await expect(app.byId('selected')).toHaveText('1 selected');
  await app.press('Delete');
  await expect(app.text('1 photo deleted')).toBeVisible();
  expect(await storedEntries(page)).toHaveLength(40);
});

test('a ticked day’s photos are kept when that is the answer', async ({ app }) => {
  await openLog(app, withLog(...heldBy(note, threePhotos())));
  await app.press('Fillets on.');
  await app.addPhotos(DATED[1]);
  await expect(app.byId('entry:photo')).toHaveCount(4);
  await app.press('Back');
  await app.press('Select entries');
  await app.checkbox('Sat, November 14, 2026').click();
  await app.press('Delete');
  await app.confirm('Delete, but keep the photos');
  await expect(app.text('1 note deleted')).toBeVisible();
  await expect(app.byId('entry:photo')).toHaveCount(4);
});

test('“Added 2 photos.” stays in the log, and goes with the photos', async ({ app }) => {
  await openLog(app, withLog());
  await app.addPhotos(DATED.slice(0, 2));
  await expect(app.byId('import-status')).toHaveText('Added 2 photos.');
  await app.press('Note');
  await expect(app.byId('log-summary')).toBeHidden();
  await expect(app.byId('import-status')).toBeHidden();
  await app.press('Back');
  await app.press('Select entries');
  await app.press('Select all');
  await app.press('Delete');
  await expect(app.button('Camera')).toBeVisible();
  await expect(app.byId('import-status')).toBeHidden();
});

test('the viewer shows a caption that waits to be saved', async ({ app }) => {
  await openLog(app, withLog(aPhoto(rocket, '2026-11-14T10:00')));
  await app.press(/^Photo: /);
  await app.byId('caption').click();
  await app.fill({ Caption: 'Dry fit' });
  await app.press('Back');
  await expect(app.byId('caption')).toContainText('Dry fitNot saved yet');
  await app.byId('caption').click();
  await app.press('Save');
  await expect(app.byId('caption')).toHaveText(/^Dry fitSat/);
});

test('a note of one photo shows the photo’s new date, and goes with it', async ({ app }) => {
  await openLog(app, withLog(...heldBy({ ...note, text: null }, threePhotos().slice(0, 1))));
  await app.press('Photo: One');
  await app.byId('caption').click();
  await expect(app.text(/^It stays in its note of Nov 14, 2026/)).toBeVisible();
  await app.save({ Date: '2026-11-02' });
  await expect(app.field('Caption')).toBeHidden();
  await app.press('Back');
  await expect(app.byId('note')).toContainText('Nov 2, 2026');

  await app.press('Photo: One');
  await app.press('Delete photo');
  await expect(app.text('Nothing logged yet')).toBeVisible();
  await app.press('Undo');
  await expect(app.byId('note')).toContainText('One');
});

test('Back ends a selection before it leaves the rocket', async ({ app, page }) => {
  await openLog(app, withLog(...threePhotos()));
  for (const back of [() => app.press('Back'), () => page.goBack()]) {
    await app.press('Select entries');
    await app.checkbox('Photo: One').click();
    await back();
    await expect(app.button('Camera')).toBeVisible();
  }
  await app.press('Back');
  await expect(app.button('New rocket')).toBeVisible();
});
