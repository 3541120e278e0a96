import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { emit, eventSource, isAndroid } from './bridge';
import { pathOf } from './files';
import { connections, route } from './network';

const BOUNDARY = 'part-boundary-of-the-test-phone';

function encodePart({ headers, uri, string }) {
  const pairs = Array.isArray(headers) ? headers : Object.entries(headers);
  const lines = pairs.map(([name, value]) => `${name}: ${value}\r\n`);
  return Buffer.concat([
    Buffer.from(`--${BOUNDARY}\r\n${lines.join('')}\r\n`),
    uri ? readFileSync(pathOf(uri)) : Buffer.from(string),
    Buffer.from('\r\n'),
  ]);
}

function encodeBody({ formData, string = '' }, outgoing) {
  if (!formData) {
    return Buffer.from(string);
  }
  const type = outgoing.getHeader('content-type') ?? 'multipart/form-data';
  // iOS replaces whatever type it was given. Android's OkHttp refuses it.
  if (isAndroid() && !type.startsWith('multipart/')) {
    throw new Error(`multipart != ${type}`);
  }
  outgoing.setHeader(
    'content-type',
    `multipart/form-data; boundary=${BOUNDARY}`,
  );
  const end = Buffer.from(`--${BOUNDARY}--\r\n`);
  return Buffer.concat([...formData.map(encodePart), end]);
}

const inFlight = new Map();

function send(id, { method, url, headers, data, timeout }) {
  let outgoing;
  const tell = (event, ...details) =>
    inFlight.has(id) && emit(event, [id, ...details]);

  function release() {
    clearTimeout(timer);
    inFlight.delete(id);
    connections.delete(connection);
    outgoing?.destroy();
  }
  function finish(error = null, timedOut = false) {
    tell('didCompleteNetworkResponse', error, timedOut);
    release();
  }
  async function exchange() {
    const target = route(url);
    if (!target || !inFlight.has(id)) {
      throw new Error('The Internet connection appears to be offline.');
    }
    const response = await new Promise((resolve, reject) => {
      outgoing = request(target, { method, headers, agent: false }, resolve);
      outgoing.on('error', reject);
      const body = encodeBody(data, outgoing);
      outgoing.setHeader('content-length', body.length);
      outgoing.end(body, () =>
        tell('didSendNetworkData', body.length, body.length),
      );
    });
    const { statusCode } = response;
    tell('didReceiveNetworkResponse', statusCode, response.headers, url);
    tell('didReceiveNetworkData', await text(response));
  }

  const connection = {
    cut: silently =>
      silently ? release() : finish('The network connection was lost.'),
  };
  const timer = timeout && setTimeout(finish, timeout, 'timeout', true);
  inFlight.set(id, connection);
  connections.add(connection);
  setImmediate(() =>
    exchange().then(
      () => finish(),
      error => finish(error.message),
    ),
  );
}

let lastIosId = 0;

function sendOnIos(query, onStart) {
  lastIosId += 1;
  onStart(lastIosId);
  send(lastIosId, query);
}

function sendOnAndroid(method, url, id, pairs, data, _type, _parts, timeout) {
  send(id, { method, url, headers: Object.fromEntries(pairs), data, timeout });
}

/** Beneath React Native's own XMLHttpRequest, FormData and fetch. */
export const Networking = {
  ...eventSource,
  sendRequest: (...args) => (isAndroid() ? sendOnAndroid : sendOnIos)(...args),
  abortRequest: id => inFlight.get(id)?.cut(true),
};
