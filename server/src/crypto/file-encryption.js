import { createCipheriv, createDecipheriv, hkdfSync } from 'node:crypto';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { Decrypter, Encrypter, Stanza } from 'age-encryption';
import pLimit from 'p-limit';

const STANZA_TYPE = 'vault-key-v1';
const KEY_WRAP_ALGORITHM = 'id-aes256-wrap';
// The fixed initial value of RFC 3394, section 2.2.3.1.
const KEY_WRAP_IV = Buffer.alloc(8, 0xa6);
const SLICE_BYTE_COUNT = 64 * 1024;

export class FileAuthenticationError extends Error {
  constructor(storageKey, options) {
    super(`file with storageKey ${storageKey} failed authentication`, options);
    this.name = 'FileAuthenticationError';
  }
}

// age-encryption computes synchronously. All transfers of the process share one slice per event
// loop iteration, so the delay added to other requests does not grow with their number.
const limitSlices = pLimit(1);

async function* throttleChunks(source) {
  for await (const chunk of source) {
    for (let offset = 0; offset < chunk.length; offset += SLICE_BYTE_COUNT) {
      await limitSlices(setImmediate);
      yield chunk.subarray(offset, offset + SLICE_BYTE_COUNT);
    }
  }
}

// Deriving from storageKey makes a file that was moved under another key fail authentication.
function deriveWrappingKey(vaultKey, storageKey) {
  return Buffer.from(hkdfSync('sha256', vaultKey, storageKey, STANZA_TYPE, 32));
}

function createRecipient(wrappingKey) {
  return {
    wrapFileKey(fileKey) {
      const cipher = createCipheriv(KEY_WRAP_ALGORITHM, wrappingKey, KEY_WRAP_IV);
      return [new Stanza([STANZA_TYPE], Buffer.concat([cipher.update(fileKey), cipher.final()]))];
    },
  };
}

function createIdentity(wrappingKey) {
  return {
    unwrapFileKey([stanza]) {
      const decipher = createDecipheriv(KEY_WRAP_ALGORITHM, wrappingKey, KEY_WRAP_IV);
      return Buffer.concat([decipher.update(stanza.body), decipher.final()]);
    },
  };
}

/**
 * @param {AsyncIterable<Uint8Array>} plaintext
 * @returns {Readable} the file in age format
 */
export function encryptFile(plaintext, { vaultKey, storageKey }) {
  async function* generateCiphertext() {
    const encrypter = new Encrypter();
    encrypter.addRecipient(createRecipient(deriveWrappingKey(vaultKey, storageKey)));
    yield* await encrypter.encrypt(ReadableStream.from(throttleChunks(plaintext)));
  }
  return Readable.from(generateCiphertext(), { objectMode: false });
}

/**
 * Each 64 KB chunk is authenticated before it is emitted. The stream fails with
 * FileAuthenticationError at a changed, missing or appended byte.
 *
 * @param {Readable} ciphertext
 * @returns {Readable}
 */
export function decryptFile(ciphertext, { vaultKey, storageKey }) {
  let readError;

  async function* readCiphertext() {
    try {
      yield* throttleChunks(ciphertext);
    } catch (error) {
      readError = error;
      throw error;
    }
  }

  async function* generatePlaintext() {
    const decrypter = new Decrypter();
    decrypter.addIdentity(createIdentity(deriveWrappingKey(vaultKey, storageKey)));
    try {
      yield* await decrypter.decrypt(ReadableStream.from(readCiphertext()));
    } catch (error) {
      throw readError ?? new FileAuthenticationError(storageKey, { cause: error });
    }
  }

  const plaintext = Readable.from(generatePlaintext(), { objectMode: false });
  plaintext.once('close', () => ciphertext.destroy());
  return plaintext;
}
