import { readPreviewSettings } from '../preview-settings';

export const browserBiometrics = {
  isAvailable: async () => readPreviewSettings().biometrics !== undefined,
  authenticate: async () => readPreviewSettings().biometrics === 'accept',
};
