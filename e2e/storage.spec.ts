import { randomBytes } from 'node:crypto';
import { aFleet, aRocket, recordsWith } from '../services/fixtures/samples';
import { piecesIn, tablesIn } from '../stores/fakes/tables';
import formatOne from '../stores/persistence/migrations/fixtures/format-1.json';
import formatTwo from '../stores/persistence/migrations/fixtures/format-2.json';
import formatThree from '../stores/persistence/migrations/fixtures/format-3.json';
import { POINTER } from '../stores/persistence/keys';
import { RESERVE } from '../stores/persistence/reserve';
import { App } from './support/app';
import { seriousViolations } from './support/axe';
import {
  drawPhotos,
  fillQuota,
  mainStore,
  photoNames,
  putRecords,
  seed,
  storedEntries,
  storedRecords,
  visitOrigin,
} from './support/storage';
import { expect, test } from './support/test';
import { WORKSHOP } from './support/workshop';

/** Changes one character in each piece of a slice, wherever its ids have cut it, and gives the intact entries. */
async function damage(page, slice) {
  await visitOrigin(page);
  const stored = await mainStore(page);
  const intact = piecesIn(stored).flatMap(([each, key]) => (each === slice ? [[key, stored[key]]] : []));
  await putRecords(
    page,
    intact.map(([key, value]) => [key, value.replace(/\d|}$/, (found) => (found === '7' ? '8' : '7'))]),
  );
  return intact;
}

async function limitQuota(page, baseURL, quotaSize?) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
  return () => devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
}

const expectReserve = (page) =>
  expect.poll(async () => Object.keys(await mainStore(page))).toEqual(expect.arrayContaining(RESERVE));

async function deleteRocket(app, name) {
  await app.press(`Delete ${name}`);
  await app.confirm('Delete');
}

async function deleteSetAside(app) {
  await app.tab('Settings');
  await app.byId('set-aside').getByRole('button', { name: 'Delete' }).click();
  await app.confirm('Delete');
}

test('a changed digit in the settings costs only them, is named, and erases nothing', async ({
  app,
  page,
}) => {
  await seed(page, { ...WORKSHOP, settings: { ...WORKSHOP.settings, units: 'imperial' } });
  const intact = await damage(page, 'settings');
  const { [POINTER]: _, ...damaged } = await mainStore(page);

  await app.open();
  await expect(app.text(/^Not readable: your settings and flying field\./)).toBeVisible();
  await expect(app.byId('rocket-card')).toHaveText([/Kestrel/, /Short dart/, /Level 2/]);
  expect(await seriousViolations(page)).toEqual([]);
  await app.tab('Settings');
  await expect(app.text(/^It has nothing to add.*Still damaged/)).toBeVisible();
  expect(await mainStore(page)).toMatchObject(damaged);
  expect(await photoNames(page)).toHaveLength(32);

  await putRecords(page, intact);
  await app.open();
  await app.tab('Settings');
  await app.press('Bring back');
  await expect(app.text('It is back in your records.')).toBeVisible();
  await expect(app.button('Bring back')).toBeHidden();
  await expect(app.text(/^Not readable/)).toBeHidden();
  expect((await storedRecords(page)).settings.units).toBe('imperial');
});

test('what was deleted or chosen after damage stands, and only what was lost comes back', async ({
  app,
  page,
}) => {
  await seed(page, { ...WORKSHOP, settings: { ...WORKSHOP.settings, units: 'imperial' } });
  const intact = await damage(page, 'parts');
  await app.open();
  await deleteRocket(app, 'Short dart');
  await app.tab('Settings');
  await app.choose('Units', /^Metric/);
  await expect(app.text(/^It has nothing to add/)).toBeVisible();
  await expect(app.button('Bring back')).toBeHidden();
  const chosen = await storedRecords(page);

  await putRecords(page, intact);
  await app.open();
  await app.tab('Settings');
  await app.press('Bring back');
  const { rockets, settings, parts } = await storedRecords(page);
  expect([rockets, settings.units, parts]).toEqual([chosen.rockets, 'metric', WORKSHOP.parts]);
});

