import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncStateBadge } from '@/components/sync/SyncStateBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useAuthorName } from '@/hooks/useNotes';
import { useCurrentPerson } from '@/hooks/useRecords';
import { useTimeFormatter } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';
import {
  getCurrentIncident,
  type IncidentDetail,
  type LocalNote,
  type NoteThread,
} from '@/lib/notes/thread';

import { FailedNoteActions } from './FailedNoteActions';
import { NoteContent } from './NoteContent';

const AVATAR_SIZE = 40;

interface NoteTimelineProps {
  thread: NoteThread;
  authors?: readonly Schemas['Name'][];
}

/** A submitted note, with its addenda joined to it by a line. */
export function NoteTimeline({ thread, authors }: NoteTimelineProps): ReactElement {
  const backgroundColor = useColors().outline;
  return (
    <View>
      <TimelineEntry note={thread.note} authors={authors} />
      {thread.addenda.map((addendum, index) => (
        <View key={addendum.id}>
          <View style={[styles.connector, { backgroundColor }]} />
          <TimelineEntry
            note={addendum}
            authors={authors}
            previousIncident={getCurrentIncident({
              note: thread.note,
              addenda: thread.addenda.slice(0, index),
            })}
          />
        </View>
      ))}
    </View>
  );
}

interface TimelineEntryProps extends Pick<NoteTimelineProps, 'authors'> {
  note: LocalNote;
  previousIncident?: IncidentDetail | null;
}

function TimelineEntry({ note, authors, previousIncident }: TimelineEntryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const person = useCurrentPerson();
  const authorName = useAuthorName(authors)(note.authorId);
  return (
    <Card style={styles.card}>
      {note.parentNoteId && (
        <Text variant="section" role="heading">
          {t('notes.addendum')}
        </Text>
      )}
      <Row gap="md">
        <Avatar
          name={note.authorId === person.id ? person.displayName : authorName}
          size={AVATAR_SIZE}
        />
        <Row spread fill>
          <Column gap="none" style={styles.heading}>
            <Text variant="rowTitle">{authorName}</Text>
            <Text variant="supporting">{formatter.formatDayAndTime(note.submittedAt)}</Text>
          </Column>
          <SyncStateBadge state={note.syncState} />
        </Row>
      </Row>
      <NoteContent note={note} previousIncident={previousIncident} />
      {note.syncState === 'failed' && <FailedNoteActions noteId={note.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { maxWidth: '100%' },
  connector: { width: 2, height: SPACING.lg, marginLeft: SPACING.lg + AVATAR_SIZE / 2 },
});
