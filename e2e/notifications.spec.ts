import { notificationsOf } from '../server/testing/chat';
import { postItem } from '../server/testing/items';
import { changeSale } from '../server/testing/sales';
import { openSocket } from '../server/testing/socket';
import { TOWN_CENTRE, TOWN_HOUSES } from '../server/testing/town';
import { startConversation } from './support/chat';
import { button, field } from './support/controls';
import { describeLamp } from './support/items';
import { watchNotifications } from './support/notifications';
import { expect, test } from './support/test';

const follow = (user, { id }) =>
  user.call('follow', { body: { sellerId: id } });

test('Acceptance check 6: a follower gets one notification of an item, and a tap opens it', async ({
  server,
  openApp,
}) => {
  const seller = await server.register('Sample seller');
  const follower = await server.register('Sample follower');
  const b = await openApp({ user: follower, path: `/seller/${seller.id}` });
  const notifications = await watchNotifications(b);
  const followed = b.waitForResponse('/follows');
  await button(b, 'Follow').click();
  await followed;

  const a = await openApp({ user: seller, path: '/post/item' });
  await describeLamp(a);
  await field(a, 'Postal code').fill(TOWN_HOUSES.downtown.postalCode);
  await button(a, 'Publish').click();

  const expected = [
    { title: 'New from Sample seller', body: 'Brass lamp', silent: false },
  ];
  await expect.poll(notifications.shown).toEqual(expected);
  await notifications.tapLatest();
  await expect(b).toHaveURL(/\/item\//);
  await expect(b.getByRole('heading', { name: 'Brass lamp' })).toBeVisible();
  await expect
    .poll(() => notificationsOf(follower))
    .toMatchObject([{ read: true }]);
  expect(await notifications.shown()).toEqual(expected);
});

test('what came while the app was closed is shown on opening, once', async ({
  server,
  openApp,
}) => {
  const { seller, buyer, thread } = await startConversation(server);
  await follow(buyer, seller);
  const page = await openApp({ user: buyer, path: '/favicon.svg' });
  const notifications = await watchNotifications(page);
  await (await openSocket(server, seller)).sendMessage(thread, 'Come early');

  await page.goto('/inbox');
  await expect
    .poll(notifications.shown)
    .toMatchObject([{ title: 'Sample seller sent you a message' }]);

  await page.goto('/favicon.svg');
  await postItem(seller, TOWN_CENTRE);
  await postItem(seller, TOWN_CENTRE);
  await page.goto('/inbox');
  await expect
    .poll(notifications.shown)
    .toMatchObject([{ title: '2 new posts from Sample seller', silent: true }]);

  await button(page, 'Notifications, 2').click();
  await page.getByRole('button', { name: 'sent you a message' }).click();
  await expect(button(page, 'Sample seller: Come early')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(1);
  await button(page, 'Mark all as read').click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});

test('nothing is shown for a kind that is switched off, or for the open thread', async ({
  server,
  openApp,
}) => {
  const { seller, buyer, sale, thread, path } = await startConversation(server);
  await follow(buyer, seller);
  const user = await buyer.call('changeMe', {
    body: { notifyNewPosts: false },
  });
  const page = await openApp({ user: { ...buyer, user }, path });
  const notifications = await watchNotifications(page);
  await expect(page.getByText('Say hello')).toBeVisible();

  await postItem(seller, TOWN_CENTRE);
  await (
    await openSocket(server, seller)
  ).sendMessage(thread, { kind: 'address' });
  await changeSale(seller, sale, { status: 'ended' });

  await expect
    .poll(notifications.shown)
    .toMatchObject([{ title: 'Sample seller ended a sale early' }]);
  await notifications.tapLatest();
  await expect(page).toHaveURL(`/sale/${sale.id}`);
});
