// What the user can do with set-aside data.
import type { Loss } from '@/services/records';
import { removeDiscardedPhotos } from '../build-log/photo-removal';
import { recordsReplaced } from '../events';
import { housekeepingChanged } from '../housekeeping';
import type { ReadProblem } from '../session';
import type { AppThunk } from '../types';
import { isSame } from './merge';
import { lossesIn, readSetAside, takenWith, withContents, type SetAside } from './set-aside';
import { saveNow } from './thunks';

export type Inspection = { canAdd: boolean; losses: Loss[] } | ReadProblem;

export const inspectSetAside =
  (aside: SetAside): AppThunk<Inspection> =>
  async (dispatch, getState) => {
    const contents = await dispatch(readSetAside(aside));
    if (typeof contents === 'string') return contents;
    const { records } = getState();
    return { canAdd: !isSame(withContents(records, contents), records), losses: lossesIn(contents.save) };
  };

/** Adds what it can to the records in use, and erases nothing. False if the data could not be read. */
export const bringBack =
  (aside: SetAside): AppThunk<boolean> =>
  async (dispatch, getState) => {
    const contents = await dispatch(readSetAside(aside));
    if (typeof contents === 'string') return false;
    const { records } = getState();
    const housekeeping = {
      ...records.housekeeping,
      ...(contents.save.isWhole && { losses: [], restoredFrom: null }),
      taken: takenWith(contents.save, records),
    };
    dispatch(recordsReplaced({ ...withContents(records, contents), housekeeping }));
    await dispatch(saveNow());
    return true;
  };

/** False, with nothing deleted, while it is the only stored copy of something that is in use. */
export const deleteSetAside =
  ({ generation }: SetAside): AppThunk<boolean> =>
  async (dispatch, getState, { writer }) => {
    await dispatch(saveNow());
    // The note of what was taken is saved along with it, so if the note is stored, so are those records.
    const { [generation]: noted, ...others } = getState().records.housekeeping.taken;
    if (!isSame(noted, writer?.stored?.records.housekeeping.taken[generation])) return false;

    await writer?.erase(generation);
    dispatch(housekeepingChanged({ taken: others }));
    await dispatch(saveNow());
    await dispatch(removeDiscardedPhotos());
    return true;
  };
