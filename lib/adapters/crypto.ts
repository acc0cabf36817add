/** AES-GCM. `context` is authenticated, so a ciphertext opens only under the same name. */
export interface Cipher {
  /** Returns the nonce, ciphertext and tag in base64. */
  encryptText(plaintext: string, context: string): Promise<string>;
  decryptText(ciphertext: string, context: string): Promise<string>;
  encryptBytes(plaintext: Uint8Array, context: string): Promise<Uint8Array>;
  decryptBytes(ciphertext: Uint8Array, context: string): Promise<Uint8Array>;
}

export interface CryptoAdapter {
  createUuid(): string;
  createCipher(base64Key: string): Promise<Cipher>;
}
