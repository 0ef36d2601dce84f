// How each finding is worded, how much it weighs and where it is shown. The flight card prints them all.
import { MAX_FLIGHT_S } from '../limits';
import type { Loadout } from '../loadout';
import type { StabilityState } from '../stability';
import type { Format } from '../units';
import { BUILD_FINDINGS } from './build-findings';
import { EJECTION_FINDINGS } from './ejection-findings';
import type { FindingRow, FindingRows, Place, Severity, Words } from './finding-row';
import {
  MAX_LIGHT_SPEED_MS,
  MAX_MODELLED_MACH,
  MIN_THRUST_TO_WEIGHT,
  type Finding,
  type FindingFacts,
  type FindingKind,
} from './findings';
import { levelReasonsText, wayUnderLevel } from './level';
import { RAIL_FINDINGS } from './rail-findings';
import { impulseText, misfitText, ratioText } from './wording';

const BOTH: Place[] = ['stability', 'simulation'];
const FLIGHT: Place[] = ['simulation'];
const STRONGER = 'Choose a stronger motor.';

const TABLE: FindingRows<FindingFacts> = {
  ...BUILD_FINDINGS,
  ...EJECTION_FINDINGS,
  ...RAIL_FINDINGS,
  unstable: {
    level: 'grave',
    places: FLIGHT,
    isOnChip: true,
    brief: 'Unstable',
    detail: 'It will not fly the straight path predicted here. Add nose weight or larger fins.',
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
    detail: ({ motor, misfit }, format) =>
      `${misfitText(motor, misfit, format)} Choose another motor${'mountMm' in misfit ? ', or correct the mount in the motor picker' : ''}.`,
    onRow: ({ motor, misfit }, format) => misfitText(motor, misfit, format).replace(/\.$/, ''),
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
    remedies: ['class'],
    brief: ({ largestClass }) => `Larger than class ${largestClass}`,
    detail: ({ flownClass }) =>
      `Its impulse is class ${flownClass}, over this rocket’s limit. Unless it is built for that, choose a smaller motor.`,
  },
  'over-level': {
    level: 'grave',
    places: FLIGHT,
    remedies: ['level'],
    brief: ({ needed }) => `Needs Level ${needed}`,
    detail: ({ reasons, motor }, format) =>
      `This is a high-power flight (${levelReasonsText(reasons, motor, format)}). Unless you are certified for it, ${wayUnderLevel(reasons)}.`,
    onRow: ({ needed, reasons, motor }, format) =>
      `Needs Level ${needed}: ${levelReasonsText(reasons, motor, format)}`,
  },
  'high-power': {
    level: 'note',
    places: [],
    brief: ({ needed }) => `A Level ${needed} flight`,
    detail: ({ reasons, motor }, format) => `It is high power: ${levelReasonsText(reasons, motor, format)}.`,
    onRow: ({ needed }) => `Level ${needed}`,
  },
  'impossible-motor': {
    level: 'grave',
    places: BOTH,
    doubtsMargin: true,
    brief: 'The motor’s masses are wrong',
    detail: 'No motor gets its impulse from that much propellant. Edit it under Motors, and check the unit.',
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
  'too-fast': {
    level: 'caution',
    places: FLIGHT,
    brief: 'Too fast for a light rocket',
    detail: ({ maxVelMs }, format) =>
      `It reaches ${format.show('speed', maxVelMs)}. Over ${format.show('speed', MAX_LIGHT_SPEED_MS, 0)}, a kit’s fins may tear off. Unless it is built for that, choose a milder motor.`,
  },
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
}

type FindingOfKind<Kind extends FindingKind> = { kind: Kind } & FindingFacts[Kind];

export const rowOf = <Kind extends FindingKind>({ kind }: { kind: Kind }): FindingRow<FindingFacts[Kind]> =>
  TABLE[kind];

/** It keeps a motor from being recommended. */
export const speaksAgainst = ({ kind }: Finding): boolean =>
  TABLE[kind].level !== 'note' && !TABLE[kind].allowsMotor;

/** The colour of a margin's chip. None where there is no margin, or a stable one is in doubt. */
export const toneOf = (
  { stability }: Loadout,
  findings: readonly Pick<Finding, 'kind'>[],
): StabilityState | undefined =>
  stability?.state === 'stable' && findings.some(({ kind }) => TABLE[kind].doubtsMargin)
    ? undefined
    : stability?.state;

/** It stands beside every chip. */
export const raisesAlarm = ({ level, isOnChip }: Pick<WordedFinding, 'level' | 'isOnChip'>): boolean =>
  level === 'grave' && !isOnChip;

export const isShownAt = (place: Place, finding: WordedFinding): boolean =>
  finding.places.includes(place) || (place === 'stability' && raisesAlarm(finding));

const say = <Given>(words: Words<Given>, facts: Given, format: Format): string =>
  typeof words === 'string' ? words : words(facts, format);

function worded<Kind extends FindingKind>(finding: FindingOfKind<Kind>, format: Format): WordedFinding {
  const { brief, detail, onRow, ...row } = rowOf<Kind>(finding);
  return {
    ...row,
    kind: finding.kind,
    brief: say(brief, finding, format),
    detail: say(detail, finding, format),
  };
}

/** A few words for a motor's row in the picker; null for a note that has none. */
export function wordForRow<Kind extends FindingKind>(
  finding: FindingOfKind<Kind>,
  format: Format,
): string | null {
  const { level, brief, onRow } = rowOf<Kind>(finding);
  return level === 'note' && !onRow ? null : say(onRow ?? brief, finding, format);
}

const SEVERITIES: Severity[] = ['grave', 'caution', 'note'];

export const gravestFirst = (findings: readonly Finding[]): Finding[] =>
  SEVERITIES.flatMap((level) => findings.filter(({ kind }) => TABLE[kind].level === level));

/** The gravest first. */
export const wordFindings = (findings: readonly Finding[], format: Format): WordedFinding[] =>
  gravestFirst(findings).map((finding) => worded(finding, format));
