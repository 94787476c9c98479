import { useEffect, useState } from 'react';
import { useRuntime } from './use-runtime';

/** The ids of the ticked tasks, kept on this phone only. `tickedIds` is null while it loads. */
export function useChecklistTicks(vaultId) {
  const { accountStorage } = useRuntime();
  const [tickedIds, setTickedIds] = useState(null);
  const storageKey = `vault/${vaultId}/checklist`;

  useEffect(() => {
    accountStorage.read(storageKey).then((storedIds) => setTickedIds(storedIds ?? []));
  }, [accountStorage, storageKey]);

  function setIsTicked(taskId, isTicked) {
    const otherIds = tickedIds.filter((id) => id !== taskId);
    const nextIds = isTicked ? [...otherIds, taskId] : otherIds;
    setTickedIds(nextIds);
    accountStorage.write(storageKey, nextIds);
  }

  return { tickedIds, setIsTicked };
}
