import { atClock, clockOf, dayOf, onDay } from '@/services/dates';
import type { WallTime } from '@/services/records';
import type { Format } from '@/services/units';

export interface MomentFieldProps {
  label: string;
  /** The part of the value that this field shows and changes. */
  mode: 'date' | 'time';
  value: WallTime;
  onChange: (value: WallTime) => void;
  format: Format;
}

export const MOMENT_PARTS = {
  date: { read: dayOf, write: onDay },
  time: { read: clockOf, write: atClock },
};
