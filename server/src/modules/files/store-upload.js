import { sql } from 'drizzle-orm';
import { callFunction } from '../../db/queries.js';
import { ApiError } from '../../errors.js';
import { HEADER_BYTE_COUNT } from './content-type.js';

async function readHeader(chunkIterator) {
  const chunks = [];
  let byteCount = 0;
  while (byteCount < HEADER_BYTE_COUNT) {
    const { done, value } = await chunkIterator.next();
    if (done) break;
    chunks.push(value);
    byteCount += value.length;
  }
  return Buffer.concat(chunks);
}

async function writeUpload({ server, fileChunks }, file, { detectType, verifyFile }) {
  const header = await readHeader(fileChunks);
  if (header.length === 0) throw new ApiError('file_empty', 'file has 0 bytes');
  const mimeType = await detectType(header);
  if (!mimeType) throw new ApiError('file_type_unsupported', 'file content has no accepted type');

  let sizeBytes = header.length;
  async function* generateChunks() {
    yield header;
    for await (const chunk of fileChunks) {
      sizeBytes += chunk.length;
      yield chunk;
    }
  }
  await server.fileStore.writeFile(file, generateChunks());
  await verifyFile?.(file, mimeType);
  return { storageKey: file.storageKey, mimeType, sizeBytes };
}

/**
 * Stores the file of a request that was parsed with `uploadRouteOptions`, and creates its record.
 * One short transaction runs before the transfer and one after it, so none waits for the client.
 *
 * @param {object} steps
 * @param {(tx: object) => Promise<void>} steps.checkAccess Refuses before any byte is stored.
 * @param {(header: Buffer) => Promise<string | null>} steps.detectType
 * @param {(file: object, mimeType: string) => Promise<void>} [steps.verifyFile]
 * @param {(tx: object, fileColumns: object) => Promise<object>} steps.createRecord Idempotent by id.
 */
export async function storeUpload(request, steps) {
  const { keyring, fileStore } = request.server;
  const file = await request.runTransaction(async (tx) => {
    await steps.checkAccess(tx);
    const vaultKey = await keyring.getVaultKey(tx, request.body.vaultId);
    const [{ reserveStorageKey }] = await callFunction(tx, sql`reserve_storage_key()`);
    return { vaultKey, storageKey: reserveStorageKey };
  });

  let isClaimed = false;
  try {
    const fileColumns = await writeUpload(request, file, steps);
    const record = await request.runTransaction(async (tx) => {
      const storedRecord = await steps.createRecord(tx, fileColumns);
      if (storedRecord.storageKey === file.storageKey) {
        await callFunction(tx, sql`claim_storage_key(${file.storageKey})`);
      }
      return storedRecord;
    });
    // A retried upload gets the record of the first attempt, which has another storageKey.
    isClaimed = record.storageKey === file.storageKey;
    return record;
  } finally {
    if (!isClaimed) await fileStore.discardUpload(file.storageKey);
  }
}
