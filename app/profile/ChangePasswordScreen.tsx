import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/types';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { StackScreen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useProfileActions } from '@/hooks/useProfile';
import { buildNewPasswordField } from '@/lib/auth/formSchemas';
import { setFieldErrors } from '@/lib/fieldErrors';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { changePassword } = useProfileActions();
  const { showSuccess } = useFeedback();
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: zodResolver(
      z.object({
        currentPassword: z.string().min(1, t('auth.passwordRequired')),
        newPassword: buildNewPasswordField(t),
      }),
    ),
  });

  const action = useAction({
    showFieldErrors: (error) =>
      setFieldErrors({ setError }, error, [
        {
          name: 'currentPassword',
          code: 'incorrect_password',
          message: t('profile.password.incorrect'),
        },
        { name: 'newPassword', code: 'weak_password', message: t('auth.weakPassword') },
      ]),
  });
  const save = handleSubmit(async (passwords) => {
    if (!(await action.run(() => changePassword(passwords)))) return;
    showSuccess(t('profile.password.saved'));
    navigation.goBack();
  });

  return (
    <StackScreen
      title={t('profile.password.title')}
      footer={<SubmitButton action={action} label={t('common.save')} onPress={() => save()} />}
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
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={() => void save()} />
      <Text variant="supporting">{t('profile.password.forgotten')}</Text>
    </StackScreen>
  );
}
