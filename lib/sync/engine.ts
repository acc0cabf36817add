import type { ClockAdapter } from '@/lib/adapters/clock';
import type { ApiClient } from '@/lib/api/apiClient';
import { ApiError, getErrorKind } from '@/lib/api/errors';
import { StorageError } from '@/lib/storage/encryptedStorage';
import type { RoundTrip } from '@/lib/time/serverClock';

import { getRetryDelayMs } from './backoff';
import { fetchPull } from './pull';
import { createPusher, selectBatch, type PushQueue } from './push';
import type { PullResponse } from './records';

/** Covers a hint that the socket missed, and the window that moves at midnight. */
const POLL_INTERVAL_MS = 300_000;

export type SyncProblem = 'offline' | 'serverUnavailable' | 'signInRequired' | 'storageFull';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last sync did not finish. */
  problem: SyncProblem | null;
}

export interface SyncEngineOptions {
  apiClient: ApiClient;
  clock: ClockAdapter;
  outbox: PushQueue & { remove(ids: readonly string[]): Promise<void> };
  cache: {
    getCursor(): string | null;
    storePull(pull: PullResponse, roundTrip: RoundTrip): Promise<void>;
  };
  onStatusChange(status: Partial<SyncStatus>): void;
}

export interface SyncEngine {
  /** Resolves after a sync that started after this call. A failure goes to the status. */
  sync(): Promise<void>;
  /** Syncs with the backoff reset, after reconnecting or returning to the foreground. */
  resume(): Promise<void>;
  dispose(): void;
}

/** Runs one sync at a time: push, then pull. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { apiClient, clock, outbox, cache, onStatusChange } = options;
  const pushPendingItems = createPusher(outbox, apiClient, clock);
  let currentRun: Promise<void> | null = null;
  let isRequested = false;
  let isRateLimited = false;
  let isDisposed = false;
  let failureCount = 0;
  let cancelTimer = (): void => undefined;

  async function pullChanges(): Promise<void> {
    const acknowledgedIds = outbox
      .getItems()
      .filter((item) => item.state === 'acknowledged')
      .map((item) => item.id);
    const sentAt = clock.getDeviceTime();
    const pull = await fetchPull(apiClient, cache.getCursor());
    await cache.storePull(pull, { sentAt, receivedAt: clock.getDeviceTime() });
    await outbox.remove(acknowledgedIds);
  }

  async function pushThenPull(): Promise<void> {
    try {
      await pushPendingItems();
    } catch (error) {
      // The roster must keep arriving even if the server keeps failing on one batch.
      if (getErrorKind(error) === 'unavailable') await pullChanges();
      throw error;
    }
    await pullChanges();
  }

  function scheduleSync(delayMs: number): void {
    if (isDisposed) return;
    cancelTimer = clock.setTimer(() => {
      isRateLimited = false;
      void sync();
    }, delayMs);
  }

  async function runOnce(): Promise<void> {
    cancelTimer();
    try {
      await pushThenPull();
      const hasUnansweredItems = selectBatch(outbox, new Set(), 1).length > 0;
      failureCount = hasUnansweredItems ? failureCount + 1 : 0;
      onStatusChange({ problem: null });
      scheduleSync(hasUnansweredItems ? getRetryDelayMs(failureCount) : POLL_INTERVAL_MS);
    } catch (error) {
      const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : undefined;
      failureCount += 1;
      isRateLimited = retryAfterMs !== undefined;
      onStatusChange({ problem: getProblem(error) });
      scheduleSync(retryAfterMs ?? getRetryDelayMs(failureCount));
    }
  }

  async function runWhileRequested(): Promise<void> {
    onStatusChange({ isSyncing: true });
    while (isRequested && !isRateLimited && !isDisposed) {
      isRequested = false;
      await runOnce();
    }
    currentRun = null;
    onStatusChange({ isSyncing: false });
  }

  async function sync(): Promise<void> {
    if (isRateLimited || isDisposed) return;
    isRequested = true;
    // Deferred, so that calls in the same tick share one run.
    currentRun ??= Promise.resolve().then(runWhileRequested);
    await currentRun;
  }

  return {
    sync,
    resume() {
      failureCount = 0;
      return sync();
    },
    dispose() {
      isDisposed = true;
      cancelTimer();
    },
  };
}

function getProblem(error: unknown): SyncProblem {
  if (error instanceof StorageError) return 'storageFull';
  const kind = getErrorKind(error);
  if (kind === 'unauthorized') return 'signInRequired';
  return kind === 'offline' || kind === 'timeout' ? 'offline' : 'serverUnavailable';
}
