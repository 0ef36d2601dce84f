// Pictures of every screen at three sizes, light and dark, in test-results/screens. A few go into the docs.
import { test } from './support/test';
import { tour, VIEWS } from './support/tour';

const IN_DOCS = ['stability', 'simulation', 'picker', 'build-log'];

for (const { name, ...view } of VIEWS) {
  test.describe(name, () => {
    test.use({ ...view, deviceScaleFactor: name === '390-light' ? 2 : 1 });
    test('screenshots', ({ app, page }) =>
      tour(app, async (screen) => {
        await page.waitForTimeout(350);
        await page.screenshot({ path: `test-results/screens/${name}/${screen}.png` });
        if (name === '390-light' && IN_DOCS.includes(screen))
          await page.screenshot({ path: `docs/screenshots/${screen}.png` });
      }));
  });
}
