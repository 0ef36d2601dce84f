// What the user can do with set-aside data.
import type { Instant, Loss } from '@/services/records';
import { removeDiscardedPhotos } from '../build-log/photo-removal';
import { recordsReplaced } from '../events';
import type { AppThunk } from '../types';
import { dateOf, mainAndBackup, prefixOf, removeKeys } from './keys';
import { merge, replacesAny } from './merge';
import type { ReadProblem } from '../session';
import { isSave } from './read-save';
import { holdsEverything, readSetAside, type SetAside } from './set-aside';
import { saveNow } from './thunks';

export const deleteSetAside =
  ({ generation }: SetAside): AppThunk =>
  async (dispatch, _, { stores }) => {
    for (const store of mainAndBackup(stores))
      await removeKeys(store, (key) => key.startsWith(prefixOf(generation)));
    await dispatch(removeDiscardedPhotos());
  };

export type BroughtBack = { savedAt: Instant; losses: Loss[]; replacedSome: boolean } | ReadProblem;

/**
 * Adds set-aside data to the records in use. If it is whole, it wins where both have the same thing, and the
 * records as they were are set aside in turn. If it is damaged, it only adds what they lack, and stays aside.
 */
export const bringBack =
  (aside: SetAside): AppThunk<BroughtBack> =>
  async (dispatch, getState, { writer }) => {
    const save = await dispatch(readSetAside(aside));
    if (!isSave(save)) return save ?? 'damaged';
    if (!(await dispatch(saveNow()))) return 'failed';

    const { records } = getState();
    const { isWhole } = save;
    const merged = isWhole ? merge(save.records, records) : merge(records, save.records);
    const replacedSome = replacesAny(records, merged);
    if (replacedSome) writer?.startGeneration();
    const housekeeping = isWhole ? { ...records.housekeeping, losses: [] } : records.housekeeping;
    dispatch(recordsReplaced({ ...merged, housekeeping }));
    if ((await dispatch(saveNow())) && holdsEverything(save, aside)) await dispatch(deleteSetAside(aside));
    return {
      savedAt: dateOf(save.revision),
      losses: isWhole ? [] : save.records.housekeeping.losses,
      replacedSome,
    };
  };
