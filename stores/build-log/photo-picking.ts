// Android may kill the app, or only its Activity, while a picker is open.
import type { PhotoSource } from '@/services/build-log/photos';
import { instantNow } from '@/services/dates';
import { photoPicker } from '@/services/device/photo-picker';
import { housekeepingChanged, importsInterrupted } from '../housekeeping';
import { saveNow } from '../persistence/thunks';
import { photoImportChanged } from './activity';
import type { AppThunk, SyncThunk } from '../types';
import type { PhotoTarget } from './add-photo';
import { importPhotos } from './photo-import';

const endPicking =
  (since: string): SyncThunk =>
  (dispatch, getState) => {
    if (getState().records.housekeeping.picking?.since === since)
      dispatch(housekeepingChanged({ picking: null }));
  };

export const addPhotos =
  (target: PhotoTarget, source: PhotoSource): AppThunk =>
  async (dispatch) => {
    // This mark is stored along with any draft, and stands until the photo is in the log.
    const since = instantNow();
    dispatch(housekeepingChanged({ picking: { ...target, isCamera: source === 'camera', since } }));
    const picked = await photoPicker.pick(source, dispatch(saveNow())).catch(() => 'picker-failed' as const);
    if (typeof picked === 'string')
      dispatch(
        photoImportChanged({
          rocketId: target.rocketId,
          photoImport: { status: picked, noteId: target.noteId },
        }),
      );
    else if (picked.length) await dispatch(importPhotos(target, picked));
    dispatch(endPicking(since));
  };

/** A result whose Activity was destroyed never reaches `pick`. True if there was one. */
export const collectUndelivered = (): AppThunk<boolean> => async (dispatch, getState) => {
  const { picking } = getState().records.housekeeping;
  const photos = picking ? await photoPicker.undelivered().catch(() => []) : [];
  if (!picking || photos.length === 0) return false;
  await dispatch(importPhotos(picking, photos));
  dispatch(endPicking(picking.since));
  return true;
};

/** At launch: takes in the photo that the camera left, and clears the cache of originals, which have their GPS tags. */
export const recoverPickedPhotos = (): AppThunk => async (dispatch, getState) => {
  const { picking } = getState().records.housekeeping;
  dispatch(importsInterrupted());
  const { all, shot } = await photoPicker.leftovers(picking?.isCamera ? picking.since : null);
  if (picking && !(await dispatch(collectUndelivered())) && shot)
    await dispatch(importPhotos(picking, [shot]));
  if (picking) dispatch(endPicking(picking.since));
  await Promise.allSettled(all.map((photo) => photoPicker.release(photo)));
};
