import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Part } from '@/services/records';
import { isLow } from '@/services/stock';
import { byName } from '@/services/text';
import type { RootState } from '../types';

export const selectPart = (state: RootState, partId: string | null | undefined): Part | undefined =>
  partId ? state.records.parts[partId] : undefined;

const selectPartsAsAdded = createSelector([(state: RootState) => state.records.parts], (parts) =>
  Object.values(parts),
);

export const selectParts = createSelector([selectPartsAsAdded], (parts) => [...parts].sort(byName));

export const selectLowCount = createSelector([selectPartsAsAdded], (parts) => parts.filter(isLow).length);

export type PartLabel = Pick<Part, 'id' | 'name' | 'category'>;

const isSameLabel = (a: PartLabel, b: PartLabel): boolean =>
  a === b || (a.id === b.id && a.name === b.name && a.category === b.category);

const areSameLabels = (a: PartLabel[], b: PartLabel[]): boolean =>
  a.length === b.length && a.every((each, at) => isSameLabel(each, b[at]));

/** Oldest first. A change of quantity leaves it the same array, so that the list is not sorted and drawn again. */
export const selectPartLabels = createSelector([selectPartsAsAdded], (parts): PartLabel[] => [...parts], {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: areSameLabels },
});
