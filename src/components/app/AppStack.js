import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../hooks/use-theme';

/** The options of every stack: screens draw their own header. */
export function AppStack({ children }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'slide_from_right',
        // iOS 26 otherwise goes back on any right swipe, also one on the seek bar or a zoomed page.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.page },
      }}
    >
      {children}
    </Stack>
  );
}
