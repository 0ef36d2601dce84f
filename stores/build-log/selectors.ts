import { createSelector } from '@reduxjs/toolkit';
import { loggedWeighIns, type LogItem } from '@/services/build-log/timeline';
import type { Draft, LogEntry, WholeWeighIn } from '@/services/records';
import { selectComponents, selectRocket, selectWeighIns } from '../rockets/selectors';
import { NONE } from '../rows';
import { selectFormat } from '../settings/selectors';
import type { RootState } from '../types';

export const selectEntries = (state: RootState, rocketId: string): readonly LogEntry[] =>
  state.records.log[rocketId] ?? NONE;

type Id = string | null | undefined;

const idOf = (_: RootState, __: string, id: Id): Id => id;

// Remembered, since every key in a note would otherwise search the whole log again.
export const selectEntry = createSelector([selectEntries, idOf], (entries, entryId) =>
  entryId ? entries.find(({ id }) => id === entryId) : undefined,
);

export const selectPhotosOf = createSelector([selectEntries, idOf], (entries, id) =>
  entries.filter(({ noteId }) => noteId === id),
);

export const selectDrafts = (state: RootState, rocketId: string): readonly Draft[] =>
  state.records.drafts[rocketId] ?? NONE;

export const selectCover = (state: RootState, rocketId: string): LogEntry | undefined =>
  selectEntry(state, rocketId, selectRocket(state, rocketId)?.coverEntryId);

const selectWholeWeighIns = (state: RootState, rocketId: string): WholeWeighIn[] | undefined =>
  selectRocket(state, rocketId)?.wholeWeighIns;

export const selectLogItems = createSelector(
  [selectEntries, selectWeighIns, selectComponents, selectWholeWeighIns, selectFormat],
  (entries, weighIns, components, wholes, format): LogItem[] => [
    ...entries,
    ...loggedWeighIns({ weighIns, components }, wholes ?? [], format),
  ],
);
