import type { Old } from '../old-records';

export const migrateHousekeeping = (old: Old): Old => ({
  ...old,
  housekeeping: { ...old.housekeeping, taken: {} },
});
