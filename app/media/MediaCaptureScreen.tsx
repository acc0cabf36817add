import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { MediaSources } from '@/components/media/MediaSources';
import { StagedUploadCard } from '@/components/media/StagedUploadCard';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useAction } from '@/hooks/useAction';
import { useClientRecord } from '@/hooks/useClientRecord';
import { useFeedback } from '@/hooks/useFeedback';
import { useUserServices } from '@/hooks/useServices';
import { useStagedUploads } from '@/hooks/useUploads';
import { getCaptureDraft } from '@/lib/media/upload';
import { getClientFirstName, getClientName } from '@/lib/people/names';

export function MediaCaptureScreen({
  route,
  navigation,
}: ScreenProps<'MediaCapture'>): ReactElement {
  const { t } = useTranslation();
  const { media } = useUserServices();
  const { showSuccess } = useFeedback();
  const action = useAction();
  const { clientId, noteId } = route.params;
  const client = useClientRecord(clientId).record?.client;
  const draft = getCaptureDraft(clientId, noteId);
  const uploads = useStagedUploads(draft);
  const hasUploads = uploads.length > 0;

  async function save(): Promise<void> {
    await media.uploads.getState().queueDrafts([draft.draftId]);
    showSuccess(t('media.capture.saved', { count: uploads.length }));
    navigation.goBack();
  }

  const footer = (
    <SubmitButton
      action={action}
      label={t('media.capture.save')}
      onPress={() => action.run(save)}
    />
  );
  return (
    <StackScreen title={t('media.capture.title')} footer={hasUploads && footer}>
      <SyncNotice hasReviewLink={false} />
      {client && (
        <ListGroup>
          <ListRow
            leading={<Avatar name={client.fullName} />}
            title={getClientName(client)}
            subtitle={t(noteId ? 'media.capture.forNote' : 'media.capture.forRecord')}
          />
        </ListGroup>
      )}
      {uploads.map((upload, index) => (
        <StagedUploadCard key={upload.id} upload={upload} position={index + 1} />
      ))}
      <Section title={t(hasUploads ? 'media.addAnother' : 'media.addFrom')}>
        <MediaSources draft={draft} />
      </Section>
      {client && (
        <Notice
          icon="shield"
          title={t('media.capture.consent', { name: getClientFirstName(client) })}
          message={noteId ? undefined : t('media.capture.audience')}
        />
      )}
    </StackScreen>
  );
}
