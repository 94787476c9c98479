import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { AppRoot } from '../../src/components/app/AppRoot';
import { createRuntime } from '../../src/store/create-runtime';
import { readPreviewSettings } from './preview-settings';

/** The API runs on the computer that serves the bundle. dev/start.js sets the port. */
function getApiUrl(hostname) {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

// Each set of adapters is required only where it can be evaluated.
function createDependencies() {
  if (Platform.OS === 'web') {
    return {
      adapters: require('./adapters').createBrowserAdapters(),
      apiUrl: readPreviewSettings().apiUrl ?? getApiUrl(window.location.hostname),
    };
  }
  return {
    adapters: require('../../src/adapters').createDeviceAdapters(),
    apiUrl: getApiUrl(new URL(`http://${Constants.expoConfig.hostUri}`).hostname),
  };
}

const runtime = createRuntime(createDependencies());

export function App() {
  return <AppRoot runtime={runtime} routes={require.context('../../app')} />;
}

registerRootComponent(App);
