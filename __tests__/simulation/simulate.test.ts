import type { ApiClient } from '@/lib/api/apiClient';
import { simulate } from '@/simulation/simulate';

import { createTestOrganisation, type TestOrganisation } from '../support/phone';

const SEEDS = [1, 2, 3, 4, 5];

let organisation: TestOrganisation;

beforeAll(async () => {
  organisation = await createTestOrganisation();
});

/** Breaks sync on purpose: a push that got no answer counts as acknowledged. */
function acknowledgeFailedPushes(apiClient: ApiClient): ApiClient {
  const request = (method: 'post', path: '/sync/push', options: never) =>
    apiClient.request(method, path, options).catch((error: unknown) => {
      if (path !== '/sync/push') throw error;
      const { items }: { items: { id: string }[] } = options['body'];
      return { results: items.map(({ id }) => ({ id, status: 'ok' })) };
    });
  return { ...apiClient, request: request as ApiClient['request'] };
}

test.each(SEEDS)('seed %d loses no record and ends with a correct cache', async (seed) => {
  expect(await simulate(organisation, seed)).toBeGreaterThan(0);
});

test('the simulation notices an engine that loses records', async () => {
  const runs = SEEDS.map((seed) => simulate(organisation, seed, acknowledgeFailedPushes));

  const results = await Promise.allSettled(runs);

  expect(results).toContainEqual({
    status: 'rejected',
    reason: expect.objectContaining({ message: expect.stringContaining('Not stored once') }),
  });
});
