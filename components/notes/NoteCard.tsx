import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SeverityBadge } from '@/components/incidents/SeverityBadge';
import { SyncStateBadge } from '@/components/sync/SyncStateBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAuthorName } from '@/hooks/useNotes';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useTimeFormatter } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';
import { getCurrentIncident, getThreadSyncState, type NoteThread } from '@/lib/notes/thread';

/** More than fills the preview, and keeps a long note out of layout and the spoken label. */
const PREVIEW_LENGTH = 300;

export interface NoteCardProps {
  thread: NoteThread;
  authors?: readonly Schemas['Name'][];
  /** Set in a list that covers several clients. */
  clientName?: string;
}

export function NoteCard({ thread, authors, clientName }: NoteCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatter = useTimeFormatter();
  const { note, addenda } = thread;
  const authorName = useAuthorName(authors)(note.authorId);
  const incident = getCurrentIncident(thread);
  const receipt = useRecord('incidentReceipts', note.id);

  return (
    <Card onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}>
      <Column gap="none">
        <Row spread>
          <Text variant="rowTitle">{clientName ?? t(`notes.typeNames.${note.type}`)}</Text>
          <Row wrap gap="xs">
            {clientName && !incident && <Badge label={t(`notes.types.${note.type}`)} />}
            {incident && <SeverityBadge severity={incident.severity} />}
            <SyncStateBadge state={getThreadSyncState(thread)} />
          </Row>
        </Row>
        <Text variant="supporting">
          {authorName} · {formatter.formatDayAndTime(note.submittedAt)}
        </Text>
      </Column>
      <Text numberOfLines={3}>{note.body.slice(0, PREVIEW_LENGTH)}</Text>
      {(addenda.length > 0 || receipt?.acknowledgedAt) && (
        <Row wrap gap="xs">
          {addenda.length > 0 && (
            <Badge
              tone="info"
              icon="corner-down-right"
              label={t('notes.addendumCount', { count: addenda.length })}
            />
          )}
          {receipt?.acknowledgedAt && (
            <Badge tone="success" icon="check" label={t('incidents.acknowledged')} />
          )}
        </Row>
      )}
    </Card>
  );
}
