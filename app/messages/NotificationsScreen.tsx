import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationRow } from '@/components/notifications/NotificationRow';
import { DownloadGate } from '@/components/sync/DownloadGate';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { useNotifications, usePushPermission } from '@/hooks/useNotifications';
import { useCurrentPerson } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { isStaff } from '@/lib/people/roles';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { messages, syncEngine } = useUserServices();
  const person = useCurrentPerson();
  const notifications = useNotifications();
  const unreadIds = notifications.filter(({ readAt }) => readAt === null).map(({ id }) => id);

  return (
    <StackScreen
      title={t('notifications.title')}
      isScrollable={false}
      footer={
        unreadIds.length > 0 && (
          <Button
            variant="secondary"
            icon="check"
            label={t('notifications.markAllRead')}
            onPress={() => messages.markNotificationsRead(unreadIds)}
          />
        )
      }
    >
      <CardList
        onRefresh={syncEngine.resume}
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        ListHeaderComponent={Notices}
        ListEmptyComponent={
          <DownloadGate skeletonHeights={[104, 104, 104]}>
            <EmptyState
              icon="bell"
              title={t('notifications.emptyTitle')}
              message={t(
                isStaff(person) ? 'notifications.emptyStaff' : 'notifications.emptyPortal',
              )}
            />
          </DownloadGate>
        }
      />
    </StackScreen>
  );
}

function Notices(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useDeviceLinks();
  return (
    <Column style={styles.notices}>
      <SyncNotice />
      {usePushPermission() === 'denied' && (
        <Notice
          tone="warning"
          icon="bell-off"
          title={t('notifications.deniedTitle')}
          message={t('notifications.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { paddingBottom: SPACING.sm },
});
