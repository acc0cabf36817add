import type { DeviceAdapter } from '@/lib/adapters/device';

export interface FakeDeviceAdapter extends DeviceAdapter {
  /** What the app asked another app to open, such as "call +61491570006". */
  openedTargets: string[];
}

export function createFakeDeviceAdapter(): FakeDeviceAdapter {
  const openedTargets: string[] = [];
  return {
    name: 'Browser preview',
    appVersion: 'development',
    openedTargets,
    openDirections: async (address) => void openedTargets.push(`directions ${address}`),
    callPhone: async (phoneNumber) => void openedTargets.push(`call ${phoneNumber}`),
    openSettings: async () => void openedTargets.push('settings'),
  };
}