test('the notice of damaged designs promises no stand-in that is not there', async ({ app, page }) => {
  await seed(page, recordsWith({ rockets: [aRocket()] }));
  await damage(page, 'rockets');
  await app.open();
  await expect(app.text(/^Not readable: rocket designs \(rockets may be missing\)\./)).toBeVisible();

  const fleet = aFleet(1, 2);
  await seed(page, {
    ...fleet,
    rockets: { ...fleet.rockets, ...recordsWith({ rockets: [aRocket()] }).rockets },
  });
  await damage(page, 'rockets');
  await app.open();
  await expect(app.text(/1 kept as “Lost design”, and others may be missing/)).toBeVisible();
  await expect(app.byId('rocket-card')).toHaveText([/Lost design 1/]);
});

test('past a damaged head of format 2 the app starts empty, and the data comes back once it reads', async ({
  app,
  page,
}) => {
  const head = JSON.parse(formatTwo[POINTER]).head;
  await visitOrigin(page);
  await putRecords(page, Object.entries({ ...formatTwo, [head]: formatTwo[head].replace('2', '3') }));
  await page.goto('/');
  await app.press('Try again');
  await expect(app.text('Your data is damaged')).toBeVisible();
  await app.press('Start empty');
  await app.confirm('Start empty');
  await app.tab('Settings');
  await expect(app.text('It is damaged, and none of it can be read.')).toBeVisible();

  await putRecords(page, [[head, formatTwo[head]]]);
  await app.open();
  await app.tab('Settings');
  await app.press('Bring back');
  await app.tab('Rockets');
  await expect(app.byId('rocket-card')).toHaveCount(2);
});

test('after the site’s data is cleared under the open app, the next change writes everything again', async ({
  app,
  page,
  baseURL,
}) => {
  await app.open(aFleet(2, 3));
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin: baseURL!, storageTypes: 'all' });
  await app.createRocket();
  await page.waitForTimeout(1000);
  await app.open();
  await expect(app.byId('rocket-card')).toHaveCount(3);
  await expect(app.text(/damaged/)).toBeHidden();
  expect(await storedEntries(page)).toHaveLength(6);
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

test('a full quota says so without moving anything, loses nothing, and is retried on the next change', async ({
  app,
  page,
  baseURL,
}) => {
  // Chromium goes on using the room that it last measured, so the limit has to come before the first write.
  const lift = await limitQuota(page, baseURL, 1);
  await app.open();
  await app.tab('Inventory');
  await app.press('Add part');
  await app.save({ Name: 'Wadding', Quantity: '3' });
  await app.press('One more: Wadding');
  await expect(app.button('Could not save')).toBeVisible();
  const withWarning = await app.button('One more: Wadding').boundingBox();
  expect(await seriousViolations(page)).toEqual([]);
  await app.press('Could not save');
  await expect(app.text('The storage is full')).toBeVisible();
  await app.confirm('Close');

  await lift();
  await app.press('One more: Wadding');
  await expect(app.text('Could not save')).toBeHidden();
  expect(await app.button('One more: Wadding').boundingBox()).toEqual(withWarning);
  expect(Object.values((await storedRecords(page)).parts)).toMatchObject([{ quantity: 5 }]);
});

test('with the quota used to the last byte, a rocket can be deleted, and then all data', async ({
  app,
  page,
  baseURL,
}) => {
  await limitQuota(page, baseURL, 3_000_000);
  await app.open(aFleet(3, 200));
  await expectReserve(page);
  await fillQuota(page);
  await deleteRocket(app, 'Rocket 2');
  expect(await storedEntries(page)).toHaveLength(400);
  await expect(app.text('Could not save')).toBeHidden();

  await fillQuota(page);
  await app.tab('Settings');
  await app.press('Delete all data');
  await app.confirm('Delete everything');
  await expect(app.text('All data was deleted.')).toBeVisible();
  expect(JSON.stringify(await mainStore(page))).not.toContain('Sanded');
});

