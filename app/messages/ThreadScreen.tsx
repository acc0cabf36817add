import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { AudienceBar } from '@/components/messages/AudienceBar';
import { Composer } from '@/components/messages/Composer';
import { MessageList, type MessageListHandle } from '@/components/messages/MessageList';
import { ActingFor } from '@/components/portal/ActingFor';
import { DownloadGate } from '@/components/sync/DownloadGate';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useLinkedClient } from '@/hooks/portal/useLinkedClients';
import { useConversationTitle } from '@/hooks/useConversations';
import { useRecord } from '@/hooks/useRecords';
import type { Conversation } from '@/lib/messages/types';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const conversation = useRecord('conversations', route.params.conversationId);
  // Losing access unmounts the thread, which drops the history that it held in memory.
  if (conversation) return <OpenThread key={conversation.id} conversation={conversation} />;
  return (
    <StackScreen title={t('messages.thread.fallbackTitle')}>
      <SyncNotice />
      <DownloadGate skeletonHeights={[48, 72, 48]}>
        <EmptyState
          icon="lock"
          title={t('messages.thread.unavailableTitle')}
          message={t('messages.thread.unavailableMessage')}
        />
      </DownloadGate>
    </StackScreen>
  );
}

function OpenThread({ conversation }: { conversation: Conversation }): ReactElement {
  const list = useRef<MessageListHandle>(null);
  // A client's conversation has the client's id.
  const client = useLinkedClient(conversation.id);
  return (
    <ActingFor client={client}>
      <StackScreen
        title={useConversationTitle(conversation)}
        isScrollable={false}
        footer={<Composer conversation={conversation} onSent={() => list.current?.showLatest()} />}
      >
        <AudienceBar conversation={conversation} />
        <MessageList ref={list} conversation={conversation} />
      </StackScreen>
    </ActingFor>
  );
}
