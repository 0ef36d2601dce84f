import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { adviseNoseWeight } from '@/services/advice/nose-weight';
import { flightOf, verdictOf, type Verdict } from '@/services/advice/verdict';
import { simulateFlight, type SimResult } from '@/services/flight';
import { flightInputOf } from '@/services/flight-input';
import { loadoutOf, type Loadout } from '@/services/loadout';
import { massesOf, type Build } from '@/services/masses/build';
import { loggedWeighIns } from '@/services/masses/logged-weigh-ins';
import type { Masses } from '@/services/masses/replay';
import type { Level, Line, LogEntry, LoggedFlight, Motor, Rocket, Site } from '@/services/records';
import { compareText } from '@/services/text';
import { selectMotor } from '../motors/selectors';
import { NONE } from '../rows';
import { selectFormat } from '../settings/selectors';
import type { RootState } from '../state';

export const selectRocket = (state: RootState, rocketId: string): Rocket | undefined =>
  state.records.rockets[rocketId];

/** Newest first. */
export const selectRockets = createSelector([(state: RootState) => state.records.rockets], (rockets) =>
  Object.values(rockets).sort((a, b) => compareText(b.createdAt, a.createdAt)),
);

const selectHistory = ({ records }: Pick<RootState, 'records'>, rocketId: string): readonly Line[] =>
  records.history[rocketId] ?? NONE;

export const selectBuild = createSelector(
  [selectRocket, selectHistory],
  (rocket, history): Build | undefined => rocket && { rocket, history },
);

// The same flights give the same array, so that a new note or photo flies nothing again.
const asOneArray = weakMapMemoize((...flights: LoggedFlight[]) => flights);

const flightsIn = weakMapMemoize((entries: readonly LogEntry[]) =>
  asOneArray(...entries.flatMap((entry) => (entry.kind === 'note' && entry.flight) || [])),
);

/** The logged flights that a loadout takes its Cd from. None unless the rocket is set to. */
export const selectFlightsToMatch = (
  { records }: Pick<RootState, 'records'>,
  rocketId: string,
): readonly LoggedFlight[] =>
  records.rockets[rocketId]?.dragFrom === 'flights' ? flightsIn(records.log[rocketId] ?? NONE) : NONE;

const rememberedLoadout = weakMapMemoize(
  (
    rocket: Rocket,
    history: readonly Line[],
    motor: Motor | null,
    site: Site,
    level: Level,
    flights: readonly LoggedFlight[],
  ) => loadoutOf({ rocket, history }, motor, { site, level }, flights),
);

export function selectLoadout(state: Pick<RootState, 'records'>, rocketId: string): Loadout | undefined {
  const rocket = state.records.rockets[rocketId];
  const { site, level } = state.records.settings;
  return (
    rocket &&
    rememberedLoadout(
      rocket,
      selectHistory(state, rocketId),
      selectMotor(state, rocket.selectedMotorId),
      site,
      level,
      selectFlightsToMatch(state, rocketId),
    )
  );
}

export function selectMasses(state: RootState, rocketId: string): Masses | undefined {
  const build = selectBuild(state, rocketId);
  return build && massesOf(build);
}

export const selectLoggedWeighIns = createSelector([selectMasses, selectFormat], (masses, format) =>
  masses ? loggedWeighIns(masses, format) : [],
);

export const selectVerdict = createSelector(
  [selectLoadout, selectFormat],
  (loadout, format): Verdict | undefined => loadout && verdictOf(loadout, flightOf(loadout), format),
);

// Only the open rocket is ever flown, so one remembered flight is enough.
const rememberedFlight = lruMemoize((loadout: Loadout | undefined): SimResult | null => {
  const input = loadout && flightInputOf(loadout);
  return input ? simulateFlight(input) : null;
});

export const selectFlight = (state: RootState, rocketId: string): SimResult | null =>
  rememberedFlight(selectLoadout(state, rocketId));

export const selectResults = createSelector(
  [selectLoadout, selectFlight],
  (loadout, flight) => loadout && { loadout, flight },
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** In steps of the last digit shown, so that the weight on screen is itself enough. */
export const selectNoseWeightAdvice = createSelector([selectLoadout, selectFormat], (loadout, format) => {
  const { size, digits } = format.unit('mass');
  return loadout ? adviseNoseWeight(loadout, size / 10 ** digits) : null;
});
