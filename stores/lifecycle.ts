import { browserTab } from '@/services/device/browser-tab';
import { deviceRegion, onForegroundChange } from '@/services/device/system';
import { collectUndelivered, recoverPickedPhotos } from './build-log/photo-picking';
import { removeDiscardedPhotos } from './build-log/photo-removal';
import { reconcileReminder } from './inventory/reminder';
import { selectLowCount } from './inventory/selectors';
import { openRecords, saveNow } from './persistence/thunks';
import { FRESH_RECORDS } from './records-reducer';
import { regionChecked, sessionChanged } from './session';
import type { AppStore, RootState } from './types';

const isReady = (state: RootState): boolean => state.session.records.status === 'ready';

const reminderInputsChanged = (before: RootState, after: RootState): boolean =>
  before.records.settings.remindersOn !== after.records.settings.remindersOn ||
  before.records.settings.reminderTime !== after.records.settings.reminderTime ||
  selectLowCount(before) !== selectLowCount(after);

/** Opens the records, and from then on does what no screen asks for. */
export function startApp({ dispatch, getState, subscribe }: AppStore): void {
  let hasAskedToKeep = false;
  const checkKeeping = (ask: boolean): void =>
    void browserTab
      .keepsData(ask)
      .catch(() => false)
      .then((isKept) => dispatch(sessionChanged({ mayBeErased: !isKept })));

  let seen = getState();
  subscribe(() => {
    const before = seen;
    const state = (seen = getState());
    if (!isReady(state)) return;
    const justOpened = !isReady(before);
    // Some browsers put this to the user, so it waits until there is something to keep.
    const asks = !hasAskedToKeep && state.records !== FRESH_RECORDS;
    hasAskedToKeep ||= asks;
    if (justOpened || asks) checkKeeping(asks);
    if (justOpened) dispatch(recoverPickedPhotos()).catch(() => undefined);
    if (justOpened || (before.session.saveFailure && !state.session.saveFailure))
      void dispatch(removeDiscardedPhotos());
    if (justOpened || reminderInputsChanged(before, state)) {
      void dispatch(reconcileReminder());
    }
  });
  onForegroundChange((inForeground) => {
    if (!isReady(getState())) return;
    if (!inForeground) return void dispatch(saveNow());
    void dispatch(collectUndelivered());
    // The region or a permission may have changed in the system's settings meanwhile.
    dispatch(regionChecked(deviceRegion()));
    void dispatch(reconcileReminder());
  });
  browserTab.install();
  browserTab.onClosing(() => void dispatch(saveNow()));
  void dispatch(openRecords());
}
