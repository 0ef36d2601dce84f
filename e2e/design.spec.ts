// Airframes beyond one trapezoid and one cone. The check rocket's fins give CNα 9.081 at 560.5 mm.
import { geometryOf } from '../services/airframe';
import { cornerSpotsOf } from '../services/diagram/corner-drawing';
import { aComponent, anAirframe, aRocket, ESTES_D12, recordsWith } from '../services/fixtures/samples';
import shapes from '../services/fixtures/shapes.json';
import { enterAirframe, partOf } from './support/airframe';
import { storedRecords } from './support/storage';
import { expect, test } from './support/test';

const storedRocket = async (page) => Object.values<any>((await storedRecords(page)).rockets ?? {})[0];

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
  await expect(app.text('Weigh and balance it')).toBeHidden();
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

  await app.drag(app.byId('corner-grip').nth(1), 0, 40);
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
  expect((await storedRocket(page)).finOutline).toHaveLength(4);
});

test('a new length asks nothing, leaves typed fins where they are, and takes an empty position along', async ({
  app,
  page,
}) => {
  await openDesign(app, 150, 405, { bodyLength: 470, finPosition: 490 });
  await app.save({ 'Body length': '500' });
  // (2 × 46.6 + 9.081 × 520.5) / 11.081
  expect(await app.numberIn('CP')).toBeCloseTo(435, 0);

  await app.tab('Design');
  await app.save({ 'Body length': '440' });
  await expect(app.field('Fin position')).toContainText('would pass the tail. At most 470 mm');
  await app.fill({ 'Fin position': '' });
  await expect(app.input('Fin position')).toHaveAttribute('placeholder', /^470,/);
  await app.save({ 'Body length': '500' });
  expect(await app.numberIn('CP')).toBeCloseTo(467.8, 0);
  await expect.poll(async () => (await storedRocket(page)).finPosition).toBeNull();
});

for (const [width, height] of [
  [390, 844],
  [320, 568],
]) {
  test(`a split fin that ends on a curved tail is entered by dragging alone, at ${width} points`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    const transition = { foreD: 41.6, aftD: 25.6, length: 40, position: 600, curved: true };
    await openDesign(app, 100, 400, { bodyLength: 540, transition, finPosition: null });
    const drag = (part, corner, dx, dy = 0) =>
      app.drag(part.group.getByTestId('corner-grip').nth(corner), dx, dy);

    await app.press('Add a fin set');
    const [aft, fore] = [partOf(app, 'Fin set 1'), partOf(app, 'Fin set 2')];
    await aft.choose('Fin outline', 'Corners');
    await drag(aft, 3, 90);
    await drag(aft, 3, 90);
    await drag(aft, 0, 30);
    await fore.choose('Fin outline', 'Corners');
    await drag(fore, 3, 25);
    await drag(fore, 2, 10, 25);
    await app.press('Save');
    await expect(app.byId('CP')).toBeVisible();

    await expect.poll(async () => (await storedRocket(page)).moreFins).toHaveLength(1);
    const [aftSpots, foreSpots] = geometryOf(await storedRocket(page)).finSets.map(cornerSpotsOf);
    const near = (...spots) => spots.map((spot) => spot.map((mm) => expect.closeTo(mm, 3)));
    // The tip has stayed, and the root ends on the tail's rim.
    expect(aftSpots.slice(1)).toEqual(near([570, 70.8], [600, 70.8], [640, 12.8]));
    expect(aftSpots[0][0]).toBeGreaterThan(535);
    expect(Math.abs(foreSpots[3][0] - aftSpots[0][0])).toBeLessThan(15);
  });
}

test('the root’s front can be typed, and a refused figure moves nothing', async ({ app }) => {
  await openDesign(app, 100, 400);
  await app.choose('Fin outline', 'Corners');
  await app.press('Previous corner');
  await app.type('Distance from the nose tip', '5100');
  await expect(app.field('Distance from the nose tip')).toContainText('At most 599 mm');
  await expect(app.input('Fin position')).toHaveValue('530');
  await app.type('Distance from the nose tip', '510');
  await expect(app.input('Fin position')).toHaveValue('510');
  await app.press('Next corner');
  await expect(app.input('Distance back')).toHaveValue('60');
});

test('the set ahead of one with corners can be removed', async ({ app }) => {
  const finOutline = [
    { x: 0, y: 0 },
    { x: 20, y: 25 },
    { x: 35, y: 0 },
  ];
  await openDesign(app, 100, 400, { moreFins: [{ ...anAirframe(), finPosition: 130, finOutline }] });
  await app.press('Remove fin set 1');
  await app.confirm('Remove');
  await expect(app.text('Corner 2 of 3')).toBeVisible();
  await expect(app.input('Fin position')).toHaveValue('130');
});

const IN_INCHES = {
  Name: 'Kit',
  'Nose length': '4',
  'Body diameter': '1.64',
  'Body length': '20',
  'Root chord': '3',
  'Tip chord': '1',
  'Semi-span': '2',
  'Sweep length': '1 1/2',
};

test('inches that are typed into millimetre fields are asked about, and read again', async ({
  app,
  page,
}) => {
  await app.open();
  await app.press('New rocket');
  await expect(app.byId('preview')).not.toContainText('No margin');
  await app.fill(IN_INCHES);
  await app.choose('Fin outline', 'Corners');
  await app.press('Save');
  await app.confirm(/^I typed inches/);
  await expect(app.byId('CP')).toContainText('in');
  await expect
    .poll(() => storedRocket(page))
    .toMatchObject({ bodyLength: 508, finOutline: [{}, { y: 50.8 }, {}, { x: expect.closeTo(76.2) }] });
});

test('a MicroMaxx rocket is asked about once', async ({ app }) => {
  await app.open();
  await app.press('New rocket');
  await app.save({ ...IN_INCHES, 'Body diameter': '7', 'Body length': '120' });
  await app.confirm('It is 7 mm wide');
  await app.tab('Design');
  await app.save({ 'Body length': '130' });
  await expect(app.byId('CP')).toContainText('mm');
});

test('a new rocket offers the units, and keeps the figures that were typed', async ({ app, page }) => {
  await app.open();
  await app.press('New rocket');
  await app.fill(IN_INCHES);
  await app.choose('Units', 'in and oz');
  await expect(app.input('Fin position')).toHaveAttribute('placeholder', /^21,/);
  await app.press('Save');
  await expect.poll(() => storedRocket(page)).toMatchObject({ bodyLength: 508, finPosition: null });
});

test('thicker fins are a changed shape, and a refused thickness opens its line', async ({ app }) => {
  await openDesign(app, 100, 400);
  await app.press(/^Thickness and edges/);
  await app.fill({ 'Fin thickness': '12' });
  await app.press(/^Thickness and edges: 12 mm thick/);
  await app.save({ 'Body diameter': '20' });
  await expect(app.field('Fin thickness')).toContainText('At most 10 mm');
  await app.save({ 'Body diameter': '41.6' });
  await expect(app.byId('alarm')).toHaveText('Weigh and balance it');
});
