import type { Ascent } from '../flight';
import type { Motor } from '../records';

export const MAX_DELAY_ERROR_S = 2;

export interface DelayAdvice {
  coastS: number;
  /** Null when the motor is sold with no timed delay. `lateS` is negative for an early ejection. */
  nearest: { delayS: number; lateS: number; tooFarOff: boolean } | null;
}

export function adviseDelay(motor: Pick<Motor, 'delays'>, ascent: Ascent): DelayAdvice {
  const coastS = Math.max(0, ascent.timeToApogeeS - ascent.burnoutS);
  // A 0 is a booster, and a letter has no time. Of two equally near, the earlier is safer.
  const [delayS] = motor.delays
    .map(Number)
    .filter((delay) => delay > 0)
    .sort((a, b) => Math.abs(a - coastS) - Math.abs(b - coastS) || a - b);
  if (delayS === undefined) return { coastS, nearest: null };
  const lateS = delayS - coastS;
  return { coastS, nearest: { delayS, lateS, tooFarOff: Math.abs(lateS) > MAX_DELAY_ERROR_S } };
}
