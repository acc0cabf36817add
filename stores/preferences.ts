import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageAdapter } from '@/lib/adapters/storage';
import { readDeviceSetting, writeDeviceSetting } from '@/lib/storage/deviceSettings';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  areRemindersEnabled: z.boolean().default(true),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState extends Preferences {
  load(): Promise<void>;
  update(changes: Partial<Preferences>): Promise<void>;
}

export type PreferencesStore = StoreApi<PreferencesState>;

export function createPreferencesStore(adapter: StorageAdapter): PreferencesStore {
  return createStore<PreferencesState>((set, get) => ({
    ...preferencesSchema.parse({}),
    async load() {
      set((await readDeviceSetting(adapter, 'preferences', preferencesSchema)) ?? {});
    },
    async update(changes) {
      set(changes);
      await writeDeviceSetting(adapter, 'preferences', preferencesSchema.parse(get()));
    },
  }));
}
