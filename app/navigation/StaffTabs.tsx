import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationsScreen } from '@/app/messages/ConversationsScreen';
import { ProfileScreen } from '@/app/profile/ProfileScreen';
import { TeamScreen } from '@/app/team/TeamScreen';
import { TodayScreen } from '@/app/worker/TodayScreen';
import { AddSheet } from '@/components/notes/AddSheet';
import { FloatingActionButton } from '@/components/ui/TabBar';
import { useCurrentPerson } from '@/hooks/useRecords';
import { useReviewCount } from '@/hooks/useReviewCount';
import { useUnreadMessageCount } from '@/hooks/useUnreadMessageCount';

import { TabNavigator, type Tab } from './TabNavigator';

export function StaffTabs(): ReactElement {
  const isCoordinator = useCurrentPerson().role === 'coordinator';
  const teamTab: Tab = { name: 'Team', component: TeamScreen, count: useReviewCount() };
  const tabs: Tab[] = [
    { name: 'Today', component: TodayScreen },
    ...(isCoordinator ? [teamTab] : []),
    { name: 'Messages', component: ConversationsScreen, count: useUnreadMessageCount() },
    { name: 'Profile', component: ProfileScreen },
  ];
  return <TabNavigator tabs={tabs} action={<AddButton />} />;
}

function AddButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FloatingActionButton label={t('common.add')} onPress={() => setIsSheetOpen(true)} />
      <AddSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
