import { constants } from 'node:fs';
import { access, mkdir, open, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ObjectNotFoundError } from '../modules/files/storage-errors.js';

/** @returns {Promise<import('./storage.js').Storage>} */
export async function createDirectoryStorage(directory) {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await access(directory, constants.R_OK | constants.W_OK);

  function getObjectPath(key) {
    if (!/^[\w-]+$/.test(key)) {
      throw new TypeError('key must contain only letters, digits, "_" and "-"');
    }
    return path.join(directory, key);
  }

  // A created or removed directory entry survives power loss only after fsync on the directory.
  async function syncDirectory() {
    if (process.platform === 'win32') return;
    const handle = await open(directory, 'r');
    try {
      await handle.sync();
    } finally {
      await handle.close();
    }
  }

  async function writeObject(key, source) {
    const objectPath = getObjectPath(key);
    const handle = await open(objectPath, 'w', 0o600);
    try {
      await writeFile(handle, source);
      await handle.sync();
    } catch (error) {
      await rm(objectPath, { force: true });
      throw error;
    } finally {
      await handle.close();
    }
    await syncDirectory();
  }

  async function readObject(key) {
    try {
      const handle = await open(getObjectPath(key), 'r');
      return handle.createReadStream();
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
      // A missing directory is an outage, not a lost object.
      await access(directory);
      throw new ObjectNotFoundError(key, { cause: error });
    }
  }

  async function deleteObject(key) {
    // `force` would report success for an object whose volume is unavailable.
    await access(directory);
    await rm(getObjectPath(key), { force: true });
    await syncDirectory();
  }

  return { writeObject, readObject, deleteObject, listKeys: () => readdir(directory) };
}
