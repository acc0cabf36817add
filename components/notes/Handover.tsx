import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAuthorName, useClientThreads } from '@/hooks/useNotes';
import { useRecord, useRecordList } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import { useShifts } from '@/hooks/useShifts';
import { useTimeFormatter } from '@/hooks/useTime';
import { buildHandover, countHandoverItems } from '@/lib/notes/handover';
import type { Client, Shift } from '@/lib/shifts/shift';

import { NoteCard } from './NoteCard';

const SHOWN_NOTE_COUNT = 3;

/** What is new since the worker last saw the client. */
export function Handover({ shift }: { shift: Shift }): ReactElement | null {
  const client = useRecord('clients', shift.clientId);
  return client ? <ClientHandover client={client} shiftId={shift.id} /> : null;
}

function ClientHandover({
  client,
  shiftId,
}: {
  client: Client;
  shiftId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatter = useTimeFormatter();
  const getAuthorName = useAuthorName();
  const handover = buildHandover({
    userId: useUserServices().user.id,
    client,
    // The shift's own clock-in and notes do not count as the last shift.
    shifts: useShifts().filter(({ id }) => id !== shiftId),
    threads: useClientThreads(client.id).filter(({ note }) => note.shiftId !== shiftId),
    incidentHandovers: useRecordList('incidentHandovers'),
    documents: useRecordList('documents'),
  });
  const { lastShiftAt, threads, documents } = handover;
  const count = countHandoverItems(handover);
  const hiddenNoteCount = threads.length - SHOWN_NOTE_COUNT;
  if (count === 0 && lastShiftAt === null) return null;

  return (
    <Section
      title={t('notes.handover.title')}
      detail={count > 0 ? t('notes.handover.newCount', { count }) : undefined}
    >
      <Text variant="supporting">
        {lastShiftAt === null
          ? t('notes.handover.recent')
          : t(count === 0 ? 'notes.handover.nothingNew' : 'notes.handover.since', {
              day: formatter.formatDay(lastShiftAt),
            })}
      </Text>
      {handover.haveAlertsChanged && (
        <Notice tone="warning" icon="bell" message={t('notes.handover.alertsChanged')} />
      )}
      {handover.incidentHandovers.map(({ id, summary, authorId, changedAt }) => (
        <Notice key={id} tone="warning" title={t('notes.handover.incident')} message={summary}>
          <Text variant="supporting">
            {getAuthorName(authorId)} · {formatter.formatDayAndTime(changedAt)}
          </Text>
        </Notice>
      ))}
      {threads.slice(0, SHOWN_NOTE_COUNT).map((thread) => (
        <NoteCard key={thread.note.id} thread={thread} />
      ))}
      {(hiddenNoteCount > 0 || documents.length > 0) && (
        <ListGroup>
          {hiddenNoteCount > 0 && (
            <ListRow
              icon="list"
              title={t('notes.handover.moreNotes', { count: hiddenNoteCount })}
              onPress={() => navigation.navigate('ClientNotes', { clientId: client.id })}
            />
          )}
          {documents.map(({ id, title }) => (
            <ListRow
              key={id}
              icon="file-text"
              title={title}
              subtitle={t('notes.handover.document')}
              onPress={() => navigation.navigate('DocumentViewer', { documentId: id })}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
