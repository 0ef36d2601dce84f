import { writeFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { pagesOf } from '../support/printing';
import { openDesktop } from './desktop';
import { serveApp } from './site';

/** Runs in the page. Gives the middle of a control on the screen, if a click there would reach it. */
function spotOf(pattern: string) {
  const { pointer } = (window as any).seen;
  for (const control of document.querySelectorAll<HTMLElement>(
    '[role=button], [role=tab], input, textarea',
  )) {
    if (!new RegExp(pattern).test(control.getAttribute('aria-label') ?? control.innerText.trim())) continue;
    if (!pointer || control.closest('[aria-hidden=true], [aria-disabled=true]')) continue;
    control.scrollIntoView({ block: 'nearest' });
    const box = control.getBoundingClientRect();
    const [x, y] = [Math.round(box.x + box.width / 2), Math.round(box.y + box.height / 2)];
    if (control.contains(document.elementFromPoint(x, y)))
      return [x + pointer.screenX - pointer.clientX, y + pointer.screenY - pointer.clientY];
  }
  return null;
}

/** Runs in the page. Gives what it read last time, and reads again through a frame, whose storage is always alive. */
function storedRecords() {
  const { seen } = window as any;
  if (!seen.reader) {
    seen.reader = document.head.appendChild(document.createElement('iframe'));
    const opening = seen.reader.contentWindow.indexedDB.open('records');
    opening.onsuccess = () => {
      const reading = opening.result.transaction('records').objectStore('records').getAll();
      reading.onsuccess = () => {
        opening.result.close();
        seen.reader.remove();
        Object.assign(seen, { reader: null, stored: reading.result.join() });
      };
    };
  }
  return seen.stored ?? '';
}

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

  /** A page learns where it lies on the screen from the mouse's moving over it. */
  async start() {
    await this.shows('Rockets');
    await expect(async () => {
      await this.desktop.xdotool('mousemove', 5, 300, 'mousemove', 6, 301);
      expect(await this.site.ask(() => (window as any).seen.pointer)).not.toBeNull();
    }).toPass({ intervals: [50] });
  }

  /** A reload can overtake a save on a busy machine, so it waits until the stored records hold this. */
  async reloadOnceStored(kind: 'photo' | 'note') {
    await this.expectOf(storedRecords, `A ${kind} is stored`).toContain(`"kind":"${kind}"`);
    const loadedAt = await this.site.ask(() => (window as any).seen.loadedAt);
    await this.desktop.xdotool('mousemove', 5, 300, 'key', 'F5');
    await this.expectOf(() => (window as any).seen.loadedAt, 'The page reloads').not.toBe(loadedAt);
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
      const clicks = await this.site.ask(() => (window as any).seen.clicks);
      await this.click(name);
      await this.expectOf(() => (window as any).seen.clicks, `${name} is tapped`).toBe(clicks + 1);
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

  /** Gives the text of each page that was printed. */
  async printCard() {
    await this.click('Export PDF');
    const pdf = await this.desktop.printToFile();
    writeFileSync(test.info().outputPath('card.pdf'), pdf);
    return pagesOf(pdf);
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
