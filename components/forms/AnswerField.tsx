import { memo, type ComponentType, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/media/AttachmentField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getInputName, type FormInputs } from '@/lib/forms/inputs';
import { getFieldRange } from '@/lib/forms/limits';
import type { FieldType, FormField } from '@/lib/forms/types';

import {
  MultipleChoiceInput,
  ScaleInput,
  SingleChoiceInput,
  YesNoInput,
} from './inputs/ChoiceInputs';
import { SignatureInput } from './inputs/SignatureInput';
import { DateInput, TextAnswerInput, TimeInput } from './inputs/TypedInputs';
import type { AnswerInputProps } from './inputs/types';

function PhotoInput({ field, texts, onChange, draftId, clientId }: AnswerInputProps): ReactElement {
  return (
    <AttachmentField
      {...texts}
      draft={{ draftId, fieldId: field.id, target: { clientId, formResponseId: draftId } }}
      photosOnly
      maxCount={Number(getFieldRange(field).maximum)}
      onChange={onChange}
    />
  );
}

function Instructions({ field }: AnswerInputProps): ReactElement {
  return (
    <Notice tone="info" title={field.label}>
      {field.help ? (
        <Text variant="supporting" color="text">
          {field.help}
        </Text>
      ) : null}
    </Notice>
  );
}

const INPUTS_BY_TYPE: Record<FieldType, ComponentType<AnswerInputProps>> = {
  text: TextAnswerInput,
  long_text: TextAnswerInput,
  number: TextAnswerInput,
  date: DateInput,
  time: TimeInput,
  yes_no: YesNoInput,
  single_choice: SingleChoiceInput,
  multiple_choice: MultipleChoiceInput,
  scale: ScaleInput,
  photo: PhotoInput,
  signature: SignatureInput,
  instructions: Instructions,
};

interface AnswerFieldProps extends Pick<UseFormReturn<FormInputs>, 'control' | 'trigger'> {
  field: FormField;
  draftId: string;
  clientId: string;
}

/** Subscribes to its own value and error, so a keystroke re-renders this field alone. */
export const AnswerField = memo(function AnswerField({
  field,
  control,
  trigger,
  ...draft
}: AnswerFieldProps): ReactElement {
  const { t } = useTranslation();
  const name = getInputName(field.id);
  const { field: input, fieldState } = useController({ control, name });
  const AnswerInput = INPUTS_BY_TYPE[field.type];
  const { label, help, unit } = field;
  const hint = [unit && t('forms.inputs.unit', { unit }), help].filter(Boolean).join(' ');

  return (
    <AnswerInput
      {...draft}
      field={field}
      texts={{
        label: field.required ? label : t('forms.runner.optional', { label }),
        hint: hint || undefined,
        error: fieldState.error?.message,
      }}
      value={input.value}
      onChange={(value) => {
        input.onChange(value);
        if (fieldState.invalid) void trigger(name);
      }}
    />
  );
});
