import { writeFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { addShareSheet, onlyPageOf } from '../support/printing';
import { openDesktop } from './desktop';
import { spotOf, storedRecords } from './in-page';
import { serveApp } from './site';

declare const seen, shared;

/** Drives the app by what is on screen. Each step waits until the page has had it. */
class WebKitApp {
  constructor(
    private readonly site: Awaited<ReturnType<typeof serveApp>>,
    readonly desktop: Awaited<ReturnType<typeof openDesktop>>,
  ) {}

  private expectOf = (look, message?, argument?) =>
    expect.poll(() => this.site.ask(look, argument), { message, intervals: [50] });

  text = () => this.site.ask(() => document.body?.innerText ?? '');
  shows = (text: string | RegExp) => expect.poll(this.text).toMatch(text);
  showsPhotos = (heights: number[]) =>
    this.expectOf(() =>
      [...document.querySelectorAll<HTMLImageElement>('[data-testid="entry:photo"] img')].map(
        (image) => image.naturalHeight,
      ),
    ).toEqual(heights);

  /** With no window manager, keys go to the window under the mouse. */
  private pressKey = (key) => this.desktop.xdotool('mousemove', 5, 300, 'key', key);

  async start() {
    await this.shows('Rockets');
    await this.findPage();
  }

  /** A page learns where it lies on the screen from the mouse's moving over it. */
  private async findPage() {
    await this.site.ask(() => (seen.offset = null));
    await expect(async () => {
      await this.desktop.xdotool('mousemove', 5, 300, 'mousemove', 6, 301);
      expect(await this.site.ask(() => seen.offset)).not.toBeNull();
    }).toPass({ intervals: [50] });
  }

  /** A reload can overtake a save on a busy machine, so it waits until the stored records hold this. */
  async reloadOnceStored(kind: 'photo' | 'note') {
    await this.expectOf(storedRecords, `A ${kind} is stored`).toContain(`"kind":"${kind}"`);
    const loadedAt = await this.site.ask(() => seen.loadedAt);
    await this.pressKey('F5');
    await this.expectOf(() => seen.loadedAt, 'The page reloads').not.toBe(loadedAt);
    await this.start();
  }

  /** Clicks once the control has come to rest. */
  private async click(name: string | RegExp) {
    const pattern = typeof name === 'string' ? `^${name}$` : name.source;
    let spot;
    await expect
      .poll(
        async () => {
          const before = spot;
          spot = await this.site.ask(spotOf, pattern);
          return spot && String(spot) === String(before) ? 'at rest' : await this.text();
        },
        { message: `${name} can be tapped`, intervals: [100] },
      )
      .toBe('at rest');
    await this.desktop.xdotool('mousemove', ...spot, 'click', 1);
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) {
      do {
        const clicks = await this.site.ask(() => seen.clicks);
        await this.click(name);
        await this.expectOf(() => seen.clicks, `${name} is tapped`).toBe(clicks + 1);
      } while (await this.site.ask(() => seen.hasMissed));
    }
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) {
      await this.tap(new RegExp(`^${label}( \\(.*\\))?$`));
      await this.desktop.xdotool('key', 'ctrl+a', 'type', value);
      await this.expectOf(() => (document.activeElement as HTMLInputElement).value, label).toBe(value);
    }
  }

  async addPhoto(fixture, button = 'Photos') {
    this.desktop.offerFile(`e2e/fixtures/photos/${fixture}`);
    await this.click(button);
    await this.desktop.chooseFile();
  }

  /** Gives the file's name and the text of its one page. */
  async downloadCard() {
    await this.click('Export PDF');
    const { name, bytes } = await this.desktop.downloadedPdf();
    // The browser's list of downloads has pushed the page down.
    await this.findPage();
    return { name, text: await this.read(bytes) };
  }

  async shareCard() {
    await this.site.ask(addShareSheet);
    await this.tap('Export PDF');
    await this.expectOf(() => shared.length, 'A file is shared').toBe(1);
    const [{ name, bytes }] = await this.site.ask(() => shared);
    return { name, text: await this.read(Buffer.from(bytes)) };
  }

  /** Leaves the app for the page that a phone gives to its printer, and prints that through the real dialog. */
  async printPhonesPage() {
    await this.site.ask(
      () =>
        location.pathname === '/phones-page' || void setTimeout(() => location.assign('/phones-page'), 100),
    );
    await this.shows('UNSTABLE');
    await this.pressKey('ctrl+p');
    return this.read(await this.desktop.printToFile());
  }

  private read(pdf: Buffer) {
    writeFileSync(test.info().outputPath('card.pdf'), pdf);
    return onlyPageOf(pdf);
  }
}

/** Every test has a new browser, and fails on an uncaught error. */
export const test = base.extend<{ app: WebKitApp; isPrivate: boolean }>({
  isPrivate: [false, { option: true }],
  async app({ isPrivate }, use, info) {
    const site = await serveApp();
    const desktop = await openDesktop(site.url, isPrivate, info.outputPath('browser.log'));
    try {
      const app = new WebKitApp(site, desktop);
      await desktop.shrinkToPhone();
      await app.start();
      await use(app);
      expect(site.faults).toEqual([]);
    } finally {
      await desktop.close();
      site.stop();
    }
  },
});
