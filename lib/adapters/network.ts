import type { AxiosAdapter } from 'axios';

import type { Unsubscribe } from './clock';

export interface NetworkAdapter {
  sendRequest: AxiosAdapter;
  /** The report can be wrong, so it triggers a sync but never prevents one. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
