// What is done to saved entries outside the editor. All of it can be undone for a while.
import {
  deletionOf,
  entriesDeletedBy,
  withDeletion,
  withDeletionUndone,
} from '@/services/build-log/deleting';
import { labellingOf, withLabelling, withLabellingUndone, type Label } from '@/services/build-log/labelling';
import { photoUrisOf } from '@/services/build-log/log';
import { logSaved } from '../events';
import type { AppThunk, SyncThunk } from '../types';
import { labellingEnded, stepsOfNextUndo, undoableChanged, type UndoStep } from './activity';
import { removeDiscardedPhotos } from './photo-removal';
import { selectLog } from './selectors';

export const UNDO_MS = 8000;

/** Steps that follow each other in one log all last as long as the latest. */
const offerUndo =
  (rocketId: string, change: (steps: UndoStep[]) => UndoStep[]): AppThunk =>
  async (dispatch, getState) => {
    const offered = (): UndoStep[] | undefined => getState().logActivity.undoable[rocketId];
    const steps = change(offered() ?? []);
    dispatch(undoableChanged({ rocketId, steps }));
    await new Promise((resolve) => setTimeout(resolve, UNDO_MS));
    if (offered() !== steps) return;
    dispatch(undoableChanged({ rocketId, steps: [] }));
    await dispatch(removeDiscardedPhotos());
  };

/** `alsoDraftId` names an unsaved edit that goes with them, and comes back with them. */
export const deleteEntries =
  (rocketId: string, ids: Iterable<string>, alsoDraftId?: string): SyncThunk =>
  (dispatch, getState) => {
    const log = selectLog(getState(), rocketId);
    const deletion = deletionOf(log, new Set(ids), alsoDraftId);
    if (deletion.removed.length + deletion.drafts.length === 0) return;
    const deletedPhotos = photoUrisOf(entriesDeletedBy(deletion));
    dispatch(logSaved({ rocketId, log: withDeletion(log, deletion), deletedPhotos }));
    void dispatch(offerUndo(rocketId, (steps) => [...steps, deletion]));
  };

export const labelEntries =
  (rocketId: string, ids: Iterable<string>, label: Label): SyncThunk =>
  (dispatch, getState) => {
    const log = selectLog(getState(), rocketId);
    const labelling = labellingOf(log, new Set(ids), label);
    dispatch(labellingEnded(rocketId));
    if (labelling.changes.length === 0) return;
    dispatch(logSaved({ rocketId, log: withLabelling(log, labelling) }));
    void dispatch(offerUndo(rocketId, (steps) => [...steps, labelling]));
  };

export const undo =
  (rocketId: string): SyncThunk =>
  (dispatch, getState) => {
    const undone = stepsOfNextUndo(getState().logActivity.undoable[rocketId]);
    if (undone.length === 0) return;
    const log = undone.reduceRight(
      (each, step) =>
        step.kind === 'deletion' ? withDeletionUndone(each, step) : withLabellingUndone(each, step),
      selectLog(getState(), rocketId),
    );
    dispatch(logSaved({ rocketId, log, listedPhotos: photoUrisOf(log.entries) }));
    void dispatch(offerUndo(rocketId, (steps) => steps.slice(0, -undone.length)));
  };