test('in a full store a deletion saves the additions before it, time after time', async ({
  app,
  page,
  baseURL,
}) => {
  await limitQuota(page, baseURL, 3_000_000);
  await app.open(aFleet(3, 0));
  await expectReserve(page);
  for (const round of [1, 2]) {
    await fillQuota(page);
    await app.tab('Inventory');
    for (let count = 0; count < 4; count++) {
      await app.press('Add part');
      await app.save({ Name: `Part ${round}.${count}`, Quantity: '3' });
    }
    await expect(app.button('Could not save')).toBeVisible();
    await app.tab('Rockets');
    await deleteRocket(app, `Rocket ${round}`);
    await expect(app.text('Could not save')).toBeHidden();
    await app.open();
  }
  const { rockets, parts } = await storedRecords(page);
  expect([Object.keys(rockets).length, Object.keys(parts).length]).toEqual([1, 8]);
});

for (const [entriesEach, isDeleted] of [
  [20, true],
  [600, false],
] as const) {
  test(`with damage, a full store and ${entriesEach} notes a rocket, deleting the set-aside data loses nothing`, async ({
    app,
    page,
    baseURL,
  }) => {
    await limitQuota(page, baseURL, 4_000_000);
    await app.open(aFleet(3, entriesEach));
    await expectReserve(page);
    await damage(page, 'runs');
    await fillQuota(page);
    await app.open();
    await deleteSetAside(app);
    if (isDeleted) await expect(app.byId('set-aside')).toBeHidden();
    else await expect(app.text(/^Not deleted.*only stored copy/)).toBeVisible();
    page.on('dialog', (dialog) => void dialog.accept());
    await app.open();
    await expect(app.byId('rocket-card')).toHaveCount(3);
  });
}

test('the upgrade from format 3 is saved in a full store', async ({ app, page, baseURL }) => {
  await limitQuota(page, baseURL, 3_000_000);
  await visitOrigin(page);
  await putRecords(page, [
    ...Object.entries(formatThree),
    ['records-reserve', randomBytes(225_000).toString('base64')],
  ]);
  await fillQuota(page);
  await app.open();
  await expect.poll(async () => JSON.parse((await mainStore(page))[POINTER]).format).toBe(4);
  await expect(app.text('Could not save')).toBeHidden();
  await app.open();
  await expect(app.byId('rocket-card')).toHaveCount(Object.keys(tablesIn(formatThree).rockets).length);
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

test('"Delete all data" leaves no record, search or notice, and says so only until there is new work', async ({
  app,
  page,
}) => {
  await seed(page, WORKSHOP);
  await damage(page, 'parts');
  await app.open();
  await app.tab('Motors');
  await app.fill({ 'Search motors': 'c6' });
  await app.tab('Settings');
  await expect(app.text(/^It has nothing to add.*Still damaged/)).toBeVisible();

  await app.press('Delete all data');
  await app.confirm('Delete everything');
  await expect(app.text('All data was deleted.')).toBeVisible();
  await expect(app.text(/damaged|Set aside/)).toHaveCount(0);
  expect(JSON.stringify(await mainStore(page))).not.toMatch(/Kestrel|photos\/|BT-60/);
  expect(await photoNames(page)).toEqual([]);
  await app.choose('Units', 'Imperial (in, oz)');
  await expect(app.text('All data was deleted.')).toBeHidden();
  await app.tab('Motors');
  await expect(app.input('Search motors')).toHaveValue('');
  await app.open();
  await expect(app.text('No rockets yet')).toBeVisible();
});

test('a browser offers the reminder, but no time for it', async ({ app }) => {
  await app.open();
  await app.tab('Settings');
  await app.checkbox(/^Daily reminder/).click();
  await expect(app.checkbox(/^Daily reminder/)).toBeChecked();
  await expect(app.field('Reminder time')).toHaveCount(0);
});
