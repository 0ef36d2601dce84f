import { createSelector } from '@reduxjs/toolkit';
import { loggedWeighIns, type LogItem } from '@/services/build-log/timeline';
import type { LogEntry, NoteDraft } from '@/services/records';
import { selectComponents, selectRocket, selectWeighIns } from '../rockets/selectors';
import { NONE } from '../rows';
import type { RootState } from '../types';

export const selectEntries = (state: RootState, rocketId: string): readonly LogEntry[] =>
  state.records.log[rocketId] ?? NONE;

export const selectEntry = (
  state: RootState,
  rocketId: string,
  entryId: string | null | undefined,
): LogEntry | undefined =>
  entryId ? selectEntries(state, rocketId).find(({ id }) => id === entryId) : undefined;

export const selectDraft = (state: RootState, rocketId: string): NoteDraft | undefined =>
  state.records.drafts[rocketId];

export const selectCoverUri = (state: RootState, rocketId: string): string | null =>
  selectEntry(state, rocketId, selectRocket(state, rocketId)?.coverEntryId)?.photoUri ?? null;

export const selectLogItems = createSelector(
  [selectEntries, selectWeighIns, selectComponents],
  (entries, weighIns, components): LogItem[] => [...entries, ...loggedWeighIns(weighIns, components)],
);
