import { requiredStepsLeft } from '@/services/checklists';
import { instantNow } from '@/services/dates';
import { isUnchanged, ranWithOf } from '@/services/ran-with';
import type { Loadout } from '@/services/loadout';
import type { ChecklistRun } from '@/services/records';
import { selectLoadout } from '../rockets/selectors';
import type { SyncThunk } from '../types';
import { selectRun } from './selectors';
import { runDeleted, runSaved } from './slices';

/** Null refuses the change. */
type Change = (run: ChecklistRun, loadout: Loadout) => Partial<ChecklistRun> | null;

/** A run is stored from its first tick, with the rocket as it was then. Until that it leaves no trace. */
const changeRun =
  (blank: ChecklistRun, change: Change): SyncThunk =>
  (dispatch, getState) => {
    const loadout = selectLoadout(getState(), blank.rocketId);
    if (!loadout) return;
    const run = selectRun(getState(), blank.id) ?? {
      ...blank,
      startedAt: instantNow(),
      ranWith: ranWithOf(loadout),
    };
    const changes = run.state === 'in_progress' && change(run, loadout);
    if (!changes) return;
    const changed = { ...run, ...changes };
    dispatch(
      changed.ticked.length === 0 && changed.state !== 'complete' ? runDeleted(run.id) : runSaved(changed),
    );
  };

/** Refused while the rocket differs from the one noted, so that all of a run's ticks are about one rocket. */
export const toggleStep = (run: ChecklistRun, stepId: string): SyncThunk =>
  changeRun(run, ({ ticked, ranWith }, loadout) =>
    isUnchanged(ranWith, loadout)
      ? { ticked: ticked.includes(stepId) ? ticked.filter((id) => id !== stepId) : [...ticked, stepId] }
      : null,
  );

/** The user has checked the ticked steps again, on the rocket as it is now. */
export const confirmRecheck = (run: ChecklistRun): SyncThunk =>
  changeRun(run, (_, loadout) => ({ ranWith: ranWithOf(loadout) }));

export const finishRun = (run: ChecklistRun): SyncThunk =>
  changeRun(run, (stored, loadout) =>
    requiredStepsLeft(stored).length === 0 && isUnchanged(stored.ranWith, loadout)
      ? { state: 'complete', finishedAt: instantNow() }
      : null,
  );

export const abandonRun = (run: ChecklistRun): SyncThunk =>
  changeRun(run, () => ({ state: 'abandoned', finishedAt: instantNow() }));
