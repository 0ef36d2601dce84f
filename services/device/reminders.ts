import * as Notifications from 'expo-notifications';
import { dayOf, toDate, toWallTime } from '../dates';
import type { ReminderSchedule } from '../stock';
import type { Reminders } from './contracts';

const channelId = 'low-stock';

// Android 13 asks for permission only once a channel exists.
const createChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: 'Low stock',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

/** Each trigger's identifier holds its time, so that one which is scheduled already can be left alone. */
function triggersOf(
  schedule: ReminderSchedule,
): Map<string, Notifications.SchedulableNotificationTriggerInput> {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  switch (schedule.repeats) {
    case 'never':
      return new Map();
    case 'daily': {
      const [hour, minute] = schedule.clock.split(':').map(Number);
      return new Map([[`daily ${schedule.clock}`, { type: DAILY, hour, minute, channelId }]]);
    }
    case 'on-dates':
      return new Map(schedule.times.map((time) => [time, { type: DATE, date: toDate(time), channelId }]));
  }
}

/** Android may hold back a reminder that is due, and cancelling it then would drop it. */
function isDueToday(identifier: string): boolean {
  const now = toWallTime(new Date());
  return dayOf(identifier) === dayOf(now) && identifier <= now;
}

export const reminders: Reminders = {
  access: async () => ((await Notifications.getPermissionsAsync()).granted ? 'granted' : 'denied'),
  async requestAccess() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  async replaceSchedule(schedule, message) {
    const triggers = triggersOf(schedule);
    const isWanted = triggers.size > 0;
    for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
      const stays =
        (content.body === message && triggers.delete(identifier)) || (isWanted && isDueToday(identifier));
      if (!stays) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    if (!isWanted) return;
    await createChannel();
    // Without a handler, a reminder that falls due while the app is open is dropped.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    for (const [identifier, trigger] of triggers) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title: 'Low stock', body: message },
        trigger,
      });
    }
  },
};
