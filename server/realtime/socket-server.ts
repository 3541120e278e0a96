import { SOCKET_PATH } from '#domain/api/socket';
import { MAX_BODY_BYTES } from '#domain/limits';
import { noop } from 'es-toolkit';
import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../platform/context';
import { receiveFrame } from './client-frames';
import { Connection } from './connection';
import { Hub } from './hub';
import { relay } from './relay';
import { watchTheClock } from './sale-watchers';
import { limitSocketsPerAddress, superviseSocket } from './socket-limits';

const TOO_MANY_REQUESTS = 429;

function serveSocket(hub: Hub, socket: WebSocket) {
  const connection = new Connection(socket);
  const waiting: string[] = [];

  // Reading stops meanwhile, so a fast sender fills its own buffers, not ours.
  async function handleInOrder() {
    socket.pause();
    for (const text of waiting) {
      if (connection.isOpen) {
        await hub.track(receiveFrame(hub, connection, text));
      }
    }
    waiting.length = 0;
    socket.resume();
  }

  hub.add(connection);
  superviseSocket(socket, hub.context.settings);
  socket.on('message', data => {
    if (waiting.push(String(data)) === 1) {
      void handleInOrder();
    }
  });
  socket.on('close', () => hub.remove(connection));
  // An oversized or malformed frame, for which ws closes the socket itself.
  socket.on('error', noop);
}

/** Serves the socket on the HTTP server's port. Returns a way to stop. */
export function serveSockets(
  context: Context,
  httpServer: Server,
): () => Promise<void> {
  const hub = new Hub(context);
  const admit = limitSocketsPerAddress(context.settings);
  const server = new WebSocketServer({
    server: httpServer,
    path: SOCKET_PATH,
    maxPayload: MAX_BODY_BYTES,
    clientTracking: false,
    // One frame a turn, so that a burst on one socket cannot hold up the rest.
    allowSynchronousEvents: false,
    verifyClient: ({ req }, answer) => answer(admit(req), TOO_MANY_REQUESTS),
  });
  server.on('connection', socket => serveSocket(hub, socket));

  const stopRelay = context.bus.subscribe(event =>
    hub.track(relay(hub, event)),
  );
  const stopClock = watchTheClock(hub);

  return async () => {
    server.close();
    stopRelay();
    stopClock();
    hub.all().forEach(connection => connection.socket.terminate());
    await hub.settled();
  };
}
