// What has failed in WebKit alone. Everything else is tested in Chromium.
import { expect } from '@playwright/test';
import { CHECK_ROCKET } from '../support/app';
import { test } from './app';

test('a rocket is designed and flown, and its card prints on one page', async ({ app }) => {
  await app.tap('New rocket');
  await app.fill(CHECK_ROCKET);
  await app.tap('Save', 'Weigh the whole rocket');
  await app.fill({ 'Measured mass': '75.9', 'Balance point': '330' });
  await app.tap('Record weigh-in', 'Choose motor');
  await app.fill({ 'Search motors': 'estes c6' });
  await app.tap(/^Estes C6\b/);
  // (467.75 − 386.635) / 41.6
  await app.shows('1.95 cal');
  await app.tap('Simulation');
  await app.shows(/\b1[56]\d m\b/);
  const [apogee] = (await app.text()).match(/\b1[56]\d m\b/);

  await app.tap('Flight card');
  // The second is what a browser does that prints the top page whatever frame it is asked for.
  for (const print of [app.exportCard, app.browsersOwnPrint]) {
    await print();
    const pages = await app.printedPages();
    expect(pages).toHaveLength(1);
    for (const expected of ['1.95 cal', apogee, 'Membership number']) expect(pages[0]).toContain(expected);
    expect(pages[0]).not.toContain('Export PDF');
  }
});

for (const isPrivate of [false, true]) {
  test.describe(isPrivate ? 'in a private session' : 'in an ordinary session', () => {
    test.use({ isPrivate });

    test('a photo is chosen and stored, and outlasts a reload', async ({ app }) => {
      await app.tap('Try an example', 'Build log');
      await app.addPhoto('upright.jpg', isPrivate ? 'Camera' : 'Photos');
      await app.showsPhotos([640]);
      await app.reloadOnceStored('photo');
      await app.tap(/^Example.*: /, 'Build log');
      await app.showsPhotos([640]);
    });
  });
}

test('a flight is logged with a photo, which its draft holds through a reload', async ({ app }) => {
  await app.tap('Try an example', 'Simulation', 'Log this flight');
  await app.fill({ 'Measured apogee': '160' });
  await app.addPhoto('upright.jpg');
  await app.showsPhotos([640]);
  await app.reloadOnceStored('photo');
  await app.tap(/^Example.*: /, 'Build log', /^Unfinished flight/, 'Save');
  await app.shows(/Measured\s+160 m/);
  await app.showsPhotos([640]);
});

test('saving goes on each time that the storage process dies', async ({ app }) => {
  await app.tap('Try an example', 'Build log');
  await app.addPhoto('upright.jpg');
  await app.showsPhotos([640]);

  app.desktop.killStorageProcess();
  await app.addPhoto('zero-date.jpg');
  await app.showsPhotos([640, 640]);

  app.desktop.killStorageProcess();
  await app.tap('Note');
  await app.fill({ Note: 'fins on' });
  await app.tap('Save');
  await app.shows('fins on');

  await app.reloadOnceStored('note');
  await app.tap(/^Example.*: /, 'Build log');
  await app.shows('fins on');
  await app.showsPhotos([640, 640]);
});
