import { Buffer } from 'node:buffer';
import http from 'node:http';

const BOUNDARY = 'fake-upload-boundary';

export function createMultipartBody(fields, fileBytes) {
  const createPartHeader = (disposition) =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${createPartHeader(`name="${name}"`)}${value}\r\n`,
  );
  const body = Buffer.concat([
    Buffer.from(fieldParts.join('') + createPartHeader('name="file"; filename="upload"')),
    fileBytes,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
  const headers = {
    'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`,
    'Content-Length': body.length,
  };
  return { body, headers };
}

/** Opens an HTTP request that the caller writes and ends; `response` has `{ status, bytes }`. */
export function openRequest({ method, url, headers, signal }) {
  const request = http.request(url, { method, headers, agent: false });
  const abortRequest = () => request.destroy(new Error(`${method} request was aborted`));
  const response = new Promise((resolve, reject) => {
    request.on('error', reject);
    request.on('response', (message) => {
      const chunks = [];
      message.on('data', (chunk) => chunks.push(chunk));
      message.on('error', reject);
      message.on('end', () =>
        resolve({ status: message.statusCode, bytes: Buffer.concat(chunks) }),
      );
    });
  });
  if (signal.aborted) abortRequest();
  signal.addEventListener('abort', abortRequest);
  return { request, response };
}
