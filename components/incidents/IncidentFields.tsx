import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/notes/ChoiceSheet';
import { Field, FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useCategoryName } from '@/hooks/useIncidents';
import { useTimeFormatter } from '@/hooks/useTime';
import { INCIDENT_CATEGORIES, SEVERITIES } from '@/lib/incidents/incident';
import type { NoteValues } from '@/lib/notes/noteForm';

import { PastTimeSheet } from './PastTimeSheet';
import { YesNoField } from './YesNoField';

interface IncidentFieldsProps {
  control: Control<NoteValues>;
}

/** The required questions come first, so that an urgent report can skip the rest. */
export function IncidentFields({ control }: IncidentFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SeverityField control={control} />
      <CategoryAndTimeFields control={control} />
      <FormTextField
        control={control}
        name="immediateAction"
        label={t('incidents.questions.immediateAction')}
        multiline
        minLines={2}
      />
      <ReportableField control={control} />
      <FormTextField
        control={control}
        name="harm"
        label={t('incidents.questions.harm')}
        multiline
        minLines={2}
      />
      {(['location', 'peopleInvolved', 'witnesses'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`incidents.questions.${name}`)}
        />
      ))}
      <FormTextField
        control={control}
        name="handoverSummary"
        label={t('incidents.questions.handoverSummary')}
        hint={t('incidents.handoverHint')}
        multiline
        minLines={2}
      />
    </>
  );
}

function SeverityField({ control }: IncidentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'severity' });
  const label = t('incidents.questions.severity');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={SEVERITIES.map((value) => ({ value, label: t(`incidents.severities.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && (
        <Text variant="supporting" aria-live="polite">
          {t(`incidents.severityHints.${field.value}`)}
        </Text>
      )}
    </Field>
  );
}

function CategoryAndTimeFields({ control }: IncidentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const getCategoryName = useCategoryName();
  const category = useController({ control, name: 'category' });
  const occurredAt = useController({ control, name: 'occurredAt' });
  const [openSheet, setOpenSheet] = useState<'category' | 'time' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const error = category.fieldState.error?.message ?? occurredAt.fieldState.error?.message;

  return (
    <Column gap="xs">
      <ListGroup>
        <ListRow
          icon="tag"
          title={t('incidents.labels.category')}
          value={
            category.field.value ? getCategoryName(category.field.value) : t('incidents.choose')
          }
          onPress={() => setOpenSheet('category')}
        />
        <ListRow
          icon="clock"
          title={t('incidents.labels.occurredAt')}
          value={formatter.formatDayAndTime(occurredAt.field.value)}
          onPress={() => setOpenSheet('time')}
        />
      </ListGroup>
      {error && <FieldError message={error} />}
      <ChoiceSheet
        isOpen={openSheet === 'category'}
        onClose={closeSheet}
        label={t('incidents.questions.category')}
        options={INCIDENT_CATEGORIES.map((value) => ({ value, label: getCategoryName(value) }))}
        value={category.field.value}
        onChange={category.field.onChange}
      />
      {openSheet === 'time' && (
        <PastTimeSheet
          title={t('incidents.questions.occurredAt')}
          initialTime={occurredAt.field.value}
          onClose={closeSheet}
          onSave={(time) => {
            occurredAt.field.onChange(time);
            closeSheet();
          }}
        />
      )}
    </Column>
  );
}

function ReportableField({ control }: IncidentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reportable' });
  return (
    <YesNoField
      label={t('incidents.questions.reportable')}
      hint={t('incidents.reportableHint')}
      error={fieldState.error?.message}
      yesLabel={t('incidents.reportableYes')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
