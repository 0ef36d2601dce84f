import { aRocket, recordsWith } from '../services/fixtures/samples';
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
  await expect(app.button(/^Move up: The shock cord/)).toBeDisabled();

  await openChecklists(app);
  await app.press('Run Pre-flight safety');
  await app.press('Check rocket');
  const steps = page.getByRole('checkbox');
  await expect(steps.first()).toContainText('The shock cord');
  await expect(app.text(/range’s own rules/)).toBeVisible();
  for (const step of (await steps.all()).slice(1)) await step.click();
  await expect(app.button('Finish')).toBeDisabled();

  await openChecklists(app);
  await app.press(/In progress, 18 of 19 ticked/);
  await steps.first().click();
  await app.press('Finish');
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
  await app.press('Move up: Camera is on');
  await app.press('Back');
  await app.press('Run Dual deploy');
  await app.press('Check rocket');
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
