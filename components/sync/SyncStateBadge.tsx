import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { SyncState } from '@/lib/sync/outboxItem';

/** Marks one record as "Pending" or "Not sent". */
export function SyncStateBadge({ state }: { state: SyncState }): ReactElement | null {
  const { t } = useTranslation();
  if (state === 'synced') return null;
  return state === 'pending' ? (
    <Badge tone="warning" icon="clock" label={t('sync.pending')} />
  ) : (
    <Badge tone="danger" icon="alert-circle" label={t('sync.failed')} />
  );
}
