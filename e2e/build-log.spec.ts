import { readFileSync } from 'node:fs';
import { load as readExif } from 'exifreader';
import { aComponent, aLongLog, aNote, aPhoto, aRocket, recordsWith } from '../services/fixtures/samples';
import { days, fixture, openLog } from './support/log';
import { inDatabase, photoNames, storedEntries, storedRecords } from './support/storage';
import { expect, test } from './support/test';
import { WORKSHOP } from './support/workshop';

const rocket = aRocket();
const withLog = (...log) =>
  recordsWith({ rockets: [rocket], components: [aComponent(rocket, 'Fins', 10, 560)], log });
const threePhotos = () =>
  withLog(...['One', 'Two', 'Three'].map((caption, at) => aPhoto(rocket, `2026-11-14T10:0${at}`, caption)));

/** A stored file's bytes, size, colours at top and bottom, and how much of it is dark. */
async function inspect(page, name) {
  const bytes = await inDatabase(page, 'photos', 'get', [name]);
  const picture = await page.evaluate(async (all) => {
    const image = await createImageBitmap(new Blob([new Uint8Array(all)]));
    const pen = new OffscreenCanvas(100, 100).getContext('2d')!;
    pen.drawImage(image, 0, 0, 100, 100);
    const { data } = pen.getImageData(0, 0, 100, 100);
    const colourAt = (x, y) => [...pen.getImageData(x, y, 1, 1).data].slice(0, 3);
    const darkShare = data.filter((value, at) => at % 4 === 1 && value < 200).length / 10_000;
    return {
      size: [image.width, image.height],
      topLeft: colourAt(4, 4),
      topRight: colourAt(95, 4),
      bottom: colourAt(50, 95),
      darkShare,
    };
  }, bytes);
  return { bytes: Buffer.from(bytes), ...picture };
}

const isRed = ([red, green, blue]) => red > 170 && green < 90 && blue < 90;

test('a note is written, survives unfinished, is edited, and moves with its date', async ({ app, page }) => {
  await openLog(app, withLog());
  await app.press('Note');
  await app.fill({ Note: 'Cut the fins.\n<b>Grain</b> along the leading edge.' });
  await app.choose('Build stage', 'Fins');
  await app.press('Back');
  await expect(app.button(/^Unfinished note/)).toContainText('Cut the fins.');

  await openLog(app);
  await app.press(/^Unfinished note/);
  await expect(app.input('Note')).toHaveValue('Cut the fins.\n<b>Grain</b> along the leading edge.');
  await app.press('Save');
  await expect(app.byId('entry:note')).toContainText('<b>Grain</b>');
  await expect(app.button(/^Unfinished note/)).toBeHidden();

  await app.press('Note');
  await expect(page.getByRole('radio', { name: 'Fins' })).toBeChecked();
  await app.save({ Note: 'Ordered the kit.', Date: '2026-10-02', Time: '08:15' });
  await expect(days(page).last()).toHaveText('Fri, October 2, 2026');
  await app.press('Ordered the kit.');
  await app.save({ Note: 'Ordered two kits.' });
  await expect(app.byId('entry:note').last()).toHaveText('Ordered two kits.');

  await openLog(app);
  await app.press('Newest first');
  await expect(app.byId('entry:note').first()).toHaveText('Ordered two kits.');
});

test('a note past the limit is refused, and stays in the form', async ({ app }) => {
  await openLog(app, withLog());
  await app.press('Note');
  await app.save({ Note: 'x'.repeat(20_001) });
  await expect(app.field('Note')).toContainText('At most 20000 characters; this has 20001.');
  expect(await app.input('Note').inputValue()).toHaveLength(20_001);
});

test('a phone photo comes out upright, on its own day, without its tags', async ({ app, page }) => {
  await openLog(app, withLog());
  await app.addPhotos(fixture('rotated-with-gps.jpg'), 'Camera');
  await expect(days(page)).toHaveText('Sat, November 14, 2026');
  await expect(app.text(/^11:30\sPM$/)).toBeVisible();

  await openLog(app);
  const [entry] = await storedEntries(page);
  expect(entry.photoUri).toMatch(/^photos\/[\w-]+\.jpg$/);
  const { bytes, size, topLeft, topRight, bottom } = await inspect(page, entry.photoUri);
  expect(size).toEqual([900, 1200]);
  expect([topLeft, topRight, bottom].map(isRed)).toEqual([true, true, false]);
  expect(readExif(readFileSync(fixture('rotated-with-gps.jpg')))).toHaveProperty('GPSLatitude');
  expect(readExif(bytes).FileType.value).toBe('jpeg');
  expect(bytes.includes('Exif')).toBe(false);
  // The list has loaded the thumbnail, not the photo.
  await expect(app.byId('entry:photo').locator('img')).toHaveJSProperty('naturalHeight', 640);
});

