import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { serveCommand, temporaryFolder } from '../../server/testing/command';
import { nearbySaleIds, postSale, readSale } from '../../server/testing/sales';

// An operator's shell has none of the variables that `npm run` sets.
const shellVariables = Object.entries(process.env).filter(
  ([name]) =>
    !/^(NODE_ENV|npm_(?!config_(registry|nodedir|cache|userconfig)))/.test(
      name,
    ),
);

const npm = (args, cwd) =>
  promisify(execFile)('npm', args, {
    cwd,
    env: { ...Object.fromEntries(shellVariables), JOBS: 'max' },
  });

async function expectMainJob(server) {
  const sale = await postSale(await server.register());
  const page = await (await fetch(`${server.url}/sale/${sale.id}`)).text();
  const [script] = page.match(/\/assets\/[^"]+\.js/);

  expect(await nearbySaleIds(server.guest)).toContain(sale.id);
  expect(await readSale(server.guest, sale)).not.toHaveProperty('street');
  expect(sale.town).not.toBe('');
  expect(page).toContain(sale.title);
  expect((await fetch(server.url + script)).status).toBe(200);
  expect((await fetch(server.url + sale.photos[0])).status).toBe(200);
}

async function expectWorkingInstall(source) {
  const folder = temporaryFolder();
  await npm(['install', '--prefix', folder, source], folder);
  const installed = readdirSync(join(folder, 'node_modules'));
  const bin = join(folder, 'node_modules/.bin/yard-sale');

  expect(installed).toContain('express');
  expect(installed).not.toContain('react-native');
  await expectMainJob(await serveCommand(['serve'], { PORT: 0 }, { bin }));

  const demo = await serveCommand(['demo'], { PORT: 0 }, { bin });
  const { demoCentre } = await demo.guest.call('getConfig');
  const pins = await demo.guest.call('listSalePins', { query: demoCentre });
  const drives = await demo.guest.call('getDriveTimes', {
    body: { from: demoCentre, to: pins.results },
  });
  expect(pins.results.length).toBeGreaterThan(20);
  expect(drives.results.at(-1).durationS).toBeGreaterThan(0);
  await expectMainJob(demo);
  await demo.stop();
}

test('installed from the tarball, it runs the main job', async () => {
  const folder = temporaryFolder();
  await npm(['pack', '--pack-destination', folder]);

  await expectWorkingInstall(join(folder, readdirSync(folder)[0]));
});

// This one installs and builds everything again, so it runs only when asked.
test.runIf(process.env.FROM_GIT)(
  'installed from git, it runs the main job',
  async () => {
    await expectWorkingInstall(`git+file://${process.cwd()}`);
  },
);
