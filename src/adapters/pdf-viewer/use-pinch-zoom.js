import { useLayoutEffect, useRef, useState } from 'react';
import { clampZoom, getZoomedOffset } from '../../utils/zoom';

/** Returns the distance between two touches, and their midpoint within the scroller. */
function measurePinch({ touches, currentTarget }) {
  const [first, second] = Array.from(touches);
  const { left, top } = currentTarget.getBoundingClientRect();
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    x: (first.clientX + second.clientX) / 2 - left,
    y: (first.clientY + second.clientY) / 2 - top,
  };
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
    view.left = getZoomedOffset({
      offset: view.left,
      viewportLength: scroller.clientWidth,
      factor,
      focalPoint: pinchStartRef.current?.x,
    });
    view.top = getZoomedOffset({
      offset: view.top,
      viewportLength: scroller.clientHeight,
      factor,
      focalPoint: pinchStartRef.current?.y,
    });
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
      pinchStartRef.current = { ...measurePinch(event), zoom: displayedZoom };
    },
    onTouchMove(event) {
      const start = pinchStartRef.current;
      if (!start || event.touches.length !== 2) return;
      setPinchZoom(clampZoom((start.zoom * measurePinch(event).distance) / start.distance));
    },
    onTouchEnd: endPinch,
    onTouchCancel: endPinch,
  };

  return { displayedZoom, touchHandlers, recordScrollOffsets };
}
