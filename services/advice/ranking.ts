import type { FlightSummary } from '../flight';
import { withMotor, type Loadout } from '../loadout';
import { fitsAirframe, isSameSize, motorChoice, placeMotor } from '../motors/placement';
import { diametersOf } from '../motors/specs';
import type { Motor } from '../records';
import { ejectionOf } from './delay';
import { speaksAgainst } from './finding-table';
import { findingsOf } from './findings';
import { flightOf } from './verdict';

export interface MotorTrial {
  motor: Motor;
  /** The rocket as it would be after choosing this motor. */
  loadout: Loadout;
  flight: FlightSummary | null;
  /** What choosing it stores: the delay that was asked for, or else the best. */
  delay: string | null;
  canBeChosen: boolean;
  isRecommended: boolean;
}

const wouldFit = ({ rocket, placed }: Loadout, motor: Motor): boolean =>
  fitsAirframe(placeMotor({ ...rocket, ...motorChoice(rocket, placed?.motor ?? null, motor) }, motor).misfit);

/** The mounts that this airframe could hold, by the motors that there are for them. */
export const mountSizes = (loadout: Loadout, motors: readonly Motor[]): number[] =>
  diametersOf(motors)
    .filter((size) => motors.some((motor) => motor.diameterMm === size && wouldFit(loadout, motor)))
    .filter((size, at, sizes) => at === 0 || !isSameSize(sizes[at - 1], size));

export function tryMotor(current: Loadout, motor: Motor, askedDelay: string | null = null): MotorTrial {
  const asked = askedDelay !== null && motor.delays.includes(askedDelay) ? askedDelay : null;
  const loadout = withMotor(current, motor, asked);
  const canBeChosen = fitsAirframe(loadout.placed?.misfit);
  const flight = canBeChosen ? flightOf(loadout) : null;
  return {
    motor,
    loadout,
    flight,
    delay: ejectionOf(loadout, flight).delay,
    canBeChosen,
    isRecommended:
      loadout.rocket.mountDiameterMm !== null && !findingsOf(loadout, flight).some(speaksAgainst),
  };
}

const apogeeOf = ({ flight }: MotorTrial): number => (flight?.outcome === 'flies' ? flight.apogeeM : 0);

export interface Ranking {
  /** By apogee. */
  recommended: MotorTrial[];
  /** By impulse, with those that the airframe cannot hold last. They need be flown only when shown. */
  others: Motor[];
}

/** Every motor of the mount's size. None until the mount is known. */
export function rankForMount(
  loadout: Loadout,
  motors: readonly Motor[],
  order: 'lowest' | 'highest' = 'lowest',
): Ranking {
  const mountMm = loadout.rocket.mountDiameterMm;
  const direction = order === 'lowest' ? 1 : -1;
  const recommended: MotorTrial[] = [];
  const [others, misfits]: Motor[][] = [[], []];
  for (const motor of motors.filter(
    ({ diameterMm }) => mountMm !== null && isSameSize(mountMm, diameterMm),
  )) {
    const loaded = withMotor(loadout, motor);
    // What rules a motor out on the pad saves its flight.
    const trial = findingsOf(loaded, null).some(speaksAgainst) ? null : tryMotor(loadout, motor);
    if (trial?.isRecommended) recommended.push(trial);
    else (fitsAirframe(loaded.placed?.misfit) ? others : misfits).push(motor);
  }
  return {
    recommended: recommended.sort((a, b) => direction * (apogeeOf(a) - apogeeOf(b))),
    others: [...others.sort((a, b) => direction * (a.totalImpulseNs - b.totalImpulseNs)), ...misfits],
  };
}
