import type { ReactElement } from 'react';

import { HomeScreen } from '@/app/client/HomeScreen';
import { PlanScreen } from '@/app/client/PlanScreen';
import { VisitsScreen } from '@/app/client/VisitsScreen';
import { ConversationsScreen } from '@/app/messages/ConversationsScreen';
import { ProfileScreen } from '@/app/profile/ProfileScreen';
import { ActingFor } from '@/components/portal/ActingFor';
import { useActiveClient, useLinkedClients } from '@/hooks/portal/useLinkedClients';
import { useUnreadMessageCount } from '@/hooks/useUnreadMessageCount';
import { hasPermission, listPlanSections } from '@/lib/portal/linkedClients';

import { TabNavigator, type Tab } from './TabNavigator';

export function PortalTabs(): ReactElement {
  const client = useActiveClient();
  const unreadCount = useUnreadMessageCount();
  // Messages lists the conversation of every client, so that none goes unnoticed.
  const canMessage = useLinkedClients().some((linked) => hasPermission(linked, 'send_messages'));
  const tabs: (Tab | false)[] = [
    { name: 'Home', component: HomeScreen },
    hasPermission(client, 'view_visits') && { name: 'Visits', component: VisitsScreen },
    canMessage && { name: 'Messages', component: ConversationsScreen, count: unreadCount },
    listPlanSections(client).length > 0 && { name: 'Plan', component: PlanScreen },
    { name: 'Profile', component: ProfileScreen },
  ];
  return (
    <ActingFor client={client} canSwitch>
      <TabNavigator tabs={tabs.filter((tab) => tab !== false)} />
    </ActingFor>
  );
}
