import type { Schemas } from '@/lib/api/types';
import type { OutboxItem } from '@/lib/sync/outboxItem';
import { ENGLISH } from '@/locales';

export type AppNotification = Schemas['Notification'];
export type NotificationKind = AppNotification['kind'];

const URGENT_KINDS: readonly NotificationKind[] = [
  'incident_reported',
  'incident_escalated',
  'incident_deadline',
];

/** A newer server can send a kind that this release has no words for. */
export function isKnownKind({ kind }: AppNotification): boolean {
  return kind in ENGLISH.notifications.kinds;
}

export function isUrgent({ kind }: AppNotification): boolean {
  return URGENT_KINDS.includes(kind);
}

/** Returns the notifications newest first, with the reads that are not yet pushed. */
export function listNotifications(
  notifications: readonly AppNotification[],
  queuedReads: readonly OutboxItem<'notification_read'>[],
): AppNotification[] {
  const readTimes = new Map(
    queuedReads.flatMap(({ payload, createdAt }) =>
      payload.notificationIds.map((id) => [id, createdAt] as const),
    ),
  );
  return notifications
    .filter(isKnownKind)
    .map((notification) => {
      const readAt = readTimes.get(notification.id);
      return readAt ? { ...notification, readAt } : notification;
    })
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}
