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

export const selectLatestRun = (state: RootState, rocketId: string): ChecklistRun | null =>
  selectRuns(state).find((run) => run.rocketId === rocketId) ?? null;
