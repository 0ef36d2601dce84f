import { DEFAULT_TEMPLATE } from '../services/checklists';
import { aComponent, aRocket, byId, ESTES_C6, nextId, recordsWith } from '../services/fixtures/samples';
import { storedRecords } from './support/storage';
import { expect, test } from './support/test';

async function openChecklists(app, records?) {
  await app.open(records);
  await app.tab('Checklists');
}

test('check 9: a dragged step stays on top, and a run completes once all is ticked', async ({
  app,
  page,
}) => {
  await openChecklists(app, recordsWith({ rockets: [aRocket()] }));
  await app.press(/^Pre-flight safety/);
  await page.waitForTimeout(500);
  await app.drag(app.byId('step').filter({ hasText: 'The shock cord' }).getByTestId('drag-handle'), 0, -230);
  await expect(app.button('Move down')).toBeEnabled();
  await expect(app.button('Move up')).toBeDisabled();

  await openChecklists(app);
  await app.press('Run Pre-flight safety');
  const steps = page.getByRole('checkbox');
  await expect(steps.first()).toContainText('The shock cord');
  await expect(app.text(/range’s own rules/)).toBeVisible();
  for (const step of (await steps.all()).slice(1)) await step.click();
  await expect(app.button('Finish')).toBeDisabled();

  await openChecklists(app);
  await app.press(/In progress, 19 of 20 ticked/);
  await steps.first().click();
  await app.press('Finish');
  await app.press('Done');
  await expect(app.byId('run')).toContainText('Complete');
});

test('a template is built and changed, and a run keeps the steps that it started with', async ({
  app,
  page,
}) => {
  await openChecklists(app, recordsWith({ rockets: [aRocket()] }));
  await app.press('New checklist');
  await app.save({ Name: 'Dual deploy' });
  for (const text of ['Battery is fresh', 'Camera is on']) {
    await app.press('Add step');
    if (text.startsWith('Camera')) await app.checkbox(/^Required/).click();
    await app.save({ 'What to check': text });
  }
  await app.press('Move up');
  await app.press('Back');
  await app.press('Run Dual deploy');
  await app.checkbox(/^Battery/).click();
  await expect(app.button('Finish')).toBeEnabled();
  await app.press('Back');

  await app.press(/^Dual deploy/);
  await app.press(/^Battery/);
  await app.save({ 'What to check': 'Battery reads 9 V' });
  await app.press(/^Camera/);
  await app.press('Delete');
  await app.confirm('Delete');
  await expect(app.byId('step')).toHaveText([/Battery reads 9 V/]);
  await app.press('Rename or delete checklist');
  await app.press('Delete');
  await app.confirm('Delete');

  await app.press(/In progress/);
  await expect(page.getByRole('checkbox')).toHaveText([/^Camera is on/, /^Battery is fresh/]);
  await app.press('Abandon');
  await app.confirm('Abandon');
  await expect(app.byId('run')).toContainText('Abandoned');
});

test('a change of motor during a run stops it until the steps are checked again', async ({ app, page }) => {
  const rocket = aRocket({ selectedMotorId: ESTES_C6 });
  await openChecklists(
    app,
    recordsWith({ rockets: [rocket], components: [aComponent(rocket, 'Airframe', 75.9, 330)] }),
  );
  await app.press('Run Pre-flight safety');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').nth(2).click();
  await app.press('Back');
  await app.tab('Rockets');
  await app.openRocket('Check rocket');
  await app.pickMotor('estes d12', 'Estes D12');
  await app.press('Back');

  await app.tab('Checklists');
  await app.press(/In progress/);
  await expect(app.text(/^It had Estes C6-\d, and now has Estes D12-\d\./)).toBeVisible();
  await expect(page.getByRole('checkbox').nth(1)).toBeDisabled();
  await page.getByRole('checkbox').nth(2).uncheck();
  await app.press('Checked again');
  await page.getByRole('checkbox').nth(1).click();
  await expect(app.text('16 required steps left')).toBeVisible();
});

test('five weeks after a scrubbed launch the run starts afresh, though its screen stayed open', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: new Date(2027, 0, 3, 10) });
  await openChecklists(app, recordsWith({ rockets: [aRocket()] }));
  await app.press('Run Pre-flight safety');
  const steps = page.getByRole('checkbox');
  await expect(steps).toHaveCount(20);
  for (const step of (await steps.all()).slice(1)) await step.click();
  await expect(app.text('1 required step left')).toBeVisible();

  await page.clock.setSystemTime(new Date(2027, 1, 7, 10));
  await page.clock.fastForward(10_000);
  await expect(app.text(/the ticks of Jan 3, 2027 do not hold today/)).toBeVisible();
  await app.press('Back');
  await app.press(/Not finished, 19 of 20 ticked · Jan 3, 2027/);
  await steps.first().click();
  await expect(app.text('17 required steps left')).toBeVisible();
  await app.press('Back');
  await expect(app.byId('run')).toHaveText([/In progress, 1 of 20 ticked · Feb 7, 2027/]);
});

