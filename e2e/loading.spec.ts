// A first visit, when no service worker holds the parts of the app that load after its first screen.
import { readFileSync, statSync } from 'node:fs';
import { aFleet } from '../services/fixtures/samples';
import { storedEntries } from './support/storage';
import { expect, test } from './support/test';

const LATER_SCREENS = '**/later-screens-*.js';

/** The browser logs each failed request, which would otherwise fail the test. */
function expectFailedRequests(faults: string[]) {
  expect(new Set(faults.splice(0))).toEqual(new Set(['console: Failed to load resource: net::ERR_FAILED']));
}

test('the page starts with under 3 MB of script', () => {
  const scripts = [...readFileSync('dist/index.html', 'utf8').matchAll(/<script src="(.*?)"/g)];
  const bytes = scripts.reduce((sum, [, path]) => sum + statSync(`dist/${path}`).size, 0);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(3e6);
});

test('the list does not wait for the other screens, and one that is opened early follows', async ({
  app,
  page,
}) => {
  let arrive;
  const arrived = new Promise((resolve) => (arrive = resolve));
  await page.route(LATER_SCREENS, (route) => arrived.then(() => route.continue()));
  await app.open(aFleet(1, 0));
  await app.openRocket('Rocket 1');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  arrive();
  await expect(app.byId('answer')).toContainText('cal');
});

test('screens that could not be fetched say so, and offer a way back and another try', async ({
  app,
  page,
  faults,
}) => {
  await page.route(LATER_SCREENS, (route) => route.abort());
  await app.open(aFleet(1, 0));
  await app.openRocket('Rocket 1');
  await expect(app.text('Part of the app could not be fetched')).toBeVisible();
  await app.press('Back');
  await app.tab('Motors');
  await Promise.all([page.waitForEvent('requestfailed'), app.press('Try again')]);
  await expect(app.text('Part of the app could not be fetched')).toBeVisible();

  await page.unroute(LATER_SCREENS);
  await app.press('Try again');
  await expect(app.byId('motor').first()).toBeVisible();
  expectFailedRequests(faults);
});

test('with no reader of dates, a shot is kept, a chosen photo waits, and the note stays', async ({
  app,
  page,
  faults,
}) => {
  await page.route('**/exif-reader-*.js', (route) => route.abort());
  await app.open(aFleet(1, 0));
  await app.openRocket('Rocket 1');
  await app.tab('Build log');
  await app.press('Note');
  await app.fill({ Note: 'Fins on' });
  await app.addPhotos('e2e/fixtures/photos/rotated-with-gps.jpg');
  await expect(app.text(/did not answer\. Try again\.$/)).toBeVisible();
  expect(await storedEntries(page)).toEqual([]);
  await app.addPhotos('e2e/fixtures/photos/zero-date.jpg', 'Camera');
  await expect.poll(() => storedEntries(page)).toHaveLength(1);

  await page.unroute('**/exif-reader-*.js');
  await app.addPhotos('e2e/fixtures/photos/rotated-with-gps.jpg');
  await expect.poll(() => storedEntries(page)).toHaveLength(2);
  await expect(app.input('Note')).toHaveValue('Fins on');
  expectFailedRequests(faults);
});

test.describe('under a finger', () => {
  test.use({ hasTouch: true });

  test('a card scrolls, springs back from a short swipe, offers to delete, and opens', async ({
    app,
    page,
  }) => {
    await app.open(aFleet(9, 0));
    await expect(app.byId('swipe-sensor').first()).toBeVisible();
    const devTools = await page.context().newCDPSession(page);
    const swipe = async (dx, dy) => {
      const touch = (type, ...touchPoints) =>
        devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
      await touch('touchStart', { x: 250, y: 400 });
      for (let step = 1; step <= 10; step++)
        await touch('touchMove', { x: 250 + (dx * step) / 10, y: 400 + (dy * step) / 10 });
      // A finger that is lifted while it moves starts a fling, which swallows the next tap.
      await page.waitForTimeout(200);
      await touch('touchEnd');
    };
    const place = async () => (await app.button(/^Rocket 1:/).boundingBox())!;
    const atRest = await place();

    await swipe(-30, 0);
    await expect.poll(place).toEqual(atRest);
    await expect(page.getByRole('dialog')).toBeHidden();
    await swipe(-150, 0);
    await expect(page.getByRole('dialog')).toContainText('Delete Rocket 1?');
    await app.confirm('Cancel');
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.button(/^Rocket 1:/).tap();
    await expect(app.byId('answer')).toBeVisible();
    await app.press('Back');
    await swipe(0, -100);
    await expect.poll(async () => (await place()).y).toBeLessThan(atRest.y - 50);
  });
});
