import { toByteArray } from 'base64-js';
import {
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  randomUUID,
} from 'expo-crypto';

async function sealBytes(key, bytes) {
  return aesEncryptAsync(bytes, await AESEncryptionKey.import(key, 'base64'));
}

async function decryptBytes(key, bytes) {
  const sealedData = AESSealedData.fromCombined(bytes);
  const plaintext = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'base64'));
  // Android returns the whole output buffer, and Cipher.getOutputSize() is only an upper bound.
  return plaintext.subarray(0, bytes.length - sealedData.ivSize - sealedData.tagSize);
}

/** AES-256-GCM. A key is a base64 string; a ciphertext is IV || encrypted bytes || tag. */
export const crypto = {
  createId: () => randomUUID(),
  async generateKey() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES256);
    return key.encoded('base64');
  },
  async encryptBytes(key, bytes) {
    const sealedData = await sealBytes(key, bytes);
    return sealedData.combined('bytes');
  },
  decryptBytes,
  async encryptText(key, text) {
    const sealedData = await sealBytes(key, new TextEncoder().encode(text));
    return sealedData.combined('base64');
  },
  async decryptText(key, base64) {
    // The Android implementation of fromCombined() accepts bytes only, despite its type.
    return new TextDecoder().decode(await decryptBytes(key, toByteArray(base64)));
  },
};
