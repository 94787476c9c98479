import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useRuntime } from './use-runtime';

/** Whether a draft is stored under `storageKey`, read whenever the screen gets the focus. */
export function useHasDraft(storageKey) {
  const { accountStorage } = useRuntime();
  const [hasDraft, setHasDraft] = useState(false);
  useFocusEffect(
    useCallback(() => {
      accountStorage.read(storageKey).then((draft) => setHasDraft(draft !== null));
    }, [accountStorage, storageKey]),
  );
  return hasDraft;
}
