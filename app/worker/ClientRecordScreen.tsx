import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ClientDocuments } from '@/components/clients/ClientDocuments';
import { ClientMedia } from '@/components/clients/ClientMedia';
import { ClientOverview } from '@/components/clients/ClientOverview';
import { ClientSummaryCard } from '@/components/clients/ClientSummaryCard';
import { ClientForms } from '@/components/forms/ClientForms';
import { UnfinishedCaptureNotice } from '@/components/media/UnfinishedCaptureNotice';
import { ClientNotes } from '@/components/notes/ClientNotes';
import { ClientAlerts } from '@/components/shifts/ClientAlerts';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { ErrorState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { useClientRecord } from '@/hooks/useClientRecord';
import { useUserServices } from '@/hooks/useServices';

const SECTIONS = ['about', 'notes', 'documents', 'media'] as const;

export function ClientRecordScreen({
  route,
  navigation,
}: ScreenProps<'ClientRecord'>): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const { clientId } = route.params;
  const { record, error, refetch } = useClientRecord(clientId);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('about');

  if (!record) {
    return (
      <StackScreen title={t('clients.title')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton heights={[140, 52, 180, 120]} />
        )}
      </StackScreen>
    );
  }

  // Each button opens its section first, so that the new item is in view on return.
  const footer = (
    <ButtonPair
      secondary={{
        icon: 'camera',
        label: t('media.kinds.photo'),
        accessibilityLabel: t('clients.addPhoto'),
        onPress() {
          setSection('media');
          navigation.navigate('MediaCapture', { clientId });
        },
      }}
      primary={{
        icon: 'edit-3',
        label: t('clients.addNote'),
        onPress() {
          setSection('notes');
          navigation.navigate('NoteEditor', { clientId });
        },
      }}
    />
  );

  return (
    <StackScreen title={t('clients.title')} onRefresh={syncEngine.resume} footer={footer}>
      <SyncNotice />
      <UnfinishedCaptureNotice clientId={clientId} />
      <ClientSummaryCard client={record.client} />
      <ClientAlerts alerts={record.client.alerts} />
      <SegmentedControl
        label={t('clients.sections.label')}
        options={SECTIONS.map((value) => ({ value, label: t(`clients.sections.${value}`) }))}
        value={section}
        onChange={(value) => setSection(value)}
      />
      {section === 'about' && <ClientOverview {...record} />}
      {section === 'notes' && <ClientNotes clientId={clientId} />}
      {section === 'notes' && <ClientForms clientId={clientId} />}
      {section === 'documents' && <ClientDocuments documents={record.documents} />}
      {section === 'media' && <ClientMedia clientId={clientId} />}
    </StackScreen>
  );
}
