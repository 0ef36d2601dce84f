// A loaded motor is named with its delay, as fliers and shops name it.
import type { FlightSummary } from '../flight';
import type { Loadout } from '../loadout';
import { motorTitle } from '../motors/specs';
import { ejectionOf } from './delay';

// The "-14A" of "273H225-14A", or the "-5" of a custom motor that was named "C6-5".
const DELAY_IN_NAME = /-(\d\d?)A?$/i;

/** "C6-5", "D9-P" or "273H225-14A at 9 s". Null with no motor. */
export function loadedMotorName(loadout: Loadout, flight: FlightSummary | null): string | null {
  if (!loadout.placed) return null;
  const { designation } = loadout.placed.motor;
  const { delay } = ejectionOf(loadout, flight);
  const named = DELAY_IN_NAME.exec(designation)?.[1];
  if (delay === null || delay === named) return designation;
  if (named === undefined) return `${designation}-${delay}`;
  return delay === 'P' ? `${designation}, plugged` : `${designation} at ${delay} s`;
}

/** With its maker: "Estes C6-5". Null with no motor. */
export function loadedMotorTitle(loadout: Loadout, flight: FlightSummary | null): string | null {
  const designation = loadedMotorName(loadout, flight);
  return loadout.placed && designation ? motorTitle({ ...loadout.placed.motor, designation }) : null;
}
