// Combines set-aside records with those in use.
import type { Records } from '@/services/records';
import { rocketDeleted } from '../events';
import { FRESH_RECORDS, recordsReducer } from '../records-reducer';
import type { Slice } from './pieces';

type Table = Record<string, unknown>;

const SLICES = Object.keys(FRESH_RECORDS) as Slice[];

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Leaves out any setting or checklist that is as a new install has it, since the user did not choose it. */
const chosenIn = (records: Records, slice: Slice): Table => {
  const defaults: Table = FRESH_RECORDS[slice];
  return Object.fromEntries(
    Object.entries(records[slice]).filter(
      ([key, value]) => !(key in defaults && isSame(value, defaults[key])),
    ),
  );
};

/**
 * Has everything of both, and `preferred`'s version of whatever is in both. A rocket is taken whole from one
 * of them, because a mix of two versions' masses would be a rocket that never existed. Its log has the entries of both.
 */
export function merge(preferred: Records, other: Records): Records {
  const rest = Object.keys(preferred.rockets).reduce(
    (records, rocketId) => recordsReducer(records, rocketDeleted({ rocketId, photoUris: [] })),
    other,
  );
  const tables = SLICES.map((slice) => [
    slice,
    { ...preferred[slice], ...rest[slice], ...chosenIn(preferred, slice) },
  ]);

  const log = { ...other.log };
  for (const [rocketId, entries] of Object.entries(preferred.log)) {
    const ids = new Set(entries.map(({ id }) => id));
    log[rocketId] = [...entries, ...(log[rocketId] ?? []).filter(({ id }) => !ids.has(id))];
  }
  return { ...Object.fromEntries(tables), log };
}

/** Whether anything that the user entered in `before` is gone or different in `after`. */
export function replacesAny(before: Records, after: Records): boolean {
  const isKept = (value: unknown, now: unknown): boolean => {
    if (value === now) return true;
    if (!Array.isArray(value) || !Array.isArray(now)) return isSame(value, now);
    const items = new Set(now.map((item) => JSON.stringify(item)));
    return value.every((item) => items.has(JSON.stringify(item)));
  };
  return SLICES.some(
    (slice) =>
      slice !== 'housekeeping' &&
      Object.entries(chosenIn(before, slice)).some(
        ([key, value]) => !isKept(value, (after[slice] as Table)[key]),
      ),
  );
}
