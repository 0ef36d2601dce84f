// The installed app, in a browser with a profile of its own, served by a server that can be stopped.
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { App } from './support/app';
import { mainStore } from './support/storage';
import { expect, test } from './support/test';
import { tour } from './support/tour';

async function host(path = '/club/rockets/') {
  const root = test.info().outputPath('site');
  const folder = root + path;
  cpSync('dist', folder, { recursive: true });
  const server = createServer(sirv(root, { dev: true }));
  await new Promise<void>((resolve) => server.listen(0, 'localhost', resolve));
  const stop = () => (server.closeAllConnections(), server.close());
  return { folder, stop, url: `http://localhost:${(server.address() as AddressInfo).port}${path}` };
}

/** As a deployment does: every script gets a new name, and the old ones go. */
function publishNextVersion(folder) {
  const scripts = `${folder}/_expo/static/js/web`;
  const names = readdirSync(scripts);
  const renamed = (file) =>
    names.reduce((text, name) => text.replaceAll(name, `next-${name}`), readFileSync(file, 'utf8'));
  for (const name of names) {
    writeFileSync(`${scripts}/next-${name}`, renamed(`${scripts}/${name}`));
    rmSync(`${scripts}/${name}`);
  }
  const index = `${folder}/index.html`;
  writeFileSync(index, renamed(index).replace('<title>', '<title>Next '));
  execFileSync('npx', ['tsx', 'scripts/service-worker.ts', folder]);
}

/** These two fetch a part of their own only when they are used. */
async function addPhotoAndExport(app, photo) {
  await app.tab('Build log');
  const before = await app.byId('entry:photo').count();
  await app.addPhotos(`e2e/fixtures/photos/${photo}`);
  await expect(app.byId('entry:photo')).toHaveCount(before + 1);
  await app.tab('Flight card');
  expect((await app.exportCard()).text).toContain('Half typed');
}

async function startBrowser({ playwright, launchOptions }, url, faults, offline = false) {
  const options = {
    ...launchOptions,
    viewport: { width: 390, height: 844 },
    offline,
    baseURL: url,
    serviceWorkers: 'allow',
  };
  const context = await playwright.chromium.launchPersistentContext(
    test.info().outputPath('profile'),
    options,
  );
  context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
  context.on('weberror', (error) => faults.push(String(error.error())));
  context.on(
    'request',
    (request) =>
      request.url().includes(url) || /^(blob|data):/.test(request.url()) || faults.push(request.url()),
  );
  const app = new App(await context.newPage());
  await app.open(undefined, url);
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  return { app, close: () => context.close() };
}

