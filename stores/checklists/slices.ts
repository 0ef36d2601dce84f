import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_TEMPLATE, requiredStepsLeft } from '@/services/checklists';
import { instantNow } from '@/services/dates';
import { newId } from '@/services/device/system';
import type { ChecklistRun, ChecklistStep, ChecklistTemplate, Instant } from '@/services/records';
import { rocketDeleted } from '../events';
import { upsert } from '../rows';

export type StepValues = Pick<ChecklistStep, 'text' | 'group' | 'required'>;

const renumber = (template: ChecklistTemplate): void =>
  template.steps.forEach((step, order) => (step.order = order));

const templates = createSlice({
  name: 'templates',
  initialState: { [DEFAULT_TEMPLATE.id]: DEFAULT_TEMPLATE },
  reducers: {
    templateNamed: {
      prepare: (name: string, id: string = newId()) => ({ payload: { id, name } }),
      reducer(state, { payload: { id, name } }: PayloadAction<{ id: string; name: string }>) {
        state[id] = { id, name, steps: state[id]?.steps ?? [] };
      },
    },
    templateDeleted: (state, { payload }: PayloadAction<string>) => void delete state[payload],
    defaultTemplateRestored(state) {
      state[DEFAULT_TEMPLATE.id] ??= DEFAULT_TEMPLATE;
    },
    stepSaved: {
      prepare: (templateId: string, values: StepValues, id: string = newId()) => ({
        payload: { templateId, step: { id, ...values, order: 0 } },
      }),
      reducer(
        state,
        { payload: { templateId, step } }: PayloadAction<{ templateId: string; step: ChecklistStep }>,
      ) {
        upsert(state[templateId].steps, { ...step });
        renumber(state[templateId]);
      },
    },
    stepDeleted(
      state,
      { payload: { templateId, stepId } }: PayloadAction<{ templateId: string; stepId: string }>,
    ) {
      state[templateId].steps = state[templateId].steps.filter(({ id }) => id !== stepId);
      renumber(state[templateId]);
    },
    stepMoved(
      state,
      { payload: { templateId, from, to } }: PayloadAction<{ templateId: string; from: number; to: number }>,
    ) {
      const { steps } = state[templateId];
      steps.splice(to, 0, ...steps.splice(from, 1));
      renumber(state[templateId]);
    },
  },
});

interface RunEnding {
  runId: string;
  state: 'complete' | 'abandoned';
  at: Instant;
}

const runs = createSlice({
  name: 'runs',
  initialState: {} as Record<string, ChecklistRun>,
  reducers: {
    runStarted: {
      prepare({ id: templateId, name, steps }: ChecklistTemplate, rocketId: string) {
        const run: ChecklistRun = {
          id: newId(),
          templateId,
          rocketId,
          name,
          steps,
          ticked: [],
          state: 'in_progress',
          startedAt: instantNow(),
          finishedAt: null,
        };
        return { payload: run };
      },
      reducer(state, { payload }: PayloadAction<ChecklistRun>) {
        state[payload.id] = payload;
      },
    },
    stepToggled(state, { payload: { runId, stepId } }: PayloadAction<{ runId: string; stepId: string }>) {
      const run = state[runId];
      if (run.state !== 'in_progress') return;
      run.ticked = run.ticked.includes(stepId)
        ? run.ticked.filter((id) => id !== stepId)
        : [...run.ticked, stepId];
    },
    runEnded: {
      prepare: (runId: string, state: RunEnding['state']) => ({
        payload: { runId, state, at: instantNow() },
      }),
      reducer(state, { payload }: PayloadAction<RunEnding>) {
        const run = state[payload.runId];
        const isUnfinished = payload.state === 'complete' && requiredStepsLeft(run).length > 0;
        if (run.state === 'in_progress' && !isUnfinished)
          Object.assign(run, { state: payload.state, finishedAt: payload.at });
      },
    },
  },
  extraReducers: (builder) =>
    builder.addCase(rocketDeleted, (state, { payload }) => {
      for (const run of Object.values(state)) if (run.rocketId === payload.rocketId) delete state[run.id];
    }),
});

export const templatesReducer = templates.reducer;
export const runsReducer = runs.reducer;
export const { templateNamed, templateDeleted, defaultTemplateRestored, stepSaved, stepDeleted, stepMoved } =
  templates.actions;
export const { runStarted, stepToggled, runEnded } = runs.actions;
