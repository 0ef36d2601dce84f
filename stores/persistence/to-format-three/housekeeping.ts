import type { Old } from '../old-records';

export const housekeepingOf = (old: Old): Old => old.housekeeping;
