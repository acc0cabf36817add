import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useClientThreads } from '@/hooks/useNotes';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { NoteCard } from './NoteCard';
import { NoteDrafts } from './NoteDrafts';

const RECENT_NOTE_COUNT = 3;

/** A client's drafts and latest notes, with the way to older ones. */
export function ClientNotes({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const threads = useClientThreads(clientId).slice(0, RECENT_NOTE_COUNT);

  return (
    <Section title={t('notes.list.recent')}>
      <NoteDrafts isMatch={(draft) => draft.clientId === clientId} />
      {threads.map((thread) => (
        <NoteCard key={thread.note.id} thread={thread} />
      ))}
      <ListGroup>
        <ListRow
          icon="list"
          title={t('notes.list.showAll')}
          onPress={() => navigation.navigate('ClientNotes', { clientId })}
        />
        <ListRow
          icon="edit-3"
          title={t('notes.list.write')}
          onPress={() => navigation.navigate('NoteEditor', { clientId })}
        />
      </ListGroup>
    </Section>
  );
}
