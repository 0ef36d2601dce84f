// Edits that must not leave a rocket looking safer than it is. The check rocket's fins give CNα 9.081 at 560.5 mm.
import { aComponent, aRocket, ESTES_C6, ESTES_D12, recordsWith } from '../services/fixtures/samples';
import { storedRecords } from './support/storage';
import { expect, test } from './support/test';

const GREEN = 'rgb(223, 242, 228)';
const THREE_PARTS = [
  ['Nose', 50, 50],
  ['Tube', 100, 410],
  ['Tail', 200, 570],
];

async function open(app, parts, changes = {}, section = 'Stability') {
  const rocket = aRocket(changes);
  await app.open(
    recordsWith({ rockets: [rocket], components: parts.map((part) => aComponent(rocket, ...part)) }),
  );
  await app.openRocket('Check rocket');
  await app.tab(section);
}

const storedRocket = async (page) => Object.values<any>((await storedRecords(page)).rockets)[0];

test('a longer nose gives an estimate, until its parts are checked or it proves mistyped', async ({
  app,
}) => {
  await open(app, THREE_PARTS, { finPosition: null }, 'Design');
  await app.save({ 'Nose length': '150' });
  // CP (2 × 69.9 + 9.081 × 610.5) / 11.081 = 512.9. CG (50 × 75 + 100 × 460 + 200 × 620) / 350 = 496.4, or 450 if left.
  await expect(app.byId('answer')).toHaveText('0.40 cal');
  await expect(app.text(/^Its shape has changed/)).toBeVisible();
  await app.press('Check its parts');
  await expect(app.input('Tail: position')).toHaveValue('620');
  await app.fill({ 'Nose: mass': '70' });
  await app.press('Back');
  await app.confirm('Discard');

  await app.press('The rocket is the same');
  await app.confirm('It was mistyped');
  await expect(app.byId('answer')).toHaveText('1.51 cal');
  await expect(app.byId('state')).toHaveCSS('background-color', GREEN);

  await app.tab('Design');
  await app.save({ 'Nose length': '200' });
  await expect(app.byId('state')).not.toHaveCSS('background-color', GREEN);
  await app.press('Check its parts');
  await app.save({ 'Nose: mass': '70', 'Nose: position': '100' });
  // (70 × 100 + 100 × 460 + 200 × 620) / 370
  await expect(app.byId('CG')).toHaveText('478.4 mm');
  await expect(app.byId('alarm')).toBeHidden();
});

test('a longer body leaves the typed boat tail, fins and motor where they are', async ({ app, page }) => {
  const transition = { foreD: 41.6, aftD: 30, length: 50, position: 550 };
  const typed = { transition, finPosition: 470, motorPosition: 560 };
  await open(app, THREE_PARTS, { ...typed, selectedMotorId: ESTES_C6 }, 'Design');
  await app.type('Body length', '700');
  await app.press('Save');
  await expect(app.input('Motor position')).toHaveValue('560');
  expect(await storedRocket(page)).toMatchObject({ ...typed, bodyLength: 700 });
});

test('a weigh-in of most of the rocket asks for the balance point', async ({ app }) => {
  await open(app, [['Rocket', 100, 395]], { selectedMotorId: ESTES_D12 }, 'Components');
  await app.press('Weigh-in: Rocket');
  await app.fill({ 'Measured mass': '+200' });
  await expect(app.byId('preview-margin')).toBeHidden();
  await app.press('Record weigh-in');
  await expect(app.field('Balance point')).toContainText('Enter the new one');
  await expect(app.checkbox('It still balances at 395 mm')).toBeVisible();
  // (100 × 395 + 200 × 600) / 300, and with 44 g at 565 the CG is 535.9.
  await app.record('+200', '531.7');
  await expect(app.byId('margin-chip')).toContainText('−1.64 cal Unstable');

  await app.press('Weigh-in: Rocket');
  await app.press('Correct 300 g');
  await app.save({ 'Measured mass': '290' });
  await expect(app.byId('weigh-in-history')).toContainText('290 g (+190 g)');
  await app.press('Correct 290 g');
  await app.press('Delete');
  await app.confirm('Delete');
  await expect(app.byId('weigh-in-history')).toHaveText(/^First entered as 100 g/);
  await app.press('Back');
  await expect(app.byId('component')).toContainText('100 g at 395 mm');
});

test('the finished rocket, entered as one more part, replaces the sum', async ({ app }) => {
  await open(app, THREE_PARTS, {}, 'Components');
  await app.press('Add component');
  await app.save({ Name: 'Painted', Mass: '370', 'CG position': '4500' });
  await expect(app.field('CG position')).toContainText('far behind the tail');
  await app.save({ 'CG position': '455' });
  await app.confirm(/^It is the whole rocket/);
  await expect(app.byId('Total mass, no motor')).toHaveText('370 g');
  // (467.75 − 455) / 41.6
  await expect(app.byId('margin-chip')).toContainText('0.31 cal Unstable');
  await app.press('Add component');
  await app.save({ Name: 'Ballast', Mass: '30', 'CG position': '55' });
  // (370 × 455 + 30 × 55) / 400
  await expect(app.byId('CG, no motor')).toHaveText('425 mm');
});