test('a batch goes in, and its bad files are named', async ({ app, page }) => {
  const good = [
    '48-megapixel.jpg',
    'panorama.jpg',
    'fin-template-transparent.png',
    'fin fillet #2 100% größe.JPG',
    'upright.webp',
    'zero-date.jpg',
  ];
  await openLog(app, withLog());
  await app.addPhotos(['empty.jpg', ...good, 'not-a-picture.jpg', 'upright.heic'].map(fixture));
  await expect(page.getByRole('progressbar', { name: /^Adding photo \d of 9$/ })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Added 6 of 9. 3 failed.', { timeout: 60_000 });
  await app.press('Why some were not added');
  await expect(page.getByRole('dialog')).toContainText('empty.jpg not-a-picture.jpg upright.heic');

  const entries = await storedEntries(page);
  const stored = await Promise.all(entries.map((entry) => inspect(page, entry.photoUri)));
  expect(stored.map(({ size }) => size.join('×'))).toEqual([
    '1920×2560',
    '2560×320',
    '800×600',
    '900×1200',
    '900×1200',
    '900×1200',
  ]);
  expect(stored[2].topLeft).toEqual([255, 255, 255]);
  expect(stored[2].darkShare).toBeGreaterThan(0.005);
  expect(await photoNames(page)).toHaveLength(12);
  // No date, or one of zeros, is now.
  const age = await page.evaluate((at) => Date.now() - new Date(at).getTime(), entries[5].at);
  expect(Math.abs(age)).toBeLessThan(120_000);
});

test('a file that is no image does not stop the others; 51 at once are refused; cancelling does nothing', async ({
  app,
  page,
}) => {
  const photo = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: readFileSync(fixture('upright.jpg')) };
  await openLog(app, withLog());
  await app.addPhotos([]);
  await app.addPhotos(Array(51).fill(photo));
  await expect(page.getByRole('alert')).toContainText('You picked 51. Pick at most 50');
  await app.addPhotos([
    { name: 'plan.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') },
    photo,
  ]);
  await expect(page.getByRole('alert')).toContainText('Added 1 of 2');
  await expect(app.byId('entry:photo')).toHaveCount(1);
});

test('a full disk is said, and leaves no entry or file', async ({ app, page }) => {
  await openLog(app, withLog());
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      const request = put.call(this, value, key);
      // As a browser does when its quota runs out part-way.
      if (String(key).endsWith('.thumb.jpg')) this.transaction.abort();
      return request;
    };
  });
  await app.addPhotos(fixture('upright.jpg'));
  await expect(page.getByRole('alert')).toContainText('Added 0 of 1. 1 failed. Storage may be full');
  expect(await storedEntries(page)).toEqual([]);
  expect(await photoNames(page)).toEqual([]);
});

test('the timeline shows weigh-ins and sittings, and can be searched, filtered and seen as a grid', async ({
  app,
  page,
}) => {
  await openLog(app, WORKSHOP, 'Kestrel');
  await expect(app.text('Fins and mount weighed 21.5 g')).toBeVisible();
  await expect(app.text('+0.9 g')).toBeVisible();
  const [first, second] = await Promise.all(
    ['Photo: Glued and touched up', 'Photo: The crack'].map((name) => app.button(name).boundingBox()),
  );
  expect(second!.y).toBe(first!.y);

  await app.press('Search and filter');
  await app.fill({ 'Search the log': 'CRACK' });
  await expect(app.byId('entry:note')).toHaveCount(2);
  await expect(app.byId('entry:photo')).toHaveCount(1);
  await app.choose('Stage', 'Flight 5');
  await expect(app.byId('entry:note')).toHaveText([/landed on the road/]);
  await app.choose('Kind', 'Photos');
  await app.press('Clear search');

  await app.press('Photo grid');
  await expect(app.byId('entry:photo')).toHaveCount(16);
  await expect(days(page)).toHaveCount(0);
});

