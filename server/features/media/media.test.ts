import { PHOTOS } from '#domain/limits';
import { DAY_MS, HOUR_MS } from '#domain/units';
import { range } from 'es-toolkit';
import { readdirSync } from 'node:fs';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { photoStorageOf } from '../../platform/photo-storage/open';
import { postItem } from '../../testing/items';
import { fetchPhoto } from '../../testing/photos';
import {
  changeSale,
  makePhoto,
  postSale,
  saleBody,
  uploadPhoto,
} from '../../testing/sales';
import { startTestServer } from '../../testing/server';
import { openSocket } from '../../testing/socket';
import { develop } from './darkroom';

let server;
let seller;

async function start(options) {
  server = await startTestServer(options);
  seller = await server.register();
}

beforeEach(() => start());
afterEach(() => server.stop());

const statusOf = async url => (await fetchPhoto(server, url)).status;
const deleteSale = ({ id }) => seller.call('deleteSale', { params: { id } });
const moderate = (table, { id }, moderation) =>
  server.context.db(table).where({ id }).update({ moderation });

const photoFiles = () =>
  readdirSync(server.context.settings.DATA_DIR, { recursive: true }).filter(
    name => name.includes('.jpg'),
  );

async function sweepAfter(ms) {
  server.clock.advance(ms);
  await server.runJobs();
}

describe('uploading', () => {
  test('needs an account in good standing', async () => {
    const file = await makePhoto();
    expect(await server.guest.refusal('uploadPhoto', { file })).toMatchObject({
      status: 401,
    });
    await server.context.db('users').update({ status: 'suspended' });
    expect(await seller.refusal('uploadPhoto', { file })).toMatchObject({
      status: 403,
    });
  });

  test('has a daily quota for each account', async () => {
    await server.stop();
    await start({ env: { RATE_LIMIT_FACTOR: '0.004' } });
    await uploadPhoto(seller);
    await uploadPhoto(seller);
    const refusal = await seller.refusal('uploadPhoto', {
      file: await makePhoto(),
    });
    expect(refusal).toMatchObject({
      status: 429,
      message: expect.stringContaining('photos'),
    });

    server.clock.advance(DAY_MS);
    expect(await statusOf(await uploadPhoto(seller))).toBe(200);
  });

  test('sheds what would not fit in memory, and then recovers', async () => {
    const largest = Buffer.concat([await makePhoto()], PHOTOS.maxBytes);
    const outcomes = await Promise.allSettled(
      range(17).map(() => develop(largest)),
    );
    expect(outcomes.flatMap(outcome => outcome.reason?.status ?? [])).toEqual([
      429,
    ]);
    expect(await develop(largest)).toMatchObject({ width: 64 });
  });

  test.each([
    ['is full', false],
    ['cannot even remove files', true],
  ])('leaves nothing behind when the disk %s', async (_name, failsToRemove) => {
    const storage = photoStorageOf(server.context);
    const { write } = storage;
    const fault = new Error('The disk failed');
    vi.spyOn(server.context.log, 'error').mockImplementation(() => {});
    vi.spyOn(storage, 'write').mockImplementation((file, bytes) =>
      file.size === 'card' ? Promise.reject(fault) : write(file, bytes),
    );
    if (failsToRemove) {
      vi.spyOn(storage, 'remove').mockRejectedValue(fault);
    }
    const refusal = await seller.refusal('uploadPhoto', {
      file: await makePhoto(),
    });
    expect(refusal.status).toBe(500);
    expect(photoFiles()).toHaveLength(failsToRemove ? 2 : 0);

    vi.restoreAllMocks();
    await sweepAfter(HOUR_MS);
    expect(photoFiles()).toEqual([]);
    expect(await server.context.db('photos')).toEqual([]);
    expect(await statusOf(await uploadPhoto(seller))).toBe(200);
  });
});

describe('a photo', () => {
  test("cannot be used in another account's post", async () => {
    const stranger = await server.register();
    const photos = [await uploadPhoto(stranger), await uploadPhoto(seller)];
    const body = await saleBody(stranger, { photos });
    const { fields } = await stranger.refusal('createSale', { body });
    expect(Object.keys(fields)).toEqual(['photos.1']);
  });

  test('is served until the last post that uses it lets it go', async () => {
    const first = await postSale(seller);
    const second = await postSale(seller, { photos: first.photos });
    await deleteSale(first);
    expect(await statusOf(first.cover.url)).toBe(200);
    await changeSale(seller, second, { photos: [await uploadPhoto(seller)] });
    expect(await statusOf(first.cover.url)).toBe(404);
  });

  test('is withheld once hidden, unless a visible post uses it too', async () => {
    const sale = await postSale(seller);
    await moderate('sales', sale, 'held');
    expect(await statusOf(sale.cover.url)).toBe(200);
    await moderate('sales', sale, 'hidden');
    expect(await statusOf(sale.cover.url)).toBe(404);

    const draft = await postSale(seller, {
      photos: sale.photos,
      status: 'draft',
    });
    expect(await statusOf(sale.cover.url)).toBe(404);
    await changeSale(seller, draft, { status: 'active' });
    expect(await statusOf(sale.cover.url)).toBe(200);
    await moderate('users', seller, 'hidden');
    expect(await statusOf(sale.cover.url)).toBe(404);
  });

  test('of a hidden item or message is withheld too', async () => {
    const item = await postItem(seller);
    const shopper = await server.register('Sample shopper');
    const thread = await shopper.call('openThread', {
      body: { subjectType: 'item', subjectId: item.id },
    });
    const photoUrl = await uploadPhoto(shopper);
    const socket = await openSocket(server, shopper);
    const { message } = await socket.sendMessage(thread, {
      kind: 'photo',
      photoUrl,
    });
    const statuses = () =>
      Promise.all([item.cover.url, photoUrl].map(statusOf));
    expect(await statuses()).toEqual([200, 200]);

    await moderate('items', item, 'hidden');
    await moderate('messages', message, 'hidden');
    expect(await statuses()).toEqual([404, 404]);
  });

  test("goes with its owner's account", async () => {
    const urls = [
      (await postSale(seller)).cover.url,
      await uploadPhoto(seller),
    ];
    await seller.call('deleteMe');
    expect(await Promise.all(urls.map(statusOf))).toEqual([404, 404]);
    await sweepAfter(HOUR_MS);
    expect(photoFiles()).toEqual([]);
  });
});

describe('the sweep', () => {
  test('removes an upload that nothing has used for seven days', async () => {
    const unused = await uploadPhoto(seller);
    const draft = await postSale(seller, { status: 'draft' });
    await sweepAfter(PHOTOS.unusedLifetimeMs - HOUR_MS);
    expect(await statusOf(unused)).toBe(200);

    await sweepAfter(HOUR_MS);
    expect(await statusOf(unused)).toBe(404);
    expect(await statusOf(draft.cover.url)).toBe(200);
    expect(photoFiles()).toHaveLength(3);
    const body = await saleBody(seller, { photos: [unused] });
    const { fields } = await seller.refusal('createSale', { body });
    expect(fields).toEqual({ 'photos.0': 'Upload this photo again.' });
  });

  test('spares a photo of a deleted sale while another sale uses it', async () => {
    const first = await postSale(seller);
    const second = await postSale(seller, { photos: first.photos });
    await deleteSale(first);
    await sweepAfter(PHOTOS.unusedLifetimeMs);
    expect(await statusOf(second.cover.url)).toBe(200);

    await deleteSale(second);
    await sweepAfter(PHOTOS.unusedLifetimeMs);
    expect(photoFiles()).toEqual([]);
  });
});
