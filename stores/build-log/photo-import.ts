import {
  photoUriFor,
  UnreadablePhotoError,
  type PhotoSource,
  type PickedPhoto,
} from '@/services/build-log/photos';
import { toWallTime } from '@/services/dates';
import { photoFiles } from '@/services/device/photo-files';
import { photoPicker } from '@/services/device/photo-picker';
import { newId } from '@/services/device/system';
import { MAX_PHOTOS_PER_PICK } from '@/services/limits';
import { entrySaved } from '../events';
import { housekeepingChanged } from '../housekeeping';
import { saveNow } from '../persistence/thunks';
import { selectRocket } from '../rockets/selectors';
import { photoImportChanged } from '../session';
import type { AppThunk } from '../types';

const importPhoto =
  (rocketId: string, photo: PickedPhoto): AppThunk =>
  async (dispatch, getState) => {
    const id = newId();
    const photoUri = photoUriFor(id);
    const photoSize = await photoFiles.store(photo.uri, photoUri);
    const rocket = selectRocket(getState(), rocketId);
    // The rocket may have been deleted while its photos were being copied.
    if (!rocket) return photoFiles.remove(photoUri);
    const at = photo.takenAt ?? toWallTime(new Date());
    dispatch(
      entrySaved({
        id,
        rocketId,
        kind: 'photo',
        text: null,
        photoUri,
        photoSize,
        stage: rocket.lastStage,
        at,
      }),
    );
    await dispatch(saveNow());
  };

const importPhotos =
  (rocketId: string, photos: PickedPhoto[]): AppThunk =>
  async (dispatch) => {
    const total = photos.length;
    const unreadable: string[] = [];
    const unsaved: string[] = [];
    if (total > MAX_PHOTOS_PER_PICK) {
      dispatch(photoImportChanged({ rocketId, status: 'too-many', total }));
    } else {
      // One at a time: each is decoded at full size.
      for (const [done, photo] of photos.entries()) {
        dispatch(photoImportChanged({ rocketId, status: 'running', done, total }));
        await dispatch(importPhoto(rocketId, photo)).catch((error: unknown) =>
          (error instanceof UnreadablePhotoError ? unreadable : unsaved).push(photo.name),
        );
      }
      const added = total - unreadable.length - unsaved.length;
      dispatch(
        photoImportChanged(
          added < total ? { rocketId, status: 'incomplete', added, unreadable, unsaved } : null,
        ),
      );
    }
    await Promise.allSettled(photos.map((photo) => photoPicker.release(photo)));
  };

export const addPhotos =
  (rocketId: string, source: PhotoSource): AppThunk =>
  async (dispatch) => {
    // Android may kill the app while the picker is open, so this and any draft are stored first.
    dispatch(housekeepingChanged({ pickingForRocketId: rocketId }));
    await dispatch(saveNow());
    const picked = await photoPicker.pick(source).catch(() => 'picker-failed' as const);
    dispatch(housekeepingChanged({ pickingForRocketId: null }));
    if (typeof picked === 'string') dispatch(photoImportChanged({ rocketId, status: picked }));
    else if (picked.length) await dispatch(importPhotos(rocketId, picked));
  };

export const recoverPickedPhotos = (): AppThunk => async (dispatch, getState) => {
  const rocketId = getState().records.housekeeping.pickingForRocketId;
  if (rocketId === null) return;
  await dispatch(importPhotos(rocketId, await photoPicker.recover().catch(() => [])));
  dispatch(housekeepingChanged({ pickingForRocketId: null }));
};
