import { str as crc32 } from 'crc-32';
import type { Loadout } from './loadout';
import { motorTitle } from './motors/specs';
import type { ChecklistRun, ChecklistStep, ChecklistTemplate, Instant, StepGroup } from './records';
import { roundedJson } from './rounded-json';
import { airframeOf } from './airframe';
import { capitalize } from './text';

export const RANGE_RULES = 'The range’s own rules and its safety officer come first.';

const DEFAULT_STEPS: [StepGroup, string][] = [
  ['recovery', 'Flame-resistant wadding, or a protector, lies between the motor and the parachute.'],
  ['recovery', 'The parachute is freshly packed and slides out easily.'],
  ['recovery', 'The shock cord is sound and holds at both ends when tugged.'],
  ['recovery', 'The nose fits snugly, but comes off without force.'],
  ['recovery', 'Any ejection charges stay disarmed until the rocket is on the pad.'],
  ['igniter', 'The motor is certified and unaltered, and has the right delay.'],
  ['igniter', 'The motor is retained, so that it cannot move either way.'],
  ['range', 'Stability is checked with the rocket fully loaded.'],
  ['range', 'Fins and launch lugs or rail buttons are sound.'],
  ['igniter', 'The safety key is out while anyone is at the pad.'],
  ['range', 'The pad has a blast deflector, and no dry grass around it.'],
  ['range', 'The launcher points close to vertical.'],
  ['igniter', 'A high-power motor gets its igniter only at the pad.'],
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
  steps: DEFAULT_STEPS.map(([group, text], order) => ({
    id: fixedId(order + 1),
    text,
    group,
    required: true,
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

/** What a run vouches for: the shape, the masses, the motor and how it ejects. The rail and the field are not the rocket. */
export function readinessOf({
  rocket,
  placed,
  total,
  liftoffMassG,
}: Loadout): NonNullable<ChecklistRun['ranWith']> {
  const { id, curve, delays } = placed?.motor ?? {};
  const facts = [
    airframeOf(rocket),
    total,
    liftoffMassG,
    id,
    curve,
    delays,
    rocket.delay,
    rocket.electronicEjection,
  ];
  return { motor: placed && motorTitle(placed.motor), fingerprint: crc32(roundedJson(facts, 2)) };
}
