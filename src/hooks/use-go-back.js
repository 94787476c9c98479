import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** A screen opened by a deep link has no history, so going back from it opens Home. */
export function useGoBack() {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
