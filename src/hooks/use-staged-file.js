import { skipToken, useQuery } from '@tanstack/react-query';
import { FILE_HEADER_BYTES, validateDocumentFile } from '../utils/file-types';
import { useRuntime } from './use-runtime';

// The picked file reaches the form through the cache, which sign-out clears. As a route parameter
// its URI could be set by any link.
const STAGED_FILE_KEY = ['stagedFile'];

/** Returns `{ uri, name, sizeBytes, mimeType }` of the file that is about to be uploaded. */
export function useStagedFile() {
  return useQuery({ queryKey: STAGED_FILE_KEY, queryFn: skipToken }).data;
}

export function useStagedFileActions() {
  const { adapters, queryClient } = useRuntime();
  const { files } = adapters;

  /** Deletes the temporary file at `uri` and rejects if its size or type is refused. */
  async function stageFile({ uri, name }) {
    try {
      const sizeBytes = await files.getSize(uri);
      const header = await files.readChunk(uri, 0, FILE_HEADER_BYTES);
      const mimeType = validateDocumentFile({ sizeBytes, header });
      queryClient.setQueryData(STAGED_FILE_KEY, { uri, name, sizeBytes, mimeType });
    } catch (error) {
      await files.deleteFile(uri);
      throw error;
    }
  }

  function discardFile({ uri }) {
    queryClient.removeQueries({ queryKey: STAGED_FILE_KEY });
    files.deleteFile(uri).catch(adapters.crashReporter.captureError);
  }

  return { stageFile, discardFile };
}
