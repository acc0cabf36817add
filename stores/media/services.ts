import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/adapters/clock';
import { reportError } from '@/lib/crashes/reportError';
import { createEncryptedFiles } from '@/lib/media/encryptedFiles';
import { watchRetryTriggers } from '@/lib/sync/retryTriggers';
import type { CoreServices, FeatureServices } from '@/stores/coreServices';

import { prefetchDocuments, pruneFileCache } from './cacheMaintenance';
import { createCapture, type Capture } from './capture';
import {
  createFileCacheStore,
  getCacheName,
  type FileCacheStore,
  type RemoteFile,
} from './fileCache';
import { createUploader, type UploadProgress } from './uploader';
import { createUploadsStore, type UploadsStore } from './uploads';

export interface MediaServices extends FeatureServices {
  uploads: UploadsStore;
  uploadProgress: StoreApi<UploadProgress>;
  fileCache: FileCacheStore;
  pick: Capture['pick'];
  onPickerOpen: Capture['onPickerOpen'];
  /** Retries the uploads that are waiting after a failure. */
  resumeUploads(): void;
  /** Returns a file's content from the upload queue, the cache or the server. */
  readFile(file: RemoteFile): Promise<Uint8Array>;
}

/** For housekeeping that the next sync or launch repeats. */
const ignoreError = (): void => undefined;

export async function createMediaServices(core: CoreServices): Promise<MediaServices> {
  const { adapters, cipher, user, outbox, records, syncEngine, syncStatus } = core;
  const reportFailure = (error: unknown): void => reportError(adapters.crashReporter, error);
  const uploadFiles = createEncryptedFiles(adapters.files, cipher, user.id, 'uploads');
  const cachedFiles = createEncryptedFiles(adapters.files, cipher, user.id, 'cache');
  const uploads = await createUploadsStore(core, uploadFiles);
  const fileCache = await createFileCacheStore(core, cachedFiles);
  const capture = createCapture(core, uploads);
  const uploader = createUploader(core, uploads, uploadFiles, () => void syncEngine.sync());
  let subscriptions: Unsubscribe[] = [];

  /** The record's own entry decides, so a kill during Submit cannot strand its files. */
  function queueSubmittedDrafts(): Promise<void> {
    const stagedUploads = uploads.getState().uploads.filter(({ state }) => state === 'staged');
    const draftIds = stagedUploads.map(({ draftId }) => draftId).filter(core.isSubmitted);
    return uploads.getState().queueDrafts(draftIds).catch(ignoreError);
  }

  /** Makes a message wait in the outbox until its attachment has arrived. */
  function holdDependentRecords(): void {
    const unsentUploads = uploads.getState().uploads.filter(({ state }) => state !== 'done');
    outbox.setState({ heldRecordIds: new Set(unsentUploads.map(({ id }) => id)) });
  }

  /** Keeps the content of each upload that the server now lists, as a cached download. */
  async function releaseUploads(ids: readonly string[]): Promise<void> {
    for (const id of ids) {
      const bytes = await uploadFiles.read(id).catch(() => null);
      if (bytes) await fileCache.getState().save({ type: 'media', id }, bytes);
    }
    await uploads.getState().discard(ids);
  }

  function subscribeToSyncs(): Unsubscribe {
    let uploadedIds: string[] = [];
    return syncStatus.subscribe((status, previousStatus) => {
      if (previousStatus.problem && !status.problem) uploader.resume();
      if (status.isSyncing === previousStatus.isSyncing) return;
      if (status.isSyncing) {
        // Only a pull that starts after an upload is certain to list it.
        const doneUploads = uploads.getState().uploads.filter(({ state }) => state === 'done');
        uploadedIds = doneUploads.map(({ id }) => id);
      } else if (!status.problem) {
        maintainCache(uploadedIds).catch(ignoreError);
      }
    });
  }

  async function maintainCache(uploadedIds: readonly string[]): Promise<void> {
    await releaseUploads(uploadedIds);
    await pruneFileCache(fileCache, records.getState().records);
    await prefetchDocuments(fileCache, records.getState().records);
  }

  // The interrupted photo is among the temporary files.
  await capture.recoverInterruptedPhotos().catch(reportFailure);
  await adapters.files.deleteAllTemporaryFiles().catch(reportFailure);
  await queueSubmittedDrafts();
  holdDependentRecords();

  return {
    uploads,
    uploadProgress: uploader.progress,
    fileCache,
    pick: capture.pick,
    onPickerOpen: capture.onPickerOpen,
    resumeUploads: uploader.resume,
    async readFile(file) {
      const isUpload = uploads.getState().uploads.some(({ id }) => id === file.id);
      const uploadBytes = isUpload ? await uploadFiles.read(file.id).catch(() => null) : null;
      if (uploadBytes) return uploadBytes;
      // A photo that is on the phone in full can serve as its own thumbnail.
      const original = { type: 'media', id: file.id } as const;
      const { names, read } = fileCache.getState();
      return read(
        !names.has(getCacheName(file)) && names.has(getCacheName(original)) ? original : file,
      );
    },
    start() {
      subscriptions = [
        uploads.subscribe(holdDependentRecords),
        uploads.subscribe(uploader.run),
        // A photo can finish converting after its note was submitted.
        uploads.subscribe(queueSubmittedDrafts),
        outbox.subscribe((state, previousState) => {
          if (state.items === previousState.items) return;
          void queueSubmittedDrafts();
          uploader.run();
        }),
        // After a full disk, a pull is the last chance: the record then leaves the outbox.
        records.subscribe(queueSubmittedDrafts),
        watchRetryTriggers(adapters, uploader.resume),
        subscribeToSyncs(),
      ];
      uploader.run();
    },
    async dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      uploader.dispose();
      await Promise.all([uploadFiles.close(), cachedFiles.close()]);
      await adapters.files.deleteAllTemporaryFiles();
    },
  };
}
