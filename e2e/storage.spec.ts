import { aFleet } from '../services/fixtures/records';
import { App } from './support/app';
import { seriousViolations } from './support/axe';
import {
  inDatabase,
  mainStore,
  photoNames,
  storedEntries,
  storedRecords,
  visitOrigin,
} from './support/storage';
import { expect, test } from './support/test';
import { WORKSHOP } from './support/workshop';

const damageMainStore = (page) =>
  page.evaluate(() => {
    const key = Object.keys(localStorage).find((each) => each.includes('.rockets-'))!;
    localStorage.setItem(key, localStorage.getItem(key)!.slice(0, 40));
  });

test('corrupt data is left alone, and kept aside on starting empty', async ({ app, page }) => {
  await app.open(WORKSHOP);
  await visitOrigin(page);
  await damageMainStore(page);
  await inDatabase(page, 'records', 'clear');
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
  expect(await mainStore(page)).toMatchObject(damaged);
  expect(await photoNames(page)).toHaveLength(32);
});

for (const [fault, inflict] of Object.entries({
  damaged: damageMainStore,
  emptied: (page) => page.evaluate(() => localStorage.clear()),
})) {
  test(`a main store that was ${fault} is restored from the spare, without what was deleted`, async ({
    app,
    page,
  }) => {
    await app.open(WORKSHOP);
    await app.press('Delete Short dart');
    await app.confirm('Delete');
    await expect
      .poll(async () => JSON.stringify(await inDatabase(page, 'records', 'getAll')))
      .not.toContain('Short dart');
    await visitOrigin(page);
    await inflict(page);

    await app.open();
    await expect(app.text('Restored from the spare copy')).toBeVisible();
    await expect(app.byId('rocket-card')).toHaveText([/Kestrel/, /Level 2/]);
    await app.open();
    await expect(app.byId('rocket-card')).toHaveCount(2);
    await expect(app.text('Restored from the spare copy')).toBeHidden();
  });
}

test('a full quota says so, loses nothing, and is retried on the next change', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => {
    for (let size = 2 ** 22, count = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler${count++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await app.press('Try an example');
  await expect(app.text('Could not save')).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);
  await expect(app.byId('state')).toHaveText('Stable');

  await page.evaluate(() => localStorage.removeItem('filler0'));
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

test('200 rockets and 5,000 entries load and save', async ({ app, page }) => {
  await app.open(aFleet(200, 25));
  await app.openRocket('Rocket 1');
  await app.tab('Build log');
  await app.press('Note');
  await app.save({ Note: 'One more' });
  await expect(app.text('One more')).toBeVisible();
  await app.open();
  expect(await storedEntries(page)).toHaveLength(5001);
});

test('"Delete all data" leaves a fresh install', async ({ app, page }) => {
  await app.open(WORKSHOP);
  await app.tab('Settings');
  await app.choose('Units', 'Imperial (in, oz)');
  await app.press('Delete all data');
  await app.confirm('Delete everything');
  await expect(app.text('All data was deleted.')).toBeVisible();
  await app.open();
  await expect(app.text('No rockets yet')).toBeVisible();
  await page.waitForTimeout(1000);
  expect(await mainStore(page)).toEqual({});
  expect(await inDatabase(page, 'records', 'getAllKeys')).toEqual([]);
  expect(await photoNames(page)).toEqual([]);
});
