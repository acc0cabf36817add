import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  randomUUID,
} from 'expo-crypto';

import type { Cipher, CryptoAdapter } from '@/lib/adapters/crypto';

// expo-crypto reads a string as base64, so text is passed as bytes.
const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

async function createCipher(base64Key: string): Promise<Cipher> {
  const key = await AESEncryptionKey.import(base64Key, 'base64');
  const encrypt = (plaintext: Uint8Array, context: string): Promise<AESSealedData> =>
    aesEncryptAsync(plaintext, key, { additionalData: encodeText(context) });
  const decrypt = (ciphertext: Uint8Array | string, context: string): Promise<Uint8Array> =>
    aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key, {
      additionalData: encodeText(context),
    });

  return {
    encryptText: async (text, context) =>
      (await encrypt(encodeText(text), context)).combined('base64'),
    decryptText: async (text, context) => new TextDecoder().decode(await decrypt(text, context)),
    encryptBytes: async (bytes, context) => (await encrypt(bytes, context)).combined('bytes'),
    decryptBytes: decrypt,
  };
}

export function createNativeCryptoAdapter(): CryptoAdapter {
  return { createUuid: randomUUID, createCipher };
}
