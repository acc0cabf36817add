import { zodResolver } from '@hookform/resolvers/zod';
import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useAppServices } from '@/hooks/useServices';
import { buildNewPasswordField, buildPasswordCodeField } from '@/lib/auth/formSchemas';
import type { SignedOutRoutes } from '@/lib/auth/routes';
import { setFieldErrors } from '@/lib/fieldErrors';

export function SetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<SignedOutRoutes, 'SetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { isCodeRequested, ...account } = route.params;
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { code: '', password: '' },
    resolver: zodResolver(
      z.object({ code: buildPasswordCodeField(t), password: buildNewPasswordField(t) }),
    ),
  });

  const action = useAction({
    showFieldErrors: (error) =>
      setFieldErrors({ setError }, error, [
        { name: 'code', code: 'invalid_code', message: t('auth.reset.invalidCode') },
        { name: 'password', code: 'weak_password', message: t('auth.weakPassword') },
      ]),
  });
  const submit = handleSubmit((values) =>
    action.run(() => session.getState().resetPassword({ ...account, ...values })),
  );

  return (
    <StackScreen
      title={t('auth.reset.title')}
      footer={
        <SubmitButton action={action} label={t('auth.reset.submit')} onPress={() => submit()} />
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
      <NewPasswordField control={control} name="password" onSubmitEditing={() => void submit()} />
      <Button variant="link" label={t('auth.reset.newCode')} onPress={() => navigation.goBack()} />
    </StackScreen>
  );
}
