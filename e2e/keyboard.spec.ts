// No browser here has a keyboard on its screen, so these do to the page what each phone's is documented to do.
import { expect, test } from './support/test';

const [width, height, aboveKeyboard] = [360, 680, 380];

const KEYBOARDS = {
  'shrinks the page, as on Android': (page, isOpen) =>
    page.setViewportSize({ width, height: isOpen ? aboveKeyboard : height }),
  'covers the page, as on an iPhone': (page, isOpen) =>
    page.evaluate(
      (value) => {
        Object.defineProperty(visualViewport, 'height', { value, configurable: true });
        visualViewport!.dispatchEvent(new Event('resize'));
      },
      isOpen ? aboveKeyboard : height,
    ),
};

test.use({ viewport: { width, height } });

for (const [kind, setKeyboard] of Object.entries(KEYBOARDS)) {
  test(`Save and the field in use stay above a keyboard that ${kind}`, async ({ app, page }) => {
    await app.open();
    await app.press('Try an example');
    await app.tab('Design');
    await app.fill({ 'Body length': '510' });
    await expect(page.getByRole('tablist')).toBeVisible();

    await setKeyboard(page, true);
    await expect(page.getByRole('tablist')).toBeHidden();
    await expect(app.input('Body length')).toBeInViewport({ ratio: 0.95 });
    const save = (await app.button('Save').boundingBox())!;
    expect(save.y + save.height).toBeLessThanOrEqual(aboveKeyboard);
    const pinned = (await app.byId('preview').boundingBox())!;
    expect(save.y - (pinned.y + pinned.height), 'Room for the fields').toBeGreaterThan(aboveKeyboard / 2);

    // Android's Back puts the keyboard away and leaves the focus where it is.
    await setKeyboard(page, false);
    await expect(page.getByRole('tablist')).toBeVisible();
  });
}

test('a small window or a zoomed page is no keyboard', async ({ app, page, context }) => {
  await app.open();
  await app.press('Try an example');
  await app.tab('Design');
  await page.setViewportSize({ width, height: aboveKeyboard });
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
  await app.fill({ 'Body length': '510' });
  await (await context.newCDPSession(page)).send('Emulation.setPageScaleFactor', { pageScaleFactor: 3 });
  await page.waitForTimeout(600);
  expect(await page.evaluate(() => visualViewport!.scale)).toBe(3);
  await expect(page.getByRole('tablist')).toBeVisible();
});
