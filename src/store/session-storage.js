const SECRET_KEYS = ['session', 'pendingInvitationToken', 'pendingChallenge'];
const INSTALLATION_KEY = 'installation';

/** JSON values in secure storage. A failure is reported, and reads as "nothing stored". */
export function createSessionStorage({ secureStorage, keyValueStorage, crashReporter }) {
  // The iOS keychain outlives an uninstall and app storage does not, so a secret without this
  // marker belongs to an earlier installation.
  const hasInstallationMarker = () => keyValueStorage.getItem(INSTALLATION_KEY);

  async function resetInstallation() {
    await Promise.all(SECRET_KEYS.map((key) => secureStorage.removeItem(key)));
    await keyValueStorage.setItem(INSTALLATION_KEY, 'true');
  }

  return {
    async read(key) {
      try {
        if (!(await hasInstallationMarker())) return null;
        return JSON.parse(await secureStorage.getItem(key));
      } catch (error) {
        crashReporter.captureError(error);
        return null;
      }
    },

    /** A `value` of null removes the key. */
    async write(key, value) {
      try {
        if (value === null) return await secureStorage.removeItem(key);
        if (!(await hasInstallationMarker())) await resetInstallation();
        await secureStorage.setItem(key, JSON.stringify(value));
      } catch (error) {
        crashReporter.captureError(error);
      }
    },
  };
}
