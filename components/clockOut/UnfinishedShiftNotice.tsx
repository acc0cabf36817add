import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUnconfirmedShifts } from '@/hooks/useShiftEvidence';
import { useTimeFormatter } from '@/hooks/useTime';
import { getClientFirstName } from '@/lib/people/names';

/** Points to the latest shift whose clock-out questions were left for later. */
export function UnfinishedShiftNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatter = useTimeFormatter();
  const shift = useUnconfirmedShifts().at(-1);
  const client = useRecord('clients', shift?.clientId);
  if (!shift || !client) return null;
  return (
    <Notice
      tone="warning"
      icon="edit-3"
      title={t('clockOut.unfinished.title', { name: getClientFirstName(client) })}
      message={t('clockOut.unfinished.message', {
        time: formatter.formatDayAndTime(shift.startAt),
      })}
      action={{
        label: t('clockOut.unfinished.action'),
        onPress: () => navigation.navigate('ClockOut', { shiftId: shift.id }),
      }}
    />
  );
}
