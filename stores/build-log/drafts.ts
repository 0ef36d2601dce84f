import {
  blankNote,
  withDraft,
  withDraftSaved,
  withoutDraft,
  withPhotosChosen,
} from '@/services/build-log/drafts';
import { isPhoto } from '@/services/build-log/log';
import { toWallTime } from '@/services/dates';
import type { Draft } from '@/services/records';
import { logSaved } from '../events';
import { selectRocket } from '../rockets/selectors';
import { changeRocket } from '../rockets/thunks';
import type { RootState, SyncThunk } from '../types';
import { selectDraft, selectEntries, selectEntry, selectLog } from './selectors';

/** An id that the log does not know begins a new note, dated now and in the stage in use. */
export function draftFor(state: RootState, rocketId: string, id: string): Draft {
  const draft = selectDraft(state, rocketId, id);
  if (draft.newNote || selectEntry(state, rocketId, id)) return draft;
  const stage = selectRocket(state, rocketId)?.lastStage ?? null;
  return { ...draft, newNote: blankNote({ id, rocketId, stage, at: toWallTime(new Date()) }) };
}

export const changeDraft =
  (rocketId: string, id: string, changes: Partial<Draft>): SyncThunk =>
  (dispatch, getState) => {
    const draft = { ...draftFor(getState(), rocketId, id), ...changes };
    dispatch(logSaved({ rocketId, log: withDraft(selectLog(getState(), rocketId), draft) }));
  };

export const choosePhotos =
  (rocketId: string, noteId: string, photoIds: string[]): SyncThunk =>
  (dispatch, getState) => {
    const draft = draftFor(getState(), rocketId, noteId);
    const entries = selectEntries(getState(), rocketId);
    dispatch(changeDraft(rocketId, noteId, withPhotosChosen(entries, draft, photoIds)));
  };

/** The photos that came in for it stay in the log. */
export const discardDraft =
  (rocketId: string, id: string): SyncThunk =>
  (dispatch, getState) =>
    void dispatch(logSaved({ rocketId, log: withoutDraft(selectLog(getState(), rocketId), id) }));

/** Saves a new note, or an edit to any entry, with these last changes. */
export const saveDraft =
  (rocketId: string, id: string, changes: Partial<Draft> = {}): SyncThunk =>
  (dispatch, getState) => {
    const before = selectEntry(getState(), rocketId, id);
    const draft = { ...draftFor(getState(), rocketId, id), ...changes };
    const log = withDraftSaved(selectLog(getState(), rocketId), draft);
    dispatch(logSaved({ rocketId, log }));

    const saved = selectEntry(getState(), rocketId, id);
    if (!saved || saved.stage === before?.stage) return;
    // Only the latest work says what stage the build is at.
    const isLatest = log.entries.every(
      (other) => other.at <= saved.at || (isPhoto(other) && other.noteId === id),
    );
    if (isLatest) dispatch(changeRocket(rocketId, { lastStage: saved.stage }));
  };
