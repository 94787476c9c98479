import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { waitUntil } from './wait-until.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Runs an entry point to its end, with `environment` as its only settings. */
export function runScript(scriptPath, environment) {
  const options = { cwd: SERVER_DIRECTORY, env: environment };
  return promisify(execFile)(process.execPath, [scriptPath], options);
}

/** Starts the production entry point on loopback, and resolves once it is fully started. */
export async function startServerProcess(environment, nodeArguments = []) {
  const child = spawn(process.execPath, [...nodeArguments, 'src/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const closed = once(child, 'close');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  const [, baseUrl] = await waitUntil(() => {
    if (!isRunning()) throw new Error(`The server exited during start-up: ${output}`);
    return output.match(/listening at (http:[\d./:]+)/);
  });

  return {
    baseUrl,
    pid: child.pid,
    isRunning,
    getOutput: () => output,
    sendSignal: (signal) => child.kill(signal),
    /** @returns {Promise<number | null>} The exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await closed;
      return exitCode;
    },
  };
}
