import { useDeferredValue, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Verdict } from '@/services/advice/verdict';
import type { SimResult } from '@/services/flight';
import type { Loadout } from '@/services/loadout';
import type { Build } from '@/services/masses/build';
import type { Rocket } from '@/services/records';
import type { Format } from '@/services/units';
import {
  selectBuild,
  selectFlight,
  selectLoadout,
  selectResults,
  selectRocket,
  selectVerdict,
} from '@/stores/rockets/selectors';
import { changeRocket } from '@/stores/rockets/thunks';
import { selectFormat } from '@/stores/settings/selectors';
import type { AppDispatch, AppStore, RootState } from '@/stores/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore as () => AppStore;

/** As it was when the screen opened, so that a form outlasts a deletion while its screen slides away. */
export function useValueOnOpening<T>(select: (state: RootState) => T): T {
  const store = useAppStore();
  return useState(() => select(store.getState()))[0];
}

export const useFormat = (): Format => useAppSelector(selectFormat);

/** For the screens of an open rocket, which cannot be deleted while they show. */
function useOfRocket<T>(
  select: (state: RootState, rocketId: string) => T | undefined,
  rocketId: string,
  isSame?: (a: unknown, b: unknown) => boolean,
): T {
  const value = useAppSelector((state) => select(state, rocketId), isSame);
  if (value === undefined) throw new Error('This rocket no longer exists.');
  return value;
}

// Most edits change no word of the verdict, and then nothing that shows it is redrawn.
const saysTheSame = (a: unknown, b: unknown): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

export const useLoadout = (rocketId: string): Loadout => useOfRocket(selectLoadout, rocketId);
export const useBuild = (rocketId: string): Build => useOfRocket(selectBuild, rocketId);
export const useVerdict = (rocketId: string): Verdict => useOfRocket(selectVerdict, rocketId, saysTheSame);
export const useFlight = (rocketId: string): SimResult | null => useOfRocket(selectFlight, rocketId);

/** One stored field of an open rocket, so that an input is redrawn only when its own value changes. */
export function useRocketField<Name extends keyof Rocket>(
  rocketId: string,
  name: Name,
): { value: Rocket[Name]; onChange: (value: Rocket[Name]) => void } {
  const dispatch = useAppDispatch();
  const value = useOfRocket((state) => selectRocket(state, rocketId)?.[name], rocketId);
  return { value, onChange: (next) => dispatch(changeRocket(rocketId, { [name]: next })) };
}

/** For detail that can wait a frame, while the answer and its picture are drawn. */
export function useLateResults(rocketId: string): { loadout: Loadout; flight: SimResult | null } {
  return useDeferredValue(useOfRocket(selectResults, rocketId));
}

/** The id of the row last added while this screen was open. Rows are added at the end. */
export function useJustAdded(rows: readonly { id: string }[], isSettled = true): string | null {
  const [seen, setSeen] = useState<{ rows: typeof rows; id: string | null }>({ rows, id: null });
  const lastId = rows.at(-1)?.id;
  const isNew =
    isSettled &&
    lastId !== undefined &&
    lastId !== seen.rows.at(-1)?.id &&
    !seen.rows.some(({ id }) => id === lastId);
  if (isNew) setSeen({ rows, id: lastId });
  return isNew ? lastId : seen.id;
}
