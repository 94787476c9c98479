import { Buffer } from 'node:buffer';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

// The server's packages are installed for the tests in any case.
const requireServerPackage = createRequire(new URL('../../../server/', import.meta.url));
const PdfDocument = requireServerPackage('pdfkit');
const sharp = requireServerPackage('sharp');

/** Each page has a heading and a link to an outside address. */
export function createTextPdf({ pageCount = 1, password } = {}) {
  const pdfDocument = new PdfDocument({ autoFirstPage: false, userPassword: password });
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pdfDocument.addPage().fontSize(40).text(`Article ${pageNumber}`);
    pdfDocument.link(0, 0, 612, 792, 'https://outside.example.test/');
  }
  pdfDocument.end();
  return buffer(pdfDocument);
}

/** One page that holds only a CCITT fax image, whose right half is black. */
export function createBlackAndWhiteScanPdf() {
  // One row in Group 3 coding: a run of 4 white pixels (1011), then 4 black pixels (011).
  const rowCode = 0b1011_011_0;
  const pdfDocument = new PdfDocument({ compress: false });
  const image = pdfDocument.ref({
    Subtype: 'Image',
    Width: 8,
    Height: 8,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 1,
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: 0, Columns: 8, Rows: 8, EncodedByteAlign: true, EndOfBlock: false },
  });
  image.end(Buffer.alloc(8, rowCode));
  pdfDocument.page.xobjects.Scan = image;
  pdfDocument.addContent('612 0 0 792 0 0 cm /Scan Do').end();
  return buffer(pdfDocument);
}

/** An upright photo of a typed page, stored on its side with EXIF orientation 6. */
export function createPagePhoto(heading = 'Warranty Deed') {
  const lines = Array.from(
    { length: 18 },
    (_, index) =>
      `<text x="250" y="${720 + index * 110}" font-size="62">The grantor conveys the land and the house at 14 Alder Lane.</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="3200" font-family="serif">
    <rect width="2400" height="3200" fill="#7a6452"/><rect x="90" y="90" width="2220" height="3020" fill="#f6f2e8"/>
    <text x="1200" y="480" font-size="150" text-anchor="middle">${heading}</text>${lines.join('')}</svg>`;
  return sharp(Buffer.from(svg)).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
}
