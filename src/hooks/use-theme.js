import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../theme';
import { usePreference } from './use-preferences';

export function useTheme() {
  const systemScheme = useColorScheme();
  const preference = usePreference('theme');
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
