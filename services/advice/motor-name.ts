// A loaded motor is named with its delay, as fliers and shops name it.
import type { FlightSummary } from '../flight';
import type { Loadout } from '../loadout';
import { motorTitle } from '../motors/specs';
import { ejectionOf } from './delay';

// The "-14A" of "273H225-14A", or the "-5" of a custom motor that was named "C6-5".
const DELAY_IN_NAME = /-(\d\d?)A?$/i;

/** "C6-5", "D9-P" or "273H225-14A at 9 s". */
export function nameWithDelay(name: string, delay: string | null): string {
  const named = DELAY_IN_NAME.exec(name)?.[1];
  if (delay === null || delay === named) return name;
  if (named === undefined) return `${name}-${delay}`;
  return delay === 'P' ? `${name}, plugged` : `${name} at ${delay} s`;
}

/** Null with no motor. */
export const loadedMotorName = (loadout: Loadout, flight: FlightSummary | null): string | null =>
  loadout.placed && nameWithDelay(loadout.placed.motor.designation, ejectionOf(loadout, flight).delay);

/** With its maker: "Estes C6-5". Null with no motor. */
export function loadedMotorTitle(loadout: Loadout, flight: FlightSummary | null): string | null {
  const designation = loadedMotorName(loadout, flight);
  return loadout.placed && designation ? motorTitle({ ...loadout.placed.motor, designation }) : null;
}
