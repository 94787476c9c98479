import { downloadFile } from '../services/file-transfers';
import { getViewableFile } from '../utils/documents';

const STALE_LIST_CODES = ['session_invalid', 'access_removed', 'not_found'];

/**
 * Resolves with the URI of a plaintext copy of the file at `path`, which the caller deletes.
 * With `document`, the copy comes from the phone when that same file is saved there.
 */
export async function createTemporaryCopy(runtime, { document, ...request }) {
  if (document && getViewableFile(document).path === request.path) {
    const uri = await runtime.offlineFiles.decrypt(document);
    if (uri) return uri;
  }
  try {
    return await downloadFile(runtime, request);
  } catch (error) {
    if (STALE_LIST_CODES.includes(error.code)) runtime.queryClient.invalidateQueries();
    throw error;
  }
}
