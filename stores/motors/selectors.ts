import { createSelector } from '@reduxjs/toolkit';
import { bundledMotor, bundledMotors } from '@/services/motors/library';
import type { Motor, Rocket } from '@/services/records';
import type { RootState } from '../state';

export const selectMotor = (
  state: Pick<RootState, 'records'>,
  motorId: string | null | undefined,
): Motor | null => (motorId ? (state.records.motors[motorId] ?? bundledMotor(motorId) ?? null) : null);

/** The user's own first, each kind by impulse. */
export const selectMotors = createSelector(
  [(state: RootState) => state.records.motors],
  (custom): Motor[] => [
    ...Object.values(custom).sort((a, b) => a.totalImpulseNs - b.totalImpulseNs),
    ...bundledMotors(),
  ],
);

export const selectRocketsUsing = createSelector(
  [(state: RootState) => state.records.rockets, (_: RootState, motorId: string) => motorId],
  (rockets, motorId): Rocket[] =>
    Object.values(rockets).filter((rocket) => rocket.selectedMotorId === motorId),
);
