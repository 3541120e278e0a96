import { spawnSync } from 'node:child_process';

/** Runs a command in this terminal, and stops the script if it fails. */
export function run(command, env = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(status ?? 1);
  }
}

export const isRoot = process.getuid?.() === 0;
