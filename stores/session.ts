import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReminderAccess } from '@/services/device/contracts';
import { deviceRegion, type Region } from '@/services/device/system';
import type { Instant, Records } from '@/services/records';
import { entriesDeleted, entriesRestored, everythingDeleted, rocketDeleted, type Removed } from './events';
import type { ReadProblem } from './persistence/copies';

export type RecordsStatus =
  | { status: 'loading' | 'ready' | 'in-other-tab' | 'no-access' }
  | { status: 'unreadable'; cause: ReadProblem | 'slow'; spareFrom: Instant | null };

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

/** What is true only while the app runs. None of it is stored. */
export interface SessionState {
  records: RecordsStatus;
  region: Region;
  saveFailed: boolean;
  changeRefused: boolean;
  /** The browser has not promised to keep the records. */
  mayBeErased: boolean;
  /** The records as "Delete all data" left them. */
  emptied: Records | null;
  /** By rocket: those that can still be undone, oldest first. */
  deletions: Partial<Record<string, Removed[][]>>;
  /** By rocket. */
  photoImports: Partial<Record<string, PhotoImport | null>>;
  reminderAccess: ReminderAccess | null;
}

const initialState = (): SessionState => ({
  records: { status: 'loading' },
  region: deviceRegion(),
  saveFailed: false,
  changeRefused: false,
  mayBeErased: false,
  emptied: null,
  deletions: {},
  photoImports: {},
  reminderAccess: null,
});

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (session, { payload }: PayloadAction<Partial<SessionState>>) =>
      void Object.assign(session, payload),
    regionChecked: (session, { payload }: PayloadAction<Region>) =>
      void Object.assign(session.region, payload),
    undoExpired: (session, { payload: rocketId }: PayloadAction<string>) =>
      void delete session.deletions[rocketId],
    photoImportChanged(
      session,
      { payload }: PayloadAction<{ rocketId: string; photoImport: PhotoImport | null }>,
    ) {
      session.photoImports[payload.rocketId] = payload.photoImport;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        entriesDeleted,
        (session, { payload }) => void (session.deletions[payload.rocketId] ??= []).push(payload.removed),
      )
      .addCase(entriesRestored, (session, { payload }) => void delete session.deletions[payload.rocketId])
      .addCase(rocketDeleted, (session, { payload }) => void delete session.deletions[payload.rocketId])
      .addCase(everythingDeleted, ({ records, mayBeErased }) => ({
        ...initialState(),
        records,
        mayBeErased,
      })),
});

export const sessionReducer = slice.reducer;
export const { sessionChanged, regionChecked, undoExpired, photoImportChanged } = slice.actions;
