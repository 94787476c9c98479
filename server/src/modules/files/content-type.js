import { fileTypeFromBuffer } from 'file-type';
import { parseStream } from 'music-metadata';

/** The number of leading bytes that the detection functions need. */
export const HEADER_BYTE_COUNT = 64 * 1024;

// PDF readers accept a file whose signature starts within this offset.
const MAX_PDF_SIGNATURE_OFFSET = 1024;
const TIFF_SIGNATURES = ['49492a00', '4d4d002a', '49492b00', '4d4d002b'];
const BMP_INFO_HEADER_SIZES = [12, 16, 40, 52, 56, 64, 108, 124];

/** Keys are file-type's results; values are the types that are stored and served. */
const DOCUMENT_TYPES = {
  'application/pdf': 'application/pdf',
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/apng': 'image/png',
  'image/gif': 'image/gif',
  'image/webp': 'image/webp',
  'image/avif': 'image/avif',
  'image/heic': 'image/heic',
  'image/heic-sequence': 'image/heic',
  'image/heif': 'image/heif',
  'image/heif-sequence': 'image/heif',
  'image/tiff': 'image/tiff',
  'image/bmp': 'image/bmp',
};

// file-type reports the container, so an audio-only MP4, 3GP or WebM arrives as video/*.
const RECORDING_TYPES = {
  'audio/mp4': 'audio/mp4',
  'audio/x-m4a': 'audio/mp4',
  'video/mp4': 'audio/mp4',
  'video/3gpp': 'audio/3gpp',
  'video/3gpp2': 'audio/3gpp',
  'video/webm': 'audio/webm',
  'audio/aac': 'audio/aac',
  'audio/mpeg': 'audio/mpeg',
  'audio/wav': 'audio/wav',
  'audio/ogg': 'audio/ogg',
  'audio/ogg; codecs=opus': 'audio/ogg',
};

/** The file name extensions of each stored type, the usual one first. */
export const FILE_EXTENSIONS = {
  'application/pdf': ['pdf'],
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'image/gif': ['gif'],
  'image/webp': ['webp'],
  'image/avif': ['avif'],
  'image/heic': ['heic'],
  'image/heif': ['heif', 'heic'],
  'image/tiff': ['tif', 'tiff'],
  'image/bmp': ['bmp'],
  'audio/mp4': ['m4a'],
  'audio/3gpp': ['3gp'],
  'audio/webm': ['webm'],
  'audio/aac': ['aac'],
  'audio/mpeg': ['mp3'],
  'audio/wav': ['wav'],
  'audio/ogg': ['ogg'],
};

function hasOffsetPdfSignature(header) {
  const text = header.toString('latin1', 0, MAX_PDF_SIGNATURE_OFFSET + 8);
  return /%PDF-\d\.\d/.test(text);
}

// file-type accepts any file that starts with "BM", including text.
function hasBmpInfoHeader(header) {
  return header.length >= 18 && BMP_INFO_HEADER_SIZES.includes(header.readUInt32LE(14));
}

/** @returns {Promise<string | null>} the MIME type, or null unless `header` starts a PDF or image */
export async function detectDocumentType(header) {
  // Scanners write the TIFF directory after the pixels, where file-type cannot read it.
  if (TIFF_SIGNATURES.includes(header.toString('hex', 0, 4))) return 'image/tiff';

  const detected = await fileTypeFromBuffer(header);
  if (!detected) return hasOffsetPdfSignature(header) ? 'application/pdf' : null;
  if (detected.mime === 'image/bmp' && !hasBmpInfoHeader(header)) return null;
  return DOCUMENT_TYPES[detected.mime] ?? null;
}

/** @returns {Promise<string | null>} the MIME type, or null unless `header` starts an audio container */
export async function detectRecordingType(header) {
  const detected = await fileTypeFromBuffer(header);
  return RECORDING_TYPES[detected?.mime] ?? null;
}

/** Needs the whole file as `source`, because recorders write the MP4 track list last. */
export async function isAudioOnly(source, mimeType) {
  const parserType = mimeType === 'audio/3gpp' ? 'audio/mp4' : mimeType;
  try {
    const { format } = await parseStream(source, { mimeType: parserType }, { skipCovers: true });
    return Boolean(format.hasAudio) && !format.hasVideo;
  } catch (error) {
    if (source.errored) throw error;
    return false;
  } finally {
    source.destroy();
  }
}
