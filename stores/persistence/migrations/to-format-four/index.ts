import type { Old } from '../old-records';
import { migrateChecklists } from './checklists';
import { keepDroppedMotors } from './dropped-motors';
import { migrateFlights } from './flights';
import { migrateHousekeeping } from './housekeeping';
import { migrateMasses } from './masses';
import { migrateMounts } from './mounts';

/** Each takes all the records, and returns them with its own subject in format 4. */
const SUBJECTS = [
  migrateMasses,
  keepDroppedMotors,
  migrateMounts,
  migrateFlights,
  migrateChecklists,
  migrateHousekeeping,
];

export const toFormatFour = (old: Old): Old => SUBJECTS.reduce((records, migrate) => migrate(records), old);
