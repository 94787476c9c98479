/** Copies the photo unchanged, so the photo must already be a JPEG file. */
export function createFakeScanner({ files }) {
  async function copyPage(uri, size) {
    return { uri: files.addTemporaryFile(await files.readBytes(uri), 'jpg'), ...size };
  }

  return {
    createPage: (photoUri) => copyPage(photoUri, { width: 1700, height: 2200 }),
    rotatePage: (pageUri) => copyPage(pageUri, { width: 2200, height: 1700 }),
  };
}
