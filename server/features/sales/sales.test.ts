import { DAY_MS, HOUR_MS } from '#domain/units';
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
  changeSale,
  HOME_ADDRESS,
  morningOf,
  nearbySaleIds,
  postSale,
  readSale,
  saleBody,
  uploadPhoto,
} from '../../testing/sales';
import { startTestServer, TEST_NOW } from '../../testing/server';

const SATURDAY = morningOf('2027-05-15');
const SUNDAY = morningOf('2027-05-16');
const CHICAGO_PIN = { exactLat: 41.9, exactLng: -87.7 };

let server;
let seller;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set(TEST_NOW);
  seller = await server.register();
});
afterAll(() => server.stop());

const refuseChange = (user, sale, body) =>
  user.refusal('changeSale', { params: sale, body });

describe('posting', () => {
  test("dates come back in order, with the sale's own offset", async () => {
    const inUtc = {
      start: '2027-05-15T12:00:00Z',
      end: '2027-05-15T17:00:00.000Z',
    };
    const sale = await postSale(seller, { dates: [SUNDAY, inUtc] });

    expect(sale.timeZone).toBe('America/New_York');
    expect(sale.dates).toEqual([
      { start: '2027-05-15T08:00:00-04:00', end: '2027-05-15T13:00:00-04:00' },
      { start: '2027-05-16T08:00:00-04:00', end: '2027-05-16T13:00:00-04:00' },
    ]);
  });

  test.each(['12:00Z', '08:00-04:00', '08:00:00-0400', '17:30+0530'])(
    'a start at %s is understood',
    async time => {
      const dates = [{ ...SATURDAY, start: `2027-05-15T${time}` }];
      const sale = await postSale(seller, { dates });

      expect(sale.dates[0].start).toBe('2027-05-15T08:00:00-04:00');
    },
  );

  test('text is tidied, and contact details in it are masked', async () => {
    const sale = await postSale(seller, {
      title: '  Big   sale ',
      postalCode: ' 21209-1234',
      pricingNotes: 'Call 410-555-0142',
    });

    expect(sale).toMatchObject({ title: 'Big sale', postalCode: '21209' });
    expect(sale.pricingNotes).not.toContain('0142');
  });

  test.each([
    ['title', { title: 'ab' }],
    ['photos', { photos: [] }],
    ['categories', { categories: [] }],
    ['categories.0', { categories: ['boats'] }],
    ['postalCode', { postalCode: 'nowhere' }],
    ['exactLat', { exactLat: 91 }],
    ['dates.0.start', { dates: [morningOf('2027-02-30')] }],
    ['dates.0.end', { dates: [{ ...SATURDAY, end: '2027-05-15T07:00' }] }],
    ['dates.0.end', { dates: [{ ...SATURDAY, end: '2027-05-29T08:01' }] }],
    ['dates.0.end', { dates: [morningOf('2027-05-12')] }],
    ['dates.0.start', { dates: [morningOf('2027-07-13')] }],
    ['dates.1.start', { dates: [SATURDAY, SATURDAY] }],
  ])('a refusal names %s for %j', async (field, overrides) => {
    const body = await saleBody(seller, overrides);
    const refusal = await seller.refusal('createSale', { body });

    expect(refusal.status).toBe(400);
    expect(Object.keys(refusal.fields)).toContain(field);
  });

  test("a sale cannot use someone else's photo or id", async () => {
    const stranger = await server.register();
    const { id } = await postSale(stranger);
    const photos = [await uploadPhoto(stranger)];
    const refuse = async overrides =>
      seller.refusal('createSale', { body: await saleBody(seller, overrides) });

    expect((await refuse({ photos })).status).toBe(400);
    expect((await refuse({ id })).status).toBe(409);
  });

  test('sending one id many times at once makes one sale', async () => {
    const body = await saleBody(seller, { id: randomUUID() });
    const replies = await Promise.all(
      Array.from({ length: 5 }, () => seller.call('createSale', { body })),
    );

    expect(replies).toEqual(Array(5).fill(replies[0]));
    expect((await seller.call('listMySales')).results).toHaveLength(1);
  });

  test('a draft is private, and its 48 hours start at publication', async () => {
    const draft = await postSale(seller, { status: 'draft' });
    expect(
      (await server.guest.refusal('getSale', { params: draft })).status,
    ).toBe(404);
    expect(await nearbySaleIds(seller)).not.toContain(draft.id);

    server.clock.advance(DAY_MS);
    const published = await changeSale(seller, draft, { status: 'active' });
    server.clock.advance(HOUR_MS);
    const edited = await changeSale(seller, draft, { title: 'New title' });

    expect(published.createdAt).toBe('2027-05-14T14:00:00.000Z');
    expect(edited.createdAt).toBe(published.createdAt);
    expect(
      (await refuseChange(seller, draft, { status: 'draft' })).fields,
    ).toHaveProperty('status');
  });
});

