// A throwaway PostgreSQL on loopback, for tests, fault runs and benchmarks.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { isRoot } from './run.js';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder that holds `pg_ctl`, which Debian keeps off the PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const folders = [
    ...versions.map(version => join(DEBIAN_HOME, version, 'bin')),
    ...process.env.PATH.split(delimiter),
  ];
  return folders.find(folder => existsSync(join(folder, 'pg_ctl')));
}

export async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const idOf = flag => Number(execFileSync('id', [flag, 'nobody']));
  return isRoot ? { uid: idOf('-u'), gid: idOf('-g') } : {};
}

export async function startPostgres(settings = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'yard-sale-postgres-'));
  const user = unprivilegedUser();
  if (isRoot) {
    chownSync(folder, user.uid, user.gid);
  }
  const dataDir = join(folder, 'data');
  const control = (...args) =>
    execFileSync(
      join(findPostgres(), 'pg_ctl'),
      ['-D', dataDir, '-l', 'log', ...args],
      { ...user, cwd: folder },
    );

  const port = await findFreePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);

  control('initdb', '-o', '-U postgres -A trust -E UTF8 --no-locale --no-sync');
  control('start', '-o', options.join(' '));

  function stop() {
    process.off('exit', stop);
    control('stop', '-m', 'immediate');
    rmSync(folder, { recursive: true });
  }
  process.on('exit', stop);

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    dataDir,
    control,
    stop,
  };
}
