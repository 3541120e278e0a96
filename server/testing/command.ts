import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { packagePath } from '../platform/package-files';
import { createTestDatabase } from './database';
import { clientsOf } from './server';

const BUILT_COMMAND = packagePath('dist/cli.js');

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'yard-sale-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for an empty database and data folder that last for one test. */
export async function emptyDeployment() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return { PORT: '0', DATA_DIR: temporaryFolder(), DATABASE_URL: database.url };
}

function launch(
  args,
  env,
  { bin = BUILT_COMMAND, cwd = temporaryFolder() } = {},
) {
  const child = spawn(process.execPath, [bin, ...args], { cwd, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  const ended = once(child, 'close').then(([status]) => ({ status, output }));

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  onTestFinished(() => stop('SIGKILL'));
  return { child, ended, stop, readOutput: () => output };
}

/** Runs the built `yard-sale` to its end, for its `status` and `output`. */
export const runCommand = (args, env = {}, options = {}) =>
  launch(args, env, options).ended;

/** Starts a command that serves, as a process of its own. */
export async function serveCommand(args, env, options = {}) {
  const running = launch(args, env, options);
  const url = await new Promise((resolve, reject) => {
    running.ended.then(({ output }) => reject(new Error(output)));
    running.child.stdout.on('data', function findUrl() {
      const [found] = running.readOutput().match(/http:\/\/[\d.]+:\d+/) ?? [];
      if (found) {
        running.child.stdout.off('data', findUrl);
        resolve(found);
      }
    });
  });
  return { ...running, ...clientsOf(url) };
}
