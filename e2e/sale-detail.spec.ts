import AxeBuilder from '@axe-core/playwright';
import { readFile } from 'node:fs/promises';
import {
  changeSale,
  morningOf,
  postSale,
  uploadPhoto,
} from '../server/testing/sales';
import { TOWN_HOUSES } from '../server/testing/town';
import { button } from './support/controls';
import { goOffline } from './support/network';
import { expect, test } from './support/test';

const { address } = TOWN_HOUSES.downtown;
const ADDRESS_LINE = '16 Acorn Street, Sampleton, 00101';
const TITLE = 'Moving sale, whole house';
const WEEKEND = [
  morningOf('2027-05-15'),
  { start: '2027-05-16T09:00', end: '2027-05-16T12:00' },
];

/** The Map, with its own line about the same sale, lies hidden behind. */
const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function expectToRead(page, ...texts) {
  for (const text of texts) {
    await expect(shown(page, text)).toBeVisible();
  }
}

test('a shared link follows its sale through the weekend by itself', async ({
  server,
  openApp,
  moveTime,
}) => {
  const seller = await server.register();
  const sale = await postSale(seller, {
    ...address,
    dates: [...WEEKEND, morningOf('2027-05-17')],
    revealAt: '2027-05-15T07:00',
  });
  const path = `/sale/${sale.id}`;
  const page = await openApp({ path, onboarded: false, location: null });
  const moveTo = time => moveTime(`2027-05-${time}:00-04:00`);

  await expectToRead(page, 'Opens Sat at 8 AM', 'Sampleton, approximate area');
  await expect(
    button(page, /^Directions.* unlock Sat at 7 AM$/),
  ).toBeDisabled();
  await changeSale(seller, sale, { dates: WEEKEND });
  await expectToRead(page, 'No longer on Mon, May 17, 8 AM – 1 PM');

  await moveTo('14T18:00');
  await expectToRead(page, 'Opens tomorrow at 8 AM');
  await expect(page.getByText(address.street)).toHaveCount(0);
  await moveTo('15T07:45');
  await expectToRead(page, 'Opens in 15 min', ADDRESS_LINE);
  await expect(button(page, 'Directions')).toBeEnabled();
  await moveTo('15T12:20');
  await expectToRead(page, 'Open now · closes in 40 min', 'Day 1 of 2');
  await moveTo('15T13:00');
  await expectToRead(page, 'Closed · reopens Sun 9 AM');
  await moveTo('16T09:00');
  await expectToRead(page, 'Open now · until noon', 'Day 2 of 2');
  await moveTo('16T12:00');
  await expectToRead(page, 'Ended', 'This sale has ended');
  await expect(button(page, /^Directions/)).toBeDisabled();
  await expect(page.getByText(address.street)).toHaveCount(0);

  await seller.call('deleteSale', { params: { id: sale.id } });
  await expectToRead(page, 'No longer available');
});

test('the detail paints from its card, stays put, and opens again offline', async ({
  server,
  openApp,
  moveTime,
}) => {
  const seller = await server.register();
  const sale = await postSale(seller, {
    ...address,
    addressBlurred: false,
    photos: [await uploadPhoto(seller), await uploadPhoto(seller)],
    pricingNotes: 'Most things $1\nCash only',
  });
  const page = await openApp();
  const heldCalls = [];
  await page.route(`**/sales/${sale.id}`, call => heldCalls.push(call));

  await button(page, /Moving sale.* drive/).click();
  await expectToRead(page, '1 / 2', 'Opens Sat at 8 AM', ADDRESS_LINE);
  const place = await button(page, 'Report').boundingBox();
  await expect(shown(page, 'Sample seller')).toHaveCount(0);

  await page.route(`**/sales/${sale.id}`, call => call.continue());
  await Promise.all(heldCalls.map(call => call.continue()));
  await expectToRead(page, 'Sample seller');
  expect(await button(page, 'Report').boundingBox()).toEqual(place);
  expect(await page.getByText('Most things').innerText()).toBe(
    'Most things $1\nCash only',
  );

  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Sample seller'),
  );
  await goOffline(page);
  await page.reload();
  await expectToRead(page, 'Offline', ADDRESS_LINE, 'Sample seller');

  await moveTime(sale.dates[0].end);
  await expectToRead(
    page,
    'This sale has ended',
    'Sampleton, approximate area',
  );
});

