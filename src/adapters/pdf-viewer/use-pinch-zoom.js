import { useLayoutEffect, useRef, useState } from 'react';
import { clampZoom, getZoomedOffset } from '../../utils/zoom';

function getTouchDistance({ touches }) {
  return Math.hypot(
    touches[0].clientX - touches[1].clientX,
    touches[0].clientY - touches[1].clientY,
  );
}

/**
 * Follows a two-finger pinch inside the WebView and reports it once, when it ends. Keeps the
 * reading position of `scrollerRef` whenever the zoom changes.
 */
export function usePinchZoom({ scrollerRef, zoom, onZoomChange }) {
  const [pinchZoom, setPinchZoom] = useState(null);
  const pinchStartRef = useRef(null);
  // Read at scroll events, since the browser clamps the offsets as soon as the content shrinks.
  const viewRef = useRef({ zoom, left: 0, top: 0 });
  const displayedZoom = pinchZoom ?? zoom;

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    const view = viewRef.current;
    const factor = displayedZoom / view.zoom;
    view.zoom = displayedZoom;
    view.left = getZoomedOffset(view.left, scroller.clientWidth, factor);
    view.top = getZoomedOffset(view.top, scroller.clientHeight, factor);
    scroller.scrollTo(view.left, view.top);
  }, [displayedZoom, scrollerRef]);

  function recordScrollOffsets() {
    viewRef.current.left = scrollerRef.current.scrollLeft;
    viewRef.current.top = scrollerRef.current.scrollTop;
  }

  async function endPinch() {
    if (!pinchStartRef.current) return;
    pinchStartRef.current = null;
    await onZoomChange(displayedZoom);
    setPinchZoom(null);
  }

  const touchHandlers = {
    onTouchStart(event) {
      if (event.touches.length !== 2) return;
      pinchStartRef.current = { distance: getTouchDistance(event), zoom: displayedZoom };
    },
    onTouchMove(event) {
      const start = pinchStartRef.current;
      if (!start || event.touches.length !== 2) return;
      setPinchZoom(clampZoom((start.zoom * getTouchDistance(event)) / start.distance));
    },
    onTouchEnd: endPinch,
    onTouchCancel: endPinch,
  };

  return { displayedZoom, touchHandlers, recordScrollOffsets };
}
