import { photoFiles } from '@/services/device/photo-files';
import { printer } from '@/services/device/printer';
import { everythingDeleted } from '../events';
import { housekeepingChanged, photosRemoved } from '../housekeeping';
import { reconcileReminder } from '../inventory/reminder';
import { saveNow } from '../persistence/thunks';
import { sessionChanged } from '../session';
import type { AppThunk } from '../types';

/** One commit empties the records and condemns the photos, so after a kill the next launch finishes the job. */
export const deleteAllData =
  (): AppThunk =>
  async (dispatch, getState, { purge }) => {
    const discardedPhotos = await photoFiles.list();
    dispatch(everythingDeleted());
    dispatch(housekeepingChanged({ discardedPhotos }));
    // A full disk may refuse this until the photos have gone.
    await dispatch(saveNow());
    const files = Promise.all([photoFiles.removeAll(), printer.removeExports()]);
    await files.then(() => dispatch(photosRemoved(discardedPhotos))).finally(purge);
    await dispatch(reconcileReminder());
    dispatch(sessionChanged({ emptied: getState().records }));
  };
