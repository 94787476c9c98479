import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';

const SERVER_MODULES_URL = new URL('../server/node_modules', import.meta.url);
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

function startExpo(apiPort) {
  const expoArguments = [EXPO_CLI_PATH, 'start', ...process.argv.slice(2)];
  return spawn(process.execPath, expoArguments, {
    cwd: new URL('app', import.meta.url),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
}

/** Starts the server, then Expo. When either ends, or on a signal, both are stopped. */
async function main() {
  if (!existsSync(SERVER_MODULES_URL)) {
    console.error("The server's packages are not installed. Run: npm ci --prefix server");
    process.exit(1);
  }

  const children = [];
  const stopChildren = () => children.forEach((child) => child.kill('SIGTERM'));
  function superviseChild(child) {
    children.push(child);
    child.on('exit', (exitCode) => {
      process.exitCode ||= exitCode ?? 0;
      stopChildren();
    });
    return child;
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);

  const server = superviseChild(fork(new URL('server/main.js', import.meta.url)));
  const [{ port }] = await once(server, 'message');
  superviseChild(startExpo(port));
}

main();
