import type { TFunction } from 'i18next';

import { isStaff } from '@/lib/people/roles';

import type { OutgoingMessage } from './outgoing';
import type { Conversation, Message, Participant, ParticipantsById } from './types';
import { countUnread } from './unread';

export interface ConversationSummary {
  conversation: Conversation;
  /** The newest message, which can still be unsent. */
  latest: Message | OutgoingMessage | undefined;
  unreadCount: number;
  hasFailedMessage: boolean;
}

interface ConversationSources {
  userId: string;
  conversations: readonly Conversation[];
  messages: readonly Message[];
  outgoingMessages: readonly OutgoingMessage[];
  readSequences: ReadonlyMap<string, number>;
}

/** Returns the conversations with the most recent first, and those without messages last. */
export function summariseConversations(sources: ConversationSources): ConversationSummary[] {
  const messagesById = groupByConversation(sources.messages);
  const outgoingById = groupByConversation(sources.outgoingMessages);
  return sources.conversations
    .map((conversation) => {
      const messages = messagesById.get(conversation.id) ?? [];
      const outgoingMessages = outgoingById.get(conversation.id) ?? [];
      const readSequence = sources.readSequences.get(conversation.id) ?? 0;
      return {
        conversation,
        latest:
          outgoingMessages.at(-1) ??
          messages.find((message) => message.sequence === conversation.lastSequence),
        unreadCount: countUnread(conversation, messages, readSequence, sources.userId),
        hasFailedMessage: outgoingMessages.some((message) => message.state === 'failed'),
      };
    })
    .sort((first, second) => getActivityTime(second) - getActivityTime(first));
}

export function getConversationTitle(
  conversation: Conversation,
  user: Pick<Participant, 'id' | 'role'>,
  people: ParticipantsById,
  t: TFunction,
): string {
  const name = conversation.title ?? '';
  switch (conversation.kind) {
    case 'team':
      return /\bteam\b/i.test(name) ? name : t('messages.titles.team', { name });
    case 'direct':
      return people[getOtherUserId(conversation, user.id)]?.displayName ?? '';
    case 'client':
      if (isStaff(user)) return name;
      return user.role === 'client'
        ? t('messages.titles.ownSupportTeam')
        : t('messages.titles.supportTeam', { name });
  }
}

function getOtherUserId({ firstUserId, secondUserId }: Conversation, userId: string): string {
  return (firstUserId === userId ? secondUserId : firstUserId) ?? '';
}

function getActivityTime({ latest }: ConversationSummary): number {
  if (!latest) return 0;
  return Date.parse('receivedAt' in latest ? latest.receivedAt : latest.sentAt);
}

function groupByConversation<Item extends { conversationId: string }>(
  items: readonly Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.conversationId);
    if (group) group.push(item);
    else groups.set(item.conversationId, [item]);
  }
  return groups;
}
