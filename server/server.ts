import { SECOND_MS } from '#domain/units';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { createApp } from './http/app';
import { createHttpServer } from './http/http-server';
import type { Context } from './platform/context';
import { codeOf, OperatorError } from './platform/errors';
import type { Settings } from './platform/settings';
import { serveSockets } from './realtime/socket-server';

const SHUTDOWN_GRACE_MS = 10 * SECOND_MS;
const IDLE_CHECK_MS = 50;

export interface RunningServer {
  url: string;
  /** Lets the requests in flight finish. The context stays open. */
  stop(): Promise<void>;
}

/** Serves the API, the socket and the browser build on one port. */
export async function startServer(context: Context): Promise<RunningServer> {
  const httpServer = createHttpServer(createApp(context));
  const url = await listen(httpServer, context.settings);
  const stopSockets = serveSockets(context, httpServer);
  return {
    url,
    async stop() {
      await Promise.all([drain(httpServer), stopSockets()]);
    },
  };
}

async function listen(httpServer: Server, { HOST, PORT }: Settings) {
  try {
    await once(httpServer.listen(PORT, HOST), 'listening');
  } catch (error) {
    const code = codeOf(error);
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Set PORT to another.`
        : `Cannot listen on HOST ${HOST}, PORT ${PORT} (${code}).`,
    );
  }
  const { port } = httpServer.address() as AddressInfo;
  return `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`;
}

async function drain(httpServer: Server) {
  const closingIdle = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_MS,
  );
  const deadline = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_GRACE_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(closingIdle);
  clearTimeout(deadline);
}
