import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '@/components/documents/DocumentRow';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useTeamThread } from '@/hooks/portal/useTeamThread';
import { useConversationSummaries } from '@/hooks/useConversations';
import { useUnreadDocuments } from '@/hooks/useDocuments';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { hasPermission, type LinkedClient } from '@/lib/portal/linkedClients';

export function HomeUpdates({ client }: { client: LinkedClient }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openThread = useTeamThread(client);
  const documents = useUnreadDocuments(client.id);
  const { unreadCount = 0, latest } =
    useConversationSummaries().find(({ conversation }) => conversation.id === client.id) ?? {};
  const sender = useRecord('people', latest && 'senderId' in latest ? latest.senderId : null);
  // Statements are listed under Funding too, for a nominee who may see nothing else.
  const section = hasPermission(client, 'view_documents') ? 'documents' : 'funding';
  if (unreadCount === 0 && documents.length === 0) return null;

  return (
    <Section title={t('portal.home.updates')}>
      <ListGroup>
        {unreadCount > 0 && (
          <ListRow
            icon="message-circle"
            title={t('portal.home.unreadMessages', { count: unreadCount })}
            subtitle={sender && t('portal.home.from', { name: sender.displayName })}
            onPress={openThread}
          />
        )}
        {documents.length > 1 ? (
          <ListRow
            icon="file-text"
            title={t('portal.home.newDocuments', { total: documents.length })}
            subtitle={t('portal.home.inPlan')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Plan', params: { section } })}
          />
        ) : (
          documents.map((document) => <DocumentRow key={document.id} document={document} />)
        )}
      </ListGroup>
    </Section>
  );
}
