import { getClientName } from '@/lib/people/names';

import { useNoteFilterOptions } from './useNotes';
import { useRecordsById } from './useRecords';

export interface ClientOption {
  id: string;
  name: string;
}

/** Lists by name the clients on the phone and, for a coordinator who is online, their teams'. */
export function useClientOptions(): ClientOption[] {
  const cachedClients = useRecordsById('clients');
  const teamClients = useNoteFilterOptions()?.clients ?? [];
  return [
    ...Object.values(cachedClients).map((client) => ({
      id: client.id,
      name: getClientName(client),
    })),
    ...teamClients.filter(({ id }) => !cachedClients[id]),
  ].sort((first, second) => first.name.localeCompare(second.name));
}