test('a refused entry stores nothing, not even the digits on the way to it', async ({ app, page }) => {
  await open(app, [['Airframe', 75.9, 330]], { selectedMotorId: ESTES_C6 });
  await app.type('Motor position', '700');
  await expect(app.field('Motor position')).toContainText('behind the tail');
  // (467.75 − 386.635) / 41.6
  await expect(app.byId('answer')).toHaveText('1.95 cal');
  await app.tab('Simulation');
  await app.conditions();
  await app.type('Rail length', '36');
  await expect(app.field('Rail length')).toContainText('Still using 1 m');
  await expect(app.text(/^Only in wind under/)).toBeVisible();
  await app.type('Field elevation', '6000');
  await app.type('Liftoff mass override', '9999999');
  expect(await storedRocket(page)).toMatchObject({
    motorPosition: null,
    railLength: 1000,
  });
  expect(JSON.stringify((await storedRecords(page)).history)).not.toContain('liftoff');
  expect((await storedRecords(page)).settings.site.elevationM).toBe(0);
  await app.type('Rail length', '36 in');
  expect((await storedRocket(page)).railLength).toBeCloseTo(914.4);
});

test('a 2 m rocket of 25 mm tube at 1.2 calibers is not green, anywhere', async ({ app }) => {
  // Fins: CNα 1.238 × 30.72 / 2.342 = 16.24 at 1,960.5, so the CP is 1,750.7. The tube adds 9.59 at 1,016.4: 1,497.7 in a breeze.
  const airframe = { bodyDiameter: 25, bodyLength: 1900, finSpan: 40, finPosition: 1930 };
  await open(app, [['Airframe', 200, 1720.7]], airframe);
  await expect(app.byId('answer')).toHaveText('1.20 cal');
  await app.press(/^More figures/);
  expect(Math.abs((await app.numberIn('CP in a breeze')) - 1497.7)).toBeLessThan(0.75);
  await expect(app.byId('Margin as % of length')).toHaveText('1.5 %');
  await expect(app.byId('alarm')).toHaveText('Unstable in a breeze');
  await expect(app.byId('state')).not.toHaveCSS('background-color', GREEN);
  await app.tab('Flight card');
  expect((await app.exportCard()).text).toContain('In doubt, without motor Unstable in a breeze');
  await app.press('Back');
  await expect(app.byId('rocket-card')).toContainText('Unstable in a breeze');
  await app.openRocket('Check rocket');
  await app.press(/^Add .* nose weight$/);
  await expect(app.byId('state')).toHaveCSS('background-color', GREEN);
});

test('a liftoff override follows another motor, and ends with a weigh-in', async ({ app }) => {
  await open(app, [['Airframe', 75.9, 330]], { selectedMotorId: ESTES_C6 }, 'Simulation');
  await app.conditions();
  await app.type('Liftoff mass override', '120');
  await app.conditions();
  await expect(app.byId('alarm')).toContainText('Weigh and balance it');
  await app.pickMotor('estes d12', 'Estes D12');
  // 120 − 24.1 + 44
  await expect(app.byId('Liftoff mass')).toHaveText('139.9 g');
  await app.press('Weigh the whole rocket');
  await app.record('97', '260');
  await expect(app.byId('Liftoff mass')).toHaveText('141 g');
  await expect(app.text('Liftoff mass override ended')).toBeVisible();
  await expect(app.text('Weigh and balance it')).toBeHidden();
});

test('three fin spans are tried on one screen, with nothing moving, and a clash shows on leaving either field', async ({
  app,
}) => {
  await open(app, [['Airframe', 100, 400]], {}, 'Design');
  await app.input('Semi-span').focus();
  const place = await app.input('Semi-span').boundingBox();
  // Fins' CNα 3.939, 6.359 and 9.081, at 560.5 mm.
  for (const [span, margin] of [
    ['30', '−0.30 cal Unstable'],
    ['40', '0.90 cal Marginal'],
    ['50', '1.63 cal Stable'],
  ]) {
    await app.type('Semi-span', span);
    await expect(app.byId('preview-margin')).toHaveText(margin);
    expect(await app.input('Semi-span').boundingBox()).toEqual(place);
  }
  await expect(app.byId('preview')).toContainText('CG 400 mmCP 467.8 mm');
  await app.type('Root chord', '20');
  await expect(app.byId('preview-margin')).toBeHidden();
  await app.input('Root chord').blur();
  await expect(app.field('Tip chord')).toContainText('cannot be longer than the root');
});

test('a duplicate has the masses and the inputs, and the part being edited is marked', async ({
  app,
  page,
}) => {
  await open(app, THREE_PARTS, { selectedMotorId: ESTES_C6, railLength: 1800 });
  const chip = await app.byId('margin-chip').textContent();
  await app.press('Back');
  await app.doubleTap(app.button('Duplicate Check rocket'));
  await expect(app.text('Check rocket copy')).toBeVisible();
  await expect(app.byId('margin-chip')).toHaveText(chip!);
  expect(Object.values((await storedRecords(page)).rockets)).toMatchObject([
    { railLength: 1800 },
    { railLength: 1800 },
  ]);
  await app.tab('Components');
  await app.press(/^Tube/);
  await expect(page.getByRole('img', { name: /marking a mass at 410 mm/ })).toBeVisible();
});
