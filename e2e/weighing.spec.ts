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

const answers = (page) => page.getByRole('dialog').getByRole('button');

test('a slip before a whole weigh-in is corrected without a trace', async ({ app, page }) => {
  await open(app, PARTS);
  await app.weighIn('Fins', '52');
  await app.weighIn('whole rocket', '150', '440');
  await app.press('Weigh-in: Fins');
  await app.fill({ 'Measured mass': '27' });
  await app.press('Record weigh-in');
  await app.confirm(/^The rocket changed/);
  await expect(app.byId('margin-chip')).toContainText('1.29 cal Stable');

  await app.press('Weigh-in: Fins');
  await app.press('Correct 52 g');
  await page.getByRole('textbox', { name: 'Measured mass (g)' }).fill('25');
  await expect(app.byId('preview').last()).toContainText('From 1.29 to0.63 cal Marginal');
  await app.press('Save');
  await expect(app.byId('weigh-in-history')).toContainText('27 g (+2 g)');
  await expect(app.text('Enter a number.')).toBeHidden();
  await app.press('Correct 27 g');
  await app.press('Delete');
  await expect(page.getByRole('dialog')).toContainText(
    /Now: 0.63 cal Marginal.*Afterwards: 0.67 cal Marginal/s,
  );
  await app.confirm('Cancel');
  await app.press('Back');
  await app.press('Back');
  await expect(app.byId('Total mass, no motor')).toHaveText('152 g');
});

test('after a whole weigh-in each form asks whether the rocket changed, but not for a gain', async ({
  app,
  page,
}) => {
  await open(app, PARTS);
  await app.weighIn('whole rocket', '150', '440');
  await app.press('Weigh-in: Nose');
  await app.fill({ 'Measured mass': '28' });
  await app.press('Record weigh-in');
  await expect(answers(page)).toHaveText([
    /The rocket changed1.13 cal Stable/,
    /better measurement0.67 cal Marginal/,
    'Cancel',
  ]);
  await app.confirm(/better measurement/);

  await app.press('Add component');
  await app.save({ Name: 'Camera', Mass: '20', 'CG position': '150' });
  await app.confirm(/already there/);
  await app.press(/^Chute/);
  await app.save({ 'CG position': '180' });
  await app.confirm(/better measurement/);
  await expect(app.byId('CG, no motor')).toHaveText('440 mm');

  await app.press(/^Fins/);
  await app.save({ Mass: '+4' });
  await expect(app.button(/^Fins/)).toContainText('24 g at 570 mm');
  await expect(app.byId('Total mass, no motor')).toHaveText('154 g');

  // A new balance point beside a gain is still a new figure.
  await app.press('Weigh-in: Tube');
  await app.fill({ 'Measured mass': '+4', 'Balance point': '300' });
  await app.press('Record weigh-in');
  await app.confirm(/better measurement/);
  // (66,000 + 4 × 570 + 4 × 300) / 158
  await expect(app.byId('CG, no motor')).toHaveText('439.7 mm');
});

test('a dated line keeps the balance point that was measured, when the nose grows', async ({ app }) => {
  await open(app, []);
  await app.press('Weigh the whole rocket');
  await app.record('150', '440');
  await app.tab('Design');
  await app.save({ 'Nose length': '150' });
  await app.confirm(/^The rocket changed/);
  await app.tab('Components');
  await expect(app.byId('CG, no motor')).toHaveText('490 mm');
  await expect(app.byId('whole-rocket')).toContainText('150 g at 440 mm');
  await app.press('Weigh-in: whole rocket');
  await expect(app.byId('weigh-in-history')).toContainText('balanced at 440 mm');
});

test('a double tap confirms one doubt of two', async ({ app }) => {
  await open(app, [['Nose', 20, 60]]);
  await app.tab('Design');
  await app.save({ 'Semi-span': '60' });
  await app.tab('Components');
  await expect(app.button('The masses are right')).toHaveCount(2);
  await app.doubleTap(app.button('The masses are right').first());
  await expect(app.button('The masses are right')).toHaveCount(1);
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
  await expect(app.byId('alarm')).toHaveText('Probably not the whole rocket');
});

test('a liftoff mass typed first gives way, and one left without a motor can be cleared', async ({ app }) => {
  await open(app, [], { selectedMotorId: ESTES_C6, railLength: 1500 });
  await app.tab('Simulation');
  await app.type('Liftoff mass override', '100');
  await app.tab('Components');
  await app.addComponent('Airframe', '75.9', '330');
  await expect(app.text('Liftoff mass override dropped')).toBeVisible();
  await app.press('Understood');
  await app.tab('Simulation');
  await expect(app.byId('Liftoff mass')).toHaveText('100 g');
  await expect(app.byId('alarm')).toBeHidden();

  await app.type('Liftoff mass override', '102');
  await app.press('Remove motor');
  await app.press('Clear the override');
  await expect(app.text(/override of/)).toBeHidden();
});
