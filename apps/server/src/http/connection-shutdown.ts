import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Node.js closes idle connections only once, when the shutdown starts. A keep-alive connection that
 * finishes its request after that would delay the shutdown until it times out.
 */
export function closeConnectionsWhenIdle(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}

/**
 * Browsers and proxies open connections ahead of need. Node.js does not count a connection as idle
 * before its first request, so one that is never used would block the shutdown.
 */
export function closeUnusedConnections(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('preClose', async () => {
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
}
