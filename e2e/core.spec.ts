import { aComponent, aRocket, ESTES_C6, recordsWith } from '../services/fixtures/samples';
import { CHECK_ROCKET } from './support/app';
import { storedRecords } from './support/storage';
import { expect, test } from './support/test';

function withRocket(changes = {}, massG = 75.9) {
  const rocket = aRocket(changes);
  return recordsWith({ rockets: [rocket], components: [aComponent(rocket, 'Airframe', massG, 330)] });
}

test('check 1: a fresh install is empty', async ({ app }) => {
  await app.open();
  await expect(app.text('No rockets yet')).toBeVisible();
  await expect(app.button('New rocket')).toBeVisible();
});

test('checks 2 and 3: the CP and the margin, which survive a reload', async ({ app, page }) => {
  await app.open();
  await app.createRocket();
  expect(Math.abs((await app.numberIn('CP')) - 467.75)).toBeLessThan(0.1);
  await expect(app.text('Add at least one component')).toBeVisible();

  await app.addComponent('Airframe', '100', '450');
  await app.tab('Stability');
  // (467.75 − 450) / 41.6
  await expect(app.byId('answer')).toHaveText('0.43 cal');
  await expect(app.byId('state')).toHaveText('Unstable');
  await expect(app.byId('state')).toHaveCSS('background-color', 'rgb(251, 228, 225)');

  await page.reload();
  await expect(app.byId('margin-chip')).toHaveText(/^0.43 cal Unstablewithout motor/);
});

test('check 4: a weigh-in moves the margin at once, and keeps its history', async ({ app }) => {
  await app.open();
  await app.createRocket();
  await app.tab('Components');
  await app.addComponent('Airframe', '100', '300');
  await app.addComponent('Tail', '20', '580');
  // CG 346.67 mm
  await expect(app.byId('margin-chip')).toContainText('2.91 cal Stable');

  await app.weighIn('Tail', '220');
  // CG 492.5 mm
  await expect(app.byId('margin-chip')).toContainText('−0.59 cal Unstable');
  await expect(app.byId('Total mass, no motor')).toHaveText('320 g');
  await app.press('Weigh-in: Tail');
  await expect(app.byId('weigh-in-history')).toContainText('220 g (+200 g)');
  await app.press('Back');

  await app.press(/^Tail/);
  await app.press('Delete');
  await app.confirm('Delete');
  await expect(app.byId('Total mass, no motor')).toHaveText('100 g');
  await app.tab('Stability');
  await expect(app.text(/may weathercock/)).toBeVisible();
});

test('check 5: a tip longer than the root blocks saving, until either is mended', async ({ app }) => {
  await app.open();
  await app.press('New rocket');
  await app.save({ ...CHECK_ROCKET, 'Tip chord': '80', 'Fin position': '' });
  await expect(app.field('Tip chord')).toContainText('cannot be longer than the root');
  await expect(app.text('New rocket')).toBeVisible();

  await app.fill({ 'Root chord': '90' });
  await expect(app.field('Tip chord')).not.toContainText('cannot be longer');
  // The same mistake, mended the same way, a second time.
  await app.save({ 'Root chord': '70' });
  await expect(app.field('Tip chord')).toContainText('cannot be longer');
  await app.fill({ 'Root chord': '90' });
  await expect(app.field('Tip chord')).not.toContainText('cannot be longer');
  await app.press('Save');
  await expect(app.byId('CP')).toBeVisible();
});

test('check 6: a 100 g rocket flies on a C6 as RocketPy says', async ({ app, page }) => {
  await app.open(withRocket({ dragFrom: 'fixed' }));
  await app.openRocket('Check rocket');
  await app.tab('Simulation');
  await expect(app.text('The simulation needs a motor')).toBeVisible();
  await app.pickMotor('estes c6-5', 'Estes C6');

  await expect(app.byId('Liftoff mass')).toHaveText('100 g');
  expect(Math.abs((await app.numberIn('answer')) / 150.16 - 1)).toBeLessThan(0.035);
  expect(Math.abs((await app.numberIn('Max velocity')) / 57.09 - 1)).toBeLessThan(0.035);
  await expect(app.byId('Time to apogee')).toHaveText('5.6 s');
  await expect(app.text(/^Leaves the rail at 13.* below 15 m\/s/)).toBeVisible();
  for (const name of [/^Altitude against time/, /^Velocity against time/]) {
    await expect(page.getByRole('img', { name }).locator('path[stroke-width="2.2"]')).toHaveAttribute(
      'd',
      /(L[\d.]+,[\d.]+){20}/,
    );
  }
});

