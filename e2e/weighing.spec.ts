// Weigh-ins, slips and their corrections. The check rocket's CP is 467.75 mm.
import { aComponent, aRocket, ESTES_C6, recordsWith } from '../services/fixtures/samples';
import { expect, test } from './support/test';

const PARTS = [
  ['Nose', 20, 60],
  ['Tube', 50, 350],
  ['Chute', 15, 200],
  ['Fins', 20, 570],
  ['Mount', 25, 560],
];

async function open(app, parts, changes = {}) {
  const rocket = aRocket(changes);
  await app.open(
    recordsWith({ rockets: [rocket], components: parts.map((part) => aComponent(rocket, ...part)) }),
  );
  await app.openRocket('Check rocket');
  await app.tab('Components');
}

test('a slip before a whole weigh-in is corrected without a trace', async ({ app, page }) => {
  await open(app, PARTS);
  await app.weighIn('Fins', '52');
  await app.weighIn('whole rocket', '150', '440');
  await app.press('Weigh-in: Fins');
  await app.fill({ 'Measured mass': '27' });
  await app.press('Record weigh-in');
  await expect(app.byId('margin-chip')).toContainText('1.29 cal Stable');
  await expect(app.byId('alarm')).toHaveText('Weigh and balance it');

  await app.press('Weigh-in: Fins');
  await app.press('Correct 52 g');
  await page.getByRole('textbox', { name: 'Measured mass (g)' }).fill('25');
  await expect(app.byId('preview').last()).toContainText('0.63 cal Marginal');
  await app.press('Save');
  await expect(app.byId('weigh-in-history')).toContainText('27 g (+2 g)');
  await expect(app.text('Enter a number.')).toBeHidden();
  await app.press('Correct 27 g');
  await app.press('Delete');
  await app.confirm('Cancel');
  await app.press('Back');
  await app.press('Back');
  await expect(app.byId('Total mass, no motor')).toHaveText('152 g');
});

test('after a whole weigh-in nothing is asked: a part counts by its difference, and can be corrected', async ({
  app,
}) => {
  await open(app, PARTS);
  await app.weighIn('whole rocket', '150', '440');
  await app.press('Add component');
  await app.checkbox(/^It was on the rocket/).click();
  await app.save({ Name: 'Camera', Mass: '20', 'CG position': '150' });
  await app.press(/^Chute/);
  await app.press('Only correct its last entry');
  await app.save({ 'Balance point': '180' });
  await expect(app.button(/^Chute/)).toContainText('15 g at 180 mm');
  await expect(app.byId('CG, no motor')).toHaveText('440 mm');

  await app.press(/^Fins/);
  await app.save({ Mass: '+4' });
  await expect(app.button(/^Fins/)).toContainText('24 g at 570 mm');
  await expect(app.byId('Total mass, no motor')).toHaveText('154 g');

  await app.press(/^Mount/);
  await app.press('Delete');
  await app.confirm('Delete');
  await expect(app.byId('Total mass, no motor')).toHaveText('129 g');
  await app.press('Weigh-in: whole rocket');
  await app.press('Correct Mount taken off');
  await app.confirm('Put it back');
  await app.press('Back');

  // A part that should never have been listed leaves the rocket as it was weighed.
  await app.press('Weigh-in: Mount');
  await app.press('Correct First entered as 25 g');
  await app.press('Delete');
  await app.confirm('Delete');
  await expect(app.byId('component')).toHaveCount(5);
  await expect(app.byId('Total mass, no motor')).toHaveText('154 g');
});

test('an empty list takes the usual parts by their masses alone, once for a double tap', async ({ app }) => {
  await open(app, []);
  await app.press('List its parts');
  await app.press('Save');
  await expect(app.field('Fins: mass')).toContainText('Enter a mass.');
  await app.fill({
    'Nose cone: mass': '20',
    'Body tube: mass': '30',
    'Motor mount: mass': '10',
    'Fins: mass': '1/2 oz',
  });
  await app.doubleTap(app.button('Save'));
  await expect(app.byId('component')).toHaveCount(4);
  // (20 × 75 + 30 × 350 + 10 × 558 + 14.17 × 574) / 74.17
  await expect(app.byId('CG, no motor')).toHaveText('346.7 mm');
  await app.press('Edit all');
  await app.save({ 'Body tube: mass': '31' });
  await expect(app.button(/^Body tube/)).toContainText('31 g at 350 mm');
  await app.tab('Stability');
  await expect(app.byId('cg-source')).toContainText('estimated from 4 parts');
});

