import { instantNow, toWallTime } from '@/services/dates';
import { newId } from '@/services/device/system';
import { EXAMPLE_ROCKET } from '@/services/example-rocket';
import { motorChoice } from '@/services/motors/placement';
import type { Component, Motor, Rocket } from '@/services/records';
import type { Design } from '@/services/validation/rocket';
import { selectEntries } from '../build-log/selectors';
import { removeDiscardedPhotos } from '../build-log/photo-removal';
import { rocketDeleted, weighedIn } from '../events';
import { photoUrisOf } from '../housekeeping';
import { selectMotor } from '../motors/selectors';
import { changesNothing } from '../rows';
import type { AppThunk, SyncThunk } from '../types';
import { selectComponents, selectNoseWeightAdvice, selectRocket } from './selectors';
import { componentSaved, rocketSaved } from './slices';

const DEFAULT_CD = 0.75;
const DEFAULT_RAIL_MM = 1000;

export const createRocket =
  (design: Design): SyncThunk<string> =>
  (dispatch) => {
    const now = instantNow();
    const rocket: Rocket = {
      id: newId(),
      ...design,
      selectedMotorId: null,
      motorPosition: null,
      mountDiameterMm: null,
      cd: DEFAULT_CD,
      railLength: DEFAULT_RAIL_MM,
      liftoffMassOverrideG: null,
      coverEntryId: null,
      lastStage: null,
      lastExportAt: null,
      createdAt: now,
      updatedAt: now,
    };
    dispatch(rocketSaved(rocket));
    return rocket.id;
  };

export const changeRocket =
  (rocketId: string, changes: Partial<Omit<Rocket, 'id'>>): SyncThunk =>
  (dispatch, getState) => {
    const rocket = selectRocket(getState(), rocketId);
    if (rocket && !changesNothing(rocket, changes))
      dispatch(rocketSaved({ ...rocket, ...changes, updatedAt: instantNow() }));
  };

export const chooseMotor =
  (rocketId: string, motor: Motor | null): SyncThunk =>
  (dispatch, getState) => {
    const rocket = selectRocket(getState(), rocketId);
    if (rocket)
      dispatch(
        changeRocket(rocketId, motorChoice(rocket, selectMotor(getState(), rocket.selectedMotorId), motor)),
      );
  };

export type ComponentValues = Pick<Component, 'name' | 'massG' | 'cgPositionMm' | 'partId'>;

export const saveComponent =
  (rocketId: string, values: ComponentValues, componentId?: string): SyncThunk =>
  (dispatch, getState) => {
    const stored = selectComponents(getState(), rocketId).find(({ id }) => id === componentId);
    if (stored && changesNothing(stored, values)) return;
    dispatch(componentSaved({ id: componentId ?? newId(), rocketId, ...values, updatedAt: instantNow() }));
  };

export const weighIn =
  ({ id: componentId, rocketId, massG: previousMassG }: Component, massG: number): SyncThunk =>
  (dispatch) => {
    const record = { id: newId(), componentId, massG, previousMassG, at: toWallTime(new Date()) };
    dispatch(weighedIn({ rocketId, weighIn: record, updatedAt: instantNow() }));
  };

export const addAdvisedNoseWeight =
  (rocketId: string): SyncThunk =>
  (dispatch, getState) => {
    const advice = selectNoseWeightAdvice(getState(), rocketId);
    if (!advice?.possible) return;
    dispatch(saveComponent(rocketId, { name: 'Nose weight', ...advice.weight, partId: null }));
    dispatch(changeRocket(rocketId, { liftoffMassOverrideG: advice.weighted.rocket.liftoffMassOverrideG }));
  };

export const createExample = (): SyncThunk<string> => (dispatch, getState) => {
  const { design, motorId, components } = EXAMPLE_ROCKET;
  const rocketId = dispatch(createRocket(design));
  const mountDiameterMm = selectMotor(getState(), motorId)?.diameterMm ?? null;
  dispatch(changeRocket(rocketId, { selectedMotorId: motorId, mountDiameterMm }));
  for (const component of components) dispatch(saveComponent(rocketId, { ...component, partId: null }));
  return rocketId;
};

export const deleteRocket =
  (rocketId: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(rocketDeleted({ rocketId, photoUris: photoUrisOf(selectEntries(getState(), rocketId)) }));
    return dispatch(removeDiscardedPhotos());
  };
