import {
  integrateFlight,
  type Ascent,
  type FailedFlight,
  type FlightInput,
  type FlightSample,
} from './integrator';

export * from './integrator';
export { burnDuration, curveImpulse } from './thrust';

export type SimResult = (Ascent & { series: FlightSample[] }) | FailedFlight;

export const MIN_RAIL_EXIT_MS = 15;
export const MAX_MODELLED_MACH = 0.8;

export function simulateFlight(input: FlightInput): SimResult {
  const series: FlightSample[] = [];
  const summary = integrateFlight(input, series);
  return summary.outcome === 'flies' ? { ...summary, series } : summary;
}
