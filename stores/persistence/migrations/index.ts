import { createMigrate, type MigrationManifest } from 'redux-persist';
import { is } from 'valibot';
import { RECORDS, type Records } from '@/services/records';
import type { Old } from './old-records';
import { toFormatFour } from './to-format-four';
import { toFormatThree } from './to-format-three';
import { toFormatTwo } from './to-format-two';

export const FORMAT = 4;

/** Each turns the format before it into its own, without changing what it is given. */
const STEPS: Record<number, (old: Old) => Old> = { 2: toFormatTwo, 3: toFormatThree, 4: toFormatFour };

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
