import { ApiError } from './api-error';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
/** PDF readers accept a signature that starts within the first 1,024 bytes. */
export const FILE_HEADER_BYTES = 1032;
export const PDF_MIME_TYPE = 'application/pdf';

// Matched in order against the header read as Latin-1. The server checks the content again.
const DOCUMENT_SIGNATURES = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG/],
  ['image/gif', /^GIF8[79]a/],
  ['image/webp', /^RIFF[^]{4}WEBP/],
  ['image/tiff', /^(II[*+]\0|MM\0[*+])/],
  ['image/bmp', /^BM[^]{13}\0{3}/],
  ['image/avif', /^[^]{4}ftypavi[fs]/],
  ['image/heic', /^[^]{4}ftyphe(i[cx]|v[cx])/],
  ['image/heif', /^[^]{4}ftypm[is]f1/],
  // A ZIP archive, such as a Word file, may hold an uncompressed PDF near its start.
  [PDF_MIME_TYPE, /^(?!PK)[^]*%PDF-\d/],
];

const EXTENSIONS = {
  [PDF_MIME_TYPE]: 'pdf',
  'application/zip': 'zip',
  'text/plain': 'txt',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/gif': 'gif',
  'image/webp': 'webp',
  'image/tiff': 'tif',
  'image/bmp': 'bmp',
  'image/avif': 'avif',
  'image/heic': 'heic',
  'image/heif': 'heif',
  'audio/mp4': 'm4a',
  'audio/3gpp': '3gp',
  'audio/webm': 'webm',
  'audio/aac': 'aac',
  'audio/mpeg': 'mp3',
  'audio/wav': 'wav',
  'audio/ogg': 'ogg',
};

export function getFileExtension(mimeType) {
  return EXTENSIONS[mimeType] ?? 'bin';
}

/** Returns the MIME type of a PDF or an image from its first bytes, and otherwise null. */
export function detectDocumentType(header) {
  const text = String.fromCharCode(...header.subarray(0, FILE_HEADER_BYTES));
  return DOCUMENT_SIGNATURES.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

export function isMarkup(header) {
  const startsWithTag = /^(\xef\xbb\xbf)?\s*</.test(String.fromCharCode(...header));
  return startsWithTag && !detectDocumentType(header);
}

/** Returns the MIME type, or throws the error with which the server would refuse the file. */
export function validateDocumentFile({ sizeBytes, header }) {
  if (sizeBytes === 0) throw new ApiError('file_empty');
  if (sizeBytes > MAX_FILE_BYTES) throw new ApiError('file_too_large');
  const mimeType = detectDocumentType(header);
  if (!mimeType) throw new ApiError('file_type_unsupported');
  return mimeType;
}

/** TIFF and BMP files are shown only through the copy that the server converts. */
export function isDisplayable(mimeType) {
  return !['image/tiff', 'image/bmp'].includes(mimeType);
}
