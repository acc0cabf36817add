import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SyncScreen } from '@/app/worker/SyncScreen';
import { useCurrentPerson } from '@/hooks/useRecords';
import type { RootRoutes } from '@/lib/navigation/routes';

import { FORM_SCREENS } from './formScreens';
import { MEDIA_SCREENS } from './mediaScreens';
import { MESSAGE_SCREENS } from './messageScreens';
import { NOTE_SCREENS } from './noteScreens';
import { PORTAL_SCREENS } from './portalScreens';
import { PortalTabs } from './PortalTabs';
import { PROFILE_SCREENS } from './profileScreens';
import { SHIFT_SCREENS } from './shiftScreens';
import { StaffTabs } from './StaffTabs';
import type { ScreenMap } from './types';

const Stack = createStackNavigator<RootRoutes>();

const SCREENS: ScreenMap<RootRoutes> = {
  Tabs: RoleTabs,
  Sync: SyncScreen,
  ...SHIFT_SCREENS,
  ...NOTE_SCREENS,
  ...FORM_SCREENS,
  ...MEDIA_SCREENS,
  ...MESSAGE_SCREENS,
  ...PROFILE_SCREENS,
  ...PORTAL_SCREENS,
};

export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

function RoleTabs(): ReactElement {
  const { role } = useCurrentPerson();
  return role === 'client' || role === 'nominee' ? <PortalTabs /> : <StaffTabs />;
}

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      initialRouteName="Tabs"
      screenOptions={{ ...STACK_OPTIONS, ...(isMotionReduced && { animation: 'fade' }) }}
    >
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootRoutes}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
