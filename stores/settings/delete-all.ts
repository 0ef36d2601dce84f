import { photoFiles } from '@/services/device/photo-files';
import { printer } from '@/services/device/printer';
import { everythingDeleted } from '../events';
import { reconcileReminder } from '../inventory/reminder';
import type { AppThunk } from '../store';

/** Files go before records: after a kill, what is left can still be seen, and deleted again. */
export const deleteAllData = (): AppThunk => async (dispatch, getState, persistence) => {
  await photoFiles.removeAll();
  await printer.removeExports();
  dispatch(everythingDeleted());
  await Promise.all([persistence.archive?.erase(getState().records), dispatch(reconcileReminder())]);
};
