import { createContext, useContext, useEffect } from 'react';
import { useStore } from 'zustand';

import type { BiometricKind } from '@/lib/adapters/biometrics';
import type { LockState, LockStore } from '@/stores/lock';

import { useAppState } from './useAppState';

export const LockContext = createContext<LockStore | null>(null);

export function useLock(): LockState {
  const lock = useContext(LockContext);
  if (!lock) throw new Error('useLock was called while signed out');
  return useStore(lock);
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
