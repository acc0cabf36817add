import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EncryptedStorage, StorageKey } from '@/lib/storage/encryptedStorage';

const draftSchema = z.object({
  /** The id that the record will have once it is submitted. */
  id: z.string(),
  /** Names the feature whose schema validates `data`. */
  kind: z.string(),
  updatedAt: z.string(),
  data: z.unknown(),
});

export type Draft<Data = unknown> = Omit<z.infer<typeof draftSchema>, 'data'> & { data: Data };

export interface DraftsState {
  drafts: Readonly<Record<string, Draft>>;
  /** Ignores a draft whose record has been submitted. */
  save(draft: Draft): Promise<void>;
  remove(id: string): Promise<void>;
}

export type DraftsStore = StoreApi<DraftsState>;

const getKey = (id: string): StorageKey => `drafts/${id}`;

export async function createDraftsStore(
  storage: EncryptedStorage,
  isSubmitted: (id: string) => boolean,
): Promise<DraftsStore> {
  const storedDrafts = [...(await storage.readAll('drafts/', draftSchema)).values.values()];
  // The app can be killed between queueing a record and deleting its draft.
  const submittedKeys = storedDrafts
    .filter(({ id }) => isSubmitted(id))
    .map(({ id }) => getKey(id));
  await storage.remove(submittedKeys).catch(() => undefined);

  return createStore<DraftsState>((set, get) => ({
    drafts: Object.fromEntries(
      storedDrafts.filter(({ id }) => !isSubmitted(id)).map((draft) => [draft.id, draft]),
    ),
    async save(draft) {
      if (isSubmitted(draft.id)) return;
      await storage.write({ [getKey(draft.id)]: draft });
      set({ drafts: { ...get().drafts, [draft.id]: draft } });
    },
    async remove(id) {
      await storage.remove([getKey(id)]);
      const { [id]: removedDraft, ...drafts } = get().drafts;
      if (removedDraft) set({ drafts });
    },
  }));
}
