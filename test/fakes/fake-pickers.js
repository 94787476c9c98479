/** Every picker returns the next file from `queueFile`, or null (dismissed) without one. */
export function createFakePickers({ files }) {
  const queuedFiles = [];

  async function pickNextFile() {
    const file = await queuedFiles.shift();
    return file ? { uri: files.addTemporaryFile(file.bytes), name: file.name } : null;
  }

  const pickers = {
    pickFile: pickNextFile,
    pickPhoto: pickNextFile,
    takePhoto: pickNextFile,
    requestCameraPermission: async () => pickers.isCameraAllowed,

    // Test controls.
    isCameraAllowed: true,
    /** `file` is `{ name, bytes }`, or a promise of it to keep the picker open. */
    queueFile(file) {
      queuedFiles.push(file);
    },
  };
  return pickers;
}
