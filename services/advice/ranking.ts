import { integrateFlight, MIN_RAIL_EXIT_MS, type FlightSummary } from '../flight';
import { flightInputOf, loadoutOf, type Loadout } from '../loadout';
import { motorChoice, placeMotor } from '../motors/placement';
import type { Motor, Rocket } from '../records';

export interface MotorTrial {
  motor: Motor;
  /** The rocket exactly as it would be after choosing this motor. */
  loadout: Loadout;
  flight: FlightSummary | null;
  fits: boolean;
  /** Stable, and fast enough off the rail. */
  suitable: boolean;
}

const afterChoosing = ({ rocket, placed }: Loadout, motor: Motor): Rocket => ({
  ...rocket,
  ...motorChoice(rocket, placed?.motor ?? null, motor),
});

export const wouldFit = (current: Loadout, motor: Motor): boolean =>
  !placeMotor(afterChoosing(current, motor), motor).misfit;

export function tryMotor(current: Loadout, motor: Motor): MotorTrial {
  const loadout = loadoutOf(afterChoosing(current, motor), current.dry ? [current.dry] : [], motor);
  const fits = !loadout.placed?.misfit;
  const input = fits ? flightInputOf(loadout) : null;
  const flight = input && integrateFlight(input);
  const fastEnough = flight?.outcome === 'flies' && flight.railExitMs >= MIN_RAIL_EXIT_MS;
  return { motor, loadout, flight, fits, suitable: fastEnough && loadout.stability?.state === 'stable' };
}

const apogeeOf = ({ flight }: MotorTrial): number => (flight?.outcome === 'flies' ? flight.apogeeM : 0);

/** Suitable motors first, then the others that fit, each by apogee. */
export const rankTrials = (trials: readonly MotorTrial[]): MotorTrial[] =>
  [...trials].sort(
    (a, b) =>
      Number(b.suitable) - Number(a.suitable) || Number(b.fits) - Number(a.fits) || apogeeOf(b) - apogeeOf(a),
  );
