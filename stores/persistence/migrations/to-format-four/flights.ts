import type { Old } from '../old-records';

export const migrateFlights = (old: Old): Old => old;
