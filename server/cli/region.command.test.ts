import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { sketchExtract } from '../region/testing/extracts';
import { startTestServer } from '../testing/server';
import { regionCommand } from './region.command';

const CENTRE_OF_21209 = { lat: 39.3716, lng: -76.6744 };

let server;
beforeAll(async () => {
  server = await startTestServer();
  vi.stubEnv('DATA_DIR', server.context.settings.DATA_DIR);
  vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  regionCommand.commands.forEach(command => command.exitOverride());
});
afterAll(() => server.stop());

async function region(...args) {
  const print = vi.spyOn(console, 'log').mockClear().mockReturnValue();
  await regionCommand.parseAsync(args, { from: 'user' });
  return print.mock.calls.join('\n');
}

test('imports the part near a postal code, lists it and removes it', async () => {
  const map = sketchExtract(CENTRE_OF_21209);
  map.house([0, 0], '1', 'Near Lane', '21209');
  map.house([30, 0], '3', 'Near Lane', '21209');
  map.house([9000, 0], '1', 'Far Lane', '21234');
  const file = await map.save(server);

  expect(await region('import', file, '--near', '21209', '--km', '5')).toMatch(
    /^Imported sketch: 1 street, 2 houses/,
  );
  expect(
    await region(
      'import',
      file,
      '--name',
      'East End',
      '--bbox',
      '-76.6,39,-76,40',
    ),
  ).toMatch(/^Imported east-end: 1 street, 1 house,/);
  expect(await region('list')).toMatch(/^east-end: .*\nsketch: /);

  await region('remove', 'east-end');
  expect(await region('list')).toMatch(/^sketch: /);
});

test.each([
  ['import a.pbf --bbox 1,2,3', 'WEST,SOUTH,EAST,NORTH'],
  ['import a.pbf --bbox 3,2,1,4', 'WEST,SOUTH,EAST,NORTH'],
  ['import a.pbf --near 21209 --km far', 'a distance above 0'],
  ['import a.pbf --km 5', 'also needs --near'],
  ['import a.pbf --near 00000', 'not a built-in postal code'],
  ['remove atlantis', 'no region named atlantis'],
])('region %s is refused with its cause', async (line, cause) => {
  await expect(region(...line.split(' '))).rejects.toThrow(cause);
});