test('installed once, it designs, flies, takes a photo and exports a card with no network', async ({
  playwright,
  launchOptions,
  faults,
}) => {
  const site = await host();
  const first = await startBrowser({ playwright, launchOptions }, site.url, faults);
  const devTools = await first.app.page.context().newCDPSession(first.app.page);
  expect((await devTools.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
  await first.close();
  site.stop();

  const { app, close } = await startBrowser({ playwright, launchOptions }, site.url, faults, true);
  await app.createRocket();
  await app.press('Weigh the whole rocket');
  await app.record('75.9', '330');
  await app.pickMotor('estes c6', 'Estes C6');
  await app.tab('Simulation');
  await expect(app.byId('answer')).toHaveText(/^1[56]\d m$/);
  await app.tab('Build log');
  await app.addPhotos('e2e/fixtures/photos/upright.jpg');
  await expect(app.byId('entry:photo').locator('img')).toHaveJSProperty('naturalHeight', 640);
  await app.tab('Flight card');
  expect((await app.exportCard()).text).toContain('1.95 cal');
  expect(await app.page.evaluate(() => [...document.fonts].map((font) => font.status))).toEqual([
    'loaded',
    'loaded',
  ]);
  await close();
});

test('after one visit, every screen opens with no network', async ({ playwright, launchOptions, faults }) => {
  test.slow();
  const site = await host('/');
  await (await startBrowser({ playwright, launchOptions }, site.url, faults)).close();
  site.stop();

  const { app, close } = await startBrowser({ playwright, launchOptions }, site.url, faults, true);
  await tour(app, () =>
    expect(app.text(/^(Loading|Not loaded|This screen ran into a problem)$/)).toBeHidden(),
  );
  await close();
});

test('a new version waits for a later start, leaves the open one whole, and opens the same records', async ({
  playwright,
  launchOptions,
  faults,
}) => {
  const site = await host();
  const first = await startBrowser({ playwright, launchOptions }, site.url, faults);
  const { page } = first.app;
  await first.app.press('Try an example');
  await first.app.tab('Design');
  await first.app.fill({ Name: 'Half typed' });

  publishNextVersion(site.folder);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await expect(first.app.input('Name')).toHaveValue('Half typed');
  await first.app.press('Save');
  await expect(first.app.byId('answer')).toBeVisible();
  site.stop();
  await addPhotoAndExport(first.app, 'upright.jpg');
  // A reload fetches the other screens again.
  await first.app.open(undefined, site.url);
  await first.app.openRocket('Half typed');
  await expect(first.app.byId('answer')).toBeVisible();
  await expect(page).toHaveTitle(/^Rocket/);
  await first.close();

  const { app, close } = await startBrowser({ playwright, launchOptions }, site.url, faults, true);
  await expect(app.page).toHaveTitle(/^Next /);
  await app.openRocket('Half typed');
  await addPhotoAndExport(app, 'panorama.jpg');
  await close();
});

test('it asks the browser to keep the first record, and says once how to keep them', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => !((window as any).asked = true)));
  await app.open();
  await expect(app.text('Add this app to your home screen')).toBeVisible();
  expect(await page.evaluate(() => (window as any).asked)).toBeUndefined();
  await app.press('Try an example');
  expect(await page.evaluate(() => (window as any).asked)).toBe(true);
  await app.press('Back');
  await app.press('Dismiss');
  await app.open();
  await expect(app.byId('rocket-card')).toBeVisible();
  await expect(app.text('Add this app to your home screen')).toBeHidden();
});

test('a change is saved on pagehide, since iOS sends no beforeunload', async ({ app, page }) => {
  await page.clock.install({ time: 0 });
  await app.open();
  await app.press('Try an example');
  await app.tab('Design');
  await app.fill({ Name: 'Last moment' });
  // The timer that would save it never runs.
  await page.clock.pauseAt(3_600_000);
  await app.button('Save').dispatchEvent('click');
  await expect(page.getByRole('heading', { name: 'Last moment' })).toBeVisible();
  const stored = async () => JSON.stringify(await mainStore(page));
  expect(await stored()).not.toContain('Last moment');
  await page.evaluate(() => dispatchEvent(new Event('pagehide')));
  await expect.poll(stored).toContain('Last moment');
});

test('the browser’s Back goes back a screen, closes a dialog, and asks over a changed form', async ({
  app,
  page,
}) => {
  const back = async () => (await page.evaluate(() => history.back()), page.waitForTimeout(400));
  await app.open();
  await app.press('Try an example');
  await app.press('Change motor');
  await back();
  await expect(app.byId('answer')).toBeVisible();

  await app.tab('Design');
  await app.fill({ Name: 'Changed' });
  await back();
  await expect(page.getByRole('dialog')).toContainText('Discard changes?');
  await back();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.input('Name')).toHaveValue('Changed');
  await back();
  await app.confirm('Discard');
  await expect(app.byId('rocket-card')).toBeVisible();

  await app.press(/^Delete Example/);
  await back();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.evaluate(() => history.forward());
  await page.waitForTimeout(400);
  await app.tab('Motors');
  await app.press(/^Estes A10/);
  await app.press('Back');
  await back();
  await expect(app.byId('rocket-card')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});
