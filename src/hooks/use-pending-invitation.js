import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useSession } from './use-session';

/** While the screen is focused, stores `token` for after sign-in if `isPending`, else clears it. */
export function usePendingInvitation(token, isPending) {
  const setPendingInvitation = useSession((session) => session.setPendingInvitation);
  useFocusEffect(
    useCallback(() => {
      if (token) setPendingInvitation(isPending ? token : null);
    }, [isPending, setPendingInvitation, token]),
  );
}
