import { createContext, use, useImperativeHandle, useRef } from 'react';

/** FormScreen provides `scrollToView(view)`. */
export const FormScrollContext = createContext(null);

/**
 * For a field that cannot take keyboard focus: scrolls to it when react-hook-form focuses its
 * error. Takes the controller's `field.ref`, and returns the ref for the field's outer View.
 */
export function useScrollToField(fieldRef) {
  const scrollToView = use(FormScrollContext);
  const viewRef = useRef(null);
  useImperativeHandle(fieldRef, () => ({ focus: () => scrollToView?.(viewRef.current) }));
  return viewRef;
}
