import { useStore } from 'zustand';

import type { SyncProblem } from '@/lib/sync/engine';
import { isUserRecord, type OutboxItem } from '@/lib/sync/outboxItem';

import { useUserServices } from './useServices';
import { useUploadCounts } from './useUploadCounts';

export interface SyncSummary {
  pendingCount: number;
  failedCount: number;
  lastSyncAt: number | undefined;
  problem: SyncProblem | null;
}

function countItems(items: readonly OutboxItem[], state: OutboxItem['state']): number {
  return items.filter((item) => item.state === state && isUserRecord(item)).length;
}

export function useSyncProblem(): SyncProblem | null {
  return useStore(useUserServices().syncStatus, (status) => status.problem);
}

/** The counts cover the outbox and uploads. */
export function useSyncSummary(): SyncSummary {
  const { outbox, records } = useUserServices();
  const uploads = useUploadCounts();
  const pendingCount = useStore(outbox, (state) => countItems(state.items, 'pending'));
  const failedCount = useStore(
    outbox,
    (state) => countItems(state.items, 'failed') + state.unreadableCount,
  );
  return {
    pendingCount: pendingCount + uploads.pendingCount,
    failedCount: failedCount + uploads.failedCount,
    lastSyncAt: useStore(records, (state) => state.syncTime?.lastSyncAt),
    problem: useSyncProblem(),
  };
}
