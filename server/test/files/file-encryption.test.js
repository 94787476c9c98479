import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';

import {
  decryptFile,
  encryptFile,
  FileAuthenticationError,
} from '../../src/crypto/file-encryption.js';

async function createEncryptedFile(sizeBytes) {
  const keys = { vaultKey: randomBytes(32), storageKey: randomUUID() };
  const plaintext = randomBytes(sizeBytes);
  return { keys, plaintext, ciphertext: await buffer(encryptFile([plaintext], keys)) };
}

function decryptBuffer(ciphertext, keys) {
  return buffer(decryptFile(Readable.from(ciphertext), keys));
}

for (const sizeBytes of [1, 65_535, 65_536, 65_537, 300_000]) {
  test(`decrypts a file of ${sizeBytes} bytes to its plaintext`, async () => {
    const { keys, plaintext, ciphertext } = await createEncryptedFile(sizeBytes);

    assert.deepEqual(await decryptBuffer(ciphertext, keys), plaintext);
  });
}

test('rejects a changed byte at every offset', async () => {
  const { keys, ciphertext } = await createEncryptedFile(20);

  for (let offset = 0; offset < ciphertext.length; offset += 1) {
    const changed = Buffer.from(ciphertext);
    changed[offset] ^= 1;
    await assert.rejects(decryptBuffer(changed, keys), FileAuthenticationError, `offset ${offset}`);
  }
});

test('rejects a file that is truncated at a chunk boundary', async () => {
  const { keys, ciphertext } = await createEncryptedFile(2 * 65_536);
  const encryptedChunkSize = 65_536 + 16;

  const truncated = ciphertext.subarray(0, -encryptedChunkSize);

  await assert.rejects(decryptBuffer(truncated, keys), FileAuthenticationError);
});

test('rejects a file that was moved to another storageKey', async () => {
  const { keys, ciphertext } = await createEncryptedFile(20);

  const decryption = decryptBuffer(ciphertext, { ...keys, storageKey: randomUUID() });

  await assert.rejects(decryption, FileAuthenticationError);
});

test('rejects the key of another vault', async () => {
  const { keys, ciphertext } = await createEncryptedFile(20);

  const decryption = decryptBuffer(ciphertext, { ...keys, vaultKey: randomBytes(32) });

  await assert.rejects(decryption, FileAuthenticationError);
});

test('reports a read failure as itself, not as failed authentication', async () => {
  const { keys } = await createEncryptedFile(20);
  const failingSource = new Readable({
    read() {
      this.destroy(new Error('connection reset'));
    },
  });

  await assert.rejects(buffer(decryptFile(failingSource, keys)), /connection reset/);
});
