import { photoUriFor, UnreadablePhotoError, type PickedPhoto } from '@/services/build-log/photos';
import { dayOf, toWallTime } from '@/services/dates';
import { photoFiles } from '@/services/device/photo-files';
import { photoPicker } from '@/services/device/photo-picker';
import { newId } from '@/services/device/system';
import { MAX_PHOTOS_PER_PICK } from '@/services/limits';
import type { LogEntry } from '@/services/records';
import { entriesSaved } from '../events';
import { importRecorded } from '../housekeeping';
import { saveNow } from '../persistence/thunks';
import { selectRocket } from '../rockets/selectors';
import { photoImportChanged, type ImportResult } from './activity';
import type { AppThunk } from '../types';
import { selectEntries, selectEntry } from './selectors';

/** A rocket's log, or one of its notes. */
export interface PhotoTarget {
  rocketId: string;
  noteId: string | null;
}

async function fingerprintOfStored(photoUri: string | null): Promise<string | null> {
  const opened = await photoFiles.open(photoUri ?? '');
  return opened && photoFiles.fingerprint(opened.uri).finally(opened.close);
}

/** Release 1.0 kept no fingerprints. Its photos of the same second are compared with the new one as both were stored. */
async function unmarkedTwin(
  entries: readonly LogEntry[],
  { takenAt }: PickedPhoto,
  photoUri: string,
): Promise<LogEntry | undefined> {
  for (const entry of entries.filter(
    ({ kind, fingerprint, at }) => kind === 'photo' && !fingerprint && at === takenAt,
  )) {
    if ((await fingerprintOfStored(entry.photoUri)) === (await fingerprintOfStored(photoUri))) return entry;
  }
  return undefined;
}

/** Gives the new entry, or the one that has this picture already; or null if the rocket has been deleted meanwhile. */
const entryFor =
  ({ rocketId, noteId }: PhotoTarget, photo: PickedPhoto, id: string): AppThunk<LogEntry | null> =>
  async (_, getState) => {
    const photoUri = photoUriFor(id, photo);
    const fingerprint = await photoFiles
      .fingerprint(photo.uri)
      .catch(() => Promise.reject(new UnreadablePhotoError()));
    const known = selectEntries(getState(), rocketId).find((entry) => entry.fingerprint === fingerprint);
    if (known?.photoUri) {
      // Picking a photo again is also how a missing file is put back.
      const opened = await photoFiles.open(known.photoUri);
      if (opened) opened.close();
      else await photoFiles.store(photo.uri, known.photoUri);
      return known;
    }

    const photoSize = await photoFiles.store(photo.uri, photoUri);
    const twin = await unmarkedTwin(selectEntries(getState(), rocketId), photo, photoUri);
    const rocket = selectRocket(getState(), rocketId);
    if (twin || !rocket) return photoFiles.remove(photoUri).then(() => twin ?? null);

    const now = toWallTime(new Date());
    const at = photo.takenAt ?? now;
    // The stage in use says nothing about another day's work. A note's photo takes the note's stage on saving.
    const stage = dayOf(at) === dayOf(now) && !noteId ? rocket.lastStage : null;
    return { id, rocketId, kind: 'photo', text: null, photoUri, photoSize, noteId, fingerprint, stage, at };
  };

export const importPhotos =
  (target: PhotoTarget, photos: PickedPhoto[]): AppThunk =>
  async (dispatch, getState, { inPhotoQueue }) => {
    const { rocketId, noteId } = target;
    const total = photos.length;
    const ids = photos.map(() => newId());
    const result: ImportResult = {
      status: 'finished',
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
      dispatch(photoImportChanged({ rocketId, photoImport: { status: 'too-many', total } }));
    else {
      for (const [done, photo] of photos.entries()) {
        if (!selectRocket(getState(), rocketId)) break;
        dispatch(photoImportChanged({ rocketId, photoImport: { status: 'running', done, total } }));
        await record(done);
        try {
          // One at a time in the whole app: each is decoded at full size.
          const entry = await inPhotoQueue(() => dispatch(entryFor(target, photo, ids[done])));
          if (entry?.id === ids[done]) {
            dispatch(entriesSaved({ rocketId, entries: [entry] }));
            result.addedIds.push(entry.id);
          } else if (entry) {
            result.skipped++;
            const current = selectEntry(getState(), rocketId, entry.id);
            if (current && noteId) dispatch(entriesSaved({ rocketId, entries: [{ ...current, noteId }] }));
          }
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