test('the flight follows each input, and a bad one changes nothing', async ({ app }) => {
  await app.open(withRocket({ selectedMotorId: ESTES_C6 }));
  await app.openRocket('Check rocket');
  await app.tab('Simulation');
  const apogee = await app.numberIn('answer');

  await app.conditions();
  await app.choose('Drag', 'Fixed Cd');
  await app.fill({ 'Drag coefficient (Cd)': '0,5', 'Rail length': '2' });
  expect(await app.numberIn('answer')).toBeGreaterThan(apogee + 10);
  await expect(app.text(/^Leaves the rail/)).toBeHidden();

  await app.fill({ 'Liftoff mass override': '20' });
  await expect(app.field('Liftoff mass override')).toContainText('more than the motor’s own 24.1 g');
  await expect(app.byId('Liftoff mass')).toHaveText('100 g');
  await app.fill({ 'Liftoff mass override': '2 kg' });
  await expect(app.byId('alarm')).toContainText('Weigh and balance it');
  await expect(app.text('Does not lift off')).toBeVisible();
  await expect(app.field('Liftoff mass override')).toContainText('Computed: 100 g');
  await app.fill({ 'Liftoff mass override': '700' });
  await expect(app.text('Does not clear the rail')).toBeVisible();
});

test('the motor counts in the CG where it sits, and one too wide cannot be chosen', async ({ app }) => {
  await app.open(withRocket({ selectedMotorId: ESTES_C6 }));
  await app.openRocket('Check rocket');
  // (75.9 × 330 + 24.1 × 565) / 100, then with 500 for 565
  await expect(app.byId('CG')).toHaveText('386.6 mm');
  await app.fill({ 'Motor position': '500' });
  await expect(app.byId('CG')).toHaveText('371 mm');

  await app.press('Change motor');
  await app.fill({ 'Search motors': 'K550' });
  await expect(app.button(/^AeroTech K550W/)).toBeDisabled();
  await expect(app.button(/^AeroTech K550W/)).toContainText('a 54 mm motor in a 41.6 mm airframe');
});

test('the example shows a diagram in one tap and a flight in two', async ({ app, page }) => {
  await app.open();
  await app.press('Try an example');
  await expect(page.getByRole('img', { name: /calibers, stable with C6/ })).toBeVisible();
  await app.tab('Simulation');
  expect(await app.numberIn('answer')).toBeGreaterThan(100);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the drawing follows the typing, and leaving a changed design asks first', async ({ app, page }) => {
  await app.open(withRocket());
  await app.openRocket('Check rocket');
  await app.tab('Design');
  await app.input('Semi-span').focus();
  const drawing = page.getByRole('img', { name: /marking the semi-span/ });
  const before = await drawing.innerHTML();
  await app.fill({ 'Semi-span': '75' });
  await expect.poll(() => drawing.innerHTML()).not.toBe(before);
  await app.press('Add a transition or boat tail');
  await expect(app.input('Fore diameter')).toHaveValue('41.6');

  await app.tab('Stability');
  await app.confirm('Keep editing');
  await expect(app.input('Semi-span')).toHaveValue('75');
  await app.press('Back');
  await app.confirm('Discard');
  await expect(app.byId('rocket-card')).toBeVisible();
});

test('inches change what is shown, and saving untouched forms changes nothing stored', async ({
  app,
  page,
}) => {
  const records = withRocket({ noseLength: 100.123456789, finPosition: 530.123456789 }, 75.912345678);
  await app.open(records);
  await app.tab('Settings');
  await app.choose('Units', 'Imperial (in, oz)');
  await app.tab('Rockets');
  await app.openRocket('Check rocket');
  await expect(app.byId('Diameter')).toHaveText('1.64 in');
  await app.tab('Design');
  await expect(app.input('Body length')).toHaveValue('19.685');
  await app.press('Save');
  await expect(app.byId('CP')).toBeVisible();
  await app.tab('Components');
  await app.press(/^Airframe 2.68 oz/);
  await app.press('Save');
  await expect(app.byId('Total mass, no motor')).toBeVisible();

  await page.reload();
  const { rockets, history, settings } = await storedRecords(page);
  expect(settings.units).toBe('imperial');
  expect({ rockets, history }).toEqual({ rockets: records.rockets, history: records.history });
});

test('a swipe offers to delete, and does not open the rocket', async ({ app }) => {
  await app.open(withRocket());
  await expect(app.byId('swipe-sensor')).toBeVisible();
  await app.drag(app.byId('rocket-card'), -150, 0);
  await app.confirm('Cancel');
  await app.page.waitForTimeout(600);
  await app.drag(app.byId('rocket-card'), -150, 0);
  await app.confirm('Delete');
  await expect(app.text('No rockets yet')).toBeVisible();
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });
  test('a comma is the decimal mark, and 1.200 is refused as ambiguous', async ({ app }) => {
    await app.open();
    await app.press('New rocket');
    await app.save({ ...CHECK_ROCKET, 'Body diameter': '41,6', 'Body length': '1.200' });
    await expect(app.field('Body length')).toContainText('ambiguous');
    await app.save({ 'Body length': '500' });
    await expect(app.byId('Diameter')).toHaveText('41,6 mm');
  });
});
