import { aComponent, aRocket, ESTES_C6, recordsWith } from '../services/fixtures/samples';
import { DATED } from './support/log';
import { expect, test } from './support/test';

const rocket = aRocket({ selectedMotorId: ESTES_C6, delay: '5' });

test.beforeEach(async ({ app }) => {
  await app.open(recordsWith({ rockets: [rocket], components: [aComponent(rocket, 'Airframe', 75.9, 330)] }));
  await app.openRocket('Check rocket');
  await app.tab('Simulation');
});

async function logFlight(app, values) {
  await app.press(/^Log this flight/);
  await app.save(values);
  await expect(app.field('Measured apogee')).toBeHidden();
}

const conditions = (app) => app.button(/^Conditions: /);

test('a flight is logged from Simulation, stays as it was, and gives its Cd to its own motor only', async ({
  app,
}) => {
  const predicted = await app.byId('answer').innerText();
  await app.doubleTap(app.button('Log this flight'));
  await expect(app.field('Build stage')).toBeHidden();
  await app.save({ 'Measured apogee': 'high' });
  await expect(app.text(/^Not saved/)).toBeVisible();
  await app.addPhotos(DATED[0]);
  await expect(app.byId('entry:photo')).toHaveCount(1);
  await app.fill({ 'Measured apogee': '492.65' });
  await expect(app.field('Measured apogee')).toContainText('If that is 493 ft, type the unit too.');
  // RocketPy gives 150.16 m at Cd 0.75.
  await app.save({ 'Measured apogee': '492.65 ft' });
  await expect(app.button(/^Log this flight/)).toContainText('1 logged');

  await app.press(/^Match Cd/);
  await expect(app.byId('answer')).toHaveText('150 m');
  await expect(conditions(app)).toContainText(/Cd 0\.7\d* from 1 flight on Estes C6/);
  await app.pickMotor('estes b6', 'Estes B6');
  await expect(conditions(app)).toContainText('drag from the shape (the matched Cd is only for Estes C6)');
  await app.conditions();
  await app.fill({ 'Field elevation': '2000' });
  await expect(app.byId('logged-flight')).toContainText(
    new RegExp(`^150 m on Estes C6-5.*100 g · predicted ${predicted}, \\d+ % high`),
  );
  await app.choose('Drag', 'Fixed Cd');
  await expect(app.input('Drag coefficient (Cd)')).toHaveValue('0.75');
  await expect(app.field('Measured apogee')).toBeHidden();

  await app.tab('Build log');
  await expect(app.byId('log-summary')).toContainText('1 photo, 1 flight');
  await expect(app.byId('flight')).toContainText(`Estes C6-5Predicted${predicted}Measured150 m`);
  await expect(app.byId('flight')).toContainText(
    '100 g · 1.95 cal Stable · 1 m rail · sea level, standard day · drag from the shape',
  );
  await expect(app.field('Stage')).toContainText('Flight 2');
  await expect(app.button(/^Unfinished/)).toBeHidden();
});

test('six flights at six masses give the ballast that, when added, predicts the target', async ({ app }) => {
  const season = { 100: '142', 106: '132', 112: '129', 118: '118', 124: '116', 130: '98' };
  for (const [mass, reading] of Object.entries(season))
    await logFlight(app, { 'Liftoff mass': mass, 'Measured apogee': reading });
  await app.doubleTap(app.button(/^Match Cd/));
  await expect(conditions(app)).toContainText('from 6 flights');
  const withOddOne = await app.numberIn('answer');
  await app.checkbox(/^Match to 98 m/).click();
  await expect(conditions(app)).toContainText('from 5 flights');
  expect(await app.numberIn('answer')).toBeGreaterThan(withOddOne);

  await app.conditions();
  await app.type('Target apogee', '900');
  await expect(app.text('No mass reaches 900 m')).toBeVisible();
  await app.type('Target apogee', '125');
  await app.type('Liftoff mass override', '103');
  await expect(app.byId('answer')).toBeInViewport();
  const ballast = /^Add ([\d.]+) g/.exec(await app.text(/of ballast to the computed 100 g/).innerText())![1];
  // The flights at 112 and 118 g lie on either side of the target.
  expect(Math.abs(Number(ballast) - 15)).toBeLessThan(3);
  await app.tab('Components');
  await app.addComponent('Ballast', ballast, '300');
  await app.tab('Simulation');
  await expect(app.byId('answer')).toHaveText('125 m');
  await expect(conditions(app)).toContainText('target 125 m');
});

