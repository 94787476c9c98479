import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'minio';

/** Creates a directory that is removed when the test of `context` ends. */
export async function createTemporaryDirectory(context) {
  const directory = await mkdtemp(path.join(tmpdir(), 'vault-test-'));
  context.after(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Creates an empty bucket in the disposable store at S3_ENDPOINT and returns its settings. */
export async function createTemporaryBucket() {
  const { S3_ENDPOINT: endpoint, S3_ACCESS_KEY: accessKey, S3_SECRET_KEY: secretKey } = process.env;
  const url = new URL(endpoint);
  const bucket = `vault-test-${randomUUID()}`;
  await new Client({
    endPoint: url.hostname,
    port: Number(url.port),
    useSSL: url.protocol === 'https:',
    accessKey,
    secretKey,
  }).makeBucket(bucket);
  return { endpoint, bucket, accessKey, secretKey };
}
