// Reads the generations that are not in use. They are kept until the user brings them back or deletes them.
import { photoUrisOf } from '@/services/build-log/log';
import type { Instant, Records } from '@/services/records';
import type { AppThunk } from '../types';
import { dateOf, mainAndBackup } from './keys';
import {
  isSave,
  keysIn,
  orFailed,
  readLatestSave,
  skippingFailures,
  type Readable,
  type ReadResult,
} from './read-save';

export interface SetAside {
  generation: number;
  /** The time of its latest key. */
  savedAt: Instant;
}

const setAsideIn =
  (stores: Readable[]): AppThunk<SetAside[]> =>
  async (_, getState, { writer }) => {
    const keys = await keysIn(stores);
    const erasedBefore = getState().records.housekeeping.erasedBefore ?? -Infinity;
    return keys
      .filter(({ generation }, at) => generation !== keys[at - 1]?.generation)
      .filter(({ generation }) => generation !== writer?.generation && generation >= erasedBefore)
      .map(({ generation, revision }) => ({ generation, savedAt: dateOf(revision) }));
  };

export const listSetAside =
  (): AppThunk<SetAside[]> =>
  (dispatch, _, { stores }) =>
    dispatch(setAsideIn(mainAndBackup(stores).map(skippingFailures)));

export const readSetAside =
  ({ generation }: SetAside): AppThunk<ReadResult> =>
  (_, __, { stores: { main, backup } }) =>
    orFailed(readLatestSave(backup ? [main, skippingFailures(backup)] : [main], generation));

/** True if the save that was read is all that the generation holds. */
export const holdsEverything = (result: ReadResult, { savedAt }: SetAside): boolean =>
  isSave(result) && result.isWhole && dateOf(result.revision) === savedAt;

export const photosIn = ({ log }: Records): string[] => photoUrisOf(Object.values(log).flat());

/** The photos that set-aside records name. Null if some cannot be read, since those may name any. */
export const photosSetAside =
  (): AppThunk<Set<string> | null> =>
  async (dispatch, _, { stores }) => {
    const all = await dispatch(setAsideIn(mainAndBackup(stores))).catch(() => null);
    const named = new Set<string>();
    for (const aside of all ?? []) {
      const result = await dispatch(readSetAside(aside));
      if (!isSave(result) || !holdsEverything(result, aside)) return null;
      for (const photoUri of photosIn(result.records)) named.add(photoUri);
    }
    return all && named;
  };
