import { session } from '@/services/device/session';
import { freshRecords } from '../records';
import { recordsStatusChanged, restoreNoticeChanged, saveSettled } from '../session';
import type { AppThunk } from '../store';
import { Archive } from './archive';
import { readStores, type Reading } from './reading';

export const SLOW_READ_MS = 5000;

const NOTHING_READ: Reading = {
  main: { generation: 0, index: null, problem: 'failed' },
  spare: { generation: 0, index: null, problem: 'failed' },
  snapshot: null,
  obstacle: 'failed',
  restored: false,
};

const begin =
  (reading: Reading): AppThunk =>
  async (dispatch, _, persistence) => {
    if (persistence.archive) return;
    persistence.archive = new Archive(persistence.stores, reading, freshRecords());
    await persistence.rehydrate();
    dispatch(restoreNoticeChanged(reading.restored));
    dispatch(recordsStatusChanged({ status: 'ready' }));
  };

/** Reads the stored records. Until that succeeds, or the user decides otherwise, nothing is written. */
export const openRecords = (): AppThunk => async (dispatch, _, persistence) => {
  const report = (...change: Parameters<typeof recordsStatusChanged>): void => {
    if (!persistence.archive) dispatch(recordsStatusChanged(...change));
  };
  report({ status: 'loading' });
  try {
    await session.claimRecords(() => report({ status: 'in-other-tab' }));
  } catch {
    return report({ status: 'no-access' });
  }

  report({ status: 'loading' });
  const timer = setTimeout(
    () => report({ status: 'unreadable', cause: 'slow', hasSpare: false }),
    SLOW_READ_MS,
  );
  const reading = await readStores(persistence.stores);
  clearTimeout(timer);
  if (!reading.obstacle) return dispatch(begin(reading));
  persistence.blockedReading = reading;
  report({ status: 'unreadable', cause: reading.obstacle, hasSpare: reading.snapshot !== null });
};

export const openSpareCopy = (): AppThunk => (dispatch, _, persistence) =>
  dispatch(begin(persistence.blockedReading ?? NOTHING_READ));

export const startEmpty = (): AppThunk => (dispatch, _, persistence) =>
  dispatch(begin({ ...(persistence.blockedReading ?? NOTHING_READ), snapshot: null, restored: false }));

/** Writes without waiting for redux-persist's timer. True if the records are safely stored. */
export const saveNow = (): AppThunk<boolean> => async (dispatch, getState, persistence) => {
  if (!persistence.archive || !getState()._persist?.rehydrated) return false;
  const saved = await persistence.archive.save(getState().records);
  dispatch(saveSettled(saved));
  return saved;
};
