import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const PRESENTATION_TIMEOUT_MS = 1000;

/**
 * iOS refuses to present a Modal while another, or a system picker, is open or still closing, and
 * React Native does not try again: the dialog would never appear and never be answered.
 * Returns the Modal's `key` and `onShow`, and its content's `onLayout`. `key` changes until the
 * Modal has been shown.
 */
export function usePresentationRetry() {
  const [attemptCount, setAttemptCount] = useState(0);
  const [status, setStatus] = useState('mounting');

  useEffect(() => {
    if (Platform.OS !== 'ios' || status !== 'presenting') return undefined;
    const timer = setTimeout(() => {
      setStatus('mounting');
      setAttemptCount((count) => count + 1);
    }, PRESENTATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    key: attemptCount,
    onLayout: () => setStatus((current) => (current === 'mounting' ? 'presenting' : current)),
    onShow: () => setStatus('shown'),
  };
}
