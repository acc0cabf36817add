import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useNotifications } from '@/hooks/useNotifications';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { isUrgent } from '@/lib/notifications/notification';

interface NotificationsButtonProps {
  /** A screen has one of each, so that unread notifications are in view without scrolling. */
  shownWhen: 'unread' | 'allRead';
}

export function NotificationsButton({ shownWhen }: NotificationsButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const unread = useNotifications().filter(({ readAt }) => readAt === null);
  if (shownWhen !== (unread.length > 0 ? 'unread' : 'allRead')) return null;
  return (
    <ListGroup>
      <ListRow
        icon="bell"
        title={t('notifications.title')}
        value={
          unread.length > 0 && (
            <Badge
              tone={unread.some(isUrgent) ? 'danger' : 'warning'}
              label={t('notifications.unread', { count: unread.length })}
            />
          )
        }
        onPress={() => navigation.navigate('Notifications')}
      />
    </ListGroup>
  );
}
