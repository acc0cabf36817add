import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useNoteDrafts } from '@/hooks/useNotes';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useTimeFormatter } from '@/hooks/useTime';
import type { NoteDraft } from '@/lib/notes/draft';
import type { Draft } from '@/stores/drafts';

/** Reads the drafts itself, so that typing does not re-render the screen below the editor. */
export function NoteDrafts(props: { isMatch(draft: NoteDraft): boolean }): ReactElement | null {
  const drafts = useNoteDrafts().filter(({ data }) => props.isMatch(data));
  if (drafts.length === 0) return null;
  return (
    <ListGroup>
      {drafts.map((draft) => (
        <NoteDraftRow key={draft.id} draft={draft} />
      ))}
    </ListGroup>
  );
}

export function NoteDraftRow({ draft }: { draft: Draft<NoteDraft> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatter = useTimeFormatter();
  const { clientId, clientName, parentNoteId, values } = draft.data;
  return (
    <ListRow
      icon={values.type === 'incident' ? 'alert-triangle' : 'file-text'}
      title={parentNoteId ? t('notes.addendum') : t(`notes.typeNames.${values.type}`)}
      subtitle={`${clientName} · ${formatter.formatDayAndTime(draft.updatedAt)}`}
      value={<Badge tone="info" icon="edit-3" label={t('notes.drafts.draft')} />}
      onPress={() => navigation.navigate('NoteEditor', { noteId: draft.id, clientId })}
    />
  );
}
