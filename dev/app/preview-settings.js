const STORAGE_KEY = 'preview-settings';

/**
 * Reads the JSON that steers the browser stand-ins. The browser tests write it to localStorage.
 *
 * @returns {{ apiUrl?: string, isOffline?: boolean, fontScale?: number,
 *   biometrics?: 'accept' | 'reject' }} `biometrics` is absent on a device without a passcode.
 */
export function readPreviewSettings() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
}

/** A writer in the same tab must dispatch the storage event itself. */
export function subscribeToPreviewSettings(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
