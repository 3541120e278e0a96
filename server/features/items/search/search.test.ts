import { CATEGORIES } from '#domain/categories';
import { metresBetween, movePoint } from '#domain/geo';
import { pointOfItem } from '#domain/item';
import { keywordsOf, parseSearch } from '#domain/item-search';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { nearbyItemTitles, postItem } from '../../../testing/items';
import { HOME, uploadPhoto } from '../../../testing/sales';
import { startTestServer } from '../../../testing/server';
import { storeItem } from '../items.store';

let server, seller, photos;

beforeAll(async () => {
  server = await startTestServer();
  seller = await server.register();
  photos = [await uploadPhoto(seller)];
});
afterAll(() => server.stop());

describe('a search as people type it', () => {
  const PRICES = {
    'Café chairs': 5,
    'Men’s hiking boots': 50,
    'Oak bookshelf': 500,
    '100% wool T-shirt': 10,
    '1000 piece puzzle': 100,
    'Box of batteries': 0,
    'High chair': 6,
    'Pine highchair': 7,
    'Old TV': 100.01,
    'Sign: under_score': 9.99,
  };
  const found = async query =>
    (await nearbyItemTitles(server.guest, query)).sort();

  beforeAll(async () => {
    for (const [title, price] of Object.entries(PRICES)) {
      const priceCents = Math.round(price * 100);
      await postItem(seller, { title, photos, priceCents });
    }
  });

  test.each([
    ['CAFE', ['Café chairs']],
    ['chair café', ['Café chairs']],
    ["men's boot", ['Men’s hiking boots']],
    ['mens hik', ['Men’s hiking boots']],
    ['bookshelves', ['Oak bookshelf']],
    ['"oak bookshelf"', ['Oak bookshelf']],
    ['boo', ['Men’s hiking boots', 'Oak bookshelf']],
    ['oak b', ['Oak bookshelf']],
    ['battery boxes', ['Box of batteries']],
    ['batteri', ['Box of batteries']],
    ['highchairs', ['High chair', 'Pine highchair']],
    ['high chair', ['High chair', 'Pine highchair']],
    ['highch', ['High chair', 'Pine highchair']],
    ['book shelves', ['Oak bookshelf']],
    ['tvs', ['Old TV']],
    ['tshirts', ['100% wool T-shirt']],
    ['t shirt', ['100% wool T-shirt']],
    ['100%', ['100% wool T-shirt']],
    ['%', ['100% wool T-shirt']],
    ['_', ['Sign: under_score']],
    ['o_k', []],
    ['"', []],
    ["' or 1=1 --", []],
    ['oak chairs', []],
  ])('%j finds %j', async (q, titles) => {
    expect(await found({ q })).toEqual(titles);
  });

  test('empty filters filter nothing', async () => {
    const query = { q: ' ', category: '', minPrice: '', date: 'today' };
    expect(await found(query)).toEqual(Object.keys(PRICES).sort());
  });

  test('price bounds are inclusive, in whole units', async () => {
    expect(await found({ minPrice: 10, maxPrice: '$100' })).toEqual([
      '100% wool T-shirt',
      '1000 piece puzzle',
      'Men’s hiking boots',
    ]);
    expect(await found({ maxPrice: 0 })).toEqual(['Box of batteries']);
  });

  test.each([
    ['minPrice', { minPrice: 11, maxPrice: 10 }],
    ['maxPrice', { maxPrice: 'cheap' }],
    ['q', { q: 'x'.repeat(81) }],
    ['cursor', { cursor: 'nonsense' }],
  ])('a bad %s is refused by name', async (field, bad) => {
    const query = { ...HOME, ...bad };
    const refusal = await server.guest.refusal('listItems', { query });
    expect(Object.keys(refusal.fields)).toEqual([field]);
  });
});

