import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { adviseNoseWeight } from '@/services/advice/nose-weight';
import { flightOf, verdictOf, type Verdict } from '@/services/advice/verdict';
import { simulateFlight, type SimResult } from '@/services/flight';
import { flightInputOf, loadoutOf, type Loadout } from '@/services/loadout';
import type { Build } from '@/services/masses/build';
import { loggedWeighIns } from '@/services/masses/logged-weigh-ins';
import type { Component, Level, Motor, Rocket, Site, WeighIn } from '@/services/records';
import { compareText } from '@/services/text';
import { selectMotor } from '../motors/selectors';
import { NONE } from '../rows';
import { selectFormat } from '../settings/selectors';
import type { RootState } from '../types';

export const selectRocket = (state: RootState, rocketId: string): Rocket | undefined =>
  state.records.rockets[rocketId];

/** Newest first. */
export const selectRockets = createSelector([(state: RootState) => state.records.rockets], (rockets) =>
  Object.values(rockets).sort((a, b) => compareText(b.createdAt, a.createdAt)),
);

export const selectComponents = (state: RootState, rocketId: string): readonly Component[] =>
  state.records.components[rocketId] ?? NONE;

export const selectWeighIns = (state: RootState, rocketId: string): readonly WeighIn[] =>
  state.records.weighIns[rocketId] ?? NONE;

export const selectBuild = createSelector(
  [selectRocket, selectComponents, selectWeighIns],
  (rocket, components, weighIns): Build | undefined => rocket && { rocket, components, weighIns },
);

const rememberedLoadout = weakMapMemoize(
  (rocket: Rocket, components: readonly Component[], motor: Motor | null, site: Site, level: Level) =>
    loadoutOf({ rocket, components, weighIns: NONE }, motor, { site, level }),
);

export function selectLoadout(
  { records }: Pick<RootState, 'records'>,
  rocketId: string,
): Loadout | undefined {
  const rocket = records.rockets[rocketId];
  return (
    rocket &&
    rememberedLoadout(
      rocket,
      records.components[rocketId] ?? NONE,
      selectMotor({ records }, rocket.selectedMotorId),
      records.settings.site,
      records.settings.level,
    )
  );
}

export const selectLoggedWeighIns = createSelector(
  [
    selectWeighIns,
    selectComponents,
    (state: RootState, rocketId: string) => selectRocket(state, rocketId)?.wholeWeighIns,
    selectFormat,
  ],
  (weighIns, components, wholes, format) => loggedWeighIns({ weighIns, components }, wholes ?? [], format),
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
