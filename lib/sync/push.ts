import { z } from 'zod';

import { MAX_PUSH_ITEM_COUNT } from '@/constants/limits';
import type { ClockAdapter } from '@/lib/adapters/clock';
import type { ApiClient } from '@/lib/api/apiClient';
import { ApiError } from '@/lib/api/errors';

import { listDependencyIds, type OutboxItem } from './outboxItem';

const pushResponseSchema = z.object({
  results: z.array(z.object({ id: z.string(), status: z.string(), code: z.string().optional() })),
});

export type ItemOutcome = Pick<OutboxItem, 'state' | 'lastError'>;

export interface PushQueue {
  getItems(): readonly OutboxItem[];
  /** Unsent records outside the queue: files and drafts. An item that depends on one waits. */
  getHeldRecordIds(): ReadonlySet<string>;
  /** Counts an attempt for each item in `outcomes`, and gives it that state. */
  recordOutcomes(outcomes: ReadonlyMap<string, ItemOutcome>): Promise<void>;
}

/** Returns the oldest pending items, leaving out each whose dependency cannot go before it. */
export function selectBatch(
  queue: PushQueue,
  skippedIds: ReadonlySet<string>,
  batchSize: number,
): OutboxItem[] {
  const unsentItems = queue.getItems().filter(({ state }) => state !== 'acknowledged');
  const missingIds = new Set([
    ...queue.getHeldRecordIds(),
    ...unsentItems.map(({ recordId }) => recordId),
  ]);
  const batch: OutboxItem[] = [];
  for (const item of unsentItems) {
    if (item.state === 'failed' || skippedIds.has(item.id)) continue;
    if (listDependencyIds(item).some((id) => missingIds.has(id))) continue;
    missingIds.delete(item.recordId);
    if (batch.push(item) === batchSize) break;
  }
  return batch;
}

/** Returns a function that sends every pending item once, in batches. */
export function createPusher(
  queue: PushQueue,
  apiClient: ApiClient,
  clock: ClockAdapter,
): () => Promise<void> {
  let batchSize = MAX_PUSH_ITEM_COUNT;

  async function sendBatch(batch: OutboxItem[]): Promise<Map<string, ItemOutcome>> {
    const response = await apiClient.request('post', '/sync/push', {
      body: {
        deviceSentAt: new Date(clock.getDeviceTime()).toISOString(),
        items: batch.map(({ id, entity, op, recordId, payload }) => ({
          id,
          entity,
          op,
          recordId,
          payload,
        })),
      },
    });
    const results = pushResponseSchema.safeParse(response).data?.results;
    if (!results) throw new ApiError('offline', 'Push response has no results');
    return getOutcomes(batch, results);
  }

  return async function pushPendingItems(): Promise<void> {
    const sentIds = new Set<string>();
    for (;;) {
      const batch = selectBatch(queue, sentIds, batchSize);
      if (batch.length === 0) break;
      let outcomes: Map<string, ItemOutcome>;
      try {
        outcomes = await sendBatch(batch);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const isTooLarge = error.status === 413;
        if (isTooLarge || error.kind === 'timeout') batchSize = Math.ceil(batch.length / 2);
        if (isTooLarge && batch.length > 1) continue;
        if (error.kind !== 'refused' && !isTooLarge) throw error;
        // An item that only a proxy refuses stays pending, and must not block those after it.
        const outcome: ItemOutcome =
          error.kind === 'refused'
            ? { state: 'failed', lastError: error.code }
            : { state: 'pending' };
        outcomes = new Map(batch.map(({ id }) => [id, outcome]));
      }
      for (const item of batch) sentIds.add(item.id);
      await queue.recordOutcomes(outcomes);
    }
    batchSize = MAX_PUSH_ITEM_COUNT;
  };
}

function getOutcomes(
  batch: readonly OutboxItem[],
  results: z.infer<typeof pushResponseSchema>['results'],
): Map<string, ItemOutcome> {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const unsentRecordIds = new Set<string | undefined>();
  const outcomes = new Map<string, ItemOutcome>();
  for (const item of batch) {
    const result = resultsById.get(item.id);
    if (result?.status === 'ok') {
      outcomes.set(item.id, { state: 'acknowledged' });
      continue;
    }
    // An item that was refused only for lack of its dependency keeps waiting for it.
    const isRefused =
      (result?.status === 'rejected' || result?.status === 'conflict') &&
      !unsentRecordIds.has(item.dependsOn);
    outcomes.set(
      item.id,
      isRefused ? { state: 'failed', lastError: result.code } : { state: 'pending' },
    );
    unsentRecordIds.add(item.recordId);
  }
  return outcomes;
}
