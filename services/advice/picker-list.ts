// What the motor picker lists, in order.
import type { Loadout } from '../loadout';
import { delayIn } from '../motors/search';
import type { Motor } from '../records';
import { tryMotor, type MotorTrial, type Ranking } from './ranking';

export type PickerHeading = 'Loaded now' | 'Recommended' | 'Near misses' | 'Not recommended';

/** A motor that is not yet a trial is flown only when its row is shown. */
export type PickerItem = PickerHeading | MotorTrial | { motor: Motor; askedDelay: string | null };

/** The loaded motor, with the delay that is loaded. */
export const loadedTrial = (loadout: Loadout): MotorTrial | null =>
  loadout.placed && tryMotor(loadout, loadout.placed.motor, loadout.rocket.delay);

const section = (heading: PickerHeading, items: PickerItem[]): PickerItem[] =>
  items.length > 0 ? [heading, ...items] : [];

/** Each motor is ranked with its best delay, so one that is loaded with another gets a row of its own. */
export function rankedItems(loadout: Loadout, { recommended, nearMisses, others }: Ranking): PickerItem[] {
  const loaded = loadedTrial(loadout);
  const ranked = [
    ...section('Near misses', nearMisses),
    ...section(
      'Not recommended',
      others.map((motor) => ({ motor, askedDelay: null })),
    ),
  ];
  if (!loaded || loaded.delay === tryMotor(loadout, loaded.motor).delay) return [...recommended, ...ranked];
  return ['Loaded now', loaded, ...section('Recommended', recommended), ...ranked];
}

/** Each with the delay that the search names, or else the loaded motor with its own. */
export function foundItems({ rocket }: Loadout, found: readonly Motor[], query: string): PickerItem[] {
  const asked = delayIn(query);
  return found.map((motor) => ({
    motor,
    askedDelay: asked ?? (motor.id === rocket.selectedMotorId ? rocket.delay : null),
  }));
}
