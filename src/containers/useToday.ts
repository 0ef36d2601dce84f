import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';
import type { Instant } from '@/services/records';

const CHECK_EVERY_MS = 5000;

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** The start of today. It follows the clock, since a phone can keep one screen open for weeks. */
export const useToday = (): Instant => useSyncExternalStore(watchClock, () => startOfToday().toISOString());
