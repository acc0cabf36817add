import type { Schemas } from '@/lib/api/types';

type ChangedRecords = Required<Schemas['ChangedRecords']>;

export type CollectionName = keyof ChangedRecords;
export type SyncedRecord<Name extends CollectionName> = ChangedRecords[Name][number];
export type RecordsById<Name extends CollectionName> = Readonly<Record<string, SyncedRecord<Name>>>;
export type CachedRecords = { readonly [Name in CollectionName]?: RecordsById<Name> };
export type PullResponse = Schemas['PullResponse'];

/** The same data without each collection's type, for code that treats all of them alike. */
export type UntypedRecords = Record<string, Record<string, { id: string }>>;

const NO_RECORDS = Object.freeze({});

export function getCollection<Name extends CollectionName>(
  records: CachedRecords,
  name: Name,
): RecordsById<Name> {
  return (records[name] ?? NO_RECORDS) as RecordsById<Name>;
}

/** Returns the records after `pull`. An unchanged record or collection keeps its identity. */
export function applyPull(records: CachedRecords, pull: PullResponse): CachedRecords {
  const result: UntypedRecords = pull.reset ? {} : { ...records };
  for (const [name, changedRecords] of Object.entries<{ id: string }[]>(pull.changed)) {
    const removedIds = pull.removed[name] ?? [];
    if (changedRecords.length === 0 && removedIds.length === 0) continue;
    const collection = { ...result[name] };
    for (const id of removedIds) delete collection[id];
    for (const record of changedRecords) collection[record.id] = record;
    result[name] = collection;
  }
  return result;
}
