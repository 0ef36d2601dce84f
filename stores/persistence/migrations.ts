import { createMigrate, type MigrationManifest } from 'redux-persist';
import { is } from 'valibot';
import { RECORDS, type Records } from '@/services/records';

export const FORMAT = 2;

/** Records of an earlier format have no type any more. What comes out is checked. */
type Old = Record<string, any>;

/** Each turns the format before it into its own, without changing what it is given. */
const STEPS: Record<number, (old: Old) => Old> = {
  2: (old) => ({
    ...old,
    housekeeping: { ...old.housekeeping, restoredFrom: null, superseded: [] },
  }),
};

const migrate = createMigrate(
  Object.fromEntries(
    Object.entries(STEPS).map(([format, step]) => [
      format,
      (state: Old) => ({ records: step(state.records) }),
    ]),
  ) as unknown as MigrationManifest,
);

/** In today's format, or null if they do not have its shape. */
export async function upToDate(stored: object, format: number): Promise<Records | null> {
  const state = { records: stored, _persist: { version: format, rehydrated: false } };
  const migrated: Old | null | undefined = await migrate(state, FORMAT).catch(() => null);
  const records: unknown = migrated?.records;
  return is(RECORDS, records) ? records : null;
}
