import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RadioList } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateTimeFields';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useReviewAction } from '@/hooks/useIncidents';
import type { Schemas } from '@/lib/api/types';
import {
  isComplete,
  listQuestions,
  SCHEMES,
  type ClassificationValues,
} from '@/lib/incidents/classification';
import { MAX_NAME_LENGTH } from '@/lib/incidents/incident';

import { YesNoField } from './YesNoField';

interface ClassificationSheetProps {
  review: Schemas['IncidentReview'];
  onClose(): void;
}

/** It is open while it is mounted. */
export function ClassificationSheet({ review, onClose }: ClassificationSheetProps): ReactElement {
  const { t } = useTranslation();
  const action = useReviewAction(review.id);
  const [values, setValues] = useState<ClassificationValues>({});
  const update = (changes: ClassificationValues): void => setValues({ ...values, ...changes });
  const questions = listQuestions(values);
  const { scheme } = values;

  async function save(): Promise<void> {
    if (!isComplete(values)) return;
    const isSaved = await action.run((request, path) =>
      request('post', '/incidents/{note_id}/classifications', { path, body: values }),
    );
    if (isSaved) onClose();
  }

  return (
    <Sheet
      isOpen
      isPersistent
      onClose={onClose}
      title={t('incidents.classification.schemeQuestion')}
    >
      <RadioList
        label={t('incidents.classification.schemeQuestion')}
        options={SCHEMES.map((value) => ({
          value,
          label: t(`incidents.classification.schemes.${value}`),
        }))}
        value={scheme}
        onChange={(newScheme) => newScheme !== scheme && setValues({ scheme: newScheme })}
      />
      {(scheme === 'ndis' || scheme === 'sirs') && (
        <Field label={t('incidents.classification.typeQuestion')}>
          <RadioList
            label={t('incidents.classification.typeQuestion')}
            options={review.reportableTypes[scheme].map((value) => ({
              value,
              label: t(`incidents.classification.types.${value}`),
            }))}
            value={values.reportableType}
            onChange={(reportableType) => update({ reportableType })}
          />
        </Field>
      )}
      {questions.includes('causedHarm') && (
        <YesNoField
          label={t('incidents.classification.harmQuestion')}
          value={values.causedHarm}
          onChange={(causedHarm) => update({ causedHarm })}
        />
      )}
      {questions.includes('priority') && (
        <Field label={t('incidents.classification.priorityQuestion')}>
          <RadioList
            label={t('incidents.classification.priorityQuestion')}
            options={['1', '2'].map((priority) => ({
              value: priority,
              label: t('incidents.classification.priority', { priority }),
            }))}
            value={values.priority?.toString()}
            onChange={(priority) => update({ priority: priority === '1' ? 1 : 2 })}
          />
        </Field>
      )}
      {scheme === 'other' && (
        <>
          <TextField
            label={t('incidents.classification.schemeName')}
            maxLength={MAX_NAME_LENGTH}
            value={values.schemeName ?? ''}
            onChangeText={(schemeName) => update({ schemeName })}
          />
          <DateField
            label={t('incidents.classification.dueDate')}
            initialValue={null}
            onChange={(dueDate) => update({ dueDate: dueDate ?? undefined })}
          />
        </>
      )}
      {action.errorMessage && <Notice tone="danger" message={action.errorMessage} />}
      <Button
        label={t('incidents.classification.confirm')}
        disabledReason={isComplete(values) ? null : t('incidents.classification.incomplete')}
        onPress={save}
      />
    </Sheet>
  );
}
