import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';

import type { NetworkAdapter } from '@/lib/adapters/network';

export function createNativeNetworkAdapter(apiUrl: string): NetworkAdapter {
  // By default NetInfo probes an address at Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    // Expo's fetch rejects the {uri} form parts that uploads use.
    sendRequest: getAdapter('xhr'),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
