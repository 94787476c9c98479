import { useEffect, useEffectEvent, useState } from 'react';
import { createTemporaryCopy } from '../store/temporary-copies';
import { useRuntime } from './use-runtime';

const LOADING_STATE = { uri: null, error: null, progress: null };

/**
 * Downloads the file at the API's `path` to a temporary copy, and deletes it on unmount.
 * `progress` is `{ loadedBytes, totalBytes }` or null. Pass `document` to use its offline copy.
 */
export function useTemporaryFile({ path, mimeType, document }) {
  const runtime = useRuntime();
  const [state, setState] = useState(LOADING_STATE);
  const [attemptCount, setAttemptCount] = useState(0);
  // A renamed or refetched document still has the same file, which must not be loaded again.
  const createCopy = useEffectEvent((options) =>
    createTemporaryCopy(runtime, { path, mimeType, document, ...options }),
  );

  useEffect(() => {
    const { files, crashReporter } = runtime.adapters;
    const controller = new AbortController();
    const { signal } = controller;

    function updateState(changes) {
      if (!signal.aborted) setState({ ...LOADING_STATE, ...changes });
    }

    const pendingUri = createCopy({ signal, onProgress: (progress) => updateState({ progress }) })
      .then((uri) => {
        updateState({ uri });
        return uri;
      })
      .catch((error) => updateState({ error }));

    return () => {
      controller.abort();
      setState(LOADING_STATE);
      pendingUri.then((uri) => uri && files.deleteFile(uri)).catch(crashReporter.captureError);
    };
  }, [runtime, path, attemptCount]);

  return { ...state, retry: () => setAttemptCount((count) => count + 1) };
}
