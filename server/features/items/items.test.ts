import { metresBetween, movePoint } from '#domain/geo';
import { pointOfItem } from '#domain/item';
import { randomUUID } from 'node:crypto';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import {
  changeItem,
  itemBody,
  nearbyItemTitles,
  postItem,
  readItem,
  save,
} from '../../testing/items';
import {
  changeSale,
  HOME,
  postSale,
  readSale,
  uploadPhoto,
} from '../../testing/sales';
import { startTestServer } from '../../testing/server';

let server, seller, buyer;

beforeAll(async () => {
  server = await startTestServer();
  buyer = await server.register('Sample buyer');
});
beforeEach(async () => {
  seller = await server.register();
});
afterAll(() => server.stop());

const statusOf = async (user, name, { id }, body) =>
  (await user.request(name, { params: { id }, body })).status;

describe('listing an item', () => {
  test('shows it to guests, with contact details masked', async () => {
    const item = await postItem(seller, {
      title: '  Brass   lamp ',
      pickupNotes: 'Call 410-555-0142',
    });
    const seen = await readItem(server.guest, item);
    expect(seen).toMatchObject({
      title: 'Brass lamp',
      priceCents: 2500,
      currency: 'USD',
      status: 'active',
      saleId: null,
      seller: { id: seller.id },
    });
    expect(seen.pickupNotes).not.toContain('0142');
  });

  test('makes one item of a repeated id, and keeps the id from others', async () => {
    const body = await itemBody(seller, { id: randomUUID() });
    const [first, second] = await Promise.all([
      seller.call('createItem', { body }),
      seller.call('createItem', { body }),
    ]);
    expect(second).toEqual(first);
    expect((await seller.call('listMyItems')).results).toHaveLength(1);
    expect((await buyer.refusal('createItem', { body })).status).toBe(409);
  });

  test('ignores fields that only the server sets', async () => {
    const forged = { blurLat: 1, createdAt: 5, sellerId: buyer.id };
    const item = await postItem(seller, { ...forged, currency: 'EUR' });
    expect(await changeItem(seller, item, forged)).toEqual(item);
    expect(item).toMatchObject({ sellerId: seller.id, currency: 'USD' });
    expect(Date.parse(item.createdAt)).toBe(server.clock.now());
  });

  test('takes a title that has no words, or hundreds in its marks', async () => {
    const mark = index => String.fromCharCode(0x1dc0 + (index % 60));
    const words = Array.from(
      { length: 400 },
      (_, index) => mark(index) + mark(Math.floor(index / 60)),
    );
    for (const title of ['🎸🥁🎺', `abc${words.join('\u20dd')}`]) {
      expect((await postItem(seller, { title })).status).toBe('active');
    }
  });

  test('names the field at fault, and stores nothing', async () => {
    const valid = await itemBody(seller);
    const nowhere = { lat: undefined, lng: undefined };
    const faults = [
      ['title', { title: 'ab' }],
      ['priceCents', { priceCents: -1 }],
      ['priceCents', { priceCents: 1.5 }],
      ['priceCents', { priceCents: 10_000_001 }],
      ['condition', { condition: 'broken' }],
      ['pickupNotes', { pickupNotes: 'x'.repeat(301) }],
      ['photos', { photos: [] }],
      ['photos', { photos: Array(9).fill(valid.photos[0]) }],
      ['photos.0', { photos: [await uploadPhoto(buyer)] }],
      ['status', { status: 'hidden' }],
      ['saleId', { saleId: (await postSale(buyer)).id }],
      ['lng', { lng: undefined }],
      ['postalCode', nowhere],
      ['postalCode', { ...nowhere, postalCode: '00000' }],
    ];
    for (const [field, fault] of faults) {
      const body = { ...valid, ...fault };
      const { status, fields } = await seller.refusal('createItem', { body });
      expect([status, ...Object.keys(fields)]).toEqual([400, field]);
    }
    expect((await seller.call('listMyItems')).results).toEqual([]);
  });
});

