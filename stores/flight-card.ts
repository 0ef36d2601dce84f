import { instantNow } from '@/services/dates';
import { printer } from '@/services/device/printer';
import { cardFileName, flightCardOf } from '@/services/flight-card/card';
import { flightCardHtml } from '@/services/flight-card/html';
import { selectLatestRuns } from './checklists/selectors';
import { selectFlight, selectLoadout } from './rockets/selectors';
import { changeRocket } from './rockets/thunks';
import { selectFormat } from './settings/selectors';
import type { AppThunk } from './types';

/** The card is made at this moment, so its figures and date are never old ones. */
export const exportFlightCard =
  (rocketId: string): AppThunk =>
  async (dispatch, getState) => {
    const state = getState();
    const loadout = selectLoadout(state, rocketId);
    if (!loadout) return;
    const now = instantNow();
    const format = selectFormat(state);
    const card = flightCardOf(
      loadout,
      selectFlight(state, rocketId),
      selectLatestRuns(state, rocketId),
      now,
      format,
    );
    await printer.exportPdf(flightCardHtml(card, format), cardFileName(card.name));
    dispatch(changeRocket(rocketId, { lastExportAt: now }));
  };
