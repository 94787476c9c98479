import { LARGE_FONT_SCALE } from '../theme';
import { useAdapters } from './use-runtime';

export function useFontScale() {
  const { display } = useAdapters();
  return display.useFontScale();
}

export function useIsLargeText() {
  return useFontScale() >= LARGE_FONT_SCALE;
}
