import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '@/stores/appServices';
import type { UserServices } from '@/stores/userServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices was called outside AppServicesContext');
  return services;
}

export function useUserServices(): UserServices {
  const services = useContext(UserServicesContext);
  if (!services) throw new Error('useUserServices was called while signed out');
  return services;
}

/** True while the lock screen covers the signed-in screens. */
export function useIsLocked(): boolean {
  return useStore(useAppServices().session, (state) => state.isLocked);
}
