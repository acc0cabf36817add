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

  return (
    <Section
      title={t('forms.title')}
      detail={forms.length > 0 ? t('forms.doneCount', counts) : undefined}
    >
      <ListGroup>
        {forms.map((form) => (
          <ShiftFormRow key={form.key} form={form} shift={shift} />
        ))}
        <ListRow
          icon="plus"
          title={t(forms.length > 0 ? 'forms.fillInAnother' : 'forms.fillIn')}
          onPress={() => navigation.navigate('FormPicker', target)}
        />
      </ListGroup>
    </Section>
  );
}

export function ShiftFormRow({ form, shift }: ShiftFormsProps & { form: ShiftForm }): ReactElement {
  const { t } = useTranslation();
  switch (form.status) {
    case 'notStarted':
      return (
        <NewFormRow
          name={form.template.name}
          kind={form.template.kind}
          subtitle={t('forms.status.notStarted')}
          target={{ clientId: shift.clientId, shiftId: shift.id, templateId: form.templateId }}
        />
      );
    case 'inProgress':
      return <FormDraftRow draft={form.draft} />;
    case 'submitted':
      return <FormResponseRow response={form.response} />;
  }
}
