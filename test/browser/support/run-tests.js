// Runs the test files given as arguments, or all of them, against one preview and one API server.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { startEnvironment } from './start-environment.js';

function listTestFiles() {
  return fs
    .readdirSync('test/browser')
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `test/browser/${name}`);
}

const testFiles = process.argv.length > 2 ? process.argv.slice(2) : listTestFiles();
const stopEnvironment = await startEnvironment();
const testProcess = spawn(
  process.execPath,
  ['--test', '--test-concurrency=1', '--test-reporter=spec', ...testFiles],
  { stdio: 'inherit' },
);
const [exitCode] = await once(testProcess, 'exit');
await stopEnvironment();
process.exitCode = exitCode ?? 1;
