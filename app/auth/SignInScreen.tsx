import { zodResolver } from '@hookform/resolvers/zod';
import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';

import { AccountFields } from '@/components/auth/AccountFields';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { LARGE_TEXT_DISPLAY_SIZE, SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsTextLarge } from '@/hooks/useFontScale';
import { useAppServices } from '@/hooks/useServices';
import { getErrorKind } from '@/lib/api/errors';
import { buildAccountFields } from '@/lib/auth/formSchemas';
import type { SignedOutRoutes } from '@/lib/auth/routes';

export function SignInScreen({
  navigation,
}: StackScreenProps<SignedOutRoutes, 'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { session, signIn } = useStore(useAppServices().session);
  const { reason, accountHint } = session.status === 'signedOut' ? session : {};
  const getErrorMessage = useErrorMessage();
  const isTextLarge = useIsTextLarge();
  const form = useForm({
    defaultValues: { orgCode: '', username: '', password: '', ...accountHint },
    resolver: zodResolver(
      z.object({
        ...buildAccountFields(t),
        password: z.string().min(1, t('auth.passwordRequired')),
      }),
    ),
  });

  const action = useAction({
    getErrorMessage: (error) =>
      getErrorKind(error) === 'offline'
        ? t('auth.offline')
        : getErrorMessage(error, {
            invalid_credentials: t('auth.wrongCredentials'),
            account_disabled: t('auth.reasons.account_disabled'),
            too_many_requests: t('auth.throttled'),
          }),
  });
  const submit = form.handleSubmit((values) => action.run(() => signIn(values)));

  function openPasswordReset(): void {
    const { orgCode, username } = form.getValues();
    navigation.navigate('RequestCode', { orgCode, username });
  }

  return (
    <Screen
      footer={
        <SubmitButton
          action={action}
          label={t('auth.signIn')}
          trailingIcon="arrow-right"
          onPress={() => submit()}
        />
      }
    >
      <View style={styles.logo}>
        <Logo />
      </View>
      <Column gap="xs">
        <Text variant="section">{t('auth.welcome')}</Text>
        <Text
          variant="title"
          role="heading"
          style={[styles.title, isTextLarge ? LARGE_TEXT_DISPLAY_SIZE : styles.heroTitle]}
        >
          {t('auth.title')}
        </Text>
      </Column>
      {reason && <Notice tone="warning" message={t(`auth.reasons.${reason}`)} />}
      <FormProvider {...form}>
        <AccountFields onSubmitEditing={() => form.setFocus('password')} />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        icon="lock"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      <Button variant="link" label={t('auth.reset.open')} onPress={openPasswordReset} />
      <Text variant="supporting" isCentered style={styles.disclaimer}>
        {t('common.disclaimer')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { paddingTop: SPACING.xl, paddingBottom: SPACING.xl },
  title: { marginBottom: SPACING.sm },
  heroTitle: { fontSize: 48, lineHeight: 48 },
  disclaimer: { marginTop: 'auto' },
});
