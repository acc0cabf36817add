import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useCurrentPerson, useRecordList, useRecordsById } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { listLinkedClients, type LinkedClient } from '@/lib/portal/linkedClients';

export function useLinkedClients(): LinkedClient[] {
  const links = useRecordList('clientLinks');
  const profiles = useRecordsById('clientProfiles');
  return useMemo(() => listLinkedClients(links, profiles), [links, profiles]);
}

export function useLinkedClient(clientId: string | undefined): LinkedClient | undefined {
  return useLinkedClients().find((client) => client.id === clientId);
}

/** Returns the client whom the tabs show; undefined before the first pull, or with no link. */
export function useActiveClient(): LinkedClient | undefined {
  const clients = useLinkedClients();
  const selectedId = useStore(useUserServices().portal.selection, (state) => state.clientId);
  return clients.find((client) => client.id === selectedId) ?? clients[0];
}

/** Returns the i18next options that word a sentence for the client, or else for their nominee. */
export function useClientWording(client: LinkedClient | undefined): {
  context: 'nominee' | undefined;
  name: string;
} {
  const context = useCurrentPerson().role === 'nominee' ? 'nominee' : undefined;
  return { context, name: client?.firstName ?? '' };
}
