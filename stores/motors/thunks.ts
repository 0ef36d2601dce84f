import { newId } from '@/services/device/system';
import { customMotorOf, type MotorValues } from '@/services/validation/motor';
import { chooseMotor } from '../rockets/thunks';
import type { SyncThunk } from '../types';
import { selectRocketsUsing } from './selectors';
import { motorDeleted, motorSaved } from './slice';

export const saveCustomMotor =
  (values: MotorValues, motorId: string = newId()): SyncThunk<string> =>
  (dispatch, getState) => {
    const motor = customMotorOf(motorId, values);
    // To its rockets, an edited motor is a change of motor.
    for (const rocket of selectRocketsUsing(getState(), motorId)) dispatch(chooseMotor(rocket.id, motor));
    dispatch(motorSaved(motor));
    return motorId;
  };

export const deleteCustomMotor =
  (motorId: string): SyncThunk =>
  (dispatch, getState) => {
    for (const rocket of selectRocketsUsing(getState(), motorId)) dispatch(chooseMotor(rocket.id, null));
    dispatch(motorDeleted(motorId));
  };
