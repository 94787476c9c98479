import { startDevServer } from './dev-server-process';

export default async function setUp() {
  globalThis.devServer = await startDevServer();
  process.env.TEST_API_URL = globalThis.devServer.url;
}
