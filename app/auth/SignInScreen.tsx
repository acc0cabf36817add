import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useAppServices } from '@/hooks/useServices';
import { getErrorKind } from '@/lib/api/errors';
import type { SignOutReason } from '@/stores/session';

export function SignInScreen({ reason }: { reason?: SignOutReason }): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { orgCode: '', username: '', password: '' },
    resolver: zodResolver(
      z.object({
        orgCode: z.string().trim().min(1, t('auth.orgCodeRequired')),
        username: z.string().trim().min(1, t('auth.usernameRequired')),
        password: z.string().min(1, t('auth.passwordRequired')),
      }),
    ),
  });

  const signIn = handleSubmit(async (values) => {
    setErrorMessage(null);
    try {
      await session.getState().signIn(values);
    } catch (error) {
      setErrorMessage(
        getErrorKind(error) === 'offline'
          ? t('auth.offline')
          : getErrorMessage(error, {
              invalid_credentials: t('auth.wrongCredentials'),
              account_disabled: t('auth.reasons.account_disabled'),
            }),
      );
    }
  });

  return (
    <Screen
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button label={t('auth.signIn')} trailingIcon="arrow-right" onPress={() => signIn()} />
        </>
      }
    >
      <View style={styles.logo}>
        <Logo />
      </View>
      <Column gap="xs">
        <Text variant="section">{t('auth.welcome')}</Text>
        <Text variant="hero" role="heading" style={styles.title}>
          {t('auth.title')}
        </Text>
      </Column>
      {reason && <Notice tone="warning" message={t(`auth.reasons.${reason}`)} />}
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
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        icon="lock"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void signIn()}
      />
      <Text variant="supporting" isCentered style={styles.disclaimer}>
        {t('common.disclaimer')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { paddingTop: 40, paddingBottom: 40 },
  title: { fontSize: 48, lineHeight: 48, marginBottom: SPACING.sm },
  disclaimer: { marginTop: 'auto', paddingTop: SPACING.lg },
});
