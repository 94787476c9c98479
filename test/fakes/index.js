import { createFakeAppState } from './fake-app-state';
import { createFakeAudio } from './fake-audio';
import { createFakeBiometrics } from './fake-biometrics';
import { createFakeCrashReporter } from './fake-crash-reporter';
import { createFakeCrypto } from './fake-crypto';
import { createFakeFiles } from './fake-files';
import { createFakeHttpAdapter, createFakeNetwork } from './fake-network';
import { createFakePdfViewer } from './fake-pdf-viewer';
import { createFakePickers } from './fake-pickers';
import { createFakeScanner } from './fake-scanner';
import { createFakeKeyValueStorage, createFakeSecureStorage } from './fake-storage';
import { FakeDatePicker } from './FakeDatePicker';

/** Returns the adapters of one new fake device. Passing them to a new runtime restarts the app. */
export function createFakeAdapters() {
  const network = createFakeNetwork();
  const files = createFakeFiles({ network });
  return {
    network,
    files,
    audio: createFakeAudio({ files }),
    pickers: createFakePickers({ files }),
    scanner: createFakeScanner({ files }),
    PdfViewer: createFakePdfViewer({ files }),
    httpAdapter: createFakeHttpAdapter(network),
    secureStorage: createFakeSecureStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    crypto: createFakeCrypto(),
    appState: createFakeAppState(),
    biometrics: createFakeBiometrics(),
    crashReporter: createFakeCrashReporter(),
    screenPrivacy: { enable: jest.fn(async () => {}), disable: jest.fn(async () => {}) },
    clipboard: { copyText: jest.fn(async () => {}) },
    linking: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    haptics: { notifySelection: jest.fn(), notifySuccess: jest.fn(), notifyError: jest.fn() },
    display: { useFontScale: jest.fn(() => 1) },
    device: { name: 'Test phone' },
    KeepAwake: () => null,
    DatePicker: FakeDatePicker,
  };
}
