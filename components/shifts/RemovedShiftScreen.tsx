import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadGate } from '@/components/sync/DownloadGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';

import { RemovedShiftNotice } from './RemovedShiftNotice';

/** Stands in for a shift that is not on the phone. */
export function RemovedShiftScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('shifts.title')}>
      <DownloadGate skeletonHeights={[200, 64, 220]}>
        <RemovedShiftNotice />
        <EmptyState
          icon="calendar"
          title={t('shifts.removedTitle')}
          message={t('shifts.removedMessage')}
        />
      </DownloadGate>
    </StackScreen>
  );
}
