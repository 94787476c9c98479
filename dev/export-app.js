import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://vault.example.test',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs `expo export` in `projectDirectory`. Rejects with Expo's output if bundling fails. */
export async function exportApp({ projectDirectory = '.', outputDirectory, options }) {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--output-dir', path.resolve(outputDirectory), ...options],
    { cwd: projectDirectory, env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
}
