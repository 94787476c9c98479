import { createContext, use, useImperativeHandle, useRef } from 'react';

/** FormScreen provides `scrollToView(view)`. */
export const FormScrollContext = createContext(null);

/**
 * Scrolls a field and its error into view when react-hook-form focuses it, and focuses `inputRef`
 * if it has one. Takes the controller's `field.ref`; returns the ref for the field's outer View.
 */
export function useScrollToField(fieldRef, inputRef) {
  const scrollToView = use(FormScrollContext);
  const viewRef = useRef(null);
  useImperativeHandle(fieldRef, () => ({
    focus() {
      inputRef?.current.focus();
      scrollToView?.(viewRef.current);
    },
  }));
  return viewRef;
}
