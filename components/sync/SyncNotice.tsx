import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useAppServices } from '@/hooks/useServices';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { useTimeFormatter } from '@/hooks/useTime';

/** Says what is keeping records from syncing. It renders nothing while all is well. */
export function SyncNotice({ hasReviewLink = true }: { hasReviewLink?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { failedCount } = useSyncSummary();
  return (
    <>
      {failedCount > 0 && hasReviewLink && (
        <Notice
          tone="danger"
          title={t('sync.failedTitle', { count: failedCount })}
          message={t('sync.failedMessage')}
          action={{ label: t('sync.review'), onPress: () => navigation.navigate('Sync') }}
        />
      )}
      <ProblemNotice />
    </>
  );
}

function ProblemNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const formatter = useTimeFormatter();
  const { pendingCount, lastSyncAt, problem } = useSyncSummary();
  if (!problem) return null;

  if (problem === 'signInRequired') {
    return (
      <Notice
        tone="warning"
        icon="log-in"
        title={t('sync.problems.signInRequired')}
        message={t('sync.signInMessage')}
        action={{
          label: t('sync.signInAgain'),
          onPress: () => session.getState().requireSignIn('sign_in_expired'),
        }}
      />
    );
  }
  if (problem === 'storageFull') {
    return (
      <Notice tone="warning" title={t('sync.problems.storageFull')} message={t('sync.freeSpace')} />
    );
  }
  const messages = [
    pendingCount > 0 && t('sync.pendingSaved', { count: pendingCount }),
    lastSyncAt && t('sync.lastSynced', { time: formatter.formatDayAndTime(lastSyncAt) }),
  ].filter(Boolean);
  // Before the first download, DownloadGate already says to connect.
  if (problem === 'offline' && messages.length === 0) return null;
  return (
    <Notice
      icon={problem === 'offline' ? 'wifi-off' : 'cloud-off'}
      title={t(`sync.problems.${problem}`)}
      message={messages.join(' ')}
    />
  );
}
