import { metresBetween, movePoint } from '#domain/geo';
import { maxBy, minBy, range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { block } from '../testing/chat';
import { changeSale, HOME, postSale } from '../testing/sales';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

const FAR_AWAY = movePoint(HOME, 30_000, 0);

let server;
let seller;
beforeAll(async () => {
  server = await startTestServer();
  seller = await server.register();
});
afterAll(() => server.stop());

async function watch(centre, { radius = 5, user = undefined } = {}) {
  const socket = await openSocket(server, user);
  await socket.settle({ type: 'area:watch', ...centre, radius });
  return socket;
}

const nextSaleId = async socket => (await socket.next('sale:changed')).saleId;
const at = ({ lat, lng }) => ({ exactLat: lat, exactLng: lng });

test('a guest hears of a sale being published, edited, revealed, ended and deleted', async () => {
  const watcher = await watch(HOME);
  await postSale(seller, { status: 'draft' });
  const sale = await postSale(seller);
  expect(await nextSaleId(watcher)).toBe(sale.id);

  for (const changes of [
    { title: 'Porch sale' },
    { addressBlurred: false },
    { status: 'ended' },
  ]) {
    await changeSale(seller, sale, changes);
    expect(await nextSaleId(watcher)).toBe(sale.id);
  }
  await seller.call('deleteSale', { params: { id: sale.id } });
  expect(await nextSaleId(watcher)).toBe(sale.id);
});

test('only those who watch its area hear, and both areas when it moves', async () => {
  const [near, far] = [await watch(HOME), await watch(FAR_AWAY)];
  const staying = await postSale(seller);
  expect(await nextSaleId(near)).toBe(staying.id);
  const moving = await postSale(seller, at(FAR_AWAY));
  expect(await nextSaleId(far)).toBe(moving.id);

  await changeSale(seller, moving, at(HOME));

  expect(await nextSaleId(near)).toBe(moving.id);
  expect(await nextSaleId(far)).toBe(moving.id);
});

test('an area that holds the house but not the blurred point hears nothing', async () => {
  const witness = await watch(HOME);
  const sale = await postSale(seller);
  await nextSaleId(witness);
  const fromBlur = point =>
    metresBetween(point, { lat: sale.blurLat, lng: sale.blurLng });
  const ring = metres =>
    range(0, 360, 10).map(bearing => movePoint(HOME, metres, bearing));
  const behindHouse = maxBy(ring(990), fromBlur);
  const overHouse = await watch(behindHouse, { radius: 1 });
  const overBlur = await watch(minBy(ring(1100), fromBlur), { radius: 1 });

  await changeSale(seller, sale, { title: 'Porch sale' });
  expect(await nextSaleId(overBlur)).toBe(sale.id);

  const later = await postSale(seller, at(behindHouse));
  expect(await nextSaleId(overHouse)).toBe(later.id);
});

test('nobody hears across a block, whoever made it', async () => {
  const [blocker, blocked] = [await server.register(), await server.register()];
  await block(blocker, seller);
  await block(seller, blocked);
  const watchers = [
    await watch(HOME, { user: blocker }),
    await watch(HOME, { user: blocked }),
  ];

  await postSale(seller);
  const later = await postSale(await server.register());

  expect(await Promise.all(watchers.map(nextSaleId))).toEqual([
    later.id,
    later.id,
  ]);
});

test('a watched sale is heard from anywhere, also when time alone changes it', async () => {
  const inArea = await watch(FAR_AWAY);
  const sale = await postSale(seller, {
    ...at(FAR_AWAY),
    dates: [{ start: '2027-05-13T12:00', end: '2027-05-13T15:00' }],
    revealAt: '2027-05-13T11:00',
  });
  await nextSaleId(inArea);
  const onDetail = await openSocket(server);
  await onDetail.settle({ type: 'sales:watch', saleIds: [sale.id] });

  for (const time of [sale.revealAt, sale.dates[0].end]) {
    server.clock.set(time);
    expect(await nextSaleId(onDetail)).toBe(sale.id);
    expect(await nextSaleId(inArea)).toBe(sale.id);
  }
});
