// A flight as the build log keeps it, and in words.
import { loadedMotorTitle } from '../advice/motor-name';
import type { Verdict } from '../advice/verdict';
import { conditionsText, marginLabel } from '../advice/wording';
import { airframeOf, isSameShape, widestDiameter } from '../airframe';
import { curveImpulse, dragOf, type FlightInput, type FlightSummary } from '../flight';
import type { Loadout } from '../loadout';
import type { LogEntry, LoggedFlight, NoteEntry } from '../records';
import type { Format } from '../units';

export type FlightEntry = NoteEntry & { flight: LoggedFlight };

export const isFlight = (entry: LogEntry): entry is FlightEntry =>
  entry.kind === 'note' && entry.flight !== null;

/** Null unless the rocket is predicted to fly. */
export function loggedFlightOf(
  loadout: Loadout,
  flight: FlightSummary | null,
  { tone }: Verdict,
): LoggedFlight | null {
  const { rocket, placed, liftoffMassG, stability, site } = loadout;
  const motorName = loadedMotorTitle(loadout, flight);
  if (flight?.outcome !== 'flies' || !placed || liftoffMassG === null || motorName === null) return null;
  const { finish, dragFrom, cd, railLength } = rocket;
  return {
    motorName,
    curve: placed.motor.curve,
    propMassG: placed.motor.propMassG,
    liftoffMassG,
    margin: stability && { calibers: stability.calibers, state: stability.state, isInDoubt: !tone },
    shape: airframeOf(rocket),
    finish,
    dragFrom,
    cd,
    railLength,
    site,
    predictedApogeeM: flight.apogeeM,
    measuredApogeeM: null,
  };
}

/** Whether the same rocket and motor stood on the same pad, whatever drag and delay were assumed. */
export const isSameLaunch = (a: LoggedFlight, b: LoggedFlight): boolean =>
  curveImpulse(a.curve) === curveImpulse(b.curve) &&
  a.liftoffMassG === b.liftoffMassG &&
  a.margin?.calibers === b.margin?.calibers &&
  a.railLength === b.railLength &&
  a.site.elevationM === b.site.elevationM &&
  a.site.temperatureC === b.site.temperatureC &&
  isSameShape(a.shape, b.shape);

/** To fly it again, with the drag of the shape that it had. */
export const inputOf = (flight: LoggedFlight): FlightInput => ({
  curve: flight.curve,
  propMassG: flight.propMassG,
  liftoffMassG: flight.liftoffMassG,
  diameterMm: widestDiameter(flight.shape),
  cd: dragOf({ ...flight.shape, finish: flight.finish }),
  railLengthM: flight.railLength / 1000,
  site: flight.site,
});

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

/** "99.1 g · 1.95 cal Stable · 1 m rail · sea level, standard day · drag from the shape" */
export function launchText(flight: LoggedFlight, format: Format): string {
  const { liftoffMassG, margin, site } = flight;
  return [
    format.show('mass', liftoffMassG),
    margin ? marginLabel(margin, format) + (margin.isInDoubt ? ', in doubt' : '') : 'no margin',
    conditionsText({ rocket: flight, site }, format),
  ].join(' · ');
}
