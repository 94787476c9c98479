import { appState } from '../../../src/adapters/app-state';
import { audio } from '../../../src/adapters/audio';
import { clipboard } from '../../../src/adapters/clipboard';
import { crypto } from '../../../src/adapters/crypto';
import { KeepAwake } from '../../../src/adapters/KeepAwake';
import { linking } from '../../../src/adapters/linking';
import { createPdfViewer } from '../../../src/adapters/pdf-viewer/create-pdf-viewer';
import { scanner } from '../../../src/adapters/scanner';
import { browserBiometrics } from './browser-biometrics';
import { createBrowserDisplay } from './browser-display';
import { browserFiles } from './browser-files';
import { browserNetwork } from './browser-network';
import { browserPickers } from './browser-pickers';
import { createBrowserStorage } from './browser-storage';
import { BrowserDatePicker } from './BrowserDatePicker';

async function doNothing() {}

/** A device adapter is used as it is wherever its library has a working browser build. */
export function createBrowserAdapters() {
  return {
    appState,
    audio,
    clipboard,
    crypto,
    KeepAwake,
    scanner,
    biometrics: browserBiometrics,
    crashReporter: { captureError: (error) => console.error(error), addFailedCall: doNothing },
    DatePicker: BrowserDatePicker,
    device: { name: 'Browser preview' },
    display: createBrowserDisplay(),
    files: browserFiles,
    haptics: { notifySelection: doNothing, notifySuccess: doNothing, notifyError: doNothing },
    keyValueStorage: createBrowserStorage('key-value/'),
    linking: { ...linking, openSettings: doNothing },
    network: browserNetwork,
    PdfViewer: createPdfViewer(browserFiles),
    pickers: browserPickers,
    screenPrivacy: { enable: doNothing, disable: doNothing },
    secureStorage: createBrowserStorage('secure/'),
  };
}
