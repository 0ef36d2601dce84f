import { hasLapsed, requiredStepsLeft } from '@/services/checklists';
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

/**
 * A run is stored from its first tick, with the rocket as it was then. Until that it leaves no trace.
 * One that was left unfinished on an earlier day starts again from `blank`.
 */
const changeRun =
  (blank: ChecklistRun, change: Change): SyncThunk =>
  (dispatch, getState) => {
    const loadout = selectLoadout(getState(), blank.rocketId);
    if (!loadout) return;
    const now = instantNow();
    const stored = selectRun(getState(), blank.id);
    const run =
      stored && !hasLapsed(stored, now) ? stored : { ...blank, startedAt: now, ranWith: ranWithOf(loadout) };
    const changes = run.state === 'in_progress' && change(run, loadout);
    if (!changes) return;
    const changed = { ...run, ...changes };
    dispatch(
      changed.ticked.length === 0 && changed.state !== 'complete' ? runDeleted(run.id) : runSaved(changed),
    );
  };

/** No tick is added while the rocket differs from the one noted, so that all of a run's ticks are about one rocket. */
export const markStep = (run: ChecklistRun, stepId: string, isTicked: boolean): SyncThunk =>
  changeRun(run, ({ ticked, ranWith }, loadout) => {
    const others = ticked.filter((id) => id !== stepId);
    if (!isTicked) return { ticked: others };
    return isUnchanged(ranWith, loadout) ? { ticked: [...others, stepId] } : null;
  });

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
