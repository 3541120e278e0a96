import { CLOSE_TOO_MANY_FRAMES } from '#domain/api/socket';
import { SECOND_MS } from '#domain/units';
import type { IncomingMessage } from 'node:http';
import proxyAddress from 'proxy-addr';
import type { WebSocket } from 'ws';
import { clientAt, limitHeldAtOnce } from '../platform/client-address';
import { scaledLimit } from '../platform/quota';
import type { Settings } from '../platform/settings';

export const HEARTBEAT_MS = 30 * SECOND_MS;
export const FRAMES_PER_HEARTBEAT = 1000;
/** Room for a mobile carrier's customers behind one address. */
export const SOCKETS_PER_ADDRESS = 1000;

/** Closes a socket that sends too much, never speaks or stops answering. */
export function superviseSocket(socket: WebSocket, settings: Settings) {
  const allowance = scaledLimit(FRAMES_PER_HEARTBEAT, settings);
  let hasSpoken = false;
  let frames = 0;

  function countFrame() {
    frames += 1;
    if (frames > allowance) {
      socket.close(CLOSE_TOO_MANY_FRAMES);
    }
  }

  const heartbeat = setInterval(() => {
    if (hasSpoken && frames > 0) {
      frames = 0;
      socket.ping();
    } else {
      socket.terminate();
    }
  }, HEARTBEAT_MS);

  socket.on('message', () => {
    hasSpoken = true;
    countFrame();
  });
  socket.on('ping', countFrame);
  socket.on('pong', countFrame);
  socket.on('close', () => clearInterval(heartbeat));
}

/** Gives a check that counts a request's socket for as long as it stays open. */
export function limitSocketsPerAddress(settings: Settings) {
  const hold = limitHeldAtOnce(scaledLimit(SOCKETS_PER_ADDRESS, settings));
  const proxies = settings.TRUST_PROXY;
  const isTrusted = Array.isArray(proxies)
    ? proxyAddress.compile(proxies)
    : (_address: string, hop: number) => hop < proxies;

  return function admit(request: IncomingMessage): boolean {
    const client = clientAt(proxyAddress(request, isTrusted));
    const { isAllowed, release } = hold(client, 1);
    request.socket.on('close', release);
    return isAllowed;
  };
}
