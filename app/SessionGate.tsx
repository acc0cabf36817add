import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/auth/ErrorBoundary';
import { MessageScreen } from '@/components/auth/MessageScreen';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { LockContext } from '@/hooks/useLock';
import { useAppServices, UserServicesContext } from '@/hooks/useServices';
import { reportError } from '@/lib/crashes/reportError';

import { LockGate } from './auth/LockGate';
import { SignedOutApp } from './auth/SignedOutApp';
import { SignedInApp } from './SignedInApp';

export function SessionGate(): ReactElement {
  const { crashReporter, screenPrivacy } = useAppServices().adapters;
  useEffect(() => {
    screenPrivacy.enable().catch((error: unknown) => reportError(crashReporter, error));
  }, [crashReporter, screenPrivacy]);

  return (
    <ErrorBoundary crashReporter={crashReporter}>
      <SessionContent />
    </ErrorBoundary>
  );
}

function SessionContent(): ReactElement | null {
  const { t } = useTranslation();
  const sessionStore = useAppServices().session;
  const session = useStore(sessionStore, (state) => state.session);
  const { restore, abandonRestore } = sessionStore.getState();
  switch (session.status) {
    case 'loading':
      return null;
    case 'unreadable':
      return (
        <MessageScreen
          icon={<Icon name="lock" size={44} />}
          title={t('auth.unreadableTitle')}
          message={t('auth.unreadableMessage')}
          footer={
            <>
              <Button label={t('common.tryAgain')} onPress={restore} />
              <Button
                variant="secondary"
                label={t('auth.unlock.signInAgain')}
                onPress={abandonRestore}
              />
            </>
          }
        />
      );
    case 'signedOut':
      return <SignedOutApp />;
    case 'signedIn':
      return (
        <UserServicesContext value={session.services}>
          <LockContext value={session.lock}>
            <LockGate>
              <SignedInApp />
            </LockGate>
          </LockContext>
        </UserServicesContext>
      );
  }
}
