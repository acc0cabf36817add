import { AppState as NativeAppState } from 'react-native';

import type { AppState, AppStateAdapter } from '@/lib/adapters/appState';

function convertState(state: string | null | undefined): AppState {
  return state === 'background' || state === 'inactive' ? state : 'active';
}

export function createNativeAppStateAdapter(): AppStateAdapter {
  return {
    getState: () => convertState(NativeAppState.currentState),
    subscribe(listener) {
      const subscription = NativeAppState.addEventListener('change', (state) =>
        listener(convertState(state)),
      );
      return () => subscription.remove();
    },
  };
}
