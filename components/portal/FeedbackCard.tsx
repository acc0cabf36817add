import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoordinatorReply } from '@/components/changeRequests/CoordinatorReply';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTimeFormatter } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';

import { CardTitle } from './CardTitle';

export function FeedbackCard({ feedback }: { feedback: Schemas['Feedback'] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  return (
    <Card>
      <Column gap="none">
        <Row spread>
          <CardTitle>{t(`portal.feedback.kinds.${feedback.kind}`)}</CardTitle>
          {feedback.acknowledgedAt ? (
            <Badge tone="success" icon="check" label={t('portal.feedback.acknowledged')} />
          ) : (
            <Badge icon="clock" label={t('portal.feedback.waiting')} />
          )}
        </Row>
        <Text variant="supporting">{formatter.formatDayAndTime(feedback.createdAt)}</Text>
      </Column>
      <Text selectable>{feedback.body}</Text>
      {feedback.reply && <CoordinatorReply text={feedback.reply} />}
    </Card>
  );
}
