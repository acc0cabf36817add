import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/auth/MessageScreen';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useAppServices, useUserServices } from '@/hooks/useServices';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { MAX_OFFLINE_DAYS } from '@/stores/cacheExpiry';

export function CacheExpiredScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { syncEngine } = useUserServices();
  const { pendingCount, problem } = useSyncSummary();
  const [hasRetried, setHasRetried] = useState(false);

  return (
    <MessageScreen
      icon={<Icon name="wifi-off" size={44} />}
      title={t('auth.expired.title')}
      message={t('auth.expired.message', { dayCount: MAX_OFFLINE_DAYS })}
      footer={
        <>
          {problem === 'signInRequired' ? (
            <Button
              label={t('sync.signInAgain')}
              onPress={() => session.getState().requireSignIn('sign_in_expired')}
            />
          ) : (
            <Button
              label={t('common.tryAgain')}
              onPress={() => syncEngine.resume().then(() => setHasRetried(true))}
            />
          )}
          <SignOutButton />
        </>
      }
    >
      {pendingCount > 0 && (
        <Notice icon="shield" message={t('sync.pendingSaved', { count: pendingCount })} />
      )}
      {hasRetried && problem && <Notice tone="warning" title={t(`sync.problems.${problem}`)} />}
    </MessageScreen>
  );
}
