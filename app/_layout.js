import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProviders } from '../src/components/app/AppProviders';
import { AppStack } from '../src/components/app/AppStack';
import { SignedInEffects } from '../src/components/app/SignedInEffects';
import { SystemAppearance } from '../src/components/app/SystemAppearance';
import { useCurrentUser } from '../src/hooks/use-session';
import { useStartup } from '../src/hooks/use-startup';
import '../src/i18n';

export { RecoveryScreen as ErrorBoundary } from '../src/components/app/RecoveryScreen';

preventAutoHideAsync();

export default function RootLayout() {
  const isReady = useStartup();
  const user = useCurrentUser();
  if (!isReady) return null;

  const hasAccess = Boolean(user?.displayLabel);
  const needsDisplayLabel = Boolean(user) && !hasAccess;
  // A route that is not listed here is public.
  return (
    <AppProviders>
      <AppStack>
        <Stack.Protected guard={hasAccess}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="vault/[vaultId]" />
          <Stack.Screen name="share" />
          <Stack.Screen name="settings" />
        </Stack.Protected>
        <Stack.Protected guard={needsDisplayLabel}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={!user}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={!needsDisplayLabel}>
          <Stack.Screen name="invitation" />
        </Stack.Protected>
      </AppStack>
      {hasAccess && <SignedInEffects />}
      <SystemAppearance />
    </AppProviders>
  );
}
