import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useProviderCall } from '@/hooks/useProviderCall';
import { useClockValue } from '@/hooks/useTime';
import { isWorkerLate, type Visit } from '@/lib/portal/visits';

/** Offers a call, because a message may not be read in time. */
export function LateVisitNotice({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  const call = useProviderCall();
  const isLate = useClockValue((now) => isWorkerLate(visit, now));
  if (!isLate) return null;
  return (
    <Notice
      tone="warning"
      icon="clock"
      title={t('portal.visits.lateTitle')}
      message={t('portal.visits.lateMessage')}
      action={call}
    />
  );
}
