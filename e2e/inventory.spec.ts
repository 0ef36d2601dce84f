import { aPart, aRocket, recordsWith } from '../services/fixtures/samples';
import { storedRecords } from './support/storage';
import { expect, test } from './support/test';

test('check 8: at its minimum a part gets the badge, and the banner counts it', async ({ app }) => {
  await app.open(
    recordsWith({ parts: [aPart('Wadding', 'wadding', 0, 1), aPart('Spare nose', 'nose', 0, 0)] }),
  );
  await app.tab('Inventory');
  await app.press('Add part');
  await app.choose('Category', 'Motors');
  await app.save({ Name: 'C6-5', Quantity: '2.5', Minimum: '2' });
  await expect(app.field('Quantity')).toContainText('whole number');
  await app.save({ Quantity: 'a few' });
  await expect(app.field('Quantity')).toContainText('Use a whole number, as in 3 or 1200.');
  await app.save({ Quantity: '3' });
  await expect(app.text('1 part is low on stock')).toBeVisible();
  await expect(app.button(/^C6-5/)).not.toContainText('Low stock');

  await app.press(/^C6-5/);
  await app.save({ Quantity: '2' });
  await expect(app.button(/^C6-5/)).toContainText('Low stock');
  await expect(app.text('2 parts are low on stock')).toBeVisible();
  await app.press('One more: C6-5');
  await expect(app.text('1 part is low on stock')).toBeVisible();
});

test('in a browser the reminder is a banner', async ({ app, page }) => {
  await app.open(recordsWith({ parts: [aPart('Wadding', 'wadding', 0, 1)] }));
  await expect(app.text('1 part is low on stock')).toBeHidden();
  await app.tab('Settings');
  await app.checkbox(/^Daily reminder/).click();
  expect((await storedRecords(page)).settings.remindersOn).toBe(true);
  await app.open();
  await expect(app.text('1 part is low on stock')).toBeVisible();
});

test('deleting a part only unlinks its components', async ({ app }) => {
  await app.open(recordsWith({ rockets: [aRocket()], parts: [aPart('BT-60', 'tube', 3, 1)] }));
  await app.openRocket('Check rocket');
  await app.tab('Components');
  await app.press('Add component');
  await app.choose('Inventory part', 'BT-60 · Tubes');
  await app.save({ Name: 'Tube', Mass: '20', 'CG position': '350' });
  await expect(app.text('20 g at 350 mm · BT-60')).toBeVisible();

  await app.press('Back');
  await app.tab('Inventory');
  await app.press(/^BT-60/);
  await app.press('Delete');
  await app.confirm('Delete');
  await expect(app.text('No parts yet')).toBeVisible();
  await app.tab('Rockets');
  await app.openRocket('Check rocket');
  await app.tab('Components');
  await expect(app.text('20 g at 350 mm')).toBeVisible();
});

test('two taps on − take two from the same part, and nothing moves', async ({ app }) => {
  await app.open(
    recordsWith({ parts: ['BT-101', 'BT-20', 'BT-5'].map((name) => aPart(name, 'tube', 3, 2)) }),
  );
  await app.tab('Inventory');
  await expect(app.byId('part')).toHaveText([/^BT-5/, /^BT-20/, /^BT-101/]);
  const before = await app.button('One fewer: BT-101').boundingBox();
  await app.doubleTap(app.button('One fewer: BT-20'));
  await expect(app.byId('quantity')).toHaveText(['3', '1', '3']);
  expect(await app.button('One fewer: BT-101').boundingBox()).toEqual(before);
});

test('among many parts, a new one is brought into view with all above it, and a search finds one to link', async ({
  app,
  page,
}) => {
  await app.open(
    recordsWith({
      rockets: [aRocket()],
      parts: Array.from({ length: 300 }, (_, at) => aPart(`BT-${at}`, 'tube', 3, 0)),
    }),
  );
  await app.tab('Inventory');
  for (const name of ['BT-20 coupler', 'Zinc weight']) {
    await app.press('Add part');
    await app.save({ Name: name, Quantity: '1' });
    await expect(app.text(name)).toBeInViewport();
  }
  await page.waitForTimeout(1000);
  await expect(app.text('Zinc weight')).toBeInViewport();
  await app.text('Zinc weight').hover();
  await page.mouse.wheel(0, -1500);
  await expect(app.text('BT-275')).toBeInViewport();
  await page.mouse.wheel(0, -50_000);
  await expect(app.text('BT-0')).toBeInViewport();
  await app.tab('Rockets');
  await app.openRocket('Check rocket');
  await app.tab('Components');
  await app.press('Add component');
  await app.fill({ 'Find an inventory part': 'zinc' });
  await expect(app.field('Inventory part').getByRole('radio')).toHaveText(['None', 'Zinc weight · Tubes']);
});