describe('the place of an item', () => {
  test('is one blurred point, however the location fix wanders', async () => {
    const first = await postItem(seller);
    const second = await postItem(seller, movePoint(HOME, 200, 90));
    expect(metresBetween(HOME, pointOfItem(first))).toBeGreaterThan(150);
    expect(metresBetween(HOME, pointOfItem(first))).toBeLessThan(400);
    expect(pointOfItem(second)).toEqual(pointOfItem(first));
  });

  test('comes from a postal code, which is not served', async () => {
    const item = await postItem(seller, { postalCode: ' 21209-1234' });
    expect(metresBetween(HOME, pointOfItem(item))).toBeLessThan(5000);
    expect(item.town).not.toBe('');
    expect(JSON.stringify(item)).not.toContain('"21209');
  });

  test('is the blurred point of its sale, even a revealed one', async () => {
    const sale = await postSale(seller, { addressBlurred: false });
    const item = await postItem(seller, { saleId: sale.id });
    expect(item).toMatchObject({
      blurLat: sale.blurLat,
      blurLng: sale.blurLng,
      saleTitle: sale.title,
    });
  });

  test('moves with its sale, and outlives it', async () => {
    const sale = await postSale(seller);
    const item = await postItem(seller, { saleId: sale.id, title: 'Canoe' });
    const far = movePoint(HOME, 30_000, 0);
    await changeSale(seller, sale, { exactLat: far.lat, exactLng: far.lng });
    await seller.call('deleteSale', { params: sale });

    expect(await nearbyItemTitles(buyer, { q: 'canoe' })).toEqual([]);
    expect(await nearbyItemTitles(buyer, far)).toEqual(['Canoe']);
    expect((await readItem(buyer, item)).saleId).toBeNull();
  });

  test('stays when the item is unlinked', async () => {
    const sale = await postSale(seller);
    const item = await postItem(seller, { saleId: sale.id });
    const unlinked = await changeItem(seller, item, { saleId: null });
    expect(unlinked).toEqual({ ...item, saleId: null, saleTitle: null });
    expect((await readSale(buyer, sale)).items).toEqual([]);
  });

  test('does not tell others of a draft sale', async () => {
    const sale = await postSale(seller, { status: 'draft' });
    const item = await postItem(seller, { saleId: sale.id });
    expect(await readItem(buyer, item)).toMatchObject({
      saleId: null,
      saleTitle: null,
    });
  });
});

describe('a seller', () => {
  test('edits an item, and search follows', async () => {
    const item = await postItem(seller, { title: 'Banjo' });
    await changeItem(seller, item, { title: 'Ukulele', priceCents: 0 });
    const freeUkuleles = { q: 'ukulele', maxPrice: 0 };
    expect(await nearbyItemTitles(buyer, { q: 'banjo' })).toEqual([]);
    expect(await nearbyItemTitles(buyer, freeUkuleles)).toEqual(['Ukulele']);
  });

  test('marks an item sold for good, and its sale shows that', async () => {
    const sale = await postSale(seller);
    const item = await postItem(seller, { saleId: sale.id, title: 'Tuba' });
    await postItem(seller, { saleId: sale.id, title: 'Drum' });
    await changeItem(seller, item, { status: 'sold' });
    await changeItem(seller, item, { status: 'sold' });

    expect(await nearbyItemTitles(buyer, { q: 'tuba' })).toEqual([]);
    expect((await readSale(buyer, sale)).items).toMatchObject([
      { title: 'Drum', status: 'active' },
      { title: 'Tuba', status: 'sold' },
    ]);
    const relist = { status: 'active' };
    expect(await statusOf(seller, 'changeItem', item, relist)).toBe(409);
  });

  test('deletes an item, with its photo and its hearts', async () => {
    const item = await postItem(seller, { title: 'Harp' });
    await save(buyer, 'item', item);
    await seller.call('deleteItem', { params: item });

    expect(await statusOf(seller, 'getItem', item)).toBe(404);
    expect(await nearbyItemTitles(buyer, { q: 'harp' })).toEqual([]);
    expect((await fetch(server.url + item.cover.url)).status).toBe(404);
    const hearts = server.context.db('favorites').where({ targetId: item.id });
    expect(await hearts).toEqual([]);
  });

  test('is the only one who may change it', async () => {
    const item = await postItem(seller);
    for (const change of [{ title: 'Mine now' }, { status: 'sold' }]) {
      expect(await statusOf(buyer, 'changeItem', item, change)).toBe(404);
    }
    expect(await statusOf(buyer, 'deleteItem', item)).toBe(404);
    expect(await statusOf(server.guest, 'deleteItem', item)).toBe(401);
    expect(await readItem(seller, item)).toEqual(item);
  });

  test('alone sees a hidden item, and cannot edit it back into view', async () => {
    const item = await postItem(seller, { title: 'Gong' });
    const { db } = server.context;
    await db('items').where({ id: item.id }).update({ moderation: 'held' });
    const edited = await changeItem(seller, item, { status: 'active' });

    expect(edited.status).toBe('hidden');
    expect(await statusOf(buyer, 'getItem', item)).toBe(404);
    expect(await nearbyItemTitles(buyer, { q: 'gong' })).toEqual([]);
  });

  test('who is suspended may only withdraw it', async () => {
    const body = await itemBody(seller);
    const item = await seller.call('createItem', { body });
    const { db } = server.context;
    await db('users').where({ id: seller.id }).update({ status: 'suspended' });

    const sneaky = { status: 'sold', title: 'New words' };
    expect((await seller.refusal('createItem', { body })).status).toBe(403);
    expect(await statusOf(seller, 'changeItem', item, sneaky)).toBe(403);
    await changeItem(seller, item, { status: 'sold' });
    expect(await statusOf(seller, 'deleteItem', item)).toBe(204);
  });
});
