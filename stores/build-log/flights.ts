import { blankNote } from '@/services/build-log/drafts';
import { isFlight } from '@/services/build-log/flights';
import { withRows } from '@/services/build-log/log';
import { toWallTime } from '@/services/dates';
import { newId } from '@/services/device/system';
import { logSaved } from '../events';
import type { SyncThunk } from '../types';
import { changeDraft } from './drafts';
import { selectEntry, selectFlightToLog, selectLog } from './selectors';

/** Begins a note of the flight that Simulation shows. It gives the note's id, or null if there is no flight. */
export const beginFlightNote =
  (rocketId: string): SyncThunk<string | null> =>
  (dispatch, getState) => {
    const flight = selectFlightToLog(getState(), rocketId);
    if (!flight) return null;
    const at = toWallTime(new Date());
    const note = { ...blankNote({ id: newId(), rocketId, stage: 'flight', at }), flight };
    dispatch(changeDraft(rocketId, note.id, { newNote: note }));
    return note.id;
  };

export const leaveFlightOut =
  (rocketId: string, id: string, isLeftOut: boolean): SyncThunk =>
  (dispatch, getState) => {
    const entry = selectEntry(getState(), rocketId, id);
    if (!entry || !isFlight(entry)) return;
    const log = selectLog(getState(), rocketId);
    const entries = withRows(log.entries, [{ ...entry, flight: { ...entry.flight, isLeftOut } }]);
    dispatch(logSaved({ rocketId, log: { ...log, entries } }));
  };
