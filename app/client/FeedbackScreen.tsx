import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ActingFor } from '@/components/portal/ActingFor';
import { FeedbackCard } from '@/components/portal/FeedbackCard';
import { FeedbackSheet } from '@/components/portal/FeedbackSheet';
import { UnavailableScreen } from '@/components/portal/UnavailableScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/List';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLinkedClient } from '@/hooks/portal/useLinkedClients';
import { useFeedbackList } from '@/hooks/portal/useProviderFeedback';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { formatPhoneNumber } from '@/lib/people/phoneNumbers';

const REGULATORS = [
  { key: 'ndisCommission', phone: '+611800035544' },
  { key: 'agedCareCommission', phone: '+611800951822' },
] as const;

export function FeedbackScreen({ route }: ScreenProps<'Feedback'>): ReactElement {
  const { t } = useTranslation();
  const { callPhone } = useDeviceLinks();
  const client = useLinkedClient(route.params.clientId);
  const { data, error, isPending, hasNextPage, fetchNextPage, refetch } = useFeedbackList();
  const [isWriting, setIsWriting] = useState(false);
  if (!client) return <UnavailableScreen title={t('portal.feedback.title')} />;
  const items = data?.filter(({ clientId }) => clientId === client.id);

  return (
    <ActingFor client={client}>
      <StackScreen
        title={t('portal.feedback.title')}
        onRefresh={refetch}
        footer={<Button label={t('portal.feedback.open')} onPress={() => setIsWriting(true)} />}
      >
        <Text variant="supporting">{t('portal.feedback.introduction')}</Text>
        {isPending && <Skeleton heights={[140]} />}
        {error && <ErrorState error={error} onRetry={refetch} />}
        {!error && !hasNextPage && items?.length === 0 && (
          <EmptyState
            icon="message-square"
            title={t('portal.feedback.emptyTitle')}
            message={t('portal.feedback.emptyMessage')}
          />
        )}
        {items?.map((feedback) => (
          <FeedbackCard key={feedback.id} feedback={feedback} />
        ))}
        {hasNextPage && (
          <Button variant="secondary" label={t('common.showMore')} onPress={fetchNextPage} />
        )}
        <Section title={t('portal.feedback.independent')}>
          <Text variant="supporting">{t('portal.feedback.independentMessage')}</Text>
          <ListGroup>
            {REGULATORS.map(({ key, phone }) => (
              <ListRow
                key={key}
                icon="phone"
                title={t(`portal.feedback.${key}`)}
                subtitle={t('common.callNumber', { number: formatPhoneNumber(phone) })}
                onPress={() => void callPhone(phone)}
              />
            ))}
          </ListGroup>
        </Section>
        {isWriting && <FeedbackSheet clientId={client.id} onClose={() => setIsWriting(false)} />}
      </StackScreen>
    </ActingFor>
  );
}
