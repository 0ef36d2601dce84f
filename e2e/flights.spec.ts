import { aComponent, aRocket, ESTES_C6, recordsWith } from '../services/fixtures/samples';
import { DATED } from './support/log';
import { expect, test } from './support/test';

const rocket = aRocket({ selectedMotorId: ESTES_C6, delay: '5' });

test.beforeEach(async ({ app }) => {
  await app.open(recordsWith({ rockets: [rocket], components: [aComponent(rocket, 'Airframe', 75.9, 330)] }));
  await app.openRocket('Check rocket');
  await app.tab('Simulation');
});

test('a flight is logged from Simulation, stays as it was, and gives its Cd after a change of motor and field', async ({
  app,
}) => {
  const predicted = await app.byId('answer').innerText();
  await app.doubleTap(app.button('Log this flight'));
  await app.save({ 'Measured apogee': 'high' });
  await expect(app.text(/^Not saved/)).toBeVisible();
  await app.addPhotos(DATED[0]);
  await expect(app.byId('entry:photo')).toHaveCount(1);
  // RocketPy gives 150.16 m at Cd 0.75.
  await app.save({ 'Measured apogee': '492.65 ft' });
  await expect(app.button(/^Log this flight/)).toContainText('1 logged');

  await app.pickMotor('estes b6', 'Estes B6');
  await app.conditions();
  await app.fill({ 'Field elevation': '2000' });
  await expect(app.byId('logged-flight')).toContainText(
    new RegExp(`^150 m on Estes C6-5.*Predicted ${predicted}, \\d+ % high`),
  );
  await app.press(/^Match Cd to the flight/);
  expect(Number(await app.input('Drag coefficient (Cd)').inputValue())).toBeCloseTo(0.75, 1);
  await expect(app.byId('logged-flight')).toContainText('in use');

  await app.tab('Build log');
  await expect(app.byId('log-summary')).toContainText('1 photo, 1 flight');
  await expect(app.byId('flight')).toContainText(`Estes C6-5Predicted${predicted}Measured150 m`);
  await expect(app.byId('flight')).toContainText(
    '100 g · 1.95 cal Stable · 1 m rail · sea level, standard day · drag from the shape',
  );
  await expect(app.field('Stage')).toContainText('Flight 2');
  await expect(app.button(/^Unfinished/)).toBeHidden();
});

test('a reading far from the shape’s Cd asks about its unit, and a matched one is kept for the log', async ({
  app,
  page,
}) => {
  await app.conditions();
  await app.choose('Drag', 'Fixed Cd');
  const predicted = await app.byId('answer').innerText();
  await app.fill({ 'Measured apogee': '75' });
  await app.press('Match an altimeter reading');
  await expect(page.getByRole('dialog')).toContainText(/Is that reading in metres\?75 m would take Cd [34]/);
  await app.confirm('Cancel');
  await expect(app.input('Drag coefficient (Cd)')).toHaveValue('0.75');

  await app.fill({ 'Measured apogee': '460' });
  await app.press('Match an altimeter reading');
  await app.confirm(/^It flew 460 ft/);
  await expect(app.byId('answer')).toHaveText('140 m');
  await app.conditions();
  await app.press('Log this flight');
  await expect(app.input('Measured apogee')).toHaveValue('140');
  await expect(app.byId('Predicted')).toHaveText(predicted);

  await app.save({ 'Measured apogee': '75' });
  await app.press(/^Match Cd to the flight/);
  await app.confirm('Correct the reading');
  await expect(app.input('Measured apogee')).toHaveValue('75');
});

test('a flight of another shape asks before its Cd is used', async ({ app, page }) => {
  await app.press('Log this flight');
  await app.save({ 'Measured apogee': '150' });
  await app.tab('Design');
  await app.save({ 'Semi-span': '80' });
  await app.tab('Simulation');
  await app.press(/^Match Cd to the flight/);
  await expect(page.getByRole('dialog')).toContainText('The shape has changed since');
});

test('a finished checklist offers it, for as long as the rocket is the one that was checked', async ({
  app,
  page,
}) => {
  await app.press('Back');
  await app.tab('Checklists');
  await app.press('Run Pre-flight safety');
  await app.press('Check rocket');
  await expect(page.getByRole('checkbox')).toHaveCount(19);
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
