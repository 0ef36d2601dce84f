import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '@/services/records';

const initialState: Settings = {
  site: { elevationM: 0, temperatureC: null },
  units: 'metric',
  remindersOn: false,
  reminderTime: '18:00',
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) =>
      void Object.assign(settings, payload),
  },
});

export const settingsReducer = slice.reducer;
export const { settingsChanged } = slice.actions;
