import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createDeviceAdapters } from './src/adapters';
import { AppRoot } from './src/components/app/AppRoot';
import { createRuntime } from './src/store/create-runtime';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');

const adapters = createDeviceAdapters({ sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN });
const runtime = createRuntime({ adapters, apiUrl });

export function App() {
  return <AppRoot runtime={runtime} routes={require.context('./app')} />;
}

registerRootComponent(App);
