import type { Message } from './types';

/** Messages that are missing directly before `beforeSequence`. */
export interface MessageGap {
  beforeSequence: number;
  count: number;
}

/** Returns each message once, by server sequence; the same array if `incoming` adds nothing. */
export function mergeMessages(
  messages: readonly Message[],
  incoming: readonly Message[],
): readonly Message[] {
  const messagesById = new Map([...incoming, ...messages].map((message) => [message.id, message]));
  if (messagesById.size === messages.length) return messages;
  return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
}

export function findNewestGap(messages: readonly Message[]): MessageGap | undefined {
  for (let index = messages.length - 1; index > 0; index--) {
    const beforeSequence = messages[index]?.sequence ?? 0;
    const count = beforeSequence - (messages[index - 1]?.sequence ?? 0) - 1;
    if (count > 0) return { beforeSequence, count };
  }
  return undefined;
}
