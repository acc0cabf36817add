import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DownloadGate } from '@/components/sync/DownloadGate';
import { StackScreen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFeedback } from '@/hooks/useFeedback';
import { useProfile, useProfileActions } from '@/hooks/useProfile';
import { useCurrentPerson } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Schemas } from '@/lib/api/types';
import { setFieldErrors } from '@/lib/fieldErrors';
import {
  buildContactChanges,
  buildContactForm,
  buildContactSchema,
} from '@/lib/profile/contactDetails';

export function OwnContactDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  if (profile) return <ContactDetailsForm profile={profile} />;
  return (
    <StackScreen title={t('profile.contact.title')}>
      <DownloadGate skeletonHeights={[48, 80, 80]}>{null}</DownloadGate>
    </StackScreen>
  );
}

function ContactDetailsForm({ profile }: { profile: Schemas['Profile'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { saveContactDetails } = useProfileActions();
  const { showSuccess } = useFeedback();
  const confirmDiscard = useDiscardPrompt();
  const isClient = useCurrentPerson().role === 'client';
  const [initial] = useState(() => buildContactForm(profile));
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: initial,
    resolver: zodResolver(buildContactSchema(t, initial)),
  });
  const isEmailChanged = useWatch({
    control,
    compute: (form) => form.email.trim() !== initial.email,
  });

  usePreventRemove(formState.isDirty && !isSaved, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const action = useAction({
    showFieldErrors: (error) =>
      setFieldErrors({ setError }, error, [
        { name: 'phone', message: t('common.invalidPhone') },
        { name: 'email', message: t('common.invalidEmail') },
        {
          name: 'currentPassword',
          code: 'incorrect_password',
          message: t('profile.password.incorrect'),
        },
      ]),
  });
  const save = handleSubmit(async (form) => {
    if (!(await action.run(() => saveContactDetails(buildContactChanges(form, initial))))) return;
    showSuccess(t('profile.contact.saved'));
    setIsSaved(true);
  });

  return (
    <StackScreen
      title={t('profile.contact.title')}
      footer={<SubmitButton action={action} label={t('common.save')} onPress={() => save()} />}
    >
      <Text color="secondary">
        {t(isClient ? 'profile.contact.clientIntro' : 'profile.contact.intro')}
      </Text>
      <FormTextField
        control={control}
        name="phone"
        label={t('profile.contact.phone')}
        icon="phone"
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('profile.contact.email')}
        icon="mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isEmailChanged && (
        <FormTextField
          control={control}
          name="currentPassword"
          label={t('profile.password.current')}
          hint={t('profile.contact.passwordHint')}
          icon="lock"
          isPassword
          autoComplete="current-password"
        />
      )}
    </StackScreen>
  );
}
