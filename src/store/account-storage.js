const KEY_PREFIX = 'account/';

/**
 * Encrypted JSON values of the signed-in account. Operations run in the order of their calls.
 * A storage failure is reported and never thrown: `read` then returns null and `write` false.
 */
export function createAccountStorage({ keyValueStorage, crypto, crashReporter }) {
  let encryptionKey = null;
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation, failureResult) {
    lastOperation = lastOperation.then(operation).catch((error) => {
      crashReporter.captureError(error);
      return failureResult;
    });
    return lastOperation;
  }

  async function readKeys() {
    const storedKeys = await keyValueStorage.getAllKeys();
    return storedKeys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length));
  }

  function removeMatching(isMatch) {
    return enqueueOperation(async () => {
      const keys = (await readKeys()).filter(isMatch);
      if (keys.length > 0) await keyValueStorage.multiRemove(keys.map((key) => KEY_PREFIX + key));
    });
  }

  return {
    open(key) {
      encryptionKey = key;
    },

    /** Removes every value. Writes are ignored until the next `open`. */
    erase() {
      encryptionKey = null;
      return removeMatching(() => true);
    },

    read(key) {
      return enqueueOperation(async () => {
        const ciphertext = await keyValueStorage.getItem(KEY_PREFIX + key);
        if (!ciphertext || !encryptionKey) return null;
        return JSON.parse(await crypto.decryptText(encryptionKey, ciphertext));
      }, null);
    },

    write(key, value) {
      const keyAtCall = encryptionKey;
      return enqueueOperation(async () => {
        if (!keyAtCall) return false;
        const ciphertext = await crypto.encryptText(keyAtCall, JSON.stringify(value));
        await keyValueStorage.setItem(KEY_PREFIX + key, ciphertext);
        return true;
      }, false);
    },

    remove: (key) => enqueueOperation(() => keyValueStorage.removeItem(KEY_PREFIX + key)),
    removeMatching,
    listKeys: () => enqueueOperation(readKeys, []),
    encryptBytes: (bytes) => crypto.encryptBytes(encryptionKey, bytes),
    decryptBytes: (bytes) => crypto.decryptBytes(encryptionKey, bytes),
  };
}
