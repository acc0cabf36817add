import { buildResponse } from '@/__tests__/support/responses';
import { createFakeDevice, type FakeDevice } from '@/dev/standIns';
import { createNetworkError, type RequestInterceptor } from '@/dev/standIns/network';
import { createApiClient, type ApiClient, type TokenPair } from '@/lib/api/apiClient';
import { createHttpClient } from '@/lib/api/httpClient';
import { createI18n } from '@/lib/i18n';
import { createCoreServices, type CoreServices } from '@/stores/coreServices';
import { createPreferencesStore } from '@/stores/preferences';

import type { Random } from './random';
import type { SimulatedRoster } from './roster';

const NETWORK_FAULTS: RequestInterceptor[] = [
  () => Promise.reject(createNetworkError()),
  async (config, send) => {
    await send(config);
    throw createNetworkError();
  },
  async (config, send) => (await Promise.all([send(config), send(config)]))[1],
  async (config) => buildResponse(config, 503, ''),
  async (config) => buildResponse(config, 200, '<html>Sign in to this network</html>'),
];

/** The app's real storage, stores and engine, on a device that misbehaves on request. */
export interface FaultyPhone {
  device: FakeDevice;
  services: CoreServices;
  hasNetworkFaults: boolean;
  expireAccessToken(): void;
  /** After `writeCount` more storage writes, nothing that the app does has any effect. */
  scheduleKill(writeCount: number): void;
  isKilled(): boolean;
  restart(): Promise<void>;
}

export async function startFaultyPhone(
  apiUrl: string,
  roster: SimulatedRoster,
  random: Random,
  wrapApiClient: (apiClient: ApiClient) => ApiClient = (apiClient) => apiClient,
): Promise<FaultyPhone> {
  const device = createFakeDevice();
  const httpClient = createHttpClient(apiUrl, device);
  const login = await httpClient.request('post', '/auth/login', { body: roster.credentials });
  const expiredHeaders = new Set<unknown>();
  let storedTokens: TokenPair = login;
  let lastHeader: unknown;
  let remainingWriteCount = Infinity;

  function countWrite(): void {
    remainingWriteCount -= 1;
    if (phone.isKilled()) throw new Error('The app was killed');
  }

  function launch(): Promise<CoreServices> {
    const apiClient = createApiClient({
      httpClient,
      tokens: storedTokens,
      async saveTokens(tokens) {
        countWrite();
        storedTokens = tokens;
      },
      onAccessEnded(reason) {
        throw new Error(`Access ended: reason=${reason}`);
      },
    });
    return createCoreServices({
      adapters: device,
      apiUrl,
      apiClient: wrapApiClient(apiClient),
      preferences: createPreferencesStore(device.storage),
      t: createI18n().t,
      user: login.user,
      databaseKey: login.databaseKey,
    });
  }

  const phone: FaultyPhone = {
    device,
    services: await launch(),
    hasNetworkFaults: true,
    expireAccessToken: () => void expiredHeaders.add(lastHeader),
    scheduleKill: (writeCount) => void (remainingWriteCount = writeCount),
    isKilled: () => remainingWriteCount < 0,
    async restart() {
      await phone.services.dispose();
      remainingWriteCount = Infinity;
      phone.services = await launch();
    },
  };

  device.storage.onWrite = countWrite;
  device.network.intercept = async (config, send) => {
    if (phone.isKilled()) throw createNetworkError();
    const header = config.headers.Authorization;
    if (header) lastHeader = header;
    // The server refuses a damaged token as it does an expired one, so the real refresh runs.
    if (header && expiredHeaders.has(header)) config.headers.Authorization = 'Bearer expired';
    const hasFault = phone.hasNetworkFaults && random.getInteger(1, 3) === 1;
    return hasFault ? random.pickItem(NETWORK_FAULTS)(config, send) : send(config);
  };
  return phone;
}
