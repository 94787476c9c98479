import { createContext, use } from 'react';

/** Holds a function that shows the prompt and resolves to whether the user passed it. */
export const ReauthenticationContext = createContext(null);

/**
 * Returns `runWithReauthentication(action)`. When the server asks for a recent sign-in, it prompts
 * and runs `action` again; a dismissed prompt rejects with the server's error.
 */
export function useReauthentication() {
  const promptForCredentials = use(ReauthenticationContext);
  return async function runWithReauthentication(action) {
    try {
      return await action();
    } catch (error) {
      if (error.code !== 'reauthentication_required' || !(await promptForCredentials()))
        throw error;
      return action();
    }
  };
}
