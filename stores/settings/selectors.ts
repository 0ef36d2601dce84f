import { createSelector } from '@reduxjs/toolkit';
import { deviceLocale } from '@/services/device/system';
import type { Settings } from '@/services/records';
import { createFormat } from '@/services/units';
import type { RootState } from '../types';

export const selectSettings = (state: RootState): Settings => state.records.settings;

export const selectFormat = createSelector([(state: RootState) => state.records.settings.units], (units) =>
  createFormat(units, deviceLocale()),
);
