import { useSyncExternalStore } from 'react';

import type { AppState } from '@/lib/adapters/appState';

import { useAppServices } from './useServices';

export function useAppState(): AppState {
  const { appState } = useAppServices().adapters;
  return useSyncExternalStore(appState.subscribe, appState.getState);
}
