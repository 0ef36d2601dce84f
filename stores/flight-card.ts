import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { instantNow } from '@/services/dates';
import { printer } from '@/services/device/printer';
import { flightCardOf, type FlightCard } from '@/services/flight-card/card';
import { pageOf } from '@/services/flight-card/page';
import type { Instant } from '@/services/records';
import { selectLatestRuns } from './checklists/selectors';
import { selectFlight, selectLoadout } from './rockets/selectors';
import { changeRocket } from './rockets/thunks';
import { selectFormat } from './settings/selectors';
import type { AppThunk, RootState } from './types';

/** The same object until something that it is made from changes, so that a PDF can be kept ready for it. */
export const selectFlightCard = createSelector(
  [
    selectLoadout,
    selectFlight,
    selectLatestRuns,
    (_state: RootState, _rocketId: string, today: Instant) => today,
    selectFormat,
  ],
  (loadout, flight, runs, today, format) => loadout && flightCardOf(loadout, flight, runs, today, format),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

export type SendCard = () => Promise<void>;

/** Gives the way to share this card's PDF. It must be called within a tap. */
export const prepareFlightCard =
  (card: FlightCard): AppThunk<SendCard> =>
  async (dispatch, getState) => {
    const share = await printer.prepare(pageOf(card, selectFormat(getState())), card.fileName);
    return async () => {
      if (await share()) dispatch(changeRocket(card.loadout.rocket.id, { lastExportAt: instantNow() }));
    };
  };
