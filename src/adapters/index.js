import { appState } from './app-state';
import { audio } from './audio';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { createCrashReporter } from './crash-reporter';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { device } from './device';
import { display } from './display';
import { files } from './files';
import { haptics } from './haptics';
import { KeepAwake } from './KeepAwake';
import { keyValueStorage } from './key-value-storage';
import { linking } from './linking';
import { network } from './network';
import { createPdfViewer } from './pdf-viewer/create-pdf-viewer';
import { pickers } from './pickers';
import { scanner } from './scanner';
import { screenPrivacy } from './screen-privacy';
import { secureStorage } from './secure-storage';

/** Crash reports are off unless `sentryDsn` is given. */
export function createDeviceAdapters({ sentryDsn } = {}) {
  return {
    crashReporter: createCrashReporter({ dsn: sentryDsn }),
    appState,
    audio,
    biometrics,
    clipboard,
    crypto,
    DatePicker,
    device,
    display,
    files,
    haptics,
    KeepAwake,
    keyValueStorage,
    linking,
    network,
    PdfViewer: createPdfViewer(files),
    pickers,
    scanner,
    screenPrivacy,
    secureStorage,
  };
}
