import { after, built, redesigned } from '../services/fixtures/builds';
import { byId, ESTES_C6, nextId, recordsWith } from '../services/fixtures/samples';
import { weighAtLiftoff } from '../services/masses/edits';
import { pagesOf } from './support/printing';
import { expect, test } from './support/test';

async function exportCard(app, { rocket, history }, slices = {}) {
  await app.open(
    recordsWith({
      rockets: [rocket],
      history: { [rocket.id]: history },
      ...slices,
    }),
  );
  await app.byId('rocket-card').click();
  await app.tab('Flight card');
  return app.exportCard();
}

/** Prints a page on Letter and on A4, checks that each is one page, and gives the text. */
async function print({ page }) {
  let pages: string[] = [];
  for (const format of ['Letter', 'A4']) {
    pages = await pagesOf(await page.pdf({ format, path: test.info().outputPath(`${format}.pdf`) }));
    expect(pages, format).toHaveLength(1);
  }
  return pages[0];
}

test('check 10: one page with the margin and the apogee', async ({ app }) => {
  const { fileName } = await exportCard(
    app,
    built([['Part', 75.9, 330]], { selectedMotorId: ESTES_C6, dragFrom: 'fixed' }),
  );
  expect(fileName).toBe('Check rocket flight card');
  const text = await print(app);
  // (467.75 − 386.635) / 41.6, and 4.74 N over 0.98 N
  for (const expected of [
    '1.95 cal',
    'Stable, with C6',
    'fixed Cd 0.75',
    '3 s delay',
    'Estes C6',
    '100 g',
    '4.8 : 1',
    'below 15 m/s',
    'Not run for this rocket',
    'Membership number',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).toMatch(/1(4[5-9]|5[0-5]) m/);
  expect(text).toContain(await app.byId('Predicted apogee').innerText());
  expect(text).not.toMatch(/UNSTABLE|Export PDF/);

  await app.tab('Components');
  await app.weighIn('Part', '24.1', '330');
  await app.tab('Flight card');
  await expect(app.text('UNSTABLE')).toBeVisible();
  // The browser's own Print must not give the card that was made before the change.
  expect((await pagesOf(await app.page.pdf())).join()).not.toContain('1.95 cal');
  await expect(app.page).toHaveTitle(/^Rocket Stability/);
  await app.exportCard();
  expect(await print(app)).toContain('UNSTABLE');
  await app.press('Back');
  await expect(app.byId('rocket-card')).toContainText(/Flight card prepared \w+ \d+, 20\d\d/);
});

const finsAt = (finPosition) => ({
  finCount: 4,
  finRoot: 70.5,
  finTip: 30.5,
  finSpan: 200.5,
  finSweep: 40.5,
  finPosition,
});
const stepAt = (position, foreD, aftD) => ({ foreD, aftD, length: 20.5, position, curved: true });

for (const [state, cgMm] of [
  ['UNSTABLE', 700],
  ['Overstable', 20],
] as const) {
  test(`the longest names, the most parts and every warning fit one page: ${state}`, async ({
    app,
    context,
  }) => {
    const wide = 'W'.repeat(60);
    const motor = {
      id: nextId(),
      source: 'custom',
      manufacturer: wide,
      designation: wide,
      commonName: wide,
      impulseClass: 'I',
      diameterMm: 54,
      lengthMm: 200,
      totalImpulseNs: 400,
      avgThrustN: 300,
      burnTimeS: 2,
      propMassG: 20,
      totalMassG: 50,
      delays: ['1'],
      availability: 'discontinued',
      isHybrid: false,
      isReload: false,
      isSparky: false,
      curve: [
        { t: 0, n: 0 },
        { t: 1, n: 600 },
        { t: 2, n: 0 },
      ],
    };
    const weighed = built([['Part', 400, cgMm]], {
      name: wide,
      selectedMotorId: motor.id,
      railLength: 100,
      largestClass: 'A',
      ...finsAt(520.5),
      moreFins: [finsAt(110.5), finsAt(250.5), finsAt(390.5)],
      transition: stepAt(190.5, 41.6, 35.5),
      moreTransitions: [stepAt(220.5, 35.5, 41.6), stepAt(330.5, 41.6, 35.5), stepAt(360.5, 35.5, 30.5)],
    });
    const build = after(weighed, redesigned({ 'finSets.0.finSpan': '210.5' }), weighAtLiftoff(550));
    const { rocket } = build;
    const runs = Array.from({ length: 9 }, () => ({
      id: nextId(),
      templateId: nextId(),
      ranWith: { motor: wide, facts: null },
      rocketId: rocket.id,
      name: wide,
      steps: [],
      ticked: [],
      state: 'abandoned',
      startedAt: rocket.createdAt,
      finishedAt: rocket.createdAt,
    }));
    const { html } = await exportCard(app, build, {
      motors: byId([motor]),
      runs: byId(runs),
    });
    const overflowing = await app.page
      .locator('[dir]')
      .filter({ visible: true })
      .evaluateAll((all) => all.filter((each) => each.getBoundingClientRect().right > innerWidth).length);
    expect(overflowing).toBe(0);
    const text = await print(app);
    for (const warning of [
      state,
      'does not fit',
      'Leaves the rail',
      'Mach 0.8',
      'before apogee',
      'more than 5 %',
      'Shape changed',
      'Margin omits',
      'Out of production',
      'Larger than class A',
      'Abandoned, 0 of 0 ticked, Nov 1, 2026',
      'And 4 more',
      'Breeze CP',
      'safety officer decide',
    ]) {
      expect(text).toContain(warning);
    }

    // A phone's printer is given the card as a page of its own.
    const page = await context.newPage();
    await page.setContent(`<!doctype html>${html}`);
    expect(await print({ page })).toContain('safety officer decide');
  });
}

test('a name stays text, and the card says what is missing', async ({ app }) => {
  const { fileName } = await exportCard(app, built([], { name: '<b>&"Ø/..' }));
  expect(fileName).toBe('b & Ø flight card');
  const text = await print(app);
  for (const expected of ['<b>&"Ø/..', 'No motor is chosen', 'No mass entered'])
    expect(text).toContain(expected);
});
