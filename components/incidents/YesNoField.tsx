import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

interface YesNoFieldProps extends FieldProps {
  yesLabel?: string;
  value: boolean | null | undefined;
  onChange(value: boolean): void;
}

export function YesNoField({ yesLabel, value, onChange, ...field }: YesNoFieldProps): ReactElement {
  const { t } = useTranslation();
  const answer = value ? 'yes' : 'no';
  return (
    <Field {...field}>
      <SegmentedControl
        label={field.label}
        options={[
          { value: 'yes', label: yesLabel ?? t('common.yes') },
          { value: 'no', label: t('common.no') },
        ]}
        value={value == null ? null : answer}
        onChange={(newAnswer) => onChange(newAnswer === 'yes')}
      />
    </Field>
  );
}
