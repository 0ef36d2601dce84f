import type { Old } from '../old-records';

export function housekeepingOf(old: Old): Old {
  const housekeeping = { ...old.housekeeping, losses: [], erasedBefore: null };
  delete housekeeping.superseded;
  return housekeeping;
}
