import { useMutation } from '@tanstack/react-query';
import {
  reauthenticate,
  requestEmailChange,
  requestPasswordChange,
  verifyAccountChange,
} from '../services/account';
import { requestEmailLink } from '../services/auth';
import { disableTwoStep, enableTwoStep, startTwoStepSetup } from '../services/two-step';
import { useReauthentication } from './use-reauthentication';
import { useApiClient, useRuntime } from './use-runtime';

/** A mutation for a call that needs a recent sign-in. */
function useProtectedMutation(callApi, onSuccess) {
  const apiClient = useApiClient();
  const runWithReauthentication = useReauthentication();
  return useMutation({
    mutationFn: (input) => runWithReauthentication(() => callApi(apiClient, input)),
    onSuccess,
  });
}

function useSetTwoStepEnabled(twoStepEnabled) {
  const { sessionStore } = useRuntime();
  return () => {
    const { user, setUser } = sessionStore.getState();
    return setUser({ ...user, twoStepEnabled });
  };
}

export function useReauthenticate() {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (credentials) => reauthenticate(apiClient, credentials) });
}

export function useRequestReauthenticationCode() {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (email) => requestEmailLink(apiClient, { email }) });
}

export function useRequestPasswordChange() {
  return useProtectedMutation(requestPasswordChange);
}

export function useRequestEmailChange() {
  return useProtectedMutation(requestEmailChange);
}

export function useVerifyAccountChange() {
  const { sessionStore } = useRuntime();
  return useProtectedMutation(verifyAccountChange, sessionStore.getState().setUser);
}

export function useStartTwoStepSetup() {
  return useProtectedMutation(startTwoStepSetup);
}

export function useEnableTwoStep() {
  return useProtectedMutation(enableTwoStep, useSetTwoStepEnabled(true));
}

export function useDisableTwoStep() {
  return useProtectedMutation(disableTwoStep, useSetTwoStepEnabled(false));
}
