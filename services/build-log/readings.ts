// Whether to believe an altimeter's reading.
import { weakMapMemoize } from 'reselect';
import { widestDiameter } from '../airframe';
import { apogeeOf, dragOf, type FlightInput } from '../flight';
import type { LoggedFlight } from '../records';
import type { Format } from '../units';
import { QUANTITIES } from '../units/quantities';

/** To fly a logged flight again, with the drag of the shape that it had. */
export const inputOf = weakMapMemoize((flight: LoggedFlight): FlightInput => ({
  curve: flight.motor.curve,
  propMassG: flight.motor.propMassG,
  liftoffMassG: flight.liftoffMassG,
  diameterMm: widestDiameter(flight.shape),
  cd: dragOf({ ...flight.shape, finish: flight.finish }),
  railLengthM: flight.railLength / 1000,
  site: flight.site,
}));

const { metric: METRES, imperial: FEET } = QUANTITIES.altitude;

/** Further than this from the shape's own apogee, a reading would be nearer to it in the other unit. */
const BELIEVABLE_FACTOR = Math.sqrt(METRES.size / FEET.size);

const shapeApogeeOf = weakMapMemoize((flight: LoggedFlight) => apogeeOf(inputOf(flight)));

export function isBelievable(flight: LoggedFlight, apogeeM: number): boolean {
  const share = apogeeM / shapeApogeeOf(flight);
  return Math.max(share, 1 / share) <= BELIEVABLE_FACTOR;
}

/** The same figure in the unit that is not in use, "470 ft", if only that is believable. */
export function inOtherUnit(flight: LoggedFlight, typedM: number, format: Format): string | null {
  const { size, symbol } = format.unit('altitude') === METRES ? FEET : METRES;
  const otherM = (typedM / format.unit('altitude').size) * size;
  return isBelievable(flight, otherM) ? `${format.toField('altitude', typedM)} ${symbol}` : null;
}
