import { skipToken, useQuery } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/apiClient';
import type { Schemas } from '@/lib/api/types';
import { sortDocuments, type ClientDocument } from '@/lib/documents/documents';

import { useEmergencyContacts } from './portal/useContacts';
import { useCachedDocuments } from './useDocuments';
import { useRecord } from './useRecords';
import { useUserServices } from './useServices';

export interface ClientRecord {
  client: Schemas['Client'];
  /** In the order in which to call them. */
  contacts: Schemas['EmergencyContact'][];
  documents: ClientDocument[];
}

interface ClientRecordResult {
  record: ClientRecord | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

async function fetchDocuments(apiClient: ApiClient, clientId: string): Promise<ClientDocument[]> {
  const documents: ClientDocument[] = [];
  let cursor: string | undefined;
  do {
    const page = await apiClient.request('get', '/clients/{client_id}/documents', {
      path: { client_id: clientId },
      query: { cursor },
    });
    documents.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return sortDocuments(documents);
}

async function fetchClientRecord(apiClient: ApiClient, clientId: string): Promise<ClientRecord> {
  const path = { client_id: clientId };
  const [client, contacts, documents] = await Promise.all([
    apiClient.request('get', '/clients/{client_id}', { path }),
    apiClient.request('get', '/clients/{client_id}/emergency-contacts', { path }),
    fetchDocuments(apiClient, clientId),
  ]);
  // Staff always receive the full record.
  return { client: client as Schemas['Client'], contacts, documents };
}

/** Reads the cache, or the server for a coordinator's client who is not on their own roster. */
export function useClientRecord(clientId: string | undefined): ClientRecordResult {
  const { apiClient } = useUserServices();
  const client = useRecord('clients', clientId);
  const documents = useCachedDocuments(clientId);
  const contacts = useEmergencyContacts(clientId ?? '');
  const { data, error, refetch } = useQuery({
    queryKey: ['clientRecord', clientId],
    queryFn: clientId && !client ? () => fetchClientRecord(apiClient, clientId) : skipToken,
  });
  if (client) return { record: { client, contacts, documents }, error: null, refetch };
  return { record: data, error, refetch };
}
