// Actions that more than one slice answers.
import { createAction } from '@reduxjs/toolkit';
import type { Build } from '@/services/masses/build';
import type { LogEntry, Records } from '@/services/records';

export const rocketDeleted = createAction<{ rocketId: string; photoUris: string[] }>('rocketDeleted');

export const buildSaved = createAction<Build>('buildSaved');

export const partDeleted = createAction<string>('partDeleted');

export const entrySaved = createAction<LogEntry>('entrySaved');

export const entriesDeleted = createAction<LogEntry[]>('entriesDeleted');

export const entriesRestored = createAction<LogEntry[]>('entriesRestored');

export const everythingDeleted = createAction('everythingDeleted');

export const recordsReplaced = createAction<Records>('recordsReplaced');
