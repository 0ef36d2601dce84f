import type { Old } from '../old-records';

const builtInId = (serial: number): string => `c4ec0000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

const LIST_ID = builtInId(0);
const RELEASED_STEP_IDS = Array.from({ length: 19 }, (_, at) => builtInId(at + 1));
const CLIPS_STEP_ID = builtInId(14);

const IGNITER_STEP = {
  id: builtInId(20),
  text: 'The igniter is pushed all the way in, and its plug or cap holds it there.',
  group: 'igniter',
  required: true,
};

/** The built-in list gains the igniter's step, unless the user has made it their own by adding or deleting steps. */
export function migrateChecklists(old: Old): Old {
  const list = old.templates[LIST_ID];
  const stepIds: string[] = list?.steps.map(({ id }: Old) => id) ?? [];
  if ([...stepIds].sort().join() !== RELEASED_STEP_IDS.join()) return old;
  const steps = list.steps
    .flatMap((step: Old) => (step.id === CLIPS_STEP_ID ? [IGNITER_STEP, step] : step))
    .map((step: Old, order: number) => ({ ...step, order }));
  return { ...old, templates: { ...old.templates, [LIST_ID]: { ...list, steps } } };
}
