import { Buffer } from 'node:buffer';
import { getUniqueFileName } from '../../src/utils/file-names';
import { createMultipartBody, openRequest } from './fake-transfers';

/** An in-memory file system whose transfers use real HTTP while `network` is connected. */
export function createFakeFiles({ network }) {
  const temporaryFiles = new Map();
  const persistentFiles = new Map();
  const savedFiles = new Map();
  let temporaryFileCount = 0;
  let nextUploadFault = null;
  let nextUploadPause = null;

  function getFile(store, key) {
    if (!store.has(key)) throw new Error(`File ${key} does not exist`);
    return store.get(key);
  }

  function addTemporaryFile(content, extension = 'bin') {
    temporaryFileCount += 1;
    const uri = `file:///cache/${temporaryFileCount}.${extension}`;
    temporaryFiles.set(uri, Buffer.from(content));
    return uri;
  }

  function openConnectedRequest(options) {
    if (!network.isConnected) throw new Error('The fake network is disconnected');
    return openRequest(options);
  }

  async function uploadFile({ url, uri, headers, fields, onProgress, signal }) {
    const [fault, pause] = [nextUploadFault, nextUploadPause];
    nextUploadFault = nextUploadPause = null;
    const { body, headers: bodyHeaders } = createMultipartBody(
      fields,
      getFile(temporaryFiles, uri),
    );
    const { request, response } = openConnectedRequest({
      method: 'POST',
      url,
      headers: { ...headers, ...bodyHeaders },
      signal,
    });
    const halfLength = Math.floor(body.length / 2);
    const firstHalfSent = new Promise((resolve) =>
      request.write(body.subarray(0, halfLength), resolve),
    );
    await Promise.race([firstHalfSent, response]);
    onProgress(halfLength, body.length);
    await Promise.race([pause, response]);
    if (fault === 'halfway') request.destroy(new Error('The connection dropped halfway'));
    else request.end(body.subarray(halfLength));
    const { status, bytes } = await response;
    if (fault === 'before_response') throw new Error('The connection dropped before the response');
    onProgress(body.length, body.length);
    return { status, body: bytes.toString() };
  }

  async function downloadFile({ url, extension, headers, onProgress, signal }) {
    const { request, response } = openConnectedRequest({ method: 'GET', url, headers, signal });
    request.end();
    const { status, bytes } = await response;
    if (status !== 200) return { status, uri: null };
    onProgress(bytes.length, bytes.length);
    return { status, uri: addTemporaryFile(bytes, extension) };
  }

  const files = {
    getSize: async (uri) => temporaryFiles.get(uri)?.length ?? 0,
    readBytes: async (uri) => new Uint8Array(getFile(temporaryFiles, uri)),
    readChunk: async (uri, offset, length) =>
      new Uint8Array(getFile(temporaryFiles, uri).subarray(offset, offset + length)),
    writeTemporaryFile: async (content, extension) => addTemporaryFile(content, extension),
    deleteFile: async (uri) => void temporaryFiles.delete(uri),
    writePersistentFile: async (name, bytes) => void persistentFiles.set(name, Buffer.from(bytes)),
    readPersistentFile: async (name) => new Uint8Array(getFile(persistentFiles, name)),
    deletePersistentFile: async (name) => void persistentFiles.delete(name),
    listPersistentFiles: async () => [...persistentFiles.keys()],
    uploadFile,
    downloadFile,
    pickDirectory: async () => (files.isDirectoryPickerDismissed ? null : savedFiles),
    async saveFile(directory, { uri, fileName }) {
      const savedName = getUniqueFileName(fileName, [...directory.keys()]);
      directory.set(savedName, getFile(temporaryFiles, uri));
      return savedName;
    },
    clearTemporaryFiles: async () => temporaryFiles.clear(),
    async clearAccountFiles() {
      temporaryFiles.clear();
      persistentFiles.clear();
    },

    // Test controls. The three maps hold Buffers, by URI or by name.
    temporaryFiles,
    persistentFiles,
    savedFiles,
    addTemporaryFile,
    isDirectoryPickerDismissed: false,
    /** @param {'halfway' | 'before_response'} fault */
    failNextUpload(fault) {
      nextUploadFault = fault;
    },
    /** Pauses the next upload halfway, until the returned function is called. */
    pauseNextUpload() {
      let resumeUpload;
      nextUploadPause = new Promise((resolve) => (resumeUpload = resolve));
      return resumeUpload;
    },
  };
  return files;
}
