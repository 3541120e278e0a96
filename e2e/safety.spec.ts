import { registerModerator, report, rule } from '../server/testing/chat';
import { postItem } from '../server/testing/items';
import { openSocket } from '../server/testing/socket';
import { TOWN_CENTRE } from '../server/testing/town';
import { startConversation, write } from './support/chat';
import { button } from './support/controls';
import { expect, test } from './support/test';

test("Acceptance check 9: a blocked user can't send, and their posts disappear", async ({
  server,
  openApp,
}) => {
  const { seller, buyer, sale, path } = await startConversation(server);
  const item = await postItem(seller, TOWN_CENTRE);
  const a = await openApp({ user: seller, path });
  const b = await openApp({ user: buyer, path: '/listings' });
  const showTab = name => b.getByRole('tab', { name }).click();
  await expect(b.getByText(item.title)).toBeVisible();
  await showTab('Map');
  await expect(b.getByText(sale.title)).toBeVisible();

  await showTab('Inbox');
  await b.getByRole('button', { name: 'Sample seller' }).click();
  await button(b, 'More options').click();
  await button(b, 'Block').click();
  await expect(b.getByText('Block Sample seller?')).toBeVisible();
  await button(b, 'Block').last().click();
  await expect(b.getByText('You blocked this user')).toBeVisible();

  await write(a, 'Still coming?');
  await expect(a.getByText("You can't message this user")).toBeVisible();
  await button(b, 'Back').click();
  await showTab('Map');
  await expect(b.getByText('No sales nearby')).toBeVisible();
  await showTab('Listings');
  await expect(b.getByText(item.title)).toBeHidden();

  await button(b, 'Profile').click();
  await button(b, 'Blocked users').click();
  await button(b, 'Unblock Sample seller').click();
  await expect(b.getByText('You haven’t blocked anyone')).toBeVisible();
  await button(a, 'Retry').click();
  await expect(button(a, 'You: Still coming?')).toBeVisible();
});

test('a reported message reaches a moderator, who rules on it and undoes that', async ({
  server,
  openApp,
}) => {
  const { seller, buyer, thread, path } = await startConversation(server);
  await (
    await openSocket(server, seller)
  ).sendMessage(thread, 'Wire a deposit');
  const moderator = await openApp({
    user: await registerModerator(server),
    path: '/admin',
  });
  const reporter = await openApp({ user: buyer, path });
  await expect(moderator.getByText('No open reports')).toBeVisible();

  await button(reporter, 'Sample seller: Wire a deposit').click();
  await button(reporter, 'Report message').click();
  await button(reporter, 'Send report').click();
  await expect(reporter.getByText('Choose a reason.')).toBeVisible();
  await reporter.getByRole('radio', { name: 'Scam' }).click();
  await button(reporter, 'Send report').click();

  const card = moderator.getByRole('article');
  await expect(card).toContainText('Message · Scam');
  await expect(card).toContainText('Wire a deposit');
  await button(card, 'Hide content').click();
  await expect(moderator.getByText('No open reports')).toBeVisible();
  await expect(reporter.getByText('This message was hidden')).toBeVisible();

  await moderator.getByRole('tab', { name: 'Actioned' }).click();
  await button(card, 'Suspend user').click();
  await expect(card).toContainText('Hidden · Suspended');
  await button(card, 'Lift suspension').click();
  await button(card, 'Show again').click();
  await expect(reporter.getByText('Wire a deposit')).toBeVisible();
  expect((await seller.call('getMe')).status).toBe('active');
});

test('a seller whose posts are hidden is told so until they are shown again', async ({
  server,
  openApp,
}) => {
  const { seller, buyer } = await startConversation(server);
  const moderator = await registerModerator(server);
  const filed = await report(buyer, 'user', seller);
  const page = await openApp({ user: seller, path: '/inbox' });
  const notice = page.getByText('Others can’t see your posts');

  await rule(moderator, filed, 'hide');
  await expect(notice).toBeVisible();
  await rule(moderator, filed, 'unhide');
  await expect(notice).toBeHidden();
});
