import {
  AxiosError,
  getAdapter,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { NetworkAdapter } from '@/lib/adapters/network';
import { createEmitter } from '@/lib/emitter';

import type { DeviceMemory } from './memory';

const OFFLINE_KEY = 'network:offline';

export type RequestInterceptor = (
  config: InternalAxiosRequestConfig,
  send: AxiosAdapter,
) => Promise<AxiosResponse>;

export interface FakeNetworkAdapter extends NetworkAdapter {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
  /** Replace it to drop, delay, repeat or answer requests. */
  intercept: RequestInterceptor;
  /** The URL of every request that left the device. */
  requestedUrls: string[];
}

export function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Sends real requests unless it is switched to airplane mode. */
export function createFakeNetworkAdapter(memory: DeviceMemory): FakeNetworkAdapter {
  const changes = createEmitter<boolean>();
  const adapter: FakeNetworkAdapter = {
    requestedUrls: [],
    intercept: (config, send) => send(config),
    isConnected: () => memory.getItem(OFFLINE_KEY) !== 'true',
    setConnected(isConnected) {
      memory.setItem(OFFLINE_KEY, String(!isConnected));
      changes.emit(isConnected);
    },
    subscribe(listener) {
      // Like NetInfo, it reports the current state first.
      listener(adapter.isConnected());
      return changes.subscribe(listener);
    },
    async sendRequest(config) {
      if (!adapter.isConnected()) throw createNetworkError();
      adapter.requestedUrls.push(config.url ?? '');
      return adapter.intercept(config, getAdapter(['xhr', 'http']));
    },
  };
  return adapter;
}
