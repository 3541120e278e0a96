import { metresBetween } from '#domain/geo';
import { readSale } from '../server/testing/sales';
import { TOWN_CENTRE, TOWN_HOUSES } from '../server/testing/town';
import { button, field } from './support/controls';
import {
  addPhotos,
  describeSale,
  onlySaleOf,
  photoFiles,
  picker,
  publish,
  SALE_TITLE,
  test,
  typeAddress,
  uploadedTiles,
} from './support/sale-form';
import { expect } from './support/test';

const HOUSE = TOWN_HOUSES.downtown;

test('Acceptance check 2: posting a sale with blur on, in at most 10 taps', async ({
  server,
  seller,
  openApp,
}) => {
  const page = await openApp({ path: '/post', user: seller });
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, true);
  });
  await button(page, 'Yard sale').click();
  await addPhotos(page, photoFiles(101, 102));
  for (const name of ['Title', 'Postal code', 'Street address']) {
    await field(page, name).click();
  }
  await describeSale(page);
  await expect(
    page.getByRole('switch', { name: 'Blur exact address' }),
  ).toBeChecked();
  await publish(page);
  expect(await page.evaluate(() => window.taps)).toBe(8);

  const sale = await onlySaleOf(seller);
  expect(sale).toMatchObject({
    ...HOUSE.address,
    photoCount: 2,
    dates: [
      { start: '2027-05-14T08:00:00-04:00', end: '2027-05-14T13:00:00-04:00' },
    ],
  });
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(
    button(page, 'New sale · Furniture · approximate area'),
  ).toBeVisible();

  const shopper = await server.register('Sample shopper');
  const theirs = await openApp({ path: `/sale/${sale.id}`, user: shopper });
  await expect(theirs.getByText('Sampleton, approximate area')).toBeVisible();
  await expect(theirs.getByText('Acorn')).toHaveCount(0);
  expect(await readSale(shopper, sale)).not.toHaveProperty('street');
});

test('Acceptance check 3: an invalid date disables Publish and shows inline', async ({
  openForm,
}) => {
  const page = await openForm();
  await addPhotos(page, photoFiles(101));
  await describeSale(page, { preset: 'Sat and Sun' });
  await expect(button(page, 'Publish')).toBeEnabled();

  await picker(page, 'End time 2').fill('07:00');
  const error = page.getByRole('alert');
  await expect(error).toHaveText('The end time must be after the start time.');
  await expect(picker(page, 'End time 2')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await expect(button(page, 'Publish')).toBeDisabled();

  await button(page, 'Library').scrollIntoViewIfNeeded();
  await expect(error).not.toBeInViewport();
  await button(page, 'Fix the hours on Sun, May 16').click();
  await expect(error).toBeInViewport();

  await page
    .getByRole('checkbox', { name: 'Ends on a later day' })
    .last()
    .click();
  await expect(button(page, 'Publish')).toBeEnabled();
  await picker(page, 'End date 2').fill('2027-06-01');
  await expect(error).toHaveText(
    'The end must be within 14 days of the start.',
  );
});

test("the weekend of a clock change keeps the sale's hours, from another zone", async ({
  server,
  seller,
  openForm,
}) => {
  server.clock.set('2027-11-04T23:30-04:00');
  const page = await openForm({ timezoneId: 'Asia/Tokyo' });
  await addPhotos(page, photoFiles(101));
  await describeSale(page, { preset: 'This Saturday 8–1' });
  await button(page, 'Next day, same hours').click();
  await page.getByRole('radio', { name: 'The evening before' }).click();
  await expect(page.getByText('(New York time)')).toBeVisible();
  await publish(page);

  expect(await onlySaleOf(seller)).toMatchObject({
    revealAt: '2027-11-05T18:00:00-04:00',
    dates: [
      { start: '2027-11-06T08:00:00-04:00', end: '2027-11-06T13:00:00-04:00' },
      { start: '2027-11-07T08:00:00-05:00', end: '2027-11-07T13:00:00-05:00' },
    ],
  });
});

test('the words are helped along, and previewed as a stranger sees them', async ({
  openForm,
}) => {
  const page = await openForm();
  await addPhotos(page, photoFiles(101));
  await button(page, 'Add a title').click();
  await expect(field(page, 'Title')).toBeFocused();
  await describeSale(page);
  await field(page, 'Title').fill('Crib at 16 acorn st');
  await expect(
    button(page, 'Take your address out of the title'),
  ).toBeVisible();

  await field(page, 'Title').fill('Crib and more');
  await button(page, 'Add Kids').click();
  const warning = page.getByText('Phone numbers and emails will be masked.');
  await expect(warning).toHaveCount(0);
  await field(page, 'Pricing notes').fill('Call 410-555-0142');
  await expect(warning).toBeVisible();
  await button(page, 'Cash only').click();
  await expect(button(page, 'Publish')).toBeEnabled();
  await button(page, 'Preview').click();

  const preview = page.getByRole('dialog', { name: 'Preview' });
  await expect(preview).toContainText(
    /Kids.*Crib and more.*Cash only.*approximate area/s,
  );
  await expect(preview).not.toContainText(/Acorn|0142/);
});

test('a double tap spares what moves under the finger', async ({
  openForm,
}) => {
  const page = await openForm();
  await addPhotos(page, photoFiles(101, 102, 103));
  await expect(uploadedTiles(page)).toHaveCount(3);

  await button(page, 'Remove photo 1').dblclick();
  await button(page, 'Tomorrow').dblclick();
  await expect(
    page.getByRole('checkbox', { name: 'Ends on a later day' }),
  ).not.toBeChecked();
  await expect(uploadedTiles(page)).toHaveCount(2);
});

test("a late geocoder answer leaves the seller's pin, and a new address asks again", async ({
  seller,
  openForm,
}) => {
  const page = await openForm();
  const heldLookup = new Promise(hold =>
    page.route('**/geocode', hold, { times: 1 }),
  );
  await addPhotos(page, photoFiles(101));
  await describeSale(page);
  const lookup = await heldLookup;
  await button(page, 'Use my location').click();
  await expect(button(page, 'Publish')).toBeEnabled();
  await Promise.all([page.waitForResponse('**/geocode'), lookup.continue()]);
  await button(page, 'Move the pin north').click();

  await typeAddress(page, { ...HOUSE, street: '9 Unmapped Way' });
  await expect(button(page, 'Confirm the pin on the map')).toBeVisible();
  await button(page, 'Confirm pin').click();
  await publish(page);

  const {
    exactLat: lat,
    exactLng: lng,
    pinApproximate,
  } = await onlySaleOf(seller);
  expect(metresBetween({ lat, lng }, TOWN_CENTRE)).toBeCloseTo(10, 0);
  expect(pinApproximate).toBe(false);
  await page.goto('/post/sale');
  await expect(field(page, 'Street address')).toHaveValue('9 Unmapped Way');
  await expect(field(page, 'Title')).not.toHaveValue(SALE_TITLE);
});
