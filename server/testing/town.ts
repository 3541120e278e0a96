import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { TOWN_FILE } from '../demo/town';
import { packagePath } from '../platform/package-files';
import { importRegion } from '../region/import-region';
import { startTestServer } from './server';

export { TOWN_CENTRE } from '../demo/town';

const house = (street, postalCode, town, lat, lng) => ({
  street,
  postalCode,
  town,
  point: { lat, lng },
  /** The fields that put a sale there. */
  address: { street, postalCode, exactLat: lat, exactLng: lng },
});

/** Houses in Sampleton. The last two face each other, far from a bridge. */
export const TOWN_HOUSES = {
  downtown: house(
    '16 Acorn Street',
    '00101',
    'Sampleton',
    43.622053,
    -74.691095,
  ),
  uptown: house(
    '219 College Avenue',
    '00103',
    'Example Heights',
    43.638794,
    -74.687818,
  ),
  westBank: house(
    '165 River Road',
    '00101',
    'Sampleton',
    43.602105,
    -74.687548,
  ),
  eastBank: house(
    '87 East Bank Drive',
    '00102',
    'East Sampleton',
    43.601886,
    -74.677514,
  ),
};

/** Changes with the town and with the code that imports it. */
function fingerprint() {
  const hash = createHash('sha256').update(readFileSync(TOWN_FILE));
  for (const folder of ['server/region', 'domain']) {
    const names = readdirSync(packagePath(folder), { recursive: true });
    for (const name of names
      .filter(entry => /\.(ts|json)$/.test(entry))
      .sort()) {
      hash.update(readFileSync(packagePath(folder, name)));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

async function importedTown() {
  const cache = packagePath('.cache', 'town');
  const folder = join(cache, fingerprint());
  if (!existsSync(folder)) {
    await mkdir(cache, { recursive: true });
    const dataDir = await mkdtemp(`${folder}-`);
    await importRegion({ file: TOWN_FILE, dataDir, country: 'US' });
    // Another worker may have got there first.
    await rename(dataDir, folder).catch(() => rm(dataDir, { recursive: true }));
  }
  return folder;
}

/** Gives a running test server the town, which is imported once and then copied. */
export async function addTown(server) {
  await cp(await importedTown(), server.context.settings.DATA_DIR, {
    recursive: true,
  });
}

export async function startTownServer(options = {}) {
  const server = await startTestServer(options);
  await addTown(server);
  return server;
}
