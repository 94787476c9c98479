import { useSyncExternalStore } from 'react';
import { readPreviewSettings, subscribeToPreviewSettings } from '../preview-settings';

const TEXT_SELECTOR = '[dir], input, textarea';

/**
 * Returns the largest scale that the Text or TextInput behind `element` allows. react-native-web
 * discards both props, so they are read from the element's React fiber and its ancestors.
 */
function getMaximumScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier >= 1) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function getFontScale() {
  return readPreviewSettings().fontScale ?? 1;
}

function useFontScale() {
  return useSyncExternalStore(subscribeToPreviewSettings, getFontScale);
}

function scaleText() {
  const fontScale = getFontScale();
  for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
    const scale = fontScale === 1 ? 1 : Math.min(fontScale, getMaximumScale(element));
    element.style.textSizeAdjust = `${scale * 100}%`;
  }
}

/**
 * Emulates the system text size as a phone applies it: font sizes and line heights grow, and no
 * other length does. Chromium applies text-size-adjust only while it emulates a mobile device.
 */
export function createBrowserDisplay() {
  new MutationObserver(scaleText).observe(document.body, { childList: true, subtree: true });
  subscribeToPreviewSettings(scaleText);
  return { useFontScale };
}
