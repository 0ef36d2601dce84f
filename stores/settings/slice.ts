import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '@/services/records';

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) =>
      void Object.assign(settings, payload),
  },
});

export const settingsReducer = slice.reducer;
export const { settingsChanged } = slice.actions;
