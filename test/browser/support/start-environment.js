import { startDevServer } from '../../support/dev-server-process.js';
import { exportPreview } from './export-preview.js';
import { servePreview } from './serve-preview.js';

/**
 * Starts the preview and a temporary API server, and publishes their addresses as TEST_PREVIEW_URL
 * and TEST_API_URL. Modules that read them must be imported afterwards. Returns the stop function.
 */
export async function startEnvironment() {
  const previewServer = await servePreview(await exportPreview());
  const apiServer = await startDevServer();
  process.env.TEST_PREVIEW_URL = previewServer.url;
  process.env.TEST_API_URL = apiServer.url;

  return async function stopEnvironment() {
    previewServer.stop();
    await apiServer.stop();
  };
}