test('what a seller shares is plain text, and keeps the blur', async ({
  server,
  openApp,
}) => {
  const seller = await server.register();
  const title = '</title><script>alert(1)</script>';
  const pricingNotes = '<b>Cheap</b>';
  const sale = await postSale(seller, { ...address, title, pricingNotes });
  const page = await openApp({
    path: `/sale/${sale.id}`,
    user: seller,
    location: null,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expectToRead(page, title, pricingNotes, ADDRESS_LINE);

  await button(page, 'Share').click();
  await expectToRead(page, 'Link and details copied');
  expect((await clipboard()).split('\n')).toEqual([
    `Yard sale: ${title}`,
    'Sat, May 15, 8 AM – 1 PM',
    'Sampleton, approximate area',
    'Furniture',
    pricingNotes,
    `${server.url}/sale/${sale.id}`,
  ]);

  await button(page, 'Copy address').click();
  await expect.poll(clipboard).toBe(ADDRESS_LINE);

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const calendar = await readFile(await (await download).path(), 'utf8');
  expect(calendar).toContain('DTSTART:20270515T120000Z');
  expect(calendar).not.toContain('Acorn');
});

test.describe('photos', () => {
  test.use({ hasTown: false });

  async function openThreePhotos({ server, openApp }, device) {
    const seller = await server.register();
    const shapes = [{}, { width: 30, height: 40 }, { width: 400, height: 80 }];
    const photos = await Promise.all(
      shapes.map(shape => uploadPhoto(seller, shape)),
    );
    const path = `/sale/${(await postSale(seller, { photos })).id}`;
    const page = await openApp({ path, location: null, ...device });
    await expectToRead(page, TITLE, '1 / 3');
    return { page, photos, viewer: page.getByRole('dialog') };
  }

  const widthOf = photo => async () =>
    Math.round((await photo.locator('img').last().boundingBox()).width);

  test('turn with arrows and keys, one ahead', async ({ server, openApp }) => {
    const { page, photos, viewer } = await openThreePhotos({ server, openApp });
    const copiesOf = url => page.locator(`img[src$="${url}"]`);
    const faults = async () =>
      (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze())
        .violations;
    await expect(copiesOf(photos[1])).toHaveCount(1);
    await expect(copiesOf(photos[2])).toHaveCount(0);
    expect(await faults()).toEqual([]);

    await button(page, 'Next photo').click();
    await button(page, 'Enlarge photo 2 of 3').click();
    const second = viewer.getByRole('img', { name: 'Photo 2 of 3' });
    await second.dblclick();
    await expect.poll(widthOf(second)).toBe(975);

    await page.keyboard.press('ArrowRight');
    await expectToRead(viewer, '3 / 3');
    await page.keyboard.press('Escape');
    await expect(viewer).toHaveCount(0);
    await expect(button(page, 'Enlarge photo 3 of 3')).toBeInViewport();
  });

  test('swipe, pinch and pull down', async ({ server, openApp }) => {
    const phone = { hasTouch: true, isMobile: true };
    const { page, viewer } = await openThreePhotos({ server, openApp }, phone);
    const screen = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) =>
      screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    async function gesture(fingersAt) {
      await touch('touchStart', fingersAt(0));
      for (let step = 1; step <= 10; step += 1) {
        await touch('touchMove', fingersAt(step / 10));
      }
      await touch('touchEnd', []);
    }
    const swipe = y => gesture(done => [{ x: 320 - 280 * done, y }]);
    const pinch = (from, to) =>
      gesture(done =>
        [-1, 1].map(side => ({
          x: 195,
          y: 420 + side * (from + (to - from) * done),
        })),
      );

    await swipe(200);
    await button(page, 'Enlarge photo 2 of 3').tap();
    await viewer
      .getByRole('img', { name: 'Photo 2 of 3' })
      .tap({ trial: true });
    await swipe(300);
    const third = viewer.getByRole('img', { name: 'Photo 3 of 3' });
    await expect(third).toBeInViewport({ ratio: 1 });

    await pinch(40, 200);
    await expect.poll(widthOf(third)).toBeGreaterThan(700);
    await pinch(300, 20);
    await expect.poll(widthOf(third)).toBe(390);
    await expect(third).toHaveCSS('touch-action', 'pan-x');
    await gesture(done => [{ x: 195, y: 300 + 400 * done }]);
    await expect(viewer).toHaveCount(0);
  });
});
