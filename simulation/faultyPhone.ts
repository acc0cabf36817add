import { buildResponse } from '@/__tests__/support/responses';
import { createFakeDevice, type FakeDevice } from '@/dev/standIns';
import { createNetworkError, type RequestInterceptor } from '@/dev/standIns/network';
import { createApiClient, type ApiClient, type TokenPair } from '@/lib/api/apiClient';
import { createHttpClient } from '@/lib/api/httpClient';
import { createI18n } from '@/lib/i18n';
import { createPreferencesStore } from '@/stores/preferences';
import { createUserServices, type UserServices } from '@/stores/userServices';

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

/** The app's real storage, stores, engine and uploader, on a device that misbehaves on request. */
export interface FaultyPhone {
  device: FakeDevice;
  services: UserServices;
  hasNetworkFaults: boolean;
  expireAccessToken(): void;
  /** After `writeCount` more storage writes, nothing that the app does has any effect. */
  scheduleKill(writeCount: number): void;
  isKilled(): boolean;
  /** After `writeCount` more storage writes, the disk is full. `Infinity` empties it. */
  scheduleFullDisk(writeCount: number): void;
  /** Ends the app, and opens its storage again without starting any background work. */
  relaunch(): Promise<void>;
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
  let writesUntilKill = Infinity;
  let writesUntilFullDisk = Infinity;

  function countWrite(): void {
    writesUntilKill -= 1;
    phone.scheduleFullDisk(writesUntilFullDisk - 1);
    if (phone.isKilled()) throw new Error('The app was killed');
  }

  function launch(): Promise<UserServices> {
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
    return createUserServices({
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
    scheduleKill: (writeCount) => void (writesUntilKill = writeCount),
    isKilled: () => writesUntilKill < 0,
    scheduleFullDisk(writeCount) {
      writesUntilFullDisk = writeCount;
      device.storage.isFull = device.files.isFull = writeCount < 0;
    },
    async relaunch() {
      await phone.services.dispose();
      writesUntilKill = Infinity;
      phone.services = await launch();
    },
    async restart() {
      await phone.relaunch();
      phone.services.start();
    },
  };

  device.storage.onWrite = countWrite;
  device.files.onWrite = countWrite;
  device.network.intercept = async (config, send) => {
    // The socket stays closed, because no record may depend on its hints.
    if (phone.isKilled() || config.url === '/socket-tokens') throw createNetworkError();
    const header = config.headers.Authorization;
    if (header) lastHeader = header;
    // The server refuses a damaged token as it does an expired one, so the real refresh runs.
    if (header && expiredHeaders.has(header)) config.headers.Authorization = 'Bearer expired';
    const hasFault = phone.hasNetworkFaults && random.getInteger(1, 3) === 1;
    return hasFault ? random.pickItem(NETWORK_FAULTS)(config, send) : send(config);
  };
  phone.services.start();
  return phone;
}
