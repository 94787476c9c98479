import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { ObjectNotFoundError } from '../../src/modules/files/storage-errors.js';

/** @returns {import('../../src/adapters/storage.js').Storage} */
export function createMemoryStorage() {
  const objects = new Map();
  return {
    async writeObject(key, source) {
      objects.set(key, await buffer(source));
    },
    async readObject(key) {
      if (!objects.has(key)) throw new ObjectNotFoundError(key);
      return Readable.from([objects.get(key)], { objectMode: false });
    },
    async deleteObject(key) {
      objects.delete(key);
    },
    async listKeys() {
      return [...objects.keys()];
    },
  };
}
