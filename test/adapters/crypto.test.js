import { crypto } from '../../src/adapters/crypto';

// Follows expo-crypto's Android module, which is the stricter of the two implementations.
jest.mock('expo-crypto', () => {
  const { Buffer } = require('node:buffer');
  const nodeCrypto = require('../fakes/fake-crypto').createFakeCrypto();
  const createKey = (base64) => ({ base64, encoded: async () => base64 });
  const createSealedData = (bytes) => ({
    bytes,
    ivSize: 12,
    tagSize: 16,
    combined: async (format) => (format === 'bytes' ? bytes : Buffer.from(bytes).toString(format)),
  });
  return {
    AESKeySize: { AES256: 256 },
    AESEncryptionKey: {
      generate: async () => createKey(await nodeCrypto.generateKey()),
      import: async (key, encoding) => createKey(Buffer.from(key, encoding).toString('base64')),
    },
    AESSealedData: {
      fromCombined(combined) {
        if (typeof combined === 'string') throw new TypeError('combined must be a ByteArray');
        return createSealedData(combined);
      },
    },
    aesEncryptAsync: async (bytes, key) =>
      createSealedData(await nodeCrypto.encryptBytes(key.base64, bytes)),
    async aesDecryptAsync({ bytes, ivSize }, key) {
      const outputBuffer = new Uint8Array(bytes.length - ivSize);
      outputBuffer.set(await nodeCrypto.decryptBytes(key.base64, bytes));
      return outputBuffer;
    },
  };
});

test.each(['', 'Checking', 'Zoë’s 遺言 🕊️\n'])('decrypts the text %j unchanged', async (text) => {
  const key = await crypto.generateKey();

  const ciphertext = await crypto.encryptText(key, text);

  expect(await crypto.decryptText(key, ciphertext)).toBe(text);
});

test('decrypts bytes without the unused end of the native output buffer', async () => {
  const key = await crypto.generateKey();

  const ciphertext = await crypto.encryptBytes(key, Uint8Array.of(255, 0, 7, 0));

  expect([...(await crypto.decryptBytes(key, ciphertext))]).toEqual([255, 0, 7, 0]);
});

test('rejects a ciphertext that was encrypted with another key', async () => {
  const ciphertext = await crypto.encryptText(await crypto.generateKey(), 'Checking');

  await expect(crypto.decryptText(await crypto.generateKey(), ciphertext)).rejects.toThrow();
});
