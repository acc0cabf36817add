import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/TextField';
import { useFeedbackForm } from '@/hooks/portal/useProviderFeedback';
import { FEEDBACK_KINDS, MAX_FEEDBACK_LENGTH } from '@/lib/portal/formSchemas';

import { FormRadioField } from './FormRadioField';
import { FormSheet } from './FormSheet';

export function FeedbackSheet(props: { clientId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const onlineForm = useFeedbackForm(props.clientId, props.onClose);
  const { control } = onlineForm.form;
  const options = FEEDBACK_KINDS.map((value) => ({
    value,
    label: t(`portal.feedback.kinds.${value}`),
    description: t(`portal.feedback.kindHints.${value}`),
  }));

  return (
    <FormSheet
      title={t('portal.feedback.open')}
      onlineForm={onlineForm}
      submitLabel={t('portal.feedback.send')}
      onClose={props.onClose}
    >
      <FormRadioField
        control={control}
        name="kind"
        label={t('portal.feedback.kindLabel')}
        options={options}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('portal.feedback.body')}
        multiline
        minLines={4}
        maxLength={MAX_FEEDBACK_LENGTH}
      />
    </FormSheet>
  );
}
