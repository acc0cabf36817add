import type { Unsubscribe } from '@/lib/adapters/clock';
import { createEmitter } from '@/lib/emitter';
import { findPrecedingMessageId } from '@/lib/messages/outgoing';
import type { Message } from '@/lib/messages/types';
import { getReadSequences } from '@/lib/messages/unread';
import { createLiveConnection } from '@/lib/socket/liveConnection';
import { filterByEntity } from '@/lib/sync/outboxItem';
import { getCollection } from '@/lib/sync/records';
import { watchRetryTriggers } from '@/lib/sync/retryTriggers';
import type { CoreServices, FeatureServices } from '@/stores/coreServices';

import { startNotifier } from './notifier';
import { createThreadStore, type ThreadStore } from './thread';

export interface NewMessage {
  id: string;
  conversationId: string;
  body: string;
  mediaId?: string;
}

export interface MessageServices extends FeatureServices {
  createThread(conversationId: string): ThreadStore;
  /** Resolves once the message is in the outbox. */
  sendMessage(message: NewMessage): Promise<void>;
  getReadSequence(conversationId: string): number;
  markConversationRead(conversationId: string, sequence: number): Promise<void>;
  markNotificationsRead(notificationIds: string[]): Promise<void>;
  /** New messages in the conversation that the user is looking at show no notification. */
  setVisibleConversation(conversationId: string | null): void;
}

export function createMessageServices(core: CoreServices): MessageServices {
  const { adapters, outbox, records, serverClock, submit, syncEngine, user } = core;
  const liveMessages = createEmitter<Message>();
  const startSync = (): void => void syncEngine.sync();
  const connection = createLiveConnection({
    apiUrl: core.apiUrl,
    apiClient: core.apiClient,
    clock: adapters.clock,
    onMessage: liveMessages.emit,
    onChange: startSync,
  });
  let visibleConversationId: string | null = null;
  let subscriptions: Unsubscribe[] = [];

  const getOwnReadSequences = (): Map<string, number> =>
    getReadSequences(
      user.id,
      Object.values(getCollection(records.getState().records, 'readCursors')),
      filterByEntity(outbox.getState().items, 'read_cursor'),
    );
  const getReadSequence = (conversationId: string): number =>
    getOwnReadSequences().get(conversationId) ?? 0;

  return {
    createThread: (conversationId) => createThreadStore(core, liveMessages, conversationId),
    getReadSequence,

    sendMessage({ id, conversationId, body, mediaId }) {
      const queuedMessages = filterByEntity(outbox.getState().items, 'message');
      return submit({
        entity: 'message',
        recordId: id,
        payload: { conversationId, body, mediaId, sentAt: serverClock.getIsoNow() },
        dependsOn: findPrecedingMessageId(queuedMessages, conversationId),
      });
    },

    // A read that a full phone cannot store is dropped: the item then stays unread.
    async markConversationRead(conversationId, sequence) {
      if (sequence <= getReadSequence(conversationId)) return;
      const recordId = adapters.crypto.createUuid();
      await Promise.allSettled([
        submit({ entity: 'read_cursor', recordId, payload: { conversationId, sequence } }),
        adapters.push.dismiss(conversationId),
      ]);
    },

    async markNotificationsRead(notificationIds) {
      const recordId = adapters.crypto.createUuid();
      await Promise.allSettled([
        submit({ entity: 'notification_read', recordId, payload: { notificationIds } }),
        ...notificationIds.map((id) => adapters.push.dismiss(id)),
      ]);
    },

    setVisibleConversation(conversationId) {
      visibleConversationId = conversationId;
    },

    start() {
      subscriptions = [
        startNotifier(core, {
          getReadSequences: getOwnReadSequences,
          getVisibleConversationId: () => visibleConversationId,
        }),
        adapters.push.onReceive(startSync),
        watchRetryTriggers(adapters, connection.connect, connection.drop),
      ];
      connection.connect();
    },

    async dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      connection.close();
      await adapters.push.dismissAll();
    },
  };
}
