import { integrateFlight, type FlightSample } from '../flight';
import { flightInputOf, railGuidingFor } from '../flight-input';
import type { Loadout } from '../loadout';
import type { Format } from '../units';
import { isLight } from './level';

export const MIN_RAIL_EXIT_MS = 15;
/** 44 ft/s, the other limit in common use. */
export const LEAST_RAIL_EXIT_MS = 13.4;
/** Makers list motors on which their light kits leave a starter set's rod at little more than this. */
export const LEAST_LIGHT_RAIL_EXIT_MS = 10;
/** A wind of this share of the rocket's speed meets it at 14°. */
const WIND_SHARE = 1 / 4;
const LONGEST_RAIL_MM = 6000;

/** The least speed off the rail at which this motor is recommended. */
export const recommendedFromMs = (loadout: Loadout): number =>
  isLight(loadout) ? LEAST_LIGHT_RAIL_EXIT_MS : MIN_RAIL_EXIT_MS;

/** The rail has no friction, so one flight tells where the rocket is first fast enough. Null past 6 m. */
export function shortestRailMm(loadout: Loadout, speedMs: number): number | null {
  const input = flightInputOf(loadout);
  if (!input) return null;
  const series: FlightSample[] = [];
  integrateFlight(input, series);
  const at = series.findIndex(({ altitudeM, velMs }) => velMs >= speedMs && altitudeM >= input.railLengthM);
  if (at < 1) return null;
  const [from, to] = [series[at - 1], series[at]];
  const accelerationMs2 = (to.velMs - from.velMs) / (to.t - from.t);
  const guidedM = from.altitudeM + (speedMs ** 2 - from.velMs ** 2) / (2 * accelerationMs2);
  const railMm = railGuidingFor(guidedM * 1000, loadout);
  return railMm <= LONGEST_RAIL_MM ? railMm : null;
}

/** Rounded up, so that the length on screen is itself enough. */
export function railText(railMm: number, format: Format): string {
  const { size, digits } = format.unit('rail');
  const stepMm = size / 10 ** digits;
  return format.show('rail', Math.ceil(railMm / stepMm) * stepMm);
}

/** Rounded down. */
export function windLimitText(railExitMs: number, format: Format): string {
  const { size } = format.unit('wind');
  return format.show('wind', Math.floor((WIND_SHARE * railExitMs) / size + 1e-9) * size);
}

const USUAL_RAILS: Record<string, number[]> = {
  m: [0.9, 1, 1.2, 1.5, 1.8, 2.4, 3, 3.6],
  ft: [3, 4, 5, 6, 8, 10, 12],
};

// The long rails stand only on the pads for large motors.
const longestUsualMm = (mountMm: number): number => (mountMm < 29 ? 1850 : mountMm < 54 ? 2450 : Infinity);

/** The rods and rails that fields have, shortest first. */
export function usualRailsMm(mountMm: number | null, format: Format): number[] {
  const { size, symbol } = format.unit('rail');
  const longestMm = longestUsualMm(mountMm ?? 29);
  return USUAL_RAILS[symbol].map((length) => length * size).filter((railMm) => railMm <= longestMm);
}

/** The usual rails, with the one in use in its place among them. */
export function railChoicesMm(railMm: number, mountMm: number | null, format: Format): number[] {
  const others = usualRailsMm(mountMm, format).filter(
    (usualMm) => format.show('rail', usualMm) !== format.show('rail', railMm),
  );
  return [...others, railMm].sort((a, b) => a - b);
}

/** 0.9 m or 3 ft. */
export const isStarterRod = (railMm: number): boolean => railMm >= 900 && railMm <= 915;
