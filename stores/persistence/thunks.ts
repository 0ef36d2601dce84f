import { browserTab } from '@/services/device/browser-tab';
import type { Records } from '@/services/records';
import { recordsReplaced } from '../events';
import { housekeepingChanged } from '../housekeeping';
import { FRESH_RECORDS } from '../records-reducer';
import { sessionChanged, type RecordsStatus } from '../session';
import type { AppThunk } from '../types';
import { Archive, removeKeys } from './archive';
import { dateOf } from './keys';
import { readRecords, type Reading } from './reading';
import { InvalidRecordError } from './snapshot';

export const SLOW_READ_MS = 5000;

const NOTHING_READ: Reading = { copy: null, isStandIn: false, problem: 'failed', main: 'unreadable' };

const begin =
  (reading: Reading): AppThunk =>
  async (dispatch, _, persistence) => {
    if (persistence.archive) return;
    const { copy, isStandIn } = reading;
    persistence.archive = new Archive(persistence.stores, reading);
    await persistence.openGate(copy?.records ?? FRESH_RECORDS);
    if (copy && isStandIn) dispatch(housekeepingChanged({ restoredFrom: dateOf(copy.revision) }));
    dispatch(sessionChanged({ records: { status: 'ready' } }));
    if (await dispatch(saveNow())) await dispatch(removeSuperseded()).catch(() => undefined);
  };

/** Reads the stored records. Until that succeeds, or the user decides otherwise, nothing is written. */
export const openRecords = (): AppThunk => async (dispatch, _, persistence) => {
  const report = (records: RecordsStatus): void =>
    void (persistence.archive || dispatch(sessionChanged({ records })));
  report({ status: 'loading' });
  try {
    await browserTab.claimRecords(() => report({ status: 'in-other-tab' }));
  } catch {
    return report({ status: 'no-access' });
  }
  const timer = setTimeout(
    () => report({ status: 'unreadable', cause: 'slow', spareFrom: null }),
    SLOW_READ_MS,
  );
  const reading = await readRecords(persistence.stores);
  clearTimeout(timer);
  if (!reading.problem) return dispatch(begin(reading));
  persistence.blocked = reading;
  report({
    status: 'unreadable',
    cause: reading.problem,
    spareFrom: reading.copy && dateOf(reading.copy.revision),
  });
};

export const openSpareCopy =
  (): AppThunk =>
  (dispatch, _, { blocked }) =>
    dispatch(begin(blocked ?? NOTHING_READ));

export const startEmpty =
  (): AppThunk =>
  (dispatch, _, { blocked }) =>
    dispatch(begin({ ...(blocked ?? NOTHING_READ), copy: null }));

/** Writes without waiting for redux-persist's timer. True if the records are safely stored. */
export const saveNow =
  (): AppThunk<boolean> =>
  async (dispatch, getState, { archive }) => {
    const { records, session } = getState();
    if (!archive || session.records.status !== 'ready') return false;
    try {
      await archive.save(records);
      dispatch(sessionChanged({ saveFailed: false }));
      return true;
    } catch (error) {
      if (!(error instanceof InvalidRecordError)) {
        dispatch(sessionChanged({ saveFailed: true }));
        return false;
      }
      // Left in place, one bad record would block every later save.
      dispatch(
        recordsReplaced(takenBack(getState().records, archive.latest?.records ?? FRESH_RECORDS, error)),
      );
      dispatch(sessionChanged({ changeRefused: true }));
      return dispatch(saveNow());
    }
  };

function takenBack(records: Records, good: Records, { slice, key }: InvalidRecordError): Records {
  const table: Record<string, unknown> = { ...records[slice], [key]: (good[slice] as typeof table)[key] };
  if (table[key] === undefined) delete table[key];
  return { ...records, [slice]: table };
}

/** Format 1's keys go only once what replaces them has been read back. */
const removeSuperseded =
  (): AppThunk =>
  async (dispatch, getState, { stores, archive }) => {
    const { superseded } = getState().records.housekeeping;
    if (superseded.length === 0 || !(await archive?.readsBack())) return;
    for (const { store, prefix } of superseded)
      await removeKeys(stores.formatOne[store], (key) => key.startsWith(prefix));
    dispatch(housekeepingChanged({ superseded: [] }));
  };

/** The emptied records are committed first, so that nothing which a kill leaves behind can open again. */
export const eraseRecords =
  (): AppThunk =>
  async (dispatch, _, { archive }) => {
    if (!(await dispatch(saveNow()))) throw new Error('The records could not be erased.');
    await archive?.removeTheRest();
  };
