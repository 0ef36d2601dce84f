import { toWallTime } from '@/services/dates';
import { reminders } from '@/services/device/reminders';
import { planReminder } from '@/services/stock';
import { countOf } from '@/services/text';
import { reminderPlanned } from '../housekeeping';
import { sessionChanged } from '../session';
import { settingsChanged } from '../settings/slice';
import { inTurns } from '../turns';
import type { AppThunk } from '../types';
import { selectLowCount } from './selectors';

const reconcile = (): AppThunk => async (dispatch, getState) => {
  const access = await reminders.access();
  const { settings, housekeeping } = getState().records;
  const lowCount = selectLowCount(getState());
  const isWanted = settings.remindersOn && lowCount > 0 && access === 'granted';
  const plan = planReminder(
    isWanted ? settings.reminderTime : null,
    housekeeping.reminder,
    toWallTime(new Date()),
  );
  dispatch(reminderPlanned(plan.history));
  await reminders.replaceSchedule(
    plan.schedule,
    `${countOf(lowCount, 'part is', 'parts are')} low. See Inventory.`,
  );
  dispatch(sessionChanged({ reminderAccess: access }));
};

// Schedules are set one at a time, or an earlier one could overwrite a later one.
const inTurn = inTurns();

/** Brings the system's schedule into line with the settings and the stock. If it refuses, the banner takes over. */
export const reconcileReminder = (): AppThunk => async (dispatch) => {
  await inTurn(() => dispatch(reconcile())).catch(() =>
    dispatch(sessionChanged({ reminderAccess: 'denied' })),
  );
};

export const setRemindersOn =
  (remindersOn: boolean): AppThunk =>
  async (dispatch) => {
    dispatch(settingsChanged({ remindersOn }));
    if (remindersOn) await reminders.requestAccess().catch(() => undefined);
    await dispatch(reconcileReminder());
  };
