import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import {
  logIn,
  requestEmailLink,
  requestPasswordReset,
  resendCode,
  signUp,
  verifyCode,
} from '../services/auth';
import { normalizeEmail } from '../utils/credentials';
import { useApiClient, useRuntime } from './use-runtime';

function useOpenChallenge() {
  const router = useRouter();
  const { sessionStore } = useRuntime();
  return async (challengeId, email, params) => {
    await sessionStore
      .getState()
      .setPendingChallenge({ challengeId, email: normalizeEmail(email) });
    router.navigate({ pathname: '/verify', params });
  };
}

/** A mutation of `{ email, … }` that mails a code and opens the screen that asks for it. */
function useChallengeRequest(requestChallenge) {
  const apiClient = useApiClient();
  const openChallenge = useOpenChallenge();
  return useMutation({
    mutationFn: (fields) => requestChallenge(apiClient, fields),
    onSuccess: ({ challengeId }, { email }) => openChallenge(challengeId, email),
  });
}

/** A mutation that signs in. The second factor is asked for only once the server requires it. */
function useSignInRequest(requestSession) {
  const { adapters, apiClient, sessionStore } = useRuntime();
  const openChallenge = useOpenChallenge();
  const [needsTwoStepCode, setNeedsTwoStepCode] = useState(false);
  const mutation = useMutation({
    mutationFn: ({ twoStepCode, ...credentials }) =>
      requestSession(apiClient, {
        ...credentials,
        twoStepCode: twoStepCode || undefined,
        deviceName: adapters.device.name,
      }),
    onSuccess: (session) => sessionStore.getState().signIn(session),
    async onError(error, { email }) {
      if (error.code === 'two_step_required') setNeedsTwoStepCode(true);
      if (error.code === 'email_unverified') {
        await openChallenge(error.challengeId, email, { reason: error.code });
      }
    },
  });
  const error = mutation.error?.code === 'two_step_required' ? null : mutation.error;
  return { ...mutation, error, needsTwoStepCode };
}

export function useSignUp() {
  return useChallengeRequest(signUp);
}

export function useRequestEmailLink() {
  return useChallengeRequest(requestEmailLink);
}

export function useRequestPasswordReset() {
  return useChallengeRequest(requestPasswordReset);
}

export function useLogIn() {
  return useSignInRequest(logIn);
}

export function useVerifyCode() {
  return useSignInRequest(verifyCode);
}

export function useResendCode() {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (challengeId) => resendCode(apiClient, challengeId) });
}
