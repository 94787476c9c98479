function showFileInput(accept) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({ uri: URL.createObjectURL(file), name: file.name });
    };
    input.click();
  });
}

/** A file input stands in for the document picker, the photo library and the camera. */
export const browserPickers = {
  pickFile: () => showFileInput(''),
  pickPhoto: () => showFileInput('image/*'),
  takePhoto: () => showFileInput('image/*'),

  async requestCameraPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state !== 'denied';
  },
};
