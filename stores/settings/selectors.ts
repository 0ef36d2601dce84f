import { createSelector } from '@reduxjs/toolkit';
import type { Settings } from '@/services/records';
import { createFormat } from '@/services/units';
import type { RootState } from '../state';

export const selectSettings = (state: RootState): Settings => state.records.settings;

export const selectFormat = createSelector(
  [(state: RootState) => state.records.settings.units, (state: RootState) => state.session.region],
  (units, region) => createFormat(units, region.locale, region),
);
