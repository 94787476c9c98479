import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { getUniqueFileName } from '../utils/file-names';

const COPY_CHUNK_BYTES = 4 * 1024 * 1024;
const PERSISTENT_DIRECTORY_NAME = 'vault-files';
const TEMPORARY_DIRECTORY_NAME = 'vault-temporary';
// Cache directories in which expo-file-system (multipart bodies on iOS), the pickers and the
// image manipulator leave plaintext copies.
const LIBRARY_DIRECTORY_NAMES = ['uploads', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];
// expo-audio's cache directory on iOS and on Android.
const RECORDING_DIRECTORY_NAMES = ['ExpoAudio', 'Audio'];
// The code of a dismissed directory picker on iOS and on Android.
const PICKER_CANCELLED_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
// A rejected download exposes its HTTP status only in the exception message.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

function ensureDirectory(parent, name) {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

function deleteCacheDirectories(names) {
  names.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
}

// Persistent files are addressed by name, since an iOS update changes the absolute path.
function getPersistentFile(name) {
  return new File(ensureDirectory(Paths.document, PERSISTENT_DIRECTORY_NAME), name);
}

function getNewTemporaryFile(extension) {
  const directory = ensureDirectory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  return new File(directory, `${randomUUID()}.${extension}`);
}

async function copyInChunks(source, destination) {
  for (let offset = 0; offset < source.size; offset += COPY_CHUNK_BYTES) {
    const chunk = await files.readChunk(source.uri, offset, COPY_CHUNK_BYTES);
    destination.write(chunk, { append: offset > 0 });
    // Reads and writes are synchronous, so each chunk yields to the event loop.
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

/**
 * Temporary files hold plaintext and are addressed by URI. Persistent files hold ciphertext that
 * the caller has encrypted, and are addressed by name.
 */
export const files = {
  /** Resolves with 0 for a missing file. */
  async getSize(uri) {
    return new File(uri).size ?? 0;
  },

  readBytes(uri) {
    return new File(uri).bytes();
  },

  /** Returns fewer than `length` bytes at the end of the file. */
  async readChunk(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  /** @param {Uint8Array | string} content */
  async writeTemporaryFile(content, extension) {
    const file = getNewTemporaryFile(extension);
    file.write(content);
    return file.uri;
  },

  async deleteFile(uri) {
    deleteIfExists(new File(uri));
  },

  /** Writes and then moves, so that a terminated process never leaves half a file under `name`. */
  async writePersistentFile(name, bytes) {
    const partialFile = getNewTemporaryFile('partial');
    partialFile.write(bytes);
    await partialFile.move(getPersistentFile(name), { overwrite: true });
  },

  readPersistentFile(name) {
    return getPersistentFile(name).bytes();
  },

  async deletePersistentFile(name) {
    deleteIfExists(getPersistentFile(name));
  },

  async listPersistentFiles() {
    const directory = ensureDirectory(Paths.document, PERSISTENT_DIRECTORY_NAME);
    return directory.list().map((file) => file.name);
  },

  /** Resolves with `{ status, body }` for any HTTP response, and rejects without one. */
  uploadFile({ url, uri, headers, fields, onProgress, signal }) {
    return new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    });
  },

  /** Resolves with `{ status, uri }`; `uri` is a new temporary file, or null unless 2xx. */
  async downloadFile({ url, extension, headers, onProgress, signal }) {
    const file = getNewTemporaryFile(extension);
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
      });
      return { status: 200, uri: file.uri };
    } catch (error) {
      // Android writes to the destination directly and leaves a partial file.
      deleteIfExists(file);
      const statusMatch = DOWNLOAD_STATUS_PATTERN.exec(error.message);
      if (!statusMatch) throw error;
      return { status: Number(statusMatch[1]), uri: null };
    }
  },

  /** Resolves with null when the picker is dismissed. */
  async pickDirectory() {
    try {
      return await Directory.pickDirectoryAsync();
    } catch (error) {
      if (PICKER_CANCELLED_CODES.includes(error.code)) return null;
      throw error;
    }
  },

  /** Copies `uri` into a directory from `pickDirectory`, and resolves with the name it got. */
  async saveFile(directory, { uri, fileName, mimeType }) {
    const existingNames = directory.list().map((entry) => entry.name);
    const savedName = getUniqueFileName(fileName, existingNames);
    // Android's storage access framework has no URI for a file until createFile has made it, and
    // copy() would delete that file first. Chunks keep a large export out of memory.
    const destination = directory.createFile(savedName, mimeType);
    try {
      await copyInChunks(new File(uri), destination);
    } catch (error) {
      deleteIfExists(destination);
      throw error;
    }
    return savedName;
  },

  /** Removes the plaintext copies that a terminated process left behind. */
  async clearTemporaryFiles() {
    deleteCacheDirectories([TEMPORARY_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]);
  },

  async clearAccountFiles() {
    await files.clearTemporaryFiles();
    deleteCacheDirectories(RECORDING_DIRECTORY_NAMES);
    deleteIfExists(new Directory(Paths.document, PERSISTENT_DIRECTORY_NAME));
  },
};
