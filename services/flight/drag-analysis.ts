import type { Site } from '../records';
import { airAt } from './atmosphere';
import type { Drag, DragParts } from './drag';
import { dragPartsAt } from './drag-table';
import { integrateFlight, type FlightInput, type FlightSample } from './integrator';

const SAMPLES = 60;

/** Each moment counts by the energy that the air takes in it. */
export function meanDrag(drag: Drag, series: readonly FlightSample[], site: Site): DragParts {
  const air = airAt(site);
  const mean: DragParts = { friction: 0, base: 0, finEdges: 0, nose: 0, guide: 0 };
  const names = Object.keys(mean) as (keyof DragParts)[];
  let weights = 0;
  for (let at = 1; at < series.length; at += Math.ceil(series.length / SAMPLES)) {
    const { altitudeM, velMs } = series[at];
    const weight = air.densityAt(altitudeM) * velMs ** 3;
    if (weight <= 0) continue;
    weights += weight;
    const parts = dragPartsAt(drag, air, velMs, altitudeM);
    for (const name of names) mean[name] += ((parts[name] - mean[name]) * weight) / weights;
  }
  return mean;
}

export function apogeeOf(input: FlightInput): number {
  const flight = integrateFlight(input);
  if (flight.outcome === 'flies') return flight.apogeeM;
  return flight.outcome === 'timed-out' ? Infinity : 0;
}
