import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useProfileActions } from '@/hooks/useProfile';
import { getErrorCode } from '@/lib/api/errors';
import { buildNewPasswordField, MIN_PASSWORD_LENGTH } from '@/lib/auth/formSchemas';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { changePassword } = useProfileActions();
  const { showSuccess } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: zodResolver(
      z.object({
        currentPassword: z.string().min(1, t('auth.passwordRequired')),
        newPassword: buildNewPasswordField(t),
      }),
    ),
  });

  const save = handleSubmit(async (passwords) => {
    setErrorMessage(null);
    try {
      await changePassword(passwords);
      showSuccess(t('profile.password.saved'));
      navigation.goBack();
    } catch (error) {
      if (getErrorCode(error) === 'incorrect_password') {
        setError('currentPassword', { message: t('profile.password.incorrect') });
      } else if (getErrorCode(error) === 'weak_password') {
        setError('newPassword', { message: t('auth.weakPassword') });
      } else {
        setErrorMessage(getErrorMessage(error));
      }
    }
  });

  return (
    <StackScreen
      title={t('profile.password.title')}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button label={t('common.save')} onPress={() => save()} />
        </>
      }
    >
      <Text color="secondary">{t('profile.password.intro')}</Text>
      <FormTextField
        control={control}
        name="currentPassword"
        label={t('profile.password.current')}
        icon="lock"
        isPassword
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.newPasswordHint', { length: MIN_PASSWORD_LENGTH })}
        icon="key"
        isPassword
        autoComplete="new-password"
      />
    </StackScreen>
  );
}
