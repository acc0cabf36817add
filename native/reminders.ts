import * as Notifications from 'expo-notifications';

import type { ReminderAdapter } from '@/lib/adapters/reminders';

const CHANNEL_ID = 'reminders';

export function createNativeReminderAdapter(): ReminderAdapter {
  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    // Every other notification is shown at once, so only reminders are ever scheduled.
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    async schedule(reminders, channelName) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      for (const { title, body, deviceTime, shiftId } of reminders) {
        await Notifications.scheduleNotificationAsync({
          content: {
            title,
            body,
            sound: true,
            data: { kind: 'shift_reminder', recordId: shiftId },
          },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: deviceTime,
            channelId: CHANNEL_ID,
          },
        });
      }
    },
  };
}
