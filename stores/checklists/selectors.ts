import { createSelector } from '@reduxjs/toolkit';
import { isUnchanged, ranWithOf } from '@/services/ran-with';
import type { ChecklistRun, ChecklistTemplate } from '@/services/records';
import { byName, compareText } from '@/services/text';
import { selectLoadout } from '../rockets/selectors';
import type { RootState } from '../types';

export const selectTemplate = (
  state: RootState,
  templateId: string | undefined,
): ChecklistTemplate | undefined => (templateId ? state.records.templates[templateId] : undefined);

export const selectTemplates = createSelector([(state: RootState) => state.records.templates], (templates) =>
  Object.values(templates).sort(byName),
);

export const selectRun = (state: RootState, runId: string): ChecklistRun | undefined =>
  state.records.runs[runId];

/** Whether a run's ticks were made on a rocket that is not known to be this one. */
export function selectHasRocketChanged(state: RootState, runId: string): boolean {
  const run = selectRun(state, runId);
  const loadout = run && selectLoadout(state, run.rocketId);
  return !!loadout && !isUnchanged(run.ranWith, loadout);
}

export function selectLoadedMotorName(state: RootState, rocketId: string): string | null {
  const loadout = selectLoadout(state, rocketId);
  return loadout ? ranWithOf(loadout).motor : null;
}

/** The latest first. */
export const selectRuns = createSelector([(state: RootState) => state.records.runs], (runs) =>
  Object.values(runs).sort((a, b) => compareText(b.startedAt, a.startedAt)),
);

export const selectUnfinishedRun = (
  state: RootState,
  templateId: string,
  rocketId: string,
): ChecklistRun | undefined =>
  selectRuns(state).find(
    (run) => run.templateId === templateId && run.rocketId === rocketId && run.state === 'in_progress',
  );

/** The latest run of each list, so that finishing one list never hides how another ended. */
export const selectLatestRuns = createSelector(
  [selectRuns, (_: RootState, rocketId: string) => rocketId],
  (runs, rocketId) => {
    const listed = new Set<string>();
    return runs.filter(
      (run) => run.rocketId === rocketId && !listed.has(run.templateId) && listed.add(run.templateId),
    );
  },
);
