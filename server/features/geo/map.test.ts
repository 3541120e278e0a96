import { boundsOf, contains } from '#domain/bounds';
import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { PbfReader } from 'pbf';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sketchExtract } from '../../region/testing/extracts';
import { tilesCovering } from '../../region/tiles/tile';
import { startTownServer, TOWN_CENTRE, TOWN_HOUSES } from '../../testing/town';

const PIKESVILLE = { lat: 39.374, lng: -76.722 };

let server;
beforeAll(async () => {
  server = await startTownServer();
});
afterAll(() => server.stop());

const readStyle = async (scheme = 'light') =>
  JSON.parse(await server.guest.call('getMapStyle', { params: { scheme } }));

async function sourceNamed(name) {
  const { sources } = await readStyle();
  return Object.entries(sources).find(([id]) => id.startsWith(name))[1];
}

async function featuresAt(point, zoom, sourceName, layerName) {
  const [template] = (await sourceNamed(sourceName)).tiles;
  const features = [];
  for (const tile of tilesCovering(boundsOf([point]), zoom)) {
    const response = await fetch(
      server.url + template.replace(/\{(.)\}/g, (_, axis) => tile[axis]),
    );
    const layer = new VectorTile(new PbfReader(await response.arrayBuffer()))
      .layers[layerName];
    for (let index = 0; index < (layer?.length ?? 0); index += 1) {
      features.push(layer.feature(index).toGeoJSON(tile.x, tile.y, tile.z));
    }
  }
  return features;
}

const namesAt = async (...where) =>
  (await featuresAt(...where)).map(({ properties }) => properties.name);

test.each(['light', 'dark'])('MapLibre accepts the %s style', async scheme => {
  expect(validateStyleMin(await readStyle(scheme))).toEqual([]);
});

test("a region's tiles name its streets and towns", async () => {
  const { point } = TOWN_HOUSES.downtown;
  expect(await namesAt(point, 14, 'sampleton', 'lines')).toContain(
    'Acorn Street',
  );
  expect(await namesAt(point, 8, 'sampleton', 'lines')).not.toContain(
    'Acorn Street',
  );
  expect(await namesAt(point, 8, 'sampleton', 'places')).toContain('Sampleton');
});

test('elsewhere there are land and town names, but no streets', async () => {
  expect(await namesAt(PIKESVILLE, 9, 'towns', 'towns')).toContain(
    'Pikesville',
  );
  expect(await namesAt(PIKESVILLE, 5, 'towns', 'towns')).toContain('Baltimore');
  expect(await featuresAt(PIKESVILLE, 5, 'world', 'land')).not.toEqual([]);

  const { areas } = await server.guest.call('getMapCoverage');
  expect(areas.some(area => contains(area, TOWN_CENTRE))).toBe(true);
  expect(areas.some(area => contains(area, PIKESVILLE))).toBe(false);
});

test('a new import is drawn and credited at once, with its island in its lake', async () => {
  const map = sketchExtract({ lat: 44.2, lng: -74.4 });
  map.house([0, -50], '1', 'Shore Road', '00201');
  const member = (role, ...spots) => ({
    type: 'way',
    role,
    ref: map.line(spots),
  });
  map.relation(
    [
      member('outer', [0, 0], [300, 0], [300, 300]),
      member('inner', [100, 100], [200, 100], [200, 200], [100, 100]),
      member('outer', [0, 0], [0, 300], [300, 300]),
    ],
    { type: 'multipolygon', natural: 'water' },
  );
  await map.importInto(server, 'lake');

  const [lake] = await featuresAt(map.at(150, 150), 11, 'lake', 'areas');
  expect(lake.properties.kind).toBe('water');
  expect(lake.geometry).toMatchObject({
    type: 'Polygon',
    coordinates: { length: 2 },
  });
  expect((await sourceNamed('lake')).attribution).toContain('© OpenStreetMap');
  expect((await sourceNamed('sampleton')).attribution).toBe('Fictional town');
});

test.each([
  [{ source: 'towns', z: 2, x: 9, y: 0 }, 204],
  [{ source: 'sampleton@1', z: 14, x: 0, y: 0 }, 204],
  [{ source: 'atlantis', z: 2, x: 0, y: 0 }, 404],
  [{ source: 'towns', z: 'far', x: 0, y: 0 }, 404],
])('the tile %j answers %i', async (params, status) => {
  expect((await server.guest.request('getMapTile', { params })).status).toBe(
    status,
  );
});
