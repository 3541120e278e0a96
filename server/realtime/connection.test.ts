import { once } from 'node:events';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { WebSocketServer } from 'ws';
import { openSocket } from '../testing/socket';
import { Connection } from './connection';

let server;
let client;
let connection;

beforeEach(async () => {
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  client = await openSocket({
    url: `http://127.0.0.1:${server.address().port}`,
  });
  connection = new Connection([...server.clients][0]);
  connection.member = { id: 'reader' };
});

afterEach(() => {
  client.raw.terminate();
  server.close();
});

const note = message => ({ type: 'error', status: 400, code: 'note', message });

test('a client that never reads is dropped', () => {
  client.raw.pause();
  const frame = note('x'.repeat(100_000));
  for (let sent = 0; sent < 1000; sent++) {
    connection.send(frame);
  }
  expect(connection.isOpen).toBe(false);
});

test('pushes keep their order, whichever is built first or fails', async () => {
  let finishFirst;
  connection.push(() => new Promise(resolve => (finishFirst = resolve)));
  await expect(
    connection.push(() => Promise.reject(new Error('lost'))),
  ).rejects.toThrow('lost');
  connection.push(async () => [note('third')]);
  await new Promise(setImmediate);
  finishFirst([note('first')]);

  expect(await client.next('error')).toEqual(note('first'));
  expect(await client.next('error')).toEqual(note('third'));
});
