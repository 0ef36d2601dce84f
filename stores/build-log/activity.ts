import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { entriesDeleted, entriesRestored, everythingDeleted, rocketDeleted, type Removed } from '../events';

export interface ImportResult {
  status: 'finished';
  total: number;
  addedIds: string[];
  /** They were in the log already. */
  skipped: number;
  unreadable: string[];
  unsaved: string[];
}

export type PhotoImport =
  | { status: 'running'; done: number; total: number }
  | { status: 'denied' | 'picker-failed' }
  | { status: 'too-many'; total: number }
  | ImportResult;

/** What is going on in the build logs. None of it is stored. */
export interface LogActivity {
  /** By rocket: those that can still be undone, oldest first. */
  deletions: Partial<Record<string, Removed[][]>>;
  /** By rocket. */
  photoImports: Partial<Record<string, PhotoImport | null>>;
}

const initialState: LogActivity = { deletions: {}, photoImports: {} };

const slice = createSlice({
  name: 'logActivity',
  initialState,
  reducers: {
    undoExpired: (activity, { payload: rocketId }: PayloadAction<string>) =>
      void delete activity.deletions[rocketId],
    photoImportChanged(
      activity,
      { payload }: PayloadAction<{ rocketId: string; photoImport: PhotoImport | null }>,
    ) {
      activity.photoImports[payload.rocketId] = payload.photoImport;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        entriesDeleted,
        (activity, { payload }) => void (activity.deletions[payload.rocketId] ??= []).push(payload.removed),
      )
      .addCase(entriesRestored, (activity, { payload }) => void delete activity.deletions[payload.rocketId])
      .addCase(rocketDeleted, (activity, { payload }) => void delete activity.deletions[payload.rocketId])
      .addCase(everythingDeleted, () => initialState),
});

export const logActivityReducer = slice.reducer;
export const { undoExpired, photoImportChanged } = slice.actions;
