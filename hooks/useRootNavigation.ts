import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { RootRoutes } from '@/lib/navigation/routes';

export function useRootNavigation(): StackNavigationProp<RootRoutes> {
  return useNavigation<StackNavigationProp<RootRoutes>>();
}
