import { z } from 'zod';

import type { ApiClient } from '@/lib/api/apiClient';
import { ApiError } from '@/lib/api/errors';

import type { PullResponse } from './records';

const pullResponseSchema = z.object({
  cursor: z.string(),
  reset: z.boolean(),
  serverTime: z.iso.datetime({ offset: true }),
  changed: z.record(z.string(), z.array(z.object({ id: z.string() }))),
  removed: z.record(z.string(), z.array(z.string())),
});

export async function fetchPull(
  apiClient: ApiClient,
  cursor: string | null,
): Promise<PullResponse> {
  const response = await apiClient.request('get', '/sync/pull', {
    query: cursor ? { since: cursor } : {},
  });
  if (!pullResponseSchema.safeParse(response).success) {
    throw new ApiError('offline', 'Pull response has an unexpected shape');
  }
  return response;
}
