import { ejectionOf } from '../advice/delay';
import type { FindingKind } from '../advice/findings';
import { loadedMotorTitle } from '../advice/motor-name';
import { verdictOf, type Verdict } from '../advice/verdict';
import { conditionsText, delayText, marginText, railExitText, ratioText } from '../advice/wording';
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
}

/** Everything on the card, in words. The preview and the PDF both show exactly this. */
export interface FlightCard {
  loadout: Loadout;
  name: string;
  date: string;
  unstable: boolean;
  headlines: Headline[];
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

function headlinesOf(
  loadout: Loadout,
  flight: FlightSummary | null,
  { basis, alarm }: Verdict,
  format: Format,
): Headline[] {
  const { stability } = loadout;
  return [
    {
      label: 'Stability margin',
      value: stability ? `${marginText(stability.calibers, format)} cal` : UNKNOWN,
      detail: stability ? `${capitalize(stability.state)}, ${basis}` : 'No mass entered',
      alarm,
    },
    {
      label: 'Predicted apogee',
      value: flight?.outcome === 'flies' ? format.show('altitude', flight.apogeeM) : UNKNOWN,
      detail: conditionsText(loadout, format),
    },
  ];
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
    ['Ejection', placed ? ejectionText(loadout, flight, verdict, format) : UNKNOWN],
    ['Liftoff mass', liftoffMassG === null ? UNKNOWN : format.show('mass', liftoffMassG)],
    ...computedFacts,
    ['Thrust-to-weight', ratio === null ? UNKNOWN : ratioText(ratio, format)],
    ['Rail-exit speed', ascent ? railExitText(ascent.railExitMs, format) : UNKNOWN],
    ['Max velocity', ascent ? format.show('speed', ascent.maxVelMs) : UNKNOWN],
    ['Coast to apogee', ascent?.coastS != null ? format.show('time', ascent.coastS) : UNKNOWN],
  ];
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
    unstable: loadout.stability?.state === 'unstable',
    headlines: headlinesOf(loadout, flight, verdict, format),
    verdict,
    sections: [
      { title: 'Design', facts: designFacts(loadout, format) },
      { title: 'Flight', facts: flightFacts(loadout, flight, verdict, format) },
    ],
    checklists: checklistLines(loadout, latestRuns, today, format),
  };
}

/** The rocket's name, without whatever a file system or a URI would read as syntax. */
export function cardFileName(rocketName: string): string {
  const safe = rocketName
    .replace(/[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069<>:"/\\|?*#%\s]+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  // Fifty characters of four bytes each stay within a file name's 255 bytes.
  return `${truncate(safe, 50).trim() || 'Rocket'} flight card`;
}
