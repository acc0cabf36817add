import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '@/components/documents/DocumentRow';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useLinkedClients } from '@/hooks/portal/useLinkedClients';
import { useTeamThread } from '@/hooks/portal/useTeamThread';
import { useUnreadDocuments } from '@/hooks/useDocuments';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUnreadMessageCount } from '@/hooks/useUnreadMessageCount';
import { hasPermission, type LinkedClient } from '@/lib/portal/linkedClients';

const MAX_DOCUMENT_COUNT = 2;

export function HomeUpdates({ client }: { client: LinkedClient }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const messageCount = useUnreadMessageCount();
  const documents = useUnreadDocuments(client.id);
  const openThread = useTeamThread(client);
  // The count covers every conversation, so a nominee of several clients picks from the list.
  const hasOneClient = useLinkedClients().length === 1;
  const openConversations = (): void => navigation.navigate('Tabs', { screen: 'Messages' });
  const hiddenDocumentCount = documents.length - MAX_DOCUMENT_COUNT;
  const section = hasPermission(client, 'view_documents') ? 'documents' : 'funding';
  if (messageCount === 0 && documents.length === 0) return null;

  return (
    <Section title={t('portal.home.updates')}>
      <ListGroup>
        {messageCount > 0 && (
          <ListRow
            icon="message-circle"
            title={t('portal.home.unreadMessages', { count: messageCount })}
            subtitle={t('portal.home.fromTeam')}
            onPress={hasOneClient ? openThread : openConversations}
          />
        )}
        {documents.slice(0, MAX_DOCUMENT_COUNT).map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {hiddenDocumentCount > 0 && (
          <ListRow
            icon="folder"
            title={t('portal.home.moreDocuments', { count: hiddenDocumentCount })}
            onPress={() => navigation.navigate('Tabs', { screen: 'Plan', params: { section } })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
