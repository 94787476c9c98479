import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useRuntime } from './use-runtime';
import { useSession } from './use-session';

const FONTS = { WorkSans_400Regular, WorkSans_600SemiBold, WorkSans_700Bold, ...Ionicons.font };

/** Returns true, and hides the splash screen, once the fonts and the stored account are loaded. */
export function useStartup() {
  const { start } = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionReady = useSession((session) => session.isReady);
  const isReady = isSessionReady && (areFontsLoaded || Boolean(fontError));

  useEffect(() => start(), [start]);
  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);

  return isReady;
}
