import { dayOf, toDate, toWallTime } from './dates';
import type { ChecklistRun, ChecklistStep, ChecklistTemplate, Instant, StepGroup } from './records';
import { capitalize } from './text';

export const RANGE_RULES = 'The range’s own rules and its safety officer come first.';

// A step that does not apply to a small rocket is optional, since having to tick it would teach blind ticking.
const DEFAULT_STEPS: [serial: number, StepGroup, text: string, 'optional'?][] = [
  [1, 'recovery', 'Flame-resistant wadding, or a protector, lies between the motor and the parachute.'],
  [2, 'recovery', 'The parachute is freshly packed and slides out easily.'],
  [3, 'recovery', 'The shock cord is sound and holds at both ends when tugged.'],
  [4, 'recovery', 'The nose fits snugly, but comes off without force.'],
  [5, 'recovery', 'Any ejection charges stay disarmed until the rocket is on the pad.', 'optional'],
  [6, 'igniter', 'The motor is certified and unaltered, and has the right delay.'],
  [7, 'igniter', 'The motor is retained, so that it cannot move either way.'],
  [8, 'range', 'Stability is checked with the rocket fully loaded.'],
  [9, 'range', 'Fins and launch lugs or rail buttons are sound.'],
  [10, 'igniter', 'The safety key is out while anyone is at the pad.'],
  [11, 'range', 'The pad has a blast deflector, and no dry grass around it.'],
  [12, 'range', 'The launcher points close to vertical.'],
  [13, 'igniter', 'A high-power motor gets its igniter only at the pad.', 'optional'],
  [20, 'igniter', 'The igniter is pushed all the way in, and its plug or cap holds it there.'],
  [14, 'igniter', 'The clips are clean, and touch neither each other nor the deflector.'],
  [15, 'range', 'The wind is at most 20 mph (32 km/h).'],
  [16, 'range', 'The sky is clear of aircraft, and the flight stays out of cloud.'],
  [17, 'range', 'Everyone is at the safe distance for this motor.'],
  [18, 'igniter', 'You know the misfire drill: key out, and wait 60 seconds before going near.'],
  [19, 'range', 'The countdown will be loud enough for everyone to hear.'],
];

const fixedId = (serial: number): string => `c4ec0000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

/** In the order of the work, from the table to the countdown. */
export const DEFAULT_TEMPLATE: ChecklistTemplate = {
  id: fixedId(0),
  name: 'Pre-flight safety',
  steps: DEFAULT_STEPS.map(([serial, group, text, optional], order) => ({
    id: fixedId(serial),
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

const localDayOf = (time: Instant): string => dayOf(toWallTime(toDate(time)));

/** A tick says that the chute is freshly packed or the sky is clear, so it holds only on its own day. */
export const isOfToday = (run: ChecklistRun, now: Instant): boolean =>
  localDayOf(run.startedAt) === localDayOf(now);

/** Left unfinished on an earlier day. Going on with it starts afresh. */
export const hasLapsed = (run: ChecklistRun, now: Instant): boolean =>
  run.state === 'in_progress' && !isOfToday(run, now);

export const isUnderWay = (run: ChecklistRun, now: Instant): boolean =>
  run.state === 'in_progress' && isOfToday(run, now);

const STATES = { in_progress: 'In progress', complete: 'Complete', abandoned: 'Abandoned' };

export const runStatus = (run: ChecklistRun, now: Instant): string =>
  `${hasLapsed(run, now) ? 'Not finished' : STATES[run.state]}, ${run.ticked.length} of ${run.steps.length} ticked`;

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
