import { metresBetween } from '#domain/geo';
import { parse } from 'csv-parse/sync';
import { existsSync, readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { packagePath } from '../../platform/package-files';
import { importRegion } from '../../region/import-region';
import { startTestServer } from '../../testing/server';

const sharedData = path => packagePath('../shared/data', path);
const FILES = ['pikesville_md.osm.pbf', 'autauga_al_tiger_01001.csv'];

describe.skipIf(!existsSync(sharedData('regions')))(
  'real extracts (skipped without ../shared/data)',
  () => {
    let server;
    beforeAll(async () => {
      server = await startTestServer();
      const dataDir = server.context.settings.DATA_DIR;
      for (const name of FILES) {
        await importRegion({
          file: sharedData(`regions/${name}`),
          dataDir,
          country: 'US',
        });
      }
    });
    afterAll(() => server.stop());

    const find = (street, postalCode) =>
      server.guest.call('geocode', { body: { street, postalCode } });

    test.each([
      ['exact', 99],
      ['abbr', 99],
      ['typo', 95],
    ])(
      '%s addresses land within 50 m at least %i times in 100',
      async (variant, percent) => {
        const csv = readFileSync(sharedData('cases/pikesville-addresses.csv'));
        const cases = parse(csv, { columns: true }).filter(
          row => row.variant === variant,
        );
        let right = 0;
        for (const row of cases) {
          const truth = {
            lat: Number(row.true_lat),
            lng: Number(row.true_lon),
          };
          const place = await find(row.street, row.postal_code);
          right += Number(metresBetween(place, truth) <= 50);
        }
        expect((100 * right) / cases.length).toBeGreaterThanOrEqual(percent);
      },
    );

    test.each([
      ['1050 Spring Street', '36067'],
      ['150 glenbrook ln', '36066'],
    ])('TIGER places %j', async (street, postalCode) => {
      expect(await find(street, postalCode)).toMatchObject({
        precision: 'interpolated',
        town: 'Prattville',
        timeZone: 'America/Chicago',
      });
    });
  },
);
