import { on, once } from 'node:events';
import { requireInNode } from '../testing/native/bridge';
import { phone } from '../testing/phone';
import {
  connectSocket,
  disconnectSocket,
  onSocketReady,
  onTokenRejected,
  sendAndAwaitAck,
  wakeSocket,
  watchArea,
} from './socket.service';

const { WebSocketServer } = requireInNode('ws');

const AREA = { lat: 1, lng: 2, radius: 10 };
const MESSAGE = { type: 'message:send', id: 'a', threadId: 'b', kind: 'text' };

let server;

beforeEach(async () => {
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  phone.network.connectTo(`http://127.0.0.1:${server.address().port}`);
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  watchArea(AREA);
  connectSocket('sample-token');
});

afterEach(() => {
  disconnectSocket();
  phone.network.hangUp();
  jest.useRealTimers();
  server.close();
});

/** The server's end of the next connection, once it is signed in and watching. */
async function accept() {
  const [socket, request] = await once(server, 'connection');
  const messages = on(socket, 'message');
  const next = async () => JSON.parse((await messages.next()).value[0]);
  const send = frame => socket.send(JSON.stringify(frame));

  expect(request.url).toBe('/socket');
  expect(await next()).toEqual({ type: 'auth', token: 'sample-token' });
  send({ type: 'ready' });
  expect(await next()).toEqual({ type: 'area:watch', ...AREA });
  return { socket, next, send };
}

test('a message waits for the connection, then for its own ack', async () => {
  const sending = sendAndAwaitAck(MESSAGE);
  const { next, send } = await accept();
  expect(await next()).toEqual(MESSAGE);
  send({ type: 'message:ack', id: 'another' });
  send({ type: 'message:ack', id: 'a', masked: true });
  expect(await sending).toMatchObject({ id: 'a', masked: true });
});

test('a refused message rejects with the reason', async () => {
  const { send } = await accept();
  const sending = sendAndAwaitAck(MESSAGE);
  send({
    type: 'error',
    id: 'a',
    status: 403,
    code: 'blocked',
    message: 'No.',
  });
  await expect(sending).rejects.toMatchObject({
    code: 'blocked',
    isTemporary: false,
  });
});

test('a cut counts as offline, and the connection comes back by itself', async () => {
  const { socket } = await accept();
  const sending = sendAndAwaitAck(MESSAGE);
  socket.terminate();
  await expect(sending).rejects.toMatchObject({ isOffline: true });
  jest.advanceTimersByTime(1000);
  await accept();
});

test('a connection that stops answering is replaced, however often it is woken', async () => {
  const { next } = await accept();
  const onReady = jest.fn();
  const stop = onSocketReady(onReady);
  jest.advanceTimersByTime(25_000);
  expect(await next()).toEqual({ type: 'ping' });
  jest.advanceTimersByTime(6000);
  wakeSocket();
  jest.advanceTimersByTime(5000);
  await accept();
  expect(onReady).toHaveBeenCalledTimes(1);
  stop();
});

test('a rejected token is reported, and not tried again', async () => {
  const { socket } = await accept();
  socket.close(4401);
  await new Promise(onTokenRejected);
  expect(jest.getTimerCount()).toBe(0);
});
