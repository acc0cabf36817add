import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

type BinaryInput = string | Uint8Array;
type Options = { additionalData: BinaryInput };

const convertToBuffer = (input: BinaryInput): Buffer =>
  typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input);

class EncryptionKey {
  constructor(readonly bytes: Buffer) {}

  static async import(input: string, encoding: BufferEncoding): Promise<EncryptionKey> {
    return new EncryptionKey(Buffer.from(input, encoding));
  }
}

class SealedData {
  constructor(readonly bytes: Buffer) {}

  static fromCombined(input: BinaryInput): SealedData {
    return new SealedData(convertToBuffer(input));
  }

  async combined(format: 'base64' | 'bytes'): Promise<BinaryInput> {
    return format === 'base64' ? this.bytes.toString('base64') : new Uint8Array(this.bytes);
  }
}

/** Stands in for expo-crypto's native AES module, which reads every string as base64. */
export const aesModule = {
  EncryptionKey,
  SealedData,
  async encryptAsync(plaintext: BinaryInput, key: EncryptionKey, options: Options) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
    cipher.setAAD(convertToBuffer(options.additionalData));
    const ciphertext = cipher.update(convertToBuffer(plaintext));
    return new SealedData(Buffer.concat([nonce, ciphertext, cipher.final(), cipher.getAuthTag()]));
  },
  async decryptAsync({ bytes }: SealedData, key: EncryptionKey, options: Options) {
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, NONCE_LENGTH));
    decipher.setAAD(convertToBuffer(options.additionalData));
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    const plaintext = decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH));
    return new Uint8Array(Buffer.concat([plaintext, decipher.final()]));
  },
};
