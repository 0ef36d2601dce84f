import { ejectionOf } from '../advice/delay';
import { verdictOf, type Verdict } from '../advice/verdict';
import { conditionsText, delayText, marginText, railExitText, ratioText } from '../advice/wording';
import { readinessOf, runDate, runStatus } from '../checklists';
import type { FlightSummary } from '../flight';
import { thrustToWeight, type Loadout } from '../loadout';
import { motorTitle } from '../motors/specs';
import type { ChecklistRun, Instant } from '../records';
import { overallLength, widestDiameter } from '../stability';
import { capitalize, shorten, truncate } from '../text';
import type { Format } from '../units';

export type Fact = [label: string, value: string];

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

export const CARD_FOOTNOTE =
  'Barrowman CP; vertical flight in still air. These are estimates: the range’s own rules and its safety officer decide.';

const UNKNOWN = '–';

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

function designFacts({ rocket, stability, pressure }: Loadout, format: Format): Fact[] {
  const length = (mm: number): string => format.show('length', mm);
  const { transition } = rocket;
  const transitionFacts: Fact[] = transition
    ? [['Transition', `${length(transition.foreD)} to ${length(transition.aftD)}`]]
    : [];
  return [
    ['Length', length(overallLength(rocket))],
    ['Diameter', length(widestDiameter(rocket))],
    ['Nose', `${capitalize(rocket.noseType)}, ${length(rocket.noseLength)}`],
    ...transitionFacts,
    ['Fins', `${rocket.finCount}, semi-span ${length(rocket.finSpan)}`],
    ['Root / tip chord', `${length(rocket.finRoot)} / ${length(rocket.finTip)}`],
    ['CG from nose tip', stability ? length(stability.cgMm) : UNKNOWN],
    ['CP from nose tip', length(pressure.cpMm)],
  ];
}

function ejectionText(loadout: Loadout, flight: FlightSummary | null, format: Format): string {
  const ejection = ejectionOf(loadout, flight);
  const byMotor = flight || ejection.kind !== 'unknown' ? delayText(ejection, format) : UNKNOWN;
  return loadout.rocket.electronicEjection ? `Electronic; ${byMotor.toLowerCase()}` : byMotor;
}

function flightFacts(loadout: Loadout, flight: FlightSummary | null, format: Format): Fact[] {
  const { rocket, placed, liftoffMassG, total } = loadout;
  const ascent = flight?.outcome === 'flies' ? flight : null;
  const ratio = thrustToWeight(loadout);
  const computedFacts: Fact[] =
    rocket.liftoffExtraG !== null && total ? [['Computed mass', format.show('mass', total.massG)]] : [];
  return [
    ['Motor', placed ? motorTitle(placed.motor) : 'None chosen'],
    ['Ejection', placed ? ejectionText(loadout, flight, format) : UNKNOWN],
    ['Liftoff mass', liftoffMassG === null ? UNKNOWN : format.show('mass', liftoffMassG)],
    ...computedFacts,
    ['Thrust-to-weight', ratio === null ? UNKNOWN : ratioText(ratio, format)],
    ['Rail-exit speed', ascent ? railExitText(ascent.railExitMs, format) : UNKNOWN],
    ['Max velocity', ascent ? format.show('speed', ascent.maxVelMs) : UNKNOWN],
    ['Coast to apogee', ascent?.coastS != null ? format.show('time', ascent.coastS) : UNKNOWN],
  ];
}

const MAX_CHECKLISTS = 5;

/** Those that do not vouch for this rocket come first, so that one page always has room for them. */
function checklistLines(loadout: Loadout, runs: readonly ChecklistRun[], format: Format): string[] {
  if (runs.length === 0) return ['Not run for this rocket'];
  const { fingerprint } = readinessOf(loadout);
  const vouches = (run: ChecklistRun): boolean =>
    run.state === 'complete' && run.ranWith?.fingerprint === fingerprint;
  const circumstances = ({ ranWith }: ChecklistRun): string => {
    if (!ranWith) return '. Its motor was not noted, and the rocket may have changed since.';
    return `, ${ranWith.motor ? `with ${shorten(ranWith.motor, 30)}` : 'with no motor'}.${ranWith.fingerprint === fingerprint ? '' : ' The rocket has changed since.'}`;
  };
  const ordered = [...runs].sort((a, b) => Number(vouches(a)) - Number(vouches(b)));
  const lines = ordered
    .slice(0, MAX_CHECKLISTS)
    .map(
      (run) => `${run.name}: ${runStatus(run)}, ${format.when('date', runDate(run))}${circumstances(run)}`,
    );
  const rest = ordered.slice(MAX_CHECKLISTS);
  return rest.length
    ? [
        ...lines,
        `And ${rest.length} more, of which ${rest.filter(vouches).length} complete for the rocket as it is now.`,
      ]
    : lines;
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
      { title: 'Flight', facts: flightFacts(loadout, flight, format) },
    ],
    checklists: checklistLines(loadout, latestRuns, format),
  };
}

/** The rocket's name, less whatever a file system or a URI would read as syntax. */
export function cardFileName(rocketName: string): string {
  const safe = rocketName
    .replace(/[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069<>:"/\\|?*#%\s]+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  // Fifty characters of four bytes each stay within a file name's 255 bytes.
  return `${truncate(safe, 50).trim() || 'Rocket'} flight card`;
}
