import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  block,
  messagesIn,
  openThread,
  registerOnline,
  report,
} from '../../testing/chat';
import { nearbyItemTitles, postItem } from '../../testing/items';
import { nearbySaleIds, postSale } from '../../testing/sales';
import { startTestServer } from '../../testing/server';

const REFUSAL = { status: 403, message: "You can't message this user" };

let server;
let blocker;
let blocked;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  blocker = await registerOnline(server);
  blocked = await registerOnline(server, 'Sample pest');
});

const unblock = (user, { id }) =>
  user.call('unblockUser', { query: { blockedId: id } });

test("each one's posts are hidden from the other, until the blocker unblocks", async () => {
  const sides = [];
  for (const [owner, viewer] of [
    [blocker, blocked],
    [blocked, blocker],
  ]) {
    const item = await postItem(owner, {
      title: `Lamp of ${owner.user.displayName}`,
    });
    sides.push({ viewer, item, sale: await postSale(owner) });
  }
  async function expectShown(isShown) {
    for (const { viewer, sale, item } of sides) {
      expect((await nearbySaleIds(viewer)).includes(sale.id)).toBe(isShown);
      expect((await nearbyItemTitles(viewer)).includes(item.title)).toBe(
        isShown,
      );
      expect((await viewer.request('getSale', { params: sale })).ok).toBe(
        isShown,
      );
    }
  }

  await expectShown(true);
  await block(blocker, blocked);
  await unblock(blocked, blocker);
  await expectShown(false);
  await unblock(blocker, blocked);
  await expectShown(true);
});

test('neither can write on a socket that is already open, or start a thread', async () => {
  const thread = await openThread(blocked, await postSale(blocker));
  const item = await postItem(blocker);
  await block(blocker, blocked);

  for (const { socket } of [blocker, blocked]) {
    await socket.next('resync');
    expect(await socket.sendMessage(thread, 'Hello?')).toMatchObject(REFUSAL);
  }
  const body = { subjectType: 'item', subjectId: item.id };
  expect(await blocked.refusal('openThread', { body })).toMatchObject(REFUSAL);
  expect(await messagesIn(blocker, thread)).toEqual([]);
});

test("the thread leaves the blocker's inbox, and either can still report from it", async () => {
  const thread = await openThread(blocked, await postSale(blocker));
  const insult = await blocked.socket.sendMessage(thread, 'What a lot of junk');
  const retort = await blocker.socket.sendMessage(thread, 'Go away');
  await block(blocker, blocked);

  expect((await blocker.call('listThreads')).results).toEqual([]);
  expect(await blocker.call('getBadgeCounts')).toMatchObject({
    messages: 0,
    notifications: 0,
  });
  expect((await blocked.call('listThreads')).results).toMatchObject([
    { subject: null, closed: null },
  ]);
  await report(blocker, 'message', insult);
  await report(blocker, 'user', blocked);
  await report(blocked, 'message', retort);
});

test('a block is listed once, for the blocker alone', async () => {
  await Promise.all([block(blocker, blocked), block(blocker, blocked)]);
  expect((await blocker.call('listBlockedUsers')).results).toMatchObject([
    { displayName: 'Sample pest' },
  ]);
  expect((await blocked.call('listBlockedUsers')).results).toEqual([]);
});

test('nobody can block themselves, or an account that does not exist', async () => {
  const statusFor = async blockedId =>
    (await blocker.refusal('blockUser', { body: { blockedId } })).status;
  expect(await statusFor(blocker.id)).toBe(400);
  expect(await statusFor(randomUUID())).toBe(404);
});