describe.each([
  ['in a town', { lat: 43.6, lng: -74.7 }],
  ['across the date line', { lat: -16.8, lng: 179.99 }],
  ['at a pole', { lat: 89.95, lng: 20 }],
])('%s', (_where, middle) => {
  const WORDS = 'oak table tables tablet tv men man case 50% vase'.split(' ');
  const anyText = fc
    .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 4 })
    .map(words => words.join(' '));
  // Few distances and bearings, so that many items share a point.
  const anyPoint = fc
    .tuple(fc.constantFrom(0, 300, 1100, 2700, 7100, 23_000), fc.nat(7))
    .map(([metres, turn]) => movePoint(middle, metres, turn * 45));
  const maybe = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 2 });

  let viewer, shown;

  beforeAll(async () => {
    const { db } = server.context;
    const [blocked, held] = [await server.register(), await server.register()];
    viewer = await server.register();
    await viewer.call('blockUser', { body: { blockedId: blocked.id } });
    await db('users').where({ id: held.id }).update({ moderation: 'held' });

    const { id } = await postItem(seller, { photos, lat: 0, lng: 0 });
    const template = await db('items').where({ id }).first();
    const anyItem = fc.record({
      title: anyText,
      point: anyPoint,
      category: fc.constantFrom(...CATEGORIES.slice(0, 4)),
      priceCents: fc.nat(10).map(units => units * 100),
      flaw: maybe(
        fc.constantFrom(
          { status: 'sold' },
          { moderation: 'hidden' },
          { sellerId: blocked.id },
          { sellerId: held.id },
        ),
      ),
    });

    shown = [];
    await db.transaction(async transaction => {
      for (const { point, flaw, ...fields } of fc.sample(anyItem, 150)) {
        const place = { blurLat: point.lat, blurLng: point.lng };
        const item = { ...template, ...fields, ...place, ...flaw };
        item.id = crypto.randomUUID();
        await storeItem(transaction, item);
        shown.push(...(flaw ? [] : [item]));
      }
    });
  });

  function hasWords(title, q) {
    const keywords = keywordsOf(title);
    const { stems, last } = parseSearch(q);
    return (
      stems.every(stem => keywords.includes(stem)) &&
      keywords.some(word => word === last.stem || word.startsWith(last.start))
    );
  }

  function plainSearch(query) {
    const { q, category, minPrice = 0, maxPrice = Infinity } = query;
    return shown.filter(
      item =>
        metresBetween(query, pointOfItem(item)) <= query.radius * 1000 &&
        item.priceCents >= minPrice * 100 &&
        item.priceCents <= maxPrice * 100 &&
        (!category || category.includes(item.category)) &&
        (!q || hasWords(item.title, q)),
    );
  }

  async function allPages(query) {
    const { results, next } = await viewer.call('listItems', { query });
    if (!next) {
      return results;
    }
    expect(results).toHaveLength(query.limit);
    return [...results, ...(await allPages({ ...query, cursor: next }))];
  }

  test('pages hold what a plain search finds, nearest first', async () => {
    const anyFilters = fc.record({
      radius: fc.constantFrom(1, 3, 10, 50),
      limit: fc.constantFrom(7, 50),
      category: maybe(fc.subarray(CATEGORIES.slice(0, 5), { minLength: 1 })),
      minPrice: maybe(fc.nat(5)),
      maxPrice: maybe(fc.integer({ min: 5, max: 10 })),
      q: maybe(
        fc
          .tuple(anyText, fc.integer({ min: 1, max: 20 }))
          .map(([text, typed]) => text.slice(0, typed)),
      ),
    });
    const idsOf = items => items.map(item => item.id).sort();

    await fc.assert(
      fc.asyncProperty(anyPoint, anyFilters, async (centre, filters) => {
        const query = { ...centre, ...filters };
        const items = await allPages(query);
        expect(idsOf(items)).toEqual(idsOf(plainSearch(query)));

        // The index rounds each point to whole metres.
        const metres = items.map(item =>
          metresBetween(centre, pointOfItem(item)),
        );
        metres.slice(1).forEach((further, index) => {
          expect(further).toBeGreaterThan(metres[index] - 4);
        });
      }),
      { numRuns: 40 },
    );
  });
});
