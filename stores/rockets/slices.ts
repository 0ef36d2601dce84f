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

const history = createSlice({
  name: 'history',
  initialState: {} as Records['history'],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(buildSaved, (state, { payload }) => void (state[payload.rocket.id] = [...payload.history]))
      .addCase(partDeleted, (state, { payload: partId }) => {
        for (const line of Object.values(state).flat())
          if (line.kind === 'added' && line.partId === partId) line.partId = null;
      })
      .addCase(rocketDeleted, (state, { payload }) => void delete state[payload.rocketId]),
});

export const rocketsReducer = rockets.reducer;
export const historyReducer = history.reducer;
export const { rocketSaved } = rockets.actions;
