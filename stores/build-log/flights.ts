import { matchApogee, type CdMatch } from '@/services/flight';
import { flightInputOf } from '@/services/loadout';
import { selectLoadout } from '../rockets/selectors';
import { changeRocket } from '../rockets/thunks';
import type { SyncThunk } from '../types';

/** Null if there is no flight to match. */
export const matchAltimeter =
  (rocketId: string, apogeeM: number): SyncThunk<CdMatch | null> =>
  (dispatch, getState) => {
    const loadout = selectLoadout(getState(), rocketId);
    const input = loadout && flightInputOf(loadout);
    const match = input ? matchApogee(input, apogeeM) : null;
    if (match?.cd) dispatch(changeRocket(rocketId, { cd: match.cd }));
    return match;
  };
