import type { App } from './app';

/** It starts and ends one screen above the open rocket. */
export async function tourTheLog(app: App, at) {
  const press = (name) => () => app.button(name).first().click();
  const tab = (name) => () => app.tab(name);
  const reveal = (locator) => () => locator.scrollIntoViewIfNeeded();
  const back = press('Back');

  await at('build-log', back, tab('Build log'));
  await at('viewer', press('Photo: Glued and touched up'));
  await at('caption', press('Edit caption and date'));
  await at('note-with-photos', back, back, reveal(app.button('Photo: Back home')));
  await at('flight', press(/First flight/));
  await at('attach', back, press(/^Worked epoxy/), press('From the log'), () =>
    app.checkbox(/^Photo: Back home/).click(),
  );
  await at('note', press('Attach 1 photo'));
  await at('move-photo', press('Save'));
  await at(
    'log-search',
    () => app.confirm('Cancel'),
    back,
    press('Search and filter'),
    () => app.fill({ 'Search the log': 'crack' }),
  );
  await at('photo-grid', press('Close search'), press('Photo grid'), press('Select entries'), () =>
    app.checkbox('Photo: The crack').click(),
  );
  await at('label', press('Label'));
  const batch = ['rotated-with-gps.jpg', 'xmp-date-only.jpg', 'panorama.jpg', 'empty.jpg'].map(
    (name) => `e2e/fixtures/photos/${name}`,
  );
  await at(
    'imported',
    back,
    press('Stop selecting'),
    press('Timeline'),
    () => app.addPhotos(batch),
    reveal(app.button('Label these photos')),
  );
  await at('select-day', press('Select entries'), () =>
    app
      .checkbox(/, 20\d\d$/)
      .first()
      .click(),
  );
  await at('batch', press('Stop selecting'), press('Label these photos'));
}
