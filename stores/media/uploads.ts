import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EncryptedFiles } from '@/lib/media/encryptedFiles';
import type { PreparedFile } from '@/lib/media/prepareFile';
import { getParentRecordId, uploadSchema, type Upload, type UploadDraft } from '@/lib/media/upload';
import { createSerialQueue } from '@/lib/serialQueue';
import type { StorageKey } from '@/lib/storage/encryptedStorage';
import type { CoreServices } from '@/stores/coreServices';

/** Every action takes effect once it is stored, and rejects if it cannot be. */
export interface UploadsState {
  /** Oldest first. */
  uploads: readonly Upload[];
  /** Stored entries that could not be read. They and their files are never deleted. */
  unreadableCount: number;
  stage(draft: UploadDraft, file: PreparedFile): Promise<void>;
  setCaption(id: string, caption: string): Promise<void>;
  /** Queues the files that are staged under any of `draftIds`. */
  queueDrafts(draftIds: readonly string[]): Promise<void>;
  /** Stages the unsent files of a record again, under the id of its replacement. */
  moveDraft(draftId: string, newDraftId: string): Promise<void>;
  recordOutcome(id: string, outcome: Pick<Upload, 'state' | 'lastError'>): Promise<void>;
  retry(id: string): Promise<void>;
  discard(ids: readonly string[]): Promise<void>;
  /** Deletes the unsent files of a draft or of a record that failed. */
  discardDraft(draftId: string, keptIds?: readonly string[]): Promise<void>;
}

export type UploadsStore = StoreApi<UploadsState>;

const KEY_PREFIX = 'uploads/items/';
const getKey = (id: string): StorageKey => `${KEY_PREFIX}${id}`;

export async function createUploadsStore(
  { storage, serverClock, adapters }: CoreServices,
  files: EncryptedFiles,
): Promise<UploadsStore> {
  const stored = await storage.readAll(KEY_PREFIX, uploadSchema);
  const storedUploads = [...stored.values.values()].sort(
    (first, second) => first.sequence - second.sequence,
  );
  let lastSequence = storedUploads.at(-1)?.sequence ?? 0;

  // A file is written before its entry and deleted after it, so a kill can leave one behind.
  const storedKeys = new Set([...stored.values.keys(), ...stored.unreadableKeys]);
  const orphanNames = (await files.listNames()).filter((name) => !storedKeys.has(getKey(name)));
  // A failure must not keep the user from their unsent work, and the next launch tries again.
  await files.remove(orphanNames).catch(() => undefined);

  // Each action reads the state that the previous one stored.
  const actionQueue = createSerialQueue();

  return createStore<UploadsState>((set, get) => {
    function updateUploads(
      isMatch: (upload: Upload) => boolean,
      change: (upload: Upload) => Upload,
    ) {
      return actionQueue.run(async () => {
        const changedUploads = get().uploads.filter(isMatch).map(change);
        if (changedUploads.length === 0) return;
        const entries = Object.fromEntries(changedUploads.map((item) => [getKey(item.id), item]));
        await storage.write(entries);
        set({ uploads: get().uploads.map((upload) => entries[getKey(upload.id)] ?? upload) });
      });
    }

    function removeUploads(isMatch: (upload: Upload) => boolean) {
      return actionQueue.run(async () => {
        const { uploads } = get();
        const ids = uploads.filter(isMatch).map(({ id }) => id);
        if (ids.length === 0) return;
        await storage.remove(ids.map(getKey));
        set({ uploads: uploads.filter((upload) => !isMatch(upload)) });
        await files.remove(ids);
      });
    }

    const isUnsentIn = (upload: Upload, draftId: string): boolean =>
      upload.state !== 'done' && [upload.draftId, getParentRecordId(upload)].includes(draftId);

    return {
      uploads: storedUploads,
      unreadableCount: stored.unreadableKeys.length,
      stage: (draft, { bytes, ...file }) =>
        actionQueue.run(async () => {
          const upload: Upload = {
            ...draft,
            ...file,
            id: adapters.crypto.createUuid(),
            sequence: ++lastSequence,
            sizeBytes: bytes.length,
            caption: '',
            createdAt: serverClock.getIsoNow(),
            state: 'staged',
          };
          await files.write(upload.id, bytes);
          await storage.write({ [getKey(upload.id)]: upload });
          set({ uploads: [...get().uploads, upload] });
        }),
      setCaption: (id, caption) =>
        updateUploads(
          (upload) => upload.id === id && upload.state === 'staged',
          (upload) => ({ ...upload, caption }),
        ),
      queueDrafts: (draftIds) =>
        updateUploads(
          (upload) => upload.state === 'staged' && draftIds.includes(upload.draftId),
          (upload) => ({ ...upload, state: 'queued' }),
        ),
      moveDraft: (draftId, newDraftId) =>
        updateUploads(
          (upload) => isUnsentIn(upload, draftId),
          ({ target, ...upload }) => ({
            ...upload,
            draftId: newDraftId,
            state: 'staged',
            lastError: undefined,
            target: {
              ...target,
              noteId: target.noteId && newDraftId,
              formResponseId: target.formResponseId && newDraftId,
            },
          }),
        ),
      recordOutcome: (id, outcome) =>
        updateUploads(
          (upload) => upload.id === id,
          (upload) => ({ ...upload, ...outcome }),
        ),
      retry: (id) =>
        updateUploads(
          (upload) => upload.id === id && upload.state === 'failed',
          (upload) => ({ ...upload, state: 'queued', lastError: undefined }),
        ),
      discard: (ids) => removeUploads(({ id }) => ids.includes(id)),
      discardDraft: (draftId, keptIds = []) =>
        removeUploads((upload) => isUnsentIn(upload, draftId) && !keptIds.includes(upload.id)),
    };
  });
}
