import type { FieldProps } from '@/components/ui/Field';
import type { FormField } from '@/lib/forms/types';

export interface AnswerInputProps {
  field: FormField;
  /** The label, hint and error to show. */
  texts: FieldProps;
  /** See lib/forms/inputs.ts. */
  value: unknown;
  onChange(value: unknown): void;
  draftId: string;
  clientId: string;
}
