import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useClientNoteHistory } from '@/hooks/useNotes';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { NoteCard } from './NoteCard';
import { NoteDrafts } from './NoteDrafts';

const RECENT_NOTE_COUNT = 3;

/** A client's drafts and latest notes, with the way to older ones. */
export function ClientNotes({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  // A coordinator can open a client who is not on their own roster, and so has no cached notes.
  const isCached = useRecord('clients', clientId) !== undefined;
  const { threads, authors, query } = useClientNoteHistory(clientId, !isCached);

  return (
    <Section title={t('notes.list.recent')}>
      <NoteDrafts isMatch={(draft) => draft.clientId === clientId} />
      {query.isLoading && <Skeleton heights={[132]} />}
      {threads.slice(0, RECENT_NOTE_COUNT).map((thread) => (
        <NoteCard key={thread.note.id} thread={thread} authors={authors} />
      ))}
      <ListGroup>
        <ListRow
          icon="list"
          title={t('notes.list.showAll')}
          onPress={() => navigation.navigate('ClientNotes', { clientId })}
        />
      </ListGroup>
    </Section>
  );
}
