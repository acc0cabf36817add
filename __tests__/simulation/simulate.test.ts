import type { ApiClient } from '@/lib/api/apiClient';
import type { PullResponse } from '@/lib/sync/records';
import { createSimulatedOrganisation } from '@/simulation/roster';
import { simulate } from '@/simulation/simulate';

import type { TestOrganisation } from '../support/phone';

const SEEDS = [1, 2, 3, 4, 5];
const MAX_SEED_COUNT = 20;

/** Answers a request in place of `send`. */
type Defect = (send: () => Promise<unknown>, options: { body: never }) => Promise<unknown>;

let organisation: TestOrganisation;

beforeAll(async () => {
  organisation = await createSimulatedOrganisation();
});

const acknowledgeFailedPush: Defect = (send, { body }) => {
  const { items }: { items: { id: string }[] } = body;
  return send().catch(() => ({ results: items.map(({ id }) => ({ id, status: 'ok' })) }));
};

const acknowledgeFailedUpload: Defect = (send, { body }) =>
  send().catch(() => ({ id: (body as { get(name: string): string }).get('id') }));

const ignoreRemovals: Defect = async (send) => ({
  ...((await send()) as PullResponse),
  removed: {},
});

/** Rejects with the error of the first seed that fails. */
async function simulateWithDefect(defectPath: string, defect: Defect): Promise<void> {
  function addDefect(apiClient: ApiClient): ApiClient {
    function request(method: 'post', path: '/sync/push', options: never): Promise<unknown> {
      const send = () => apiClient.request(method, path, options);
      return path === defectPath ? defect(send, options) : send();
    }
    return { ...apiClient, request: request as ApiClient['request'] };
  }
  for (let seed = 1; seed <= MAX_SEED_COUNT; seed += 1) {
    await simulate(organisation, seed, addDefect);
  }
}

test.each(SEEDS)('seed %d loses no record and ends with a correct cache', async (seed) => {
  expect(await simulate(organisation, seed)).not.toEqual([]);
});

test.each([
  ['counts a failed push as stored', '/sync/push', acknowledgeFailedPush, /^(Lost|Never sent)/],
  ['counts a failed upload as stored', '/media', acknowledgeFailedUpload, /^(Lost|Never sent)/],
  ['ignores what a pull removes', '/sync/pull', ignoreRemovals, /^The cache differs/],
])(
  'the simulation catches an app that %s',
  async (_name, path, defect, expectedMessage) => {
    await expect(simulateWithDefect(path, defect)).rejects.toThrow(expectedMessage);
  },
  300_000,
);
