import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReminderAccess } from '@/services/device/contracts';
import { deviceRegion, type Region } from '@/services/device/system';
import type { Instant, Records } from '@/services/records';
import { everythingDeleted } from './events';

/** `failed` means that the store did not answer, which may not happen next time. */
export type ReadProblem = 'failed' | 'damaged' | 'newer';

export type RecordsStatus =
  | { status: 'loading' | 'ready' | 'in-other-tab' | 'no-access' }
  | {
      status: 'unreadable';
      cause: ReadProblem | 'slow';
      offer: { savedAt: Instant; isBackup: boolean } | null;
    };

/** What is true only while the app runs. None of it is stored. */
export interface SessionState {
  records: RecordsStatus;
  region: Region;
  /** Why the last save failed, if it did. */
  saveFailure: 'full' | 'unknown' | null;
  /** A change was undone because it held a value that cannot be stored. */
  changeRefused: boolean;
  /** The browser has not promised to keep the records. */
  mayBeErased: boolean;
  /** The records as "Delete all data" left them. */
  emptied: Records | null;
  reminderAccess: ReminderAccess | null;
}

const initialState = (): SessionState => ({
  records: { status: 'loading' },
  region: deviceRegion(),
  saveFailure: null,
  changeRefused: false,
  mayBeErased: false,
  emptied: null,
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
  },
  extraReducers: (builder) =>
    builder.addCase(everythingDeleted, ({ records, mayBeErased }) => ({
      ...initialState(),
      records,
      mayBeErased,
    })),
});

export const sessionReducer = slice.reducer;
export const { sessionChanged, regionChecked } = slice.actions;
