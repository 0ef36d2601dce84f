// Takes one picked photo into a log or a draft, knowing it again if it is there already.
import {
  isDraftOnly,
  photosOfDraft,
  withDraft,
  withPhotosChosen,
  withPhotosShown,
} from '@/services/build-log/drafts';
import { idsOf, photosWhere, withRows } from '@/services/build-log/log';
import { photoUriFor, UnreadablePhotoError, type PickedPhoto } from '@/services/build-log/photos';
import { dayOf, toWallTime } from '@/services/dates';
import { photoFiles } from '@/services/device/photo-files';
import type { LogEntry, PhotoEntry } from '@/services/records';
import { logSaved } from '../events';
import { selectRocket } from '../rockets/selectors';
import type { AppThunk, SyncThunk } from '../types';
import { draftFor } from './drafts';
import { selectEntries, selectEntry, selectJustDeleted, selectLog } from './selectors';

/** A rocket's log, or the draft of one of its notes. */
export interface PhotoTarget {
  rocketId: string;
  noteId: string | null;
}

async function fingerprintOfStored(photoUri: string): Promise<string | null> {
  const opened = await photoFiles.open(photoUri);
  return opened && photoFiles.fingerprint(opened.uri).finally(opened.close);
}

/** Release 1.0 kept no fingerprints. Its photos of the same second are compared with the new one as both were stored. */
async function samePictureIn(entries: LogEntry[], photo: PhotoEntry): Promise<PhotoEntry | undefined> {
  const candidates = photosWhere(entries, ({ fingerprint, at }) =>
    fingerprint ? fingerprint === photo.fingerprint : at === photo.at,
  );
  for (const candidate of candidates) {
    if (candidate.fingerprint) return candidate;
    if ((await fingerprintOfStored(candidate.photoUri)) === (await fingerprintOfStored(photo.photoUri)))
      return candidate;
  }
  return undefined;
}

/** The entry and its place in the draft are one action, so that no kill can part them. */
const place =
  ({ rocketId, noteId }: PhotoTarget, photo: PhotoEntry): SyncThunk<string | null> =>
  (dispatch, getState) => {
    if (!selectRocket(getState(), rocketId)) return null;
    const stored = selectLog(getState(), rocketId);
    const isNew = !selectEntry(getState(), rocketId, photo.id);
    const entries = isNew ? withRows(stored.entries, [photo]) : stored.entries;
    let log = {
      entries,
      drafts: isNew || !noteId ? withPhotosShown(stored.drafts, [photo.id]) : stored.drafts,
    };

    if (noteId) {
      const draft = draftFor(getState(), rocketId, noteId);
      const heldIds = idsOf(photosOfDraft(stored.entries, draft));
      if (heldIds.includes(photo.id)) return null;
      const imported = isNew ? [...draft.imported, photo.id] : draft.imported;
      log = withDraft(log, withPhotosChosen(entries, { ...draft, imported }, [...heldIds, photo.id]));
    } else if (!isNew && !stored.drafts.some(({ imported }) => isDraftOnly(photo, imported))) return null;

    dispatch(logSaved({ rocketId, log, listedPhotos: [photo.photoUri] }));
    return photo.id;
  };

/** Gives its entry's id; or null if it was there already, or the rocket has been deleted meanwhile. */
export const addPhoto =
  (target: PhotoTarget, picked: PickedPhoto, id: string): AppThunk<string | null> =>
  async (dispatch, getState) => {
    const { rocketId, noteId } = target;
    const fingerprint = await photoFiles
      .fingerprint(picked.uri)
      .catch(() => Promise.reject(new UnreadablePhotoError()));
    const [known] = photosWhere(
      selectEntries(getState(), rocketId),
      (each) => each.fingerprint === fingerprint,
    );
    if (known) {
      // Picking a photo again is also how a missing file is put back.
      const opened = await photoFiles.open(known.photoUri);
      if (opened) opened.close();
      else await photoFiles.store(picked.uri, known.photoUri);
      return dispatch(place(target, known));
    }

    const photoUri = photoUriFor(id, picked);
    const photoSize = await photoFiles.store(picked.uri, photoUri);
    const now = toWallTime(new Date());
    const at = picked.takenAt ?? now;
    // The stage in use says nothing about another day's work. A note's photo takes the note's stage on saving.
    const stage =
      (dayOf(at) === dayOf(now) && !noteId && selectRocket(getState(), rocketId)?.lastStage) || null;
    // prettier-ignore
    const photo: PhotoEntry = { id, rocketId, kind: 'photo', text: null, photoUri, photoSize, noteId: null, fingerprint, stage, at };

    const everyEntry = [...selectEntries(getState(), rocketId), ...selectJustDeleted(getState(), rocketId)];
    const same = await samePictureIn(everyEntry, photo);
    const isListed = same !== undefined && selectEntry(getState(), rocketId, same.id) !== undefined;
    // One that has just been deleted comes back under its old id, so that Undo does not add it a second time.
    const placedId = dispatch(place(target, isListed ? same : { ...photo, id: same?.id ?? id }));
    if (isListed || !placedId) await photoFiles.remove(photoUri);
    return placedId;
  };
