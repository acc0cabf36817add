import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import type { DeviceAdapter } from '@/lib/adapters/device';

export function createNativeDeviceAdapter(): DeviceAdapter {
  const isIos = Platform.OS === 'ios';
  return {
    name: Constants.deviceName || (isIos ? 'iPhone' : 'Android phone'),
    appVersion: Constants.expoConfig?.version ?? '',
    async openDirections(address) {
      const query = encodeURIComponent(address);
      await Linking.openURL(isIos ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`);
    },
    async callPhone(phoneNumber) {
      await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
    },
    openSettings: () => Linking.openSettings(),
  };
}
