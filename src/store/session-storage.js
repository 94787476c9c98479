const SESSION_KEY = 'session';
const INVITATION_KEY = 'pendingInvitation';
const INSTALLATION_KEY = 'installation';

/** The session's secrets in secure storage. A failure is reported and treated as "nothing stored". */
export function createSessionStorage({ secureStorage, keyValueStorage, crashReporter }) {
  async function readValue(key) {
    try {
      // The iOS keychain outlives an uninstall and app storage does not, so a value without the
      // marker belongs to an earlier installation.
      if (!(await keyValueStorage.getItem(INSTALLATION_KEY))) return null;
      return JSON.parse(await secureStorage.getItem(key));
    } catch (error) {
      crashReporter.captureError(error);
      return null;
    }
  }

  async function writeValue(key, value) {
    try {
      if (!(await keyValueStorage.getItem(INSTALLATION_KEY))) await resetInstallation();
      if (value === null) await secureStorage.removeItem(key);
      else await secureStorage.setItem(key, JSON.stringify(value));
    } catch (error) {
      crashReporter.captureError(error);
    }
  }

  async function resetInstallation() {
    await secureStorage.removeItem(SESSION_KEY);
    await secureStorage.removeItem(INVITATION_KEY);
    await keyValueStorage.setItem(INSTALLATION_KEY, 'true');
  }

  return {
    readSession: () => readValue(SESSION_KEY),
    writeSession: (session) => writeValue(SESSION_KEY, session),
    readPendingInvitation: () => readValue(INVITATION_KEY),
    writePendingInvitation: (token) => writeValue(INVITATION_KEY, token),
  };
}
