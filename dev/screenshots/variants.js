import { PHONE_VIEWPORT, updatePreviewSettings } from '../../test/browser/support/open-app.js';

export const VARIANTS = {
  light: { colorScheme: 'light', fontScale: 1, viewport: PHONE_VIEWPORT },
  dark: { colorScheme: 'dark', fontScale: 1, viewport: PHONE_VIEWPORT },
  large: { colorScheme: 'light', fontScale: 2, viewport: { width: 320, height: 693 } },
};

/** Changes the system settings under the running app, so one page load serves every variant. */
export async function applyVariant(page, variantName) {
  const { colorScheme, fontScale, viewport } = VARIANTS[variantName];
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await updatePreviewSettings(page, { fontScale });
}
