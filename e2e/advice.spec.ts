import { aComponent, aRocket, ESTES_C6, recordsWith } from '../services/fixtures/samples';
import { expect, test } from './support/test';

async function openRocket(app, changes, massG, cgMm) {
  const rocket = aRocket({ selectedMotorId: ESTES_C6, dragFrom: 'fixed', ...changes });
  await app.open(
    recordsWith({ rockets: [rocket], components: [aComponent(rocket, 'Airframe', massG, cgMm)] }),
  );
  await app.openRocket('Check rocket');
}

test('nose weight: how much, what it costs, and one tap to green', async ({ app }) => {
  await openRocket(app, {}, 75.9, 400);
  await expect(app.byId('state')).toHaveText('Marginal');
  // 100 g × (439.765 − 415.75) / (415.75 − 50) = 6.57 g
  await expect(app.text('6.6 g of nose weight makes it stable')).toBeVisible();
  const promised = /apogee goes from \d+ m to (\d+ m)/.exec(
    await app.text(/^Fix it inside the nose/).innerText(),
  )![1];

  await app.press('Add 6.6 g nose weight');
  await expect(app.byId('margin-chip')).toHaveText('1.25 cal Stablewith C6');
  await app.tab('Simulation');
  await expect(app.byId('answer')).toHaveText(promised);
  await app.tab('Components');
  await expect(app.byId('component').last()).toContainText('Nose weight6.6 g at 50 mm');
});

test('when no weight can do it, the fins must change', async ({ app }) => {
  await openRocket(app, { finSpan: 5 }, 75.9, 400);
  await expect(app.text('The fins must grow or move aft')).toBeVisible();
  await expect(app.button(/nose weight/)).toBeHidden();
});

test('the picker asks for the mount, ranks lowest first, and each row agrees with the screens', async ({
  app,
  page,
}) => {
  await openRocket(app, { motorPosition: 560, dragFrom: 'shape', railLength: 1500 }, 75.9, 340);
  await app.press('Change motor');
  await expect(app.text('What size is the motor mount?')).toBeVisible();
  await expect(app.byId('motor-trial')).toHaveCount(0);
  await app.choose('Motor mount diameter', /^18 mm/);
  await expect(app.byId('ranking-status')).toHaveText(/^\d+ of [23]\d motors recommended/);
  await page.setViewportSize({ width: 390, height: 5000 });
  const [recommended, count] = (await app.byId('ranking-status').innerText()).match(/\d+/g)!.map(Number);
  await expect(app.byId('motor-trial')).toHaveCount(count);
  await expect(app.byId('motor-trial').filter({ hasText: /Loaded/ })).toHaveText([/^Estes C6-5/]);

  const texts = await app.byId('motor-trial').allInnerTexts();
  const apogees = texts.slice(0, recommended).map((text) => Number(/Recommended: (\d+) m/.exec(text)![1]));
  expect(apogees.length).toBeGreaterThan(2);
  expect(apogees).toEqual([...apogees].sort((a, b) => a - b));
  // Each row is three lines, of which the first holds the name and the chip.
  const heights = await app.byId('motor-trial').evaluateAll((rows) => rows.map((row) => row.clientHeight));
  expect(Math.max(...heights)).toBeLessThan(96);
  const sizes = await app
    .byId('motor-trial')
    .first()
    .locator('[dir]')
    .evaluateAll((all) => all.map((each) => parseFloat(getComputedStyle(each).fontSize)));
  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(14);

  await page.setViewportSize({ width: 390, height: 844 });
  await app.press('Lowest first');
  await expect(app.byId('motor-trial').first()).toContainText(`${apogees.at(-1)} m`);
  const [, title, chip, apogee, delay] = /^(.*?)(?: or .*)?\n(.*)\n.*?(\d+ m) high.*\n(\d+ s) delay/.exec(
    await app.byId('motor-trial').first().innerText(),
  )!;
  await app.byId('motor-trial').first().click();
  await expect(app.byId('loaded-motor')).toContainText(title);
  await expect(app.byId('margin-chip')).toContainText(chip);
  await app.tab('Simulation');
  await expect(app.byId('answer')).toHaveText(apogee);
  await expect(page.getByRole('radio', { name: new RegExp(`^${delay}`) })).toBeChecked();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await app.open();
  await app.openRocket('Check rocket');
  await app.press('Change motor');
  await app.press(/^Limits: 18 mm mount/);
  await app.choose('Largest class', 'B');
  await expect(app.byId('ranking-status')).not.toHaveText(new RegExp(`^${recommended} of`));
});

