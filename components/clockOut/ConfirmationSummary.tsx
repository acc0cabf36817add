import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import type { Schemas } from '@/lib/api/types';

interface ConfirmationSummaryProps {
  confirmation: Schemas['ShiftConfirmationPayload'];
  badge?: ReactNode;
}

/** The answers to the clock-out questions. */
export function ConfirmationSummary({
  confirmation,
  badge,
}: ConfirmationSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { outcome, method, confirmerName, confirmerRole } = confirmation;
  const { travelToClientKm: toClient = 0, travelWithClientKm: withClient = 0 } = confirmation;
  return (
    <ListGroup>
      <ListRow
        icon={method === 'not_confirmed' ? 'user-x' : 'user-check'}
        title={
          outcome === 'client_absent'
            ? t('clockOut.summary.absent')
            : t(`clockOut.summary.${method}`, { name: confirmerName ?? '' })
        }
        subtitle={
          confirmerRole ? t(`clockOut.summary.roles.${confirmerRole}`) : confirmation.reason
        }
        value={badge}
      />
      <ListRow
        icon="truck"
        title={t('clockOut.summary.travel')}
        subtitle={
          toClient + withClient > 0
            ? t('clockOut.summary.distances', { toClient, withClient })
            : t('clockOut.summary.noTravel')
        }
      />
    </ListGroup>
  );
}
