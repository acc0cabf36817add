import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDraftRow } from '@/components/forms/FormRow';
import { ListGroup } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useFormDrafts } from '@/hooks/useForms';
import { useNoteDrafts } from '@/hooks/useNotes';

import { NoteDraftRow } from './NoteDrafts';

/** Every note and form that the user has started and not submitted. */
export function DraftsSection(): ReactElement | null {
  const { t } = useTranslation();
  const noteDrafts = useNoteDrafts();
  const formDrafts = useFormDrafts();
  const count = noteDrafts.length + formDrafts.length;
  if (count === 0) return null;
  return (
    <Section title={t('notes.drafts.title')} detail={String(count)}>
      <ListGroup>
        {noteDrafts.map((draft) => (
          <NoteDraftRow key={draft.id} draft={draft} />
        ))}
        {formDrafts.map((draft) => (
          <FormDraftRow key={draft.id} draft={draft} showsClient />
        ))}
      </ListGroup>
    </Section>
  );
}
