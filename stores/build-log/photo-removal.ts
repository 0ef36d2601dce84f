import { photoFiles } from '@/services/device/photo-files';
import { photosRemoved } from '../housekeeping';
import { saveNow } from '../persistence/thunks';
import type { AppThunk } from '../types';
import { selectUndoablePhotoUris } from './selectors';

/** Removes the files of deleted entries, but only once the deletion is stored and past undoing. */
export const removeDiscardedPhotos = (): AppThunk => async (dispatch, getState) => {
  const undoable = new Set(selectUndoablePhotoUris(getState()));
  const due = getState().records.housekeeping.discardedPhotos.filter((photoUri) => !undoable.has(photoUri));
  if (due.length === 0 || !(await dispatch(saveNow()))) return;

  const results = await Promise.allSettled(due.map((photoUri) => photoFiles.remove(photoUri)));
  // A file that would not go stays listed for the next launch.
  dispatch(photosRemoved(due.filter((_, at) => results[at].status === 'fulfilled')));
};
