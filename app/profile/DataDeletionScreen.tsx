import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useProfile, useProfileActions } from '@/hooks/useProfile';
import { useTimeFormatter } from '@/hooks/useTime';

export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { requestDeletion } = useProfileActions();
  const { confirm } = useFeedback();
  const { formatDayAndTime } = useTimeFormatter();
  const action = useAction();
  const [acknowledgedAt, setAcknowledgedAt] = useState<string | null>(null);
  const requestedAt = useProfile()?.deletionRequestedAt ?? acknowledgedAt;

  async function confirmRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('profile.deletion.confirmTitle'),
      body: t('profile.deletion.confirmBody'),
      confirmLabel: t('profile.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await action.run(async () => setAcknowledgedAt((await requestDeletion()).deletionRequestedAt));
  }

  return (
    <StackScreen
      title={t('profile.deletion.shortTitle')}
      footer={
        !requestedAt && (
          <SubmitButton
            action={action}
            variant="danger"
            label={t('profile.deletion.title')}
            onPress={confirmRequest}
          />
        )
      }
    >
      {requestedAt ? (
        <Notice
          tone="info"
          icon="clock"
          title={t('profile.deletion.requestedTitle', { time: formatDayAndTime(requestedAt) })}
          message={t('profile.deletion.requestedMessage')}
        />
      ) : (
        <Text color="secondary">{t('profile.deletion.intro')}</Text>
      )}
      <Section title={t('profile.deletion.removedSection')}>
        <ListGroup>
          <ListRow
            icon="log-in"
            title={t('profile.deletion.login')}
            subtitle={t('profile.deletion.loginDetail')}
          />
          <ListRow icon="phone" title={t('profile.deletion.contactDetails')} />
        </ListGroup>
      </Section>
      <Section title={t('profile.deletion.keptSection')}>
        <ListGroup>
          <ListRow
            icon="archive"
            title={t('profile.deletion.careRecords')}
            subtitle={t('profile.deletion.careRecordsDetail')}
          />
          <ListRow
            icon="list"
            title={t('profile.deletion.history')}
            subtitle={t('profile.deletion.historyDetail')}
          />
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
