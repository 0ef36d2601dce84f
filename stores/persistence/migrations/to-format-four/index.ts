import type { Old } from '../old-records';
import { migrateChecklists } from './checklists';
import { migrateFins } from './fins';
import { migrateFlights } from './flights';
import { migrateMasses } from './masses';
import { migrateMounts } from './mounts';

/** Each takes all the records, and returns them with its own subject in format 4. */
const SUBJECTS = [migrateMasses, migrateFins, migrateMounts, migrateFlights, migrateChecklists];

export const toFormatFour = (old: Old): Old => SUBJECTS.reduce((records, migrate) => migrate(records), old);
