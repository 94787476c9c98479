import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// Layout: format version (1 byte) | nonce (12) | authentication tag (16) | ciphertext.
const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const NONCE_START = 1;
const TAG_START = 13;
const CIPHERTEXT_START = 29;

/**
 * @param {import('node:crypto').KeyObject} key
 * @param {Buffer} plaintext
 * @param {string} associatedData Binds the value to its location, so that it cannot be moved.
 */
export function encrypt(key, plaintext, associatedData) {
  const nonce = randomBytes(TAG_START - NONCE_START);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(associatedData));
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([Buffer.of(FORMAT_VERSION), nonce, cipher.getAuthTag(), ciphertext]);
}

/** @returns {Buffer | null} null when `value` fails authentication. */
export function decrypt(key, value, associatedData) {
  if (value.length < CIPHERTEXT_START || value[0] !== FORMAT_VERSION) return null;
  const decipher = createDecipheriv(ALGORITHM, key, value.subarray(NONCE_START, TAG_START));
  decipher.setAuthTag(value.subarray(TAG_START, CIPHERTEXT_START));
  decipher.setAAD(Buffer.from(associatedData));
  const plaintext = decipher.update(value.subarray(CIPHERTEXT_START));
  try {
    decipher.final();
    return plaintext;
  } catch {
    return null;
  }
}
