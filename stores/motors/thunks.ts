import type { Change } from '@/services/advice/remedies';
import { newId } from '@/services/device/system';
import { customMotorOf, type MotorValues } from '@/services/validation/motor';
import { changeRocket, chooseMotor } from '../rockets/thunks';
import { settingsChanged } from '../settings/slice';
import type { SyncThunk } from '../types';
import { selectRocketsUsing } from './selectors';
import { motorDeleted, motorSaved } from './slice';

/** With no id, it is a new one. */
export const saveCustomMotor =
  (values: MotorValues, motorId: string = newId()): SyncThunk<string> =>
  (dispatch, getState) => {
    const motor = customMotorOf(motorId, values);
    // Rockets that use it load it again, since a new length moves its position.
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

export const applyRemedy =
  (rocketId: string, { level, ...inputs }: Change): SyncThunk =>
  (dispatch) => {
    dispatch(changeRocket(rocketId, inputs));
    if (level) dispatch(settingsChanged({ level }));
  };
