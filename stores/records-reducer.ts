import { combineReducers, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import type { Records } from '@/services/records';
import { draftsReducer, logReducer } from './build-log/slices';
import { runsReducer, templatesReducer } from './checklists/slices';
import { everythingDeleted, recordsReplaced } from './events';
import { housekeepingReducer } from './housekeeping';
import { partsReducer } from './inventory/slice';
import { motorsReducer } from './motors/slice';
import { historyReducer, rocketsReducer } from './rockets/slices';
import { settingsReducer } from './settings/slice';

const slices = combineReducers({
  rockets: rocketsReducer,
  history: historyReducer,
  log: logReducer,
  drafts: draftsReducer,
  motors: motorsReducer,
  parts: partsReducer,
  templates: templatesReducer,
  runs: runsReducer,
  settings: settingsReducer,
  housekeeping: housekeepingReducer,
});

export const FRESH_RECORDS: Records = slices(undefined, everythingDeleted());

export const recordsReducer: Reducer<Records, UnknownAction> = (records, action) => {
  if (everythingDeleted.match(action)) return FRESH_RECORDS;
  return recordsReplaced.match(action) ? action.payload : slices(records, action);
};
