import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';

import { createEncryptedStorage } from '@/lib/storage/encryptedStorage';
import { createNativeCryptoAdapter } from '@/native/crypto';
import { createNativeSecureStorageAdapter } from '@/native/secureStorage';
import { createNativeStorageAdapter } from '@/native/storage';

import { database } from '../support/asyncStorageModule';

// The libraries' own JavaScript runs, above stand-ins for their Kotlin and Swift modules.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const { asyncStorageModule } = jest.requireActual('../support/asyncStorageModule');
  return {
    ...registry,
    get: (name: string) => (name === 'RNCAsyncStorage' ? asyncStorageModule : registry.get(name)),
  };
});
jest.mock('expo', () => ({
  requireNativeModule: (name: string) =>
    name === 'ExpoCryptoAES' ? jest.requireActual('../support/aesModule').aesModule : {},
}));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const KEY = Buffer.alloc(32, 1).toString('base64');
const OTHER_KEY = Buffer.alloc(32, 2).toString('base64');
const { createCipher } = createNativeCryptoAdapter();

describe('storage', () => {
  const storage = createNativeStorageAdapter();

  beforeEach(database.reset);

  test('returns values in the order of their keys, and null for a missing one', async () => {
    await storage.setItems([
      ['a', '1'],
      ['b', '2'],
    ]);

    expect(await storage.getItems(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
  });

  test('a removed key is no longer listed', async () => {
    await storage.setItems([
      ['a', '1'],
      ['b', '2'],
    ]);

    await storage.removeItems(['a']);

    expect(await storage.listKeys()).toEqual(['b']);
  });

  test.each(['setItems', 'removeItems'] as const)('%s accepts an empty list', async (method) => {
    await expect(storage[method]([])).resolves.toBeUndefined();
  });

  test('a write to a full disk rejects', async () => {
    database.isFull = true;

    await expect(storage.setItems([['a', '1']])).rejects.toMatchObject([
      { message: 'database or disk is full' },
    ]);
  });

  test('an unreadable row does not hide the other unsent records', async () => {
    const encryptedStorage = createEncryptedStorage(storage, await createCipher(KEY), 'user');
    await encryptedStorage.write({ 'outbox/1': 'first', 'outbox/2': 'second' });
    database.unreadableKey = 'users/user/outbox/1';

    const { values } = await encryptedStorage.readAll('outbox/', z.string());

    expect([...values.values()]).toEqual(['second']);
  });
});

describe('secure storage', () => {
  const secureStorage = createNativeSecureStorageAdapter();
  const library = jest.mocked(SecureStore);
  const OPTIONS = { keychainAccessible: 'whenUnlockedThisDeviceOnly' };

  test('an item is stored for this device only', async () => {
    await secureStorage.setItem('tokens', 'secret');

    expect(library.setItemAsync).toHaveBeenCalledWith('tokens', 'secret', OPTIONS);
  });

  test('an item is removed from the keychain', async () => {
    await secureStorage.removeItem('tokens');

    expect(library.deleteItemAsync).toHaveBeenCalledWith('tokens', OPTIONS);
  });

  test.each(['secret', null])('reads the stored value %s', async (value) => {
    library.getItemAsync.mockResolvedValue(value);

    expect(await secureStorage.getItem('tokens')).toBe(value);
  });

  test('a locked keychain rejects, and does not report a missing item', async () => {
    library.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(secureStorage.getItem('tokens')).rejects.toThrow('not allowed');
  });
});

describe('the cipher', () => {
  test('text in any script is decrypted unchanged', async () => {
    const text = 'Bà Nguyễn · أكل جيداً · 👩🏽‍🦽';
    const cipher = await createCipher(KEY);

    expect(await cipher.decryptText(await cipher.encryptText(text, 'a/1'), 'a/1')).toBe(text);
  });

  test('bytes are decrypted unchanged', async () => {
    const cipher = await createCipher(KEY);
    const ciphertext = await cipher.encryptBytes(new Uint8Array([0, 128, 255]), 'a/1');

    expect([...(await cipher.decryptBytes(ciphertext, 'a/1'))]).toEqual([0, 128, 255]);
  });

  test.each([
    ['context', KEY, 'a/2'],
    ['key', OTHER_KEY, 'a/1'],
  ])('a ciphertext does not open with another %s', async (_name, key, context) => {
    const ciphertext = await (await createCipher(KEY)).encryptText('text', 'a/1');
    const cipher = await createCipher(key);

    await expect(cipher.decryptText(ciphertext, context)).rejects.toThrow('authenticate');
  });
});
