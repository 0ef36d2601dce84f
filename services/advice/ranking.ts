import { weakMapMemoize } from 'reselect';
import type { FlightSummary } from '../flight';
import { withMotor, type Loadout } from '../loadout';
import { fitsAirframe, isSameSize } from '../motors/placement';
import { diametersOf } from '../motors/specs';
import type { Motor } from '../records';
import { ejectionOf, isSoldWith } from './delay';
import { speaksAgainst } from './finding-table';
import { findingsOf, type FindingKind } from './findings';
import { flightOf } from './verdict';

export interface MotorTrial {
  motor: Motor;
  /** The rocket as it would be after choosing this motor. */
  loadout: Loadout;
  flight: FlightSummary | null;
  /** What choosing it stores: the delay that was asked for, or else the best. */
  delay: string | null;
  /** A delay that was asked for, and that it is not sold with. */
  unsoldDelay: string | null;
  canBeChosen: boolean;
  objections: FindingKind[];
  isRecommended: boolean;
}

/** What speaks against a loading. With no flight, only what can be told on the pad. */
export const objectionsTo = (loadout: Loadout, flight: FlightSummary | null): FindingKind[] =>
  findingsOf(loadout, flight)
    .filter(speaksAgainst)
    .map(({ kind }) => kind);

export const motorsForMount = (mountMm: number | null, motors: readonly Motor[]): Motor[] =>
  mountMm === null ? [] : motors.filter(({ diameterMm }) => isSameSize(mountMm, diameterMm));

const shortestOfEachSize = weakMapMemoize((motors: readonly Motor[]): [number, Motor][] =>
  diametersOf(motors).map((size) => [
    size,
    motorsForMount(size, motors).reduce((a, b) => (b.lengthMm < a.lengthMm ? b : a)),
  ]),
);

/** The mounts that this airframe could hold, by the motors that there are for them. */
export const mountSizes = (loadout: Loadout, motors: readonly Motor[]): number[] =>
  shortestOfEachSize(motors).flatMap(([size, motor]) =>
    fitsAirframe(withMotor(loadout, motor).placed?.misfit) ? size : [],
  );

function trialOf(loadout: Loadout, motor: Motor): MotorTrial {
  const askedDelay = loadout.rocket.delay;
  const canBeChosen = fitsAirframe(loadout.placed?.misfit);
  const flight = canBeChosen ? flightOf(loadout) : null;
  const objections = objectionsTo(loadout, flight);
  return {
    motor,
    loadout,
    flight,
    delay: ejectionOf(loadout, flight).delay,
    unsoldDelay: askedDelay === null || isSoldWith(motor, askedDelay) ? null : askedDelay,
    canBeChosen,
    objections,
    isRecommended: loadout.rocket.mountDiameterMm !== null && objections.length === 0,
  };
}

export const tryMotor = (current: Loadout, motor: Motor, askedDelay: string | null = null): MotorTrial =>
  trialOf(withMotor(current, motor, askedDelay), motor);

export interface Ranking {
  /** By apogee. */
  recommended: MotorTrial[];
  /** Only a little slow off the rail, or marginal. By apogee. */
  nearMisses: MotorTrial[];
  /** By impulse, with those that no change would help last. They need be flown only when shown. */
  others: Motor[];
  /** For each motor that is not recommended, what ruled it out. */
  objections: FindingKind[][];
}

const HOPELESS: FindingKind[] = ['misfit', 'discontinued', 'hybrid'];

const isNearMiss = (objections: FindingKind[]): boolean =>
  objections.every((kind) => kind === 'slowish-rail' || kind === 'marginal');

/** Every motor of the mount's size. None until the mount is known. */
export function rankForMount(
  loadout: Loadout,
  motors: readonly Motor[],
  order: 'lowest' | 'highest' = 'lowest',
): Ranking {
  const direction = order === 'lowest' ? 1 : -1;
  const flown: { trial: MotorTrial; apogeeM: number }[] = [];
  const [others, hopeless]: Motor[][] = [[], []];
  const objections: FindingKind[][] = [];
  for (const motor of motorsForMount(loadout.rocket.mountDiameterMm, motors)) {
    const loaded = withMotor(loadout, motor);
    const onPad = objectionsTo(loaded, null);
    // A motor that is ruled out on the pad need not be flown.
    const trial = isNearMiss(onPad) ? trialOf(loaded, motor) : null;
    if (trial?.flight?.outcome === 'flies' && isNearMiss(trial.objections))
      flown.push({ trial, apogeeM: trial.flight.apogeeM });
    else (onPad.some((kind) => HOPELESS.includes(kind)) ? hopeless : others).push(motor);
    if (!trial?.isRecommended) objections.push(trial?.objections ?? onPad);
  }
  const trials = flown.sort((a, b) => direction * (a.apogeeM - b.apogeeM)).map(({ trial }) => trial);
  return {
    recommended: trials.filter(({ isRecommended }) => isRecommended),
    nearMisses: trials.filter(({ isRecommended }) => !isRecommended),
    others: [others, hopeless].flatMap((part) =>
      part.sort((a, b) => direction * (a.totalImpulseNs - b.totalImpulseNs)),
    ),
    objections,
  };
}
