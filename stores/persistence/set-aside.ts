// Generations other than the one in use: data that could not be read, kept until the user decides.
import type { KeyValueStore, RecordStores } from '@/services/device/contracts';
import type { Instant, Records } from '@/services/records';
import { recordsReplaced, rocketDeleted } from '../events';
import { FRESH_RECORDS, recordsReducer } from '../records-reducer';
import type { AppThunk } from '../types';
import { removeKeys } from './archive';
import { attempt, isCopy, readLatest, type Found, type ReadProblem } from './copies';
import { surveyFormatOne } from './format-one';
import { dateOf, parseKeys, prefixOf, type Key } from './keys';
import { saveNow } from './thunks';

export interface SetAside extends Pick<Key, 'prefix' | 'isFormatOne'> {
  savedAt: Instant;
}

const everyStore = ({ main, formatOne }: RecordStores): KeyValueStore[] => [...new Set([main, ...formatOne])];

export const listSetAside =
  (): AppThunk<SetAside[]> =>
  async (_, getState, { stores, archive }) => {
    const listings = await Promise.all(everyStore(stores).map((store) => store.keys().catch(() => [])));
    const seen = new Set(getState().records.housekeeping.superseded.map(({ prefix }) => prefix));
    seen.add(prefixOf(archive?.generation ?? 0));
    return parseKeys(listings.flat())
      .filter(({ prefix, revision }) => revision > 0 && !seen.has(prefix) && seen.add(prefix))
      .map(({ prefix, isFormatOne, revision }) => ({
        prefix,
        isFormatOne,
        savedAt: dateOf(revision),
      }));
  };

export const deleteSetAside =
  ({ prefix }: SetAside): AppThunk =>
  async (_, __, { stores }) => {
    for (const store of everyStore(stores)) await removeKeys(store, (key) => key.startsWith(prefix));
  };

/** A rocket comes back whole: mixing two versions' masses would make one that never existed. */
function joined(current: Records, found: Records): Records {
  const others = Object.keys(found.rockets).reduce(
    (records, rocketId) => recordsReducer(records, rocketDeleted({ rocketId, photoUris: [] })),
    current,
  );
  const tables = Object.entries(found).map(([slice, table]) => [
    slice,
    { ...others[slice as keyof Records], ...table },
  ]);
  return { ...Object.fromEntries(tables), settings: current.settings, housekeeping: current.housekeeping };
}

const overlaps = (current: Records, found: Records): boolean =>
  (['rockets', 'motors', 'parts', 'templates'] as const).some((slice) =>
    Object.keys(found[slice]).some(
      (id) =>
        id in current[slice] &&
        JSON.stringify(current[slice][id]) !== JSON.stringify(FRESH_RECORDS[slice][id]),
    ),
  );

export type Recovery = { savedAt: Instant; replacedSome: boolean } | ReadProblem;

/** Adds it to the records in use. If that replaces any of them, they are set aside in their turn. */
export const recoverSetAside =
  (aside: SetAside): AppThunk<Recovery> =>
  async (dispatch, getState, { stores, archive }) => {
    const read = async (store: KeyValueStore): Promise<Found> =>
      aside.isFormatOne
        ? (await surveyFormatOne(store, aside.prefix)).found
        : attempt(readLatest(store, aside.prefix));
    const all = await Promise.all(everyStore(stores).map(read));
    const [copy] = all.filter(isCopy).sort((a, b) => b.revision - a.revision);
    if (!copy) return all.find((found) => typeof found === 'string') ?? 'damaged';
    if (!(await dispatch(saveNow()))) return 'failed';

    const { records } = getState();
    const replacedSome = overlaps(records, copy.records);
    if (replacedSome) archive?.startGeneration();
    dispatch(recordsReplaced(joined(records, copy.records)));
    const savedAt = dateOf(copy.revision);
    // A later save of it that still cannot be read stays aside.
    if ((await dispatch(saveNow())) && savedAt === aside.savedAt) await dispatch(deleteSetAside(aside));
    return { savedAt, replacedSome };
  };
