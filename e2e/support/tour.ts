import { expect } from '@playwright/test';
import type { App } from './app';
import { tourTheLog } from './tour-the-log';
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
  await at('no-mass', back, () => app.createRocket());
  await at('usual-parts', press('List its parts'), () => app.fill({ 'Nose cone: mass': '20' }));
  await at(
    'rockets',
    back,
    () => app.confirm('Discard'),
    () => app.open(WORKSHOP),
  );
  await at('dialog', press('Delete Kestrel'));
  await at(
    'marginal',
    () => app.confirm('Cancel'),
    () => app.openRocket('Short dart'),
  );
  await at('unstable', back, press(/^Level 2/));
  await at('breakdown', press(/^More figures/), reveal(app.byId('CP in a breeze')));
  await at('mount', press('Change motor'));
  await at('stability', back, back, () => app.openRocket('Kestrel'));
  await at('design', tab('Design'), () => app.input('Sweep length').focus());
  await at(
    'corners',
    () => app.choose('Fin outline', 'Corners'),
    reveal(app.input('Distance out')),
    reveal(app.byId('corner-pad')),
  );
  await at('second-set', press('Add a fin set'), reveal(app.text(/^Stages, clusters/)));
  await at(
    'reshaped',
    press('Remove fin set 2'),
    () => app.confirm('Remove'),
    () => app.save({ 'Nose length': '150' }),
  );
  await at('parts', press('Check its parts'), () => app.input('Body tube: mass').focus());
  await at('components', press('Save'), tab('Components'));
  await at('weigh-in', press('Weigh-in: Fins and mount'), () => app.fill({ 'Measured mass': '+4' }));
  await at('history', () => app.fill({ 'Measured mass': '' }), reveal(app.text(/^Tap a line/)));
  await at('correction', press('Correct 20.6 g'));
  await at('weigh-whole', back, back, press('Weigh-in: whole rocket'));
  await at('component', back, press(/^Nose cone/));
  await at('simulation', back, tab('Simulation'));
  await at('log-flight', reveal(app.button(/^Log this flight/)));
  await at('flights', reveal(app.byId('logged-flight').first()));
  await at('drag', press(/^More figures/), reveal(app.text(/^Sanding the fins/)));
  await at('conditions', press(/^Conditions/), () => app.fill({ 'Target apogee': '240' }));
  await at('fixed-cd', () => app.choose('Drag', 'Fixed Cd'), reveal(app.field('Drag coefficient (Cd)')));
  await at('picker', () => app.choose('Drag', 'From the shape'), press('Change motor'));
  await at(
    'picker-search',
    () => app.fill({ 'Search motors': 'f3' }),
    () => expect(app.byId('ranking-status')).toBeHidden(),
  );
  await tourTheLog(app, at);
  await at('flight-card', back, tab('Flight card'));
  await at('motors', back, tab('Motors'));
  await at('motor', press(/^Estes A10/));
  await at('motor-form', press('Duplicate as custom motor'));
  await at('curve', reveal(app.input('Time 3')));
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
