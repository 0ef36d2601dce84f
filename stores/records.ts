import { combineReducers, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import { draftsReducer, logReducer } from './build-log/slices';
import { runsReducer, templatesReducer } from './checklists/slices';
import { everythingDeleted } from './events';
import { housekeepingReducer } from './housekeeping';
import { partsReducer } from './inventory/slice';
import { motorsReducer } from './motors/slice';
import { componentsReducer, rocketsReducer, weighInsReducer } from './rockets/slices';
import { settingsReducer } from './settings/slice';

const slices = combineReducers({
  rockets: rocketsReducer,
  components: componentsReducer,
  weighIns: weighInsReducer,
  log: logReducer,
  drafts: draftsReducer,
  motors: motorsReducer,
  parts: partsReducer,
  templates: templatesReducer,
  runs: runsReducer,
  settings: settingsReducer,
  housekeeping: housekeepingReducer,
});

/** All that is stored. Results are never among it: selectors derive them. */
export type Records = ReturnType<typeof slices>;

export const freshRecords = (): Records => slices(undefined, everythingDeleted());

export const recordsReducer: Reducer<Records, UnknownAction> = (records, action) =>
  everythingDeleted.match(action) ? freshRecords() : slices(records, action);
