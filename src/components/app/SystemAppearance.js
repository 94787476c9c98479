import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from '../../hooks/use-theme';

/** Applies the theme to the status bar, and to the window that shows during a transition. */
export function SystemAppearance() {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    setBackgroundColorAsync(colors.page);
  }, [colors.page]);
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
