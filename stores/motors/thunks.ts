import { newId } from '@/services/device/system';
import type { Motor } from '@/services/records';
import { customMotorOf, type MotorValues } from '@/services/validation/motor';
import { chooseMotor } from '../rockets/thunks';
import type { SyncThunk } from '../types';
import { selectRocketsUsing } from './selectors';
import { motorDeleted, motorSaved } from './slice';

/** `original` is a custom motor that is edited, or a bundled one that is copied. */
export const saveCustomMotor =
  (values: MotorValues, original?: Motor): SyncThunk<string> =>
  (dispatch, getState) => {
    const motor = customMotorOf(original?.source === 'custom' ? original.id : newId(), values, original);
    // To its rockets, an edited motor is a change of motor.
    for (const { id, delay } of selectRocketsUsing(getState(), motor.id))
      dispatch(chooseMotor(id, motor, delay));
    dispatch(motorSaved(motor));
    return motor.id;
  };

export const deleteCustomMotor =
  (motorId: string): SyncThunk =>
  (dispatch, getState) => {
    for (const rocket of selectRocketsUsing(getState(), motorId)) dispatch(chooseMotor(rocket.id, null));
    dispatch(motorDeleted(motorId));
  };
