import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Skeleton } from '@/components/ui/Skeleton';
import { useConversationMembers } from '@/hooks/useConversationQueries';
import type { Conversation } from '@/lib/messages/types';

const PAGE_SIZE = 20;

export function MemberList({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useConversationMembers(conversation.id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (!data) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[64, 64]} />;
  }
  const { lastSequence } = conversation;
  return (
    <>
      <ListGroup>
        {data.items.slice(0, visibleCount).map(({ id, displayName, role, readSequence }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={t(`messages.roles.${role}`)}
            value={
              lastSequence > 0 &&
              readSequence >= lastSequence && (
                <Badge tone="success" icon="check" label={t('messages.audience.upToDate')} />
              )
            }
          />
        ))}
      </ListGroup>
      {data.items.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
