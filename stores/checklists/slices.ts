import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_TEMPLATE } from '@/services/checklists';
import { newId } from '@/services/device/system';
import type { ChecklistRun, ChecklistStep, ChecklistTemplate } from '@/services/records';
import type { StepValues } from '@/services/validation/simple-forms';
import { rocketDeleted } from '../events';
import { upsert } from '../rows';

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

const runs = createSlice({
  name: 'runs',
  initialState: {} as Record<string, ChecklistRun>,
  reducers: {
    runSaved: (state, { payload }: PayloadAction<ChecklistRun>) => void (state[payload.id] = payload),
    runDeleted: (state, { payload }: PayloadAction<string>) => void delete state[payload],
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
export const { runSaved, runDeleted } = runs.actions;
