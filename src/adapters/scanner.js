import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// 200 dpi on a Letter page keeps small print legible, at about 0.5 MB a page.
const MAX_EDGE_PIXELS = 2200;
const JPEG_QUALITY = 0.75;

async function transformImage(source, applyTransform) {
  const context = ImageManipulator.manipulate(source);
  try {
    applyTransform(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveAsJpeg(image) {
  try {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    image.release();
  }
}

/** Each function resolves with `{ uri, width, height }` of a new temporary JPEG file. */
export const scanner = {
  /** Decoding applies the EXIF orientation, which PDF ignores, and drops the GPS position. */
  async createPage(photoUri) {
    const photo = await transformImage(photoUri, () => {});
    const scale = MAX_EDGE_PIXELS / Math.max(photo.width, photo.height);
    if (scale >= 1) return saveAsJpeg(photo);
    try {
      const width = Math.round(photo.width * scale);
      return await saveAsJpeg(await transformImage(photo, (context) => context.resize({ width })));
    } finally {
      photo.release();
    }
  },

  async rotatePage(pageUri) {
    return saveAsJpeg(await transformImage(pageUri, (context) => context.rotate(90)));
  },
};
