import { readFileSync } from 'node:fs';
import { built } from '../services/fixtures/builds';
import { theLargestRocket } from '../services/fixtures/largest-card';
import { byId, ESTES_C6, recordsWith } from '../services/fixtures/samples';
import { phonesPage } from './support/phones-page';
import { addShareSheet, onlyPageOf, picturesIn } from './support/printing';
import { expect, test } from './support/test';

declare const shared;

const checkRocket = (changes = {}) =>
  built([['Part', 75.9, 330]], { selectedMotorId: ESTES_C6, dragFrom: 'fixed', ...changes });

async function openCard(app, { rocket, history }, slices = {}) {
  await app.open(recordsWith({ rockets: [rocket], history: { [rocket.id]: history }, ...slices }));
  await app.byId('rocket-card').click();
  await app.tab('Flight card');
}

test('check 10: a file of one page with the margin, the apogee and the balance limit', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: '2027-03-06T23:30:00+01:00' });
  await openCard(app, checkRocket());
  const { fileName, text } = await app.exportCard();
  expect(fileName).toBe('Check rocket flight card 2027-03-06.pdf');
  // (467.75 − 386.635) / 41.6; 467.75 − 41.6; and 4.74 N over 0.98 N
  for (const expected of [
    '1.95 cal',
    'Stable, with C6',
    'CG estimated from 1 part',
    'Balance limit 426.1 mm',
    'must balance at or ahead of this point',
    'fixed Cd 0.75',
    '3 s delay',
    'Estes C6',
    '100 g',
    '4.8 : 1',
    'Not run for this rocket',
    'Membership number',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).toMatch(/Predicted apogee 1(4[5-9]|5[0-5]) m/);
  expect(text).toContain(await app.byId('Predicted apogee').innerText());
  expect(text).not.toContain('UNSTABLE');

  // The file that was kept ready is never sent once the day or the rocket has changed.
  await page.clock.fastForward('01:00:00');
  await expect(app.text('Flight card · Mar 7, 2027')).toBeVisible();
  expect((await app.exportCard()).fileName).toBe('Check rocket flight card 2027-03-07.pdf');
  await app.tab('Design');
  await app.save({ 'Semi-span': '20' });
  await app.tab('Flight card');
  await expect(app.text('UNSTABLE')).toBeVisible();
  expect((await app.exportCard()).text).toContain('UNSTABLE');
  await app.press('Back');
  await expect(app.byId('rocket-card')).toContainText('Flight card prepared Mar 7, 2027');
});

test.describe('where the browser can share files', () => {
  const endShareWith = (page, name) =>
    page.evaluate((shareError) => Object.assign(window, { shareError }) && null, name);

  test.beforeEach(async ({ app, page }) => {
    await page.addInitScript(addShareSheet);
    await openCard(app, checkRocket());
  });

  test('the file is shared within the tap, and once for a double tap', async ({ app, page }) => {
    await expect(app.button('Export PDF')).toBeEnabled();
    await app.doubleTap(app.button('Export PDF'));
    const files = await page.evaluate(() => shared);
    expect(files).toMatchObject([
      { name: expect.stringMatching(/^Check rocket .*\.pdf$/), type: 'application/pdf' },
    ]);
    expect(await onlyPageOf(files[0].bytes)).toContain('1.95 cal');
  });

  test('a cancelled share dates nothing', async ({ app, page }) => {
    await endShareWith(page, 'AbortError');
    await app.press('Export PDF');
    await expect(app.button('Export PDF')).toBeEnabled();
    await app.press('Back');
    await expect(app.byId('rocket-card')).not.toContainText('Flight card');
  });

  test('a refused share becomes a download', async ({ app, page }) => {
    await endShareWith(page, 'NotAllowedError');
    expect((await app.exportCard()).text).toContain('1.95 cal');
  });
});

test('the PDF’s code loads only for the card, and again if it could not', async ({ app, page, faults }) => {
  let tries = 0;
  await page.route('**/pdf-file-*.js', (route) => (++tries === 1 ? route.abort() : route.continue()));
  await app.open();
  await app.press('Try an example');
  await app.tab('Simulation');
  await expect(app.byId('answer')).toBeVisible();
  expect(tries).toBe(0);

  await app.tab('Flight card');
  await expect(app.text('Could not make the PDF')).toBeVisible();
  expect(faults.splice(0)).toEqual([expect.stringContaining('Failed to load resource')]);
  await app.press('Try again');
  expect((await app.exportCard()).text).toContain('Stability margin');
});

test('the largest card fits the screen, and one page', async ({ app }) => {
  const { motor, runs, ...build } = theLargestRocket(700, new Date().toISOString());
  await openCard(app, build, { motors: byId([motor]), runs: byId(runs) });
  const { text } = await app.exportCard();
  for (const expected of [
    'UNSTABLE',
    'does not fit',
    'Mach 0.8',
    'Fin set 4',
    'And 4 more',
    'safety officer decide',
  ])
    expect(text).toContain(expected);
  const overflowing = await app.page
    .locator('[dir]')
    .filter({ visible: true })
    .evaluateAll((all) => all.filter((each) => each.getBoundingClientRect().right > innerWidth).length);
  expect(overflowing).toBe(0);
});

// Android prints through Chromium.
test('a phone’s page prints on one sheet of Letter or A4', async ({ page }) => {
  await page.setContent(phonesPage());
  for (const format of ['Letter', 'A4']) {
    const path = test.info().outputPath(`${format}.pdf`);
    expect(await onlyPageOf(await page.pdf({ format, path }))).toMatch(/UNSTABLE.*safety officer decide/);
  }
});

test('a name stays text, and the card says what is missing', async ({ app }) => {
  await openCard(app, built([], { name: '<b>&"Ø/.. Ракета Αθηνά' }));
  const { fileName, text, path } = await app.exportCard();
  expect(fileName).toMatch(/^b & Ø \.\. Ракета Αθηνά flight card [\d-]+\.pdf$/);
  for (const expected of ['<b>&"Ø/.. Ракета Αθηνά', 'No motor is chosen', 'No mass entered'])
    expect(text).toContain(expected);
  expect(await picturesIn(readFileSync(path))).toEqual([]);
});

test('a name that the font cannot write is drawn by the browser, and the rest stays text', async ({
  app,
}) => {
  await openCard(app, checkRocket({ name: 'Nova 🚀 火箭 صاروخ' }));
  const { fileName, text, path } = await app.exportCard();
  expect(fileName).toMatch(/^Nova 🚀 火箭 صاروخ flight card/);
  expect(text).toMatch(/Nova.*1\.95 cal/);
  const [inkedShare, ...others] = await picturesIn(readFileSync(path));
  expect(others).toEqual([]);
  expect(inkedShare).toBeGreaterThan(0.02);
});
