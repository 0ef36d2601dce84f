import { newId } from '@/services/device/system';
import type { LogEntry, Stage, WallTime } from '@/services/records';
import { entriesDeleted, entriesRestored, entrySaved } from '../events';
import { changeRocket } from '../rockets/thunks';
import { undoExpired } from '../session';
import type { AppThunk, SyncThunk } from '../types';
import { removeDiscardedPhotos } from './photo-removal';
import { draftChanged } from './slices';

export const UNDO_MS = 8000;

export interface EntryValues {
  text: string;
  stage: Stage | null;
  at: WallTime;
}

export const addNote =
  (rocketId: string, values: EntryValues): SyncThunk =>
  (dispatch) => {
    dispatch(entrySaved({ id: newId(), rocketId, kind: 'note', photoUri: null, photoSize: null, ...values }));
    dispatch(draftChanged({ rocketId, draft: null }));
    dispatch(changeRocket(rocketId, { lastStage: values.stage }));
  };

export const editEntry =
  (entry: LogEntry, values: EntryValues): SyncThunk =>
  (dispatch) => {
    dispatch(entrySaved({ ...entry, ...values, text: values.text || null }));
    if (values.stage !== entry.stage) dispatch(changeRocket(entry.rocketId, { lastStage: values.stage }));
  };

/** Deletions that follow each other share one undo, which lasts from the latest. */
export const deleteEntries =
  (entries: LogEntry[]): AppThunk =>
  async (dispatch, getState) => {
    if (entries.length === 0) return;
    dispatch(entriesDeleted(entries));

    await new Promise((resolve) => setTimeout(resolve, UNDO_MS));
    if (getState().session.latestDeletion !== entries) return;
    dispatch(undoExpired());
    await dispatch(removeDiscardedPhotos());
  };

export const undoDeletion = (): SyncThunk => (dispatch, getState) => {
  dispatch(entriesRestored(getState().session.undoableEntries));
};
