import { downloadFile, uploadFile } from '../../src/services/file-transfers';
import { createFakeAdapters } from '../fakes';

const RECORD = { id: 'document-id' };
const PORTAL_PAGE = '<!DOCTYPE html><title>Hospital guest network</title>';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTransferRuntime() {
  return {
    adapters: createFakeAdapters(),
    apiClient: { getUri: ({ url }) => `https://api.example.test${url}` },
    sessionStore: { getState: () => ({ token: 'token' }) },
  };
}

/** Starts an upload whose progress and response the test supplies. */
function startUpload(signal = new AbortController().signal) {
  const runtime = createTransferRuntime();
  const transfer = {};
  runtime.adapters.files.uploadFile = (options) =>
    new Promise((resolve, reject) => {
      Object.assign(transfer, options, { respond: resolve });
      options.signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  const result = uploadFile(runtime, { path: '/documents', uri: 'file', fields: RECORD, signal });
  return { transfer, result };
}

function startDownload(status, body) {
  const runtime = createTransferRuntime();
  const { files } = runtime.adapters;
  files.downloadFile = async () => ({ status, uri: body ? files.addTemporaryFile(body) : null });
  return downloadFile(runtime, { path: '/files/key', signal: new AbortController().signal });
}

test('completes 20 MB at 1 Mbit/s', async () => {
  const { transfer, result } = startUpload();

  for (let sentBytes = 0; sentBytes < 20_000_000; sentBytes += 125_000) {
    transfer.onProgress(sentBytes, 20_000_000);
    jest.advanceTimersByTime(1000);
  }
  transfer.respond({ status: 201, body: JSON.stringify(RECORD) });

  await expect(result).resolves.toEqual(RECORD);
});

test('times out after 15 s without progress', async () => {
  const { transfer, result } = startUpload();
  transfer.onProgress(1, 100);

  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('waits longer for the response once the last byte is in the send buffer', () => {
  const { transfer } = startUpload();
  transfer.onProgress(100, 100);

  jest.advanceTimersByTime(30_000);

  expect(transfer.signal.aborted).toBe(false);
});

test('tells a cancellation from a failure', async () => {
  const controller = new AbortController();
  const { result } = startUpload(controller.signal);

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

test("does not take a captive portal's page for a stored upload", async () => {
  const { transfer, result } = startUpload();

  transfer.respond({ status: 200, body: PORTAL_PAGE });

  await expect(result).rejects.toMatchObject({ code: 'service_unavailable' });
});

test("does not take a captive portal's page for a downloaded file", async () => {
  await expect(startDownload(200, PORTAL_PAGE)).rejects.toMatchObject({ code: 'offline' });
});

test.each([
  [404, 'not_found'],
  [422, 'file_damaged'],
  [502, 'service_unavailable'],
])('maps download status %d to %s', async (status, code) => {
  await expect(startDownload(status)).rejects.toMatchObject({ code });
});
