import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReminderAccess } from '@/services/device/contracts';
import { deviceRegion, type Region } from '@/services/device/system';
import type { Instant, LogEntry, Records } from '@/services/records';
import { entriesDeleted, entriesRestored, everythingDeleted, rocketDeleted } from './events';
import type { ReadProblem } from './persistence/copies';

export type RecordsStatus =
  | { status: 'loading' | 'ready' | 'in-other-tab' | 'no-access' }
  | { status: 'unreadable'; cause: ReadProblem | 'slow'; spareFrom: Instant | null };

export type PhotoImport = { rocketId: string } & (
  | { status: 'running'; done: number; total: number }
  | { status: 'denied' | 'picker-failed' }
  | { status: 'too-many'; total: number }
  | { status: 'incomplete'; added: number; unreadable: string[]; unsaved: string[] }
);

/** What is true only while the app runs. None of it is stored. */
export interface SessionState {
  records: RecordsStatus;
  region: Region;
  saveFailed: boolean;
  changeRefused: boolean;
  /** The records as "Delete all data" left them. */
  emptied: Records | null;
  undoableEntries: LogEntry[];
  /** The deletion whose timer ends the undo. */
  latestDeletion: LogEntry[] | null;
  photoImport: PhotoImport | null;
  reminderAccess: ReminderAccess | null;
}

const initialState = (): SessionState => ({
  region: deviceRegion(),
  records: { status: 'loading' },
  saveFailed: false,
  changeRefused: false,
  emptied: null,
  undoableEntries: [],
  latestDeletion: null,
  photoImport: null,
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
    undoExpired(session) {
      session.undoableEntries = [];
    },
    photoImportChanged(session, { payload }: PayloadAction<PhotoImport | null>) {
      session.photoImport = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(entriesDeleted, (session, { payload }) => {
        session.undoableEntries = [...session.undoableEntries, ...payload];
        session.latestDeletion = payload;
      })
      .addCase(entriesRestored, (session) => {
        session.undoableEntries = [];
      })
      .addCase(rocketDeleted, (session, { payload }) => {
        session.undoableEntries = session.undoableEntries.filter(
          (entry) => entry.rocketId !== payload.rocketId,
        );
      })
      .addCase(everythingDeleted, (session) => ({ ...initialState(), records: session.records })),
});

export const sessionReducer = slice.reducer;
export const { sessionChanged, regionChecked, undoExpired, photoImportChanged } = slice.actions;
