// Actions that more than one slice answers.
import { createAction } from '@reduxjs/toolkit';
import type { LogEntry, Records, WeighIn } from '@/services/records';

export const rocketDeleted = createAction<{ rocketId: string; photoUris: string[] }>('rocketDeleted');

export const componentDeleted = createAction<{ rocketId: string; componentId: string }>('componentDeleted');

export const weighedIn = createAction<{ rocketId: string; weighIn: WeighIn; updatedAt: string }>('weighedIn');

export const partDeleted = createAction<string>('partDeleted');

export const entrySaved = createAction<LogEntry>('entrySaved');

export const entriesDeleted = createAction<LogEntry[]>('entriesDeleted');

export const entriesRestored = createAction<LogEntry[]>('entriesRestored');

export const everythingDeleted = createAction('everythingDeleted');

export const recordsReplaced = createAction<Records>('recordsReplaced');
