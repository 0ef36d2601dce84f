import {
  integrateFlight,
  type Ascent,
  type FailedFlight,
  type FlightInput,
  type FlightSample,
} from './integrator';

export { SEA_LEVEL, standardTemperatureC } from './atmosphere';
export * from './drag';
export * from './drag-analysis';
export * from './integrator';
export { burnDuration, curveImpulse } from './thrust';

export type SimResult = (Ascent & { series: FlightSample[] }) | FailedFlight;

export function simulateFlight(input: FlightInput): SimResult {
  const series: FlightSample[] = [];
  const summary = integrateFlight(input, series);
  return summary.outcome === 'flies' ? { ...summary, series } : summary;
}
