import { createDirectoryStorage } from './directory-storage.js';
import { createS3Storage } from './s3-storage.js';

/**
 * @typedef {object} Storage
 * @property {(key: string, source: import('node:stream').Readable) => Promise<void>} writeObject
 *   Resolves once the object is durable. Leaves no object if `source` fails.
 * @property {(key: string) => Promise<import('node:stream').Readable>} readObject
 *   Rejects with ObjectNotFoundError if `key` does not exist.
 * @property {(key: string) => Promise<void>} deleteObject Also resolves if `key` does not exist.
 * @property {() => Promise<string[]>} listKeys
 */

/** @returns {Promise<Storage>} */
export function createStorage({ directory, s3 }) {
  return s3 ? createS3Storage(s3) : createDirectoryStorage(directory);
}
