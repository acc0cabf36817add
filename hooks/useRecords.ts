import { useMemo } from 'react';
import { useStore } from 'zustand';

import {
  getCollection,
  type CollectionName,
  type RecordsById,
  type SyncedRecord,
} from '@/lib/sync/records';

import { useUserServices } from './useServices';

export function useRecordsById<Name extends CollectionName>(name: Name): RecordsById<Name> {
  return useStore(useUserServices().records, (state) => getCollection(state.records, name));
}

/** The order is arbitrary. */
export function useRecordList<Name extends CollectionName>(name: Name): SyncedRecord<Name>[] {
  const recordsById = useRecordsById(name);
  return useMemo(() => Object.values(recordsById), [recordsById]);
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): SyncedRecord<Name> | undefined {
  return useStore(useUserServices().records, (state) =>
    id ? getCollection(state.records, name)[id] : undefined,
  );
}

/** Undefined until the first pull. */
export function useOrganisation(): SyncedRecord<'organisations'> | undefined {
  return useRecord('organisations', useUserServices().user.orgId);
}

/** Returns the signed-in user with their current name and role. */
export function useCurrentPerson(): SyncedRecord<'people'> {
  const { user } = useUserServices();
  return useRecord('people', user.id) ?? user;
}

/** False until a whole pull has been stored; an empty list means nothing before then. */
export function useIsDownloaded(): boolean {
  return useStore(useUserServices().records, (state) => state.syncTime !== null);
}
