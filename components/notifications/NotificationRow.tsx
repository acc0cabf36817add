import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useLinkedClient } from '@/hooks/portal/useLinkedClients';
import { useOpenNotification } from '@/hooks/useNotifications';
import { useCurrentPerson } from '@/hooks/useRecords';
import { useTimeFormatter } from '@/hooks/useTime';
import {
  isUrgent,
  type AppNotification,
  type NotificationKind,
} from '@/lib/notifications/notification';

interface Appearance {
  icon: IconName;
  /** The label of `eventAt`. */
  timeLabel?: 'shiftTime' | 'visitTime' | 'originalVisitTime' | 'deadlineTime';
}

const APPEARANCES: Record<NotificationKind, Appearance> = {
  incident_reported: { icon: 'alert-triangle' },
  incident_escalated: { icon: 'alert-triangle' },
  incident_acknowledged: { icon: 'check-circle' },
  incident_deadline: { icon: 'clock', timeLabel: 'deadlineTime' },
  shift_assigned: { icon: 'calendar', timeLabel: 'shiftTime' },
  shift_moved: { icon: 'repeat', timeLabel: 'shiftTime' },
  shift_cancelled: { icon: 'x-circle', timeLabel: 'shiftTime' },
  shift_unassigned: { icon: 'minus-circle', timeLabel: 'shiftTime' },
  shift_times_corrected: { icon: 'edit-3', timeLabel: 'shiftTime' },
  roster_changed: { icon: 'calendar' },
  change_requested: { icon: 'repeat', timeLabel: 'visitTime' },
  change_request_approved: { icon: 'check-circle', timeLabel: 'originalVisitTime' },
  change_request_declined: { icon: 'x-circle', timeLabel: 'visitTime' },
  feedback_received: { icon: 'message-square' },
  feedback_answered: { icon: 'message-square' },
  document_published: { icon: 'file-text' },
};

export const NotificationRow = memo(function NotificationRow({
  notification,
}: {
  notification: AppNotification;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  const openNotification = useOpenNotification();
  const isNominee = useCurrentPerson().role === 'nominee';
  const client = useLinkedClient(notification.clientId ?? undefined);
  const { id, kind, recordId, eventAt, createdAt, readAt } = notification;
  const { icon, timeLabel } = APPEARANCES[kind];
  const tone = isUrgent(notification) ? 'danger' : 'warning';

  return (
    <Card onPress={() => openNotification({ kind, recordId, notificationId: id })}>
      <Row gap="md" align="flex-start">
        <IconTile name={icon} color={tone === 'danger' ? tone : 'text'} />
        <Column gap="xs" fill>
          <Text variant="rowTitle">{t(`notifications.kinds.${kind}.title`)}</Text>
          {isNominee && client && (
            <Text variant="label">{t('notifications.forClient', { name: client.name })}</Text>
          )}
          <Text variant="supporting" color="text">
            {t(`notifications.kinds.${kind}.body`)}
          </Text>
          {timeLabel && eventAt ? (
            <Text variant="label">
              {t(`notifications.${timeLabel}`, { time: formatDayAndTime(eventAt) })}
            </Text>
          ) : null}
          <Row spread>
            <Text variant="supporting">
              {t('notifications.sentTime', { time: formatDayAndTime(createdAt) })}
            </Text>
            {readAt === null && <Badge tone={tone} label={t('notifications.new')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
