import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';

export type OutboxEntity = keyof Schemas['PushPayloads'];

const READ_MARK_ENTITIES: readonly OutboxEntity[] = [
  'read_cursor',
  'notification_read',
  'document_read',
];

const PARENT_FIELD_NAMES = ['parentNoteId', 'responseId'];

export const storedOutboxItemSchema = z.object({
  id: z.string(),
  /** Orders items without relying on the phone's clock. */
  sequence: z.number(),
  entity: z.string(),
  op: z.enum(['create', 'update']),
  recordId: z.string(),
  payload: z.looseObject({}),
  /** The record id of an item that the server must accept first. */
  dependsOn: z.string().optional(),
  /** The version that a form response answers, which the cache can drop. It is never sent. */
  templateVersion: z.custom<Schemas['FormTemplateVersion']>().optional(),
  createdAt: z.string(),
  attempts: z.number(),
  state: z.enum(['pending', 'acknowledged', 'failed']),
  /** The API's error code, while the state is `failed`. */
  lastError: z.string().optional(),
});

type StoredOutboxItem = z.infer<typeof storedOutboxItemSchema>;

export type OutboxItem<Entity extends OutboxEntity = OutboxEntity> = {
  [Name in Entity]: Omit<StoredOutboxItem, 'entity' | 'payload'> & {
    entity: Name;
    payload: Schemas['PushPayloads'][Name];
  };
}[Entity];

export type NewOutboxItem = {
  [Name in OutboxEntity]: Pick<
    OutboxItem<Name>,
    'entity' | 'recordId' | 'payload' | 'dependsOn' | 'templateVersion'
  >;
}[OutboxEntity];

/** Whether the server has accepted a record that the user made. */
export type SyncState = 'pending' | 'failed' | 'synced';

export function getSyncState(item: Pick<OutboxItem, 'state'> | undefined): SyncState {
  return !item || item.state === 'acknowledged' ? 'synced' : item.state;
}

export function filterByEntity<Entity extends OutboxEntity>(
  items: readonly OutboxItem[],
  entity: Entity,
): OutboxItem<Entity>[] {
  return items.filter((item) => item.entity === entity) as OutboxItem<Entity>[];
}

/** Returns whether the server has yet to accept the record with `recordId`. */
export function isUnsent(items: readonly OutboxItem[], recordId: string): boolean {
  return items.some((item) => item.recordId === recordId && item.state !== 'acknowledged');
}

/** Returns the ids of the records and files that the server must hold before `item`. */
export function listDependencyIds(item: OutboxItem): string[] {
  const mediaId = item.entity === 'message' ? item.payload.mediaId : undefined;
  return [item.dependsOn, mediaId].filter((id) => typeof id === 'string');
}

/** Points an addendum's payload or draft at another parent. Anything else is returned as it is. */
export function replaceParentId<Data>(data: Data, parentId: string, newParentId: string): Data {
  const fields = z.looseObject({}).safeParse(data).data;
  const fieldName = PARENT_FIELD_NAMES.find((name) => fields?.[name] === parentId);
  return fieldName ? { ...data, [fieldName]: newParentId } : data;
}

/** False for a read mark, which users do not think of as unsent work. */
export function isUserRecord(item: Pick<OutboxItem, 'entity'>): boolean {
  return !READ_MARK_ENTITIES.includes(item.entity);
}
