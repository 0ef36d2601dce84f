import { createSelector } from '@reduxjs/toolkit';
import { draftOf, hasChanges, photosOfDraft, shownEntriesOf } from '@/services/build-log/drafts';
import { entriesDeletedBy } from '@/services/build-log/deleting';
import { isFlight, loggedFlightOf } from '@/services/build-log/flights';
import { entryIn, isPhoto, type Log, type LogItem } from '@/services/build-log/log';
import type { Draft, LogEntry, PhotoEntry } from '@/services/records';
import { compareText } from '@/services/text';
import {
  selectFlight,
  selectLoadout,
  selectLoggedWeighIns,
  selectRocket,
  selectVerdict,
} from '../rockets/selectors';
import { NONE } from '../rows';
import type { RootState } from '../types';
import { failedIn, type PhotoImport } from './activity';

/** All that are stored, also the photos that only a draft shows. */
export const selectEntries = (state: RootState, rocketId: string): readonly LogEntry[] =>
  state.records.log[rocketId] ?? NONE;

const selectDrafts = (state: RootState, rocketId: string): readonly Draft[] =>
  state.records.drafts[rocketId] ?? NONE;

export const selectLog = createSelector([selectEntries, selectDrafts], (entries, drafts): Log => ({
  entries,
  drafts,
}));

// Remembered, since every key in a note would otherwise search the whole log again.
export const selectEntry = createSelector(
  [selectEntries, (_: RootState, __: string, id: string | null | undefined) => id ?? null],
  entryIn,
);

export const selectDraft = (state: RootState, rocketId: string, id: string): Draft =>
  draftOf(selectLog(state, rocketId), id);

export const selectDraftPhotos = (state: RootState, rocketId: string, id: string): PhotoEntry[] =>
  photosOfDraft(selectEntries(state, rocketId), selectDraft(state, rocketId, id));

export const selectUnfinished = createSelector([selectLog], ({ entries, drafts }) =>
  drafts.filter((draft) => hasChanges(entries, draft)),
);

export function selectCover(state: RootState, rocketId: string): PhotoEntry | undefined {
  const cover = selectEntry(state, rocketId, selectRocket(state, rocketId)?.coverEntryId);
  return cover && isPhoto(cover) ? cover : undefined;
}

// As one string, which a key in a draft leaves the same.
const selectImportedIds = (state: RootState, rocketId: string): string =>
  selectDrafts(state, rocketId)
    .flatMap(({ imported }) => imported)
    .join();

export const selectShownEntries = createSelector([selectEntries, selectImportedIds], (entries, imported) =>
  shownEntriesOf(entries, imported.split(',')),
);

export const selectLogItems = createSelector(
  [selectShownEntries, selectLoggedWeighIns],
  (entries, weighIns): LogItem[] => [...entries, ...weighIns],
);

/** Those whose deletion can still be undone. */
export const selectJustDeleted = ({ logActivity }: RootState, rocketId: string): LogEntry[] =>
  (logActivity.undoable[rocketId] ?? []).flatMap((step) =>
    step.kind === 'deletion' ? entriesDeletedBy(step) : [],
  );

/**
 * What to say of the last pick in a note, or with null in the log. A result belongs where its photos went,
 * and lasts while any of them is there. The log also says what went wrong in a note, which may have been left.
 */
export function selectPhotoImport(
  state: RootState,
  rocketId: string,
  noteId: string | null,
): PhotoImport | null {
  const last = state.logActivity.photoImports[rocketId] ?? null;
  if (!last || last.status === 'running') return last;
  if (last.status !== 'finished' || failedIn(last) > 0)
    return noteId === null || noteId === last.noteId ? last : null;
  const isGone = last.addedIds.length > 0 && !last.addedIds.some((id) => selectEntry(state, rocketId, id));
  return last.noteId === noteId && !isGone ? last : null;
}

/** The latest first. */
export const selectLoggedFlights = createSelector([selectEntries], (entries) =>
  entries
    .filter(isFlight)
    .sort((a, b) => compareText(a.at, b.at))
    .reverse(),
);

/** The flight that Simulation shows, as the log would keep it. */
export const selectFlightToLog = createSelector(
  [selectLoadout, selectFlight, selectVerdict],
  (loadout, flight, verdict) => (loadout && verdict ? loggedFlightOf(loadout, flight, verdict) : null),
);
