import { emit, eventSource, isAndroid } from './bridge';

/** The server's address as the app knows it. */
export const SERVER_URL = 'http://yard-sale.test';

let serverOrigin: string | undefined;
let connected = true;

interface Connection {
  /** With `silently`, the app hears nothing of it. */
  cut(silently: boolean): void;
}

export const connections = new Set<Connection>();

/** Where a URL leads. Only servers that a test has started can be reached. */
export function route(url: string): string | undefined {
  const target = url
    .replace(/^ws/, 'http')
    .replace(SERVER_URL, serverOrigin ?? SERVER_URL);
  return connected && target.startsWith('http://127.0.0.1:')
    ? target
    : undefined;
}

function connectionState() {
  return {
    type: connected ? 'wifi' : 'none',
    isConnected: connected,
    details: connected ? { isConnectionExpensive: false } : null,
    ...(isAndroid() && { isInternetReachable: connected }),
  };
}

export const RNCNetInfo = {
  ...eventSource,
  configure() {},
  getCurrentState: async () => connectionState(),
};

export const network = {
  /** Puts a server on 127.0.0.1 at the app's server address. */
  connectTo(origin: string) {
    serverOrigin = origin;
  },
  goOffline() {
    connected = false;
    connections.forEach(connection => connection.cut(false));
    emit('netInfo.networkStatusDidChange', connectionState());
  },
  goOnline() {
    connected = true;
    emit('netInfo.networkStatusDidChange', connectionState());
  },
  hangUp() {
    connections.forEach(connection => connection.cut(true));
  },
  reset() {
    connected = true;
  },
};
