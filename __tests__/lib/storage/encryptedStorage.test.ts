import { z } from 'zod';

import { createFakeDevice, type FakeDevice } from '@/dev/standIns';
import {
  createEncryptedStorage,
  wipeCache,
  wipeUserStorage,
  type EncryptedStorage,
} from '@/lib/storage/encryptedStorage';

const KEY = Buffer.alloc(32, 1).toString('base64');

let device: FakeDevice;
let storage: EncryptedStorage;

async function openStorage(userId: string): Promise<EncryptedStorage> {
  return createEncryptedStorage(device.storage, await device.crypto.createCipher(KEY), userId);
}

beforeEach(async () => {
  device = createFakeDevice();
  storage = await openStorage('a');
});

test('a value is not stored in plain text', async () => {
  await storage.write({ 'outbox/1': 'private words' });

  const [stored] = await device.storage.getItems(['users/a/outbox/1']);

  expect(Buffer.from(stored!, 'base64').toString()).not.toContain('private');
});

test('a ciphertext does not open under another key name', async () => {
  await storage.write({ 'outbox/1': 'text' });
  const [stored] = await device.storage.getItems(['users/a/outbox/1']);
  await device.storage.setItems([['users/a/outbox/2', stored!]]);

  expect((await storage.readAll('outbox/', z.string())).unreadableKeys).toEqual(['outbox/2']);
});

test('a value that fails validation is reported as unreadable', async () => {
  await storage.write({ 'outbox/1': 42 });

  expect((await storage.readAll('outbox/', z.string())).unreadableKeys).toEqual(['outbox/1']);
});

test('a row that is too large to read does not hide the others', async () => {
  await storage.write({ 'outbox/1': 'a'.repeat(3_000_000), 'outbox/2': 'text' });

  expect([...(await storage.readAll('outbox/', z.string())).values.values()]).toEqual(['text']);
});

test('wiping the cache keeps unsent work', async () => {
  await storage.write({ 'cache/1': 1, 'outbox/1': 1 });

  await wipeCache(device.storage, 'a');

  expect(await device.storage.listKeys()).toEqual(['users/a/outbox/1']);
});

test('wiping one user leaves another untouched', async () => {
  await storage.write({ 'outbox/1': 1 });
  await (await openStorage('b')).write({ 'outbox/1': 1 });

  await wipeUserStorage(device.storage, 'a');

  expect(await device.storage.listKeys()).toEqual(['users/b/outbox/1']);
});

test('a closed storage refuses writes', async () => {
  await storage.close();

  await expect(storage.write({ 'cache/1': 1 })).rejects.toThrow('Storage is closed');
});
