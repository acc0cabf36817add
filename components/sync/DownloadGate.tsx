import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsDownloaded } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { useSyncProblem } from '@/hooks/useSyncSummary';

interface DownloadGateProps {
  skeletonHeights: readonly number[];
  children: ReactNode;
}

/** Shows its children after the first pull, so that missing data never looks like an empty list. */
export function DownloadGate({ skeletonHeights, children }: DownloadGateProps): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const problem = useSyncProblem();
  if (useIsDownloaded()) return <>{children}</>;
  if (!problem) return <Skeleton heights={skeletonHeights} />;
  return (
    <EmptyState
      icon="download-cloud"
      title={t('sync.notDownloadedTitle')}
      message={t('sync.notDownloadedMessage')}
      action={{ label: t('common.tryAgain'), onPress: syncEngine.resume }}
    />
  );
}
