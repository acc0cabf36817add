import { zodResolver } from '@hookform/resolvers/zod';
import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AccountFields } from '@/components/auth/AccountFields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAppServices } from '@/hooks/useServices';
import { buildAccountFields } from '@/lib/auth/formSchemas';
import type { SignedOutRoutes } from '@/lib/auth/routes';

export function RequestCodeScreen({
  navigation,
  route,
}: StackScreenProps<SignedOutRoutes, 'RequestCode'>): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const action = useAction();
  const form = useForm({
    defaultValues: route.params,
    resolver: zodResolver(z.object(buildAccountFields(t))),
  });

  const requestCode = form.handleSubmit(async (account) => {
    if (await action.run(() => session.getState().requestPasswordCode(account))) {
      navigation.navigate('SetPassword', { ...account, isCodeRequested: true });
    }
  });
  const enterCode = form.handleSubmit((account) =>
    navigation.navigate('SetPassword', { ...account, isCodeRequested: false }),
  );

  return (
    <StackScreen
      title={t('auth.reset.title')}
      footer={
        <SubmitButton
          action={action}
          icon="mail"
          label={t('auth.reset.emailCode')}
          onPress={() => requestCode()}
        />
      }
    >
      <Text variant="heading" role="heading">
        {t('auth.reset.requestHeading')}
      </Text>
      <Text color="secondary">{t('auth.reset.requestMessage')}</Text>
      <FormProvider {...form}>
        <AccountFields />
      </FormProvider>
      <Button variant="secondary" label={t('auth.reset.haveCode')} onPress={() => enterCode()} />
      <Notice message={t('auth.reset.noEmail')} />
    </StackScreen>
  );
}
