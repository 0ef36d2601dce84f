import { adviseDelay } from '../advice/delay';
import { FAILED_FLIGHTS, marginBasis, marginText, railExitText, warningsOf } from '../advice/wording';
import { runDate, runStatus } from '../checklists';
import type { FlightSummary } from '../flight';
import { thrustToWeight, type Loadout } from '../loadout';
import { motorTitle } from '../motors/specs';
import type { ChecklistRun, Instant } from '../records';
import { centerOfPressure, overallLength, widestDiameter } from '../stability';
import { capitalize, truncate } from '../text';
import type { Format } from '../units';

export type Fact = [label: string, value: string];

export interface Headline {
  label: string;
  value: string;
  detail: string;
}

/** Everything on the card, in words. The preview and the PDF both show exactly this. */
export interface FlightCard {
  loadout: Loadout;
  name: string;
  date: string;
  unstable: boolean;
  headlines: Headline[];
  sections: { title: string; facts: Fact[] }[];
  warnings: string[];
  checklist: string;
}

export const PEN_LINES = [
  'Flier',
  'Membership number',
  'Certification level',
  'Delay',
  'Recovery',
  'Pad',
  'Safety officer’s sign-off',
];

export const CARD_FOOTNOTE =
  'Barrowman CP; vertical flight in still air from sea level. These are estimates: the range’s own rules and its safety officer decide.';

const UNKNOWN = '–';

function headlinesOf(loadout: Loadout, flight: FlightSummary | null, format: Format): Headline[] {
  const { rocket, stability, placed } = loadout;
  const missing = placed ? 'No mass entered' : 'No motor chosen';
  const failure = flight && flight.outcome !== 'flies' ? FAILED_FLIGHTS[flight.outcome].title : missing;
  return [
    {
      label: 'Stability margin',
      value: stability ? `${marginText(stability.calibers, format)} cal` : UNKNOWN,
      detail: stability ? `${capitalize(stability.state)}, ${marginBasis(loadout)}` : 'No mass entered',
    },
    {
      label: 'Predicted apogee',
      value: flight?.outcome === 'flies' ? format.show('altitude', flight.apogeeM) : UNKNOWN,
      detail: flight?.outcome === 'flies' ? `at Cd ${format.show('plain', rocket.cd, 3)}` : failure,
    },
  ];
}

function designFacts({ rocket, stability }: Loadout, format: Format): Fact[] {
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
    ['CP from nose tip', length(centerOfPressure(rocket).cpMm)],
  ];
}

function flightFacts(loadout: Loadout, flight: FlightSummary | null, format: Format): Fact[] {
  const { rocket, placed, liftoffMassG, total } = loadout;
  const ascent = flight?.outcome === 'flies' ? flight : null;
  const ratio = thrustToWeight(loadout);
  const computedFacts: Fact[] =
    rocket.liftoffMassOverrideG !== null && total ? [['Sum of parts', format.show('mass', total.massG)]] : [];
  return [
    ['Motor', placed ? motorTitle(placed.motor) : 'None chosen'],
    ['Liftoff mass', liftoffMassG === null ? UNKNOWN : format.show('mass', liftoffMassG)],
    ...computedFacts,
    ['Thrust-to-weight', ratio === null ? UNKNOWN : `${format.fixed(ratio, 1)} : 1`],
    ['Rail length', format.show('rail', rocket.railLength)],
    ['Rail-exit speed', ascent ? railExitText(ascent.railExitMs, format) : UNKNOWN],
    ['Max velocity', ascent ? format.show('speed', ascent.maxVelMs) : UNKNOWN],
    [
      'Coast to apogee',
      ascent && placed ? format.show('time', adviseDelay(placed.motor, ascent).coastS) : UNKNOWN,
    ],
  ];
}

function cardWarnings(loadout: Loadout, flight: FlightSummary | null, format: Format): string[] {
  const warnings = Object.values(warningsOf(loadout, flight, format));
  if (flight && flight.outcome !== 'flies') warnings.unshift(`${FAILED_FLIGHTS[flight.outcome].title}.`);
  if (!loadout.placed)
    warnings.unshift('No motor is chosen, so there is no flight prediction and no loaded margin.');
  if (!loadout.dry) warnings.unshift('No components are entered, so there is no CG and no margin.');
  return warnings;
}

export function flightCardOf(
  loadout: Loadout,
  flight: FlightSummary | null,
  latestRun: ChecklistRun | null,
  today: Instant,
  format: Format,
): FlightCard {
  return {
    loadout,
    name: loadout.rocket.name,
    date: format.when('date', today),
    unstable: loadout.stability?.state === 'unstable',
    headlines: headlinesOf(loadout, flight, format),
    sections: [
      { title: 'Design', facts: designFacts(loadout, format) },
      { title: 'Flight', facts: flightFacts(loadout, flight, format) },
    ],
    warnings: cardWarnings(loadout, flight, format),
    checklist: latestRun
      ? `${latestRun.name}: ${runStatus(latestRun)}, ${format.when('date', runDate(latestRun))}`
      : 'Not run for this rocket',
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
