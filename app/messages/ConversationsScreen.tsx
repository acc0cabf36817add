import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConversationRow } from '@/components/messages/ConversationRow';
import { DownloadGate } from '@/components/sync/DownloadGate';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { TabScreen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useConversationSummaries } from '@/hooks/useConversations';
import { useProviderCall } from '@/hooks/useProviderCall';
import { useCurrentPerson, useIsDownloaded } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import { useUnreadMessageCount } from '@/hooks/useUnreadMessageCount';
import { isStaff } from '@/lib/people/roles';

export function ConversationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { syncEngine } = useUserServices();
  const isStaffMember = isStaff(useCurrentPerson());
  const isDownloaded = useIsDownloaded();
  const allSummaries = useConversationSummaries();
  // Staff reach any other conversation without messages through "New message".
  const summaries = useMemo(
    () =>
      allSummaries.filter(
        ({ conversation, latest }) => latest || conversation.kind === 'team' || !isStaffMember,
      ),
    [allSummaries, isStaffMember],
  );
  const unreadCount = useUnreadMessageCount();
  const call = useProviderCall();
  const status =
    unreadCount > 0 ? t('messages.unread', { count: unreadCount }) : t('messages.allRead');

  return (
    <TabScreen
      title={t('messages.title')}
      overline={isDownloaded ? status : undefined}
      isScrollable={false}
      accessory={
        isStaffMember && (
          <Button
            isCompact
            variant="secondary"
            icon="edit"
            label={t('messages.newConversation.shortAction')}
            accessibilityLabel={t('messages.newConversation.action')}
            onPress={() => navigation.navigate('NewConversation')}
          />
        )
      }
    >
      <CardList
        onRefresh={syncEngine.resume}
        data={summaries}
        keyExtractor={({ conversation }) => conversation.id}
        renderItem={({ item }) => <ConversationRow {...item} />}
        ListHeaderComponent={
          <Column style={styles.header}>
            <SyncNotice />
          </Column>
        }
        ListEmptyComponent={
          <DownloadGate skeletonHeights={[96, 96, 96]}>
            <EmptyState
              icon="message-circle"
              title={t('messages.list.emptyTitle')}
              message={t(isStaffMember ? 'messages.list.emptyStaff' : 'messages.list.emptyPortal')}
            />
          </DownloadGate>
        }
        ListFooterComponent={
          <Column style={styles.footer}>
            <Notice
              icon="phone"
              title={t('messages.emergency')}
              message={t('messages.notMonitored')}
            />
            {!isStaffMember && call && (
              <Notice icon="help-circle" message={t('messages.callProvider')} action={call} />
            )}
          </Column>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.sm },
});
