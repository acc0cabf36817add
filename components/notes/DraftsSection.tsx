import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDraftRow } from '@/components/forms/FormRow';
import { ListGroup } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useDrafts } from '@/hooks/useDrafts';
import { useFormDrafts } from '@/hooks/useForms';
import { useNoteDrafts } from '@/hooks/useNotes';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { ADDENDUM_DRAFT_KIND, addendumDraftSchema } from '@/lib/forms/draft';

import { DraftRow } from './DraftRow';
import { NoteDraftRow } from './NoteDrafts';

interface DraftsSectionProps {
  /** False on a screen that shows the addenda to forms in full. */
  hasFormAddenda?: boolean;
}

/** Every note, form and addendum that the user has started and not submitted. */
export function DraftsSection({ hasFormAddenda = true }: DraftsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const noteDrafts = useNoteDrafts();
  const formDrafts = useFormDrafts();
  const allAddendumDrafts = useDrafts(ADDENDUM_DRAFT_KIND, addendumDraftSchema);
  const addendumDrafts = hasFormAddenda ? allAddendumDrafts : [];
  const count = noteDrafts.length + formDrafts.length + addendumDrafts.length;
  if (count === 0) return null;
  return (
    <Section title={t('notes.drafts.title')} detail={String(count)}>
      <ListGroup>
        {noteDrafts.map((draft) => (
          <NoteDraftRow key={draft.id} draft={draft} showsClient />
        ))}
        {formDrafts.map((draft) => (
          <FormDraftRow key={draft.id} draft={draft} showsClient />
        ))}
        {addendumDrafts.map(({ id, data: { responseId }, updatedAt }) => (
          <DraftRow
            key={id}
            title={t('forms.addendum.draftTitle')}
            time={updatedAt}
            onPress={() => navigation.navigate('FormResponse', { responseId })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
