import { contract } from '#domain/api/contract';
import { SECOND_MS } from '#domain/units';
import { sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { apiClient } from '../client';
import { TEST_PASSWORD } from '../server';
import { openSocket } from '../socket';
import { fieldsOfCall, fieldsOfFrames, inputsOf } from './inputs';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];
/** After each of these, there is less for the other calls to reach. */
const LAST_CALLS = [
  'createReport',
  'blockUser',
  'unblockUser',
  'settleReport',
  'changePassword',
  'deleteMe',
];

/** Every call of the contract, from the harmless to the destructive. */
export const CALL_NAMES = sortBy(Object.keys(contract), [
  name => LAST_CALLS.indexOf(name),
  name => METHODS.indexOf(contract[name].method),
]);

/** Signing out spends a session, so it is given one of its own. */
export async function sessionFor(name, server, caller) {
  if (name !== 'signOut' || !caller.token) {
    return caller;
  }
  const body = { email: caller.user.email, password: TEST_PASSWORD };
  const { token } = await server.guest.call('signIn', { body });
  return apiClient(server.url, token);
}

/** Makes one call with each of its inputs, a second apart by the server's clock. */
export async function walkCall(name, { server, caller, samples, alter }) {
  const client = await sessionFor(name, server, caller);
  const answers = [];
  for (const input of inputsOf(fieldsOfCall(contract[name], samples))) {
    server.clock.advance(SECOND_MS);
    const response = await client.request(name, alter?.(input) ?? input);
    const { status } = response;
    const headers = [...response.headers].join('\n');
    answers.push({ input, status, headers, text: await response.text() });
    // Access is checked before any input is read.
    if (status === 401 && contract[name].access !== 'anyone') {
      break;
    }
  }
  return answers;
}

/** Sends every frame with each of its inputs. Each watch keeps its own socket. */
export async function walkFrames({ server, caller, samples }) {
  const connect = () => openSocket(server, caller.token && caller);
  const sockets = [await connect()];
  for (const frame of fieldsOfFrames(samples).flatMap(inputsOf)) {
    server.clock.advance(SECOND_MS);
    // Under one id, every message after the first would be a repeat.
    if (frame.id === samples.uuid[0]) {
      frame.id = randomUUID();
    }
    if (frame.type === 'area:watch' || frame.type === 'auth') {
      const socket = await connect();
      sockets.push(socket);
      await Promise.any([socket.settle(frame), socket.closed]);
    } else {
      await sockets[0].settle(frame);
    }
  }
  return sockets;
}