/** From an empty app, as far as the picker's two questions. */
async function startRocket(app, design, mass, balancePoint) {
  await app.open();
  await app.press('New rocket');
  await app.save(design);
  await app.press('Weigh the whole rocket');
  await app.record(mass, balancePoint);
  await app.press('Choose motor');
}

const BALSA_KIT = {
  Name: 'Balsa kit',
  'Nose length': '66',
  'Body diameter': '41.6',
  'Body length': '457',
  'Root chord': '85',
  'Tip chord': '70',
  'Semi-span': '70',
  'Sweep length': '90',
};

test('a beginner’s kit with a B6-4 in hand gets a card with its wind limit, and no composite D', async ({
  app,
  page,
}) => {
  await startRocket(app, BALSA_KIT, '71', '330');
  await app.choose('Usual rail lengths', '0.9 m (starter set)');
  await app.choose('Motor mount diameter', '18 mm up to C');
  await expect(app.button(/^Estes B6-. or -./)).toHaveText(/Recommended.*Only in wind under 11 km\/h$/);
  await app.press('Lowest first');
  await expect(app.byId('motor-trial').first()).toHaveText(/^\w+ C\d/);
  await app.fill({ 'Search motors': 'B6-4' });
  await expect(app.byId('motor-trial').first()).toHaveText(/^Estes B6-4.*Recommended/);
  await app.doubleTap(app.byId('motor-trial').first());
  await expect(app.byId('loaded-motor')).toContainText('Estes B6-4');
  await expect(app.byId('alarm')).toBeHidden();
  await app.tab('Flight card');
  expect((await app.exportCard()).text).toMatch(
    /Estes B6-4[^]*Only in wind under 11 km\/h|Only in wind under 11 km\/h[^]*Estes B6-4/,
  );

  await app.tab('Simulation');
  await app.pickMotor('D10-5', 'AeroTech D10W');
  await expect(page.getByRole('alert').filter({ hasText: 'Larger than class C' })).toBeVisible();
  await app.press('It is built for class D');
  await expect(app.text('Larger than class C')).toBeHidden();
  await app.press('Change motor');
  await app.press(/^Limits: 18 mm mount · up to class D/);
  await app.choose('Motor mount diameter', /^18 mm/);
  await expect(app.button(/^Limits: 18 mm mount · up to class D/)).toBeVisible();
  await app.choose('Motor mount diameter', /^Long 24 mm/);
  await expect(app.button(/^Limits: Long 24 mm mount.* up to class E/)).toBeVisible();
});

test('the guide’s height sets the speed off the rail, and a refused one leaves no trace', async ({ app }) => {
  await openRocket(app, { railLength: 1500 }, 75.9, 330);
  await app.tab('Simulation');
  await app.conditions();
  const assumed = await app.byId('Rail-exit speed').innerText();
  await expect(app.input('Guide height')).toHaveAttribute('placeholder', '150');
  await app.type('Guide height', '4000');
  await expect(app.field('Guide height')).toContainText('Must be less than the rocket’s 600 mm.');
  await expect(app.byId('Rail-exit speed')).toHaveText(assumed);
  await app.type('Guide height', '500');
  await expect(app.text(/^Only in wind under/)).toBeVisible();
  await expect(app.button(/^Conditions: 1.5 m rail, guide 500 mm up/)).toBeVisible();
  await app.type('Rail length', '0.4');
  await expect(app.byId('alarm')).toHaveText('Too slow off the rail');
});

