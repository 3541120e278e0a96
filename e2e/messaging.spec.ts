import { range } from 'es-toolkit';
import { messagesIn, openThread } from '../server/testing/chat';
import { changeItem, postItem } from '../server/testing/items';
import { makePhoto, postSale, uploadPhoto } from '../server/testing/sales';
import { openSocket } from '../server/testing/socket';
import { TOWN_HOUSES } from '../server/testing/town';
import { startConversation, write } from './support/chat';
import { button, field } from './support/controls';
import { goOffline, goOnline } from './support/network';
import { expect, test } from './support/test';

test('Acceptance check 7: a phone number arrives masked, and its sender is warned', async ({
  server,
  openApp,
}) => {
  const seller = await server.register('Sample seller');
  const sale = await postSale(seller, TOWN_HOUSES.downtown.address);
  const a = await openApp({ user: seller, path: '/inbox' });
  const b = await openApp({
    user: await server.register('Sample buyer'),
    path: `/sale/${sale.id}`,
  });
  await expect(a.getByText('No messages yet')).toBeVisible();

  await button(b, 'Message seller').click();
  await write(b, 'I can pay $40. Call me on (410) 555-0142');

  await expect(b.getByText('Contact details were masked')).toBeVisible();
  await expect(a.getByRole('tab', { name: 'Inbox, 1 new' })).toBeVisible();
  await a.getByRole('button', { name: 'Sample buyer · 1 unread' }).click();
  await expect(
    button(a, 'Sample buyer: I can pay $40. Call me on •••••'),
  ).toBeVisible();

  await button(a, 'Back').click();
  await expect(
    a.getByRole('tab', { name: 'Inbox', exact: true }),
  ).toBeVisible();
});

test('Acceptance check 8: sharing the exact address shows the street and enables Directions', async ({
  server,
  openApp,
}) => {
  const { seller, buyer, sale, thread, path } = await startConversation(server);
  const a = await openApp({ user: seller, path });
  const b = await openApp({ user: buyer, path: `/sale/${sale.id}` });

  await button(b, 'Ask for the address').click();
  await button(b, 'Send').click();
  await expect(a.getByText('Could you send me the address?')).toBeVisible();
  await button(b, 'Back').click();
  await expect(b.getByRole('button', { name: 'Directions' })).toBeDisabled();
  await expect(b.getByText(sale.street)).toBeHidden();

  await button(a, 'Share exact address').dblclick();

  await expect(b.getByText(sale.street)).toBeVisible();
  await expect(button(b, 'Directions')).toBeEnabled();
  await expect(a.getByText(sale.street)).toBeVisible();
  expect(await messagesIn(buyer, thread)).toMatchObject([
    { kind: 'address' },
    { kind: 'text' },
  ]);
});

test('Acceptance check 11: a message sent offline is pending, then delivered on reconnecting', async ({
  server,
  openApp,
}) => {
  const { seller, buyer, thread, path } = await startConversation(server);
  const a = await openApp({ user: seller, path });
  const b = await openApp({ user: buyer, path });
  await expect(b.getByText('Say hello')).toBeVisible();

  await goOffline(b);
  await write(b, 'Any tools?');
  await write(b, 'Or records?');
  await field(b, 'Message').fill('Half a thought');
  await expect(b.getByText('Pending')).toHaveCount(2);

  await b.reload();
  await expect(b.getByText('Pending')).toHaveCount(2);
  await expect(field(b, 'Message')).toHaveValue('Half a thought');
  expect(await messagesIn(seller, thread)).toEqual([]);

  await goOnline(b);
  await expect(button(a, 'Sample buyer: Or records?')).toBeVisible();
  await expect(b.getByText('Pending')).toHaveCount(0);
  expect(await messagesIn(seller, thread)).toMatchObject([
    { body: 'Or records?' },
    { body: 'Any tools?' },
  ]);
});

test('a photo is sent, and opens full screen', async ({ server, openApp }) => {
  const { seller, buyer, thread, path } = await startConversation(server);
  const page = await openApp({ user: buyer, path });

  await button(page, 'Attach a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (
    await chooser
  ).setFiles({
    name: 'lamp.jpg',
    mimeType: 'image/jpeg',
    buffer: await makePhoto(),
  });

  await button(page, 'Open photo').click();
  await expect(page.getByRole('dialog').getByRole('img').first()).toBeVisible();
  expect(await messagesIn(seller, thread)).toMatchObject([{ kind: 'photo' }]);
});

test('a thread closes on a buyer who writes just after the item has sold', async ({
  server,
  openApp,
}) => {
  const seller = await server.register('Sample seller');
  const buyer = await server.register('Sample buyer');
  const item = await postItem(seller);
  const thread = await openThread(buyer, item);
  const page = await openApp({ user: buyer, path: `/thread/${thread.id}` });
  await write(page, 'Still there?');
  await expect(button(page, 'You: Still there?')).toBeVisible();

  await changeItem(seller, item, { status: 'sold' });
  await write(page, 'I will take it');

  await expect(page.getByText('this conversation is closed')).toBeVisible();
  await expect(page.getByText('I will take it')).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();
});

test("a long thread pages back, and outlives the other person's account", async ({
  server,
  openApp,
}) => {
  const { seller, buyer, thread, path } = await startConversation(server);
  const socket = await openSocket(server, seller);
  for (const number of range(1, 61)) {
    await socket.sendMessage(thread, `Box ${number}`);
  }
  const photoUrl = await uploadPhoto(seller);
  await socket.sendMessage(thread, { kind: 'photo', photoUrl });
  await seller.call('deleteMe');

  const page = await openApp({ user: buyer, path });

  await expect(
    page.getByRole('heading', { name: 'Deleted user' }),
  ).toBeVisible();
  await expect(button(page, 'Deleted user: Box 60')).toBeInViewport();
  await expect(page.getByText('This photo was deleted')).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();
  await expect(async () => {
    await page
      .getByText(/^Box \d+$/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await button(page, 'Deleted user: Box 1').count()).toBe(1);
  }).toPass({ intervals: [100] });
});
