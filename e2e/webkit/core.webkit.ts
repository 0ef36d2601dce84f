// What has failed in WebKit alone. Everything else is tested in Chromium.
import { expect } from '@playwright/test';
import { CHECK_ROCKET } from '../support/app';
import { test } from './app';

test('a rocket is designed and flown, and its card is a file of one page, downloaded or shared within the tap', async ({
  app,
}) => {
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
  for (const { name, text } of [await app.downloadCard(), await app.shareCard()]) {
    expect(name).toMatch(/^Check rocket flight card \d{4}-\d\d-\d\d\.pdf$/);
    for (const expected of ['1.95 cal', apogee, 'Balance limit 426.1 mm']) expect(text).toContain(expected);
  }
});

// An iPhone prints through WebKit.
test('a phone’s page prints on one sheet', async ({ app }) => {
  expect(await app.printPhonesPage()).toMatch(/UNSTABLE.*safety officer decide/);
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
