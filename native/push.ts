import * as Notifications from 'expo-notifications';

import { notificationTargetSchema, type PushService } from '@/lib/adapters/push';
import { ENGLISH } from '@/locales';

const ANDROID_CHANNEL_ID = 'alerts';

export function createNativePushService(): PushService {
  const shownIds = new Set<string>();

  // Without a handler, the system hides notifications while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      // Android 13 shows no permission dialog until a channel exists. iOS ignores the call.
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: ENGLISH.notifications.channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 reports `denied` before the first request, so `status` cannot decide this.
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    },

    getPermission: async () =>
      (await Notifications.getPermissionsAsync()).granted ? 'granted' : 'denied',

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
        if (!shownIds.delete(request.identifier)) listener();
      });
      return () => subscription.remove();
    },

    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const { data } = response.notification.request.content;
        const target = notificationTargetSchema.safeParse(data).data;
        if (target) listener(target);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    async show({ id, title, body, target }) {
      shownIds.add(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target, sound: true },
        // A trigger with only a channel fires at once, on iOS too.
        trigger: { channelId: ANDROID_CHANNEL_ID },
      });
    },

    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
