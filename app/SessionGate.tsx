import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppServices } from '@/hooks/useServices';

import { SignInScreen } from './auth/SignInScreen';
import { SignedInApp } from './SignedInApp';

export function SessionGate(): ReactElement | null {
  const { t } = useTranslation();
  const { session, restore } = useStore(useAppServices().session);
  switch (session.status) {
    case 'loading':
      return null;
    case 'unreadable':
      return (
        <Screen>
          <EmptyState
            icon="lock"
            title={t('auth.unreadableTitle')}
            message={t('auth.unreadableMessage')}
            action={{ label: t('common.tryAgain'), onPress: restore }}
          />
        </Screen>
      );
    case 'signedOut':
      return <SignInScreen reason={session.reason} />;
    case 'signedIn':
      return <SignedInApp services={session.services} />;
  }
}
