import { readFileSync } from 'node:fs';
import { aLongLog, aNote, aRocket, recordsWith } from '../services/fixtures/samples';
import { DATED, days, fixture, openLog, rocket, threePhotos, withLog } from './support/log';
import { photoNames } from './support/storage';
import { expect, test } from './support/test';
import { WORKSHOP } from './support/workshop';

/** Different files, each with the same picture. */
const manyPhotos = (count) =>
  Array.from({ length: count }, (_, at) => ({
    name: `${at}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([readFileSync(fixture('upright.jpg')), Buffer.from([at])]),
  }));

test('closed at the fourth of 13, it says how many came in and leaves no stray file', async ({
  app,
  page,
}) => {
  await openLog(app, withLog());
  // The fourth photo's files are written, and the app never hears of it.
  await page.evaluate(() => {
    let thumbnails = 0;
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).endsWith('.thumb.jpg') && ++thumbnails === 4)
        Object.defineProperty(this.transaction, 'oncomplete', { set: () => undefined });
      return put.call(this, value, key);
    };
  });
  await app.addPhotos(manyPhotos(13));
  await expect.poll(() => photoNames(page)).toHaveLength(8);
  await openLog(app);
  await expect(app.byId('import-status')).toContainText('after adding 3 of 13 photos');
  await expect.poll(() => photoNames(page)).toHaveLength(6);
});

test('the top sums up the build, each stage filters, and a portrait photo is shown whole', async ({
  app,
  page,
}) => {
  const expectWhole = (image) => expect(image).toHaveCSS('object-fit', 'contain');
  await app.open(WORKSHOP);
  await expectWhole(page.getByAltText('Cover photo of Kestrel'));
  await app.openRocket('Kestrel');
  await app.tab('Build log');
  await expect(app.byId('log-summary')).toHaveText(
    'Nov 3, 2026 to Dec 6, 2026 · 9 notes, 16 photos, 2 flights',
  );
  await app.choose('Stage', 'Repair 3');
  await expect(page.getByTestId(/^entry:/)).toHaveCount(3);
  const tile = page.getByAltText('Glued and touched up');
  await expectWhole(tile);
  const { width, height } = (await tile.boundingBox())!;
  expect(width / height).toBeCloseTo(0.75, 1);
  await app.press('Photo: Glued and touched up');
  await app.press('Edit caption and date');
  await expectWhole(page.getByAltText('The photo being captioned'));
});

test('a search shows and marks a word deep in a long note', async ({ app }) => {
  await openLog(
    app,
    withLog(aNote(rocket, '2026-11-14T10:00', `${'Sanded again.\n'.repeat(900)}Cut from 1/8” ply.`)),
  );
  await app.press('Search and filter');
  await app.fill({ 'Search the log': '1/8"' });
  await expect(app.byId('match')).toHaveText('1/8”');
  await expect(app.byId('match')).toBeInViewport();
});

test('a double tap on the viewer’s bin deletes one photo, and its Undo stays in its own log', async ({
  app,
}) => {
  await openLog(app, recordsWith({ rockets: [rocket, aRocket({ name: 'Other' })], log: threePhotos() }));
  await app.press('Photo: Three');
  await app.doubleTap(app.button('Delete photo'));
  await expect(app.text('1 photo deleted')).toBeVisible();
  await app.press('Back');
  await app.press('Back');
  await app.openRocket('Other');
  await app.tab('Build log');
  await expect(app.text('Nothing logged yet')).toBeVisible();
  await expect(app.button('Undo')).toBeHidden();
});

test('a note keeps the day it was begun, and an edit outlasts a restart', async ({ app, page }) => {
  await page.clock.install({ time: '2027-01-04T10:00:00+01:00' });
  await openLog(app, withLog());
  await app.press('Note');
  await app.fill({ Note: 'Begun' });
  await page.clock.setSystemTime('2027-01-09T10:00:00+01:00');
  await openLog(app);
  await app.press(/^Unfinished note/);
  await app.press('Save');
  await expect(days(page)).toHaveText('Mon, January 4, 2027');

  await app.press('Begun');
  await app.fill({ Note: 'Begun, and changed' });
  await openLog(app);
  await expect(app.byId('entry:note')).toHaveText('Begun');
  await app.press(/^Unsaved edit/);
  await app.press('Save');
  await expect(app.byId('entry:note')).toHaveText('Begun, and changed');
  await expect(app.button(/^Unsaved edit/)).toBeHidden();
});

test('a new entry is in view: from the grid, a search, scrolled down, or dated far back', async ({
  app,
  page,
}) => {
  const write = async (text, values = {}) => {
    await app.press('Note');
    await app.save({ Note: text, ...values });
    await expect(app.text('New note')).toBeHidden();
    await expect(app.text(text)).toBeInViewport();
  };
  await openLog(app, withLog(...aLongLog(rocket, 600, true)));
  await app.press('Photo grid');
  await write('From the grid');
  await app.press('Search and filter');
  await app.fill({ 'Search the log': 'primer' });
  await write('From a search');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 1500);
  await write('From below');
  await write('A little back', { Date: '2026-11-29' });
  await write('Far back', { Date: '2026-09-01' });
  await page.mouse.move(200, 400);
  // For a moment the list still follows the row that was just added.
  await expect(async () => {
    await page.mouse.wheel(0, -1_000_000);
    await expect(app.text('From below')).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
  await app.addPhotos(DATED[0]);
  await expect(app.button('Photo: Nov 14, 2026')).toBeInViewport();
});

test('on a small phone, undo, an import’s notice and a draft leave a usable log; every bad file can be seen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openLog(app, withLog(...threePhotos()));
  await app.press('Note');
  await app.fill({ Note: 'Unfinished' });
  await app.press('Back');
  const bad = [...'abcdef'].map((name) => ({
    name: `${name}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(name),
  }));
  await app.addPhotos(bad);
  await app.press('Photo: One');
  await app.press('Delete photo');
  await app.press('Back');
  const top = (await app.button('Newest first').boundingBox())!;
  expect((await app.button('Undo').boundingBox())!.y - top.y - top.height).toBeGreaterThan(320);
  await app.press('Why some were not added');
  await expect(page.getByRole('dialog')).toContainText(bad.map(({ name }) => name).join(' '));
});
