import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { getDraftRecordType } from '../utils/record-drafts';
import { useRuntime } from './use-runtime';

async function readDrafts(accountStorage, vaultId) {
  const draftKeys = (await accountStorage.listKeys()).filter((key) =>
    getDraftRecordType(vaultId, key),
  );
  const drafts = await Promise.all(
    draftKeys.map(async (key) => ({
      key,
      recordType: getDraftRecordType(vaultId, key),
      values: await accountStorage.read(key),
    })),
  );
  return drafts.filter(({ values }) => values);
}

/** Returns the drafts of entries, contacts and the profile, as of the screen's last focus. */
export function useRecordDrafts(vaultId) {
  const { accountStorage } = useRuntime();
  const [drafts, setDrafts] = useState([]);
  useFocusEffect(
    useCallback(() => {
      readDrafts(accountStorage, vaultId).then(setDrafts);
    }, [accountStorage, vaultId]),
  );
  return drafts;
}
