import { withFields, type Old } from '../old-records';

export const migrateFlights = (old: Old): Old => ({
  ...old,
  rockets: withFields(old.rockets, () => ({ targetApogeeM: null })),
});
