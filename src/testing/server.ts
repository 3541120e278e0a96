import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { requireInNode } from './native/bridge';
import { phone } from './phone';

const importInNode = requireInNode(join(__dirname, 'jest/import-in-node.cjs'));
const serverSupport = name => importInNode(`server/testing/${name}.ts`);

/** Away from the project, so that no developer's .env is read. */
function runCommand(dataDir, ...args) {
  return spawn(process.execPath, [resolve('dist/cli.js'), ...args], {
    cwd: dataDir,
    env: { DATA_DIR: dataDir, PORT: '0', RATE_LIMIT_FACTOR: '100' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function addressOf({ stdout }) {
  for await (const line of createInterface(stdout)) {
    const address = line.match(/running at (\S+)/)?.[1];
    if (address) {
      return address;
    }
  }
  throw new Error('The server did not start. Run `npm run build` first.');
}

/**
 * Runs the built server, with the sample town, for the length of a test file.
 * Its calls are those of server/testing.
 */
export function realServer() {
  const server = {};
  let dataDir, child, exit;

  beforeAll(async () => {
    const [{ apiClient }, sales, town] = await Promise.all(
      ['client', 'sales', 'town'].map(serverSupport),
    );
    dataDir = await mkdtemp(join(tmpdir(), 'yard-sale-server-'));
    await town.addTown({ context: { settings: { DATA_DIR: dataDir } } });
    child = runCommand(dataDir, 'serve');
    exit = once(child, 'exit');
    const url = await addressOf(child);
    child.stdout.resume();
    phone.network.connectTo(url);

    Object.assign(server, {
      townCentre: town.TOWN_CENTRE,
      houses: town.TOWN_HOUSES,
      postSale: sales.postSale,
      changeSale: sales.changeSale,
      uploadPhoto: sales.uploadPhoto,
      async register(displayName) {
        const email = `${randomUUID()}@example.com`;
        const body = { email, password: randomUUID(), displayName };
        const session = await apiClient(url).call('register', { body });
        return { ...body, session, ...apiClient(url, session.token) };
      },
      makeAdmin: ({ email }) =>
        once(runCommand(dataDir, 'admin', 'grant', email), 'exit'),
    });
  });

  afterAll(async () => {
    child?.kill();
    await exit;
    await rm(dataDir, { recursive: true });
  });

  return server;
}
