import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { convertOutboxItem } from '@/lib/messages/outgoing';
import { buildThreadRows, type ThreadRow } from '@/lib/messages/threadRows';
import type { ParticipantsById } from '@/lib/messages/types';
import type { ThreadState } from '@/stores/messages/thread';

import { useAppState } from './useAppState';
import { useOutboxItems } from './useOutbox';
import { useRecordList, useRecordsById } from './useRecords';
import { useIsLocked, useUserServices } from './useServices';
import { useTimeFormatter } from './useTime';

export interface Thread extends Pick<
  ThreadState,
  'isLoading' | 'error' | 'loadOlder' | 'loadGaps'
> {
  rows: ThreadRow[];
  people: ParticipantsById;
  /** The oldest loaded message's time, while the server holds older ones. */
  historyBoundary: string | null;
}

/** `conversationId` must not change while the component is mounted. */
export function useThread(conversationId: string): Thread {
  const { messages: services, user } = useUserServices();
  const { getDate } = useTimeFormatter();
  const [store] = useState(() => services.createThread(conversationId));
  const { messages, senders, watch, ...loading } = useStore(store);
  useEffect(watch, [watch]);

  const [firstUnreadSequence] = useState(() => {
    const readSequence = services.getReadSequence(conversationId);
    const hasUnread = messages.some(
      ({ sequence, senderId }) => sequence > readSequence && senderId !== user.id,
    );
    return hasUnread ? readSequence + 1 : null;
  });
  useMarkRead(conversationId, messages.at(-1)?.sequence ?? 0);

  const cursors = useRecordList('readCursors');
  const queuedMessages = useOutboxItems('message');
  const rows = useMemo(() => {
    const isInThread = (item: { conversationId: string }): boolean =>
      item.conversationId === conversationId;
    return buildThreadRows({
      userId: user.id,
      messages,
      outgoingMessages: queuedMessages.map(convertOutboxItem).filter(isInThread),
      cursors: cursors.filter(isInThread),
      firstUnreadSequence,
      getDate,
    });
  }, [conversationId, user.id, messages, queuedMessages, cursors, firstUnreadSequence, getDate]);

  const cachedPeople = useRecordsById('people');
  const people = useMemo(() => ({ ...senders, ...cachedPeople }), [senders, cachedPeople]);
  const [oldest] = messages;
  const historyBoundary = oldest && oldest.sequence > 1 ? oldest.receivedAt : null;
  return { ...loading, rows, people, historyBoundary };
}

/** A thread that is covered by another screen, the lock or another app is not being read. */
function useMarkRead(conversationId: string, lastSequence: number): void {
  const { messages } = useUserServices();
  const appState = useAppState();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isVisible = isFocused && !isLocked && appState === 'active';

  useEffect(() => {
    if (!isVisible) return;
    messages.setVisibleConversation(conversationId);
    void messages.markConversationRead(conversationId, lastSequence);
    return () => messages.setVisibleConversation(null);
  }, [messages, conversationId, lastSequence, isVisible]);
}
