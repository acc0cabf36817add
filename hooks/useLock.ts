import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { AppState } from '@/lib/adapters/appState';
import type { BiometricKind } from '@/lib/adapters/biometrics';
import type { LockState, LockStore } from '@/stores/lock';

import { useAppServices } from './useServices';

export const LockContext = createContext<LockStore | null>(null);

export function useLock(): LockState {
  const lock = useContext(LockContext);
  if (!lock) throw new Error('useLock was called while signed out');
  return useStore(lock);
}

export function useAppState(): AppState {
  const { appState } = useAppServices().adapters;
  return useSyncExternalStore(appState.subscribe, appState.getState);
}

/** Reads it again on return to the app, because enrolment is changed in the phone's settings. */
export function useBiometricKind(): BiometricKind | null {
  const { biometricKind, refreshBiometricKind } = useLock();
  const isActive = useAppState() === 'active';
  useEffect(() => {
    if (isActive) void refreshBiometricKind();
  }, [isActive, refreshBiometricKind]);
  return biometricKind;
}
