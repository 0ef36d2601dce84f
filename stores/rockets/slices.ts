import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Records, Rocket } from '@/services/records';
import { buildSaved, partDeleted, rocketDeleted } from '../events';

const rockets = createSlice({
  name: 'rockets',
  initialState: {} as Records['rockets'],
  reducers: {
    rocketSaved: (state, { payload }: PayloadAction<Rocket>) => void (state[payload.id] = payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(buildSaved, (state, { payload: { rocket } }) => void (state[rocket.id] = rocket))
      .addCase(rocketDeleted, (state, { payload }) => void delete state[payload.rocketId]),
});

const components = createSlice({
  name: 'components',
  initialState: {} as Records['components'],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(buildSaved, (state, { payload }) => void (state[payload.rocket.id] = [...payload.components]))
      .addCase(partDeleted, (state, { payload: partId }) => {
        for (const component of Object.values(state).flat()) {
          if (component.partId === partId) component.partId = null;
        }
      })
      .addCase(rocketDeleted, (state, { payload }) => void delete state[payload.rocketId]),
});

const weighIns = createSlice({
  name: 'weighIns',
  initialState: {} as Records['weighIns'],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(buildSaved, (state, { payload }) => void (state[payload.rocket.id] = [...payload.weighIns]))
      .addCase(rocketDeleted, (state, { payload }) => void delete state[payload.rocketId]),
});

export const rocketsReducer = rockets.reducer;
export const componentsReducer = components.reducer;
export const weighInsReducer = weighIns.reducer;
export const { rocketSaved } = rockets.actions;
