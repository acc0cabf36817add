import { deepStrictEqual, ok } from 'node:assert';

import { getParentRecordId } from '@/lib/media/upload';
import type { OutboxItem } from '@/lib/sync/outboxItem';
import { applyPull, type CachedRecords } from '@/lib/sync/records';

import { readServerRecords, type Fields } from './serverRecords';
import type { World } from './world';

/** The server limits `sentAt` to its own time, and turns `clockChanged` into a review. */
const UNSTORED_FIELD_NAMES = ['sentAt', 'clockChanged'];
const TIMESTAMP = /^\d{4}-\d\d-\d\dT/;

/** Each record is stored once and unchanged, or is on the phone behind a refusal that is due. */
export async function checkRecords(world: World): Promise<void> {
  const rows = await readServerRecords(world);
  const outboxItems = world.phone.services.outbox.getState().items;
  const { uploads } = world.phone.services.media.uploads.getState();

  for (const { recordId, entity, payload } of world.submittedItems) {
    const item = outboxItems.find((candidate) => candidate.recordId === recordId);
    const label = `entity=${entity} recordId=${recordId}`;
    if (item) ok(isRefused(world, recordId), `Never sent: ${label} lastError=${item.lastError}`);
    checkFields(world, item?.payload ?? rows.get(recordId), payload, label);
  }
  for (const { id, target } of world.submittedPhotos) {
    const upload = uploads.find((candidate) => candidate.id === id && candidate.state !== 'done');
    const label = `photoId=${id}`;
    if (upload) {
      const isWaiting = upload.state === 'queued' && isRefused(world, getParentRecordId(upload));
      ok(isWaiting, `Never sent: ${label} state=${upload.state} lastError=${upload.lastError}`);
    }
    checkFields(world, upload?.target ?? rows.get(id), target, label);
  }

  const messageIds = world.submittedItems
    .filter(({ entity }) => entity === 'message')
    .map(({ recordId }) => recordId);
  deepStrictEqual(
    messageIds.map((id) => rows.get(id)?.sequence),
    messageIds.map((_id, index) => index + 1),
    'Messages are out of order',
  );

  for (const { recordId } of world.submittedItems) rows.delete(recordId);
  for (const { id } of world.submittedPhotos) rows.delete(id);
  deepStrictEqual([...rows.keys()], [], 'Stored but never submitted');
}

export async function checkCache({ phone }: World): Promise<void> {
  const { apiClient, records } = phone.services;
  const freshRecords = applyPull({}, await apiClient.request('get', '/sync/pull', {}));
  const actual = normaliseRecords(records.getState().records);
  deepStrictEqual(actual, normaliseRecords(freshRecords), 'The cache differs from a fresh pull');
}

/** It changes the roster, because the worker can download only their current clients' photos. */
export async function checkPhotoContent(world: World): Promise<void> {
  const { apiClient, media } = world.phone.services;
  await world.organisation.executeSql(
    'UPDATE shifts SET worker_id = :workerId, cancelled_at = NULL WHERE CAST(id AS text) = ANY(:ids)',
    { workerId: world.roster.workerId, ids: world.roster.shifts.map(({ id }) => id) },
  );
  const download = async (id: string): Promise<Uint8Array> => {
    const path = { media_id: id };
    return apiClient.download(
      (await apiClient.request('get', '/media/{media_id}/url', { path })).url,
    );
  };
  const { uploads } = media.uploads.getState();
  for (const { id, bytes } of world.submittedPhotos) {
    const isUnsent = uploads.some((upload) => upload.id === id && upload.state !== 'done');
    const actualBytes = await (isUnsent ? media.readFile({ type: 'media', id }) : download(id));
    deepStrictEqual(actualBytes, bytes, `Changed: photoId=${id}`);
  }
}

/** Returns whether the record, or one that it waits for, shows as failed for a valid reason. */
function isRefused(world: World, recordId: string | undefined): boolean {
  const { items } = world.phone.services.outbox.getState();
  const item = items.find((candidate) => candidate.recordId === recordId);
  if (!item) return false;
  return item.state === 'failed' ? isRefusalDue(world, item) : isRefused(world, item.dependsOn);
}

function isRefusalDue({ invalidIds }: World, { recordId, lastError }: OutboxItem): boolean {
  return lastError === 'clock_in_required' || invalidIds.has(recordId);
}

function checkFields(
  world: World,
  actual: Fields | undefined,
  expected: Fields,
  label: string,
): void {
  ok(actual, `Lost: ${label}`);
  for (const [name, value] of Object.entries(expected)) {
    if (value === undefined || UNSTORED_FIELD_NAMES.includes(name)) continue;
    if (name === 'incident') {
      checkFields(world, actual[name] as Fields, value as Fields, label);
      continue;
    }
    deepStrictEqual(
      normaliseValue(world, actual[name]),
      normaliseValue(world, value),
      `Changed: ${label} ${name}=${JSON.stringify(actual[name])}, not ${JSON.stringify(value)}`,
    );
  }
}

/** Equates the spellings of a time, and a refused note's id with that of its replacement. */
function normaliseValue({ replacedIds }: World, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return TIMESTAMP.test(value) ? Date.parse(value) : (replacedIds.get(value) ?? value);
}

function normaliseRecords(records: CachedRecords): unknown {
  const entries = Object.entries(records).filter(([, byId]) => Object.keys(byId).length > 0);
  return JSON.parse(JSON.stringify(Object.fromEntries(entries)));
}
