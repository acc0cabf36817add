import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { TabBar } from '@/components/ui/TabBar';
import { useFeedback } from '@/hooks/useFeedback';
import type { TabRoutes } from '@/lib/navigation/routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'sun',
  Team: 'users',
  Messages: 'message-circle',
  Profile: 'user',
  Home: 'home',
  Visits: 'calendar',
  Plan: 'folder',
};

export interface Tab {
  name: keyof TabRoutes;
  component: ComponentType;
  count?: number;
}

interface TabNavigatorProps {
  tabs: readonly Tab[];
  action?: ReactNode;
}

export function TabNavigator({ tabs, action }: TabNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { playSelection } = useFeedback();

  function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
    return (
      <TabBar
        tabs={tabs.map(({ name, count = 0 }) => ({
          key: name,
          label: t(`common.tabs.${name}`),
          icon: TAB_ICONS[name],
          count,
        }))}
        selectedKey={state.routes[state.index]?.name}
        onSelect={(name) => {
          playSelection();
          navigation.navigate(name);
        }}
        action={action}
      />
    );
  }

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
