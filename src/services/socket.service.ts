import type { Area } from '#domain/api/parameters';
import {
  CLOSE_UNAUTHENTICATED,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '#domain/api/socket';
import { SECOND_MS } from '#domain/units';
import { ApiError, offlineError } from './api-error';
import { createListeners } from './listeners.utils';
import { settings } from './settings.service';

const SOCKET_URL = settings.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
const PING_AFTER_MS = 25 * SECOND_MS;
const ANSWER_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_DELAY_MS = { first: SECOND_MS, max: 30 * SECOND_MS };

export type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

const frames = createListeners<ServerFrame>();
const openings = createListeners();
const losses = createListeners();
const rejections = createListeners();
/** The latest watch of each kind, to repeat on a new connection. */
const watches = new Map<string, ClientFrame>();

let session: { token: string | undefined } | undefined;
let socket: WebSocket | undefined;
let isReady = false;
let isAwaitingPong = false;
let failuresInARow = 0;
/** Whichever is due next: a ping, giving up on an answer, or a new try. */
let timer: ReturnType<typeof setTimeout> | undefined;

export const onSocketReady = openings.add;
export const onTokenRejected = rejections.add;

export function onFrame<Type extends ServerFrame['type']>(
  type: Type,
  listener: (frame: FrameOf<Type>) => void,
): () => void {
  return frames.add(frame => {
    if (frame.type === type) {
      listener(frame as FrameOf<Type>);
    }
  });
}

/** Keeps a connection open from now on; without a token, as a guest. */
export function connectSocket(token: string | undefined): void {
  disconnectSocket();
  session = { token };
  open();
}

export function disconnectSocket(): void {
  session = undefined;
  hangUp();
}

/** Checks now, since a socket dies unnoticed in the background or offline. */
export function wakeSocket(): void {
  if (isReady && !isAwaitingPong) {
    ping();
  } else if (session && !socket) {
    open();
  }
}

/** False if there is no connection to send it on. */
export function sendFrame(frame: ClientFrame): boolean {
  if (frame.type.endsWith(':watch')) {
    watches.set(frame.type, frame);
  }
  if (isReady) {
    transmit(frame);
  }
  return isReady;
}

export function watchArea(area: Area): void {
  sendFrame({ type: 'area:watch', ...area });
}

/** Waits briefly for a connection that is still opening. */
export function sendAndAwaitAck(
  frame: Extract<ClientFrame, { type: 'message:send' }>,
): Promise<FrameOf<'message:ack'>> {
  const stops: (() => void)[] = [];
  const answer = new Promise<FrameOf<'message:ack'>>((resolve, reject) => {
    const giveUp = () => reject(offlineError());
    const deadline = setTimeout(giveUp, ANSWER_TIMEOUT_MS);
    stops.push(
      () => clearTimeout(deadline),
      losses.add(giveUp),
      openings.add(() => transmit(frame)),
      onFrame('message:ack', ack => {
        if (ack.id === frame.id) {
          resolve(ack);
        }
      }),
      onFrame('error', error => {
        if (error.id === frame.id) {
          reject(new ApiError(error.status, error));
        }
      }),
    );
    sendFrame(frame);
    wakeSocket();
  });
  return answer.finally(() => stops.forEach(stop => stop()));
}

function open() {
  const token = session?.token;
  socket = new WebSocket(SOCKET_URL);
  socket.onopen = token ? () => transmit({ type: 'auth', token }) : becomeReady;
  socket.onmessage = ({ data }) => hear(JSON.parse(data));
  socket.onclose = ({ code }) => {
    if (token && code === CLOSE_UNAUTHENTICATED) {
      disconnectSocket();
      rejections.tell();
    } else {
      retryLater();
    }
  };
  schedule(retryLater, ANSWER_TIMEOUT_MS);
}

function becomeReady() {
  isReady = true;
  failuresInARow = 0;
  pingLater();
  watches.forEach(transmit);
  openings.tell();
}

function hear(frame: ServerFrame) {
  if (frame.type === 'ready') {
    becomeReady();
  } else if (frame.type === 'pong') {
    pingLater();
  }
  frames.tell(frame);
}

function transmit(frame: ClientFrame) {
  socket?.send(JSON.stringify(frame));
}

function pingLater() {
  isAwaitingPong = false;
  schedule(ping, PING_AFTER_MS);
}

function ping() {
  isAwaitingPong = true;
  transmit({ type: 'ping' });
  schedule(retryLater, ANSWER_TIMEOUT_MS);
}

function retryLater() {
  hangUp();
  const { first, max } = RETRY_DELAY_MS;
  const delayMs = Math.min(max, first * 2 ** failuresInARow);
  failuresInARow += 1;
  // Spread out, so that a restarted server is not met by every phone at once.
  schedule(open, delayMs * (0.5 + Math.random() / 2));
}

function hangUp() {
  clearTimeout(timer);
  if (socket) {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
    isReady = false;
    losses.tell();
  }
}

function schedule(step: () => void, delayMs: number) {
  clearTimeout(timer);
  timer = setTimeout(step, delayMs);
}
