import { weakMapMemoize } from 'reselect';
import type { FlightSummary } from '../flight';
import { withMotor, type Loadout } from '../loadout';
import { fitsAirframe, isSameSize } from '../motors/placement';
import { isInProduction } from '../motors/search';
import { diametersOf } from '../motors/specs';
import type { Motor } from '../records';
import { ejectionOf, isSoldWith } from './delay';
import { speaksAgainst } from './finding-table';
import { findingsOf, type Finding, type FindingKind } from './findings';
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
  findings: Finding[];
  objections: FindingKind[];
  isRecommended: boolean;
}

const objectionsAmong = (findings: Finding[]): FindingKind[] =>
  findings.filter(speaksAgainst).map(({ kind }) => kind);

/** What speaks against a loading. With no flight, only what can be told on the pad. */
export const objectionsTo = (loadout: Loadout, flight: FlightSummary | null): FindingKind[] =>
  objectionsAmong(findingsOf(loadout, flight));

const motorsForMount = (mountMm: number | null, motors: readonly Motor[]): Motor[] =>
  mountMm === null ? [] : motors.filter(({ diameterMm }) => isSameSize(mountMm, diameterMm));

const shortestOfEachSize = weakMapMemoize((motors: readonly Motor[]): [number, Motor][] =>
  diametersOf(motors).map((size) => [
    size,
    motorsForMount(size, motors).reduce((a, b) => (b.lengthMm < a.lengthMm ? b : a)),
  ]),
);

/** The diameters of mount that this airframe could hold, by the motors that there are for them. */
export const mountSizes = (loadout: Loadout, motors: readonly Motor[]): number[] =>
  shortestOfEachSize(motors).flatMap(([size, motor]) =>
    fitsAirframe(withMotor(loadout, motor).placed?.misfit) ? size : [],
  );

function trialOf(loadout: Loadout, motor: Motor): MotorTrial {
  const askedDelay = loadout.rocket.delay;
  const canBeChosen = fitsAirframe(loadout.placed?.misfit);
  const flight = canBeChosen ? flightOf(loadout) : null;
  const findings = findingsOf(loadout, flight);
  const objections = objectionsAmong(findings);
  return {
    motor,
    loadout,
    flight,
    delay: ejectionOf(loadout, flight).delay,
    unsoldDelay: askedDelay === null || isSoldWith(motor, askedDelay) ? null : askedDelay,
    canBeChosen,
    findings,
    objections,
    isRecommended: loadout.rocket.mountDiameterMm !== null && objections.length === 0,
  };
}

export const tryMotor = (current: Loadout, motor: Motor, askedDelay: string | null = null): MotorTrial =>
  trialOf(withMotor(current, motor, askedDelay), motor);

export interface Ranking {
  /** By apogee. */
  recommended: MotorTrial[];
  /** Those that only their flight rules out come first, and then by impulse. */
  others: { motor: Motor; objections: FindingKind[] }[];
}

/** The rocket loaded with each motor that is in production and fits its mount. None until the mount is known. */
export const candidatesFor = (loadout: Loadout, motors: readonly Motor[]): [Motor, Loadout][] =>
  motorsForMount(loadout.rocket.mountDiameterMm, motors)
    .filter(isInProduction)
    .map((motor): [Motor, Loadout] => [motor, withMotor(loadout, motor)])
    .filter(([, { placed }]) => !placed?.misfit);

const apogeeIn = ({ flight }: MotorTrial): number => (flight?.outcome === 'flies' ? flight.apogeeM : 0);

/** Remembered, so that going back and forth between a rocket and its picker flies nothing again. */
export const rankForMount = weakMapMemoize(function rank(
  loadout: Loadout,
  motors: readonly Motor[],
  order: 'lowest' | 'highest' = 'lowest',
): Ranking {
  const direction = order === 'lowest' ? 1 : -1;
  const flown: MotorTrial[] = [];
  const unflown: Ranking['others'] = [];
  for (const [motor, loaded] of candidatesFor(loadout, motors)) {
    // A motor that is ruled out on the pad is not flown until its row is shown.
    const objections = objectionsTo(loaded, null);
    if (objections.length > 0) unflown.push({ motor, objections });
    else flown.push(trialOf(loaded, motor));
  }
  return {
    recommended: flown
      .filter(({ isRecommended }) => isRecommended)
      .sort((a, b) => direction * (apogeeIn(a) - apogeeIn(b))),
    others: [flown.filter(({ isRecommended }) => !isRecommended), unflown].flatMap((part) =>
      part.sort((a, b) => direction * (a.motor.totalImpulseNs - b.motor.totalImpulseNs)),
    ),
  };
});
