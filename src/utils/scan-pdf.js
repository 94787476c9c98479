import { pdf } from 'tinypdf';

const LETTER_SHORT_EDGE_POINTS = 612;

/** Returns a PDF with one page for each `{ jpegBytes, width, height }`, without recompression. */
export function createScanPdf(pages) {
  const pdfDocument = pdf();
  for (const { jpegBytes, width, height } of pages) {
    const scale = LETTER_SHORT_EDGE_POINTS / Math.min(width, height);
    const [pageWidth, pageHeight] = [Math.round(width * scale), Math.round(height * scale)];
    pdfDocument.page(pageWidth, pageHeight, (page) =>
      page.image(jpegBytes, 0, 0, pageWidth, pageHeight),
    );
  }
  return pdfDocument.build();
}
