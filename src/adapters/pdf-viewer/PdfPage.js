import { useEffect, useRef, useState } from 'react';

// WKWebView refuses a canvas above 16.7 million pixels, and limits the total of all canvases.
const MAX_CANVAS_PIXELS = 10_000_000;

function useIsNearViewport(elementRef, scrollerRef) {
  const [isNearViewport, setIsNearViewport] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setIsNearViewport(entries.at(-1).isIntersecting),
      { root: scrollerRef.current, rootMargin: '75% 0px' },
    );
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef, scrollerRef]);
  return isNearViewport;
}

function createCanvas(page, cssWidth) {
  const { width, height } = page.getViewport({ scale: 1 });
  const maxScale = Math.sqrt(MAX_CANVAS_PIXELS / (width * height));
  const viewport = page.getViewport({
    scale: Math.min((cssWidth * window.devicePixelRatio) / width, maxScale),
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  Object.assign(canvas.style, styles.layer);
  return { canvas, viewport };
}

/** Replaces the canvas of `container`. WebKit frees a canvas promptly only at a size of 0. */
function replaceCanvas(container, ...canvases) {
  container.querySelector('canvas')?.setAttribute('width', 0);
  container.replaceChildren(...canvases);
}

/** Holds a canvas only while the page is near the viewport, which bounds memory. */
export function PdfPage({
  pdfDocument,
  pageNumber,
  defaultAspectRatio,
  zoom,
  scrollerRef,
  errorText,
}) {
  const containerRef = useRef(null);
  const [aspectRatio, setAspectRatio] = useState(defaultAspectRatio);
  const isNearViewport = useIsNearViewport(containerRef, scrollerRef);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const container = containerRef.current;
    if (!isNearViewport) {
      replaceCanvas(container);
      return undefined;
    }
    let page;
    let renderTask;
    let isCancelled = false;

    // The previous canvas stays on screen, stretched, until the sharper one is complete.
    async function renderPage() {
      page = await pdfDocument.getPage(pageNumber);
      if (isCancelled) return;
      const { canvas, viewport } = createCanvas(page, container.clientWidth);
      setAspectRatio(viewport.width / viewport.height);
      renderTask = page.render({ canvas, viewport });
      await renderTask.promise;
      if (isCancelled) return;
      replaceCanvas(container, canvas);
      setHasFailed(false);
      // Screen readers read the fallback content of a canvas.
      const { items } = await page.getTextContent();
      canvas.textContent = items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join('');
    }

    renderPage().catch(() => {
      if (!isCancelled) setHasFailed(true);
    });
    return () => {
      isCancelled = true;
      renderTask?.cancel();
      page?.cleanup();
    };
  }, [pdfDocument, pageNumber, isNearViewport, zoom]);

  // The message lies under the canvas, and one damaged page does not hide the others.
  return (
    <section style={{ ...styles.page, aspectRatio }}>
      {hasFailed && <p style={styles.error}>{errorText}</p>}
      <div ref={containerRef} style={styles.layer} />
    </section>
  );
}

const styles = {
  // Paper is white in both themes.
  page: { position: 'relative', backgroundColor: 'white', boxShadow: '0 1px 4px rgb(0 0 0 / 25%)' },
  error: { position: 'absolute', margin: '2em', font: '1.25rem system-ui', color: 'black' },
  layer: { position: 'absolute', width: '100%', height: '100%' },
};