describe('changing', () => {
  test('a seller can edit in the middle of a sale, keeping a past day', async () => {
    const sale = await postSale(seller, { dates: [SATURDAY, SUNDAY] });
    server.clock.set('2027-05-16T09:00:00-04:00');

    const edited = await changeSale(seller, sale, {
      dates: [SATURDAY, SUNDAY],
      pricingNotes: 'Half price',
    });

    expect(edited).toMatchObject({
      dates: sale.dates,
      dateChange: null,
      pricingNotes: 'Half price',
    });
  });

  test('shoppers are shown which dates moved or were cancelled', async () => {
    const sale = await postSale(seller, { dates: [SATURDAY, SUNDAY] });
    const [saturday, sunday] = sale.dates;
    const changeAfter = async dates =>
      (await changeSale(seller, sale, { dates })).dateChange;

    expect(await changeAfter([SUNDAY])).toEqual({
      kind: 'cancelled',
      was: [saturday],
    });
    expect(await changeAfter([SATURDAY, SUNDAY])).toBeNull();
    expect(await changeAfter([morningOf('2027-05-22')])).toEqual({
      kind: 'moved',
      was: [saturday, sunday],
    });
  });

  test('a sale moved to another zone keeps its hours and its reveal', async () => {
    const monday = morningOf('2027-05-17');
    const sale = await postSale(seller, {
      dates: [SATURDAY, SUNDAY, monday],
      revealAt: '2027-05-16T07:00',
    });
    await changeSale(seller, sale, { dates: [SATURDAY, SUNDAY] });
    server.clock.set('2027-05-15T18:00:00-04:00');
    const inChicago = ({ start, end }) => ({
      start: `${start}:00-05:00`,
      end: `${end}:00-05:00`,
    });

    expect(await changeSale(seller, sale, CHICAGO_PIN)).toMatchObject({
      timeZone: 'America/Chicago',
      dates: [SATURDAY, SUNDAY].map(inChicago),
      dateChange: { kind: 'cancelled', was: [inChicago(monday)] },
      revealAt: '2027-05-16T07:00:00-05:00',
    });
  });

  test('a move to a zone where its hours are over does not end a sale', async () => {
    const sale = await postSale(seller, { ...CHICAGO_PIN, dates: [SATURDAY] });
    server.clock.set('2027-05-15T12:30:00-05:00');

    expect((await refuseChange(seller, sale, HOME_ADDRESS)).fields).toEqual({
      'dates.0.end': 'These hours have already passed.',
    });
  });

  test('a change that changes nothing leaves the sale untouched', async () => {
    const sale = await postSale(seller);
    server.clock.advance(HOUR_MS);
    const { title, dates, addressBlurred } = sale;

    expect(
      await changeSale(seller, sale, { title, dates, addressBlurred }),
    ).toEqual(sale);
  });

  test('ended is final, and ending twice is harmless', async () => {
    const sale = await postSale(seller);
    await changeSale(seller, sale, { status: 'ended' });

    expect((await changeSale(seller, sale, { status: 'ended' })).status).toBe(
      'ended',
    );
    expect(
      (await refuseChange(seller, sale, { status: 'active' })).status,
    ).toBe(409);
    expect(await nearbySaleIds(server.guest)).not.toContain(sale.id);
  });

  test('only its seller can change or delete a sale', async () => {
    const sale = await postSale(seller);
    const stranger = await server.register();

    expect(
      (await refuseChange(stranger, sale, { addressBlurred: false })).status,
    ).toBe(404);
    expect(
      (await stranger.refusal('deleteSale', { params: sale })).status,
    ).toBe(404);
    expect(await readSale(seller, sale)).toEqual(sale);
  });

  test('a suspended seller can only blur, end and delete', async () => {
    const sale = await postSale(seller, { addressBlurred: false });
    await server.context
      .db('users')
      .where({ id: seller.id })
      .update({ status: 'suspended' });

    expect((await refuseChange(seller, sale, { title: 'Edited' })).code).toBe(
      'suspended',
    );
    expect(
      (await changeSale(seller, sale, { addressBlurred: true })).addressBlurred,
    ).toBe(true);
    expect(
      (await refuseChange(seller, sale, { addressBlurred: false })).status,
    ).toBe(403);
    expect((await changeSale(seller, sale, { status: 'ended' })).status).toBe(
      'ended',
    );
    await seller.call('deleteSale', { params: sale });
    expect((await seller.refusal('getSale', { params: sale })).status).toBe(
      404,
    );
  });
});

test('a sale ends on read, and the hourly job stores that', async () => {
  const sale = await postSale(seller);
  server.clock.set('2027-05-15T14:00:00-04:00');

  expect((await readSale(server.guest, sale)).status).toBe('ended');
  expect(await nearbySaleIds(server.guest)).not.toContain(sale.id);
  await server.runJobs();
  expect(
    await server.context.db('sales').where({ id: sale.id }).pluck('status'),
  ).toEqual(['ended']);
});
