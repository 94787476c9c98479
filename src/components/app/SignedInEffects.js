import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useBackgroundSync } from '../../hooks/use-background-sync';
import { useRuntime } from '../../hooks/use-runtime';

/** Runs for as long as a user is signed in, and renders nothing. */
export function SignedInEffects() {
  const router = useRouter();
  const { adapters, sessionStore } = useRuntime();
  useBackgroundSync();

  useEffect(() => {
    const { screenPrivacy, crashReporter } = adapters;
    screenPrivacy.enable().catch(crashReporter.captureError);
    return () => {
      screenPrivacy.disable().catch(crashReporter.captureError);
    };
  }, [adapters]);

  useEffect(() => {
    const token = sessionStore.getState().pendingInvitationToken;
    if (token) router.navigate({ pathname: '/invitation', params: { token } });
  }, [router, sessionStore]);

  return null;
}
