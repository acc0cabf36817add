import type { OutboxItem } from '@/lib/sync/outboxItem';

import type { Conversation, Message, ReadCursor } from './types';

/** Returns how far the user has read in each conversation, including what is not yet pushed. */
export function getReadSequences(
  userId: string,
  cursors: readonly ReadCursor[],
  queuedCursors: readonly OutboxItem<'read_cursor'>[],
): Map<string, number> {
  const sequences = new Map<string, number>();
  const ownCursors = [
    ...cursors.filter((cursor) => cursor.userId === userId),
    ...queuedCursors.map((item) => item.payload),
  ];
  for (const { conversationId, sequence } of ownCursors) {
    sequences.set(conversationId, Math.max(sequence, sequences.get(conversationId) ?? 0));
  }
  return sequences;
}

/** Counts by sequence, so messages that are too old to be cached count too. */
export function countUnread(
  conversation: Conversation,
  cachedMessages: readonly Message[],
  readSequence: number,
  userId: string,
): number {
  const ownCount = cachedMessages.filter(
    (message) => message.senderId === userId && message.sequence > readSequence,
  ).length;
  return Math.max(0, conversation.lastSequence - readSequence - ownCount);
}
