import type { TFunction } from 'i18next';

import type { PushNotification } from '@/lib/adapters/push';
import { getCollection, type CachedRecords } from '@/lib/sync/records';

import { isKnownKind, isUrgent, type AppNotification } from './notification';

/** More routine notifications than this are shown as one. */
const MAX_SEPARATE_COUNT = 3;

/** Returns what to show for the unread notifications that a pull added. It names no client. */
export function buildPushNotifications(
  previous: CachedRecords,
  current: CachedRecords,
  t: TFunction,
): PushNotification[] {
  const previousNotifications = getCollection(previous, 'notifications');
  const added = Object.values(getCollection(current, 'notifications'))
    .filter(isKnownKind)
    .filter(({ id, readAt }) => readAt === null && !(id in previousNotifications));
  const describeNotification = ({ id, kind, recordId }: AppNotification): PushNotification => ({
    id,
    title: t(`notifications.kinds.${kind}.title`),
    body: t(`notifications.kinds.${kind}.body`),
    target: { kind, recordId, notificationId: id },
  });

  const routine = added.filter((notification) => !isUrgent(notification));
  if (routine.length <= MAX_SEPARATE_COUNT) return added.map(describeNotification);
  const summary: PushNotification = {
    id: 'summary',
    title: t('notifications.summary.title', { count: routine.length }),
    body: t('notifications.summary.body'),
    target: { kind: 'summary', recordId: null },
  };
  return [summary, ...added.filter(isUrgent).map(describeNotification)];
}

/** Returns the conversations in which a pull added an unread message from someone else. */
export function findConversationsWithNewMessages(
  previous: CachedRecords,
  current: CachedRecords,
  userId: string,
  readSequences: ReadonlyMap<string, number>,
): Set<string> {
  const previousConversations = getCollection(previous, 'conversations');
  const newMessages = Object.values(getCollection(current, 'messages')).filter(
    ({ conversationId, sequence, senderId }) =>
      senderId !== userId &&
      sequence > (previousConversations[conversationId]?.lastSequence ?? 0) &&
      sequence > (readSequences.get(conversationId) ?? 0),
  );
  return new Set(newMessages.map((message) => message.conversationId));
}

/** The sender can be a client, so the text names nobody. */
export function buildMessageNotification(conversationId: string, t: TFunction): PushNotification {
  return {
    id: conversationId,
    title: t('notifications.message.title'),
    body: t('notifications.message.body'),
    target: { kind: 'message', recordId: conversationId },
  };
}
