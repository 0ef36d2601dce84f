import { readinessOf, requiredStepsLeft } from '@/services/checklists';
import { instantNow } from '@/services/dates';
import type { ChecklistRun } from '@/services/records';
import { selectLoadout } from '../rockets/selectors';
import type { SyncThunk } from '../types';
import { selectRun } from './selectors';
import { runDeleted, runSaved } from './slices';

/** A run is stored from its first tick, with the rocket as it was then. Until that it leaves no trace. */
const changeRun =
  (blank: ChecklistRun, change: (run: ChecklistRun) => Partial<ChecklistRun>): SyncThunk =>
  (dispatch, getState) => {
    const loadout = selectLoadout(getState(), blank.rocketId);
    if (!loadout) return;
    const run = selectRun(getState(), blank.id) ?? {
      ...blank,
      startedAt: instantNow(),
      ranWith: readinessOf(loadout),
    };
    if (run.state !== 'in_progress') return;
    const changed = { ...run, ...change(run) };
    dispatch(
      changed.ticked.length === 0 && changed.state !== 'complete' ? runDeleted(run.id) : runSaved(changed),
    );
  };

export const toggleStep = (run: ChecklistRun, stepId: string): SyncThunk =>
  changeRun(run, ({ ticked }) => ({
    ticked: ticked.includes(stepId) ? ticked.filter((id) => id !== stepId) : [...ticked, stepId],
  }));

export const endRun = (run: ChecklistRun, state: 'complete' | 'abandoned'): SyncThunk =>
  changeRun(run, (stored) =>
    state === 'complete' && requiredStepsLeft(stored).length > 0 ? {} : { state, finishedAt: instantNow() },
  );
