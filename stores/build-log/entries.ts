import { onDay } from '@/services/dates';
import type { LogEntry, Stage } from '@/services/records';
import type { EntryValues } from '@/services/validation/simple-forms';
import { entriesDeleted, entriesRestored, entriesSaved } from '../events';
import { changeRocket } from '../rockets/thunks';
import { undoExpired } from './activity';
import type { AppThunk, SyncThunk } from '../types';
import { removeDiscardedPhotos } from './photo-removal';
import { selectEntries, selectEntry, selectPhotosOf } from './selectors';
import { draftDropped } from './slices';

export const UNDO_MS = 8000;

/** Saves a new note, or an edit to any entry. */
export const saveEntry =
  (rocketId: string, id: string, { text, stage, at }: EntryValues): SyncThunk =>
  (dispatch, getState) => {
    const stored = selectEntry(getState(), rocketId, id);
    const blank = {
      id,
      rocketId,
      kind: 'note',
      photoUri: null,
      photoSize: null,
      noteId: null,
      fingerprint: null,
    } as const;
    // A note's photos go with it from stage to stage, unless they were given one of their own.
    const photos = selectPhotosOf(getState(), rocketId, id)
      .filter((photo) => photo.stage !== stage && (photo.stage === null || photo.stage === stored?.stage))
      .map((photo) => ({ ...photo, stage }));
    // Only the latest work says what stage the build is at.
    const isLatest = selectEntries(getState(), rocketId).every(
      (other) => other.at <= at || other.id === id || other.noteId === id,
    );
    dispatch(
      entriesSaved({
        rocketId,
        entries: [{ ...(stored ?? blank), text: text || null, stage, at }, ...photos],
      }),
    );
    dispatch(draftDropped({ rocketId, id }));
    if (isLatest && stage !== stored?.stage) dispatch(changeRocket(rocketId, { lastStage: stage }));
  };

/** What is left out stays as it is. A new day keeps each entry's time of day. */
export interface EntryChanges {
  stage?: Stage | null;
  caption?: string;
  day?: string;
}

export const changeEntries =
  (rocketId: string, ids: ReadonlySet<string>, { stage, caption, day }: EntryChanges): SyncThunk =>
  (dispatch, getState) => {
    const change = (entry: LogEntry): LogEntry => ({
      ...entry,
      stage: stage === undefined ? entry.stage : stage,
      text: caption && entry.kind === 'photo' ? caption : entry.text,
      at: day ? onDay(entry.at, day) : entry.at,
    });
    dispatch(
      entriesSaved({
        rocketId,
        entries: selectEntries(getState(), rocketId)
          .filter(({ id }) => ids.has(id))
          .map(change),
      }),
    );
  };

/** Makes these, and no others, the note's photos. */
export const attachPhotos =
  (rocketId: string, noteId: string, ids: ReadonlySet<string>): SyncThunk =>
  (dispatch, getState) => {
    const stage = selectEntry(getState(), rocketId, noteId)?.stage ?? null;
    const entries = selectEntries(getState(), rocketId)
      .filter((entry) => entry.kind === 'photo' && ids.has(entry.id) !== (entry.noteId === noteId))
      .map((photo) =>
        ids.has(photo.id) ? { ...photo, noteId, stage: photo.stage ?? stage } : { ...photo, noteId: null },
      );
    if (entries.length > 0) dispatch(entriesSaved({ rocketId, entries }));
  };

/** Deletions in one log that follow each other share one undo, which lasts from the latest. */
export const deleteEntries =
  (rocketId: string, ids: Iterable<string>): AppThunk =>
  async (dispatch, getState) => {
    const doomed = new Set(ids);
    const removed = selectEntries(getState(), rocketId).flatMap((entry, index) =>
      doomed.has(entry.id) ? { entry, index } : [],
    );
    if (removed.length === 0) return;
    dispatch(entriesDeleted({ rocketId, removed }));

    await new Promise((resolve) => setTimeout(resolve, UNDO_MS));
    if (getState().logActivity.deletions[rocketId]?.at(-1) !== removed) return;
    dispatch(undoExpired(rocketId));
    await dispatch(removeDiscardedPhotos());
  };

export const undoDeletion =
  (rocketId: string): SyncThunk =>
  (dispatch, getState) => {
    dispatch(entriesRestored({ rocketId, deletions: getState().logActivity.deletions[rocketId] ?? [] }));
  };
