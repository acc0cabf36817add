import type { Unsubscribe } from '@/lib/adapters/clock';
import {
  buildMessageNotification,
  buildPushNotifications,
  findConversationsWithNewMessages,
} from '@/lib/notifications/pushNotifications';
import type { CoreServices } from '@/stores/coreServices';

interface NotifierOptions {
  getReadSequences(): ReadonlyMap<string, number>;
  getVisibleConversationId(): string | null;
}

/** Shows a notification for what each pull adds, whatever started that pull. */
export function startNotifier(
  { adapters, records, t, user }: CoreServices,
  options: NotifierOptions,
): Unsubscribe {
  return records.subscribe((current, previous) => {
    if (current.records === previous.records) return;
    const notifications = buildPushNotifications(previous.records, current.records, t);
    // Every message is new to the first pull, and the tab's badge already counts them.
    if (previous.syncTime !== null) {
      const conversationIds = findConversationsWithNewMessages(
        previous.records,
        current.records,
        user.id,
        options.getReadSequences(),
      );
      conversationIds.delete(options.getVisibleConversationId() ?? '');
      notifications.push(...[...conversationIds].map((id) => buildMessageNotification(id, t)));
    }
    // If the system refuses one, the app's own list and badges still have it.
    void Promise.allSettled(notifications.map((notification) => adapters.push.show(notification)));
  });
}
