// Whether to believe an altimeter's reading.
import { weakMapMemoize } from 'reselect';
import { widestDiameter } from '../airframe';
import { apogeeOf, dragOf, meanDrag, simulateFlight, totalCd, type Drag, type FlightInput } from '../flight';
import type { LoggedFlight } from '../records';
import type { Format } from '../units';
import { QUANTITIES } from '../units/quantities';

/** To fly a logged flight again, with the drag of the shape that it had. */
export const inputOf = weakMapMemoize((flight: LoggedFlight): FlightInput & { cd: Drag } => ({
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

/** How far a motor and an altimeter may be out between them. */
const SCATTER = 1.15;

/** A real rocket has from half to twice the drag of its shape. A Cd beyond that would hide a wrong delay. */
const believableRangeOf = weakMapMemoize((flight: LoggedFlight): [lowM: number, highM: number] => {
  const input = inputOf(flight);
  const flown = simulateFlight(input);
  if (flown.outcome !== 'flies') return [0, 0];
  const cd = totalCd(meanDrag(input.cd, flown.series, flight.site));
  return [
    Math.max(flown.apogeeM / BELIEVABLE_FACTOR, apogeeOf({ ...input, cd: 2 * cd }) / SCATTER),
    Math.min(flown.apogeeM * BELIEVABLE_FACTOR, apogeeOf({ ...input, cd: cd / 2 }) * SCATTER),
  ];
});

export function isBelievable(flight: LoggedFlight, apogeeM: number): boolean {
  const [lowM, highM] = believableRangeOf(flight);
  return apogeeM >= lowM && apogeeM <= highM;
}

/** The same figure in the unit that is not in use, "470 ft", if only that is believable. */
export function inOtherUnit(flight: LoggedFlight, typedM: number, format: Format): string | null {
  const { size, symbol } = format.unit('altitude') === METRES ? FEET : METRES;
  const otherM = (typedM / format.unit('altitude').size) * size;
  return isBelievable(flight, otherM) ? `${format.toField('altitude', typedM)} ${symbol}` : null;
}