test('a flight’s motor, delay and mass are corrected, and Undo shows where its deletion lands', async ({
  app,
}) => {
  await app.pickMotor('estes b6', 'Estes B6');
  const onB6 = await app.byId('answer').innerText();
  await app.pickMotor('estes c6-5', 'Estes C6');
  await logFlight(app, { 'Measured apogee': '60' });
  await expect(app.byId('logged-flight')).toContainText('Too far out to match');

  await app.press(/^60 m on Estes C6-5/);
  await app.press('It flew another motor');
  await app.fill({ 'Search motors': 'estes b6' });
  await app.press(/^Estes B6/);
  await expect(app.byId('Predicted')).toHaveText(onB6);
  await app.choose('Delay', '2 s');
  await app.save({ 'Liftoff mass': '5 kg' });
  await expect(app.field('Liftoff mass')).toContainText('Estes B6 would not fly this mass.');
  await app.fill({ 'Liftoff mass': '91' });
  await app.press('Back');
  await app.press(/^60 m on Estes C6-5/);
  await app.press('Save');
  await expect(app.byId('logged-flight')).toContainText(/^60 m on Estes B6-2.*91 g · /);

  await app.press(/^60 m on/);
  await app.press('Delete flight');
  await expect(app.text('1 flight deleted')).toBeInViewport();
  await app.press('Undo');
  await expect(app.byId('logged-flight')).toHaveCount(1);
});

test('an unfinished flight keeps its reading through a change of delay and of units', async ({ app }) => {
  await app.press('Log this flight');
  await app.press('Back');
  await app.press('Log this flight');
  await app.fill({ 'Measured apogee': '152.4', 'Liftoff mass': '4 oz' });
  await app.press('Back');
  await app.choose('Ejection delay, against apogee', /^3 s/);
  await app.press('Back');
  await app.tab('Settings');
  await app.choose('Units', /in/);
  await app.tab('Rockets');
  await app.openRocket('Check rocket');
  await app.tab('Simulation');
  await app.press('Log this flight');
  await app.confirm('Finish that one');
  await app.press('Save');
  await expect(app.byId('logged-flight')).toContainText(/^500 ft on Estes C6-5.*4 oz · /);
  await app.button(/^500 ft/).click();
  await app.fill({ 'Measured apogee': '510' });
  await app.press('Back');
  await expect(app.byId('logged-flight')).toContainText('An edit is not saved yet.');
  await app.button(/^500 ft/).click();
  await app.press('Save');
  await app.tab('Build log');
  await expect(app.byId('log-summary')).toContainText('1 flight');
  await expect(app.button(/^Unfinished/)).toBeHidden();
});

test('Simulation gives each output once, and the rest behind one line', async ({ app }) => {
  await expect(app.text(await app.byId('answer').innerText())).toHaveCount(1);
  for (const name of [
    'Max velocity',
    'Time to apogee',
    'Burnout altitude',
    'Burnout velocity',
    'chart:Altitude',
    'chart:Velocity',
  ])
    await expect(app.byId(name)).toHaveCount(1);
  await expect(app.byId('Apogee at Cd 0.75')).toBeHidden();
  await app.press(/^More figures/);
  await expect(app.byId('Apogee at Cd 0.75')).toHaveText(/^1(49|5[01]) m$/);
  await expect(app.byId('Skin friction')).toBeVisible();
});

test('a finished checklist offers it, for as long as the rocket is the one that was checked', async ({
  app,
  page,
}) => {
  await app.press('Back');
  await app.tab('Checklists');
  await app.press('Run Pre-flight safety');
  await expect(page.getByRole('checkbox')).toHaveCount(20);
  for (const step of await page.getByRole('checkbox').all()) await step.click();
  await app.press('Finish');
  await app.press('Log this flight');
  await expect(app.byId('flight')).toContainText('Estes C6-5');
  await app.press('Save');
  await expect(app.button(/^Log this flight/)).toContainText('1 logged');
  await app.press('Done');

  await app.tab('Rockets');
  await app.openRocket('Check rocket');
  await app.pickMotor('estes b6', 'Estes B6');
  await app.press('Back');
  await app.tab('Checklists');
  await app.byId('run').getByRole('button').first().click();
  await expect(app.button('Done')).toBeVisible();
  await expect(app.button(/^Log this flight/)).toBeHidden();
});
