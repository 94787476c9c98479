import { Buffer } from 'node:buffer';
import { NativeModules } from 'react-native';

const SECRET = 'Harbor12345678';

// The real JavaScript SDK runs against this stand-in for its native half, which does the sending.
const nativeSentry = {
  initNativeSdk: jest.fn(async () => true),
  closeNativeSdk: jest.fn(async () => {}),
  captureEnvelope: jest.fn(async () => true),
  addBreadcrumb: jest.fn(),
  clearBreadcrumbs: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  fetchModules: async () => null,
  fetchNativeRelease: async () => ({ id: 'app', version: '1.0.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchNativePackageName: () => 'app',
  fetchNativeDeviceContexts: async () => ({
    user: { id: SECRET },
    contexts: { device: { model: 'Pixel 8', name: SECRET } },
    breadcrumbs: [{ category: 'http', type: 'http', data: { url: `/open?token=${SECRET}` } }],
  }),
};
NativeModules.RNSentry = nativeSentry;

// Without Hermes's rejection tracker the SDK replaces the global Promise.
let rejectionTracker;
global.HermesInternal = {
  hasPromise: () => true,
  enablePromiseRejectionTracker: (tracker) => (rejectionTracker = tracker),
};

// The SDK chains to the previous handler, which by default throws the error again.
global.ErrorUtils.setGlobalHandler(jest.fn());

// The SDK looks up its native module on import, and starts an interval that is never cleared.
jest.useFakeTimers();
const Sentry = require('@sentry/react-native');
const { createCrashReporter } = require('../../src/adapters/crash-reporter');

function createConfiguredReporter() {
  return createCrashReporter({ dsn: 'https://key@sentry.example.test/1' });
}

/** Returns every envelope that the SDK has handed over for sending, as one string. */
async function readSentText() {
  await jest.advanceTimersByTimeAsync(100);
  const envelopes = nativeSentry.captureEnvelope.mock.calls;
  return envelopes.map(([base64]) => Buffer.from(base64, 'base64').toString()).join('');
}

async function readSentEvent() {
  const [, , payload] = (await readSentText()).split('\n');
  return JSON.parse(payload);
}

beforeEach(() => {
  jest.clearAllMocks();
  // Development builds of the SDK ask Metro to symbolicate each stack.
  jest.replaceProperty(global, '__DEV__', false);
  Sentry.getIsolationScope().clear();
  Sentry.setCurrentClient(undefined);
});

test('sends the type, code and stack of an error', async () => {
  const error = Object.assign(new TypeError('x'), { code: 'file_damaged' });

  createConfiguredReporter().captureError(error);

  const { exception, tags } = await readSentEvent();
  expect(exception.values[0].type).toBe('TypeError');
  expect(exception.values[0].stacktrace.frames).not.toHaveLength(0);
  expect(tags).toEqual({ error_code: 'file_damaged' });
});

test('sends only the method, route and status of a failed call', async () => {
  const crashReporter = createConfiguredReporter();
  const failedCall = { method: 'PUT', route: '/entries/:id', status: 500 };

  crashReporter.addFailedCall({ ...failedCall, token: SECRET });
  crashReporter.captureError(new Error('x'));

  const { breadcrumbs } = await readSentEvent();
  expect(breadcrumbs.map(({ data }) => data)).toEqual([failedCall]);
});

test.each([
  ['its message', () => new SyntaxError(`Unexpected token in {"accountRef":"${SECRET}"`)],
  ['a message line that looks like a frame', () => new Error(`x\n at ${SECRET} (notes.js:1:2)`)],
  ['a message line that is a link', () => new Error(`x\nhttps://example.test/${SECRET}:1:2`)],
  ['its cause', () => new Error('x', { cause: new Error(SECRET) })],
  ['its properties', () => Object.assign(new Error('x'), { code: SECRET, token: SECRET })],
  ['a thrown string', () => SECRET],
  ['a thrown object', () => ({ name: SECRET, title: SECRET, [SECRET]: true })],
])('sends an error without the vault text in %s', async (_description, createError) => {
  createConfiguredReporter().captureError(createError());

  const sentText = await readSentText();
  expect(sentText).toContain('"exception"');
  expect(sentText).not.toContain(SECRET);
});

test('sends nothing that was written to the console', async () => {
  jest.spyOn(console, 'info').mockImplementation(() => {});
  const crashReporter = createConfiguredReporter();

  console.info(SECRET);
  crashReporter.captureError(new Error('x'));

  expect((await readSentEvent()).breadcrumbs ?? []).toEqual([]);
});

test('keeps the model from the native device context, and drops its name', async () => {
  createConfiguredReporter().captureError(new Error('x'));

  expect((await readSentEvent()).contexts.device).toEqual({ model: 'Pixel 8' });
});

test('reports an unhandled error', async () => {
  createConfiguredReporter();

  global.ErrorUtils.getGlobalHandler()(new RangeError(SECRET), false);

  const { exception } = await readSentEvent();
  expect(exception.values).toMatchObject([{ type: 'RangeError', value: '[message removed]' }]);
});

test('reports an unhandled promise rejection', async () => {
  createConfiguredReporter();

  rejectionTracker.onUnhandled(1, new RangeError(SECRET));

  const { exception } = await readSentEvent();
  expect(exception.values).toMatchObject([{ type: 'RangeError', value: '[message removed]' }]);
});

test('turns off the native crash handler, whose events cannot be filtered', () => {
  createConfiguredReporter();

  expect(nativeSentry.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ enableNativeCrashHandling: false }),
  );
});

test('stays silent when sending fails', async () => {
  const consoleError = jest.spyOn(console, 'error');
  nativeSentry.captureEnvelope.mockRejectedValueOnce(new Error('Network is unreachable'));

  createConfiguredReporter().captureError(new Error('x'));
  await readSentText();

  expect(nativeSentry.captureEnvelope).toHaveBeenCalledTimes(1);
  expect(consoleError).not.toHaveBeenCalled();
});

test('sends nothing without a DSN', async () => {
  createCrashReporter({ dsn: undefined }).captureError(new Error('x'));

  expect(await readSentText()).toBe('');
});
