import * as Notifications from 'expo-notifications';
import { toDate } from '../dates';
import type { ReminderSchedule } from '../stock';
import type { Reminders } from './contracts';

const channelId = 'low-stock';

// Android 13 asks for permission only once a channel exists.
const createChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: 'Low stock',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

function triggersOf(schedule: ReminderSchedule): Notifications.SchedulableNotificationTriggerInput[] {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  switch (schedule.repeats) {
    case 'never':
      return [];
    case 'daily': {
      const [hour, minute] = schedule.clock.split(':').map(Number);
      return [{ type: DAILY, hour, minute, channelId }];
    }
    case 'on-dates':
      return schedule.times.map((time) => ({ type: DATE, date: toDate(time), channelId }));
  }
}

export const reminders: Reminders = {
  access: async () => ((await Notifications.getPermissionsAsync()).granted ? 'granted' : 'denied'),
  async requestAccess() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  async replaceSchedule(schedule, message) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    const triggers = triggersOf(schedule);
    if (triggers.length === 0) return;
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
    for (const [index, trigger] of triggers.entries()) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${channelId}-${index}`,
        content: { title: 'Low stock', body: message },
        trigger,
      });
    }
  },
};
