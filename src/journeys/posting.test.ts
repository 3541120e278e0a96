import { Platform } from 'react-native';
import { launchApp } from '../testing/app';
import { phone } from '../testing/phone';
import { realServer } from '../testing/server';

const TITLE = 'Moving sale, whole house';
const isIos = Platform.OS === 'ios';
const server = realServer();
let seller;

beforeEach(async () => {
  seller = await server.register('Sample seller');
  phone.location.allowAt(server.townCentre);
});

async function openForm() {
  const app = await launchApp({ as: seller });
  await app.tap(/^Post/i, 'tab');
  await app.tap(/^Yard sale/);
  return app;
}

async function fillIn(app, ...pictures) {
  phone.photos.choose(...pictures);
  await app.tap('Library');
  await app.type('Title', TITLE);
  await app.tap('Furniture', 'checkbox');
  await app.tap('Tomorrow');
  await app.type('Postal code', server.houses.downtown.postalCode);
  await app.type('Street address', server.houses.downtown.street);
}

/** With the system's own picker: a wheel in a sheet, or Android's dialog. */
async function pickHour(app, field, hour) {
  const time = new Date(2025, 0, 15, hour);
  await app.tap(field);
  if (isIos) {
    const [wheel] = app.views('RNDateTimePicker');
    app.fireEvent(wheel, 'change', {
      nativeEvent: { timestamp: time.getTime() },
    });
    await app.tap('Done');
  } else {
    phone.dateDialog.choose(time);
  }
}

async function postedSale() {
  const { results } = await seller.call('listMySales');
  expect(results).toHaveLength(1);
  return seller.call('getSale', { params: { id: results[0].id } });
}

test('a sale is posted with photos, hours and a blurred address', async () => {
  const app = await openForm();
  await fillIn(app, { width: 4000, height: 3000 }, { width: 600, height: 800 });

  await pickHour(app, 'End time 1', 7);
  await app.screen.findByText('The end time must be after the start time.');
  app.screen.getByRole('button', { name: 'Publish', disabled: true });
  await pickHour(app, 'End time 1', 14);
  await app.tap('Publish');

  await app.screen.findByRole('heading', { name: TITLE });
  expect(app.views('MapMarker')).toHaveLength(1);
  expect(await postedSale()).toMatchObject({
    title: TITLE,
    categories: ['furniture'],
    street: server.houses.downtown.street,
    addressBlurred: true,
    dates: [
      {
        start: expect.stringContaining('T08:00'),
        end: expect.stringContaining('T14:00'),
      },
    ],
    photoDetails: [
      { width: 1600, height: 1200 },
      { width: 600, height: 800 },
    ],
  });
});

test('a rough pin that is confirmed where it lies is approximate', async () => {
  const app = await openForm();
  await fillIn(app, {});
  await app.type('Street address', '9 Unmapped Way');
  await app.tap('Confirm pin');
  await app.tap('Publish');

  await app.screen.findByRole('heading', { name: TITLE });
  expect(await postedSale()).toMatchObject({ pinApproximate: true });
});

test('a sale written offline outlives a restart, and is posted once', async () => {
  const offline = await openForm();
  phone.network.goOffline();
  await fillIn(offline, {});
  await offline.tap('Post when connected');
  await offline.screen.findByText('Waiting for a connection');

  const restarted = await launchApp();
  phone.network.goOnline();

  await restarted.screen.findByText('Your sale is on the map.');
  expect((await postedSale()).photos).toHaveLength(1);
});

test('the camera needs permission on iOS alone, and a refusal leads to Settings', async () => {
  const app = await openForm();
  phone.permissions.refuse('camera');
  phone.photos.choose({});
  await app.tap('Camera');

  if (isIos) {
    await app.tap('Open Settings');
  } else {
    await app.screen.findByLabelText('Photo 1, cover, uploaded');
  }
  await app.waitFor(() =>
    expect(phone.otherApps.opened).toEqual(isIos ? ['app-settings:'] : []),
  );
});
