import { readPreviewSettings, subscribeToPreviewSettings } from '../preview-settings';

// navigator.onLine is ignored: it is false without internet access, where a local server works.
export const browserNetwork = {
  subscribe(listener) {
    const reportState = () => listener(!readPreviewSettings().isOffline);
    reportState();
    return subscribeToPreviewSettings(reportState);
  },
};
