// How results are put into words, so that the screens and the flight card always agree.
import { MAX_MODELLED_MACH, MIN_RAIL_EXIT_MS, type FailedFlight, type FlightSummary } from '../flight';
import { MAX_FLIGHT_S } from '../limits';
import type { Loadout } from '../loadout';
import type { Misfit } from '../motors/placement';
import { conflictingImpulse } from '../motors/specs';
import type { Motor } from '../records';
import { roundMargin, type StabilityResult } from '../stability';
import { capitalize, shorten } from '../text';
import type { Format } from '../units';
import { adviseDelay, type DelayAdvice } from './delay';
import type { MotorTrial } from './ranking';

export const marginText = (calibers: number, format: Format): string =>
  format.fixed(roundMargin(calibers), 2);

export const marginLabel = ({ calibers, state }: StabilityResult, format: Format): string =>
  `${marginText(calibers, format)} cal ${capitalize(state)}`;

export const marginBasis = ({ placed }: Loadout): string =>
  placed ? `with ${shorten(placed.motor.commonName, 24)}` : 'without motor';

/** For screen readers. */
export const spokenMargin = (loadout: Loadout, format: Format): string =>
  loadout.stability
    ? `${marginText(loadout.stability.calibers, format)} calibers, ${loadout.stability.state} ${marginBasis(loadout)}`
    : 'no mass yet';

/** A speed just under the limit is rounded down, so that it never reads as the limit itself. */
export function railExitText(railExitMs: number, format: Format): string {
  const tenth = format.unit('speed').size / 10;
  const justUnderLimit = (Math.round(MIN_RAIL_EXIT_MS / tenth) - 1) * tenth;
  return format.show(
    'speed',
    railExitMs < MIN_RAIL_EXIT_MS ? Math.min(railExitMs, justUnderLimit) : railExitMs,
  );
}

export const FAILED_FLIGHTS: Record<FailedFlight['outcome'], { title: string; cause: string }> = {
  'no-liftoff': {
    title: 'Does not lift off',
    cause: 'Thrust never exceeds the weight. Choose a stronger motor.',
  },
  'stalls-on-rail': {
    title: 'Does not clear the rail',
    cause: 'The rocket stops before the top. Choose a stronger motor.',
  },
  'timed-out': {
    title: `Still climbing after ${MAX_FLIGHT_S} s`,
    cause: 'There is no apogee to show. Check the mass and the thrust curve.',
  },
};

export function delayText({ delays }: Motor, { nearest }: DelayAdvice, format: Format): string {
  if (nearest) return format.show('time', nearest.delayS);
  if (delays.length === 0) return 'Not listed';
  if (delays.every((delay) => delay === 'P')) return 'None: plugged';
  return delays.some((delay) => 'SML'.includes(delay)) ? 'See the maker’s table' : 'None: booster';
}

/** What nose weight does to the flight. */
export function apogeeCost(
  before: FlightSummary | null,
  after: FlightSummary | null,
  format: Format,
): string {
  if (!before || !after) return 'With a motor it will need more.';
  if (after.outcome !== 'flies')
    return `With it, this motor’s result is: ${FAILED_FLIGHTS[after.outcome].title.toLowerCase()}.`;
  const apogee = format.show('altitude', after.apogeeM);
  const slow =
    after.railExitMs < MIN_RAIL_EXIT_MS
      ? ` It then leaves the rail too slowly, at ${railExitText(after.railExitMs, format)}.`
      : '';
  if (before.outcome !== 'flies') return `The apogee is then ${apogee}.${slow}`;
  const lossM = before.apogeeM - after.apogeeM;
  if (Math.abs(lossM) < 1) return `The apogee stays about ${apogee}.${slow}`;
  return `It ${lossM >= 0 ? 'costs' : 'gains'} ${format.show('altitude', Math.abs(lossM))} of apogee, for ${apogee}.${slow}`;
}

export function misfitText(motor: Motor, misfit: Misfit, format: Format): string {
  switch (misfit.cause) {
    case 'too-wide':
      return `Too wide: a ${format.show('motorDiameter', motor.diameterMm)} motor in a ${format.show('motorDiameter', misfit.airframeMm, 2)} airframe.`;
    case 'too-long':
      return 'Too long: it would run into the nose.';
    case 'outside':
      return 'It would lie wholly behind the tail.';
  }
}

export function impulseWarning(
  motor: Pick<Motor, 'curve' | 'totalImpulseNs'>,
  format: Format,
): string | null {
  const impulse = conflictingImpulse(motor);
  if (impulse === null) return null;
  return `The curve gives ${format.show('impulse', impulse)}, more than 5 % off the stated ${format.show('impulse', motor.totalImpulseNs)}. The curve’s value is used.`;
}

const isTransonic = (flight: FlightSummary | null): boolean =>
  flight?.outcome === 'flies' && flight.machAtMaxVel > MAX_MODELLED_MACH;

export type WarningKind = 'misfit' | 'overstable' | 'slow-rail' | 'transonic' | 'delay' | 'impulse';

/** Every warning that applies, by kind, the gravest first. */
export function warningsOf(
  { placed, stability }: Loadout,
  flight: FlightSummary | null,
  format: Format,
): Partial<Record<WarningKind, string>> {
  const warnings: Partial<Record<WarningKind, string>> = {};
  const ascent = flight?.outcome === 'flies' ? flight : null;
  if (placed?.misfit) {
    warnings.misfit = `The motor does not fit. ${misfitText(placed.motor, placed.misfit, format)}`;
  }
  if (ascent && ascent.railExitMs < MIN_RAIL_EXIT_MS) {
    warnings['slow-rail'] =
      `Leaves the rail at ${railExitText(ascent.railExitMs, format)}, below ${format.show('speed', MIN_RAIL_EXIT_MS)}. Use a longer rail or a motor with more thrust.`;
  }
  if (isTransonic(ascent)) {
    warnings.transonic = `Faster than Mach ${format.fixed(MAX_MODELLED_MACH, 1)}: constant Cd and Barrowman’s CP no longer hold.`;
  }
  const nearest = placed && ascent && adviseDelay(placed.motor, ascent).nearest;
  if (nearest?.tooFarOff) {
    warnings.delay = `The nearest delay, ${format.show('time', nearest.delayS)}, fires ${format.show('time', Math.abs(nearest.lateS))} ${nearest.lateS > 0 ? 'after' : 'before'} apogee, at speed.`;
  }
  if (stability?.overstable) warnings.overstable = 'Overstable – may weathercock (turn into the wind).';
  const impulse = placed?.motor.source === 'custom' && impulseWarning(placed.motor, format);
  if (impulse) warnings.impulse = impulse;
  return warnings;
}

/** What speaks against a motor, in a few words each. */
export function objectionsTo({ motor, loadout, flight }: MotorTrial, format: Format): string[] {
  const { placed, stability } = loadout;
  if (placed?.misfit) return [misfitText(motor, placed.misfit, format)];
  const objections: string[] = [];
  if (stability && stability.state !== 'stable')
    objections.push(`${capitalize(stability.state)} when loaded.`);
  if (flight && flight.outcome !== 'flies') objections.push(`${FAILED_FLIGHTS[flight.outcome].title}.`);
  if (flight?.outcome === 'flies' && flight.railExitMs < MIN_RAIL_EXIT_MS)
    objections.push('Too slow off the rail.');
  if (isTransonic(flight))
    objections.push(`Over Mach ${format.fixed(MAX_MODELLED_MACH, 1)}, beyond this model.`);
  return objections;
}
