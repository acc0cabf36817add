import type { Unsubscribe } from '@/lib/adapters/clock';
import {
  announceMessage,
  announceNotifications,
  findConversationsToAnnounce,
} from '@/lib/notifications/announcements';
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
    const announcements = announceNotifications(previous.records, current.records, t);
    // Every message is new to the first pull, and the tab's badge already counts them.
    if (previous.syncTime !== null) {
      const conversationIds = findConversationsToAnnounce(
        previous.records,
        current.records,
        user.id,
        options.getReadSequences(),
      );
      conversationIds.delete(options.getVisibleConversationId() ?? '');
      announcements.push(...[...conversationIds].map((id) => announceMessage(id, t)));
    }
    // If the system refuses one, the app's own list and badges still have it.
    void Promise.allSettled(announcements.map((announcement) => adapters.push.show(announcement)));
  });
}
