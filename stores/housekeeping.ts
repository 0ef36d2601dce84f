import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_HOUSEKEEPING, type Housekeeping, type ReminderHistory } from '@/services/records';
import { logSaved, rocketDeleted } from './events';

function forget(state: Housekeeping, photoUris: string[]): void {
  const settled = new Set(photoUris);
  state.discardedPhotos = state.discardedPhotos.filter((photoUri) => !settled.has(photoUri));
}

const slice = createSlice({
  name: 'housekeeping',
  initialState: NO_HOUSEKEEPING,
  reducers: {
    photosRemoved: (state, { payload }: PayloadAction<string[]>) => forget(state, payload),
    housekeepingChanged: (state, { payload }: PayloadAction<Partial<Housekeeping>>) =>
      void Object.assign(state, payload),
    reminderPlanned: (state, { payload }: PayloadAction<ReminderHistory>) =>
      void Object.assign(state.reminder, payload),
    importRecorded(
      state,
      { payload }: PayloadAction<{ rocketId: string; record: Housekeeping['imports'][string] | null }>,
    ) {
      if (payload.record) state.imports[payload.rocketId] = payload.record;
      else delete state.imports[payload.rocketId];
    },
    /** Their counts stay, until the user has seen them. */
    importsInterrupted(state) {
      for (const { pending } of Object.values(state.imports))
        if (pending.length > 0) state.discardedPhotos.push(...pending.splice(0));
    },
  },
  extraReducers: (builder) =>
    builder
      // In the same action as its entry, so that no save can ever hold a listed photo as pending.
      .addCase(logSaved, (state, { payload: { rocketId, deletedPhotos = [], listedPhotos } }) => {
        for (const photoUri of deletedPhotos) state.discardedPhotos.push(photoUri);
        if (!listedPhotos) return;
        forget(state, listedPhotos);
        const record = state.imports[rocketId];
        const at = record?.pending.findIndex((photoUri) => listedPhotos.includes(photoUri)) ?? -1;
        if (at >= 0) record.added += record.pending.splice(at, 1).length;
      })
      .addCase(rocketDeleted, (state, { payload }) => {
        state.discardedPhotos.push(...payload.photoUris, ...(state.imports[payload.rocketId]?.pending ?? []));
        delete state.imports[payload.rocketId];
      }),
});

export const housekeepingReducer = slice.reducer;
export const { photosRemoved, housekeepingChanged, reminderPlanned, importRecorded, importsInterrupted } =
  slice.actions;
