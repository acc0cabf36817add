import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useClientThreads } from '@/hooks/useNotes';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Shift } from '@/lib/shifts/shift';

import { NoteCard } from './NoteCard';
import { NoteDrafts } from './NoteDrafts';

/** A shift's drafts and notes, and the ways to add to them. */
export function ShiftNotes({ shift }: { shift: Pick<Shift, 'id' | 'clientId'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id: shiftId, clientId } = shift;
  const threads = useClientThreads(clientId).filter(({ note }) => note.shiftId === shiftId);

  return (
    <Section title={t('notes.title')}>
      <NoteDrafts isMatch={(draft) => draft.values.shiftId === shiftId} />
      {threads.map((thread) => (
        <NoteCard key={thread.note.id} thread={thread} />
      ))}
      <ListGroup>
        <ListRow
          icon="edit-3"
          title={t('notes.list.write')}
          onPress={() => navigation.navigate('NoteEditor', { clientId, shiftId })}
        />
        <ListRow
          icon="alert-triangle"
          title={t('notes.list.reportIncident')}
          onPress={() => navigation.navigate('NoteEditor', { clientId, shiftId, type: 'incident' })}
        />
        <ListRow
          icon="camera"
          title={t('media.addPhotoOrFile')}
          onPress={() => navigation.navigate('MediaCapture', { clientId })}
        />
      </ListGroup>
    </Section>
  );
}
