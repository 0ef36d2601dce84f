import type { ChecklistRun, ChecklistStep, ChecklistTemplate, Instant, StepGroup } from './records';
import { capitalize } from './text';

export const RANGE_RULES = 'The range’s own rules and its safety officer come first.';

// A step that does not apply to a small rocket is optional, since having to tick it would teach blind ticking.
const DEFAULT_STEPS: [StepGroup, string, 'optional'?][] = [
  ['recovery', 'Flame-resistant wadding, or a protector, lies between the motor and the parachute.'],
  ['recovery', 'The parachute is freshly packed and slides out easily.'],
  ['recovery', 'The shock cord is sound and holds at both ends when tugged.'],
  ['recovery', 'The nose fits snugly, but comes off without force.'],
  ['recovery', 'Any ejection charges stay disarmed until the rocket is on the pad.', 'optional'],
  ['igniter', 'The motor is certified and unaltered, and has the right delay.'],
  ['igniter', 'The motor is retained, so that it cannot move either way.'],
  ['range', 'Stability is checked with the rocket fully loaded.'],
  ['range', 'Fins and launch lugs or rail buttons are sound.'],
  ['igniter', 'The safety key is out while anyone is at the pad.'],
  ['range', 'The pad has a blast deflector, and no dry grass around it.'],
  ['range', 'The launcher points close to vertical.'],
  ['igniter', 'A high-power motor gets its igniter only at the pad.', 'optional'],
  ['igniter', 'The clips are clean, and touch neither each other nor the deflector.'],
  ['range', 'The wind is at most 20 mph (32 km/h).'],
  ['range', 'The sky is clear of aircraft, and the flight stays out of cloud.'],
  ['range', 'Everyone is at the safe distance for this motor.'],
  ['igniter', 'You know the misfire drill: key out, and wait 60 seconds before going near.'],
  ['range', 'The countdown will be loud enough for everyone to hear.'],
];

const fixedId = (serial: number): string => `c4ec0000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

/** In the order of the work, from the table to the countdown. */
export const DEFAULT_TEMPLATE: ChecklistTemplate = {
  id: fixedId(0),
  name: 'Pre-flight safety',
  steps: DEFAULT_STEPS.map(([group, text, optional], order) => ({
    id: fixedId(order + 1),
    text,
    group,
    required: !optional,
    order,
  })),
};

export const requiredStepsLeft = (run: ChecklistRun): ChecklistStep[] =>
  run.steps.filter((step) => step.required && !run.ticked.includes(step.id));

export const stepDetail = ({ group, required }: Pick<ChecklistStep, 'group' | 'required'>): string =>
  capitalize(group) + (required ? '' : ' · optional');

export const runDate = (run: ChecklistRun): Instant => run.finishedAt ?? run.startedAt;

const STATES = { in_progress: 'In progress', complete: 'Complete', abandoned: 'Abandoned' };

export const runStatus = ({ state, ticked, steps }: ChecklistRun): string =>
  `${STATES[state]}, ${ticked.length} of ${steps.length} ticked`;

export const blankRun = (
  id: string,
  templateId: string,
  rocketId: string,
  source?: Pick<ChecklistTemplate, 'name' | 'steps'>,
): ChecklistRun => ({
  id,
  templateId,
  rocketId,
  name: source?.name ?? '',
  steps: source?.steps ?? [],
  ticked: [],
  state: 'in_progress',
  ranWith: null,
  startedAt: '',
  finishedAt: null,
});
