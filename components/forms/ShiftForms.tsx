import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useShiftForms } from '@/hooks/useForms';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { ShiftForm } from '@/lib/forms/shiftForms';

import { FormDraftRow, FormResponseRow, NewFormRow } from './FormRow';

interface ShiftFormsProps {
  shift: { id: string; clientId: string; formTemplateIds: string[] };
}

export function ShiftForms({ shift }: ShiftFormsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const forms = useShiftForms(shift);
  const target = { clientId: shift.clientId, shiftId: shift.id };
  const counts = {
    done: forms.filter((form) => form.status === 'submitted').length,
    total: forms.length,
  };

  function renderRow(form: ShiftForm): ReactElement {
    switch (form.status) {
      case 'notStarted':
        return (
          <NewFormRow
            key={form.templateId}
            name={form.template.name}
            kind={form.template.kind}
            subtitle={t('forms.status.notStarted')}
            target={{ ...target, templateId: form.templateId }}
          />
        );
      case 'inProgress':
        return <FormDraftRow key={form.draft.id} draft={form.draft} />;
      case 'submitted':
        return <FormResponseRow key={form.response.id} response={form.response} />;
    }
  }

  return (
    <Section
      title={t('forms.title')}
      detail={forms.length > 0 ? t('forms.doneCount', counts) : undefined}
    >
      <ListGroup>
        {forms.map(renderRow)}
        <ListRow
          icon="plus"
          title={t(forms.length > 0 ? 'forms.fillInAnother' : 'forms.fillIn')}
          onPress={() => navigation.navigate('FormPicker', target)}
        />
      </ListGroup>
    </Section>
  );
}
