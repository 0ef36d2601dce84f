// How each finding is worded, how much it weighs and where it is shown. The flight card prints them all.
import { MAX_FLIGHT_S } from '../limits';
import type { Format } from '../units';
import { BUILD_FINDINGS } from './build-findings';
import type { Place, Row, Severity } from './finding-row';
import {
  MAX_MODELLED_MACH,
  MIN_RAIL_EXIT_MS,
  MIN_THRUST_TO_WEIGHT,
  type Finding,
  type FindingKind,
} from './findings';
import { impulseText, misfitText, railExitText, ratioText, timingText } from './wording';

const BOTH: Place[] = ['stability', 'simulation'];
const FLIGHT: Place[] = ['simulation'];
const STRONGER = 'Choose a stronger motor.';

const TABLE: { [Kind in FindingKind]: Row<Kind> } = {
  ...BUILD_FINDINGS,
  unstable: {
    level: 'grave',
    places: FLIGHT,
    isOnChip: true,
    brief: 'Unstable',
    detail: 'It will not fly the straight path predicted here.',
  },
  marginal: {
    level: 'caution',
    places: FLIGHT,
    isOnChip: true,
    brief: 'Marginal',
    detail: 'The margin is under one caliber.',
  },
  breeze: {
    level: 'grave',
    places: BOTH,
    doubtsMargin: true,
    brief: 'Unstable in a breeze',
    detail: ({ breezeCpMm, cgMm }, format) =>
      `In a light wind the tube’s own lift moves the CP to ${format.show('length', breezeCpMm)}, ahead of the CG at ${format.show('length', cgMm)}.`,
  },
  overstable: {
    level: 'note',
    places: ['stability'],
    brief: 'Overstable',
    detail: 'It may weathercock (turn into the wind).',
  },
  'no-motor': {
    level: 'note',
    places: [],
    brief: 'No motor is chosen',
    detail: 'There is no flight prediction and no loaded margin.',
  },
  misfit: {
    level: 'grave',
    places: BOTH,
    doubtsMargin: true,
    brief: 'The motor does not fit',
    detail: ({ motor, misfit }, format) => misfitText(motor, misfit, format),
  },
  adapter: {
    level: 'caution',
    places: FLIGHT,
    brief: 'Needs an adapter',
    detail: ({ mountMm }, format) =>
      `The mount is ${format.show('motorDiameter', mountMm)}. An adapter adds mass at the tail, so it belongs among the components.`,
  },
  'over-class': {
    level: 'caution',
    places: FLIGHT,
    brief: ({ largestClass }) => `Larger than class ${largestClass}`,
    detail: 'That is the largest you set for this rocket.',
  },
  hybrid: {
    level: 'caution',
    places: FLIGHT,
    brief: 'Hybrid motor',
    detail: 'It needs ground equipment, and its listed mass may leave out the oxidizer.',
  },
  discontinued: {
    level: 'caution',
    places: FLIGHT,
    brief: 'Out of production',
    detail: 'Its certification may have lapsed.',
  },
  impulse: {
    level: 'note',
    places: FLIGHT,
    brief: 'Curve and impulse differ',
    detail: ({ curveNs, statedNs }, format) => impulseText(curveNs, statedNs, format),
  },
  'no-liftoff': {
    level: 'grave',
    places: FLIGHT,
    brief: 'Does not lift off',
    detail: `Thrust never exceeds the weight. ${STRONGER}`,
  },
  'stalls-on-rail': {
    level: 'grave',
    places: FLIGHT,
    brief: 'Does not clear the rail',
    detail: `The rocket stops before the top. ${STRONGER}`,
  },
  'timed-out': {
    level: 'grave',
    places: FLIGHT,
    brief: `Still climbing after ${MAX_FLIGHT_S} s`,
    detail: 'There is no apogee to show. Check the mass and the thrust curve.',
  },
  'falls-under-power': {
    level: 'grave',
    places: FLIGHT,
    brief: 'Falls under power',
    detail: `It turns over while the motor still burns, so no delay suits it. ${STRONGER}`,
  },
  'slow-rail': {
    level: 'grave',
    places: FLIGHT,
    brief: 'Too slow off the rail',
    detail: ({ railExitMs }, format) =>
      `Leaves the rail at ${railExitText(railExitMs, format)}, below ${format.show('speed', MIN_RAIL_EXIT_MS)}. Use a longer rail or a motor with more thrust.`,
  },
  'low-thrust': {
    level: 'grave',
    places: FLIGHT,
    brief: 'Too little thrust',
    detail: ({ ratio }, format) =>
      `Thrust-to-weight is ${ratioText(ratio, format)}, under ${MIN_THRUST_TO_WEIGHT} : 1.`,
  },
  transonic: {
    level: 'grave',
    places: BOTH,
    doubtsMargin: true,
    brief: (_, format) => `Over Mach ${format.fixed(MAX_MODELLED_MACH, 1)}`,
    detail: ({ mach }, format) =>
      `At Mach ${format.fixed(Math.ceil(mach * 100) / 100, 2)}, Barrowman’s CP and a fixed Cd no longer hold.`,
  },
  'no-ejection': {
    level: 'grave',
    places: FLIGHT,
    brief: 'No ejection charge',
    detail: 'The motor is plugged, so only electronics can open the parachute.',
  },
  'untimed-ejection': {
    level: 'caution',
    places: FLIGHT,
    brief: 'Delay not known',
    detail: 'No delay is listed in seconds, and the motor may have no ejection charge at all.',
  },
  booster: {
    level: 'grave',
    places: FLIGHT,
    brief: 'Booster motor',
    detail: 'With no delay it fires at burnout, at full speed.',
  },
  'delay-off': {
    level: 'grave',
    places: FLIGHT,
    brief: (delay, format) => `Ejects ${timingText(delay, format)}`,
    detail: ({ delayS, lateS }, format) =>
      `The ${format.show('time', delayS)} delay fires well ${lateS > 0 ? 'after' : 'before'} apogee, at speed.`,
  },
  'ejects-low': {
    level: 'grave',
    places: FLIGHT,
    brief: ({ altitudeM }) => (altitudeM > 0 ? 'Ejects too low' : 'Hits the ground first'),
    detail: ({ altitudeM }, format) =>
      altitudeM > 0
        ? `At about ${format.show('altitude', altitudeM)}, the parachute has no room to open.`
        : 'The rocket is down before the delay fires.',
  },
  electronic: {
    level: 'note',
    places: FLIGHT,
    brief: 'Electronic ejection',
    detail: ({ early, isPlugged }, format) => {
      if (early) return `Remove the motor’s own charge, which would fire ${timingText(early, format)}.`;
      return isPlugged
        ? 'The motor is plugged: it has no ejection charge to back them up.'
        : 'The motor’s delay is not judged.';
    },
  },
};

export interface WordedFinding extends Omit<Row<FindingKind>, 'brief' | 'detail'> {
  kind: FindingKind;
  brief: string;
  detail: string;
}

export const speaksAgainst = ({ kind }: Finding): boolean => TABLE[kind].level !== 'note';

function worded<Kind extends FindingKind>(finding: Finding<Kind>, format: Format): WordedFinding {
  const { brief, detail, ...row } = TABLE[finding.kind];
  const say = (words: typeof brief): string => (typeof words === 'string' ? words : words(finding, format));
  return { ...row, kind: finding.kind, brief: say(brief), detail: say(detail) };
}

const SEVERITIES: Severity[] = ['grave', 'caution', 'note'];

/** The gravest first. */
export const wordFindings = (findings: readonly Finding[], format: Format): WordedFinding[] =>
  SEVERITIES.flatMap((level) => findings.filter(({ kind }) => TABLE[kind].level === level)).map((finding) =>
    worded(finding, format),
  );
