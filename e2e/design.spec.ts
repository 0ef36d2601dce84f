// Airframes beyond one trapezoid and one cone. The check rocket's fins give CNα 9.081 at 560.5 mm.
import { aComponent, aRocket, ESTES_D12, recordsWith } from '../services/fixtures/samples';
import shapes from '../services/fixtures/shapes.json';
import { enterAirframe, partOf } from './support/airframe';
import { storedRecords } from './support/storage';
import { expect, test } from './support/test';

async function openDesign(app, massG, cgMm, changes = {}) {
  const rocket = aRocket(changes);
  await app.open(
    recordsWith({ rockets: [rocket], components: [aComponent(rocket, 'Airframe', massG, cgMm)] }),
  );
  await app.openRocket('Check rocket');
  await app.tab('Design');
}

for (const [name, width] of [
  ['Notch in the trailing edge', 320],
  ['Egg capsule', 390],
  ['Curved boat tail', 320],
] as const) {
  test(`${name}, typed in at ${width} points, has OpenRocket’s CP`, async ({ app, page }) => {
    const { airframe, openRocketCpMm } = shapes.find((each) => each.name === name)!;
    await page.setViewportSize({ width, height: 568 });
    await app.open();
    await enterAirframe(app, name, airframe);
    await app.press('Save');
    expect(Math.abs((await app.numberIn('CP')) - openRocketCpMm) / airframe.bodyDiameter).toBeLessThan(0.05);
  });
}

test('canards turn a green rocket red, on every screen, and can be removed again', async ({ app }) => {
  await openDesign(app, 120, 390, { finCount: 4, selectedMotorId: ESTES_D12 });
  await expect(app.byId('preview-margin')).toHaveText('1.22 cal Stable');
  await app.doubleTap(app.button('Add a fin set'));
  const canards = partOf(app, 'Fin set 2');
  await canards.fill({ 'Root chord': 35, 'Tip chord': 10, 'Semi-span': 25, 'Sweep length': 25 });
  await app.press('Save');
  await expect(canards.field('Fin position')).toContainText('Enter a number');
  await canards.fill({ 'Fin position': 130 });
  await app.press('Save');
  await expect(app.byId('answer')).toHaveText(/^−0.8\d cal$/);
  await expect(app.text(/fin set 1 flies in air that the fins ahead have turned/)).toBeVisible();
  await app.tab('Flight card');
  await expect(app.byId('Fin set 2')).toHaveText(
    '4 trapezoids: root 35, tip 10, span 25, sweep 25, at 130 mm',
  );

  await app.tab('Design');
  await app.press('Remove fin set 2');
  await app.confirm('Remove');
  await app.press('Save');
  await expect(app.byId('answer')).toHaveText('1.22 cal');
  await expect(app.text('Shape changed since weighing')).toBeHidden();
});

test('a long tip is offered corners, which can be dragged, typed, added and removed', async ({
  app,
  page,
}) => {
  await openDesign(app, 100, 400);
  await app.save({ 'Tip chord': '80' });
  await app.press('Use corners for this fin');
  await app.press('Next corner');
  await expect(app.input('Distance back')).toHaveValue('120');
  await app.type('Distance back', '70');
  await expect(app.byId('preview-margin')).toHaveText('1.63 cal Stable');

  await app.drag(app.byId('corner-grip').first(), 0, 40);
  await expect(app.text('Corner 2 of 4')).toBeVisible();
  expect(Number(await app.input('Distance out').inputValue())).toBeLessThan(45);
  await expect(app.byId('preview-margin')).not.toHaveText('1.63 cal Stable');
  await app.fill({ 'Distance back': '90', 'Distance out': '20' });
  await expect(app.field('Corners')).toContainText('Corner 2: Its edge crosses');
  await expect(app.byId('preview-margin')).toBeHidden();
  await app.fill({ 'Distance back': '40', 'Distance out': '50' });

  await app.press('Add a corner');
  await expect(app.input('Distance back')).toHaveValue('55');
  // A slip of the thumb on the outline loses nothing.
  await app.choose('Fin outline', 'Ellipse');
  await app.choose('Fin outline', 'Corners');
  await expect(app.text('Corner 2 of 5')).toBeVisible();
  await app.press('Next corner');
  await app.press('Remove this corner');
  await app.press('Save');
  // It is the fin that was weighed.
  await expect(app.byId('answer')).toHaveText('1.63 cal');
  await expect(app.byId('alarm')).toBeHidden();
  expect(Object.values<any>((await storedRecords(page)).rockets)[0].finOutline).toHaveLength(4);
});

test('a mistyped body length leaves the fins where they were typed', async ({ app }) => {
  await openDesign(app, 150, 405, { bodyLength: 470, finPosition: 490 });
  await app.save({ 'Body length': '500' });
  await app.confirm(/^A number was mistyped/);
  // CP (2 × 46.6 + 9.081 × 520.5) / 11.081 = 434.97
  await expect(app.byId('margin-chip')).toContainText('0.72 cal Marginal');
});

test('and after a change, a small phone still shows that it can have been mistyped', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openDesign(app, 150, 405, { bodyLength: 470, finPosition: 490 });
  await app.save({ 'Body length': '570' });
  await app.confirm(/nose to fins/);
  await app.tab('Design');
  await app.save({ 'Body length': '600' });
  await expect(app.button(/mistyped from the start/)).toBeInViewport({ ratio: 0.4 });
  await app.confirm(/mistyped from the start/);
  await app.tab('Design');
  await expect(app.input('Fin position')).toHaveValue('590');
});

test('a cut asks which tube it was, and a bay stays in its transition', async ({ app, page }) => {
  const transition = { foreD: 41.6, aftD: 30, length: 100, position: 900 };
  await openDesign(app, 700, 950, { bodyLength: 1500, finPosition: 1530, transition });
  await app.save({ 'Body length': '1200' });
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    /nose to transition/,
    /transition to fins/,
    /mistyped/,
    'Cancel',
  ]);
  await app.confirm(/transition to fins/);
  await app.tab('Components');
  await expect(app.byId('component')).toContainText('700 g at 950 mm');
});

test('thicker fins are a changed shape, and a refused thickness opens its line', async ({ app }) => {
  await openDesign(app, 100, 400);
  await app.press(/^Thickness and edges/);
  await app.fill({ 'Fin thickness': '12' });
  await app.press(/^Thickness and edges: 12 mm thick/);
  await app.save({ 'Body diameter': '20' });
  await expect(app.field('Fin thickness')).toContainText('At most 10 mm');
  await app.save({ 'Body diameter': '41.6' });
  await expect(app.byId('alarm')).toHaveText('Shape changed since weighing');
});
