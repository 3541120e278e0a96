import { emit, eventSource, requireInNode } from './bridge';
import { connections, route, SERVER_URL } from './network';

const NodeWebSocket = requireInNode('ws');
const sockets = new Map();

function connect(url, protocols, _options, id) {
  const target = route(url);
  // Both systems send an Origin made from the socket's own address.
  const options = { origin: SERVER_URL };
  const socket = target && new NodeWebSocket(target, protocols ?? [], options);

  const tell = (event, details) =>
    connections.has(connection) && emit(event, { id, ...details });
  function end(event, details) {
    tell(event, details);
    connections.delete(connection);
  }
  const fail = ({ message }) => end('websocketFailed', { message });

  const connection = {
    cut(silently) {
      if (silently) {
        connections.delete(connection);
      }
      fail(new Error('Socket is not connected'));
      socket?.terminate();
    },
  };
  connections.add(connection);
  sockets.set(id, socket);

  if (!socket) {
    setImmediate(connection.cut, false);
    return;
  }
  socket.on('open', () => tell('websocketOpen', { protocol: '' }));
  socket.on('message', data =>
    tell('websocketMessage', { type: 'text', data: String(data) }),
  );
  socket.on('error', fail);
  socket.on('close', (code, reason) =>
    end('websocketClosed', { code, reason: String(reason) }),
  );
}

/** Beneath React Native's own WebSocket. */
export const WebSocketModule = {
  ...eventSource,
  connect,
  // A socket that died unnoticed fails when it is next used.
  send: (text, id) =>
    sockets.get(id)?.send(text, error => {
      if (error) {
        emit('websocketFailed', { id, message: error.message });
      }
    }),
  close: (code, reason, id) => sockets.get(id)?.close(code, reason),
};

/** Only ever told that a socket's binary frames would be blobs. */
export const BlobModule = {
  getConstants: () => ({ BLOB_URI_SCHEME: null, BLOB_URI_HOST: null }),
  addNetworkingHandler() {},
  addWebSocketHandler() {},
  removeWebSocketHandler() {},
};
