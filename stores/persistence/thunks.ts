import { browserTab } from '@/services/device/browser-tab';
import type { Records } from '@/services/records';
import { recordsReplaced } from '../events';
import { housekeepingChanged } from '../housekeeping';
import { FRESH_RECORDS } from '../records-reducer';
import { sessionChanged, type RecordsStatus } from '../session';
import type { AppThunk } from '../types';
import { finishFormatOneImport } from './migrations/format-one';
import { dateOf, generationAfter } from './keys';
import { readOpening, type Opening } from './opening';
import { InvalidRecordError } from './pieces';
import { takenWith } from './set-aside';
import { isStorageFull, Writer } from './writer';

export const SLOW_READ_MS = 5000;
export const SLOW_SAVE_MS = 10_000;

const open =
  (opening: Opening): AppThunk =>
  async (dispatch, _, persistence) => {
    if (persistence.writer) return;
    const { save, mayBeOld } = opening;
    const writer = (persistence.writer = new Writer(persistence.stores, opening));
    await persistence.rehydrate(save?.records ?? FRESH_RECORDS);
    if (save && mayBeOld) dispatch(housekeepingChanged({ restoredFrom: dateOf(save.revision) }));
    if (save && save.generation !== opening.generation)
      dispatch(housekeepingChanged({ taken: takenWith(save, save.records) }));
    dispatch(sessionChanged({ records: { status: 'ready' } }));
    if (!(await dispatch(saveNow()))) return;
    try {
      await dispatch(finishErasing());
      await finishFormatOneImport(persistence.stores, opening.generation, () => writer.readsBack());
    } catch {
      // The next launch tries both again.
    }
  };

/** Reads the stored records. Until that succeeds, or the user decides otherwise, nothing is written. */
export const openRecords = (): AppThunk => async (dispatch, _, persistence) => {
  const report = (records: RecordsStatus): void =>
    void (persistence.writer || dispatch(sessionChanged({ records })));
  report({ status: 'loading' });
  try {
    await browserTab.claimRecords(() => report({ status: 'in-other-tab' }));
  } catch {
    return report({ status: 'no-access' });
  }
  const timer = setTimeout(() => report({ status: 'unreadable', cause: 'slow', offer: null }), SLOW_READ_MS);
  const opening = await readOpening(persistence.stores);
  clearTimeout(timer);
  const { save, problem } = opening;
  if (!problem) return dispatch(open(opening));
  persistence.offered = opening;
  report({
    status: 'unreadable',
    cause: problem,
    offer: save && { savedAt: dateOf(save.revision), isBackup: opening.mayBeOld },
  });
};

/** Opens the backup, or the part that could be read, and sets the rest aside. */
export const openOffered =
  (): AppThunk =>
  async (dispatch, _, { offered }) => {
    if (offered) await dispatch(open(offered));
  };

export const startEmpty =
  (): AppThunk =>
  (dispatch, _, { offered }) =>
    dispatch(
      open({
        save: null,
        mayBeOld: false,
        problem: null,
        generation: offered?.generation ?? generationAfter(),
        hasPointer: offered?.hasPointer ?? true,
      }),
    );

/** Writes without waiting for redux-persist's timer. True if the records are safely stored. */
export const saveNow =
  (): AppThunk<boolean> =>
  async (dispatch, getState, { writer }) => {
    const { records, session } = getState();
    if (!writer || session.records.status !== 'ready') return false;
    // A store that never answers must not pass for one that is saving.
    const timer = setTimeout(() => dispatch(sessionChanged({ saveFailure: 'unknown' })), SLOW_SAVE_MS);
    try {
      await writer.save(records).finally(() => clearTimeout(timer));
      dispatch(sessionChanged({ saveFailure: null }));
      return true;
    } catch (error) {
      if (!(error instanceof InvalidRecordError)) {
        dispatch(sessionChanged({ saveFailure: isStorageFull(error) ? 'full' : 'unknown' }));
        return false;
      }
      // Left in place, one invalid record would block every later save.
      const lastValid = writer.latest?.records ?? FRESH_RECORDS;
      dispatch(recordsReplaced(withRecordReverted(getState().records, lastValid, error)));
      dispatch(sessionChanged({ changeRefused: true }));
      return dispatch(saveNow());
    }
  };

function withRecordReverted(
  records: Records,
  lastValid: Records,
  { slice, key }: InvalidRecordError,
): Records {
  const table: Record<string, unknown> = {
    ...records[slice],
    [key]: (lastValid[slice] as typeof table)[key],
  };
  if (table[key] === undefined) delete table[key];
  return { ...records, [slice]: table };
}

/** Removes what "Delete all data" has yet to remove from the stores. */
export const finishErasing =
  (): AppThunk =>
  async (_, getState, { writer }) => {
    const { erasedBefore } = getState().records.housekeeping;
    if (erasedBefore !== null) await writer?.eraseBefore(erasedBefore);
  };
