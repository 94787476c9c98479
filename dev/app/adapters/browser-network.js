import { readPreviewSettings } from '../preview-settings';

const EVENT_NAMES = ['online', 'offline'];

export const browserNetwork = {
  subscribe(listener) {
    // navigator.onLine is ignored: it is false without internet access, where a local server works.
    const reportState = () => listener(!readPreviewSettings().isOffline);
    EVENT_NAMES.forEach((name) => window.addEventListener(name, reportState));
    reportState();
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, reportState));
  },
};
