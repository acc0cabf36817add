import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsBlocked } from '@/hooks/useOutbox';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import { useTimeFormatter } from '@/hooks/useTime';
import { getClientName } from '@/lib/people/names';
import { describeOutboxItem, getFailureKey } from '@/lib/sync/describeOutboxItem';
import { getSyncState, type OutboxItem } from '@/lib/sync/outboxItem';

import { FailureActions } from './FailureActions';
import { SyncStateBadge } from './SyncStateBadge';

export const OutboxItemCard = memo(function OutboxItemCard({
  item,
}: {
  item: OutboxItem;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const { kind, clientId, shiftId, text } = describeOutboxItem(item);
  const shift = useRecord('shifts', shiftId);
  const client = useRecord('clients', clientId ?? shift?.clientId);
  const isFailed = item.state === 'failed';
  const isWaiting = useIsBlocked(item);

  return (
    <Card>
      <Column gap="none">
        <Row spread>
          <Text variant="rowTitle">{t(`sync.kinds.${kind}`)}</Text>
          <SyncStateBadge state={getSyncState(item)} />
        </Row>
        <Text variant="supporting">
          {[client && getClientName(client), formatter.formatDayAndTime(item.createdAt)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
      {text ? (
        <Text selectable={isFailed} numberOfLines={isFailed ? undefined : 2}>
          {text}
        </Text>
      ) : null}
      {isWaiting && <Text variant="supporting">{t('sync.waitingForParent')}</Text>}
      {isFailed && <OutboxFailure item={item} />}
    </Card>
  );
});

function OutboxFailure({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { outbox, syncEngine } = useUserServices();
  const openers: Partial<Record<OutboxItem['entity'], () => void>> = {
    note: () => navigation.navigate('NoteDetail', { noteId: item.recordId }),
    form_response: () => navigation.navigate('FormResponse', { responseId: item.recordId }),
  };
  return (
    <FailureActions
      message={t(`sync.failures.${getFailureKey(item.lastError)}`)}
      onRetry={() => outbox.getState().retry(item.id).then(syncEngine.resume)}
      onOpen={openers[item.entity]}
      onDiscard={() => outbox.getState().remove([item.id]).then(syncEngine.sync)}
    />
  );
}
