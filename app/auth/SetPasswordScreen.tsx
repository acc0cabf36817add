import { zodResolver } from '@hookform/resolvers/zod';
import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useAppServices } from '@/hooks/useServices';
import { getErrorCode } from '@/lib/api/errors';
import {
  buildNewPasswordField,
  buildPasswordCodeField,
  MIN_PASSWORD_LENGTH,
} from '@/lib/auth/formSchemas';
import type { SignedOutRoutes } from '@/lib/auth/routes';

export function SetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<SignedOutRoutes, 'SetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { isCodeRequested, ...account } = route.params;
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { code: '', password: '' },
    resolver: zodResolver(
      z.object({ code: buildPasswordCodeField(t), password: buildNewPasswordField(t) }),
    ),
  });

  const submit = handleSubmit(async (values) => {
    setErrorMessage(null);
    try {
      await session.getState().resetPassword({ ...account, ...values });
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'invalid_code') setError('code', { message: t('auth.reset.invalidCode') });
      else if (code === 'weak_password') setError('password', { message: t('auth.weakPassword') });
      else setErrorMessage(getErrorMessage(error));
    }
  });

  return (
    <StackScreen
      title={t('auth.reset.title')}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button label={t('auth.reset.submit')} onPress={() => submit()} />
        </>
      }
    >
      <Text variant="heading" role="heading">
        {t(isCodeRequested ? 'auth.reset.checkEmail' : 'auth.reset.enterCode')}
      </Text>
      <Text color="secondary">
        {t(isCodeRequested ? 'auth.reset.emailedMessage' : 'auth.reset.issuedMessage', account)}
      </Text>
      <FormTextField
        control={control}
        name="code"
        label={t('auth.reset.code')}
        icon="hash"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.newPasswordHint', { length: MIN_PASSWORD_LENGTH })}
        icon="lock"
        isPassword
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      <Button variant="link" label={t('auth.reset.newCode')} onPress={() => navigation.goBack()} />
    </StackScreen>
  );
}
