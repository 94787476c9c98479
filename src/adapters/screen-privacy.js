import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAXIMUM_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. Android's FLAG_SECURE also blocks screenshots. */
export const screenPrivacy = {
  enable: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
      : ScreenCapture.preventScreenCaptureAsync(),
  disable: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.disableAppSwitcherProtectionAsync()
      : ScreenCapture.allowScreenCaptureAsync(),
};
