import { Readable } from 'node:stream';

import { decode as decodeBmp } from 'bmp-ts';
import pLimit from 'p-limit';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

const MAX_EDGE_PIXELS = 2600;
const MAX_BMP_PIXELS = 40_000_000;
const PAGE_WIDTH_POINTS = 612;

/** Types that a phone cannot display in full, and the type of their converted copy. */
const PREVIEW_TYPES = { 'image/tiff': 'application/pdf', 'image/bmp': 'image/jpeg' };

// libvips would otherwise retain decrypted pixels after the request.
sharp.cache(false);

// A decoded page can take 100 MB and a libuv thread, so the process converts one at a time.
const limitConversions = pLimit(1);

export function getPreviewMimeType(mimeType) {
  return PREVIEW_TYPES[mimeType] ?? null;
}

function encodeJpeg(image) {
  return image
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
}

async function convertBmp(content) {
  // The decoder allocates from these header fields before it reads any pixel.
  const pixelCount = content.readUInt32LE(18) * Math.abs(content.readInt32LE(22));
  if (pixelCount > MAX_BMP_PIXELS) {
    throw new RangeError(`BMP pixelCount ${pixelCount} exceeds ${MAX_BMP_PIXELS}`);
  }
  const { data, width, height } = decodeBmp(content, { toRGBA: true });
  // The decoder reports alpha 0 for every pixel of an opaque bitmap.
  for (let index = 3; index < data.length; index += 4) data[index] = 255;
  const jpeg = await encodeJpeg(sharp(data, { raw: { width, height, channels: 4 } }));
  return jpeg.data;
}

function convertTiffPage(content, page) {
  // libtiff warns about the private tags that many scanners write.
  return limitConversions(() =>
    encodeJpeg(sharp(content, { page, autoOrient: true, failOn: 'error' })),
  );
}

async function* generateTiffPdf(content, pageCount, firstPage) {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (let page = 0; page < pageCount; page += 1) {
    const { data, info } = page === 0 ? firstPage : await convertTiffPage(content, page);
    const size = [PAGE_WIDTH_POINTS, (PAGE_WIDTH_POINTS * info.height) / info.width];
    pdf.addPage({ size, margin: 0 }).image(data, 0, 0, { width: PAGE_WIDTH_POINTS });
    yield pdf.read();
  }
  pdf.end();
  yield* pdf;
}

/**
 * Converts `content` to the type given by getPreviewMimeType. Rejects if the first page cannot be
 * decoded; later pages are converted as the stream is read, so that a long scan shows progress.
 */
export async function createPreviewStream(content, mimeType) {
  if (mimeType === 'image/bmp') {
    return Readable.from(await limitConversions(() => convertBmp(content)), { objectMode: false });
  }
  const { pages = 1 } = await sharp(content).metadata();
  const firstPage = await convertTiffPage(content, 0);
  return Readable.from(generateTiffPdf(content, pages, firstPage), { objectMode: false });
}
