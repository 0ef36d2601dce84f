import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { newId } from '@/services/device/system';
import type { Part } from '@/services/records';
import type { PartValues } from '@/services/validation/simple-forms';
import { partDeleted } from '../events';

const slice = createSlice({
  name: 'parts',
  initialState: {} as Record<string, Part>,
  reducers: {
    partSaved: {
      prepare: (values: PartValues, id: string = newId()) => ({ payload: { ...values, id } }),
      reducer(state, { payload }: PayloadAction<Part>) {
        state[payload.id] = payload;
      },
    },
  },
  extraReducers: (builder) =>
    builder.addCase(partDeleted, (state, { payload }) => void delete state[payload]),
});

export const partsReducer = slice.reducer;
export const { partSaved } = slice.actions;
