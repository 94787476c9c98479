import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { describe, test } from 'node:test';

import { ObjectNotFoundError } from '../../src/modules/files/storage-errors.js';
import { createStorage } from '../../src/adapters/storage.js';
import { createMemoryStorage } from '../support/memory-storage.js';
import { createTemporaryBucket, createTemporaryDirectory } from '../support/temporary-storage.js';

const adapters = [
  { name: 'memory', openStorage: createMemoryStorage },
  {
    name: 'directory',
    openStorage: async (context) =>
      createStorage({ directory: await createTemporaryDirectory(context) }),
  },
  {
    name: 'S3',
    skip: !process.env.S3_ENDPOINT && 'S3_ENDPOINT is not set',
    openStorage: async () => createStorage({ s3: await createTemporaryBucket() }),
  },
];

async function* generateFailingChunks() {
  yield randomBytes(100_000);
  throw new Error('source failed');
}

for (const { name, skip, openStorage } of adapters) {
  describe(`${name} storage`, { skip }, () => {
    test('reads back the bytes that were written', async (context) => {
      const storage = await openStorage(context);
      const key = randomUUID();
      const content = randomBytes(6_000_000);

      await storage.writeObject(key, Readable.from(content));

      assert.ok(content.equals(await buffer(await storage.readObject(key))));
    });

    test('rejects a read of an unknown key with ObjectNotFoundError', async (context) => {
      const storage = await openStorage(context);

      await assert.rejects(storage.readObject(randomUUID()), ObjectNotFoundError);
    });

    test('leaves no object when the source fails', async (context) => {
      const storage = await openStorage(context);

      const write = storage.writeObject(randomUUID(), Readable.from(generateFailingChunks()));

      await assert.rejects(write, /source failed/);
      assert.deepEqual(await storage.listKeys(), []);
    });

    test('deletes only the named object', async (context) => {
      const storage = await openStorage(context);
      await storage.writeObject('retained', Readable.from(randomBytes(10)));
      await storage.writeObject('deleted', Readable.from(randomBytes(10)));

      await storage.deleteObject('deleted');

      assert.deepEqual(await storage.listKeys(), ['retained']);
    });

    test('accepts the deletion of an unknown key', async (context) => {
      const storage = await openStorage(context);

      await assert.doesNotReject(storage.deleteObject(randomUUID()));
    });
  });
}
