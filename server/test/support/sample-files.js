import { randomBytes } from 'node:crypto';

import { encode as encodeBmp } from 'bmp-ts';
import sharp from 'sharp';

/** Random bytes behind a PDF signature: the server reads no further. */
export function createPdfBytes(sizeBytes = 2000) {
  const content = randomBytes(sizeBytes);
  content.write('%PDF-1.7\n');
  return content;
}

function createImage(background) {
  return sharp({ create: { width: 40, height: 30, channels: 3, background } });
}

export function createImageBytes(format) {
  return createImage('teal').toFormat(format).toBuffer();
}

export async function createTiffBytes(pageColors) {
  const pages = await Promise.all(pageColors.map((color) => createImage(color).png().toBuffer()));
  return sharp(pages, { join: { animated: true } })
    .tiff({ compression: 'lzw' })
    .toBuffer();
}

export function createRedBmpBytes() {
  const redAbgrPixel = Buffer.from([255, 0, 0, 255]);
  const data = Buffer.alloc(8 * 8 * 4, redAbgrPixel);
  return encodeBmp({ data, width: 8, height: 8, bitPP: 24 }).data;
}

function createBox(type, ...contents) {
  const header = Buffer.alloc(8);
  const payload = Buffer.concat(contents.map((content) => Buffer.from(content)));
  header.writeUInt32BE(header.length + payload.length);
  header.write(type, 4);
  return Buffer.concat([header, payload]);
}

export function createHeicBytes() {
  return Buffer.concat([createBox('ftyp', 'heic\0\0\0\0mif1heic'), createBox('mdat', 'pixels')]);
}

function createTrack(handlerType, index) {
  const trackHeader = Buffer.alloc(84);
  trackHeader.writeUInt32BE(index + 1, 12);
  const handler = createBox('hdlr', Buffer.alloc(8), handlerType, Buffer.alloc(13));
  const media = createBox('mdia', createBox('mdhd', Buffer.alloc(24)), handler);
  return createBox('trak', createBox('tkhd', trackHeader), media);
}

/** An MP4 container with its track list last, as a phone's recorder writes it. */
export function createMp4Bytes(handlerTypes = ['soun']) {
  return Buffer.concat([
    createBox('ftyp', 'mp42\0\0\0\0isommp42'),
    createBox('mdat', randomBytes(100_000)),
    createBox('moov', ...handlerTypes.map(createTrack)),
  ]);
}

export function createZipBytes() {
  return Buffer.concat([Buffer.from('504b0506', 'hex'), Buffer.alloc(18)]);
}
