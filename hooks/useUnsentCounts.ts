import { useStore } from 'zustand';

import { useUserServices } from './useServices';
import { useSyncSummary } from './useSyncSummary';
import { useUploadCounts } from './useUploadCounts';

interface UnsentCounts {
  recordCount: number;
  uploadCount: number;
  draftCount: number;
  totalCount: number;
  /** The part of the total that a sync would send. */
  pendingCount: number;
}

/** Counts everything whose only copy is on this phone. */
export function useUnsentCounts(): UnsentCounts {
  const { pendingCount, failedCount } = useSyncSummary();
  const uploads = useUploadCounts();
  const draftCount = useStore(useUserServices().drafts, ({ drafts }) => Object.keys(drafts).length);
  const queuedUploadCount = uploads.pendingCount + uploads.failedCount;
  const recordCount = pendingCount + failedCount - queuedUploadCount;
  const uploadCount = queuedUploadCount + uploads.stagedCount;
  const totalCount = recordCount + uploadCount + draftCount;
  return { recordCount, uploadCount, draftCount, totalCount, pendingCount };
}
