import { aPhoto, aRocket, recordsWith } from '../../services/fixtures/samples';

export const fixture = (name) => `e2e/fixtures/photos/${name}`;

/** Taken on November 14, and December 2 and 3. */
export const DATED = ['rotated-with-gps.jpg', 'create-date-only.jpg', 'xmp-date-only.jpg'].map(fixture);

export const rocket = aRocket({ lastStage: 'flight' });

export const withLog = (...log) => recordsWith({ rockets: [rocket], log });

export const threePhotos = () =>
  ['One', 'Two', 'Three'].map((caption) => aPhoto(rocket, '2026-11-14T10:00', caption));

export const days = (page) => page.getByRole('heading', { name: /, 20\d\d$/ });

export async function openLog(app, records?, name = 'Check rocket') {
  await app.open(records);
  await app.openRocket(name);
  await app.tab('Build log');
}
