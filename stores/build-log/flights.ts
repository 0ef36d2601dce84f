import { blankNote } from '@/services/build-log/drafts';
import { isSameLaunch } from '@/services/build-log/flights';
import { dayOf, toWallTime } from '@/services/dates';
import { newId } from '@/services/device/system';
import type { Draft, LoggedFlight } from '@/services/records';
import { selectRocket } from '../rockets/selectors';
import { changeRocket } from '../rockets/thunks';
import type { SyncThunk } from '../types';
import { changeDraft } from './drafts';
import { selectFlightToLog, selectUnfinished } from './selectors';

/** A bare reading may be a slip that is being corrected. One with text or photos is a flight of its own. */
const isAboutAnotherReading = ({ edits, attached }: Draft, apogeeM: number | undefined): boolean =>
  apogeeM !== undefined &&
  (edits.measuredApogeeM ?? apogeeM) !== apogeeM &&
  (edits.text !== undefined || attached.length > 0);

/**
 * Begins a note of the flight that Simulation shows, or goes back to today's unfinished note of that flight.
 * It gives the note's id, or null if there is no flight.
 */
export const beginFlightNote =
  (rocketId: string, measuredApogeeM?: number): SyncThunk<string | null> =>
  (dispatch, getState) => {
    const flight = selectFlightToLog(getState(), rocketId);
    if (!flight) return null;
    const at = toWallTime(new Date());
    // A matched Cd can make another delay the best, which does not make it another flight.
    const isDelayChosen = selectRocket(getState(), rocketId)?.delay !== null;
    const isThisFlight = (other: LoggedFlight): boolean =>
      isSameLaunch(other, flight) && (!isDelayChosen || other.motorName === flight.motorName);
    const begun = selectUnfinished(getState(), rocketId)
      .filter(
        ({ newNote }) => newNote?.flight && dayOf(newNote.at) === dayOf(at) && isThisFlight(newNote.flight),
      )
      .filter((draft) => !isAboutAnotherReading(draft, measuredApogeeM))
      .at(-1);
    const note = begun?.newNote ?? blankNote({ id: newId(), rocketId, stage: 'flight', at });
    // Once it has a reading, the Cd may have been matched to that, and a new prediction would only repeat it.
    const keepsPrediction = begun?.edits.measuredApogeeM !== undefined;
    dispatch(
      changeDraft(rocketId, note.id, {
        newNote: keepsPrediction ? note : { ...note, flight },
        edits: { ...begun?.edits, ...(measuredApogeeM && { measuredApogeeM }) },
      }),
    );
    return note.id;
  };

export const fixCd = (rocketId: string, cd: number): SyncThunk =>
  changeRocket(rocketId, { dragFrom: 'fixed', cd });
