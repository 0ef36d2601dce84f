import { photoUrisOf } from '@/services/build-log/log';
import { instantNow } from '@/services/dates';
import { newId } from '@/services/device/system';
import { EXAMPLE_ROCKET } from '@/services/example-rocket';
import { MAX_NAME_CHARS } from '@/services/limits';
import type { BuildEdit } from '@/services/masses/build';
import { addComponent, addNoseWeight } from '@/services/masses/edits';
import { mountsOf } from '@/services/motors/mounts';
import { motorChoice } from '@/services/motors/placement';
import { newRocket, unusedName, type Design } from '@/services/new-rocket';
import type { Line, Motor, Rocket } from '@/services/records';
import { copyName } from '@/services/text';
import { removeDiscardedPhotos } from '../build-log/photo-removal';
import { selectEntries } from '../build-log/selectors';
import { buildSaved, rocketDeleted } from '../events';
import { selectMotor } from '../motors/selectors';
import { changesNothing } from '../rows';
import type { AppThunk, SyncThunk } from '../types';
import { selectBuild, selectNoseWeightAdvice, selectRocket, selectRockets } from './selectors';
import { rocketSaved } from './slices';

export const createRocket =
  (design: Design): SyncThunk<string> =>
  (dispatch) =>
    dispatch(rocketSaved(newRocket(design, newId(), instantNow()))).payload.id;

/** Not for the shape, whose changes go in the history: see `redesign`. */
export const changeRocket =
  (rocketId: string, changes: Partial<Omit<Rocket, 'id'>>): SyncThunk =>
  (dispatch, getState) => {
    const rocket = selectRocket(getState(), rocketId);
    if (rocket && !changesNothing(rocket, changes))
      dispatch(rocketSaved({ ...rocket, ...changes, updatedAt: instantNow() }));
  };

export const editBuild =
  (rocketId: string, edit: BuildEdit): SyncThunk =>
  (dispatch, getState) => {
    const build = selectBuild(getState(), rocketId);
    if (!build) return;
    const now = new Date();
    const edited = edit(build, { id: newId(), now });
    const isSameRocket = changesNothing(build.rocket, edited.rocket);
    if (isSameRocket && changesNothing(build, { history: edited.history })) return;
    dispatch(
      buildSaved({
        ...edited,
        rocket: isSameRocket ? build.rocket : { ...edited.rocket, updatedAt: now.toISOString() },
      }),
    );
  };

export const chooseMotor =
  (rocketId: string, motor: Motor | null, delay: string | null = null): SyncThunk =>
  (dispatch, getState) => {
    const rocket = selectRocket(getState(), rocketId);
    const previous = selectMotor(getState(), rocket?.selectedMotorId);
    if (rocket) dispatch(changeRocket(rocketId, { ...motorChoice(rocket, previous, motor), delay }));
  };

export const addAdvisedNoseWeight =
  (rocketId: string): SyncThunk =>
  (dispatch, getState) => {
    const advice = selectNoseWeightAdvice(getState(), rocketId);
    if (advice?.possible) dispatch(editBuild(rocketId, addNoseWeight(advice.weight)));
  };

export const createExample = (): SyncThunk<string> => (dispatch, getState) => {
  const { design, mountDiameterMm, motorId, components } = EXAMPLE_ROCKET;
  const rocketId = dispatch(
    createRocket({ ...design, name: unusedName(design.name, selectRockets(getState())) }),
  );
  dispatch(changeRocket(rocketId, { selectedMotorId: motorId, ...mountsOf(mountDiameterMm)[0] }));
  for (const component of components)
    dispatch(editBuild(rocketId, addComponent({ ...component, partId: null })));
  return rocketId;
};

/** With its masses and its simulation's inputs, but with no log. */
export const duplicateRocket =
  (rocketId: string): SyncThunk<string> =>
  (dispatch, getState) => {
    const build = selectBuild(getState(), rocketId);
    if (!build) return rocketId;
    const [id, now] = [newId(), instantNow()];
    const rocket: Rocket = {
      ...build.rocket,
      id,
      name: unusedName(copyName(build.rocket.name, MAX_NAME_CHARS), selectRockets(getState())),
      coverEntryId: null,
      lastStage: null,
      lastExportAt: null,
      createdAt: now,
      updatedAt: now,
    };
    const history = build.history.map((line): Line => {
      if (line.kind === 'added') return { ...line, rocketId: id };
      return 'isCopied' in line ? { ...line, isCopied: true } : line;
    });
    dispatch(buildSaved({ rocket, history }));
    return id;
  };

export const deleteRocket =
  (rocketId: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(rocketDeleted({ rocketId, photoUris: photoUrisOf(selectEntries(getState(), rocketId)) }));
    return dispatch(removeDiscardedPhotos());
  };
