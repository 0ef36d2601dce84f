// Reads and writes the browser's stores from outside the app, by the layout in docs/data.md.
import type { Page } from '@playwright/test';
import { tablesIn } from '../../stores/fakes/tables';
import { entriesOf, nextSave, pointerTo } from '../../stores/persistence/pieces';

/** A page on the app's origin that does not run the app. */
export async function visitOrigin(page: Page) {
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('/blank');
}

/** Runs one request against the `records` or the `photos` database. */
export const inDatabase = (page: Page, name: string, method: string, ...calls: unknown[][]): Promise<any> =>
  page.evaluate(
    async ([name, method, calls]: any) => {
      const settled = (request) =>
        new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const opening = indexedDB.open(name);
      opening.onupgradeneeded = () => opening.result.createObjectStore(name);
      const database = await settled(opening);
      const store = database.transaction(name, 'readwrite').objectStore(name);
      const results = await Promise.all(
        (calls.length ? calls : [[]]).map((args) => settled(store[method](...args))),
      );
      database.close();
      return results[0] instanceof ArrayBuffer ? [...new Uint8Array(results[0])] : results[0];
    },
    [name, method, calls],
  );

export const photoNames = (page: Page): Promise<string[]> => inDatabase(page, 'photos', 'getAllKeys');

export async function mainStore(page: Page): Promise<Record<string, string>> {
  const entries = await page.evaluate(async () => {
    const settled = (request) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settled(indexedDB.open('records'));
    const store = database.transaction('records').objectStore('records');
    const [keys, values] = await Promise.all([settled(store.getAllKeys()), settled(store.getAll())]);
    database.close();
    return keys.map((key, at) => [key, values[at]]);
  });
  return Object.fromEntries(entries);
}

export async function storedRecords(page: Page) {
  // A change is written within half a second.
  await page.waitForTimeout(500);
  return tablesIn(await mainStore(page));
}

export const storedEntries = async (page: Page): Promise<any[]> =>
  Object.values((await storedRecords(page)).log ?? {}).flat();

export const putRecords = (page: Page, entries: string[][]) =>
  inDatabase(page, 'records', 'put', ...entries.map(([key, value]) => [value, key]));

/** Takes up all the room that the site has left, in a database of its own. */
export const fillQuota = (page: Page) =>
  page.evaluate(async () => {
    const opening = indexedDB.open('filler');
    opening.onupgradeneeded = () => opening.result.createObjectStore('filler', { autoIncrement: true });
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const fits = (bytes) =>
      new Promise((resolve) => {
        const writing = opening.result.transaction('filler', 'readwrite');
        writing.objectStore('filler').add(crypto.getRandomValues(new Uint8Array(bytes)));
        writing.oncomplete = writing.onabort = ({ type }) => resolve(type === 'complete');
      });
    for (const bytes of [60_000, 4000, 200]) while (await fits(bytes));
    opening.result.close();
  });

export async function seed(page: Page, records) {
  const save = nextSave(null, records, 0);
  await visitOrigin(page);
  await putRecords(page, [...entriesOf(save), pointerTo(save)]);
  const photos = Object.values<any>(records.log)
    .flat()
    .filter((entry) => entry.photoUri);
  const isTall = photos.map(({ photoSize }) => photoSize.height > photoSize.width);
  if (photos.length)
    await drawPhotos(
      page,
      photos.map((entry) => entry.photoUri),
      isTall,
    );
}

/** Stands in for a camera: rocket parts on a cutting mat, a different view for each. */
export const drawPhotos = (page: Page, photoUris: string[], isTall: boolean[] = []) =>
  page.evaluate(
    async ([uris, tall]: any) => {
      const draw = (view, upright) => {
        const canvas = upright ? new OffscreenCanvas(480, 640) : new OffscreenCanvas(640, 480);
        const pen = canvas.getContext('2d')!;
        if (upright) pen.transform(0, 1, -1, 0, 480, 0);
        pen.fillStyle = ['#2f5d50', '#a47c52', '#39485c'][view % 3];
        pen.fillRect(0, 0, 640, 480);
        pen.strokeStyle = 'rgba(255,255,255,.16)';
        for (let line = -1; line < 640; line += 32) {
          pen.strokeRect(line, -1, 700, 700);
          pen.strokeRect(-1, line, 700, 700);
        }
        pen.translate(320, 240);
        if (!upright) pen.rotate(((view * 37) % 80) / 57 - 0.7);
        if (!upright) pen.scale(0.9 + (view % 4) * 0.45, 0.9 + (view % 4) * 0.45);
        if (!upright) pen.translate(view % 4 ? [-200, 190][view % 5 === 0 ? 1 : 0] : 0, 0);
        Object.assign(pen, { shadowColor: 'rgba(0,0,0,.5)', shadowBlur: 18, shadowOffsetY: 10 });
        const painted = view > 8;
        const paint = (path, colour) => ((pen.fillStyle = colour), pen.fill(new Path2D(path)));
        paint('M170 -28L235 -100H275L262 -28ZM170 28L235 100H275L262 28Z', painted ? '#e8622c' : '#e6cf9f');
        const shade = pen.createLinearGradient(0, -30, 0, 30);
        (painted ? ['#ddd', '#fff', '#aaa'] : ['#a9824f', '#d2ab73', '#7d5d35']).forEach((colour, at) =>
          shade.addColorStop(at / 2.2, colour),
        );
        paint('M-170 -30H265V30H-170Z', shade);
        paint('M-170 -30Q-250 -28 -300 0Q-250 28 -170 30Z', painted ? '#e8622c' : '#f2f0ea');
        return canvas.convertToBlob({ type: 'image/jpeg' });
      };
      const blobs = await Promise.all(Array.from({ length: 32 }, (_, view) => draw(view % 16, view >= 16)));
      const opening = indexedDB.open('photos');
      opening.onupgradeneeded = () => opening.result.createObjectStore('photos');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const writing = opening.result.transaction('photos', 'readwrite');
      uris.forEach((uri, at) => {
        for (const name of [uri, uri.replace('.jpg', '.thumb.jpg')])
          writing.objectStore('photos').put(blobs[(at % 16) + (tall[at] ? 16 : 0)], name);
      });
      await new Promise((resolve) => (writing.oncomplete = resolve));
      opening.result.close();
    },
    [photoUris, isTall],
  );
