import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { weighedMotorOf } from '@/services/masses/weighed-motor';
import type { Records, Rocket } from '@/services/records';
import { buildSaved, partDeleted, rocketDeleted } from '../events';
import { motorSaved } from '../motors/slice';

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
      // A custom motor's figures are corrected also where it was on the scale.
      .addCase(motorSaved, (state, { payload: motor }) => {
        for (const line of Object.values(state).flat())
          if (line.kind === 'whole' && line.motor?.id === motor.id)
            line.motor = weighedMotorOf(motor, line.motor.positionMm);
      })
      .addCase(rocketDeleted, (state, { payload }) => void delete state[payload.rocketId]),
});

export const rocketsReducer = rockets.reducer;
export const historyReducer = history.reducer;
export const { rocketSaved } = rockets.actions;