test('the card starts its rocket’s checklist, resumes it, and asks which only if there are several', async ({
  app,
  page,
}) => {
  await app.open(recordsWith({ rockets: [aRocket(), aRocket({ name: 'Other' })] }));
  const openCard = async () => (await app.openRocket('Check rocket'), app.tab('Flight card'));
  await openCard();
  await app.press('Run checklist');
  await expect(app.text('Pre-flight safety: Check rocket')).toBeVisible();
  await page.getByRole('checkbox').first().click();
  await app.press('Back');
  await app.press('Resume checklist');
  for (const step of await page.getByRole('checkbox').all()) await step.check();
  await app.press('Finish');
  await app.press('Done');
  await expect(app.byId('checklist-line')).toHaveText([/^Pre-flight safety: Complete, 20 of 20/]);

  const templates = byId([DEFAULT_TEMPLATE, aTemplate('Packing', 2, true), aTemplate('Empty', 0, true)]);
  await app.open(recordsWith({ rockets: [aRocket()], templates }));
  await openCard();
  await app.press('Run checklist');
  await expect(app.button('Empty')).toBeHidden();
  await app.confirm('Packing');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
});

const aTemplate = (name, count, required) => ({
  id: nextId(),
  name,
  steps: Array.from({ length: count }, (_, order) => ({
    id: nextId(),
    text: `Step ${order + 1}`,
    group: 'other',
    required,
    order,
  })),
});

test('the card gives each list’s latest run, with its count and its motor, and says when the rocket has changed', async ({
  app,
  page,
}) => {
  const rocket = aRocket({ selectedMotorId: ESTES_C6 });
  const templates = byId([DEFAULT_TEMPLATE, aTemplate('Packing', 2, false)]);
  await openChecklists(
    app,
    recordsWith({ rockets: [rocket], components: [aComponent(rocket, 'Airframe', 75.9, 330)], templates }),
  );
  const start = (name) => app.press(`Run ${name}`);
  const expectLines = async (lines) => {
    await app.tab('Rockets');
    await app.openRocket('Check rocket');
    await app.tab('Flight card');
    await expect(app.byId('checklist-line')).toHaveText(lines);
  };
  await start('Pre-flight safety');
  await page.getByRole('checkbox').first().click();
  await app.press('Abandon');
  await app.confirm('Abandon');
  await start('Packing');
  await app.press('Finish');
  await app.press('Done');
  // Started by mistake.
  await start('Packing');
  await app.press('Back');
  await expectLines([
    /^Pre-flight safety: Abandoned, 1 of 20 ticked/,
    /^Packing: Complete, 0 of 2 ticked, .*, with Estes C6-\d\.$/,
  ]);
  expect(Object.keys((await storedRecords(page)).runs)).toHaveLength(2);

  await app.tab('Stability');
  await app.pickMotor('estes d12', 'Estes D12');
  await app.press('Back');
  await app.tab('Checklists');
  await app.press(/Abandoned/);
  await app.press('Delete run');
  await app.confirm('Delete');
  await expectLines([/^Packing: Complete.*with Estes C6-\d\. The rocket has changed since\.$/]);
});

test('a double tap does what one tap does', async ({ app, page }) => {
  await openChecklists(app, recordsWith({ rockets: ['A', 'B', 'C', 'D'].map((name) => aRocket({ name })) }));
  await app.doubleTap(app.button('Run Pre-flight safety'));
  await expect(app.text('For which rocket?')).toBeVisible();
  await app.doubleTap(app.button('C'), 250);
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(20);
  await app.doubleTap(page.getByRole('checkbox').first());
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);

  await app.press('Back');
  await app.press(/^Pre-flight safety/);
  await app.press('Add step');
  await app.fill({ 'What to check': 'Camera is on' });
  await app.doubleTap(app.button('Save'));
  await expect(app.text('Camera is on')).toBeInViewport();
  await expect(app.text('New step')).toBeHidden();
});

test('two taps on an arrow move one step two places', async ({ app }) => {
  await openChecklists(app, recordsWith({ templates: byId([aTemplate('Short', 4, true)]) }));
  await app.press(/^Short/);
  await app.press('Move: Step 4');
  await app.doubleTap(app.button('Move up'), 500);
  await app.press('Back');
  await app.press(/^Short/);
  await expect(app.byId('step')).toHaveText([/^Step 1/, /^Step 4/, /^Step 2/, /^Step 3/]);
});

test('a step that starts a second page comes into view among others, and can be dragged and moved over the page', async ({
  app,
  page,
}) => {
  await openChecklists(app, recordsWith({ templates: byId([aTemplate('Long', 40, true)]) }));
  await app.press(/^Long/);
  await app.press('Add step');
  await app.save({ 'What to check': 'One more' });
  await expect(app.text('22 to 41 of 41 steps')).toBeVisible();
  await expect(app.text('One more')).toBeInViewport();
  await page.waitForTimeout(500);
  await app.drag(app.button('Move: One more'), 0, -130);
  await expect(app.button('Move down')).toBeEnabled();

  await app.press('Move: Step 22');
  await app.press('Move up');
  await expect(app.text('1 to 21 of 41 steps')).toBeVisible();
  await expect(app.text('Step 22')).toBeInViewport();
});