test('the viewer steps, zooms, captions, and sets the cover', async ({ app, page, context }) => {
  await openLog(app, threePhotos());
  await app.press('Photo: Three');
  await app.press('Next photo');
  await expect(app.byId('caption')).toContainText('TwoSat, November 14, 2026');
  await app.drag(app.byId('gallery'), -260, 0);
  await expect(app.byId('caption')).toContainText('One');
  await app.press('Previous photo');
  await expect(app.text('2 of 3')).toBeVisible();

  const width = async () => Math.round((await app.byId('gallery').getByAltText('Two').boundingBox())!.width);
  await page.mouse.dblclick(195, 400, { delay: 30 });
  await expect.poll(width).toBeGreaterThan(1200);
  await page.waitForTimeout(500);
  await page.mouse.dblclick(195, 400, { delay: 30 });
  await expect.poll(width).toBe(390);
  await page.waitForTimeout(500);

  const touch = await context.newCDPSession(page);
  const fingers = (spread) => [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 400 }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
  for (let spread = 40; spread <= 150; spread += 10)
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(spread) });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(width).toBeGreaterThan(600);

  await app.press('Edit caption and date');
  await app.save({ Caption: 'Fillets done', Date: '2026-11-20' });
  await expect(app.byId('caption')).toContainText('Fillets doneFri, November 20, 2026');
  await expect(app.text('1 of 3')).toBeVisible();
  await app.press('Use as cover');
  await app.open();
  await expect(page.getByAltText('Cover photo of Check rocket')).toHaveJSProperty('naturalWidth', 640);
});

test('a missing file shows a placeholder and keeps its caption', async ({ app, page }) => {
  const photo = aPhoto(rocket, '2026-11-14T10:00', 'Lost but not forgotten');
  await app.open(withLog(photo));
  await inDatabase(page, 'photos', 'clear');
  await openLog(app);
  await expect(app.byId('entry:photo')).toHaveText('Photo missingLost but not forgotten');
});

test('a deletion can be undone; then the files go, even if the app was closed', async ({ app, page }) => {
  await openLog(app, threePhotos());
  await app.press('Select entries');
  for (const name of ['Photo: One', 'Photo: Two']) await app.checkbox(name).click();
  await app.press('Delete');
  await expect(app.byId('entry:photo')).toHaveCount(1);
  await app.press('Undo');
  await expect(app.byId('entry:photo')).toHaveText(['Three', 'Two', 'One']);

  await app.press('Photo: Two');
  await app.press('Delete photo');
  await expect(app.byId('caption')).toContainText('One');
  expect(await photoNames(page)).toHaveLength(6);
  await expect.poll(() => photoNames(page), { timeout: 20_000 }).toHaveLength(4);

  await app.press('Delete photo');
  await openLog(app);
  await expect.poll(() => photoNames(page)).toHaveLength(2);
  await app.press('Photo: Three');
  await app.press('Delete photo');
  await expect(app.text('Nothing logged yet')).toBeVisible();
  await expect(app.button('Undo')).toBeVisible();
});

test('check 11: a deleted rocket takes its records and files, and no others', async ({ app, page }) => {
  const other = aRocket({ name: 'Other' });
  const kept = aPhoto(other, '2026-11-14T10:00');
  await openLog(
    app,
    recordsWith({
      rockets: [rocket, other],
      components: [aComponent(rocket, 'Fins', 10, 560)],
      log: [aNote(rocket, '2026-11-14T10:00', 'Hello'), kept],
    }),
  );
  await inDatabase(page, 'photos', 'put', ['No record names this', 'photos/stray.jpg']);
  await app.addPhotos([fixture('upright.jpg'), fixture('upright.webp')]);
  await expect(app.byId('entry:photo')).toHaveCount(2);
  await app.press('Note');
  await app.fill({ Note: 'Unfinished' });
  await app.press('Back');
  await app.tab('Components');
  await app.weighIn('Fins', '12', '560');
  await app.press('Back');
  await app.tab('Checklists');
  await app.press('Run Pre-flight safety');
  await app.press('Check rocket');
  await page.getByRole('checkbox').first().click();
  await app.open();

  await app.press('Delete Check rocket');
  await app.confirm('Delete');
  await expect
    .poll(async () => (await photoNames(page)).sort())
    .toEqual([kept.photoUri, kept.photoUri.replace('.jpg', '.thumb.jpg'), 'photos/stray.jpg'].sort());
  await app.open();
  expect(JSON.stringify(await storedRecords(page))).not.toContain(rocket.id);
  expect(JSON.stringify(await inDatabase(page, 'records', 'getAll'))).not.toContain(rocket.id);
  expect(await storedEntries(page)).toEqual([kept]);
});

test('a long log mounts only the rows near the screen', async ({ app, page }) => {
  await openLog(app, withLog(...aLongLog(rocket, 2000, true)));
  await expect(app.byId('entry:photo').first()).toBeVisible();
  await page.waitForTimeout(1000);
  expect(await page.getByTestId(/^entry:/).count()).toBeLessThan(40);
});
