import { photoUriFor, UnreadablePhotoError, type PickedPhoto } from '@/services/build-log/photos';
import { photoPicker } from '@/services/device/photo-picker';
import { newId } from '@/services/device/system';
import { MAX_PHOTOS_PER_PICK } from '@/services/limits';
import { importRecorded } from '../housekeeping';
import { saveNow } from '../persistence/thunks';
import { selectRocket } from '../rockets/selectors';
import type { AppThunk } from '../types';
import { photoImportChanged, type ImportResult } from './activity';
import { addPhoto, type PhotoTarget } from './add-photo';

export const importPhotos =
  (target: PhotoTarget, photos: PickedPhoto[]): AppThunk =>
  async (dispatch, getState, { inPhotoQueue }) => {
    const { rocketId, noteId } = target;
    const total = photos.length;
    const ids = photos.map(() => newId());
    const result: ImportResult = {
      status: 'finished',
      noteId,
      total,
      addedIds: [],
      skipped: 0,
      unreadable: [],
      unsaved: [],
    };
    // Stored with each entry, so that after a kill the next launch knows what came in and which file is astray.
    const record = (done: number): Promise<boolean> => {
      const pending = photos.map((photo, at) => photoUriFor(ids[at], photo)).slice(done);
      dispatch(
        importRecorded({
          rocketId,
          record: done < total ? { total, added: result.addedIds.length, pending } : null,
        }),
      );
      return dispatch(saveNow());
    };

    if (total > MAX_PHOTOS_PER_PICK)
      dispatch(photoImportChanged({ rocketId, photoImport: { status: 'too-many', noteId, total } }));
    else {
      for (const [done, photo] of photos.entries()) {
        if (!selectRocket(getState(), rocketId)) break;
        dispatch(photoImportChanged({ rocketId, photoImport: { status: 'running', noteId, done, total } }));
        await record(done);
        try {
          // One at a time in the whole app: each is decoded at full size.
          const addedId = await inPhotoQueue(() => dispatch(addPhoto(target, photo, ids[done])));
          if (addedId) result.addedIds.push(addedId);
          else result.skipped++;
        } catch (error) {
          (error instanceof UnreadablePhotoError ? result.unreadable : result.unsaved).push(photo.name);
        }
      }
      const speaksForItself = result.addedIds.length === total && (total === 1 || noteId !== null);
      dispatch(photoImportChanged({ rocketId, photoImport: speaksForItself ? null : result }));
      await record(total);
    }
    await Promise.allSettled(photos.map((photo) => photoPicker.release(photo)));
  };
