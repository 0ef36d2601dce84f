// How each finding is worded, how much it weighs and where it is shown. The flight card prints them all.
import { MAX_FLIGHT_S } from '../limits';
import type { Format } from '../units';
import { BUILD_FINDINGS } from './build-findings';
import { EJECTION_FINDINGS } from './ejection-findings';
import type { FindingRow, FindingRows, Place, Severity, Words } from './finding-row';
import {
  MAX_MODELLED_MACH,
  MIN_THRUST_TO_WEIGHT,
  type Finding,
  type FindingFacts,
  type FindingKind,
  type RailFacts,
} from './findings';
import { levelReasonsText, wayUnderLevel } from './level';
import { MIN_RAIL_EXIT_MS, railText, shortestRailMm } from './rail';
import { impulseText, misfitText, railExitText, ratioText } from './wording';

const BOTH: Place[] = ['stability', 'simulation'];
const FLIGHT: Place[] = ['simulation'];
const STRONGER = 'Choose a stronger motor.';

/** "1.08 m", or null if no rail would do. */
function railNeeded({ loadout }: RailFacts, format: Format): string | null {
  const railMm = shortestRailMm(loadout);
  return railMm === null ? null : railText(railMm, format);
}

const railRow = (level: Severity, brief: string): FindingRow<RailFacts> => ({
  level,
  places: FLIGHT,
  brief,
  detail(finding, format) {
    const rail = railNeeded(finding, format);
    const wayOut = rail
      ? `Use a rail of ${rail} or more, or a stronger motor.`
      : `No rail is long enough. ${STRONGER}`;
    return `Leaves the rail at ${railExitText(finding.railExitMs, format)}, below ${format.show('speed', MIN_RAIL_EXIT_MS)}. ${wayOut}`;
  },
  onRow(finding, format) {
    const rail = railNeeded(finding, format);
    return rail ? `${brief}: needs ${rail} of rail.` : `${brief}.`;
  },
});

const TABLE: FindingRows<FindingFacts> = {
  ...BUILD_FINDINGS,
  ...EJECTION_FINDINGS,
  unstable: {
    level: 'grave',
    places: FLIGHT,
    isOnChip: true,
    brief: 'Unstable',
    detail: 'It will not fly the straight path predicted here. Add nose weight or larger fins.',
    onRow: 'Unstable when loaded.',
  },
  marginal: {
    level: 'caution',
    places: FLIGHT,
    isOnChip: true,
    brief: 'Marginal',
    detail: 'The margin is under one caliber.',
    onRow: 'Marginal when loaded.',
  },
  breeze: {
    level: 'grave',
    places: BOTH,
    doubtsMargin: true,
    brief: 'Unstable in a breeze',
    detail: ({ breezeCpMm, cgMm }, format) =>
      `In a light wind the tube’s own lift moves the CP to ${format.show('length', breezeCpMm)}, ahead of the CG at ${format.show('length', cgMm)}. Add nose weight or larger fins.`,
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
    onRow: ({ motor, misfit }, format) => misfitText(motor, misfit, format),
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
    detail: ({ flownClass }) =>
      `Its impulse is class ${flownClass}, over the limit that you set for this rocket.`,
  },
  'over-level': {
    level: 'grave',
    places: FLIGHT,
    remedies: ['level'],
    brief: ({ needed }) => `Needs Level ${needed}`,
    detail: ({ reasons, motor }, format) =>
      `This is a high-power flight (${levelReasonsText(reasons, motor, format)}). Unless you are certified for it, ${wayUnderLevel(reasons)}.`,
    onRow: ({ needed, reasons, motor }, format) =>
      `Needs Level ${needed}: ${levelReasonsText(reasons, motor, format)}.`,
  },
  'high-power': {
    level: 'note',
    places: FLIGHT,
    brief: ({ needed }) => `A Level ${needed} flight`,
    detail: ({ reasons, motor }, format) => `It is high power: ${levelReasonsText(reasons, motor, format)}.`,
    onRow: ({ needed, reasons, motor }, format) =>
      `Level ${needed}: ${levelReasonsText(reasons, motor, format)}.`,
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
  'slow-rail': railRow('grave', 'Too slow off the rail'),
  'slowish-rail': railRow('caution', 'A little slow off the rail'),
  'low-thrust': {
    level: 'grave',
    places: FLIGHT,
    brief: 'Too little thrust',
    detail: ({ ratio }, format) =>
      `Thrust-to-weight is ${ratioText(ratio, format)}, under ${MIN_THRUST_TO_WEIGHT} : 1. ${STRONGER}`,
  },
  transonic: {
    level: 'grave',
    places: BOTH,
    doubtsMargin: true,
    brief: (_, format) => `Over Mach ${format.fixed(MAX_MODELLED_MACH, 1)}`,
    detail: ({ mach, hasFixedCd }, format) =>
      `At Mach ${format.fixed(Math.ceil(mach * 100) / 100, 2)}, Barrowman’s CP ${hasFixedCd ? 'and a fixed Cd no longer hold' : 'no longer holds'}. Choose a milder motor.`,
  },
};

export interface WordedFinding extends Omit<FindingRow<unknown>, 'brief' | 'detail' | 'onRow'> {
  kind: FindingKind;
  brief: string;
  detail: string;
  onRow: string | null;
}

export const speaksAgainst = ({ kind }: Finding): boolean => TABLE[kind].level !== 'note';

/** It stands beside every chip. */
export const raisesAlarm = ({ level, isOnChip }: Pick<WordedFinding, 'level' | 'isOnChip'>): boolean =>
  level === 'grave' && !isOnChip;

export const isShownAt = (place: Place, finding: WordedFinding): boolean =>
  finding.places.includes(place) || (place === 'stability' && raisesAlarm(finding));

function worded<Kind extends FindingKind>(
  finding: { kind: Kind } & FindingFacts[Kind],
  format: Format,
): WordedFinding {
  const { brief, detail, onRow, ...row }: FindingRow<FindingFacts[Kind]> = TABLE[finding.kind];
  const say = (words: Words<FindingFacts[Kind]>): string =>
    typeof words === 'string' ? words : words(finding, format);
  return {
    ...row,
    kind: finding.kind,
    brief: say(brief),
    detail: say(detail),
    onRow: onRow ? say(onRow) : row.level === 'note' ? null : `${say(brief)}.`,
  };
}

const SEVERITIES: Severity[] = ['grave', 'caution', 'note'];

/** The gravest first. */
export const wordFindings = (findings: readonly Finding[], format: Format): WordedFinding[] =>
  SEVERITIES.flatMap((level) => findings.filter(({ kind }) => TABLE[kind].level === level)).map((finding) =>
    worded(finding, format),
  );
