import { createSelector } from '@reduxjs/toolkit';
import { runDate } from '@/services/checklists';
import type { ChecklistRun, ChecklistTemplate } from '@/services/records';
import { byName, compareText } from '@/services/text';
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

/** The latest to start or end first. */
export const selectRuns = createSelector([(state: RootState) => state.records.runs], (runs) =>
  Object.values(runs).sort((a, b) => compareText(runDate(b), runDate(a))),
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
