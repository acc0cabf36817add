import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/lib/api/errors';
import type { EncryptedFiles } from '@/lib/media/encryptedFiles';
import { sendUpload } from '@/lib/media/sendUpload';
import { getParentRecordId, type Upload } from '@/lib/media/upload';
import { getRetryDelayMs } from '@/lib/sync/backoff';
import { isUnsent } from '@/lib/sync/outboxItem';
import type { CoreServices } from '@/stores/coreServices';

import type { UploadsStore } from './uploads';

export interface UploadProgress {
  /** The upload in flight. */
  uploadId: string | null;
  fraction: number;
}

/** Sends queued files one at a time, beside the outbox, so that a large one delays no record. */
export interface Uploader {
  progress: StoreApi<UploadProgress>;
  /** Sends each file that is ready and is not waiting for a retry. */
  run(): void;
  /** Runs with the backoff reset, after reconnecting or returning to the foreground. */
  resume(): void;
  dispose(): void;
}

export function createUploader(
  { adapters, apiClient, outbox }: CoreServices,
  store: UploadsStore,
  files: EncryptedFiles,
  onUploaded: () => void,
): Uploader {
  const progress = createStore<UploadProgress>(() => ({ uploadId: null, fraction: 0 }));
  const deferredIds = new Set<string>();
  let failureCount = 0;
  let isRateLimited = false;
  let isDisposed = false;
  let cancelTimer: (() => void) | null = null;

  function listReadyUploads(): Upload[] {
    return store.getState().uploads.filter((upload) => {
      if (upload.state !== 'queued' || deferredIds.has(upload.id)) return false;
      const parentId = getParentRecordId(upload);
      return parentId === undefined || !isUnsent(outbox.getState().items, parentId);
    });
  }

  async function attemptUpload(upload: Upload): Promise<Pick<Upload, 'state' | 'lastError'>> {
    const bytes = await files.read(upload.id).catch(() => null);
    if (!bytes) return { state: 'failed', lastError: 'unreadable_file' };
    try {
      await sendUpload({ apiClient, files: adapters.files }, upload, bytes, (fraction) => {
        if (progress.getState().uploadId === upload.id) progress.setState({ fraction });
      });
      return { state: 'done' };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // A proxy can answer 413 without the API's error body.
      if (error.status === 413) return { state: 'failed', lastError: 'payload_too_large' };
      if (error.kind === 'refused') return { state: 'failed', lastError: error.code };
      throw error;
    }
  }

  function deferAfterFailure(upload: Upload, error: unknown): void {
    const apiError = error instanceof ApiError ? error : undefined;
    // Any other failure can be specific to this file, so the next one is still tried.
    const affectsAll = apiError?.kind === 'offline' || apiError?.kind === 'unauthorized';
    for (const { id } of affectsAll ? listReadyUploads() : [upload]) deferredIds.add(id);

    isRateLimited = apiError?.retryAfterMs !== undefined;
    if (isDisposed || (cancelTimer && !isRateLimited)) return;
    cancelTimer?.();
    failureCount += 1;
    const delayMs = apiError?.retryAfterMs ?? getRetryDelayMs(failureCount);
    cancelTimer = adapters.clock.setTimer(retryDeferredUploads, delayMs);
  }

  function retryDeferredUploads(): void {
    cancelTimer?.();
    cancelTimer = null;
    isRateLimited = false;
    deferredIds.clear();
    run();
  }

  async function processUpload(upload: Upload): Promise<void> {
    progress.setState({ uploadId: upload.id, fraction: 0 });
    try {
      const outcome = await attemptUpload(upload);
      await store.getState().recordOutcome(upload.id, outcome);
      if (deferredIds.size === 0) failureCount = 0;
      if (outcome.state === 'done') onUploaded();
    } catch (error) {
      deferAfterFailure(upload, error);
    }
    progress.setState({ uploadId: null, fraction: 0 });
    run();
  }

  function run(): void {
    if (isDisposed || isRateLimited || progress.getState().uploadId !== null) return;
    const [upload] = listReadyUploads();
    if (upload) void processUpload(upload);
  }

  return {
    progress,
    run,
    resume() {
      if (isRateLimited) return;
      failureCount = 0;
      retryDeferredUploads();
    },
    dispose() {
      isDisposed = true;
      cancelTimer?.();
    },
  };
}
