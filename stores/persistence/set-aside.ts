// Reads the generations that are not in use. They are kept until the user deletes them.
import { photoUrisOf } from '@/services/build-log/log';
import type { Housekeeping, Instant, Loss, Reading, Records } from '@/services/records';
import { FRESH_RECORDS } from '../records-reducer';
import type { ReadProblem } from '../session';
import type { AppThunk } from '../types';
import { dateOf, mainAndBackup } from './keys';
import { merge } from './merge';
import {
  isSave,
  keysIn,
  readLatestSave,
  readSave,
  skippingFailures,
  type Readable,
  type ReadSave,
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

/** The records' note of what they have taken from each generation, now that they have taken this save. */
export const takenWith = (save: ReadSave, records: Records): Housekeeping['taken'] => ({
  ...save.records.housekeeping.taken,
  ...records.housekeeping.taken,
  [save.generation]: { revision: save.revision, lostPieces: save.lostPieces },
});

/** A set-aside save as it reads today, and the records that were taken from its generation before. */
export interface Contents {
  save: ReadSave;
  taken: Records;
}

async function readContents(
  stores: Readable[],
  generation: number,
  noted?: Reading,
): Promise<Contents | ReadProblem> {
  const save = await readLatestSave(stores, generation);
  if (!isSave(save)) return save ?? 'damaged';
  if (!noted) return { save, taken: FRESH_RECORDS };
  const { revision, lostPieces } = noted;
  const hasMore = revision !== save.revision || lostPieces.some((at) => !save.lostPieces.includes(at));
  const taken = hasMore
    ? await readSave(stores, await keysIn(stores), { generation, revision }, lostPieces)
    : save;
  return { save, taken: isSave(taken) ? taken.records : FRESH_RECORDS };
}

export const readSetAside =
  ({ generation }: SetAside): AppThunk<Contents | ReadProblem> =>
  (_, getState, { stores: { main, backup } }) =>
    readContents(
      backup ? [main, skippingFailures(backup)] : [main],
      generation,
      getState().records.housekeeping.taken[generation],
    ).catch(() => 'failed');

export const lossesIn = ({ isWhole, records }: ReadSave): Loss[] =>
  isWhole ? [] : records.housekeeping.losses;

/** The records as they would be with this data brought back. */
export const withContents = (now: Records, { save, taken }: Contents): Records =>
  merge({ now, aside: save.records, taken }, lossesIn(save));

export const photosIn = ({ log }: Records): string[] => photoUrisOf(Object.values(log).flat());

/** The photos that would be in the logs with all set-aside data back. Null if a log cannot be read, since it may name any. */
export const photosSetAside =
  (): AppThunk<Set<string> | null> =>
  async (dispatch, getState, { stores }) => {
    const all = await dispatch(setAsideIn(mainAndBackup(stores))).catch(() => null);
    const named = new Set<string>();
    for (const aside of all ?? []) {
      const contents = await dispatch(readSetAside(aside));
      if (typeof contents === 'string') return null;
      const { save } = contents;
      const hasLaterKeys = dateOf(save.revision) !== aside.savedAt;
      if (hasLaterKeys || lossesIn(save).some(({ slice }) => slice === 'log')) return null;
      for (const photoUri of photosIn(withContents(getState().records, contents))) named.add(photoUri);
    }
    return all && named;
  };
