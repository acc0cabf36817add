import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';

import { SyncScreen } from '@/app/worker/SyncScreen';
import { useCurrentPerson } from '@/hooks/useRecords';
import type { RootRoutes } from '@/lib/navigation/routes';
import { isStaff } from '@/lib/people/roles';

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
import { useStackOptions } from './useStackOptions';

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

function RoleTabs(): ReactElement {
  return isStaff(useCurrentPerson()) ? <StaffTabs /> : <PortalTabs />;
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator initialRouteName="Tabs" screenOptions={useStackOptions()}>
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
