import { seriousViolations } from './support/axe';
import { expect, test } from './support/test';
import { tour, VIEWS } from './support/tour';

for (const { name, ...view } of VIEWS.filter((each) => ['320-dark', '390-light'].includes(each.name))) {
  test.describe(name, () => {
    test.use(view);
    test('no screen has a serious axe violation, or a control too small for a thumb', async ({
      app,
      page,
    }) => {
      test.slow();
      const found: string[] = [];
      await tour(app, async (screen) => {
        await page.waitForTimeout(300);
        found.push(...(await seriousViolations(page)).map((violation) => `${screen}: ${violation}`));
        const small = await page
          .locator('button, input, textarea, [role=tab], [role=radio], [role=checkbox]')
          .filter({ visible: true })
          .evaluateAll((controls: HTMLElement[]) =>
            controls
              .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < 44)
              .map((each) => each.outerHTML.slice(0, 200)),
          );
        found.push(...small.map((html) => `${screen}: small ${html}`));
      });
      expect(found).toEqual([]);
    });
  });
}
