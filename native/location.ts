import * as Location from 'expo-location';

import type { LocationAdapter } from '@/lib/adapters/location';

export function createNativeLocationAdapter(): LocationAdapter {
  return {
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
    async getCurrentFix() {
      const { coords, timestamp, mocked } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
      });
      return {
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        timestamp,
        isMocked: mocked ?? false,
      };
    },
  };
}
