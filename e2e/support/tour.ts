import { expect } from '@playwright/test';
import type { App } from './app';
import { WORKSHOP } from './workshop';

/** Walks through every screen, and stops at each. */
export async function tour(app: App, stop: (name: string) => Promise<void>) {
  const at = async (name, ...steps) => {
    for (const step of steps) await step();
    await stop(name);
  };
  const press = (name) => () => app.button(name).first().click();
  const tab = (name) => () => app.tab(name);
  const reveal = (locator) => () => locator.scrollIntoViewIfNeeded();
  const back = press('Back');

  await at('empty', () => app.open());
  await at('new-rocket', press('New rocket'), press('Save'));
  await at('rockets', () => app.open(WORKSHOP));
  await at('dialog', press('Delete Kestrel'));
  await at(
    'marginal',
    () => app.confirm('Cancel'),
    () => app.openRocket('Short dart'),
  );
  await at('unstable', back, press(/^Level 2/));
  await at('breakdown', reveal(app.text(/^Positions run/)));
  await at('stability', back, () => app.openRocket('Kestrel'));
  await at('design', tab('Design'), () => app.input('Sweep length').focus());
  await at('components', tab('Components'));
  await at('weigh-in', press('Weigh-in: Fins and mount'), reveal(app.text(/^First entered/)));
  await at('component', press(/^Nose cone/));
  await at('simulation', back, tab('Simulation'));
  await at('inputs', reveal(app.text(/An override changes/)));
  await at('picker', press('Change motor'), () =>
    expect(app.byId('ranking-status')).toContainText('highest first'),
  );
  await at('build-log', back, tab('Build log'));
  await at('viewer', press('Photo: The crack'));
  await at('caption', press('Edit caption and date'));
  await at('note', back, back, press('Note'));
  await at('log-search', back, press('Search and filter'), () => app.choose('Stage', 'Fins'));
  await at('photo-grid', press('Close search'), press('Photo grid'), press('Select entries'), () =>
    app.checkbox('Photo: The crack').click(),
  );
  await at('flight-card', tab('Flight card'));
  await at('motors', back, tab('Motors'));
  await at('motor', press(/^Estes A10/));
  await at('motor-form', press('Duplicate as custom motor'));
  await at('inventory', back, back, tab('Inventory'));
  await at('part', press(/^Estes D12-5/));
  await at('checklists', back, tab('Checklists'));
  await at('template', press(/^Pre-flight safety/));
  await at('step', press('Add step'));
  await at('rename', back, press('Rename or delete checklist'));
  await at('run-start', back, back, press('Run Pre-flight safety'));
  await at('run', press('Kestrel'), () => app.checkbox(/^Flame-resistant/).click());
  await at('settings', back, tab('Settings'), () => app.checkbox(/^Daily reminder/).click());
}

export const VIEWS = [
  [320, 568],
  [390, 844],
  [820, 1180],
].flatMap(([width, height]) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `${width}-${colorScheme}`,
    viewport: { width, height },
    colorScheme,
  })),
);
