import { createContext, use, useEffect } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(message)`. A toast disappears by itself, so it only confirms success. */
export function useToast() {
  return use(ToastContext).showToast;
}

/** Removes an earlier screen's toast, which on a form would seem to confirm what is typed there. */
export function useToastDismissal() {
  const { hideToast } = use(ToastContext);
  useEffect(() => hideToast(), [hideToast]);
}
