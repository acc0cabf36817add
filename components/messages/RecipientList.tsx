import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useColors } from '@/hooks/useColors';
import type { Schemas } from '@/lib/api/types';

interface RecipientListProps {
  recipients: Schemas['Recipients'];
  /** The recipient whose conversation is being opened. */
  pendingRecipient: Schemas['OpenConversation'] | undefined;
  onSelect(recipient: Schemas['OpenConversation']): void;
}

export function RecipientList({
  recipients: { staff, clients, isTruncated },
  pendingRecipient,
  onSelect,
}: RecipientListProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pendingId = pendingRecipient?.userId ?? pendingRecipient?.clientId;
  const renderProgress = (id: string): ReactElement | undefined =>
    id === pendingId ? (
      <ActivityIndicator color={colors.text} aria-label={t('common.loading')} />
    ) : undefined;

  if (staff.length + clients.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('messages.newConversation.emptyTitle')}
        message={t('messages.newConversation.emptyMessage')}
      />
    );
  }
  return (
    <>
      {isTruncated && <Notice message={t('messages.newConversation.truncated')} />}
      {staff.length > 0 && (
        <Section title={t('messages.list.staffSection')}>
          <ListGroup>
            {staff.map(({ id, displayName, role }) => (
              <ListRow
                key={id}
                leading={<Avatar name={displayName} />}
                title={displayName}
                subtitle={t(`messages.roles.${role}`)}
                trailing={renderProgress(id)}
                onPress={() => onSelect({ userId: id })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {clients.length > 0 && (
        <Section title={t('messages.list.clientSection')}>
          <ListGroup>
            {clients.map(({ id, fullName }) => (
              <ListRow
                key={id}
                leading={<Avatar name={fullName} />}
                title={fullName}
                subtitle={t('messages.newConversation.clientSubtitle')}
                trailing={renderProgress(id)}
                onPress={() => onSelect({ clientId: id })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
