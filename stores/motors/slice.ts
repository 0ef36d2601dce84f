import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Motor } from '@/services/records';

/** Custom motors only. The bundled ones ship with the app. */
const slice = createSlice({
  name: 'motors',
  initialState: {} as Record<string, Motor>,
  reducers: {
    motorSaved(state, { payload }: PayloadAction<Motor>) {
      state[payload.id] = payload;
    },
    motorDeleted: (state, { payload }: PayloadAction<string>) => void delete state[payload],
  },
});

export const motorsReducer = slice.reducer;
export const { motorSaved, motorDeleted } = slice.actions;
