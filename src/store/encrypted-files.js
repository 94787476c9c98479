/** Files that stay on the phone, encrypted with the account's key, under names with `prefix`. */
export function createEncryptedFiles({ adapters: { files }, accountStorage }, prefix) {
  return {
    /** Stores the content of the temporary file at `uri`, and leaves that file in place. */
    async write(name, uri) {
      const ciphertext = await accountStorage.encryptBytes(await files.readBytes(uri));
      await files.writePersistentFile(prefix + name, ciphertext);
    },

    /** Resolves with the URI of a decrypted temporary copy, which the caller deletes. */
    async decrypt(name, extension) {
      const ciphertext = await files.readPersistentFile(prefix + name);
      return files.writeTemporaryFile(await accountStorage.decryptBytes(ciphertext), extension);
    },

    remove: (name) => files.deletePersistentFile(prefix + name),

    async listNames() {
      const names = await files.listPersistentFiles();
      return names
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length));
    },
  };
}
