import { ApiError, createResponseError } from '../utils/api-error';
import { FILE_HEADER_BYTES, getFileExtension, isMarkup } from '../utils/file-types';

const IDLE_TIMEOUT_MS = 15_000;
// Progress counts bytes handed to the system, whose send buffer still has to drain on a slow link.
const RESPONSE_TIMEOUT_MS = 60_000;

// The device's downloader exposes the status of a refusal, but not its body.
const DOWNLOAD_ERROR_CODES = {
  401: 'session_invalid',
  403: 'access_removed',
  404: 'not_found',
  422: 'file_damaged',
  429: 'rate_limited',
};

/** Runs `transfer({ signal, onProgress })`, and aborts it after an interval without progress. */
async function runWithIdleTimeout(transfer, { signal, onProgress }) {
  const controller = new AbortController();
  let errorCode = 'offline';
  let timer;

  function abortTransfer(code) {
    errorCode = code;
    controller.abort();
  }

  function restartTimer(timeoutMs) {
    clearTimeout(timer);
    timer = setTimeout(() => abortTransfer('timeout'), timeoutMs);
  }

  function reportProgress(loadedBytes, totalBytes) {
    const isTotalKnown = totalBytes > 0;
    restartTimer(isTotalKnown && loadedBytes >= totalBytes ? RESPONSE_TIMEOUT_MS : IDLE_TIMEOUT_MS);
    onProgress?.({ loadedBytes, totalBytes: isTotalKnown ? totalBytes : null });
  }

  if (signal.aborted) throw new ApiError('cancelled');
  const cancelTransfer = () => abortTransfer('cancelled');
  signal.addEventListener('abort', cancelTransfer);
  restartTimer(IDLE_TIMEOUT_MS);
  try {
    return await transfer({ signal: controller.signal, onProgress: reportProgress });
  } catch {
    throw new ApiError(errorCode);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', cancelTransfer);
  }
}

function getRequestOptions({ apiClient, sessionStore }, path) {
  return {
    url: apiClient.getUri({ url: path }),
    headers: { Authorization: `Bearer ${sessionStore.getState().token}` },
  };
}

function toFormFields(fields) {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== null && value !== undefined)
      .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Posts `fields` and the file at `uri` as multipart, and resolves with the stored record.
 * Every failure rejects with an ApiError, whose code is `cancelled` after `signal` aborts.
 */
export async function uploadFile(runtime, { path, uri, fields, ...options }) {
  const request = { ...getRequestOptions(runtime, path), uri, fields: toFormFields(fields) };
  const { status, body } = await runWithIdleTimeout(
    (controls) => runtime.adapters.files.uploadFile({ ...request, ...controls }),
    options,
  );
  const record = parseJsonOrNull(body);
  // A captive portal answers 200 too, so only the record itself proves that the file is stored.
  if (status >= 300 || record?.id !== fields.id) throw createResponseError(status, record);
  return record;
}

/** Resolves with the URI of a temporary file, which the caller deletes. Fails as `uploadFile`. */
export async function downloadFile(runtime, { path, mimeType, ...options }) {
  const { files } = runtime.adapters;
  const request = { ...getRequestOptions(runtime, path), extension: getFileExtension(mimeType) };
  const { status, uri } = await runWithIdleTimeout(
    (controls) => files.downloadFile({ ...request, ...controls }),
    options,
  );
  if (!uri) throw createResponseError(status, { code: DOWNLOAD_ERROR_CODES[status] });
  // The API never serves markup as a file; a captive portal answers every request with it.
  if (isMarkup(await files.readChunk(uri, 0, FILE_HEADER_BYTES))) {
    await files.deleteFile(uri);
    throw new ApiError('offline');
  }
  return uri;
}
