import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createDeviceAdapters } from './src/adapters';
import { AppRoot } from './src/components/app/AppRoot';
import { createRuntime } from './src/store/create-runtime';

const adapters = createDeviceAdapters({ sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN });
const runtime = createRuntime({ adapters, apiUrl: process.env.EXPO_PUBLIC_API_URL });

export function App() {
  return <AppRoot runtime={runtime} routes={require.context('./app')} />;
}

registerRootComponent(App);
