import { Buffer } from 'node:buffer';
import { getViewableFile, inferCategory, sortDocuments } from '../../src/utils/documents';
import { getSafeFileName, getUniqueFileName } from '../../src/utils/file-names';
import {
  detectDocumentType,
  MAX_FILE_BYTES,
  validateDocumentFile,
} from '../../src/utils/file-types';
import { getZoomedOffset } from '../../src/utils/zoom';

const toBytes = (text) => Buffer.from(text, 'latin1');

test.each([
  ['a PDF', '%PDF-1.7', 'application/pdf'],
  ['a PDF after leading bytes', '\xef\xbb\xbf\n%PDF-1.4', 'application/pdf'],
  ['a JPEG', '\xff\xd8\xff\xe1', 'image/jpeg'],
  ['a HEIC photo', '\0\0\0\x18ftypheic', 'image/heic'],
  ['a big-endian TIFF', 'MM\0*', 'image/tiff'],
  ['a Word file that holds a PDF', 'PK\x03\x04%PDF-1.4', null],
  ['text that starts with BM', 'BMW service history for 2019', null],
  ['a video', '\0\0\0\x18ftypmp42', null],
  ['an SVG drawing', '<svg xmlns="', null],
])('detects %s', (_, header, expectedType) => {
  expect(detectDocumentType(toBytes(header))).toBe(expectedType);
});

test('accepts exactly the size limit and refuses one byte more', () => {
  const validateSize = (sizeBytes) =>
    validateDocumentFile({ sizeBytes, header: toBytes('%PDF-1.7') });

  expect(validateSize(MAX_FILE_BYTES)).toBe('application/pdf');
  expect(() => validateSize(MAX_FILE_BYTES + 1)).toThrow('file_too_large');
});

test.each([
  ['Last_Will_2024.pdf', 'will'],
  ['LivingWill.pdf', 'health_care_directive'],
  ['medical power of attorney.pdf', 'health_care_directive'],
  ['Mom-POA.PDF', 'power_of_attorney'],
  ['William passport.jpg', null],
])('infers the category of %s', (fileName, expectedCategory) => {
  expect(inferCategory(fileName)).toBe(expectedCategory);
});

test.each([
  ['SCAN.PDF', 'pdf', 'SCAN.pdf'],
  ['Will v1.2', 'pdf', 'Will v1.2.pdf'],
  ['photo.jpeg', 'jpg', 'photo.jpg'],
  ['../Deed 1/2', 'pdf', '-Deed 1-2.pdf'],
  ['', 'txt', 'file.txt'],
])('saves "%s" under a safe name', (fileName, extension, expectedName) => {
  expect(getSafeFileName(fileName, extension)).toBe(expectedName);
});

test('numbers a name that is taken', () => {
  expect(getUniqueFileName('Will.pdf', ['will.pdf', 'Will (2).pdf'])).toBe('Will (3).pdf');
});

test('sorts legal papers first, and the newest first within a category', () => {
  const documents = [
    { id: 'deed', category: 'other', createdAt: '2026-03-01' },
    { id: 'old will', category: 'will', createdAt: '2024-01-01' },
    { id: 'new will', category: 'will', createdAt: '2025-01-01' },
  ];

  expect(sortDocuments(documents).map(({ id }) => id)).toEqual(['new will', 'old will', 'deed']);
});

test('views the converted copy of a TIFF', () => {
  const document = {
    storageKey: 'key',
    mimeType: 'image/tiff',
    previewMimeType: 'application/pdf',
  };

  expect(getViewableFile(document)).toEqual({
    path: '/files/key?variant=preview',
    mimeType: 'application/pdf',
  });
});

test.each([
  ['the beginning of the text', { offset: 0 }, 0],
  ['the center', { offset: 100 }, 400],
  ['the point between the fingers', { offset: 0, focalPoint: 300 }, 300],
])('zooming keeps %s in place', (_, position, expectedOffset) => {
  expect(getZoomedOffset({ ...position, viewportLength: 400, factor: 2 })).toBe(expectedOffset);
});
