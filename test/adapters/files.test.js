import { Buffer } from 'node:buffer';
import { Directory, File, Paths } from 'expo-file-system';
import { files } from '../../src/adapters/files';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const COPY_CHUNK_BYTES = 4 * 1024 * 1024;
const DOWNLOAD = { url: 'https://api.example.test/files/key', extension: 'pdf', onProgress() {} };

// jest-expo replaces the native module with expo-file-system's own in-memory mock.
afterEach(async () => {
  jest.restoreAllMocks();
  await files.clearAccountFiles();
});

function createDirectory(parent, name) {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

test('reads a chunk that ends at the end of the file', async () => {
  const uri = await files.writeTemporaryFile(Uint8Array.of(1, 2, 3, 4), 'bin');

  expect([...(await files.readChunk(uri, 2, 10))]).toEqual([3, 4]);
});

test('reports a size of 0 for a missing file', async () => {
  expect(await files.getSize(new File(Paths.cache, 'missing.pdf').uri)).toBe(0);
});

test('replaces a persistent file', async () => {
  await files.writePersistentFile('offline.a', Uint8Array.of(1));
  await files.writePersistentFile('offline.a', Uint8Array.of(2));

  expect(await files.listPersistentFiles()).toEqual(['offline.a']);
  expect([...(await files.readPersistentFile('offline.a'))]).toEqual([2]);
});

test('keeps persistent files when temporary ones are cleared', async () => {
  await files.writePersistentFile('offline.a', Uint8Array.of(1));
  const uri = await files.writeTemporaryFile('plaintext', 'txt');

  await files.clearTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
  expect(await files.listPersistentFiles()).toEqual(['offline.a']);
});

test.each(['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'uploads', 'ExpoAudio', 'Audio'])(
  "erases the copies in the libraries' cache directory %s with the account",
  async (directoryName) => {
    const file = new File(createDirectory(Paths.cache, directoryName), 'copy');
    file.write('plaintext');

    await files.clearAccountFiles();

    expect(file.exists).toBe(false);
  },
);

test('uploads the file as the multipart field "file"', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 201, body: '' });
  const uri = await files.writeTemporaryFile('content', 'bin');
  const onProgress = jest.fn();

  await files.uploadFile({ url: 'https://api.example.test', uri, fields: { id: 'a' }, onProgress });

  const [, options] = upload.mock.calls[0];
  options.onProgress({ bytesSent: 1, totalBytes: 2 });
  expect(options).toMatchObject({ uploadType: 1, fieldName: 'file', parameters: { id: 'a' } });
  expect(onProgress).toHaveBeenCalledWith(1, 2);
});

test.each([
  ['iOS', 'Unable to download a file: response has status 404'],
  ['Android', 'Unable to download a file: response has status: 404'],
])('reads the status of a refused download on %s', async (_, message) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

  expect(await files.downloadFile(DOWNLOAD)).toEqual({ status: 404, uri: null });
});

test('deletes a partial download', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file) => {
    file.write('half');
    throw new Error('Connection reset');
  });

  await expect(files.downloadFile(DOWNLOAD)).rejects.toThrow('Connection reset');

  expect(download.mock.calls[0][1].exists).toBe(false);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'returns null for a directory picker dismissed with %s',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

    expect(await files.pickDirectory()).toBeNull();
  },
);

test('saves a file of several chunks beside one of the same name', async () => {
  const directory = createDirectory(Paths.document, 'Downloads');
  new File(directory, 'Will.pdf').write('earlier will');
  const bytes = Buffer.alloc(COPY_CHUNK_BYTES + 3, 'abcdefg');
  const uri = await files.writeTemporaryFile(new Uint8Array(bytes), 'pdf');

  const savedName = await files.saveFile(directory, {
    uri,
    fileName: 'Will.pdf',
    mimeType: 'application/pdf',
  });

  expect(savedName).toBe('Will (2).pdf');
  expect(bytes.equals(await new File(directory, savedName).bytes())).toBe(true);
});
