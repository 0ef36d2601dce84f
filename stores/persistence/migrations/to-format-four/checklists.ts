import type { Old } from '../old-records';

export const migrateChecklists = (old: Old): Old => old;
