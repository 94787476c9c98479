import { lazy, Suspense } from 'react';

// Evaluated when the first PDF is opened, which keeps pdf.js and its assets out of start-up.
const PdfViewerHost = lazy(() =>
  import('./PdfViewerHost').then((module) => ({ default: module.PdfViewerHost })),
);

/**
 * Returns a component that shows the PDF at `uri`, read through `files`.
 *
 * Props: `uri`, `name`, `password`, `zoom` (1 fits the width), `backgroundColor`, `pageErrorText`,
 * `onLoad(pageCount)`, `onPageChange(pageNumber)`, `onZoomChange(zoom)`, `onPasswordRequired()`,
 * `onError()`.
 */
export function createPdfViewer(files) {
  return function PdfViewer(props) {
    return (
      <Suspense>
        <PdfViewerHost files={files} {...props} />
      </Suspense>
    );
  };
}
