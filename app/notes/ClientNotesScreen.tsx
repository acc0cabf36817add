import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { NoteList } from '@/components/notes/NoteList';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useClientRecord } from '@/hooks/useClientRecord';
import { useClientNoteHistory } from '@/hooks/useNotes';
import { useUserServices } from '@/hooks/useServices';
import { getClientFirstName } from '@/lib/people/names';

/** Shows the notes on the phone at once, and older ones as the server sends them. */
export function ClientNotesScreen({ route }: ScreenProps<'ClientNotes'>): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const { clientId } = route.params;
  const client = useClientRecord(clientId).record?.client;
  const { threads, authors, query } = useClientNoteHistory(clientId);
  const rows = useMemo(() => threads.map((thread) => ({ thread, authors })), [authors, threads]);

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
