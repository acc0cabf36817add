import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/TextField';
import type { AccountName } from '@/lib/auth/routes';

/** The organisation code and username of the enclosing `FormProvider`. */
export function AccountFields({ onSubmitEditing }: { onSubmitEditing?(): void }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<AccountName>();
  return (
    <>
      <FormTextField
        control={control}
        name="orgCode"
        label={t('auth.orgCode')}
        icon="home"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('username')}
      />
      <FormTextField
        control={control}
        name="username"
        label={t('auth.username')}
        icon="user"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint={onSubmitEditing ? 'next' : 'done'}
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
