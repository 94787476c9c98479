import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts the development server on a temporary database. Run from the project's root. */
export async function startDevServer() {
  const serverProcess = spawn(process.execPath, ['dev/server/main.js', '--temporary'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  const firstLine = once(createInterface({ input: serverProcess.stdout }), 'line');

  const [line] = await Promise.race([firstLine, exit.then(() => [])]);
  if (!line) throw new Error(`dev/server/main.js exited with code ${serverProcess.exitCode}`);

  return {
    url: JSON.parse(line).url,
    async stop() {
      serverProcess.kill('SIGTERM');
      await exit;
    },
  };
}
