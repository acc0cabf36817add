import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/List';
import { useNoteDrafts } from '@/hooks/useNotes';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { NoteDraft } from '@/lib/notes/draft';
import type { Draft } from '@/stores/drafts';

import { DraftRow } from './DraftRow';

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

interface NoteDraftRowProps {
  draft: Draft<NoteDraft>;
  showsClient?: boolean;
}

export function NoteDraftRow({ draft, showsClient }: NoteDraftRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { clientName, parentNoteId, values } = draft.data;
  return (
    <DraftRow
      title={parentNoteId ? t('notes.addendum') : t(`notes.typeNames.${values.type}`)}
      clientName={showsClient ? clientName : undefined}
      time={draft.updatedAt}
      onPress={() => navigation.navigate('NoteEditor', { noteId: draft.id })}
    />
  );
}
