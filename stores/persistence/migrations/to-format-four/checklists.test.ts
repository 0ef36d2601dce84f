import { DEFAULT_TEMPLATE } from '@/services/checklists';
import { tablesIn } from '../../../fakes/tables';
import formatThree from '../fixtures/format-3.json';
import { migrateChecklists } from './checklists';

const released = tablesIn(formatThree).templates[DEFAULT_TEMPLATE.id];

const migrated = (steps) =>
  migrateChecklists({ templates: { [released.id]: { ...released, steps } } }).templates[released.id];

test('an untouched built-in list becomes that of a new install', () => {
  // The fixture's list dates from release 1.0, where these two were required.
  const ofRelease12 = released.steps.map((step) => ({ ...step, required: ![4, 12].includes(step.order) }));
  // As text, which is how bringing data back tells an untouched list from an edited one.
  expect(JSON.stringify(migrated(ofRelease12))).toBe(JSON.stringify(DEFAULT_TEMPLATE));
});

test('a reordered list keeps its order, and fits the igniter before the clips', () => {
  const { steps } = migrated([...released.steps].reverse());
  expect(steps.slice(4, 7)).toMatchObject([
    { order: 4, text: expect.stringContaining('The wind') },
    { order: 5, text: expect.stringContaining('its plug'), required: true },
    { order: 6, text: expect.stringContaining('The clips') },
  ]);
});

test.each([
  ['added', [...released.steps, { id: 'own', text: 'Plug in', group: 'igniter', required: true, order: 19 }]],
  ['deleted', released.steps.slice(1)],
])('a list with a step %s stays as it is', (_, steps) => expect(migrated(steps).steps).toEqual(steps));

test('a deleted list stays deleted', () =>
  expect(migrateChecklists({ templates: {} })).toEqual({ templates: {} }));
