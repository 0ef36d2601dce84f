// Two builds from an empty app to the flight card, typed as their builders would.
import { expect, test } from './support/test';

async function logCheckAndExport(app) {
  await app.tab('Build log');
  await app.press('Note');
  await app.save({ Note: 'Fins on.' });
  await app.addPhotos('e2e/fixtures/photos/upright.jpg');
  await expect(app.byId('entry:photo')).toBeVisible();
  await app.tab('Flight card');
  await app.press(/^Run /);
  await expect(app.page.getByRole('checkbox')).toHaveCount(20);
  for (const step of await app.page.getByRole('checkbox').all()) await step.click();
  await app.press('Finish');
  await app.press('Done');
  return (await app.exportCard()).text;
}

test('a beginner builds a small kit in inches', async ({ app }) => {
  await app.open();
  await app.tab('Settings');
  await app.choose('Units', 'Imperial (in, oz)');
  await app.tab('Rockets');
  await app.press('New rocket');
  await app.save({
    Name: 'Alpha III',
    'Nose length': '2 3/4',
    'Body diameter': '.945"',
    'Body length': '7 7/8',
    'Root chord': '50 mm',
    'Tip chord': '1-3/16',
    'Semi-span': '1 31/32',
    'Sweep length': '25/32',
  });
  // OpenRocket's 223.26 mm
  expect(Math.abs((await app.numberIn('CP')) - 8.79)).toBeLessThan(0.02);
  await app.press('Weigh the whole rocket');
  await app.record('1.2', '6¼');
  await app.press('Choose motor');
  await app.choose('Motor mount diameter', /^18 mm/);
  // The kit's maker names the A8-3 for a first flight.
  await expect(app.button(/^Estes A8-3/)).toHaveText(/Recommended: .*3 s delay, on time/);
  await app.press('Back');
  await app.pickMotor('estes B6-4', 'Estes B6');
  await expect(app.byId('state')).toHaveText('Stable');
  await app.tab('Components');
  await app.weighIn('whole rocket', '1.3 oz', '6 3/8');

  const card = await logCheckAndExport(app);
  for (const expected of ['Stable, with B6', ' ft ', 'ft/s', ' oz ', 'Pre-flight safety: Complete'])
    expect(card).toContain(expected);
});

test('a high-power builder enters a 4-inch, 6-fin rocket with a transition', async ({ app }) => {
  await app.open();
  await app.press('New rocket');
  await app.fill({ Name: 'Level 2', 'Nose length': '420', 'Body diameter': '102', 'Body length': '1,400' });
  await app.press('Add a transition or boat tail');
  await app.choose('Fin count', '6');
  await app.save({
    'Aft diameter': '79',
    'Transition length': '120',
    'Transition position': '1750',
    'Root chord': '220',
    'Tip chord': '80',
    'Semi-span': '110',
    'Sweep length': '160',
  });
  await expect(app.field('Transition position')).toContainText('would pass the tail. At most 1,700 mm');
  await app.save({ 'Transition position': '900' });
  await expect(
    app.text(/because 6 fins shade each other, and the fins stand on a tube of another diameter/),
  ).toBeVisible();
  await app.tab('Components');
  await app.addComponent('Upper section', '1.6 kg', '620');
  await app.addComponent('Booster', '1,500', '1480');
  await app.weighIn('Booster', '1,620');
  await app.tab('Simulation');
  await app.pickMotor('cti j330', 'Cesaroni 765J330-16A');
  await app.conditions();
  await app.choose('Drag', 'Fixed Cd');
  await app.fill({ 'Rail length': '2.4', 'Drag coefficient (Cd)': '.6' });

  const card = await logCheckAndExport(app);
  for (const expected of ['Stable, with J330', 'from 102, to 79', '3,922 g', 'fixed Cd 0.6', 'Complete'])
    expect(card).toContain(expected);
});

test('a first high-power flight from a high, hot field is offered a motor that it can fly', async ({
  app,
}) => {
  await app.open();
  await app.createRocket({
    'Nose length': '13 in',
    'Body diameter': '4 in',
    'Body length': '34 in',
    'Root chord': '7 in',
    'Tip chord': '3 in',
    'Semi-span': '4 1/2 in',
    'Sweep length': '4 in',
    'Fin position': '',
  });
  await app.press('Weigh the whole rocket');
  await app.record('2 lb 12 oz', '26 in');
  await app.press('Choose motor');
  await app.choose('Motor mount diameter', /^38 mm/);
  await app.conditions();
  await app.fill({ 'Rail length': '6 ft', 'Field elevation': '1500', Temperature: '35' });
  await app.conditions();
  await app.press(/^With Level 1/);
  await app.byId('motor-trial').first().click();
  await app.tab('Simulation');
  await expect(app.byId('loaded-motor')).toContainText(/[GH]\d/);
  await expect(app.page.getByRole('alert')).toHaveCount(0);
  expect(await app.numberIn('Rail-exit speed')).toBeGreaterThanOrEqual(15);
  expect(await app.numberIn('answer')).toBeGreaterThan(100);
});
