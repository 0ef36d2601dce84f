import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Component, Rocket, WeighIn } from '@/services/records';
import { componentDeleted, partDeleted, rocketDeleted, weighedIn } from '../events';
import { upsert } from '../rows';

const rockets = createSlice({
  name: 'rockets',
  initialState: {} as Record<string, Rocket>,
  reducers: {
    rocketSaved(state, { payload }: PayloadAction<Rocket>) {
      state[payload.id] = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(rocketDeleted, (state, { payload }) => void delete state[payload.rocketId]),
});

/** By rocket. */
const components = createSlice({
  name: 'components',
  initialState: {} as Record<string, Component[]>,
  reducers: {
    componentSaved: (state, { payload }: PayloadAction<Component>) =>
      upsert((state[payload.rocketId] ??= []), payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(weighedIn, (state, { payload: { rocketId, weighIn, updatedAt } }) => {
        const component = state[rocketId]?.find(({ id }) => id === weighIn.componentId);
        if (component) Object.assign(component, { massG: weighIn.massG, updatedAt });
      })
      .addCase(componentDeleted, (state, { payload: { rocketId, componentId } }) => {
        state[rocketId] &&= state[rocketId].filter(({ id }) => id !== componentId);
      })
      .addCase(partDeleted, (state, { payload: partId }) => {
        for (const component of Object.values(state).flat()) {
          if (component.partId === partId) component.partId = null;
        }
      })
      .addCase(rocketDeleted, (state, { payload }) => void delete state[payload.rocketId]),
});

/** By rocket, oldest first. */
const weighIns = createSlice({
  name: 'weighIns',
  initialState: {} as Record<string, WeighIn[]>,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(weighedIn, (state, { payload }) => void (state[payload.rocketId] ??= []).push(payload.weighIn))
      .addCase(componentDeleted, (state, { payload: { rocketId, componentId } }) => {
        if (state[rocketId])
          state[rocketId] = state[rocketId].filter((weighIn) => weighIn.componentId !== componentId);
      })
      .addCase(rocketDeleted, (state, { payload }) => void delete state[payload.rocketId]),
});

export const rocketsReducer = rockets.reducer;
export const componentsReducer = components.reducer;
export const weighInsReducer = weighIns.reducer;
export const { rocketSaved } = rockets.actions;
export const { componentSaved } = components.actions;
