import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import type { FakeDevice } from '@/dev/standIns';
import type { RequestInterceptor } from '@/dev/standIns/network';

export function buildResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
  headers: Record<string, string> = {},
): AxiosResponse {
  return { config, status, statusText: '', data, headers };
}

/** Passes requests for `url` to `interceptor`, until the returned function is called. */
export function interceptUrl(
  device: FakeDevice,
  url: string,
  interceptor: RequestInterceptor,
): () => void {
  const previous = device.network.intercept;
  device.network.intercept = (config, send) =>
    config.url === url ? interceptor(config, send) : previous(config, send);
  return () => (device.network.intercept = previous);
}

/** Sends the next request for `url`, and holds back its response until `release` is called. */
export function holdResponse(
  device: FakeDevice,
  url: string,
): { answered: Promise<void>; release(): void } {
  const answered = Promise.withResolvers<void>();
  const released = Promise.withResolvers<void>();
  const stopIntercepting = interceptUrl(device, url, async (config, send) => {
    stopIntercepting();
    const response = await send(config);
    answered.resolve();
    await released.promise;
    return response;
  });
  return { answered: answered.promise, release: released.resolve };
}
