// Findings about how the parachute is opened.
import type { FlightSummary } from '../flight';
import type { Loadout } from '../loadout';
import type { Motor } from '../records';
import {
  adjustableFromS,
  DELAY_SPREAD_S,
  ejectionOf,
  MAX_DELAY_ERROR_S,
  MIN_EJECTION_M,
  type TimedDelay,
} from './delay';
import type { FindingRows, Found, Place } from './finding-row';
import { motorLevelOf } from './level';
import { timingText } from './wording';

export interface EjectionFacts {
  'no-ejection': object;
  'untimed-ejection': object;
  booster: object;
  'delay-off': TimedDelay & { isElectronic: boolean };
  /** `isLate` where a shorter delay would open higher. */
  'ejects-low': { lowestM: number; isLate: boolean };
  'set-delay': { delayS: number; soldS: number };
  electronic: { isPlugged: boolean };
  /** Null is a delay that is not known in seconds. */
  'leave-charge-out': { early: TimedDelay | null };
}

/** A small single-use motor comes with its charge sealed in, and may not be altered. */
const canLeaveChargeOut = (motor: Motor): boolean => motor.isReload || motorLevelOf(motor).needed > 0;

function judgeDelaySetting(motor: Motor, { delayS }: TimedDelay, found: Found<EjectionFacts>): void {
  const soldS = adjustableFromS(motor);
  if (soldS !== null && delayS < soldS) found.push({ kind: 'set-delay', delayS, soldS });
}

function judgeTimedCharge(motor: Motor, chosen: TimedDelay, found: Found<EjectionFacts>): void {
  const { lateS, lowestM } = chosen;
  if (Math.abs(lateS) > MAX_DELAY_ERROR_S) found.push({ kind: 'delay-off', ...chosen, isElectronic: false });
  if (lowestM < MIN_EJECTION_M && lateS >= -MAX_DELAY_ERROR_S)
    found.push({ kind: 'ejects-low', lowestM, isLate: lateS > 0 });
  judgeDelaySetting(motor, chosen, found);
}

/** Behind electronics a late charge does no harm. An early one still opens the parachute at speed. */
function judgeBackupCharge(motor: Motor, chosen: TimedDelay | null, found: Found<EjectionFacts>): void {
  if (chosen && chosen.lateS >= -MAX_DELAY_ERROR_S) {
    found.push({ kind: 'electronic', isPlugged: false });
    judgeDelaySetting(motor, chosen, found);
  } else if (canLeaveChargeOut(motor)) found.push({ kind: 'leave-charge-out', early: chosen });
  else
    found.push(chosen ? { kind: 'delay-off', ...chosen, isElectronic: true } : { kind: 'untimed-ejection' });
}

export function judgeEjection(
  loadout: Loadout,
  flight: FlightSummary | null,
  found: Found<EjectionFacts>,
): void {
  if (!loadout.placed) return;
  const { motor } = loadout.placed;
  const ejection = ejectionOf(loadout, flight);
  const chosen = ejection.kind === 'timed' ? ejection.chosen : null;
  if (ejection.delay === '0') found.push({ kind: 'booster' });
  else if (loadout.rocket.electronicEjection) {
    if (ejection.kind === 'none') found.push({ kind: 'electronic', isPlugged: true });
    else if (ejection.kind !== 'unknown') judgeBackupCharge(motor, chosen, found);
    if (flight?.outcome === 'flies' && flight.apogeeM < MIN_EJECTION_M)
      found.push({ kind: 'ejects-low', lowestM: flight.apogeeM, isLate: false });
  } else if (ejection.kind === 'none') found.push({ kind: 'no-ejection' });
  else if (ejection.kind === 'untimed') found.push({ kind: 'untimed-ejection' });
  else if (chosen) judgeTimedCharge(motor, chosen, found);
}

const FLIGHT: Place[] = ['simulation'];

export const EJECTION_FINDINGS: FindingRows<EjectionFacts> = {
  'no-ejection': {
    level: 'grave',
    places: FLIGHT,
    brief: 'No ejection charge',
    detail:
      'The motor is plugged, so only electronics can open the parachute. Without them, choose a motor with a delay.',
  },
  'untimed-ejection': {
    level: 'caution',
    places: FLIGHT,
    brief: 'Delay not known',
    detail: 'No delay is listed in seconds, and the motor may have no ejection charge at all.',
  },
  booster: {
    level: 'grave',
    places: FLIGHT,
    brief: 'Booster motor',
    detail: 'With no delay it fires at burnout, at full speed. Choose one with a delay.',
  },
  'delay-off': {
    level: 'grave',
    places: FLIGHT,
    brief: (delay, format) => `Ejects ${timingText(delay, format)}`,
    detail: ({ delayS, lateS, isElectronic }, format) =>
      `The ${format.show('time', delayS)} delay fires well ${lateS > 0 ? 'after' : 'before'} apogee, at speed${isElectronic ? ', and this motor’s charge may not be taken out' : ''}. Choose a ${lateS > 0 ? 'shorter' : 'longer'} delay or another motor.`,
  },
  'ejects-low': {
    level: 'grave',
    places: FLIGHT,
    brief: 'Ejects too low',
    detail({ lowestM, isLate }, format) {
      const when = isLate ? `If the delay runs ${format.show('time', DELAY_SPREAD_S)} long, the` : 'The';
      const what =
        lowestM > 0
          ? `parachute has only about ${format.show('altitude', Math.floor(lowestM))} to open in`
          : 'rocket may hit the ground before the parachute opens';
      return `${when} ${what}. Choose ${isLate ? 'a shorter delay or ' : ''}a stronger motor.`;
    },
  },
  'set-delay': {
    level: 'note',
    places: FLIGHT,
    brief: ({ delayS }, format) => `Set the delay to ${format.show('time', delayS)}`,
    detail: ({ soldS }, format) =>
      `As sold it may be as long as ${format.show('time', soldS)}. Buy it with this delay, or shorten it with its maker’s tool.`,
    onRow: ({ soldS }, format) => `Shorten its ${format.show('time', soldS)} delay`,
  },
  electronic: {
    level: 'note',
    places: FLIGHT,
    brief: 'Electronic ejection',
    detail: ({ isPlugged }) =>
      isPlugged
        ? 'The motor is plugged: it has no ejection charge as a backup.'
        : 'The motor’s own charge is the backup.',
  },
  'leave-charge-out': {
    level: 'note',
    places: FLIGHT,
    brief: 'Leave the ejection charge out',
    detail: ({ early }, format) =>
      `Electronics open the parachute, and the motor’s own charge ${early ? `would fire ${timingText(early, format)}` : 'may fire too soon'}.`,
    onRow: 'Leave the charge out',
  },
};
