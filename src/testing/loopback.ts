import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

/** Serves `listener` on a free port for the length of a test file. */
export function serveOnLoopback(listener: RequestListener) {
  const server = createServer(listener);
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => server.close().closeAllConnections());
  return { host: () => `127.0.0.1:${server.address().port}` };
}
