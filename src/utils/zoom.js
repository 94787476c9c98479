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
 * Returns the scroll offset that keeps `focalPoint` of the viewport in place when content scales by
 * `factor`. Without one it keeps the center, or at an offset of 0 the beginning of the text.
 */
export function getZoomedOffset({ offset, viewportLength, factor, focalPoint }) {
  const anchor = focalPoint ?? (offset === 0 ? 0 : viewportLength / 2);
  return Math.max(0, (offset + anchor) * factor - anchor);
}
