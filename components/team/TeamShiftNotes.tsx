import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteCard } from '@/components/notes/NoteCard';
import { NoteListFooter } from '@/components/notes/NoteList';
import { Section } from '@/components/ui/Section';
import { useNotePages } from '@/hooks/useNotes';
import { convertFetchedThread } from '@/lib/notes/thread';
import type { Shift } from '@/lib/shifts/shift';

/** The notes and incident reports that were written for a shift, if any. */
export function TeamShiftNotes({
  shift,
}: {
  shift: Pick<Shift, 'id' | 'clientId'>;
}): ReactElement | null {
  const { t } = useTranslation();
  const query = useNotePages({ clientId: shift.clientId, shiftId: shift.id });
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  if (items.length === 0 && !query.isError) return null;
  return (
    <Section title={t('notes.title')}>
      {items.map((item) => (
        <NoteCard key={item.note.id} thread={convertFetchedThread(item)} authors={item.authors} />
      ))}
      <NoteListFooter query={query} />
    </Section>
  );
}
