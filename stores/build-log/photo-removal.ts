import { photoFiles } from '@/services/device/photo-files';
import { photosRemoved, removedPhotoUris } from '../housekeeping';
import { saveNow } from '../persistence/thunks';
import type { AppThunk } from '../types';

/** Removes the files of deleted entries, but only once the deletion is stored and past undoing. */
export const removeDiscardedPhotos = (): AppThunk => async (dispatch, getState) => {
  const { records, session } = getState();
  const undoable = new Set(
    removedPhotoUris(Object.values(session.deletions).flatMap((each) => each?.flat() ?? [])),
  );
  const due = records.housekeeping.discardedPhotos.filter((photoUri) => !undoable.has(photoUri));
  if (due.length === 0 || !(await dispatch(saveNow()))) return;

  const results = await Promise.allSettled(due.map((photoUri) => photoFiles.remove(photoUri)));
  // A file that would not go stays listed for the next launch.
  dispatch(photosRemoved(due.filter((_, at) => results[at].status === 'fulfilled')));
};
