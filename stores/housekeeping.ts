import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LogEntry, ReminderHistory } from '@/services/records';
import { entriesDeleted, entriesRestored, rocketDeleted } from './events';

/** Unfinished business that must outlive the app being closed. */
export interface Housekeeping {
  /** Files whose entries the user deleted. Only what is named here is ever removed. */
  discardedPhotos: string[];
  /** Whose log a photo belongs in, should the system kill the app while a picker is open. */
  pickingForRocketId: string | null;
  reminder: ReminderHistory;
}

const initialState: Housekeeping = {
  discardedPhotos: [],
  pickingForRocketId: null,
  reminder: { nextAt: null, lastDay: null },
};

export const photoUrisOf = (entries: readonly LogEntry[]): string[] =>
  entries.flatMap((entry) => entry.photoUri ?? []);

function forget(state: Housekeeping, photoUris: string[]): void {
  const settled = new Set(photoUris);
  state.discardedPhotos = state.discardedPhotos.filter((photoUri) => !settled.has(photoUri));
}

const slice = createSlice({
  name: 'housekeeping',
  initialState,
  reducers: {
    photosRemoved: (state, { payload }: PayloadAction<string[]>) => forget(state, payload),
    pickingChanged(state, { payload }: PayloadAction<string | null>) {
      state.pickingForRocketId = payload;
    },
    reminderPlanned(state, { payload }: PayloadAction<ReminderHistory>) {
      Object.assign(state.reminder, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        entriesDeleted,
        (state, { payload }) => void state.discardedPhotos.push(...photoUrisOf(payload)),
      )
      .addCase(entriesRestored, (state, { payload }) => forget(state, photoUrisOf(payload)))
      .addCase(rocketDeleted, (state, { payload }) => void state.discardedPhotos.push(...payload.photoUris)),
});

export const housekeepingReducer = slice.reducer;
export const { photosRemoved, pickingChanged, reminderPlanned } = slice.actions;
