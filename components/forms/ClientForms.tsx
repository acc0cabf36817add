import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useFormDrafts, useFormResponses } from '@/hooks/useForms';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { FormDraftRow, FormResponseRow } from './FormRow';

const RECENT_RESPONSE_COUNT = 3;

export function ClientForms({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const drafts = useFormDrafts().filter((draft) => draft.clientId === clientId);
  const responses = useFormResponses().filter((response) => response.clientId === clientId);
  return (
    <Section title={t('forms.title')}>
      <ListGroup>
        {drafts.map((draft) => (
          <FormDraftRow key={draft.id} draft={draft} />
        ))}
        {responses.slice(0, RECENT_RESPONSE_COUNT).map((response) => (
          <FormResponseRow key={response.id} response={response} />
        ))}
        <ListRow
          icon="plus"
          title={t('forms.fillIn')}
          subtitle={t('forms.orReadEarlier')}
          onPress={() => navigation.navigate('FormPicker', { clientId })}
        />
      </ListGroup>
    </Section>
  );
}
