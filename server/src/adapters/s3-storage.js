import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { open, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { Client } from 'minio';

import { ObjectNotFoundError } from '../modules/files/storage-errors.js';

const SIGNATURE_LIFETIME_SECONDS = 600;
const IDLE_TIMEOUT_MS = 60_000;

/** Opens a temporary file and unlinks it, so that a crash leaves nothing on disk. */
async function openUnlinkedFile() {
  const filePath = path.join(tmpdir(), `vault-upload-${randomUUID()}`);
  const handle = await open(filePath, 'wx+', 0o600);
  await rm(filePath);
  return handle;
}

async function putFile(signedUrl, handle) {
  const { size } = await handle.stat();
  const transport = signedUrl.startsWith('https:') ? https : http;
  const request = transport.request(signedUrl, {
    method: 'PUT',
    headers: { 'content-length': size },
    timeout: IDLE_TIMEOUT_MS,
  });
  request.on('timeout', () => request.destroy(new Error(`S3 PUT idle for ${IDLE_TIMEOUT_MS} ms`)));
  const [[response]] = await Promise.all([
    once(request, 'response'),
    pipeline(handle.createReadStream({ start: 0 }), request),
  ]);
  response.resume();
  if (response.statusCode !== 200) {
    throw new Error(`S3 PUT returned status ${response.statusCode}`);
  }
}

/** @returns {Promise<import('./storage.js').Storage>} */
export async function createS3Storage({ endpoint, bucket, accessKey, secretKey }) {
  const url = new URL(endpoint);
  const client = new Client({
    endPoint: url.hostname,
    port: url.port ? Number(url.port) : undefined,
    useSSL: url.protocol === 'https:',
    accessKey,
    secretKey,
  });
  if (!(await client.bucketExists(bucket))) {
    throw new Error(`S3_BUCKET "${bucket}" does not exist at S3_ENDPOINT ${url.origin}`);
  }

  // minio's putObject buffers at least 5 MB per part, ignores errors of its source, and leaves an
  // incomplete multipart upload after a crash. One signed PUT from a temporary file is atomic.
  async function writeObject(key, source) {
    const handle = await openUnlinkedFile();
    try {
      await writeFile(handle, source);
      await putFile(
        await client.presignedPutObject(bucket, key, SIGNATURE_LIFETIME_SECONDS),
        handle,
      );
    } finally {
      await handle.close();
    }
  }

  async function readObject(key) {
    try {
      return await client.getObject(bucket, key);
    } catch (error) {
      throw error.code === 'NoSuchKey' ? new ObjectNotFoundError(key, { cause: error }) : error;
    }
  }

  async function listKeys() {
    const objects = await client.listObjectsV2(bucket, '', true).toArray();
    return objects.map((object) => object.name);
  }

  return {
    writeObject,
    readObject,
    deleteObject: (key) => client.removeObject(bucket, key),
    listKeys,
  };
}
