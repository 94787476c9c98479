import { useEffect, useRef, useState } from 'react';
import { useRuntime } from './use-runtime';

const WRITE_INTERVAL_MS = 500;

/**
 * Keeps the values of a react-hook-form `form` in encrypted storage under `storageKey`, and
 * restores them on mount. Include the record's `version` in the values, so that an old draft
 * causes a conflict instead of overwriting a newer record.
 */
export function useDraft(form, storageKey) {
  const { accountStorage, adapters } = useRuntime();
  const [isRestored, setIsRestored] = useState(false);
  const timerRef = useRef(null);

  useEffect(() => {
    let canRestore = true;

    function writeDraft() {
      clearTimeout(timerRef.current);
      timerRef.current = null;
      const values = form.getValues();
      const isUnchanged = JSON.stringify(values) === JSON.stringify(form.formState.defaultValues);
      if (isUnchanged) {
        accountStorage.remove(storageKey);
      } else {
        accountStorage.write(storageKey, values);
      }
    }

    function restoreDraft(values) {
      if (values && canRestore) {
        form.reset(values, { keepDefaultValues: true });
        setIsRestored(true);
      }
    }

    accountStorage.read(storageKey).then(restoreDraft);
    const unsubscribeForm = form.subscribe({
      formState: { values: true },
      callback: ({ name }) => {
        if (name) {
          canRestore = false;
          timerRef.current ??= setTimeout(writeDraft, WRITE_INTERVAL_MS);
        }
      },
    });
    // The system can terminate a background app before the timer fires.
    const unsubscribeAppState = adapters.appState.subscribe((state) => {
      if (state !== 'active' && timerRef.current !== null) {
        writeDraft();
      }
    });

    return () => {
      canRestore = false;
      if (timerRef.current !== null) writeDraft();
      unsubscribeForm();
      unsubscribeAppState();
    };
  }, [accountStorage, adapters, form, storageKey]);

  function clearDraft() {
    clearTimeout(timerRef.current);
    timerRef.current = null;
    return accountStorage.remove(storageKey);
  }

  return { isRestored, clearDraft };
}
