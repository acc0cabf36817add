import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClockValue } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';
import { getCountdown } from '@/lib/incidents/countdown';

function useCountdown(dueAt: string): { duration: string; isOverdue: boolean } {
  const { t } = useTranslation();
  const duration = useClockValue((now): string => {
    const { unit, count } = getCountdown(dueAt, now);
    return t(`incidents.countdown.units.${unit}`, { count });
  });
  return { duration, isOverdue: useClockValue((now) => getCountdown(dueAt, now).isOverdue) };
}

export function DeadlineBadge({ dueAt }: { dueAt: string }): ReactElement {
  const { t } = useTranslation();
  const { duration, isOverdue } = useCountdown(dueAt);
  return isOverdue ? (
    <Badge
      tone="danger"
      icon="alert-circle"
      label={t('incidents.countdown.overdue', { duration })}
    />
  ) : (
    <Badge tone="warning" icon="clock" label={t('incidents.countdown.left', { duration })} />
  );
}

/** The large countdown of the hero card. */
export function DeadlineHeadline({
  deadline,
}: {
  deadline: Schemas['NextDeadline'];
}): ReactElement {
  const { t } = useTranslation();
  const { duration, isOverdue } = useCountdown(deadline.dueAt);
  const actionKey =
    deadline.kind === 'full_report' ? 'fullReport' : (deadline.scheme ?? 'unclassified');
  const action = t(`incidents.countdown.actions.${actionKey}`);
  return (
    <Row wrap align="baseline" accessible>
      <Text variant="hero" color={isOverdue ? 'danger' : 'text'}>
        {duration}
      </Text>
      <Text variant="supporting">
        {t(isOverdue ? 'incidents.countdown.overdueTo' : 'incidents.countdown.leftTo', { action })}
      </Text>
    </Row>
  );
}
