import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { SimResult } from '@/services/flight';
import type { Loadout } from '@/services/loadout';
import type { Format } from '@/services/units';
import { selectFlight, selectLoadout } from '@/stores/rockets/selectors';
import { selectFormat } from '@/stores/settings/selectors';
import type { AppDispatch, RootState } from '@/stores/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useFormat = (): Format => useAppSelector(selectFormat);

/** For the screens of an open rocket, which cannot be deleted while they show. */
export function useLoadout(rocketId: string): Loadout {
  const loadout = useAppSelector((state) => selectLoadout(state, rocketId));
  if (!loadout) throw new Error('This rocket no longer exists.');
  return loadout;
}

export const useFlight = (rocketId: string): SimResult | null =>
  useAppSelector((state) => selectFlight(state, rocketId));

/** The value, a frame late. For work that should not hold up the frame which shows an edit. */
export function useAfterPaint<T>(value: T): T {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => setPainted(value))));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return painted;
}
