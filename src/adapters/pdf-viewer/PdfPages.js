'use dom';

import { useRef } from 'react';
import { PdfPage } from './PdfPage';
import { usePdfDocument } from './use-pdf-document';
import { usePinchZoom } from './use-pinch-zoom';

/** The page under a line that moves from the top to the bottom edge as the document scrolls. */
function getCurrentPageNumber(scroller) {
  const scrollRange = scroller.scrollHeight - scroller.clientHeight;
  const position = scrollRange > 0 ? (scroller.scrollTop / scrollRange) * scroller.scrollHeight : 0;
  const pages = [...scroller.firstElementChild.children];
  return Math.max(1, pages.filter((page) => page.offsetTop <= position).length);
}

/** Runs in a WebView. Draws pages to canvases only: links and scripts in the file are inert. */
export default function PdfPages(props) {
  const { name, zoom, backgroundColor, onZoomChange, onPageChange, pageErrorText } = props;
  const scrollerRef = useRef(null);
  const pageNumberRef = useRef(1);
  const loaded = usePdfDocument(props);
  const { displayedZoom, touchHandlers, recordScrollOffsets } = usePinchZoom({
    scrollerRef,
    zoom,
    onZoomChange,
  });

  function handleScroll() {
    recordScrollOffsets();
    const pageNumber = getCurrentPageNumber(scrollerRef.current);
    if (pageNumber === pageNumberRef.current) return;
    pageNumberRef.current = pageNumber;
    onPageChange(pageNumber);
  }

  return (
    <div
      ref={scrollerRef}
      role="document"
      aria-label={name}
      tabIndex={0}
      style={{ ...styles.scroller, backgroundColor }}
      onScroll={handleScroll}
      {...touchHandlers}
    >
      <div style={{ ...styles.pages, width: `${displayedZoom * 100}%` }}>
        {Array.from({ length: loaded?.pdfDocument.numPages ?? 0 }, (_, index) => (
          <PdfPage
            key={index}
            pdfDocument={loaded.pdfDocument}
            pageNumber={index + 1}
            defaultAspectRatio={loaded.firstPageAspectRatio}
            zoom={zoom}
            scrollerRef={scrollerRef}
            errorText={pageErrorText}
          />
        ))}
      </div>
    </div>
  );
}

const styles = {
  scroller: {
    position: 'absolute',
    inset: 0,
    overflow: 'auto',
    overflowAnchor: 'none',
    touchAction: 'pan-x pan-y',
  },
  pages: { display: 'grid', gap: 12, padding: 8, boxSizing: 'border-box' },
};
