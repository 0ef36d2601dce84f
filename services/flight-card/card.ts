import { cgNote } from '../advice/cg-note';
import { ejectionOf } from '../advice/delay';
import type { FindingKind } from '../advice/findings';
import { flightLevelOf, levelReasonsText } from '../advice/level';
import { balanceLimitText } from '../advice/limit-text';
import { loadedMotorTitle } from '../advice/motor-name';
import { verdictOf, type Verdict } from '../advice/verdict';
import { conditionsText, delayText, marginText, railExitText, ratioText } from '../advice/wording';
import { dayOf, toDate, toWallTime } from '../dates';
import type { FlightSummary } from '../flight';
import { NOT_MODELLED } from '../glossary';
import { thrustToWeight } from '../flight-input';
import type { Loadout } from '../loadout';
import { flownImpulseNs, limitingClass } from '../motors/specs';
import type { ChecklistRun, Instant, Motor } from '../records';
import { capitalize, truncate } from '../text';
import type { Format } from '../units';
import { checklistLines } from './checklist-lines';
import { designFacts } from './design-facts';
import { UNKNOWN, type Fact } from './facts';

export interface Headline {
  label: string;
  value: string;
  detail: string;
  alarm?: string | null;
  note?: string;
}

/** Everything on the card, in words. The preview and the PDF both show exactly this. */
export interface FlightCard {
  loadout: Loadout;
  name: string;
  date: string;
  /** For the PDF, without its ending. */
  fileName: string;
  unstable: boolean;
  headlines: [margin: Headline, apogee: Headline, limit: Headline];
  sections: { title: string; facts: Fact[] }[];
  verdict: Verdict;
  checklists: string[];
}

export const PEN_LINES = [
  'Flier',
  'Membership number',
  'Certification level',
  'Pad',
  'Recovery',
  'Safety officer’s sign-off',
];

export const CARD_FOOTNOTE = `Barrowman CP; vertical flight in still air. ${NOT_MODELLED} These are estimates: the range’s own rules and its safety officer decide.`;

function marginHeadline(loadout: Loadout, { tone, basis, alarm }: Verdict, format: Format): Headline {
  const { stability } = loadout;
  const label = 'Stability margin';
  if (!stability) return { label, value: UNKNOWN, detail: 'No mass entered', alarm };
  return {
    label,
    value: `${marginText(stability.calibers, format)} cal`,
    // A grey chip does not print, and a safety officer would take the word Stable as it stands.
    detail: `${tone ? capitalize(tone) : 'In doubt'}, ${basis}`,
    alarm,
    note: cgNote(loadout, format),
  };
}

const apogeeHeadline = (loadout: Loadout, flight: FlightSummary | null, format: Format): Headline => ({
  label: 'Predicted apogee',
  value: flight?.outcome === 'flies' ? format.show('altitude', flight.apogeeM) : UNKNOWN,
  detail: conditionsText(loadout, format),
});

const limitHeadline = ({ balanceLimit }: Loadout, format: Format): Headline => ({
  label: 'Balance limit',
  value: balanceLimitText(balanceLimit, format),
  detail:
    balanceLimit.positionMm > 0
      ? 'From the nose tip. With its motor in, the loaded rocket must balance at or ahead of this point.'
      : 'This is ahead of the nose tip, where no rocket can balance. The fins must grow or move aft.',
});

function levelFacts(loadout: Loadout, format: Format): Fact[] {
  const { needed, reasons } = flightLevelOf(loadout);
  if (!loadout.placed || needed === 0) return [];
  return [['High power', `Level ${needed}: ${levelReasonsText(reasons, loadout.placed.motor, format)}`]];
}

function ejectionText(
  loadout: Loadout,
  flight: FlightSummary | null,
  { findings }: Verdict,
  format: Format,
): string {
  const finds = (kind: FindingKind): boolean => findings.some((finding) => finding.kind === kind);
  if (finds('leave-charge-out')) return 'Electronic; charge left out';
  const ejection = ejectionOf(loadout, flight);
  const timing = flight || ejection.kind !== 'unknown' ? delayText(ejection, format) : UNKNOWN;
  const byMotor = finds('set-delay') ? `Set to ${timing}` : timing;
  return loadout.rocket.electronicEjection ? `Electronic; ${byMotor.toLowerCase()}` : byMotor;
}

const impulseFact = (motor: Motor, format: Format): string =>
  `${format.show('impulse', flownImpulseNs(motor))}, class ${limitingClass(motor)}`;

function flightFacts(
  loadout: Loadout,
  flight: FlightSummary | null,
  verdict: Verdict,
  format: Format,
): Fact[] {
  const { placed, liftoffMassG, computedMassG } = loadout;
  const ascent = flight?.outcome === 'flies' ? flight : null;
  const ratio = thrustToWeight(loadout);
  const isOverridden = liftoffMassG !== null && Math.abs(liftoffMassG - computedMassG) > 1e-6;
  const computedFacts: Fact[] = isOverridden ? [['Computed mass', format.show('mass', computedMassG)]] : [];
  return [
    ['Motor', loadedMotorTitle(loadout, flight) ?? 'None chosen'],
    ['Total impulse', placed ? impulseFact(placed.motor, format) : UNKNOWN],
    ...levelFacts(loadout, format),
    ['Ejection', placed ? ejectionText(loadout, flight, verdict, format) : UNKNOWN],
    ['Liftoff mass', liftoffMassG === null ? UNKNOWN : format.show('mass', liftoffMassG)],
    ...computedFacts,
    ['Thrust-to-weight', ratio === null ? UNKNOWN : ratioText(ratio, format)],
    ['Rail-exit speed', ascent ? railExitText(ascent.railExitMs, format) : UNKNOWN],
    ['Max velocity', ascent ? format.show('speed', ascent.maxVelMs) : UNKNOWN],
    ['Coast to apogee', ascent?.coastS != null ? format.show('time', ascent.coastS) : UNKNOWN],
  ];
}

/** The rocket's name and the day, without whatever a file system or a URI would read as syntax. */
function fileNameOf(rocketName: string, today: Instant): string {
  const safe = rocketName
    .replace(/[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069<>:"/\\|?*#%\s]+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  // Fifty characters of four bytes each stay within a file name's 255 bytes.
  return `${truncate(safe, 50).trim() || 'Rocket'} flight card ${dayOf(toWallTime(toDate(today)))}`;
}

export function flightCardOf(
  loadout: Loadout,
  flight: FlightSummary | null,
  latestRuns: readonly ChecklistRun[],
  today: Instant,
  format: Format,
): FlightCard {
  const verdict = verdictOf(loadout, flight, format);
  return {
    loadout,
    name: loadout.rocket.name,
    date: format.when('date', today),
    fileName: fileNameOf(loadout.rocket.name, today),
    unstable: loadout.stability?.state === 'unstable',
    headlines: [
      marginHeadline(loadout, verdict, format),
      apogeeHeadline(loadout, flight, format),
      limitHeadline(loadout, format),
    ],
    // A level that the flier holds is among the facts.
    verdict: { ...verdict, findings: verdict.findings.filter(({ kind }) => kind !== 'high-power') },
    sections: [
      { title: 'Design', facts: designFacts(loadout, format) },
      { title: 'Flight', facts: flightFacts(loadout, flight, verdict, format) },
    ],
    checklists: checklistLines(loadout, latestRuns, today, format),
  };
}
