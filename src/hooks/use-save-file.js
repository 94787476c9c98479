import { useEffect, useRef, useState } from 'react';
import { createTemporaryCopy } from '../store/temporary-copies';
import { getSafeFileName } from '../utils/file-names';
import { getFileExtension } from '../utils/file-types';
import { useRuntime } from './use-runtime';

/**
 * `saveFile({ path | text, fileName, mimeType, document? })` asks for a directory and saves there
 * the file at the API's `path`, or `text`. It resolves with the saved name, or with null when the
 * picker is dismissed or `cancel` is called.
 */
export function useSaveFile() {
  const runtime = useRuntime();
  const { files } = runtime.adapters;
  const [isSaving, setIsSaving] = useState(false);
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  const cancel = () => controllerRef.current?.abort();
  useEffect(() => cancel, []);

  async function copyToDirectory(directory, { text, fileName, ...source }, signal) {
    const { mimeType } = source;
    const extension = getFileExtension(mimeType);
    const uri = source.path
      ? await createTemporaryCopy(runtime, { ...source, signal, onProgress: setProgress })
      : await files.writeTemporaryFile(text, extension);
    try {
      const safeName = getSafeFileName(fileName, extension);
      return await files.saveFile(directory, { uri, fileName: safeName, mimeType });
    } finally {
      await files.deleteFile(uri);
    }
  }

  async function saveFile(source) {
    if (controllerRef.current) return null;
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      const directory = await files.pickDirectory();
      if (!directory) return null;
      setIsSaving(true);
      return await copyToDirectory(directory, source, controller.signal);
    } catch (error) {
      if (controller.signal.aborted) return null;
      throw error;
    } finally {
      controllerRef.current = null;
      setIsSaving(false);
      setProgress(null);
    }
  }

  return { saveFile, isSaving, progress, cancel };
}
