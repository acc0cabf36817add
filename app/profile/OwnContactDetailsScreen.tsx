import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DownloadGate } from '@/components/sync/DownloadGate';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useProfile, useProfileActions } from '@/hooks/useProfile';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { ApiError, getErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import {
  buildContactChanges,
  buildContactForm,
  buildContactSchema,
} from '@/lib/profile/contactDetails';

const fieldErrorsSchema = z.object({ json: z.record(z.string(), z.unknown()) });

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
  const { confirm, showSuccess } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [initial] = useState(() => buildContactForm(profile));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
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
    void confirm({
      title: t('profile.contact.discardTitle'),
      confirmLabel: t('profile.contact.discard'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function showFailure(error: unknown): void {
    const details = error instanceof ApiError ? error.details : undefined;
    const { phone, email } = fieldErrorsSchema.safeParse(details).data?.json ?? {};
    if (phone) setError('phone', { message: t('profile.contact.invalidPhone') });
    if (email) setError('email', { message: t('profile.contact.invalidEmail') });
    if (getErrorCode(error) === 'incorrect_password') {
      setError('currentPassword', { message: t('profile.password.incorrect') });
    } else if (!phone && !email) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  const save = handleSubmit(async (form) => {
    setErrorMessage(null);
    try {
      await saveContactDetails(buildContactChanges(form, initial));
    } catch (error) {
      return showFailure(error);
    }
    showSuccess(t('profile.contact.saved'));
    setIsSaved(true);
  });

  return (
    <StackScreen
      title={t('profile.contact.title')}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button label={t('common.save')} onPress={() => save()} />
        </>
      }
    >
      <Text color="secondary">{t('profile.contact.intro')}</Text>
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
