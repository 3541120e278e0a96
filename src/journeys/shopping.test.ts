import { Platform } from 'react-native';
import { launchApp } from '../testing/app';
import { SERVER_URL } from '../testing/native/network';
import { phone } from '../testing/phone';
import { realServer } from '../testing/server';

const isIos = Platform.OS === 'ios';
const server = realServer();
let seller;

beforeEach(async () => {
  seller = await server.register('Sample seller');
});

afterEach(async () => {
  const { results } = await seller.call('listMySales');
  for (const { id } of results) {
    await seller.call('deleteSale', { params: { id } });
  }
});

const postAt = (house, details) =>
  server.postSale(seller, { ...house.address, ...details });

const goBack = app => (isIos ? app.tap('Back') : phone.system.pressBack());

const pinsOf = app => app.views('MapMarker').filter(({ props }) => props.title);

describe('the sale detail', () => {
  test('a shared link shows the sale, and Directions opens once it is revealed', async () => {
    const { downtown } = server.houses;
    const sale = await postAt(downtown, { pricingNotes: 'Books are $1 each' });
    phone.location.allowAt(server.townCentre);
    phone.otherApps.sendLinkWhileClosed(`${SERVER_URL}/sale/${sale.id}`);
    const app = await launchApp();

    await app.screen.findByText('Books are $1 each');
    app.screen.getByText(/8\sAM – 1\sPM/);
    app.screen.getByRole('button', {
      name: /^Directions, locked/,
      disabled: true,
    });
    expect(app.screen.queryByText(/Acorn/)).toBeNull();
    expect(app.views('MapCircle')).toHaveLength(1);

    await app.tap('Share');
    await app.waitFor(() =>
      expect(JSON.stringify(phone.otherApps.shared)).toContain(
        `/sale/${sale.id}`,
      ),
    );

    await server.changeSale(seller, sale, { addressBlurred: false });
    await app.screen.findByText(/16 Acorn Street/);
    await app.tap('Copy address');
    expect(phone.otherApps.clipboard).toContain(downtown.street);

    await app.tap('Directions');
    await app.tap('Get directions');
    const point = `${downtown.point.lat},${downtown.point.lng}`;
    await app.waitFor(() =>
      expect(phone.otherApps.opened).toEqual([
        isIos
          ? `https://maps.apple.com/?daddr=${point}&dirflg=d`
          : `https://www.google.com/maps/dir/?api=1&destination=${point}`,
      ]),
    );
  });
});

describe('the "new" marker', () => {
  test('is there on a first run, and goes for good once the sale is opened', async () => {
    await postAt(server.houses.downtown, { title: 'Attic clear-out' });
    phone.location.moveTo(server.townCentre);
    const app = await launchApp();
    await app.tap('Use my location');
    await app.tap('Just browse');
    expect(phone.permissions.prompts).toEqual(['location']);

    await app.screen.findByLabelText(/^New · Attic clear-out/i);
    const pin = await app.screen.findByLabelText(/^New sale · Furniture/);
    app.fireEvent.press(pin);
    await app.screen.findByRole('heading', { name: 'Attic clear-out' });
    await goBack(app);
    await app.screen.findByLabelText(/^Attic clear-out/);

    const restarted = await launchApp();
    await restarted.screen.findByLabelText(/^Attic clear-out/);
    await restarted.screen.findByLabelText(/^Sale · Furniture/);
  });

  test('arrives live, and catches up with what was posted in the background', async () => {
    phone.location.allowAt(server.townCentre);
    const app = await launchApp();
    await app.screen.findByText('No sales nearby — widen radius');

    await postAt(server.houses.downtown, { title: 'Attic clear-out' });
    await app.screen.findByText('1 sale · 1 new');

    phone.system.sendToBackground();
    phone.network.hangUp();
    await postAt(server.houses.eastBank, { title: 'Workshop tools' });
    phone.system.bringToFront();
    await app.screen.findByText('2 sales · 2 new');
    expect(pinsOf(app)).not.toEqual([]);
  });

  test('shows in the list of an Android build that has no Maps key', async () => {
    await postAt(server.houses.downtown, { title: 'Attic clear-out' });
    phone.system.buildSettings.GOOGLE_MAPS_ANDROID_KEY = '';
    phone.location.allowAt(server.townCentre);
    const app = await launchApp();

    await app.screen.findByLabelText(/^New · Attic clear-out/i);
    expect(app.views('MapView')).toHaveLength(isIos ? 1 : 0);
  });
});
