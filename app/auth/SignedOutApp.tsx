import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { ThemedNavigationContainer } from '@/app/navigation/ThemedNavigationContainer';
import { useStackOptions } from '@/app/navigation/useStackOptions';
import type { SignedOutRoutes } from '@/lib/auth/routes';

import { RequestCodeScreen } from './RequestCodeScreen';
import { SetPasswordScreen } from './SetPasswordScreen';
import { SignInScreen } from './SignInScreen';

const Stack = createStackNavigator<SignedOutRoutes>();

export function SignedOutApp(): ReactElement {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
        <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
