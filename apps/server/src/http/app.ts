import type { Socket } from 'node:net';
import Fastify, { LogController, type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import type { Context } from '../context.ts';
import { apiPlugin } from './api.ts';
import { sendError, throwNotFound } from './errors.ts';

export const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Node.js closes idle connections only once, when the shutdown starts. A keep-alive connection that
 * finishes its request after that would delay the shutdown until it times out.
 */
function closeConnectionsWhenIdle(app: FastifyInstance): void {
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
function closeUnusedConnections(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('preClose', async () => {
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
}

export async function buildApp(
  context: Context,
  browserApp?: FastifyPluginAsync,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.settings.TRUST_PROXY,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  closeConnectionsWhenIdle(app);
  closeUnusedConnections(app);
  await app.register(apiPlugin, { context });
  if (browserApp) await app.register(browserApp);
  else app.setNotFoundHandler(throwNotFound);
  return app;
}
