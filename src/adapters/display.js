import { useWindowDimensions } from 'react-native';

/** Returns the system text size as a multiple of the default size. */
function useFontScale() {
  return useWindowDimensions().fontScale;
}

export const display = { useFontScale };