test('motors that rest on unweighed nose weight say so, and lead to the scale', async ({ app }) => {
  await startRocket(app, BALSA_KIT, '60', '398');
  await app.choose('Motor mount diameter', /^18 mm/);
  await expect(app.text(/are marginal or unstable in it.*Stability advises on nose weight/)).toBeVisible();
  await expect(app.button(/would be/)).toBeHidden();
  await app.press('Back');
  await app.addComponent('Clay', '15', '30');
  await app.tab('Stability');
  await app.press('Choose motor');
  await expect(app.byId('ranking-status')).toHaveText(/^0 of/);
  await expect(app.text(/are in doubt until it is weighed and balanced/)).toBeVisible();
  await app.press('Weigh the whole rocket');
  await app.record('75', '325');
  await expect(app.byId('ranking-status')).toHaveText(/^[1-9]\d* of/);
});

test('a first Level 1 flight: the level is offered with its count, is on the card, and can be taken back', async ({
  app,
}) => {
  const design = {
    Name: 'Four-inch',
    'Nose length': '320',
    'Body diameter': '102',
    'Body length': '870',
    'Root chord': '170',
    'Tip chord': '100',
    'Semi-span': '108',
    'Sweep length': '110',
  };
  await startRocket(app, design, '1.1 kg', '650');
  await app.choose('Usual rail lengths', '1.5 m');
  await app.choose('Motor mount diameter', /^38 mm/);
  await expect(app.button(/^Conditions: 1.5 m rail/)).toBeVisible();
  await expect(app.text(/^Of the(se| others), \d+ are high power above your level/)).toBeVisible();
  const offer = app.button(/^With Level 1, \d+ would be/);
  const promised = /(\d+) would be/.exec(await offer.innerText())![1];
  await app.doubleTap(offer);
  await expect(app.byId('ranking-status')).toHaveText(new RegExp(`^${promised} of`));
  await app
    .byId('motor-trial')
    .filter({ hasText: /H\d+.*Recommended/ })
    .first()
    .click();
  await expect(app.byId('loaded-motor')).toBeVisible();
  await expect(app.byId('alarm')).toBeHidden();
  await app.tab('Flight card');
  expect((await app.exportCard()).text).toMatch(/Level 1.*class H motor/);
  await app.tab('Stability');

  await app.press('Change motor');
  await app.press(/^Limits: .*Level 1/);
  await app.choose('Your high-power certification', 'None');
  await app.press('Back');
  await expect(app.byId('alarm')).toHaveText('Needs Level 1');
  await expect(app.text(/^This is a high-power flight/)).toBeVisible();
  await app.press(/^I have Level 1/);
  await expect(app.byId('alarm')).toBeHidden();
});

test('a rocket that is too heavy for its mount is told so, and is offered nothing', async ({ app }) => {
  await openRocket(app, { mountDiameterMm: 13, selectedMotorId: null }, 400, 330);
  await app.press('Choose motor');
  await expect(app.text(/^Of these, .*\d+ are too weak for this rocket/)).toBeVisible();
  await expect(app.text(/would not help\. Check the mass/)).toBeVisible();
  await expect(app.button(/would be/)).toBeHidden();
});

