import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices, FeatureServices } from '@/stores/coreServices';

const SELECTION_KEY = 'cache/selectedClientId';

/** The first part of the key of every query that holds a linked client's data. */
export const PORTAL_QUERY_KEY = 'portal';

export interface ClientSelectionState {
  clientId: string | undefined;
  select(clientId: string): void;
}

export interface PortalServices extends FeatureServices {
  selection: StoreApi<ClientSelectionState>;
}

export async function createPortalServices(core: CoreServices): Promise<PortalServices> {
  const { storage, records, queryClient } = core;
  const storedClientId = await storage.read(SELECTION_KEY, z.string());
  let unsubscribe = (): void => undefined;

  return {
    selection: createStore<ClientSelectionState>((set) => ({
      clientId: storedClientId,
      select(clientId) {
        set({ clientId });
        // If the write fails, the next launch opens on another client and names them.
        storage.write({ [SELECTION_KEY]: clientId }).catch(() => undefined);
      },
    })),
    start() {
      // A pull removes an ended link's cached records, but not what was read over REST.
      unsubscribe = records.subscribe((state, previousState) => {
        if (state.records.clientLinks !== previousState.records.clientLinks) {
          void queryClient.resetQueries({ queryKey: [PORTAL_QUERY_KEY] });
        }
      });
    },
    dispose: async () => unsubscribe(),
  };
}
