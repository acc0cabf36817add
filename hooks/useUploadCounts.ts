export function useUploadCounts(): { pendingCount: number; failedCount: number } {
  return { pendingCount: 0, failedCount: 0 };
}
