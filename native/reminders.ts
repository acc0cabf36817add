import * as Notifications from 'expo-notifications';

import type { ReminderAdapter } from '@/lib/adapters/reminders';

import type { NotificationPermissionRequest } from './notificationPermission';

const CHANNEL_ID = 'reminders';

export function createNativeReminderAdapter(
  requestPermission: NotificationPermissionRequest,
): ReminderAdapter {
  return {
    requestPermission,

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
