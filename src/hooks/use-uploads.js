import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from './use-runtime';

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
