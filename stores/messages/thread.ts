import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/adapters/clock';
import type { Emitter } from '@/lib/emitter';
import { findNewestGap, mergeMessages } from '@/lib/messages/history';
import type { Message, ParticipantsById } from '@/lib/messages/types';
import { getCollection } from '@/lib/sync/records';
import type { CoreServices } from '@/stores/coreServices';

const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export interface ThreadState {
  /** Sorted by sequence. */
  messages: readonly Message[];
  /** The senders of messages that came over REST, who may be missing from the cache. */
  senders: ParticipantsById;
  isLoading: boolean;
  /** Why the last page did not load. */
  error: unknown;
  /** Follows the cache and the socket, and fetches any messages that both missed. */
  watch(): Unsubscribe;
  loadOlder(): Promise<void>;
  loadGaps(): Promise<void>;
}

export type ThreadStore = StoreApi<ThreadState>;

/** Holds an open thread's messages in memory; only the cached ones outlive the screen. */
export function createThreadStore(
  { apiClient, records }: CoreServices,
  liveMessages: Emitter<Message>,
  conversationId: string,
): ThreadStore {
  const isInThread = (message: Message): boolean => message.conversationId === conversationId;
  const getCachedMessages = (): Message[] =>
    Object.values(getCollection(records.getState().records, 'messages')).filter(isInThread);

  return createStore<ThreadState>((set, get) => {
    function addMessages(incoming: readonly Message[]): void {
      const messages = mergeMessages(get().messages, incoming);
      if (messages !== get().messages) set({ messages });
    }

    /** Resolves to whether the page added any message. */
    async function loadPage(beforeSequence: number, limit: number): Promise<boolean> {
      if (get().isLoading) return false;
      set({ isLoading: true, error: null });
      try {
        const page = await apiClient.request('get', '/conversations/{conversation_id}/messages', {
          path: { conversation_id: conversationId },
          query: { beforeSequence, limit },
        });
        const senders = Object.fromEntries(page.senders.map((sender) => [sender.id, sender]));
        set({
          messages: mergeMessages(get().messages, page.items),
          senders: { ...get().senders, ...senders },
          isLoading: false,
        });
        return page.items.length > 0;
      } catch (error) {
        set({ error, isLoading: false });
        return false;
      }
    }

    async function loadGaps(): Promise<void> {
      const gap = findNewestGap(get().messages);
      if (gap && (await loadPage(gap.beforeSequence, Math.min(gap.count, MAX_PAGE_SIZE)))) {
        await loadGaps();
      }
    }

    function addCachedMessages(): void {
      addMessages(getCachedMessages());
      void loadGaps();
    }

    return {
      messages: mergeMessages([], getCachedMessages()),
      senders: {},
      isLoading: false,
      error: null,
      loadGaps,
      async loadOlder() {
        const oldestSequence = get().messages[0]?.sequence ?? 1;
        if (oldestSequence > 1 && (await loadPage(oldestSequence, PAGE_SIZE))) await loadGaps();
      },
      watch() {
        const subscriptions = [
          records.subscribe(addCachedMessages),
          // A pull follows every live message, and then any gap before it is loaded.
          liveMessages.subscribe((message) => isInThread(message) && addMessages([message])),
        ];
        addCachedMessages();
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    };
  });
}
