import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReminderAccess } from '@/services/device/contracts';
import type { LogEntry } from '@/services/records';
import { entriesDeleted, entriesRestored, everythingDeleted, rocketDeleted } from './events';
import type { ReadProblem } from './persistence/reading';

export type RecordsStatus =
  | { status: 'loading' | 'ready' | 'in-other-tab' | 'no-access' }
  | { status: 'unreadable'; cause: ReadProblem | 'slow'; hasSpare: boolean };

export type PhotoImport = { rocketId: string } & (
  | { status: 'running'; done: number; total: number }
  | { status: 'denied' | 'picker-failed' }
  | { status: 'too-many'; total: number }
  | { status: 'incomplete'; added: number; unreadable: string[]; unsaved: string[] }
);

/** What is true only while the app runs. None of it is stored. */
export interface SessionState {
  records: RecordsStatus;
  restoredFromSpare: boolean;
  saveFailed: boolean;
  undoableEntries: LogEntry[];
  /** The deletion whose timer ends the undo. */
  latestDeletion: LogEntry[] | null;
  photoImport: PhotoImport | null;
  reminderAccess: ReminderAccess | null;
}

const initialState: SessionState = {
  records: { status: 'loading' },
  restoredFromSpare: false,
  saveFailed: false,
  undoableEntries: [],
  latestDeletion: null,
  photoImport: null,
  reminderAccess: null,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    recordsStatusChanged(session, { payload }: PayloadAction<RecordsStatus>) {
      session.records = payload;
    },
    restoreNoticeChanged(session, { payload }: PayloadAction<boolean>) {
      session.restoredFromSpare = payload;
    },
    saveSettled(session, { payload: saved }: PayloadAction<boolean>) {
      session.saveFailed = !saved;
    },
    undoExpired(session) {
      session.undoableEntries = [];
    },
    photoImportChanged(session, { payload }: PayloadAction<PhotoImport | null>) {
      session.photoImport = payload;
    },
    reminderAccessChecked(session, { payload }: PayloadAction<ReminderAccess>) {
      session.reminderAccess = payload;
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
      .addCase(everythingDeleted, (session) => ({ ...initialState, records: session.records })),
});

export const sessionReducer = slice.reducer;
export const {
  recordsStatusChanged,
  restoreNoticeChanged,
  saveSettled,
  undoExpired,
  photoImportChanged,
  reminderAccessChecked,
} = slice.actions;
