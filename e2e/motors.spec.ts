import { expect, test } from './support/test';

const MOTOR = {
  Designation: 'Bench C7',
  'Total impulse': '7',
  Diameter: '18',
  Length: '70',
  'Loaded mass': '25',
  'Propellant mass': '11',
  'Time 2': '0.2',
  'Thrust 2': '14',
  'Time 3': '1',
  'Thrust 3': '0',
};

async function addMotor(app, values = {}) {
  await app.tab('Motors');
  await app.press('Add custom motor');
  await app.save({ ...MOTOR, ...values });
}

test('motors are found as fliers type them, and filtered', async ({ app, page }) => {
  await app.open();
  await app.tab('Motors');
  await expect(app.byId('motor-count')).toHaveText('908 motors');
  for (const [query, title] of [
    ['Estes C6', 'Estes C6'],
    ['h128', 'AeroTech H128W'],
    ['1/2A6-2', 'Estes 1/2A6'],
  ]) {
    await app.fill({ 'Search motors': query });
    await expect(app.byId('motor')).toHaveText([new RegExp(`^${title}`)]);
  }
  await app.choose('Class', 'O');
  await app.fill({ 'Search motors': 'c6' });
  await expect(app.text(/^The filters hide \d+ motors/)).toBeVisible();
  await expect(app.text(/is left out/)).toBeHidden();
  await app.fill({ 'Search motors': '' });
  await app.choose('Diameter', '98 mm');
  await expect(app.byId('motor').first()).toContainText('Class O · 98 mm');
  await app.byId('motor').first().click();
  await expect(page.getByRole('img', { name: /^Thrust against time/ })).toBeVisible();
  await expect(app.button('Delete')).toBeHidden();
});

test('check 7: a curve must end at 0 N; then the motor is under Custom', async ({ app }) => {
  await app.open();
  await addMotor(app, { 'Thrust 3': '4' });
  await expect(app.field('Thrust 3')).toContainText('must be 0 N');
  await app.press('Add point');
  await app.save({ 'Time 4': '0.9', 'Thrust 4': '0' });
  await expect(app.field('Time 4')).toContainText('later than the point before');
  await app.fill({ 'Time 4': '1.1' });
  // 1.4 + 7.2 + 0.2
  await expect(app.text(/The curve gives 8.8 N·s, more than 5 % off the stated 7 N·s/)).toBeVisible();
  await app.fill({ 'Total impulse': '12' });
  await expect(app.field('Impulse class').getByRole('radio', { checked: true })).toHaveText('D');
  await app.choose('Impulse class', 'C');
  await app.press('Save');
  await expect(app.field('Impulse class')).toContainText('12 N·s is class D, not C');
  await app.save({ 'Total impulse': '8.8' });
  // Above 5 % of its peak from 0.01 s to 1.0825 s
  await expect(app.byId('Average thrust')).toHaveText('8.2 N');

  await app.open();
  await app.tab('Motors');
  await app.choose('Source', 'Custom');
  await expect(app.byId('motor')).toHaveText([/^Bench C7/]);
});

test('masses typed in kg are refused, with the unit named, and pass once it is typed', async ({ app }) => {
  await app.open();
  await addMotor(app, { 'Loaded mass': '0.025', 'Propellant mass': '0.012' });
  await expect(app.field('Propellant mass')).toContainText('Are the masses in kg?');
  await app.save({ 'Loaded mass': '0.025 kg', 'Propellant mass': '0.012 kg' });
  await expect(app.byId('Loaded mass')).toHaveText('25 g');
});

test('a curve of two points is refused', async ({ app }) => {
  await app.open();
  await app.tab('Motors');
  await app.press('Add custom motor');
  await app.fill(MOTOR);
  await app.press('Remove point 2');
  await app.press('Save');
  await expect(app.text('A curve needs at least 3 points.')).toBeVisible();
});

test('a bundled 1/2A is duplicated whole, and a refused point is shown from any page', async ({ app }) => {
  await app.open();
  await app.tab('Motors');
  await app.press(/^Estes 1\/2A3/);
  await app.press('Duplicate as custom motor');
  await app.press('Later points');
  const time = await app.input('Time 22').inputValue();
  await app.fill({ 'Time 22': '0' });
  await app.press('Earlier points');
  await app.press('Save');
  await expect(app.text('Not saved. Time 22: Must be later than the point before.')).toBeInViewport();
  await expect(app.input('Time 22')).toBeFocused();
  await app.save({ 'Time 22': time });
  await expect(app.text('Estes 1/2A3 copy')).toBeVisible();
  await expect(app.byId('Source')).toHaveText('Custom');
  await expect(app.byId('Total impulse')).toHaveText('1.09 N·s');
});

test('editing a custom motor updates its rockets; deleting it names them and unloads them', async ({
  app,
  page,
}) => {
  await app.open();
  await addMotor(app);
  await expect(app.byId('Source')).toBeVisible();
  await app.open();
  await app.press('Try an example');
  await app.pickMotor('bench', 'Bench C7');
  await app.press('Back');
  await expect(app.byId('margin-chip')).toContainText('Stablewith Bench C7');

  await app.tab('Motors');
  await app.press(/^Bench C7/);
  await app.press('Edit');
  await app.save({ 'Loaded mass': '200' });
  await expect(app.byId('Loaded mass')).toHaveText('200 g');
  await app.press('Back');
  await app.tab('Rockets');
  await expect(app.byId('margin-chip')).toContainText('Unstablewith Bench C7');

  await app.tab('Motors');
  await app.press(/^Bench C7/);
  await app.press('Delete');
  await expect(page.getByRole('dialog')).toContainText('Example sport rocket');
  await app.confirm('Delete');
  await app.tab('Rockets');
  await expect(app.byId('margin-chip')).toContainText('without motor');
});

test('a motor that is left out says why, and offers a custom one; a point can be inserted', async ({
  app,
}) => {
  await app.open();
  await app.tab('Motors');
  await app.fill({ 'Search motors': 'apogee b2-5' });
  await expect(app.text('Apogee B2 is left out: ThrustCurve.org lists no mass for it.')).toBeVisible();
  await app.press('Add it as a custom motor');
  await expect(app.input('Designation')).toHaveValue('B2');
  await expect(app.input('Delays (optional)')).toHaveValue('5');
  await app.fill({ ...MOTOR, 'Delays (optional)': '3 s, 5 s' });
  await app.press('Insert a point before point 3');
  await expect(app.input('Time 4')).toHaveValue('1');
  await app.save({ 'Time 3': '0.5', 'Thrust 3': '8' });
  await expect(app.byId('Delays')).toHaveText('3, 5');
  // 1.4 + 3.3 + 2 N·s, and above 0.7 N from 0.01 s to 0.956 s
  await expect(app.byId('Average thrust')).toHaveText('7.1 N');
});

test('a new search starts at the top, and a filter goes with its chip', async ({ app, page }) => {
  await app.open();
  await addMotor(app, { Diameter: '19' });
  await expect(app.byId('Source')).toBeVisible();
  await app.press('Back');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1200);
  await expect(app.byId('motor-count')).not.toBeInViewport();
  await app.fill({ 'Search motors': 'aero tech' });
  await expect(app.byId('motor-count')).toBeInViewport();

  await app.fill({ 'Search motors': '' });
  await app.choose('Diameter', '19 mm');
  await app.press(/^Bench C7/);
  await app.press('Delete');
  await app.confirm('Delete');
  await expect(app.byId('motor-count')).toHaveText('908 motors');
});
