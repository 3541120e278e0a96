import { WHOLE_WORLD } from '#domain/bounds';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { startTestServer } from '../../testing/server';
import { MAX_WAITING_CALLS } from './routing.service';
import { startStandIn } from './testing/stand-in';

let engine;
let server;

beforeAll(async () => {
  engine = await startStandIn();
  server = await startTestServer({
    env: {
      NOMINATIM_URL: engine.url,
      VALHALLA_URL: engine.url,
      MAP_STYLE_URL: `${engine.url}/styles/{scheme}.json`,
    },
  });
});
beforeEach(() => {
  engine.requests = [];
});
afterAll(async () => {
  engine.stop();
  await server.stop();
});

const fail = () => Promise.reject(new Error('Out of order'));

describe('Nominatim', () => {
  const result = (address, details = {}) => ({
    lat: '39.3765',
    lon: '-76.6751',
    osm_type: 'way',
    category: 'building',
    address: {
      house_number: '12',
      road: 'Example Lane',
      postcode: '21209',
      town: 'Sampleton',
      ...address,
    },
    ...details,
  });
  const find = (
    street = '12 Example Ln Apt 3, Sampleton',
    postalCode = '21209',
  ) => server.guest.call('geocode', { body: { street, postalCode } });

  test('is asked for the plain street, and its strings become numbers', async () => {
    engine.answer = () => [result()];
    expect(await find()).toMatchObject({
      lat: 39.3765,
      lng: -76.6751,
      precision: 'house',
      town: 'Sampleton',
    });
    expect(engine.requests).toMatchObject([
      {
        path: '/search',
        query: {
          street: '12 example ln',
          postalcode: '21209',
          countrycodes: 'us',
        },
      },
    ]);
  });

  test.each([
    ['the street alone', result({ house_number: undefined }), 'street'],
    ['an estimate', result({}, { category: 'place' }), 'interpolated'],
    ['a neighbouring code', result({ postcode: '21208' }), 'house'],
    ['another street', result({ road: 'Example Court' }), 'postal'],
    [
      'a distant town',
      result({ postcode: '10001' }, { lat: '40.75', lon: '-74' }),
      'postal',
    ],
    ['nonsense', { lat: 'north' }, 'postal'],
  ])(
    'an answer with %s is judged for what it is',
    async (_, answer, precision) => {
      engine.answer = () => [answer];
      expect(await find()).toMatchObject({ precision });
    },
  );

  test('supplies postal codes that are not built in', async () => {
    engine.answer = () => [result({ postcode: '00201' })];
    expect(await find('', '00201')).toMatchObject({
      precision: 'postal',
      lat: 39.3765,
    });
    const refusal = await server.guest.refusal('geocode', {
      body: { postalCode: '00202' },
    });
    expect(refusal.status).toBe(404);
  });

  test('when it hangs, the postal code still answers', async () => {
    engine.answer = () => new Promise(() => {});
    expect(await find()).toMatchObject({
      precision: 'postal',
      town: 'Baltimore',
    });
  });

  test('when it fails, an unknown code is not called wrong', async () => {
    engine.answer = fail;
    const refusal = await server.guest.refusal('geocode', {
      body: { postalCode: '00201' },
    });
    expect(refusal.status).toBe(503);
  });
});

describe('Valhalla', () => {
  const [REACHABLE, OFF_MAP, ISLAND] = [0.1, 0.2, 0.3].map(lng => ({
    lat: 0,
    lng,
  }));
  const DRIVE = { distanceM: 1250, durationS: 90 };

  function valhalla({ path, body }) {
    if (path === '/locate') {
      return body.locations.map(({ lon }) => ({
        edges: lon === OFF_MAP.lng ? null : [{}],
      }));
    }
    const row = body.targets.map(({ lon }) =>
      lon === ISLAND.lng
        ? { distance: null, time: null }
        : { distance: 1.25, time: 90 },
    );
    return { sources_to_targets: body.sources.map(() => row) };
  }

  const from = (lat, to = [REACHABLE]) => ({
    body: { from: { lat, lng: 0 }, to },
  });
  const timesFrom = async (...trip) =>
    (await server.guest.call('getDriveTimes', from(...trip))).results;

  test('one matrix answers a list, for a whole block of origins', async () => {
    engine.answer = valhalla;
    const to = [OFF_MAP, REACHABLE, ISLAND];
    expect(await timesFrom(0.0101, to)).toEqual([null, DRIVE, null]);
    expect(await timesFrom(0.0102, to)).toEqual([null, DRIVE, null]);
    expect(engine.requests.map(({ path }) => path)).toEqual([
      '/locate',
      '/sources_to_targets',
    ]);
  });

  test('a failure gives no times, and is not remembered', async () => {
    engine.answer = fail;
    expect(await timesFrom(0.02)).toEqual([null]);
    engine.answer = valhalla;
    expect(await timesFrom(0.02)).toEqual([DRIVE]);
  });

  test('a burst is shed while other calls are answered', async () => {
    let release;
    const gate = new Promise(resolve => (release = resolve));
    engine.answer = request => gate.then(() => valhalla(request));
    const statuses = [];
    const burst = Array.from(
      { length: 2 * MAX_WAITING_CALLS },
      async (_, index) => {
        const response = await server.guest.request(
          'getDriveTimes',
          from(0.1 + index / 100),
        );
        statuses.push(response.status);
      },
    );

    await vi.waitUntil(() => statuses.includes(429), { timeout: 30_000 });
    await server.guest.call('checkHealth');
    release();
    await Promise.all(burst);
    expect(new Set(statuses)).toEqual(new Set([200, 429]));
  });
});

test('a hosted map style takes the place of ours, everywhere', async () => {
  engine.answer = ({ path }) => ({ name: path });
  const style = await server.guest.call('getMapStyle', {
    params: { scheme: 'dark' },
  });
  expect(JSON.parse(style)).toEqual({ name: '/styles/dark.json' });
  expect(await server.guest.call('getMapCoverage')).toEqual({
    areas: [WHOLE_WORLD],
  });
});
