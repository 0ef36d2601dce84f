import { createSelector } from '@reduxjs/toolkit';
import type { LogItem } from '@/services/build-log/timeline';
import type { Draft, LogEntry } from '@/services/records';
import { removedPhotoUris } from '../housekeeping';
import { selectLoggedWeighIns, selectRocket } from '../rockets/selectors';
import { NONE } from '../rows';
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

export const selectLogItems = createSelector(
  [selectEntries, selectLoggedWeighIns],
  (entries, weighIns): LogItem[] => [...entries, ...weighIns],
);

/** Photos whose deletion can still be undone, so that their files must stay. */
export const selectUndoablePhotoUris = ({ logActivity }: RootState): string[] =>
  removedPhotoUris(Object.values(logActivity.deletions).flatMap((each) => each?.flat() ?? []));
