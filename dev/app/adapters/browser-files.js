const CACHE_NAME = 'vault-files';
const CACHE_PATH = '/vault-files/';

async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

async function toBytes(body) {
  return new Uint8Array(await body.arrayBuffer());
}

// XMLHttpRequest, since fetch reports no upload progress.
function sendRequest({ method, url, headers, body, responseType, onProgress, signal }) {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = responseType;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    const progressTarget = body ? request.upload : request;
    progressTarget.onprogress = (event) => onProgress(event.loaded, event.total);
    request.onload = () => resolve(request);
    request.onerror = () => reject(new Error(`${method} request failed without a response`));
    request.onabort = () => reject(new Error(`${method} request was aborted`));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

/** Temporary files are object URLs, and persistent files are Cache Storage entries. */
export const browserFiles = {
  async getSize(uri) {
    return (await readBlob(uri)).size;
  },

  async readBytes(uri) {
    return toBytes(await readBlob(uri));
  },

  async readChunk(uri, offset, length) {
    return toBytes((await readBlob(uri)).slice(offset, offset + length));
  },

  async writeTemporaryFile(content) {
    return URL.createObjectURL(new Blob([content]));
  },

  async deleteFile(uri) {
    URL.revokeObjectURL(uri);
  },

  async writePersistentFile(name, bytes) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(CACHE_PATH + name, new Response(bytes));
  },

  async readPersistentFile(name) {
    const response = await caches.match(CACHE_PATH + name);
    if (!response) throw new Error(`Persistent file ${name} does not exist`);
    return toBytes(response);
  },

  async deletePersistentFile(name) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(CACHE_PATH + name);
  },

  async listPersistentFiles() {
    const cache = await caches.open(CACHE_NAME);
    return (await cache.keys()).map((request) => request.url.split(CACHE_PATH)[1]);
  },

  async uploadFile({ uri, fields, ...options }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', await readBlob(uri), 'upload');
    const request = await sendRequest({ ...options, method: 'POST', body, responseType: 'text' });
    return { status: request.status, body: request.response };
  },

  async downloadFile(options) {
    const request = await sendRequest({ ...options, method: 'GET', responseType: 'blob' });
    const uri = request.status === 200 ? URL.createObjectURL(request.response) : null;
    return { status: request.status, uri };
  },

  // The browser chooses the download directory itself.
  async pickDirectory() {
    return {};
  },

  async saveFile(directory, { uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
    return fileName;
  },

  // Object URLs end with the page that created them.
  async clearTemporaryFiles() {},

  async clearAccountFiles() {
    await caches.delete(CACHE_NAME);
  },
};
