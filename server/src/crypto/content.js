import { decrypt, encrypt } from './cipher.js';

/** Encrypts everything that a person typed into one row, bound to that table and row id. */
export function encryptContent(vaultKey, tableName, rowId, content) {
  // PostgreSQL returns a uuid in lowercase, whatever case it was written in.
  const associatedData = `${tableName}:${rowId.toLowerCase()}`;
  return encrypt(vaultKey, Buffer.from(JSON.stringify(content)), associatedData);
}

/** @returns {object | null} null when the stored value is damaged. */
export function decryptContent(vaultKey, tableName, rowId, value) {
  const plaintext = decrypt(vaultKey, value, `${tableName}:${rowId}`);
  return plaintext && JSON.parse(plaintext.toString());
}
