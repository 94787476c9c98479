import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Returns IV || ciphertext || tag, the layout that expo-crypto calls "combined". */
function encryptBuffer(key, plaintext) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
  return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

function decryptBuffer(key, combined) {
  const iv = combined.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
  decipher.setAuthTag(combined.subarray(-TAG_LENGTH));
  const ciphertext = combined.subarray(IV_LENGTH, -TAG_LENGTH);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}

export function createFakeCrypto() {
  return {
    createId: () => randomUUID(),
    generateKey: async () => randomBytes(KEY_LENGTH).toString('base64'),
    encryptBytes: async (key, bytes) => new Uint8Array(encryptBuffer(key, bytes)),
    decryptBytes: async (key, bytes) => new Uint8Array(decryptBuffer(key, bytes)),
    encryptText: async (key, text) => encryptBuffer(key, Buffer.from(text)).toString('base64'),
    decryptText: async (key, base64) =>
      decryptBuffer(key, Buffer.from(base64, 'base64')).toString(),
  };
}
