import type { Old } from '../old-records';

export const runsOf = (old: Old, _migrated: Old): Old => old.runs;