test('a rocket is weighed with its motor in, and that can be corrected', async ({ app }) => {
  await open(app, [], { selectedMotorId: ESTES_C6 });
  await app.press('Weigh the whole rocket');
  await app.checkbox(/^The Estes C6 is in it/).click();
  await app.record('124.1', '400');
  // (124.1 × 400 − 24.1 × 565) / 100, and (467.75 − 400) / 41.6
  await expect(app.byId('CG, no motor')).toHaveText('360.2 mm');
  await expect(app.byId('margin-chip')).toContainText('1.63 cal Stable');
  await app.press('Weigh-in: whole rocket');
  await app.press('Correct 124.1 g');
  await app.checkbox(/^The Estes C6 is in it/).click();
  await app.press('Save');
  await expect(app.byId('weigh-in-history')).not.toContainText('with Estes');
  await app.press('Back');
  await expect(app.byId('CG, no motor')).toHaveText('400 mm');
});

test('nose weight that was only advised is on the card, which is in doubt until the rocket is balanced', async ({
  app,
}) => {
  await open(app, []);
  await app.press('Weigh the whole rocket');
  await app.record('150', '440');
  await app.tab('Stability');
  await app.press(/^Add .* nose weight$/);
  await app.tab('Flight card');
  expect((await app.exportCard()).text).toMatch(/In doubt.*weighed whole: Nose weight/s);
  await app.tab('Stability');
  await app.press('Weigh the whole rocket');
  await app.record('160', '416');
  await expect(app.byId('alarm')).toBeHidden();
  await expect(app.byId('cg-source')).toContainText('measured on');
});

test('a dated line keeps the balance point that was measured, when the nose grows', async ({ app }) => {
  await open(app, [], { finPosition: null });
  await app.press('Weigh the whole rocket');
  await app.record('150', '440');
  await app.tab('Design');
  await app.save({ 'Nose length': '150' });
  await app.tab('Components');
  await expect(app.byId('CG, no motor')).toHaveText('490 mm');
  await expect(app.byId('whole-rocket')).toContainText('150 g at 440 mm');
  await app.press('Weigh-in: whole rocket');
  await expect(app.byId('weigh-in-history')).toContainText('balanced at 440 mm');
});

test('a short list is green only once it is said to be all', async ({ app }) => {
  await open(app, PARTS.slice(0, 3));
  await expect(app.text(/^No part lies in the last quarter/)).toBeVisible();
  await app.doubleTap(app.button('That is all of it'));
  await expect(app.byId('alarm')).toBeHidden();
  await expect(app.byId('component')).toHaveCount(3);
});

test('nose weight left by a deleted weigh-in is not taken for the rocket', async ({ app }) => {
  await open(app, []);
  await app.press('Weigh the whole rocket');
  await app.record('150', '440');
  await app.tab('Stability');
  await app.press(/^Add .* nose weight$/);
  await app.tab('Components');
  await app.press('Weigh-in: whole rocket');
  await app.press('Correct 150 g');
  await app.press('Delete');
  await app.confirm('Delete');
  await expect(app.byId('weigh-in-history')).toBeHidden();
  await app.press('Back');
  await expect(app.byId('alarm')).toHaveText('Weigh and balance it');
});

test('a liftoff mass typed first gives way, and one left without a motor can be cleared', async ({ app }) => {
  await open(app, [], { selectedMotorId: ESTES_C6, railLength: 1500 });
  await app.tab('Simulation');
  await app.conditions();
  await app.type('Liftoff mass override', '100');
  await app.tab('Components');
  await app.addComponent('Airframe', '75.9', '330');
  await expect(app.text('Liftoff mass override ended')).toBeVisible();
  await app.press('Understood');
  await app.tab('Simulation');
  await expect(app.byId('Liftoff mass')).toHaveText('100 g');
  await expect(app.byId('alarm')).toBeHidden();

  await app.conditions();
  await app.type('Liftoff mass override', '102');
  await app.press('Remove motor');
  await app.press('Clear the override');
  await expect(app.text(/override of/)).toBeHidden();
});
