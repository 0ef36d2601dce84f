// Actions that more than one slice answers.
import { createAction } from '@reduxjs/toolkit';
import type { Log } from '@/services/build-log/log';
import type { Build } from '@/services/masses/build';
import type { Records } from '@/services/records';

export const rocketDeleted = createAction<{ rocketId: string; photoUris: string[] }>('rocketDeleted');

export const buildSaved = createAction<Build>('buildSaved');

export const partDeleted = createAction<string>('partDeleted');

/** Both lists name files: those of photos that have just been deleted, and those that must stay from now on. */
export const logSaved = createAction<{
  rocketId: string;
  log: Log;
  deletedPhotos?: string[];
  listedPhotos?: string[];
}>('logSaved');

export const everythingDeleted = createAction('everythingDeleted');

export const recordsReplaced = createAction<Records>('recordsReplaced');
