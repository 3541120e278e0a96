import type { ServerFrame } from '#domain/api/socket';
import { once } from 'es-toolkit';
import { toMessage } from '../features/messaging/message.view';
import { findMessage } from '../features/messaging/messages.store';
import { continueBroadcast } from '../features/notifications/broadcasts';
import { findNotifications } from '../features/notifications/notifications.store';
import type { Context } from '../platform/context';
import type { EventOf, LiveEvent } from '../platform/events/live-event';
import type { Member } from '../policy/viewer';
import type { Connection } from './connection';
import type { Hub } from './hub';
import { tellWatchers } from './sale-watchers';

function sendToAll(connections: Connection[], frame: ServerFrame) {
  connections.forEach(connection => connection.send(frame));
}

const except = (connections: Connection[], socketId?: string) =>
  connections.filter(connection => connection.id !== socketId);

const isModerator = ({ member }: Connection) => member?.role === 'admin';

async function messageFrames(
  context: Context,
  reader: Member,
  messageId: string,
): Promise<ServerFrame[]> {
  const row = await findMessage(context.db, messageId);
  if (!row) {
    return [];
  }
  const message = await toMessage(context, reader, row);
  const frames: ServerFrame[] = [{ type: 'message:new', message }];
  if (message.saleId && message.senderId !== reader.id) {
    frames.push({ type: 'address:shared', saleId: message.saleId });
  }
  return frames;
}

function relayMessage(hub: Hub, event: EventOf<'message:new'>) {
  const pushes = except(hub.of(...event.userIds), event.socketId).map(to =>
    to.push(reader => messageFrames(hub.context, reader, event.messageId)),
  );
  return Promise.all(pushes);
}

function relayNotifications(
  hub: Hub,
  { type, idsByUser }: EventOf<'notification:new' | 'notification:updated'>,
) {
  const idsOfOnline = Object.entries(idsByUser)
    .filter(([userId]) => hub.of(userId).length > 0)
    .map(([, id]) => id);
  const findAll = once(() => findNotifications(hub.context.db, idsOfOnline));

  async function framesOf(reader: Member) {
    const notification = (await findAll()).find(
      ({ userId }) => userId === reader.id,
    );
    return notification ? [{ type, notification }] : [];
  }
  const pushes = hub.of(...Object.keys(idsByUser)).map(to => to.push(framesOf));
  return Promise.all(pushes);
}

/** One socket at a time, which also spreads out the fetching that follows. */
async function recheckThenSend(
  hub: Hub,
  connections: Connection[],
  frame: ServerFrame,
) {
  for (const connection of connections) {
    await hub.identify(connection);
    connection.send(frame);
  }
}

/** Passes an event from any process to this one's sockets that it concerns. */
export async function relay(hub: Hub, event: LiveEvent): Promise<unknown> {
  switch (event.type) {
    case 'sale:changed':
      return tellWatchers(hub, event);
    case 'message:new':
      return relayMessage(hub, event);
    case 'notification:new':
    case 'notification:updated':
      return relayNotifications(hub, event);
    case 'opened:changed':
    case 'notifications:read': {
      const { userId, ...frame } = event;
      return sendToAll(hub.of(userId), frame);
    }
    case 'thread:read': {
      const { userId, socketId, ...frame } = event;
      return sendToAll(except(hub.of(userId), socketId), frame);
    }
    case 'reports:changed':
      return sendToAll(hub.all().filter(isModerator), event);
    case 'visibility:changed':
      return sendToAll(hub.of(...event.userIds), { type: 'resync' });
    case 'account:changed':
      return recheckThenSend(hub, hub.of(event.userId), { type: event.type });
    case 'bus:resumed':
      return recheckThenSend(hub, hub.all(), { type: 'resync' });
    case 'broadcast:unfinished':
      return continueBroadcast(hub.context);
  }
}
