import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { AppRoot } from '../../src/components/app/AppRoot';
import { createRuntime } from '../../src/store/create-runtime';
import { readPreviewSettings } from './preview-settings';

// The API runs on the computer that serves the bundle, and dev/start.js sets its port. On a phone,
// @expo/metro-runtime defines window.location as the address of the Expo server.
const API_URL = `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

// Each set of adapters is required only where it can be evaluated.
function createDependencies() {
  if (Platform.OS === 'web') {
    const { apiUrl = API_URL } = readPreviewSettings();
    return { adapters: require('./adapters').createBrowserAdapters(), apiUrl };
  }
  return { adapters: require('../../src/adapters').createDeviceAdapters(), apiUrl: API_URL };
}

const runtime = createRuntime(createDependencies());

export function App() {
  return <AppRoot runtime={runtime} routes={require.context('../../app')} />;
}

registerRootComponent(App);
