import { aLongLog, aNote } from '../services/fixtures/samples';
import { DATED, days, fixture, openLog, rocket, threePhotos, withLog } from './support/log';
import { photoNames, storedEntries } from './support/storage';
import { expect, test } from './support/test';
import { WORKSHOP } from './support/workshop';

test('a batch lands on its days with no stage, is labelled whole and later by day, and is skipped the second time', async ({
  app,
  page,
}) => {
  const labels = async () => (await storedEntries(page)).map(({ stage, text }) => `${stage} ${text}`);
  await openLog(app, withLog());
  await app.addPhotos(DATED);
  await expect(app.byId('import-status')).toHaveText('Added 3 photos.');
  await expect(days(page)).toHaveText([
    'Thu, December 3, 2026',
    'Wed, December 2, 2026',
    'Sat, November 14, 2026',
  ]);
  await expect(app.text('Flight')).toBeHidden();
  await app.press('Label these photos');
  await app.choose('Build stage', 'Fins');
  await app.press('Save');
  expect(await labels()).toEqual(['fins null', 'fins null', 'fins null']);

  await openLog(app);
  await app.press('Select entries');
  await app.checkbox('Wed, December 2, 2026').click();
  await app.press('Label');
  await app.choose('Build stage', 'Finishing');
  await app.save({ Caption: 'Primer' });
  expect(await labels()).toEqual(['fins null', 'finishing Primer', 'fins null']);
  await app.press('Undo');
  expect(await labels()).toEqual(['fins null', 'fins null', 'fins null']);

  await app.addPhotos([...DATED, fixture('upright.jpg'), fixture('empty.jpg')]);
  await expect(app.byId('import-status')).toHaveText(
    'Added 1 of 5. Skipped 3 already in this log. 1 failed.',
  );
  expect(await photoNames(page)).toHaveLength(8);
});

test('a selection lasts through a search, asks before deleting what is hidden, and ends on Save', async ({
  app,
  page,
}) => {
  await openLog(app, withLog(...threePhotos()));
  await app.press('Select entries');
  await app.checkbox('Photo: One').click();
  await app.press('Search and filter');
  await app.fill({ 'Search the log': 'three' });
  await app.press('Select all');
  await expect(app.byId('selected')).toHaveText('2 selected, 1 hidden');
  await app.press('Delete');
  await expect(page.getByRole('dialog')).toContainText('hides 1 of what is selected');
  await app.confirm('Cancel');

  await app.press('Label');
  await app.choose('Build stage', 'Repair');
  await app.checkbox(/^Move to another date/).click();
  await app.save({ Date: '2026-12-24' });
  await expect(app.button('Camera')).toBeVisible();
  await expect(app.byId('selected')).toBeHidden();
  expect((await storedEntries(page)).map(({ stage, at }) => `${stage} ${at.slice(0, 16)}`)).toEqual([
    'repair 2026-12-24T10:00',
    'null 2026-11-14T10:00',
    'repair 2026-12-24T10:00',
  ]);
});

test('Select all reaches past the screen, asks before deleting so many, and ends on leaving the log', async ({
  app,
  page,
}) => {
  await openLog(app, withLog(...aLongLog(rocket, 300)));
  await app.press('Select entries');
  await app.doubleTap(app.button('Select all'));
  await app.press('Delete');
  await expect(page.getByRole('dialog')).toContainText('Delete 300 entries?');
  await app.confirm('Cancel');
  await app.press('Select none');
  await expect(app.byId('selected')).toHaveText('0 selected');
  await app.tab('Stability');
  await app.tab('Build log');
  await expect(app.button('Camera')).toBeVisible();
});

test('the grid finds a note’s photos by its words, its stage or its month', async ({ app }) => {
  const note = aNote(rocket, '2026-12-01T10:00', 'Fillets on.', 'repair');
  const [held, ...others] = threePhotos();
  await openLog(app, withLog(note, { ...held, noteId: note.id }, ...others));
  await app.press('Photo grid');
  await app.press('Search and filter');
  for (const query of ['fillets', 'repair', 'december']) {
    await app.fill({ 'Search the log': query });
    await expect(app.byId('entry:photo')).toHaveText(['One']);
  }
});

test('at 320 × 568, search, Undo and the selection bar leave an entry in view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLog(app, WORKSHOP, 'Kestrel');
  await app.press('Search and filter');
  await app.fill({ 'Search the log': 'crack' });
  await app.press('Select entries');
  await app.checkbox('Photo: The crack').click();
  await app.press('Delete');
  await app.fill({ 'Search the log': 'epoxy' });
  await app.press('Select entries');
  await expect(app.button('Undo')).toBeVisible();
  await expect(app.byId('entry:note')).toBeInViewport({ ratio: 0.99 });
});
