import { useUnreadableUploadCount, useUploads } from './useUploads';

interface UploadCounts {
  pendingCount: number;
  failedCount: number;
  /** Files in drafts that have not been submitted. */
  stagedCount: number;
}

export function useUploadCounts(): UploadCounts {
  return {
    pendingCount: useUploads(({ state }) => state === 'queued').length,
    failedCount: useUploads(({ state }) => state === 'failed').length + useUnreadableUploadCount(),
    stagedCount: useUploads(({ state }) => state === 'staged').length,
  };
}
