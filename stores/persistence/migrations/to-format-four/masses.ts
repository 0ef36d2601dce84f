import type { Old } from '../old-records';

export const migrateMasses = (old: Old): Old => old;
