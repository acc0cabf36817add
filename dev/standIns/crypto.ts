import { fromByteArray, toByteArray } from 'base64-js';

import type { Cipher, CryptoAdapter } from '@/lib/adapters/crypto';

const NONCE_LENGTH = 12;

const encodeText = (text: string): Uint8Array<ArrayBuffer> => new TextEncoder().encode(text);

/** Real AES-GCM through Web Crypto, in the same byte layout as expo-crypto. */
async function createCipher(base64Key: string): Promise<Cipher> {
  const keyBytes = toByteArray(base64Key).slice();
  const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);

  async function encryptBytes(plaintext: Uint8Array, context: string): Promise<Uint8Array> {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH));
    const parameters = { name: 'AES-GCM', iv, additionalData: encodeText(context) };
    const ciphertext = await crypto.subtle.encrypt(parameters, key, plaintext.slice());
    const combined = new Uint8Array(NONCE_LENGTH + ciphertext.byteLength);
    combined.set(iv);
    combined.set(new Uint8Array(ciphertext), NONCE_LENGTH);
    return combined;
  }

  async function decryptBytes(combined: Uint8Array, context: string): Promise<Uint8Array> {
    const iv = combined.slice(0, NONCE_LENGTH);
    const parameters = { name: 'AES-GCM', iv, additionalData: encodeText(context) };
    return new Uint8Array(
      await crypto.subtle.decrypt(parameters, key, combined.slice(NONCE_LENGTH)),
    );
  }

  return {
    encryptBytes,
    decryptBytes,
    encryptText: async (text, context) =>
      fromByteArray(await encryptBytes(encodeText(text), context)),
    decryptText: async (text, context) =>
      new TextDecoder().decode(await decryptBytes(toByteArray(text), context)),
  };
}

export function createFakeCryptoAdapter(): CryptoAdapter {
  return { createUuid: () => crypto.randomUUID(), createCipher };
}
