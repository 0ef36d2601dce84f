// How figures are put into words, so that the screens and the flight card always agree.
import { dragText } from '../build-log/matching';
import type { Loadout } from '../loadout';
import type { Misfit } from '../motors/placement';
import type { Motor, Rocket, Site } from '../records';
import { roundMargin, type StabilityResult } from '../stability';
import { capitalize, shorten } from '../text';
import type { Format } from '../units';
import { MAX_DELAY_ERROR_S, type Ejection, type TimedDelay } from './delay';
import { LEAST_LIGHT_RAIL_EXIT_MS, LEAST_RAIL_EXIT_MS, MIN_RAIL_EXIT_MS } from './rail';

export const marginText = (calibers: number, format: Format): string =>
  format.fixed(roundMargin(calibers), 2);

export const marginLabel = (
  { calibers, state }: Pick<StabilityResult, 'calibers' | 'state'>,
  format: Format,
): string => `${marginText(calibers, format)} cal ${capitalize(state)}`;

export const marginBasis = ({ placed }: Loadout): string =>
  placed ? `with ${shorten(placed.motor.commonName, 24)}` : 'without motor';

/** A speed just under a limit is rounded down, so that it never reads as the limit itself. */
export function railExitText(railExitMs: number, format: Format): string {
  const tenth = format.unit('speed').size / 10;
  const limit =
    [LEAST_LIGHT_RAIL_EXIT_MS, LEAST_RAIL_EXIT_MS, MIN_RAIL_EXIT_MS].find((each) => railExitMs < each) ??
    Infinity;
  return format.show('speed', Math.min(railExitMs, (Math.round(limit / tenth) - 1) * tenth));
}

/** Rounded down, for the same reason. */
export const ratioText = (ratio: number, format: Format): string =>
  `${format.fixed(Math.floor(ratio * 10) / 10, 1)} : 1`;

/** Just past the limit it is rounded up, for the same reason. */
export function timingText({ lateS }: TimedDelay, format: Format): string {
  const offS = Math.abs(lateS);
  if (offS < 0.05) return 'on time';
  return `${format.fixed(offS > MAX_DELAY_ERROR_S ? Math.max(offS, MAX_DELAY_ERROR_S + 0.1) : offS, 1)} s ${lateS > 0 ? 'late' : 'early'}`;
}

const NO_DELAY = { none: 'No ejection charge', untimed: 'Delay not known', unknown: 'No delay suits it' };

export const delayText = (ejection: Ejection, format: Format): string =>
  ejection.kind === 'timed'
    ? `${format.show('time', ejection.chosen.delayS)} delay, ${timingText(ejection.chosen, format)}`
    : NO_DELAY[ejection.kind];

/** The rail and the field. */
export function padText(
  {
    rocket,
    site,
  }: { rocket: Pick<Rocket, 'railLength'> & Partial<Pick<Rocket, 'guideHeightMm'>>; site: Site },
  format: Format,
): string {
  const { elevationM, temperatureC } = site;
  const height = elevationM === 0 ? 'sea level' : `field at ${format.show('altitude', elevationM)}`;
  const day = temperatureC === null ? 'standard day' : format.show('temperature', temperatureC);
  const guide =
    rocket.guideHeightMm == null ? '' : `, guide ${format.show('length', rocket.guideHeightMm)} up`;
  return `${format.show('rail', rocket.railLength)} rail${guide} · ${height}, ${day}`;
}

/** What a flight was worked out for. */
export const conditionsText = (loadout: Loadout, format: Format): string =>
  `${padText(loadout, format)} · ${dragText(loadout, format)}`;

export function misfitText(motor: Motor, misfit: Misfit, format: Format): string {
  const wide = format.show('motorDiameter', motor.diameterMm);
  switch (misfit.cause) {
    case 'too-wide':
      return `Too wide: a ${wide} motor in a ${format.show('motorDiameter', misfit.airframeMm, 2)} airframe.`;
    case 'too-long':
      return 'Too long: it would run into the nose.';
    case 'outside':
      return 'It would lie wholly behind the tail.';
    case 'wider-than-mount':
      return `Too wide: a ${wide} motor in a ${format.show('motorDiameter', misfit.mountMm)} mount.`;
    case 'longer-than-mount':
      return `Too long: ${format.show('length', motor.lengthMm)}, and the mount takes ${format.show('length', misfit.mountMm)}.`;
  }
}

export const impulseText = (curveNs: number, statedNs: number, format: Format): string =>
  `The curve gives ${format.show('impulse', curveNs)}, more than 5 % off the stated ${format.show('impulse', statedNs)}. The curve’s value is used.`;
