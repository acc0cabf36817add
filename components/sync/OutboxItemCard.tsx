import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import { useTimeFormatter } from '@/hooks/useTime';
import { getClientName } from '@/lib/people/names';
import { describeOutboxItem, getFailureKey } from '@/lib/sync/describeOutboxItem';
import { getSyncState, type OutboxItem } from '@/lib/sync/outboxItem';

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
      {isFailed && <FailureActions item={item} />}
    </Card>
  );
});

function FailureActions({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const { outbox, syncEngine } = useUserServices();
  const showError = (error: unknown): void => feedback.showError(getErrorMessage(error));

  async function retry(): Promise<void> {
    await outbox.getState().retry(item.id).then(syncEngine.resume, showError);
  }

  async function discard(): Promise<void> {
    const isConfirmed = await feedback.confirm({
      title: t('sync.discardTitle'),
      body: t('sync.discardBody'),
      confirmLabel: t('sync.discardConfirm'),
      cancelLabel: t('sync.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.getState().remove([item.id]).then(syncEngine.sync, showError);
  }

  return (
    <>
      <Text variant="label" color="danger">
        {t(`sync.failures.${getFailureKey(item.lastError)}`)}
      </Text>
      <Row wrap>
        <Button isCompact label={t('common.tryAgain')} onPress={retry} />
        {item.entity === 'note' && (
          <Button
            isCompact
            variant="secondary"
            label={t('sync.open')}
            onPress={() => navigation.navigate('NoteDetail', { noteId: item.recordId })}
          />
        )}
        {item.entity === 'form_response' && (
          <Button
            isCompact
            variant="secondary"
            label={t('sync.open')}
            onPress={() => navigation.navigate('FormResponse', { responseId: item.recordId })}
          />
        )}
        <Button isCompact variant="secondary" label={t('common.delete')} onPress={discard} />
      </Row>
    </>
  );
}
