// Actions that more than one slice answers.
import { createAction } from '@reduxjs/toolkit';
import type { Build } from '@/services/masses/build';
import type { LogEntry, Records } from '@/services/records';

export const rocketDeleted = createAction<{ rocketId: string; photoUris: string[] }>('rocketDeleted');

export const buildSaved = createAction<Build>('buildSaved');

export const partDeleted = createAction<string>('partDeleted');

export const entriesSaved = createAction<{ rocketId: string; entries: LogEntry[] }>('entriesSaved');

/** An entry, and where it stood in its log. */
export interface Removed {
  entry: LogEntry;
  index: number;
}

export const entriesDeleted = createAction<{ rocketId: string; removed: Removed[] }>('entriesDeleted');

export const entriesRestored = createAction<{ rocketId: string; deletions: Removed[][] }>('entriesRestored');

export const everythingDeleted = createAction('everythingDeleted');

export const recordsReplaced = createAction<Records>('recordsReplaced');
