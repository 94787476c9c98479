import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '../../test/support/server-process.js';
import { waitUntil } from '../../test/support/wait-until.js';

function readOutput(program, args) {
  return execFileSync(program, args, { encoding: 'utf8' }).trim();
}

// PostgreSQL refuses to run as root.
function getProcessOwner() {
  if (process.getuid() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(readOutput('id', [flag, 'nobody'])));
  return { uid, gid };
}

/** A private cluster in a temporary directory, on loopback. DATABASE_URL is never used. */
export async function createPostgresCluster() {
  const programDirectory = readOutput('pg_config', ['--bindir']);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'vault-cluster-'));
  const port = await findFreePort();
  const options = { ...getProcessOwner(), cwd: dataDirectory };
  if (options.uid) await chown(dataDirectory, options.uid, options.gid);
  const initdbArgs = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale'];
  execFileSync(path.join(programDirectory, 'initdb'), [...initdbArgs, dataDirectory], options);
  let postmaster;

  async function start() {
    const args = ['-D', dataDirectory, '-h', '127.0.0.1', '-p', String(port), '-k', ''];
    postmaster = spawn(path.join(programDirectory, 'postgres'), args, options);
    let log = '';
    postmaster.stderr.on('data', (text) => (log += text));
    await waitUntil(() => log.includes('ready to accept connections'));
  }

  // SIGQUIT is PostgreSQL's immediate shutdown: no checkpoint, and crash recovery at the next start.
  async function stop() {
    if (postmaster.kill('SIGQUIT')) await once(postmaster, 'exit');
  }

  async function drop() {
    await stop();
    await rm(dataDirectory, { recursive: true, force: true });
  }

  await start();
  return { databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop, drop };
}
