import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardTitle } from '@/components/portal/CardTitle';
import { Card } from '@/components/ui/Card';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTimeFormatter } from '@/hooks/useTime';
import type { ChangeRequest } from '@/lib/portal/changeRequests';

import { CoordinatorReply } from './CoordinatorReply';
import { RequestBadge } from './RequestBadge';

interface RequestCardProps {
  request: ChangeRequest;
  requesterName: string | undefined;
  children?: ReactNode;
}

export function RequestCard({ request, requesterName, children }: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  const { kind, status, proposedStart, proposedEnd, responseNote } = request;
  return (
    <Card>
      <Row spread aria-live="polite">
        <CardTitle>{t(`portal.request.summaries.${kind}`)}</CardTitle>
        <RequestBadge status={status} label={t(`portal.request.statuses.${status}`)} />
      </Row>
      <Period
        label={t(proposedStart ? 'portal.request.from' : 'portal.visits.title')}
        start={request.originalStart}
        end={request.originalEnd}
      />
      {proposedStart && proposedEnd && (
        <Period label={t('portal.request.to')} start={proposedStart} end={proposedEnd} />
      )}
      <Divider />
      <Column gap="none">
        <Text variant="supporting">
          {[requesterName, formatDayAndTime(request.createdAt)].filter(Boolean).join(' · ')}
        </Text>
        <Text selectable>{request.reason}</Text>
      </Column>
      {responseNote && <CoordinatorReply text={responseNote} />}
      {children}
    </Card>
  );
}

function Period({ label, start, end }: Record<'label' | 'start' | 'end', string>): ReactElement {
  const { formatDay, formatSpan } = useTimeFormatter();
  return (
    <Column gap="none">
      <Text variant="supporting">{label}</Text>
      <Text variant="rowTitle">{`${formatDay(start)}, ${formatSpan(start, end)}`}</Text>
    </Column>
  );
}
