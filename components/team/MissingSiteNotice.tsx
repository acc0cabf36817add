import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useShiftDecisions } from '@/hooks/useTeamShifts';
import type { TeamShift } from '@/lib/team/teamShift';

/** Offers to take the client's missing coordinates from the shift's clock-in. */
export function MissingSiteNotice({ detail }: { detail: TeamShift }): ReactElement | null {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const { setSite } = useShiftDecisions();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { siteEventId } = detail;
  if (!siteEventId) return null;

  async function confirmSite(clockEventId: string): Promise<void> {
    const isConfirmed = await feedback.confirm({
      title: t('team.site.confirmTitle', { address: detail.address }),
      body: t('team.site.confirmBody', { name: detail.clientName }),
      confirmLabel: t('team.site.confirm'),
    });
    if (!isConfirmed) return;
    await setSite(detail.shift.id, clockEventId).then(
      () => feedback.showSuccess(t('team.site.saved')),
      (error: unknown) =>
        setErrorMessage(getErrorMessage(error, { site_not_settable: t('team.site.alreadySet') })),
    );
  }

  return (
    <Notice
      tone="info"
      icon="map-pin"
      title={t('team.site.title')}
      message={t('team.site.message')}
      action={{ label: t('team.site.action'), onPress: () => confirmSite(siteEventId) }}
    >
      {errorMessage && <FieldError message={errorMessage} />}
    </Notice>
  );
}
