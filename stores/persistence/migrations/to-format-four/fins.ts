import type { Old } from '../old-records';

export const migrateFins = (old: Old): Old => old;
