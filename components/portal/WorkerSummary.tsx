import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { getFirstName } from '@/lib/people/names';
import type { VisitState } from '@/lib/portal/visits';

interface WorkerSummaryProps {
  /** Undefined for a visit that has no worker yet. */
  workerName: string | undefined;
  state: VisitState;
}

export function WorkerSummary({ workerName, state }: WorkerSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      {workerName ? <Avatar name={workerName} /> : <IconTile name="user" />}
      <Column gap="none" fill>
        <Text
          variant="rowTitle"
          color={state === 'in_progress' ? 'success' : 'text'}
          aria-live="polite"
        >
          {workerName
            ? t(`portal.visits.worker.${state}`, { name: getFirstName(workerName) })
            : t('portal.visits.noWorker')}
        </Text>
        {workerName ? <Text variant="supporting">{t('portal.visits.workerRole')}</Text> : null}
      </Column>
    </Row>
  );
}
