import { once } from 'node:events';
import { finished } from 'node:stream/promises';
import { desc, eq, lte, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { decryptFile, encryptFile, FileAuthenticationError } from '../../crypto/file-encryption.js';
import { fileDeletions } from '../../db/schema/files.js';
import { ApiError } from '../../errors.js';
import { ObjectNotFoundError } from './storage-errors.js';

const DELETIONS_PER_REQUEST = 32;
const DELETION_CONCURRENCY = 4;

/** @typedef {{storageKey: string, vaultKey: import('node:crypto').KeyObject}} StoredFile */

/** Encrypted files in `storage`. It checks no access: callers read the owning record first. */
export function createFileStore({ storage, database, logger }) {
  function toApiError(error, storageKey) {
    if (error instanceof ApiError) return error;
    logger.error({ err: error, storageKey }, 'File storage operation failed');
    return error instanceof FileAuthenticationError || error instanceof ObjectNotFoundError
      ? new ApiError('file_damaged', 'stored file is missing or failed authentication')
      : new ApiError('service_unavailable', 'file storage is unavailable');
  }

  /** @param {StoredFile} file */
  async function writeFile(file, chunks) {
    try {
      await storage.writeObject(file.storageKey, encryptFile(chunks, file));
    } catch (error) {
      throw toApiError(error, file.storageKey);
    }
  }

  /**
   * Resolves once the first chunk is authenticated, while an error can still set the HTTP status.
   * @param {StoredFile} file
   */
  async function openFile(file) {
    try {
      const plaintext = decryptFile(await storage.readObject(file.storageKey), file);
      await once(plaintext, 'readable');
      // Also keeps an error that precedes the consumer's listener from ending the process.
      return plaintext.on('error', (err) => {
        logger.warn({ err, storageKey: file.storageKey }, 'File read ended early');
      });
    } catch (error) {
      throw toApiError(error, file.storageKey);
    }
  }

  /** @param {StoredFile} file */
  async function readFile(file) {
    try {
      return Buffer.concat(await (await openFile(file)).toArray());
    } catch (error) {
      throw toApiError(error, file.storageKey);
    }
  }

  /** Authenticates the whole of `file`. Rejects if storage is unavailable. */
  async function isFileIntact(file) {
    try {
      await finished((await openFile(file)).resume());
      return true;
    } catch (error) {
      const apiError = toApiError(error, file.storageKey);
      if (apiError.code === 'file_damaged') return false;
      throw apiError;
    }
  }

  async function deleteQueuedFile({ storageKey }) {
    try {
      await storage.deleteObject(storageKey);
      await database.ownerDb.delete(fileDeletions).where(eq(fileDeletions.storageKey, storageKey));
    } catch (error) {
      logger.error({ err: error, storageKey }, 'File stays queued for deletion');
    }
  }

  /**
   * Deletes up to `maxCount` due objects, latest first, so that a request removes its own files and
   * leaves a backlog to the clean-up job. Never rejects: that job retries.
   */
  async function deleteQueuedFiles(maxCount = DELETIONS_PER_REQUEST) {
    try {
      const dueRows = await database.ownerDb
        .select()
        .from(fileDeletions)
        .where(lte(fileDeletions.dueAt, sql`now()`))
        .orderBy(desc(fileDeletions.dueAt))
        .limit(maxCount);
      await pLimit(DELETION_CONCURRENCY).map(dueRows, deleteQueuedFile);
    } catch (error) {
      logger.error({ err: error }, 'Cannot read the file deletion queue');
    }
  }

  /**
   * Deletes the object of an upload unless its record was committed. The reservation decides that,
   * because a commit can succeed although its connection reports an error.
   */
  async function discardUpload(storageKey) {
    try {
      await database.ownerDb
        .update(fileDeletions)
        .set({ dueAt: sql`now()` })
        .where(eq(fileDeletions.storageKey, storageKey));
    } catch (error) {
      logger.error({ err: error, storageKey }, 'Upload stays reserved until its deadline');
    }
    await deleteQueuedFiles();
  }

  return { writeFile, openFile, readFile, isFileIntact, deleteQueuedFiles, discardUpload };
}
