import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ClientRecordRow } from '@/components/clients/ClientRecordRow';
import { IncidentStatusNotice } from '@/components/incidents/IncidentNotices';
import { MediaGallery } from '@/components/media/MediaGallery';
import { NoteDrafts } from '@/components/notes/NoteDrafts';
import { NoteTimeline } from '@/components/notes/NoteTimeline';
import { RetractNoteButton } from '@/components/notes/RetractNoteButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { StackScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useNoteThread } from '@/hooks/useNotes';
import { useCurrentPerson } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';

export function NoteDetailScreen({ route, navigation }: ScreenProps<'NoteDetail'>): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const isCoordinator = useCurrentPerson().role === 'coordinator';
  const { thread, clientName, authors, error, refetch } = useNoteThread(route.params.noteId);

  if (!thread) {
    return (
      <StackScreen title={t('notes.detail.title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[32, 200]} />}
      </StackScreen>
    );
  }

  const { id: noteId, clientId, type, syncState, parentNoteId } = thread.note;
  const canAdd = syncState !== 'failed' && parentNoteId === null;
  const canCoordinate = isCoordinator && syncState === 'synced';
  return (
    <StackScreen
      title={t(`notes.typeNames.${type}`)}
      onRefresh={syncEngine.resume}
      footer={
        canAdd && (
          <Button
            variant="secondary"
            icon="corner-down-right"
            label={t('notes.detail.addAddendum')}
            onPress={() => navigation.navigate('NoteEditor', { clientId, parentNoteId: noteId })}
          />
        )
      }
    >
      <Row spread>
        {clientName && (
          <Text variant="heading" role="heading">
            {clientName}
          </Text>
        )}
        {syncState !== 'failed' && <Badge icon="lock" label={t('notes.detail.locked')} />}
      </Row>
      {type === 'incident' && <IncidentStatusNotice thread={thread} />}
      <NoteTimeline thread={thread} authors={authors} />
      <NoteDrafts isMatch={(draft) => draft.parentNoteId === noteId} />
      <MediaGallery clientId={clientId} noteId={noteId} />
      {canAdd && (
        <ListGroup>
          {canCoordinate && type === 'incident' && (
            <ListRow
              icon="shield"
              title={t('incidents.review.open')}
              onPress={() => navigation.navigate('IncidentReview', { noteId })}
            />
          )}
          {isCoordinator && <ClientRecordRow clientId={clientId} />}
          <ListRow
            icon="camera"
            title={t('media.addPhotoOrFile')}
            onPress={() => navigation.navigate('MediaCapture', { clientId, noteId })}
          />
        </ListGroup>
      )}
      {canCoordinate && (
        <RetractNoteButton noteId={noteId} clientName={clientName ?? t('notes.unknownClient')} />
      )}
    </StackScreen>
  );
}
