import { getSyncState, type OutboxItem, type SyncState } from '@/lib/sync/outboxItem';

/** One of the user's messages that no pull has brought back yet. */
export interface OutgoingMessage {
  id: string;
  outboxItemId: string;
  conversationId: string;
  body: string;
  mediaId: string | null;
  sentAt: string;
  state: SyncState;
}

export function convertOutboxItem(item: OutboxItem<'message'>): OutgoingMessage {
  const { conversationId, body = '', mediaId = null, sentAt } = item.payload;
  const state = getSyncState(item);
  return { id: item.recordId, outboxItemId: item.id, conversationId, body, mediaId, sentAt, state };
}

/** Returns the id of the unsent message that a new one in the conversation must follow. */
export function findPrecedingMessageId(
  items: readonly OutboxItem<'message'>[],
  conversationId: string,
): string | undefined {
  return items
    .filter((item) => item.payload.conversationId === conversationId && item.state === 'pending')
    .at(-1)?.recordId;
}
