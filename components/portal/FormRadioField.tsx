import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { RadioList, type Option } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';

interface FormRadioFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  options: readonly Option<string>[];
}

/** A labelled `RadioList` bound to react-hook-form. */
export function FormRadioField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: FormRadioFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <RadioList label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
