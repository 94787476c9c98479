import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from './use-runtime';
import { useToast } from './use-toast';

/** @param {'document' | 'recording'} kind */
export function useUploads(vaultId, kind) {
  return useStore(
    useRuntime().uploadQueue.store,
    useShallow(({ uploads }) =>
      uploads.filter((upload) => upload.kind === kind && upload.fields.vaultId === vaultId),
    ),
  );
}

export function useUnfinishedUploadCount() {
  return useStore(useRuntime().uploadQueue.store, ({ uploads }) => uploads.length);
}

/** Takes `{ kind, uri, fields }` and succeeds offline too; `fields` has `id` and `vaultId`. */
export function useEnqueueUpload() {
  const { uploadQueue } = useRuntime();
  return useMutation({ mutationFn: uploadQueue.enqueue });
}

/** Confirms each of `uploads` when its record appears among `records`. */
export function useStoredUploadToast(uploads, records) {
  const { t } = useTranslation();
  const showToast = useToast();
  const awaitedIdsRef = useRef(new Set());

  useEffect(() => {
    const awaitedIds = awaitedIdsRef.current;
    const storedRecord = records.find(({ id }) => awaitedIds.has(id));
    if (storedRecord) {
      showToast(
        t('documents.upload.stored', { name: storedRecord.fileName ?? storedRecord.title }),
      );
    }
    uploads.forEach(({ id }) => awaitedIds.add(id));
    records.forEach(({ id }) => awaitedIds.delete(id));
  }, [uploads, records, showToast, t]);
}
