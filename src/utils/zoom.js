export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;
const ZOOM_STEPS = [MIN_ZOOM, 1.5, 2, 3, 4, MAX_ZOOM];

export function clampZoom(zoom) {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

export function getNextZoomStep(zoom) {
  return ZOOM_STEPS.find((step) => step > zoom) ?? MAX_ZOOM;
}

export function getPreviousZoomStep(zoom) {
  return ZOOM_STEPS.filter((step) => step < zoom).at(-1) ?? MIN_ZOOM;
}

/**
 * Returns the scroll offset that keeps the viewport's center when content scales by `factor`.
 * An offset of 0 stays, so that the beginning of the text remains in view.
 */
export function getZoomedOffset(offset, viewportLength, factor) {
  if (offset === 0) return 0;
  return Math.max(0, (offset + viewportLength / 2) * factor - viewportLength / 2);
}
