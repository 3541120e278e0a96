import { HOUR_MS, MINUTE_MS } from '#domain/units';
import { launchApp } from '../testing/app';
import { phone } from '../testing/phone';
import { realServer } from '../testing/server';

const server = realServer();

test('a seller is reminded an hour before opening, until the address is revealed', async () => {
  const seller = await server.register('Sample seller');
  const sale = await server.postSale(seller, server.houses.downtown.address);
  phone.location.allowAt(server.townCentre);
  phone.permissions.grant('notifications');
  const app = await launchApp({ as: seller });

  await app.waitFor(() =>
    expect(phone.notifications.scheduled()).toHaveLength(1),
  );
  const [{ notification, trigger }] = phone.notifications.scheduled();
  const lead = Date.parse(sale.dates[0].start) - trigger.timestamp;
  expect(Math.abs(lead - HOUR_MS)).toBeLessThan(MINUTE_MS);
  expect(notification.body).toContain(sale.title);

  phone.notifications.tap(notification);
  await app.tap('Reveal now');
  await app.tap('Reveal address');
  await app.waitFor(() => expect(phone.notifications.scheduled()).toEqual([]));
});
