import { useEffect, useState } from 'react';
import { useAdapters } from './use-runtime';

/**
 * Asks for the permission on mount, and reads it again on return from the system settings.
 * @returns {'pending' | 'granted' | 'denied'}
 */
export function useMicrophonePermission() {
  const { appState, audio, crashReporter } = useAdapters();
  const [permission, setPermission] = useState('pending');

  useEffect(() => {
    async function updatePermission(readPermission) {
      try {
        setPermission((await readPermission()) ? 'granted' : 'denied');
      } catch (error) {
        crashReporter.captureError(error);
        setPermission('denied');
      }
    }

    updatePermission(audio.requestPermission);
    // Android's permission dialog changes the app state, so a request here would loop.
    return appState.subscribe((state) => {
      if (state === 'active') updatePermission(audio.hasPermission);
    });
  }, [appState, audio, crashReporter]);

  return permission;
}
