import { serverFrameSchema, SOCKET_PATH } from '#domain/api/socket';
import { deepStrictEqual } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A socket to a test server, signed in as `user` or else a guest's. */
export async function openSocket(server, user = undefined, options = {}) {
  const socket = new WebSocket(new URL(SOCKET_PATH, server.url), options);
  const received = [];
  const untaken = [];
  const closed = new Promise(resolve => socket.once('close', resolve));

  socket.setMaxListeners(Infinity);
  socket.on('message', data => {
    const frame = JSON.parse(data);
    deepStrictEqual(frame, serverFrameSchema.parse(frame));
    received.push(frame);
    untaken.push(frame);
  });

  const send = frame => socket.send(JSON.stringify(frame));

  /** Takes the oldest frame of one of the types, waiting for it if need be. */
  async function next(...types) {
    for (;;) {
      const index = untaken.findIndex(frame => types.includes(frame.type));
      if (index >= 0) {
        return untaken.splice(index, 1)[0];
      }
      if (socket.readyState === WebSocket.CLOSED) {
        throw new Error(`Closed with ${await closed} before any ${types}`);
      }
      await Promise.race([once(socket, 'message'), closed]);
    }
  }

  /** Sends frames and waits until the server has handled them. */
  async function settle(...frames) {
    [...frames, { type: 'ping' }].forEach(send);
    await next('pong');
  }

  /** Sends a text, or the fields given. Answers with the ack or the error. */
  function sendMessage(thread, content) {
    const fields =
      typeof content === 'string' ? { kind: 'text', body: content } : content;
    const id = randomUUID();
    send({ type: 'message:send', id, threadId: thread.id, ...fields });
    return next('message:ack', 'error');
  }

  await once(socket, 'open');
  if (user) {
    send({ type: 'auth', token: user.token });
    await next('ready');
  }
  return {
    raw: socket,
    /** Every frame so far, taken or not. */
    received,
    receivedOf: type => received.filter(frame => frame.type === type),
    /** Resolves with the close code. */
    closed,
    send,
    next,
    settle,
    sendMessage,
  };
}
