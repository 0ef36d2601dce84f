import { photoUrisOf } from '@/services/build-log/log';
import { photoFiles } from '@/services/device/photo-files';
import { photosRemoved } from '../housekeeping';
import { photosIn, photosSetAside } from '../persistence/set-aside';
import { saveNow } from '../persistence/thunks';
import type { AppThunk } from '../types';
import { selectJustDeleted } from './selectors';

/** Removes the files of deleted entries, once the deletion is past undoing and no stored records name them. */
export const removeDiscardedPhotos =
  (): AppThunk =>
  async (dispatch, getState, { writer }) => {
    const rocketIds = Object.keys(getState().logActivity.undoable);
    const undoable = new Set(photoUrisOf(rocketIds.flatMap((id) => selectJustDeleted(getState(), id))));
    const due = getState().records.housekeeping.discardedPhotos.filter((photoUri) => !undoable.has(photoUri));
    if (due.length === 0) return;
    // When the storage is full, the files have to go first, to make room for saving their deletion.
    if (!(await dispatch(saveNow())) && getState().session.saveFailure !== 'full') return;
    await writer?.updateBackup();
    const setAside = await dispatch(photosSetAside());
    if (!setAside) return;

    // Bringing back set-aside data can put a deleted photo back in its log.
    const inUse = new Set(photosIn(getState().records));
    const unnamed = due.filter((photoUri) => !inUse.has(photoUri) && !setAside.has(photoUri));
    const results = await Promise.allSettled(unnamed.map((photoUri) => photoFiles.remove(photoUri)));
    // A file that would not go stays listed for the next launch.
    const removed = unnamed.filter((_, at) => results[at].status === 'fulfilled');
    const settled = [...removed, ...due.filter((photoUri) => inUse.has(photoUri))];
    if (settled.length > 0) dispatch(photosRemoved(settled));
  };
