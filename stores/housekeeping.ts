import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Housekeeping, LogEntry, ReminderHistory } from '@/services/records';
import { entriesDeleted, entriesRestored, rocketDeleted } from './events';

const initialState: Housekeeping = {
  discardedPhotos: [],
  pickingForRocketId: null,
  reminder: { nextAt: null, lastDay: null },
  restoredFrom: null,
  superseded: [],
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
    housekeepingChanged: (state, { payload }: PayloadAction<Partial<Housekeeping>>) =>
      void Object.assign(state, payload),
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
export const { photosRemoved, housekeepingChanged, reminderPlanned } = slice.actions;
