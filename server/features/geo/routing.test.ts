import { metresBetween, movePoint } from '#domain/geo';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTownServer, TOWN_HOUSES } from '../../testing/town';

vi.mock('node:child_process', async importOriginal => {
  const original = await importOriginal();
  return { ...original, fork: vi.fn(original.fork) };
});

const { downtown, westBank, eastBank } = TOWN_HOUSES;
const IN_THE_WOODS = { lat: 43.578, lng: -74.625 };
const ANOTHER_STATE = { lat: 39.4, lng: -76.7 };

let server;
beforeAll(async () => {
  server = await startTownServer();
});
afterAll(() => server.stop());

const between = (from, to) => ({
  query: { from: `${from.lat},${from.lng}`, to: `${to.lat}, ${to.lng}` },
});
const drive = (from, to) => server.guest.call('getRoute', between(from, to));

test('a drive across the river goes round by the bridge', async () => {
  const { distanceM, durationS } = await drive(westBank.point, eastBank.point);
  expect(metresBetween(westBank.point, eastBank.point)).toBeLessThan(900);
  expect(distanceM / 1000).toBeCloseTo(5.1, 0);
  expect(durationS / 60).toBeCloseTo(5.4, 0);
});

test('a one-way street is longer against its direction', async () => {
  const body = { street: '20 Acorn Street', postalCode: '00101' };
  const twoDoorsOn = await server.guest.call('geocode', { body });
  expect((await drive(downtown.point, twoDoorsOn)).distanceM).toBeLessThan(100);
  expect((await drive(twoDoorsOn, downtown.point)).distanceM).toBeGreaterThan(
    500,
  );
});

test('points off the map get no time, and do not spoil the others', async () => {
  const to = [IN_THE_WOODS, eastBank.point, ANOTHER_STATE, downtown.point];
  const ask = from =>
    server.guest.call('getDriveTimes', { body: { from, to } });
  const { results } = await ask(westBank.point);

  expect(
    results.map(result => result && Math.round(result.distanceM / 1000)),
  ).toEqual([null, 5, null, 3]);
  expect(await ask(movePoint(westBank.point, 20, 0))).toEqual({ results });
  expect(await ask(IN_THE_WOODS)).toEqual({
    results: [null, null, null, null],
  });
});

test('the engine runs apart from the server, and comes back after a crash', async () => {
  await drive(downtown.point, westBank.point);
  const engine = fork.mock.results.at(-1).value;
  engine.kill('SIGKILL');
  await once(engine, 'disconnect');

  const { distanceM } = await drive(eastBank.point, westBank.point);
  expect(distanceM / 1000).toBeCloseTo(5.1, 0);
});

test.each([IN_THE_WOODS, ANOTHER_STATE])(
  'there is no route to %j',
  async point => {
    expect(
      await server.guest.refusal('getRoute', between(downtown.point, point)),
    ).toMatchObject({ status: 404 });
  },
);

test.each(['', '43.6', '43.6,', '95,10', 'here,there'])(
  '%j is not a point',
  async from => {
    expect(
      await server.guest.refusal('getRoute', { query: { from, to: '1,1' } }),
    ).toMatchObject({
      status: 400,
      fields: { from: expect.stringContaining('latitude') },
    });
  },
);
