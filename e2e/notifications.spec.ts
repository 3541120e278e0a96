import { postItem } from '../server/testing/items';
import { changeSale } from '../server/testing/sales';
import { openSocket } from '../server/testing/socket';
import { TOWN_CENTRE } from '../server/testing/town';
import { startConversation } from './support/chat';
import { button } from './support/controls';
import { watchNotifications } from './support/notifications';
import { expect, test } from './support/test';

const follow = (user, { id }) =>
  user.call('follow', { body: { sellerId: id } });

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
