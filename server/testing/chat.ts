import { openSocket } from './socket';

/** The buyer's thread about a sale or an item. */
export function openThread(buyer, post) {
  const subjectType = 'priceCents' in post ? 'item' : 'sale';
  return buyer.call('openThread', {
    body: { subjectType, subjectId: post.id },
  });
}

/** Newest first. */
export async function messagesIn(reader, { id }) {
  return (await reader.call('listMessages', { params: { id } })).results;
}

export async function notificationsOf(user) {
  return (await user.call('listNotifications')).results;
}

export const block = (blocker, { id }) =>
  blocker.call('blockUser', { body: { blockedId: id } });

export const report = (reporter, targetType, { id }, details = {}) =>
  reporter.call('createReport', {
    body: { targetType, targetId: id, reason: 'scam', ...details },
  });

/** Gives the reports that the ruling settled. */
export async function rule(moderator, { id }, action) {
  const input = { params: { id }, body: { action } };
  return (await moderator.call('settleReport', input)).results;
}

export async function registerModerator(server) {
  const moderator = await server.register('Sample moderator');
  const { db } = server.context;
  await db('users').where({ id: moderator.id }).update({ role: 'admin' });
  return moderator;
}

/** A new account, with an open `socket`. */
export async function registerOnline(server, displayName = undefined) {
  const user = await server.register(displayName);
  return { ...user, socket: await openSocket(server, user) };
}
