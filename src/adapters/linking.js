import { openSettings, openURL } from 'expo-linking';

export const linking = {
  /** Rejects when no installed app handles `url`, such as tel: on a tablet. */
  openUrl: (url) => openURL(url),
  openSettings: () => openSettings(),
};
