import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineIncidentNotice } from '@/components/incidents/IncidentNotices';
import { MediaGrid } from '@/components/media/MediaGrid';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { NoteContent } from '@/components/notes/NoteContent';
import { Badge } from '@/components/ui/Badge';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import type { NoteEditor } from '@/hooks/useNoteEditor';
import { useStagedUploads } from '@/hooks/useUploads';
import { buildNotePayload } from '@/lib/notes/draft';

interface NoteReviewStepProps {
  editor: NoteEditor;
  onEdit(): void;
  onSubmit(): Promise<void>;
}

export function NoteReviewStep({ editor, onEdit, onSubmit }: NoteReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { errorMessage, run } = useAction();
  const { draft, form } = editor;
  const uploads = useStagedUploads(editor.uploadDraft);
  const note = buildNotePayload({ ...draft, values: form.getValues() }, draft.createdAt);

  return (
    <StackScreen
      title={t('notes.review.title')}
      onBack={onEdit}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <ButtonPair
            secondary={{ icon: 'edit-3', label: t('common.edit'), onPress: onEdit }}
            primary={{ label: t('notes.review.submit'), onPress: () => run(onSubmit) }}
          />
        </>
      }
    >
      <Row spread>
        <Text variant="heading" role="heading">
          {draft.clientName}
        </Text>
        <Badge
          label={note.parentNoteId ? t('notes.addendum') : t(`notes.typeNames.${note.type}`)}
        />
      </Row>
      <Notice icon="lock" message={t('notes.review.lockMessage')} />
      {note.type === 'incident' && <OfflineIncidentNotice />}
      <Card>
        <NoteContent note={note} />
      </Card>
      {uploads.length > 0 && (
        <MediaGrid
          items={uploads}
          columnCount={3}
          renderItem={(upload) => <MediaThumbnail media={upload} />}
        />
      )}
    </StackScreen>
  );
}