test('each delay is timed against apogee; a search picks one, and the card prints it', async ({
  app,
  page,
}) => {
  await openRocket(app, { railLength: 1500 }, 75.9, 330);
  await app.tab('Simulation');
  // RocketPy's apogee at 5.64 s, less the 1.86 s burn. The C6 is sold with 0, 3, 5 and 7 s.
  await app.press(/^More figures/);
  await expect(app.byId('Coast time')).toHaveText(/^3\.[78] s$/);
  await expect(app.byId('loaded-motor').getByRole('radio')).toHaveText([
    '0 sbooster',
    /^3 s0\.[78] s early/,
    /^5 s1\.[23] s late/,
    /^7 s3\.[23] s late/,
  ]);
  await expect(page.getByRole('radio', { name: /^3 s/ })).toBeChecked();

  await app.pickMotor('estes C6-7', 'Estes C6');
  await expect(page.getByRole('radio', { name: /^7 s/ })).toBeChecked();
  await expect(app.byId('alarm')).toHaveText(/^Ejects 3\.[23] s late$/);
  await app.press('Change motor');
  await app.choose('Motor mount diameter', /^18 mm/);
  await expect(app.byId('motor-trial').first()).toHaveText(/^Estes C6-7 · Loaded.*Ejects 3\.[23] s late/);
  await app.press('Back');
  await app.tab('Flight card');
  expect((await app.exportCard()).text).toMatch(/7 s delay, 3\.[23] s late/);

  await app.tab('Simulation');
  await app.choose('Ejection delay, against apogee', /^5 s/);
  await expect(app.byId('alarm')).toBeHidden();
});

test('a plugged motor is said on its row, the chip, the list and the card, unless electronics eject', async ({
  app,
}) => {
  await openRocket(app, { railLength: 3000 }, 75.9, 300);
  await app.pickMotor('D5-P', 'Quest D5-P');
  await expect(app.text(/^No ejection charge/).first()).toBeVisible();
  await app.tab('Flight card');
  expect((await app.exportCard()).text).toContain('The motor is plugged');
  await app.press('Back');
  await expect(app.byId('rocket-card').getByTestId('alarm')).toHaveText('No ejection charge');
  await app.openRocket('Check rocket');
  await app.tab('Simulation');
  await app.checkbox('Electronics open the parachute').click();
  await expect(app.byId('alarm')).toBeHidden();
});

test('the conditions line opens rail, field and drag, and the picker and the card state the same', async ({
  app,
}) => {
  await openRocket(app, { dragFrom: 'shape', mountDiameterMm: 18 }, 75.9, 330);
  await app.tab('Simulation');
  const fromShape = await app.numberIn('answer');
  await app.press(/^More figures/);
  // RocketPy: 150.16 m
  expect(Math.abs((await app.numberIn('Apogee at Cd 0.75')) / 150.16 - 1)).toBeLessThan(0.035);
  await app.conditions();
  await app.choose('Finish', 'Bare');
  expect(await app.numberIn('answer')).toBeLessThan(fromShape);

  await app.choose('Drag', 'Fixed Cd');
  const atSeaLevel = await app.numberIn('answer');
  await app.fill({ 'Field elevation': '1,500', Temperature: '95 F', 'Rail length': "6'" });
  expect(await app.numberIn('answer')).toBeGreaterThan(atSeaLevel + 5);

  const line = await app.button(/^Conditions: /).innerText();
  expect(line).toMatch(/^1.83 m rail · field at 1,500 m, 35 °C · fixed Cd 0\.75$/);
  await app.press('Change motor');
  await expect(app.button(/^Conditions: /)).toHaveText(line);
  await app.press('Back');
  await app.tab('Flight card');
  expect((await app.exportCard()).text).toContain(line);
});

test('touching a chart reads out time and value', async ({ app, page }) => {
  await openRocket(app, {}, 75.9, 330);
  await app.tab('Simulation');
  const chart = app.byId('chart:Altitude');
  await chart.scrollIntoViewIfNeeded();
  const box = (await chart.boundingBox())!;
  await page.mouse.click(box.x + box.width - 5, box.y + 100);
  await expect(chart.getByTestId('readout')).toHaveText(
    new RegExp(`^5\\.6\\d? s · ${await app.byId('answer').innerText()}$`),
  );
  await page.mouse.click(box.x + 5, box.y + 100);
  await expect(chart.getByTestId('readout')).toHaveText('0 s · 0 m');
});
