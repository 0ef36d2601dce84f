// The Cd that an altimeter's reading calls for, and whether to believe it.
import { weakMapMemoize } from 'reselect';
import { apogeeOf, matchApogee, type CdMatch } from '../flight';
import type { LoggedFlight } from '../records';
import type { Format } from '../units';
import { QUANTITIES } from '../units/quantities';
import { inputOf } from './flights';

/** A real rocket's Cd is seldom off its shape's by this factor. Feet taken for metres put it off by far more. */
const BELIEVABLE_FACTOR = 2;

export type AltimeterMatch = CdMatch & {
  /** The fixed Cd that gives the same apogee as the drag from the shape. */
  shapeCd: number | null;
  isBelievable: boolean;
};

/** It uses that flight's own motor, mass and field. */
export const matchReading = weakMapMemoize((flight: LoggedFlight, apogeeM: number): AltimeterMatch => {
  const input = inputOf(flight);
  const match = matchApogee(input, apogeeM);
  const shapeCd = matchApogee(input, apogeeOf(input)).cd;
  const factor = match.cd && shapeCd ? Math.max(match.cd / shapeCd, shapeCd / match.cd) : Infinity;
  return { ...match, shapeCd, isBelievable: factor <= BELIEVABLE_FACTOR };
});

const { metric: METRES, imperial: FEET } = QUANTITIES.altitude;

/** The same figure in the unit that is not in use, if that makes it believable. */
export function inOtherUnit(
  flight: LoggedFlight,
  typedM: number,
  format: Format,
): { text: string; apogeeM: number; cd: number } | null {
  const { size, symbol } = format.unit('altitude') === METRES ? FEET : METRES;
  const apogeeM = (typedM / format.unit('altitude').size) * size;
  const { cd, isBelievable } = matchReading(flight, apogeeM);
  return cd && isBelievable ? { text: `${format.toField('altitude', typedM)} ${symbol}`, apogeeM, cd } : null;
}

export const cdText = (cd: number, format: Format): string => `Cd ${format.show('plain', cd)}`;

export const unitQuestion = (format: Format): string =>
  `Is that reading in ${format.unit('altitude') === METRES ? 'metres' : 'feet'}?`;

/** Why a reading is hard to believe. */
export function doubtText(flight: LoggedFlight, apogeeM: number, format: Format): string {
  const match = matchReading(flight, apogeeM);
  const heightText = (metres: number): string => format.show('altitude', metres);
  if (match.cd === null)
    return `No Cd gives ${heightText(apogeeM)}: with this mass and motor the apogee lies between ${heightText(match.lowestM)} and ${heightText(match.highestM)}.`;
  const expected = match.shapeCd
    ? `, and this shape should have about ${format.fixed(match.shapeCd, 1)}`
    : '';
  return `${heightText(apogeeM)} would take ${cdText(match.cd, format)}${expected}.`;
}
