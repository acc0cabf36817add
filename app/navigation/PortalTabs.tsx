import type { ReactElement } from 'react';

import { ProfileScreen } from '@/app/profile/ProfileScreen';

import { TabNavigator } from './TabNavigator';

export function PortalTabs(): ReactElement {
  return <TabNavigator tabs={[{ name: 'Profile', component: ProfileScreen }]} />;
}
