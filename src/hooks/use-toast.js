import { createContext, use } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(message)`. A toast disappears by itself, so it only confirms success. */
export function useToast() {
  return use(ToastContext);
}
