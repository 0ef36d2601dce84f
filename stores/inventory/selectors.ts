import { createSelector } from '@reduxjs/toolkit';
import type { Part } from '@/services/records';
import { isLow } from '@/services/stock';
import { byName } from '@/services/text';
import type { RootState } from '../types';

export const selectPart = (state: RootState, partId: string | null | undefined): Part | undefined =>
  partId ? state.records.parts[partId] : undefined;

export const selectParts = createSelector([(state: RootState) => state.records.parts], (parts) =>
  Object.values(parts).sort(byName),
);

export const selectLowCount = createSelector(
  [(state: RootState) => state.records.parts],
  (parts) => Object.values(parts).filter(isLow).length,
);
