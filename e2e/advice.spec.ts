import { aComponent, aRocket, ESTES_C6, recordsWith } from '../services/fixtures/samples';
import { expect, test } from './support/test';

async function openRocket(app, changes, massG, cgMm) {
  const rocket = aRocket({ selectedMotorId: ESTES_C6, ...changes });
  await app.open(
    recordsWith({ rockets: [rocket], components: [aComponent(rocket, 'Airframe', massG, cgMm)] }),
  );
  await app.openRocket('Check rocket');
}

test('nose weight: how much, what it costs, and one tap to green', async ({ app }) => {
  await openRocket(app, {}, 75.9, 400);
  await expect(app.byId('state')).toHaveText('Marginal');
  // 100 g × (439.765 − 426.15) / (426.15 − 50) = 3.62 g
  await expect(app.text('3.7 g of nose weight reaches 1.0 caliber')).toBeVisible();
  const promised = /costs \d+ m of apogee, for (\d+ m)/.exec(
    await app.text(/^Fix it inside the nose/).innerText(),
  )![1];

  await app.press('Add 3.7 g nose weight');
  await expect(app.byId('margin-chip')).toHaveText('1.01 cal Stablewith C6');
  await app.tab('Simulation');
  await expect(app.byId('answer')).toHaveText(promised);
  await app.tab('Components');
  await expect(app.byId('component').last()).toContainText('Nose weight3.7 g at 50 mm');
});

test('when no weight can do it, the fins must change', async ({ app }) => {
  await openRocket(app, { finSpan: 5 }, 75.9, 400);
  await expect(app.text('The fins must grow or move aft')).toBeVisible();
  await expect(app.button(/nose weight/)).toBeHidden();
});

test('motors are ranked, each row agrees with the screens, and the diameter is remembered', async ({
  app,
  page,
}) => {
  await openRocket(app, { motorPosition: 560, liftoffMassOverrideG: 120 }, 75.9, 375);
  await app.press('Change motor');
  await app.choose('Motor mount diameter', '18 mm');
  await expect(app.byId('ranking-status')).toHaveText(/^\d+ of [23]\d motors stable/);
  await page.setViewportSize({ width: 390, height: 4000 });
  const count = Number(/of (\d+)/.exec(await app.byId('ranking-status').innerText())![1]);
  await expect(app.byId('motor-trial')).toHaveCount(count);

  const rows = (await app.byId('motor-trial').allInnerTexts()).map((text) => {
    const [, title, chip, apogee, railExit] = /^(.*?) · .*\n(.*)\n(?:(\d+ m) · (.*) off the rail)?/.exec(
      text,
    )!;
    return {
      title,
      chip,
      apogee,
      railExit,
      text,
      suitable: chip.endsWith(' Stable') && parseFloat(railExit) >= 15,
    };
  });
  const suitable = rows.filter((row) => row.suitable);
  expect(suitable.length).toBeGreaterThan(2);
  expect(rows.slice(0, suitable.length)).toEqual(
    [...suitable].sort((a, b) => parseFloat(b.apogee) - parseFloat(a.apogee)),
  );
  for (const { text } of rows.slice(suitable.length)) expect(text).toMatch(/when loaded|Too slow|Does not/);

  const [best] = rows;
  await app.byId('motor-trial').first().click();
  await expect(app.byId('loaded-motor')).toContainText(best.title);
  await expect(app.byId('margin-chip')).toContainText(best.chip);
  await app.tab('Simulation');
  await expect(app.byId('answer')).toHaveText(best.apogee);
  await expect(app.byId('Rail-exit speed')).toHaveText(best.railExit);

  await app.open();
  await app.openRocket('Check rocket');
  await app.press('Change motor');
  await expect(page.getByRole('radio', { name: '18 mm' })).toBeChecked();
});

test('the coast time and the nearest delay, flagged when far off', async ({ app }) => {
  await openRocket(app, {}, 75.9, 330);
  await app.tab('Simulation');
  // RocketPy's apogee at 5.64 s, less the 1.86 s burn. The C6 is sold with 0, 3, 5 and 7 s.
  await expect(app.byId('Coast time')).toHaveText(/^3\.[78] s$/);
  await expect(app.byId('Nearest delay')).toHaveText('3 s');
  await expect(app.text(/^The nearest delay/)).toBeHidden();

  await app.fill({ 'Liftoff mass override': '330' });
  await expect(app.byId('Nearest delay')).toHaveText('3 s');
  await expect(app.text(/^The nearest delay, 3 s, fires 2\.\d s after apogee/)).toBeVisible();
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
