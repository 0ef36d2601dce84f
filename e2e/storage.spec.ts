import { aFleet } from '../services/fixtures/samples';
import formatOne from '../stores/persistence/fixtures/format-1.json';
import { App } from './support/app';
import { seriousViolations } from './support/axe';
import {
  drawPhotos,
  mainStore,
  photoNames,
  putRecords,
  storedEntries,
  storedRecords,
  visitOrigin,
} from './support/storage';
import { expect, test } from './support/test';
import { WORKSHOP } from './support/workshop';

test('one changed digit is noticed; the data is left alone, set aside, and can be brought back', async ({
  app,
  page,
}) => {
  await app.open(WORKSHOP);
  await visitOrigin(page);
  const [key, sound] = Object.entries(await mainStore(page)).find(([, json]) =>
    json.includes('"massG":12,'),
  )!;
  await putRecords(page, [[key, sound.replace('"massG":12,', '"massG":92,')]]);
  const damaged = await mainStore(page);

  await page.goto('/');
  await expect(app.text('Your data is damaged')).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);
  await app.press('Try again');
  await page.waitForTimeout(1000);
  expect(await mainStore(page)).toEqual(damaged);

  await app.press('Start empty');
  await app.confirm('Start empty');
  await app.press('Try an example');
  await app.open();
  await expect(app.byId('rocket-card')).toHaveText([/Example/]);
  expect(await photoNames(page)).toHaveLength(32);
  await app.tab('Settings');
  await app.press('Try again');
  await app.confirm('Bring back');
  await expect(app.text(/still damaged/)).toBeVisible();

  await putRecords(page, [[key, sound]]);
  await app.press('Try again');
  await app.confirm('Bring back');
  await expect(app.text(/are back\.$/)).toBeVisible();
  await expect(app.byId('set-aside')).toBeHidden();
  await app.open();
  await expect(app.byId('rocket-card')).toHaveText([/Example/, /Kestrel/, /Short dart/, /Level 2/]);
});

test.describe('format 1', () => {
  const entries = Object.entries(formatOne);
  const photoUris = [...JSON.stringify(formatOne).matchAll(/photoUri\\":\\"([^\\]+)/g)].map(
    (match) => match[1],
  );
  const oldKeys = async (page) =>
    [...(await page.evaluate(() => Object.keys(localStorage))), ...Object.keys(await mainStore(page))].filter(
      (key) => key in formatOne,
    );

  async function install(page) {
    await visitOrigin(page);
    await page.evaluate((all) => all.forEach(([key, value]) => localStorage.setItem(key, value)), entries);
    await putRecords(page, entries);
    await drawPhotos(page, photoUris);
  }

  async function expectWhole(app) {
    await app.open();
    await expect(app.byId('rocket-card')).toHaveCount(2);
    await expect(app.page.getByAltText(/^Cover photo of Größe/)).toHaveJSProperty('naturalWidth', 640);
    await expect.poll(() => oldKeys(app.page)).toEqual([]);
    expect((await storedEntries(app.page)).flatMap((entry) => entry.photoUri ?? [])).toEqual(photoUris);
    expect(await photoNames(app.page)).toHaveLength(2 * photoUris.length);
  }

  test('opens whole with its photos, does the core job, and keeps an edit', async ({ app }) => {
    await install(app.page);
    await expectWhole(app);
    await app.press(/^Größe/);
    // (467.75 − (27.5 × 350 + 24.1 × 565) / 51.6) / 41.6
    await expect(app.byId('answer')).toHaveText('0.42 cal');
    await app.tab('Simulation');
    await expect(app.byId('answer')).toHaveText(/^\d+ ft$/);
    await app.tab('Build log');
    await app.press('Note');
    await app.save({ Note: 'After the upgrade' });
    await expect(app.text('After the upgrade')).toBeVisible();
    await expectWhole(app);
    expect(JSON.stringify(await storedEntries(app.page))).toContain('After the upgrade');
  });

  test('loses nothing to a kill at any step of the migration', async ({ browser, baseURL }) => {
    test.slow();
    let step = 0;
    for (let wasKilled = true; wasKilled; step++) {
      const context = await browser.newContext({ baseURL, serviceWorkers: 'block' });
      const doomed = await context.newPage();
      await install(doomed);
      // From the chosen change on nothing more reaches either store. A batch of removals is cut halfway.
      await doomed.addInitScript((changesLeft) => {
        const isDead = () => ((window as any).killed ||= changesLeft-- <= 0);
        const { transaction } = IDBDatabase.prototype;
        IDBDatabase.prototype.transaction = function (names, mode) {
          if (mode === 'readwrite' && isDead()) throw new Error('Killed');
          return transaction.call(this, names, mode);
        };
        const { removeItem } = Storage.prototype;
        Storage.prototype.removeItem = function (key) {
          if ((window as any).killed || (this.length % 10 === 0 && isDead())) throw new Error('Killed');
          removeItem.call(this, key);
        };
      }, step);
      await new App(doomed).open();
      await doomed.waitForTimeout(1000);
      wasKilled = await doomed.evaluate(() => (window as any).killed);
      await doomed.close();
      await expectWhole(new App(await context.newPage()));
      await context.close();
    }
    expect(step).toBeGreaterThan(4);
  });
});

test('a full quota says so, loses nothing, and is retried on the next change', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const devTools = await context.newCDPSession(page);
  const limit = (quotaSize?) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize });
  await limit(1);
  await app.open();
  await app.press('Try an example');
  await expect(app.text('Could not save')).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);
  await expect(app.byId('state')).toHaveText('Stable');

  await limit();
  await app.press('Back');
  await app.tab('Settings');
  await app.choose('Units', 'Imperial (in, oz)');
  await expect(app.text('Could not save')).toBeHidden();
  expect(Object.values((await storedRecords(page)).rockets)).toMatchObject([
    { name: 'Example sport rocket' },
  ]);
});

test('a second tab waits, then carries on from the first one’s work', async ({ app, page, context }) => {
  await app.open();
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.text('Already open in another tab')).toBeVisible();
  await expect(second.button('New rocket')).toBeHidden();

  await app.press('Try an example');
  await expect(app.byId('state')).toBeVisible();
  await page.goto('about:blank');
  await expect(second.byId('rocket-card')).toHaveText([/Example/]);
});

for (const [rockets, entriesEach] of [
  [500, 20],
  [1, 10_000],
]) {
  test(`${rockets} rockets of ${entriesEach} entries save and reload`, async ({ app, page }) => {
    await app.open(aFleet(rockets, entriesEach));
    await app.openRocket('Rocket 1');
    await app.tab('Build log');
    await app.press('Note');
    await app.save({ Note: 'One more' });
    await expect(app.text('One more')).toBeVisible();
    await app.open();
    await app.openRocket('Rocket 1');
    await app.tab('Build log');
    await expect(app.text('One more')).toBeVisible();
    expect(await storedEntries(page)).toHaveLength(10_001);
  });
}

test('"Delete all data" leaves nothing, and says so only until there is new work', async ({ app, page }) => {
  await app.open(WORKSHOP);
  await app.tab('Settings');
  await app.press('Delete all data');
  await app.confirm('Delete everything');
  await expect(app.text('All data was deleted.')).toBeVisible();
  expect(JSON.stringify(await mainStore(page))).not.toMatch(/Kestrel|photos\/|BT-60/);
  expect(await photoNames(page)).toEqual([]);
  await app.choose('Units', 'Imperial (in, oz)');
  await expect(app.text('All data was deleted.')).toBeHidden();
  await app.open();
  await expect(app.text('No rockets yet')).toBeVisible();
});
