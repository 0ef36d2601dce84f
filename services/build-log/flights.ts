// A flight as the build log keeps it, and in words.
import { ejectionOf } from '../advice/delay';
import { nameWithDelay } from '../advice/motor-name';
import type { Verdict } from '../advice/verdict';
import { marginLabel, padText } from '../advice/wording';
import { airframeOf } from '../airframe';
import { apogeeOf, type FlightSummary } from '../flight';
import type { Loadout } from '../loadout';
import { motorTitle } from '../motors/specs';
import type { FlownMotor, LogEntry, LoggedFlight, Motor, NoteEntry } from '../records';
import type { Format } from '../units';
import { cdText, matchedCdOf } from './matching';
import { inputOf } from './readings';

export type FlightEntry = NoteEntry & { flight: LoggedFlight };

export const isFlight = (entry: LogEntry): entry is FlightEntry =>
  entry.kind === 'note' && entry.flight !== null;

/** What the flier calls an entry. */
export const kindOf = (entry: LogEntry): 'flight' | 'note' | 'photo' =>
  isFlight(entry) ? 'flight' : entry.kind;

export function flownMotorOf(motor: Motor): FlownMotor {
  const { id, curve, propMassG, totalMassG } = motor;
  return { id, title: motorTitle(motor), curve, propMassG, totalMassG };
}

/** "Estes C6-5" */
export const motorNameOf = ({ motor, delay }: LoggedFlight): string => nameWithDelay(motor.title, delay);

/** Null unless the rocket is predicted to fly. */
export function loggedFlightOf(
  loadout: Loadout,
  flight: FlightSummary | null,
  { tone }: Verdict,
): LoggedFlight | null {
  const { rocket, placed, liftoffMassG, stability, site } = loadout;
  if (flight?.outcome !== 'flies' || !placed || liftoffMassG === null) return null;
  const matchedCd = matchedCdOf(loadout);
  return {
    motor: flownMotorOf(placed.motor),
    delay: ejectionOf(loadout, flight).delay,
    liftoffMassG,
    loadedAs: { motorId: placed.motor.id, dryG: liftoffMassG - placed.motor.totalMassG },
    margin: stability && { calibers: stability.calibers, state: stability.state, isInDoubt: !tone },
    shape: airframeOf(rocket),
    finish: rocket.finish,
    dragFrom: rocket.dragFrom === 'flights' && matchedCd === null ? 'shape' : rocket.dragFrom,
    cd: matchedCd ?? rocket.cd,
    railLength: rocket.railLength,
    site,
    predictedApogeeM: flight.apogeeM,
    measuredApogeeM: null,
    isLeftOut: false,
  };
}

const isOnLoadedMotor = ({ motor, loadedAs }: LoggedFlight): boolean => motor.id === loadedAs.motorId;

/** A Cd that was matched to one motor's flights says nothing of another motor. */
const dragSourceOf = (flight: LoggedFlight): LoggedFlight['dragFrom'] =>
  flight.dragFrom === 'flights' && !isOnLoadedMotor(flight) ? 'shape' : flight.dragFrom;

export type Loading = Pick<LoggedFlight, 'motor' | 'liftoffMassG'>;

/** Predicted again from its own shape and field, if the motor or the mass is another. The apogee is 0 if it cannot fly. */
export function withLoading(flight: LoggedFlight, { motor, liftoffMassG }: Loading): LoggedFlight {
  if (motor.id === flight.motor.id && liftoffMassG === flight.liftoffMassG) return flight;
  const loaded = { ...flight, motor, liftoffMassG };
  const input = inputOf(loaded);
  const cd = dragSourceOf(loaded) === 'shape' ? input.cd : flight.cd;
  return { ...loaded, predictedApogeeM: apogeeOf({ ...input, cd }) };
}

/** The mass that the app worked out follows a change of motor. One that the flier has corrected stays. */
export function massWith(motor: FlownMotor, before: Loading, { loadedAs }: LoggedFlight): number {
  const isUncorrected = Math.abs(before.liftoffMassG - before.motor.totalMassG - loadedAs.dryG) < 1e-6;
  return isUncorrected ? loadedAs.dryG + motor.totalMassG : before.liftoffMassG;
}

/** How far the prediction was from the reading: "3 % high". Null with no reading. */
export function errorText(
  { predictedApogeeM, measuredApogeeM }: LoggedFlight,
  format: Format,
): string | null {
  if (measuredApogeeM === null) return null;
  const percent = Math.round(100 * (predictedApogeeM / measuredApogeeM - 1));
  return percent === 0
    ? 'within 1 %'
    : `${format.fixed(Math.abs(percent), 0)} % ${percent > 0 ? 'high' : 'low'}`;
}

/** A mass that is corrected by more than this share may have balanced elsewhere. */
const SAME_MASS = 0.05;

function loggedMarginText(flight: LoggedFlight, format: Format): string {
  const { margin, liftoffMassG, motor, loadedAs } = flight;
  if (!margin || !isOnLoadedMotor(flight)) return 'margin not known';
  const isOtherMass = Math.abs((liftoffMassG - motor.totalMassG) / loadedAs.dryG - 1) > SAME_MASS;
  return marginLabel(margin, format) + (margin.isInDoubt || isOtherMass ? ', in doubt' : '');
}

/** "99.1 g · 1.95 cal Stable · 1 m rail · sea level, standard day · drag from the shape" */
export function launchText(flight: LoggedFlight, format: Format): string {
  const cd = cdText(flight.cd, format);
  const drag = { shape: 'drag from the shape', flights: `${cd} from earlier flights`, fixed: `fixed ${cd}` };
  return [
    format.show('mass', flight.liftoffMassG),
    loggedMarginText(flight, format),
    padText({ rocket: flight, site: flight.site }, format),
    drag[dragSourceOf(flight)],
  ].join(' · ');
}
