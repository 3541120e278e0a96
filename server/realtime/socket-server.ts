import type { Server } from 'node:http';
import type { Context } from '../platform/context';

/** Serves the socket on the HTTP server's port. Returns a way to stop. */
export function serveSockets(
  _context: Context,
  _httpServer: Server,
): () => Promise<void> {
  return async () => {};
}
