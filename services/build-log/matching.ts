// The Cd that a rocket's logged flights call for. It is worked out from the log each time, and never stored.
// A fit also takes up how its motor differs from the published curve, so each motor has its own flights' Cd.
import { weakMapMemoize } from 'reselect';
import { widestDiameter } from '../airframe';
import { apogeeOf, dragOf, DEFAULT_FINISH, totalCd } from '../flight';
import { MAX_CD, MIN_CD } from '../limits';
import type { Loadout } from '../loadout';
import type { Airframe, LoggedFlight, Motor } from '../records';
import { zeroBetween } from '../solve';
import { countOf } from '../text';
import type { Format } from '../units';
import { inputOf, isBelievable } from './readings';

type Flown = Pick<Loadout, 'rocket' | 'placed' | 'flights'>;

/** A fin that was moved, or a length that was corrected, changes the drag by less than this. */
const SAME_DRAG = 0.05;

/** Cd times the square of the diameter, at Mach 0.2. It serves only to compare two shapes. */
const dragSizeOf = weakMapMemoize((shape: Airframe): number => {
  const drag = dragOf({ ...shape, finish: DEFAULT_FINISH });
  const reynoldsPerM = 4.7e6;
  return totalCd(drag.partsAt(0.2, reynoldsPerM * drag.lengthM)) * widestDiameter(shape) ** 2;
});

/** Why no Cd can be matched to a flight, for the rocket as it is now. */
export function flawOf(
  flight: LoggedFlight,
  shape: Airframe,
): 'unmeasured' | 'reshaped' | 'unbelievable' | null {
  if (flight.measuredApogeeM === null) return 'unmeasured';
  if (!isBelievable(flight, flight.measuredApogeeM)) return 'unbelievable';
  return Math.abs(dragSizeOf(flight.shape) / dragSizeOf(shape) - 1) > SAME_DRAG ? 'reshaped' : null;
}

const counts = (flight: LoggedFlight, shape: Airframe): boolean =>
  !flight.isLeftOut && !flawOf(flight, shape);

/** Those on the loaded motor that its Cd is matched to. */
export const countedFlights = ({ rocket, placed, flights }: Flown): LoggedFlight[] =>
  flights.filter((flight) => flight.motor.id === placed?.motor.id && counts(flight, rocket));

/**
 * The Cd at which the readings are, on average, what is predicted. Each flight has its own mass and field,
 * but the motor's curve of today, since that is the curve which the Cd will be flown with.
 */
const fittedCd = weakMapMemoize(({ curve, propMassG }: Motor, ...flights: LoggedFlight[]): number | null => {
  const meanErrorAt = (cd: number): number =>
    flights.reduce(
      (sum, flight) =>
        sum + Number(flight.measuredApogeeM) / apogeeOf({ ...inputOf(flight), curve, propMassG, cd }) - 1,
      0,
    ) / flights.length;
  const cd = zeroBetween(meanErrorAt, MIN_CD, MAX_CD, 1e-4);
  return cd && Number(cd.toFixed(3));
});

/** Null if no flight on the loaded motor counts, or no Cd gives their readings. */
export function matchedCdOf(flown: Flown): number | null {
  const counted = countedFlights(flown);
  return flown.placed && counted.length > 0 ? fittedCd(flown.placed.motor, ...counted) : null;
}

/** The one Cd that the rocket is flown with; or null, where its drag comes from the shape. */
export const fixedCdOf = (flown: Flown): number | null =>
  flown.rocket.dragFrom === 'fixed' ? flown.rocket.cd : matchedCdOf(flown);

export const cdText = (cd: number, format: Format): string => `Cd ${format.show('plain', cd, 3)}`;

/** Where the drag comes from, as part of a line of conditions. */
export function dragText(flown: Flown, format: Format): string {
  const { rocket, flights } = flown;
  if (rocket.dragFrom === 'fixed') return `fixed ${cdText(rocket.cd, format)}`;
  const counted = countedFlights(flown);
  const cd = matchedCdOf(flown);
  if (cd !== null)
    return `${cdText(cd, format)} from ${countOf(counted.length, 'flight')} on ${counted[0].motor.title}`;
  if (counted.length > 0) return 'drag from the shape, since no Cd gives the logged readings';
  const others = [
    ...new Set(flights.flatMap((flight) => (counts(flight, rocket) ? flight.motor.title : []))),
  ];
  if (others.length === 0) return 'drag from the shape';
  const more = others.length > 1 ? ` and ${countOf(others.length - 1, 'other motor')}` : '';
  return `drag from the shape (the matched Cd is only for ${others[others.length - 1]}${more})`;
}
