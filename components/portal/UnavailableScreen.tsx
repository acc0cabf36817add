import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadGate } from '@/components/sync/DownloadGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';

/** Replaces a screen whose record is not on the phone, or whose link has ended. */
export function UnavailableScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={title}>
      <DownloadGate skeletonHeights={[200, 76, 76]}>
        <EmptyState
          icon="eye-off"
          title={t('portal.unavailableTitle')}
          message={t('common.errors.notFound')}
        />
      </DownloadGate>
    </StackScreen>
  );
}
