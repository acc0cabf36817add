import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH } from '@/lib/auth/formSchemas';

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing(): void;
}

export function NewPasswordField<Values extends FieldValues>(
  props: NewPasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('auth.newPassword')}
      hint={t('auth.newPasswordHint', { length: MIN_PASSWORD_LENGTH })}
      icon="key"
      isPassword
      autoComplete="new-password"
      enterKeyHint="go"
    />
  );
}
