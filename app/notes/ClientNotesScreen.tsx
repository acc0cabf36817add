import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { NoteList } from '@/components/notes/NoteList';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useClientRecord } from '@/hooks/useClientRecord';
import { useClientThreads, useNotePages } from '@/hooks/useNotes';
import { useUserServices } from '@/hooks/useServices';
import { listThreadNotes } from '@/lib/notes/thread';
import { getClientFirstName } from '@/lib/people/names';

/** Shows the notes on the phone at once, and older ones as the server sends them. */
export function ClientNotesScreen({ route }: ScreenProps<'ClientNotes'>): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const { clientId } = route.params;
  const client = useClientRecord(clientId).record?.client;
  const query = useNotePages({ clientId });
  const fetched = useMemo(() => {
    const items = query.data?.pages.flatMap((page) => page.items) ?? [];
    return {
      notes: items.flatMap((item) => listThreadNotes(item)),
      authors: items.flatMap((item) => item.authors),
    };
  }, [query.data]);
  const threads = useClientThreads(clientId, fetched.notes);
  const rows = useMemo(
    () => threads.map((thread) => ({ thread, authors: fetched.authors })),
    [fetched, threads],
  );

  return (
    <StackScreen
      title={
        client ? t('notes.list.title', { name: getClientFirstName(client) }) : t('notes.title')
      }
      isScrollable={false}
    >
      <NoteList
        rows={rows}
        query={query}
        onRefresh={syncEngine.resume}
        emptyState={
          <EmptyState
            icon="file-text"
            title={t('notes.list.emptyTitle')}
            message={t('notes.list.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
