import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getConversationTitle,
  summariseConversations,
  type ConversationSummary,
} from '@/lib/messages/conversations';
import { convertOutboxItem } from '@/lib/messages/outgoing';
import type { Conversation } from '@/lib/messages/types';
import { getReadSequences } from '@/lib/messages/unread';

import { useLinkedClient } from './portal/useLinkedClients';
import { useOutboxItems } from './useOutbox';
import { useCurrentPerson, useRecordList, useRecordsById } from './useRecords';
import { useUserServices } from './useServices';

export function useConversationSummaries(): ConversationSummary[] {
  const userId = useUserServices().user.id;
  const conversations = useRecordList('conversations');
  const messages = useRecordList('messages');
  const cursors = useRecordList('readCursors');
  const queuedMessages = useOutboxItems('message');
  const queuedCursors = useOutboxItems('read_cursor');
  return useMemo(
    () =>
      summariseConversations({
        userId,
        conversations,
        messages,
        outgoingMessages: queuedMessages.map(convertOutboxItem),
        readSequences: getReadSequences(userId, cursors, queuedCursors),
      }),
    [userId, conversations, messages, cursors, queuedMessages, queuedCursors],
  );
}

export function useConversationTitle(conversation: Conversation): string {
  const { t } = useTranslation();
  // A nominee sees the name that the rest of their screens use.
  const title = useLinkedClient(conversation.id)?.firstName ?? conversation.title;
  return getConversationTitle(
    { ...conversation, title },
    useCurrentPerson(),
    useRecordsById('people'),
    t,
  );
}
