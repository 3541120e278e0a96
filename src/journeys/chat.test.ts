import { launchApp } from '../testing/app';
import { phone } from '../testing/phone';
import { realServer } from '../testing/server';

const server = realServer();

test('a buyer sends a text and a photo from a phone', async () => {
  const seller = await server.register('Sample seller');
  const sale = await server.postSale(seller, server.houses.downtown.address);
  phone.otherApps.sendLinkWhileClosed(`yardsale://sale/${sale.id}`);
  const app = await launchApp({ as: await server.register('Sample buyer') });

  await app.tap('Message seller');
  await app.type('Message', 'Text 410 555 0142');
  await app.tap('Send');
  await app.screen.findByText('Text •••••');
  await app.screen.findByText(/^Contact details were masked/);

  phone.photos.choose({ width: 4000, height: 3000 });
  await app.tap('Attach a photo');
  await app.tap('Library');
  // iOS says when a sheet has left, which Jest's Modal does not.
  const sheet = { 'aria-label': 'Attach a photo', transparent: true };
  app.screen.root.findByProps(sheet).props.onDismiss();
  await app.screen.findByRole('button', { name: 'Open photo' });
  expect(app.strayText()).toEqual([]);
});

test('a tap on a notification opens its sale from a cold start', async () => {
  const seller = await server.register('Sample seller');
  const follower = await server.register('Sample follower');
  await follower.call('follow', { body: { sellerId: seller.session.user.id } });
  phone.permissions.grant('notifications');
  const app = await launchApp({ as: follower });

  const sale = await server.postSale(seller, server.houses.downtown.address);
  await app.waitFor(() =>
    expect(phone.notifications.shown()).toMatchObject([
      { title: 'New from Sample seller', body: sale.title },
    ]),
  );
  phone.notifications.tapWhileClosed(phone.notifications.shown()[0]);
  const { screen } = await launchApp();

  await screen.findByRole('button', { name: 'Message seller' });
  expect(screen.getAllByText(sale.title)).not.toEqual([]);
  expect(phone.notifications.shown()).toEqual([]);
});
