import { randomBytes } from 'node:crypto';
import { trackRequests, waitForIdle } from './wait-for-idle.js';

const SETTINGS_KEY = 'preview-settings';
const ACTION_TIMEOUT_MS = 20_000;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const PHONE_INSETS = { top: 47, bottom: 34 };

/** The entries that the preview's storage stand-ins hold after `user` has signed in. */
function createSessionItems({ token, user }) {
  const encryptionKey = randomBytes(32).toString('base64');
  return [
    { name: 'key-value/installation', value: 'true' },
    { name: 'secure/session', value: JSON.stringify({ token, user, encryptionKey }) },
  ];
}

function createStorageState(user, settings) {
  const value = JSON.stringify({ apiUrl: process.env.TEST_API_URL, ...settings });
  const localStorage = [{ name: SETTINGS_KEY, value }, ...(user ? createSessionItems(user) : [])];
  return { cookies: [], origins: [{ origin: process.env.TEST_PREVIEW_URL, localStorage }] };
}

/**
 * Opens the app on a new emulated phone and returns its Playwright page.
 *
 * `user` is a result of createUser(); without it the app is signed out. `settings` steers the
 * stand-ins (dev/app/preview-settings.js). The other options are those of a Playwright context.
 */
export async function openApp(browser, { user, path = '/', settings, ...contextOptions } = {}) {
  const context = await browser.newContext({
    baseURL: process.env.TEST_PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    storageState: createStorageState(user, settings),
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  trackRequests(page);
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  await goToPath(page, path);
  return page;
}

/** Restarts the app at `path`, keeping what the phone has stored. */
export async function goToPath(page, path) {
  await page.goto(path);
  await page.waitForFunction(() => document.body.innerText.trim() !== '');
  await waitForIdle(page);
}

export function updatePreviewSettings(page, changes) {
  return page.evaluate(
    ([key, newSettings]) => {
      const settings = { ...JSON.parse(localStorage.getItem(key)), ...newSettings };
      localStorage.setItem(key, JSON.stringify(settings));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    [SETTINGS_KEY, changes],
  );
}

/** Cuts the app off from the API, or reconnects it. The state survives goToPath(). */
export async function setOffline(page, isOffline) {
  const urlPattern = `${process.env.TEST_API_URL}/**`;
  if (isOffline) {
    await page.route(urlPattern, (route) => route.abort('internetdisconnected'));
  } else {
    await page.unroute(urlPattern);
  }
  await updatePreviewSettings(page, { isOffline });
}
