// The server, restarting on each change, beside Vite serving the app.
import { spawn } from 'node:child_process';

const commands = [
  'tsx watch --clear-screen=false server/cli/main.ts serve',
  'vite --config web/vite.config.js --clearScreen false',
];

for (const command of commands) {
  spawn(command, { shell: true, stdio: ['ignore', 'inherit', 'inherit'] });
}
