// What the motor picker lists, in order.
import { withMotor, type Loadout } from '../loadout';
import { delayIn, isInProduction, preferring } from '../motors/search';
import type { Motor } from '../records';
import { tryMotor, type MotorTrial, type Ranking } from './ranking';

export type PickerHeading = 'Loaded now' | 'Recommended' | 'Not recommended';

/** A motor that is not yet a trial is flown only when its row is shown. */
export type PickerItem = PickerHeading | MotorTrial | { motor: Motor; askedDelay: string | null };

/** The loaded motor, with the delay that is loaded. */
export const loadedTrial = (loadout: Loadout): MotorTrial | null =>
  loadout.placed && tryMotor(loadout, loadout.placed.motor, loadout.rocket.delay);

const section = (heading: PickerHeading, items: PickerItem[]): PickerItem[] =>
  items.length > 0 ? [heading, ...items] : [];

/** Each motor is ranked with its best delay. One that is loaded otherwise, or is not ranked, gets a row of its own. */
export function rankedItems({ recommended, others }: Ranking, loaded: MotorTrial | null): PickerItem[] {
  const rest = section(
    'Not recommended',
    others.map(({ motor }) => ({ motor, askedDelay: null })),
  );
  const hasRow =
    !loaded ||
    ([...recommended, ...others].some(({ motor }) => motor === loaded.motor) &&
      loaded.delay === tryMotor(loaded.loadout, loaded.motor).delay);
  return hasRow
    ? [...recommended, ...rest]
    : ['Loaded now', loaded, ...section('Recommended', recommended), ...rest];
}

/**
 * Those that fit and are in production come first.
 * Each has the delay that the search names, or else the loaded motor has its own.
 */
export function foundItems(loadout: Loadout, found: readonly Motor[], query: string): PickerItem[] {
  const { selectedMotorId, delay } = loadout.rocket;
  const asked = delayIn(query);
  return preferring(found, (motor) => isInProduction(motor) && !withMotor(loadout, motor).placed?.misfit).map(
    (motor) => ({ motor, askedDelay: asked ?? (motor.id === selectedMotorId ? delay : null) }),
  );
}
