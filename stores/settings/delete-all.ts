import { photoFiles } from '@/services/device/photo-files';
import { printer } from '@/services/device/printer';
import { everythingDeleted } from '../events';
import { housekeepingChanged, photosRemoved } from '../housekeeping';
import { reconcileReminder } from '../inventory/reminder';
import { saveNow } from '../persistence/thunks';
import { sessionChanged } from '../session';
import type { AppThunk } from '../types';

/** One save empties the records and notes what else has to go, so after a kill the next launch finishes the job. */
export const deleteAllData =
  (): AppThunk =>
  async (dispatch, getState, { writer, purge }) => {
    const [exportsRemoval] = await Promise.allSettled([printer.removeExports()]);
    const discardedPhotos = await photoFiles.list();
    dispatch(everythingDeleted());
    dispatch(housekeepingChanged({ discardedPhotos, erasedBefore: writer?.startGeneration() ?? null }));
    // Full storage may refuse this save. The removals go ahead regardless, and make room for the one after them.
    await dispatch(saveNow());
    await photoFiles
      .removeAll()
      .then(() => dispatch(photosRemoved(discardedPhotos)))
      .finally(purge);
    await dispatch(saveNow());
    await dispatch(reconcileReminder());
    if (exportsRemoval.status === 'rejected') throw exportsRemoval.reason;
    dispatch(sessionChanged({ emptied: getState().records }));
  };
